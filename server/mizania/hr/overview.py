"""The figures on an HR officer's Home."""

from sqlalchemy import or_
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.scope import select_in_scope
from mizania.hr.attendance import count_statuses, find_missing_attendance, get_attendance_sheet
from mizania.hr.models import PayrollRun, PayrollState
from mizania.hr.review import summarize_runs
from mizania.hr.schemas.attendance import CalendarDay
from mizania.hr.schemas.payroll import HrOverview
from mizania.hr.settings import load_work_month
from mizania.hr.work_calendar import get_month


def build_overview(session: Session, actor: Actor) -> HrOverview:
    today = actor.today
    month = get_month(today)
    sheet = get_attendance_sheet(session, actor, day=today)
    work_month = load_work_month(session, actor, month)
    statement = (
        select_in_scope(actor, PayrollRun)
        .where(or_(PayrollRun.month == month, PayrollRun.state != PayrollState.PAID))
        .order_by(PayrollRun.month)
    )
    runs = summarize_runs(session, actor, session.scalars(statement).all())
    return HrOverview(
        today=CalendarDay(date=today, kind=sheet.kind, holiday_name=sheet.holiday_name),
        employee_count=len(sheet.rows),
        counts=count_statuses(row.status for row in sheet.rows),
        incomplete_days=list(find_missing_attendance(session, actor, work_month)),
        current_run=next((run for run in runs if run.month == month), None),
        earlier_unpaid_runs=[run for run in runs if run.month != month],
    )
