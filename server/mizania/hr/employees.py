"""Employee records."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.clients.search import build_words_filter
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.pagination import fetch_page
from mizania.core.phone import normalize_phone
from mizania.core.references import normalize_reference
from mizania.core.scope import build_scope_filter, get_in_scope, lock_in_scope, select_in_scope
from mizania.hr.calculation import Employment
from mizania.hr.errors import DuplicateEmployeeError, EndBeforeStartError
from mizania.hr.models import Employee
from mizania.hr.schemas.employees import EmployeeDetail, EmployeeInput, EmployeePage, EmployeeQuery
from mizania.institutions.lookup import get_branch


def create_employee(session: Session, actor: Actor, *, values: EmployeeInput) -> EmployeeDetail:
    _check_input(session, actor, values)
    employee = Employee(institution_id=actor.institution_id, **values.model_dump())
    with raise_on_duplicate(DuplicateEmployeeError("another employee has this nationalId")):
        create_record(session, actor, employee, action="employee.created")
    return _build_detail(employee, actor.today)


def update_employee(
    session: Session, actor: Actor, *, employee_id: UUID, values: EmployeeInput
) -> EmployeeDetail:
    employee = lock_in_scope(session, actor, Employee, employee_id)
    _check_input(session, actor, values)
    with raise_on_duplicate(DuplicateEmployeeError("another employee has this nationalId")):
        update_record(session, actor, employee, values.model_dump(), action="employee.updated")
    session.refresh(employee)
    return _build_detail(employee, actor.today)


def get_employee(session: Session, actor: Actor, *, employee_id: UUID) -> EmployeeDetail:
    return _build_detail(get_in_scope(session, actor, Employee, employee_id), actor.today)


def list_employees(session: Session, actor: Actor, *, query: EmployeeQuery) -> EmployeePage:
    today = actor.today
    conditions = [build_scope_filter(actor, Employee, branch_id=query.branch_id)]
    if query.search:
        conditions.append(_build_search_filter(query.search))
    is_active = _build_employed_since_filter(today)
    active_count, inactive_count = session.execute(
        select(func.count().filter(is_active), func.count().filter(~is_active)).where(*conditions)
    ).one()
    if query.active is not None:
        conditions.append(is_active if query.active else ~is_active)
    statement = select(Employee).where(*conditions)
    page = fetch_page(session, statement, query, order_by=[Employee.name, Employee.id])
    return EmployeePage(
        items=[_build_detail(employee, today) for employee in page.items],
        next_cursor=page.next_cursor,
        active_count=active_count,
        inactive_count=inactive_count,
    )


def select_employed(actor: Actor, first_day: date, last_day: date) -> Select[Employee]:
    """Select, by name, those employed on at least one day from `first_day` to `last_day`."""
    return (
        select_in_scope(actor, Employee)
        .where(Employee.start_date <= last_day, _build_employed_since_filter(first_day))
        .order_by(Employee.name, Employee.id)
    )


def get_employment(employee: Employee) -> Employment:
    return Employment(
        basic_pay=employee.basic_pay,
        allowances=employee.allowances,
        deductions=employee.deductions,
        start_date=employee.start_date,
        end_date=employee.end_date,
    )


def _check_input(session: Session, actor: Actor, values: EmployeeInput) -> None:
    get_branch(session, actor, values.branch_id)
    if values.end_date and values.end_date < values.start_date:
        raise EndBeforeStartError(
            f"endDate {values.end_date} is before startDate {values.start_date}"
        )


def _build_employed_since_filter(day: date) -> ColumnElement[bool]:
    return or_(Employee.end_date.is_(None), Employee.end_date >= day)


def _build_search_filter(search: str) -> ColumnElement[bool]:
    return or_(
        build_words_filter(func.fold_text(Employee.name), search),
        build_words_filter(func.fold_text(Employee.role), search),
        Employee.national_id == normalize_reference(search),
        Employee.phone == normalize_phone(search),
    )


def _build_detail(employee: Employee, today: date) -> EmployeeDetail:
    return EmployeeDetail(
        id=employee.id,
        branch_id=employee.branch_id,
        branch_name=employee.branch.name,
        name=employee.name,
        national_id=employee.national_id,
        phone=employee.phone,
        role=employee.role,
        basic_pay=employee.basic_pay,
        allowances=employee.allowances,
        deductions=employee.deductions,
        full_month_net=employee.basic_pay + employee.allowances - employee.deductions,
        start_date=employee.start_date,
        end_date=employee.end_date,
        active=employee.end_date is None or employee.end_date >= today,
    )
