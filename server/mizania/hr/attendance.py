"""Attendance read by day, by month and by employee."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter, get_in_scope, select_in_scope
from mizania.hr.calculation import AttendanceStatus, list_missing_days
from mizania.hr.employees import get_employment, select_employed
from mizania.hr.models import Attendance, Employee
from mizania.hr.schemas.attendance import (
    AttendanceCounts,
    AttendanceDay,
    AttendanceMonth,
    AttendanceRow,
    AttendanceSheet,
    EmployeeDay,
    EmployeeMonth,
)
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import WorkMonth, get_month


def get_attendance_sheet(session: Session, actor: Actor, *, day: date) -> AttendanceSheet:
    work_month = load_work_month(session, actor, get_month(day))
    statement = select_in_scope(actor, Attendance).where(Attendance.date == day)
    marks = {mark.employee_id: mark for mark in session.scalars(statement)}
    return AttendanceSheet(
        date=day,
        kind=work_month.get_day_kind(day),
        holiday_name=work_month.holiday_names.get(day),
        rows=[
            _build_row(employee, marks.get(employee.id))
            for employee in session.scalars(select_employed(actor, day, day))
        ],
    )


def get_attendance_month(session: Session, actor: Actor, *, month: str) -> AttendanceMonth:
    work_month = load_work_month(session, actor, month)
    missing_employees = find_missing_attendance(session, actor, work_month)
    return AttendanceMonth(
        month=month,
        days=[
            AttendanceDay(
                date=day,
                kind=work_month.get_day_kind(day),
                holiday_name=work_month.holiday_names.get(day),
                missing_count=len(missing_employees.get(day, [])),
            )
            for day in work_month.days
        ],
    )


def get_employee_month(
    session: Session, actor: Actor, *, employee_id: UUID, month: str
) -> EmployeeMonth:
    employment = get_employment(get_in_scope(session, actor, Employee, employee_id))
    work_month = load_work_month(session, actor, month)
    statement = select_in_scope(actor, Attendance).where(
        Attendance.employee_id == employee_id, Attendance.date.in_(work_month.attendance_days)
    )
    statuses = {
        mark.date: mark.status
        for mark in session.scalars(statement)
        if employment.includes(mark.date)
    }
    missing_days = list_missing_days(employment, work_month, statuses, actor.today)
    return EmployeeMonth(
        month=month,
        days=[
            EmployeeDay(
                date=day,
                kind=work_month.get_day_kind(day),
                holiday_name=work_month.holiday_names.get(day),
                status=statuses.get(day),
                employed=employment.includes(day),
                missing=day in missing_days,
            )
            for day in work_month.days
        ],
        counts=count_statuses(statuses.get(day) for day in [*statuses, *missing_days]),
    )


def find_missing_attendance(
    session: Session, actor: Actor, work_month: WorkMonth
) -> dict[date, list[Employee]]:
    """Return the unmarked employees of each past day that has any, in date order."""
    statement = (
        select(Attendance.employee_id, func.array_agg(Attendance.date))
        .where(build_scope_filter(actor, Attendance), Attendance.date.in_(work_month.days))
        .group_by(Attendance.employee_id)
    )
    marked_days = {employee_id: set(days) for employee_id, days in session.execute(statement)}
    today = actor.today
    employees_by_day = defaultdict(list)
    for employee in list_month_employees(session, actor, work_month):
        employment = get_employment(employee)
        for day in list_missing_days(
            employment, work_month, marked_days.get(employee.id, ()), today
        ):
            employees_by_day[day].append(employee)
    return dict(sorted(employees_by_day.items()))


def list_month_employees(session: Session, actor: Actor, work_month: WorkMonth) -> list[Employee]:
    """Return, by name, those employed on at least one working day of the month."""
    statement = select_employed(actor, work_month.days[0], work_month.days[-1])
    return [
        employee
        for employee in session.scalars(statement)
        if any(map(get_employment(employee).includes, work_month.working_days))
    ]


def count_statuses(statuses: Iterable[AttendanceStatus | None]) -> AttendanceCounts:
    return AttendanceCounts(**Counter(status or "unmarked" for status in statuses))


def _build_row(employee: Employee, mark: Attendance | None) -> AttendanceRow:
    return AttendanceRow(
        employee_id=employee.id,
        name=employee.name,
        role=employee.role,
        branch_name=employee.branch.name,
        status=mark.status if mark else None,
        locked=mark is not None and mark.payroll_run_id is not None,
    )
