"""A run's payslips: computed from current records for a draft, stored once it is approved."""

from collections import defaultdict
from dataclasses import asdict
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.hr.attendance import list_month_employees
from mizania.hr.calculation import ABSENT_DAYS_BY_STATUS, Absence, AttendanceStatus, compute_pay
from mizania.hr.employees import get_employment
from mizania.hr.models import Attendance, PayrollRun, PayrollState, Payslip
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import WorkMonth, get_first_day


def load_payslips(session: Session, actor: Actor, run: PayrollRun) -> list[Payslip]:
    """Return the payslips by employee name. Those of a draft are not added to the session."""
    if run.state == PayrollState.DRAFT:
        return _compute_payslips(session, actor, run)
    statement = select_in_scope(actor, Payslip).where(Payslip.run_id == run.id)
    return list(session.scalars(statement.order_by(Payslip.employee_name, Payslip.employee_id)))


def build_carried_attendance_filter(actor: Actor, month: str) -> ColumnElement[bool]:
    """Match marks made after their own, earlier month was approved, joined to that payslip."""
    return and_(
        build_scope_filter(actor, Attendance),
        Attendance.payroll_run_id.is_(None),
        Attendance.date < get_first_day(month),
        Payslip.employee_id == Attendance.employee_id,
        PayrollRun.id == Payslip.run_id,
        PayrollRun.month == func.to_char(Attendance.date, "YYYY-MM"),
    )


def _compute_payslips(session: Session, actor: Actor, run: PayrollRun) -> list[Payslip]:
    work_month = load_work_month(session, actor, run.month)
    absences = _load_absences(session, actor, work_month)
    carried_absences = _load_carried_absences(session, actor, run.month)
    payslips = []
    for employee in list_month_employees(session, actor, work_month):
        pay = compute_pay(
            get_employment(employee),
            work_month,
            absences[employee.id],
            carried_absences[employee.id],
        )
        payslips.append(
            Payslip(
                institution_id=actor.institution_id,
                branch_id=employee.branch_id,
                run_id=run.id,
                employee_id=employee.id,
                employee_name=employee.name,
                national_id=employee.national_id,
                phone=employee.phone,
                role=employee.role,
                **asdict(pay),
            )
        )
    return payslips


def _load_absences(
    session: Session, actor: Actor, work_month: WorkMonth
) -> defaultdict[UUID, dict[date, AttendanceStatus]]:
    statement = select(Attendance.employee_id, Attendance.date, Attendance.status).where(
        build_scope_filter(actor, Attendance),
        Attendance.date.in_(work_month.attendance_days),
        Attendance.status.in_(ABSENT_DAYS_BY_STATUS),
    )
    absences: defaultdict[UUID, dict[date, AttendanceStatus]] = defaultdict(dict)
    for employee_id, day, status in session.execute(statement):
        absences[employee_id][day] = status
    return absences


def _load_carried_absences(
    session: Session, actor: Actor, month: str
) -> defaultdict[UUID, list[Absence]]:
    statement = select(
        Attendance.employee_id, Attendance.status, Payslip.monthly_basic_pay, Payslip.working_days
    ).where(
        build_carried_attendance_filter(actor, month), Attendance.status.in_(ABSENT_DAYS_BY_STATUS)
    )
    absences = defaultdict(list)
    for employee_id, status, monthly_basic_pay, working_days in session.execute(statement):
        days = ABSENT_DAYS_BY_STATUS[status]
        absences[employee_id].append(Absence(days, monthly_basic_pay, working_days))
    return absences
