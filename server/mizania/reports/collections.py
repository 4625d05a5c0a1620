"""Matched, unreversed payments by local payment date."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.auth.models import StaffUser
from mizania.core.actor import Actor
from mizania.core.clock import get_start_of_day
from mizania.core.money import sum_amounts
from mizania.core.schemas import ApiModel, Money
from mizania.core.scope import build_scope_filter
from mizania.ledger.models import CashAccount
from mizania.loans.models import MatchState, Payment, PaymentSource
from mizania.reports.breakdowns import (
    DaySubtotal,
    MethodSubtotal,
    Subtotal,
    sum_by_day,
    sum_by_key,
    sum_by_method,
)
from mizania.reports.scope import ReportScope


class UserSubtotal(Subtotal):
    # None for Paybill receipts, which no user records.
    name: str | None


class CollectionsReport(ApiModel):
    payment_count: int
    total: Money
    by_day: list[DaySubtotal]
    by_method: list[MethodSubtotal]
    by_user: list[UserSubtotal]


def compute_collections(session: Session, actor: Actor, scope: ReportScope) -> CollectionsReport:
    dimensions = (Payment.paid_on, Payment.source, Payment.recorded_by)
    groups = session.execute(
        select(*dimensions, func.count(), func.sum(Payment.amount))
        .where(
            build_scope_filter(actor, Payment, branch_id=scope.branch_id),
            Payment.paid_at >= get_start_of_day(scope.start, actor.timezone),
            Payment.paid_at < get_start_of_day(scope.end + timedelta(days=1), actor.timezone),
            Payment.match_state == MatchState.MATCHED,
            Payment.source != PaymentSource.CREDIT,
        )
        .group_by(*dimensions)
    ).all()
    by_day = sum_by_day((day, count, amount) for day, _, _, count, amount in groups)
    by_user_id = sum_by_key((user_id, count, amount) for _, _, user_id, count, amount in groups)
    users = session.execute(
        select(StaffUser.id, StaffUser.name).where(StaffUser.id.in_(by_user_id))
    )
    user_names = dict(users.all())
    return CollectionsReport(
        payment_count=sum(item.count for item in by_day),
        total=sum_amounts(item.amount for item in by_day),
        by_day=by_day,
        by_method=sum_by_method(
            (CashAccount(source), count, amount) for _, source, _, count, amount in groups
        ),
        by_user=[
            UserSubtotal(name=user_names[user_id] if user_id else None, **dict(item))
            for user_id, item in by_user_id.items()
        ],
    )
