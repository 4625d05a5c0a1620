"""The open loans, grouped by how late they are. Reads stored figures, unlike the dated report."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import build_scope_filter
from mizania.dashboard.schemas import PortfolioBucket
from mizania.finance.percentages import compute_percentage
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.reports.portfolio import MAX_DAYS_LATE, RiskBucket


def list_portfolio_buckets(
    session: Session, actor: Actor, branch_id: UUID | None
) -> list[PortfolioBucket]:
    today = actor.today
    bucket_column = case(
        (Loan.state == LoanState.ACTIVE, RiskBucket.CURRENT.value),
        *(
            (Loan.oldest_unpaid_due_date >= today - timedelta(days=max_days), bucket.value)
            for bucket, max_days in MAX_DAYS_LATE.items()
        ),
        else_=RiskBucket.OVER_90_DAYS.value,
    ).label("bucket")
    rows = session.execute(
        select(
            bucket_column,
            func.count(),
            func.sum(Loan.principal_outstanding),
            func.sum(Loan.arrears),
        )
        .where(build_scope_filter(actor, Loan, branch_id=branch_id), Loan.state.in_(OPEN_STATES))
        .group_by(bucket_column)
    )
    totals_by_bucket = {
        bucket: (count, principal, arrears) for bucket, count, principal, arrears in rows
    }
    outstanding = sum_amounts(principal for _, principal, _ in totals_by_bucket.values())
    buckets = []
    for bucket in RiskBucket:
        loan_count, principal, arrears = totals_by_bucket.get(bucket, (0, ZERO, ZERO))
        buckets.append(
            PortfolioBucket(
                bucket=bucket,
                loan_count=loan_count,
                principal=principal,
                arrears=arrears,
                share_pct=compute_percentage(principal, outstanding),
            )
        )
    return buckets
