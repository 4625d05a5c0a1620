"""Conditions on `Loan` that the worklists and bulk SMS share."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_

from mizania.collections.schemas.worklists import DaysLateBand
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState

IS_OPEN = Loan.state.in_(OPEN_STATES)
IS_OVERDUE = Loan.state == LoanState.OVERDUE

_DAY_RANGES = {
    DaysLateBand.UP_TO_7: (1, 7),
    DaysLateBand.UP_TO_30: (8, 30),
    DaysLateBand.UP_TO_90: (31, 90),
    DaysLateBand.OVER_90: (91, None),
}


def build_overdue_filter(today: date, band: DaysLateBand | None) -> ColumnElement[bool]:
    if band is None:
        return IS_OVERDUE
    min_days, max_days = _DAY_RANGES[band]
    earliest = today - timedelta(days=max_days) if max_days else date.min
    latest = today - timedelta(days=min_days)
    return and_(IS_OVERDUE, Loan.oldest_unpaid_due_date.between(earliest, latest))


def build_due_today_filter(today: date) -> ColumnElement[bool]:
    """Also match an installment that fell due earlier and is still in its grace days."""
    return and_(IS_OPEN, Loan.next_due_date <= today)


def build_due_this_week_filter(today: date) -> ColumnElement[bool]:
    """Match what is due today or in the next six days."""
    return build_due_today_filter(today + timedelta(days=6))
