"""The open loans, grouped by how late they are."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import build_scope_filter
from mizania.dashboard.schemas import LatenessBand, PortfolioBand
from mizania.finance.percentages import compute_percentage
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState

PAR30_BANDS = (LatenessBand.DAYS_31_TO_60, LatenessBand.DAYS_61_TO_90, LatenessBand.OVER_90_DAYS)

_MAX_DAYS_LATE_BY_BAND = {
    LatenessBand.DAYS_1_TO_30: 30,
    LatenessBand.DAYS_31_TO_60: 60,
    LatenessBand.DAYS_61_TO_90: 90,
}


def list_portfolio_bands(
    session: Session, actor: Actor, branch_id: UUID | None
) -> list[PortfolioBand]:
    today = actor.today
    band_column = case(
        (Loan.state == LoanState.ACTIVE, LatenessBand.ON_TIME.value),
        *(
            (Loan.oldest_unpaid_due_date >= today - timedelta(days=max_days), band.value)
            for band, max_days in _MAX_DAYS_LATE_BY_BAND.items()
        ),
        else_=LatenessBand.OVER_90_DAYS.value,
    ).label("band")
    rows = session.execute(
        select(
            band_column, func.count(), func.sum(Loan.principal_outstanding), func.sum(Loan.arrears)
        )
        .where(build_scope_filter(actor, Loan, branch_id=branch_id), Loan.state.in_(OPEN_STATES))
        .group_by(band_column)
    )
    totals_by_band = {band: (count, principal, arrears) for band, count, principal, arrears in rows}
    outstanding = sum_amounts(principal for _, principal, _ in totals_by_band.values())
    bands = []
    for band in LatenessBand:
        loan_count, principal, arrears = totals_by_band.get(band, (0, ZERO, ZERO))
        bands.append(
            PortfolioBand(
                band=band,
                loan_count=loan_count,
                principal=principal,
                arrears=arrears,
                share_pct=compute_percentage(principal, outstanding),
            )
        )
    return bands
