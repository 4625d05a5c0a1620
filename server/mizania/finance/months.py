"""Closing and reopening months. A month is identified by its first day."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.errors import NotFoundError
from mizania.core.scope import build_scope_filter
from mizania.finance.errors import (
    MonthAlreadyClosedError,
    MonthNotEndedError,
    NotNewestClosedMonthError,
)
from mizania.finance.schemas.books import AccountingMonth, AccountingMonths, MonthState
from mizania.institutions.lookup import get_institution
from mizania.institutions.models import Institution
from mizania.ledger.models import JournalEntry


def list_months(session: Session, actor: Actor) -> AccountingMonths:
    institution = get_institution(session, actor)
    first_month = _get_first_month(session, actor, institution)
    months = []
    month = actor.today.replace(day=1)
    while month >= first_month:
        months.append(_describe_month(actor, institution, month))
        month -= relativedelta(months=1)
    return AccountingMonths(closed_through=institution.closed_through, months=months)


def close_month(session: Session, actor: Actor, *, month: date) -> AccountingMonths:
    """Lock every date up to the end of `month`, which also closes all earlier months."""
    institution = _lock_institution(session, actor)
    if month < _get_first_month(session, actor, institution):
        raise NotFoundError(f"month {month:%Y-%m} precedes the books")
    described = _describe_month(actor, institution, month)
    if described.state is MonthState.CURRENT:
        raise MonthNotEndedError(f"month {month:%Y-%m} ends on {described.last_day}")
    if described.state is MonthState.CLOSED:
        raise MonthAlreadyClosedError(f"months are closed through {institution.closed_through}")
    values = {"closed_through": described.last_day}
    update_record(session, actor, institution, values, action="institution.month_closed")
    return list_months(session, actor)


def reopen_month(session: Session, actor: Actor, *, month: date, reason: str) -> AccountingMonths:
    institution = _lock_institution(session, actor)
    if _get_last_day(month) != institution.closed_through:
        raise NotNewestClosedMonthError(
            f"month {month:%Y-%m} does not end on closedThrough {institution.closed_through}"
        )
    is_first_month = month <= _get_first_month(session, actor, institution)
    values = {"closed_through": None if is_first_month else month - timedelta(days=1)}
    update_record(
        session, actor, institution, values, action="institution.month_reopened", reason=reason
    )
    return list_months(session, actor)


def _lock_institution(session: Session, actor: Actor) -> Institution:
    """FOR UPDATE waits for every transaction that is posting; see `get_open_period`."""
    return session.get_one(
        Institution, actor.institution_id, with_for_update=True, populate_existing=True
    )


def _get_first_month(session: Session, actor: Actor, institution: Institution) -> date:
    created_on = to_local_date(institution.created_at, actor.timezone)
    first_entry_date = session.scalar(
        select(func.min(JournalEntry.date)).where(build_scope_filter(actor, JournalEntry))
    )
    return min(created_on, first_entry_date or created_on).replace(day=1)


def _get_last_day(month: date) -> date:
    return month + relativedelta(day=31)


def _describe_month(actor: Actor, institution: Institution, month: date) -> AccountingMonth:
    last_day = _get_last_day(month)
    if last_day >= actor.today:
        state = MonthState.CURRENT
    elif institution.closed_through and last_day <= institution.closed_through:
        state = MonthState.CLOSED
    else:
        state = MonthState.OPEN
    is_newest_closed = last_day == institution.closed_through
    return AccountingMonth(
        month=f"{month:%Y-%m}",
        first_day=month,
        last_day=last_day,
        state=state,
        can_reopen=is_newest_closed and has_permission(actor, Permission.ADMINISTER),
    )
