"""Marking attendance."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.orm import Session

from mizania.audit.recording import create_records, update_record
from mizania.core.actor import Actor
from mizania.core.errors import FutureDateError
from mizania.core.scope import lock_all_in_scope, select_in_scope
from mizania.hr.employees import get_employment
from mizania.hr.errors import AttendanceLockedError, NotEmployedError, NotWorkingDayError
from mizania.hr.models import Attendance, Employee
from mizania.hr.schemas.attendance import AttendanceMark
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import get_month


def mark_attendance(
    session: Session, actor: Actor, *, day: date, marks: Sequence[AttendanceMark]
) -> None:
    """Set each employee's status on `day`. Repeating a call changes nothing."""
    _check_day(session, actor, day)
    statuses = {mark.employee_id: mark.status for mark in marks}
    # Payroll approval takes the same locks in the same order, so it misses no mark.
    employees = lock_all_in_scope(session, actor, Employee, statuses.keys()).values()
    statement = select_in_scope(actor, Attendance).where(
        Attendance.date == day, Attendance.employee_id.in_(statuses)
    )
    existing_rows = {row.employee_id: row for row in session.scalars(statement)}
    new_rows = []
    for employee in employees:
        if not get_employment(employee).includes(day):
            message = f"employee {employee.id} was not employed on {day}"
            raise NotEmployedError(message, name=employee.name)
        status = statuses[employee.id]
        row = existing_rows.get(employee.id)
        if row is None:
            new_rows.append(
                Attendance(
                    institution_id=actor.institution_id,
                    employee_id=employee.id,
                    date=day,
                    status=status,
                )
            )
        elif row.payroll_run_id and row.status != status:
            message = f"attendance of employee {employee.id} on {day} is in an approved payroll run"
            raise AttendanceLockedError(message, name=employee.name)
        else:
            update_record(session, actor, row, {"status": status}, action="attendance.updated")
    create_records(session, actor, new_rows, action="attendance.marked")


def _check_day(session: Session, actor: Actor, day: date) -> None:
    if day > actor.today:
        raise FutureDateError(f"day {day} is after today, {actor.today}")
    if day not in load_work_month(session, actor, get_month(day)).attendance_days:
        raise NotWorkingDayError(f"day {day} is a public holiday or not a working weekday")
