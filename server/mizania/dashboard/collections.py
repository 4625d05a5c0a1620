"""What fell due, against what was collected."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import get_start_of_day
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import build_scope_filter
from mizania.dashboard.schemas import CollectionTrend, CollectionWeek, DueToday
from mizania.finance.percentages import compute_percentage
from mizania.loans.models import Installment, Loan, MatchState, Payment, PaymentSource

TREND_WEEK_COUNT = 6

_INSTALLMENT_AMOUNT = Installment.principal_due + Installment.interest_due


def sum_collections_by_day(
    session: Session, actor: Actor, branch_id: UUID | None, *, since: date
) -> dict[date, Decimal]:
    rows = session.execute(
        select(Payment.paid_on, func.sum(Payment.amount))
        .where(
            build_scope_filter(actor, Payment, branch_id=branch_id),
            Payment.paid_at >= get_start_of_day(since, actor.timezone),
            Payment.match_state == MatchState.MATCHED,
            Payment.source != PaymentSource.CREDIT,
        )
        .group_by(Payment.paid_on)
    )
    return dict(rows.all())


def get_due_today(session: Session, actor: Actor, branch_id: UUID | None) -> DueToday:
    amount, paid, unpaid_count = session.execute(
        select(
            func.coalesce(func.sum(_INSTALLMENT_AMOUNT), ZERO),
            func.coalesce(func.sum(Installment.paid), ZERO),
            func.count().filter(Installment.settled_on.is_(None)),
        )
        .join_from(Installment, Loan)
        .where(_build_due_filter(actor, branch_id, since=actor.today))
    ).one()
    return DueToday(
        amount=amount,
        paid=paid,
        paid_pct=compute_percentage(paid, amount),
        unpaid_count=unpaid_count,
    )


def get_collection_trend(session: Session, actor: Actor, branch_id: UUID | None) -> CollectionTrend:
    """Return the last weeks, each of seven days, so that the newest is comparable to the others."""
    since = actor.today - timedelta(weeks=TREND_WEEK_COUNT, days=-1)
    due_by_day = _sum_due_by_day(session, actor, branch_id, since=since)
    collected_by_day = sum_collections_by_day(session, actor, branch_id, since=since)
    first_days = [since + timedelta(weeks=index) for index in range(TREND_WEEK_COUNT)]
    weeks = [
        CollectionWeek(
            first_day=first_day,
            due=_sum_week(due_by_day, first_day),
            collected=_sum_week(collected_by_day, first_day),
        )
        for first_day in first_days
    ]
    due = sum_amounts(week.due for week in weeks)
    collected = sum_amounts(week.collected for week in weeks)
    return CollectionTrend(
        weeks=weeks, due=due, collected=collected, collected_pct=compute_percentage(collected, due)
    )


def _sum_due_by_day(
    session: Session, actor: Actor, branch_id: UUID | None, *, since: date
) -> dict[date, Decimal]:
    rows = session.execute(
        select(Installment.due_date, func.sum(_INSTALLMENT_AMOUNT))
        .join_from(Installment, Loan)
        .where(_build_due_filter(actor, branch_id, since=since))
        .group_by(Installment.due_date)
    )
    return dict(rows.all())


def _build_due_filter(actor: Actor, branch_id: UUID | None, *, since: date) -> ColumnElement[bool]:
    """Match the installments due from `since` to today, while their loan was being collected."""
    return and_(
        build_scope_filter(actor, Loan, branch_id=branch_id),
        Installment.institution_id == actor.institution_id,
        Installment.due_date.between(since, actor.today),
        # Null, and so false, for an undisbursed loan, whose dates are provisional.
        Installment.due_date > func.coalesce(Loan.cutover_on, Loan.disbursed_on),
        Installment.due_date < func.coalesce(Loan.written_off_on, date.max),
    )


def _sum_week(amounts_by_day: dict[date, Decimal], first_day: date) -> Decimal:
    days = (first_day + timedelta(days=offset) for offset in range(7))
    return sum_amounts(amounts_by_day.get(day, ZERO) for day in days)
