"""Portfolio at risk as at any date.

A loan's unpaid principal at a date is a sum of its allocations, which are dated like the journal.
Installments are settled in order and principal last, so the oldest unpaid installment is the first
whose `remaining_principal` is below that sum.
"""

from collections.abc import Iterator
from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Subquery, case, func, select, true, type_coerce
from sqlalchemy.orm import Bundle, Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.money import sum_amounts
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.schemas import ApiModel, Money, Percent
from mizania.core.scope import build_scope_filter
from mizania.finance.percentages import compute_percentage
from mizania.institutions.models import Branch
from mizania.loans.models import Allocation, Installment, Loan
from mizania.reports.breakdowns import Subtotal, sum_by_key
from mizania.reports.scope import ReportScope


class RiskBucket(StrEnum):
    CURRENT = "current"
    DAYS_1_TO_30 = "days_1_to_30"
    DAYS_31_TO_60 = "days_31_to_60"
    DAYS_61_TO_90 = "days_61_to_90"
    OVER_90_DAYS = "over_90_days"


MAX_DAYS_LATE = {
    RiskBucket.CURRENT: 0,
    RiskBucket.DAYS_1_TO_30: 30,
    RiskBucket.DAYS_31_TO_60: 60,
    RiskBucket.DAYS_61_TO_90: 90,
}
PAR30_BUCKETS = {RiskBucket.DAYS_31_TO_60, RiskBucket.DAYS_61_TO_90, RiskBucket.OVER_90_DAYS}


class RiskBucketSubtotal(Subtotal):
    """The number of loans in the bucket, and their unpaid principal."""

    bucket: RiskBucket


class PortfolioAtRisk(ApiModel):
    as_of: date
    loan_count: int
    portfolio_outstanding: Money
    late_loan_count: int
    late_principal: Money
    par30_amount: Money
    par30_pct: Percent
    buckets: list[RiskBucketSubtotal]


class LoanAtRisk(ApiModel):
    id: UUID
    account_no: str
    client_name: str
    branch_name: str
    days_late: int
    bucket: RiskBucket
    principal_outstanding: Money


def get_portfolio_date(actor: Actor, scope: ReportScope) -> date:
    """Stop at today: at a later date, installments that are not yet due would count as late."""
    return min(scope.end, actor.today)


def compute_portfolio_at_risk(
    session: Session, actor: Actor, scope: ReportScope
) -> PortfolioAtRisk:
    positions = _select_positions(actor, scope)
    statement = select(
        positions.c.bucket, func.count(), func.sum(positions.c.principal_outstanding)
    ).group_by(positions.c.bucket)
    subtotals = sum_by_key(session.execute(statement), required_keys=RiskBucket)
    buckets = [RiskBucketSubtotal(bucket=item, **dict(subtotals[item])) for item in RiskBucket]
    portfolio = sum_amounts(item.amount for item in buckets)
    late_buckets = [item for item in buckets if item.bucket is not RiskBucket.CURRENT]
    par30_amount = sum_amounts(item.amount for item in buckets if item.bucket in PAR30_BUCKETS)
    return PortfolioAtRisk(
        as_of=get_portfolio_date(actor, scope),
        loan_count=sum(item.count for item in buckets),
        portfolio_outstanding=portfolio,
        late_loan_count=sum(item.count for item in late_buckets),
        late_principal=sum_amounts(item.amount for item in late_buckets),
        par30_amount=par30_amount,
        par30_pct=compute_percentage(par30_amount, portfolio),
        buckets=buckets,
    )


def list_loans_at_risk(
    session: Session, actor: Actor, scope: ReportScope, page: PageQuery, bucket: RiskBucket | None
) -> ResultPage[LoanAtRisk]:
    """Return the loans in `bucket`, or every late loan, most days late first."""
    positions = _select_positions(actor, scope)
    order_by = [positions.c.days_late, positions.c.loan_id]
    statement = _select_loans(positions, bucket)
    rows = fetch_page(session, statement, page, order_by=order_by, descending=True)
    return rows.convert_items(LoanAtRisk.model_validate)


def iterate_loans_at_risk(
    session: Session, actor: Actor, scope: ReportScope, bucket: RiskBucket | None
) -> Iterator[LoanAtRisk]:
    """Read every loan at once, because each further page would sum the allocations again."""
    positions = _select_positions(actor, scope)
    statement = _select_loans(positions, bucket).order_by(
        positions.c.days_late.desc(), positions.c.loan_id.desc()
    )
    return map(LoanAtRisk.model_validate, session.scalars(statement).all())


def _select_positions(actor: Actor, scope: ReportScope) -> Subquery:
    """Select each loan that has unpaid principal, with its days late and its bucket."""
    as_of = get_portfolio_date(actor, scope)
    unpaid_principal = -func.sum(Allocation.principal)
    balances = (
        select(Allocation.loan_id, unpaid_principal.label("principal_outstanding"))
        .where(
            build_scope_filter(actor, Allocation, branch_id=scope.branch_id),
            Allocation.date <= as_of,
        )
        .group_by(Allocation.loan_id)
        .having(unpaid_principal != 0)
        .subquery()
    )
    oldest_unpaid = (
        select(Installment.due_date)
        .where(
            Installment.loan_id == balances.c.loan_id,
            Installment.remaining_principal < balances.c.principal_outstanding,
        )
        .order_by(Installment.no)
        .limit(1)
        .lateral()
    )
    days_since_due = type_coerce(as_of - oldest_unpaid.c.due_date, Integer)
    days_late = case((days_since_due > Loan.grace_days, days_since_due), else_=0)
    bucket = case(
        *[(days_late <= limit, item.value) for item, limit in MAX_DAYS_LATE.items()],
        else_=RiskBucket.OVER_90_DAYS.value,
    )
    return (
        select(
            balances,
            Loan.account_no,
            Loan.client_id,
            Loan.branch_id,
            days_late.label("days_late"),
            bucket.label("bucket"),
        )
        .join_from(balances, Loan, Loan.id == balances.c.loan_id)
        .outerjoin(oldest_unpaid, true())
        .subquery()
    )


def _select_loans(positions: Subquery, bucket: RiskBucket | None) -> Select[Any]:
    loan: Bundle[Any] = Bundle(
        "loan",
        positions.c.loan_id.label("id"),
        positions.c.account_no,
        Client.full_name.label("client_name"),
        Branch.name.label("branch_name"),
        positions.c.days_late,
        positions.c.bucket,
        positions.c.principal_outstanding,
    )
    return (
        select(loan)
        .join_from(positions, Client, Client.id == positions.c.client_id)
        .join(Branch, Branch.id == positions.c.branch_id)
        .where(positions.c.bucket == bucket.value if bucket else positions.c.days_late > 0)
    )
