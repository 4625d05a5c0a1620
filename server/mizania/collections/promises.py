"""Whether a promise to pay is due, kept or broken.

It is derived from the payments on every read, so that a reversal or a late match changes it.
"""

from datetime import date

from sqlalchemy import ColumnElement, and_, case, func, select

from mizania.collections.models import FollowUp
from mizania.collections.schemas.follow_ups import PromiseStatus
from mizania.loans.models import MatchState, Payment

_AMOUNT_PAID_IN_TIME = (
    select(func.sum(Payment.amount))
    .where(
        Payment.loan_id == FollowUp.loan_id,
        Payment.match_state == MatchState.MATCHED,
        Payment.paid_at >= FollowUp.created_at,
        Payment.paid_on <= FollowUp.promise_date,
    )
    .correlate(FollowUp)
    .scalar_subquery()
)


def build_promise_filter(status: PromiseStatus, today: date) -> ColumnElement[bool]:
    """Match `FollowUp` rows. Any payment keeps a promise that has no amount."""
    is_kept = func.coalesce(FollowUp.promise_amount, 0) <= _AMOUNT_PAID_IN_TIME
    match status:
        case PromiseStatus.KEPT:
            return is_kept
        case PromiseStatus.BROKEN:
            return and_(FollowUp.promise_date < today, is_kept.is_not(True))
        case PromiseStatus.DUE:
            return and_(FollowUp.promise_date >= today, is_kept.is_not(True))


def build_promise_status(today: date) -> ColumnElement[str | None]:
    """Return the status of a `FollowUp` row, or null if it has no promise."""
    return case(*((build_promise_filter(status, today), status) for status in PromiseStatus))
