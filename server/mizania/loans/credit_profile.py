"""A client's borrowing record: the available limit, the score band and lifetime totals."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from mizania.clients.models import Client, ClientStatus
from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import get_in_scope
from mizania.loans.credit_limit import compute_available_limit
from mizania.loans.models import Allocation, Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.schemas.outputs import CreditProfile, CreditScore, ScoreBand, ScoreReason

SCORING_PERIOD = relativedelta(months=12)
MAX_DAYS_LATE_BY_BAND = {ScoreBand.A: 0, ScoreBand.B: 7, ScoreBand.C: 30}


def get_credit_profile(session: Session, actor: Actor, *, client_id: UUID) -> CreditProfile:
    client = get_in_scope(session, actor, Client, client_id)
    loans = session.scalars(
        select(Loan)
        .where(Loan.client_id == client.id, Loan.disbursed_on.is_not(None))
        .options(selectinload(Loan.installments))
    ).all()
    open_loans = [loan for loan in loans if loan.state in OPEN_STATES]
    available_limit = compute_available_limit(session, client)
    return CreditProfile(
        credit_limit=client.credit_limit,
        available_limit=available_limit,
        limit_used_pct=_compute_used_pct(client.credit_limit, available_limit),
        can_borrow=client.status is ClientStatus.ACTIVE,
        score=compute_credit_score(loans, actor.today),
        outstanding_balance=sum_amounts(loan.balance for loan in open_loans),
        arrears=sum_amounts(loan.arrears for loan in open_loans),
        total_borrowed=sum_amounts(loan.principal for loan in loans),
        total_repaid=_sum_repayments(session, loans),
        loan_count=len(loans),
        open_loan_count=len(open_loans),
    )


def compute_credit_score(disbursed_loans: Sequence[Loan], today: date) -> CreditScore:
    period_start = today - SCORING_PERIOD
    worst_days_late = max(
        (
            loan.count_installment_days_late(installment, today)
            for loan in disbursed_loans
            for installment in loan.installments
            if loan.get_last_unpaid_date(installment, today) >= period_start
        ),
        default=0,
    )
    if any(_has_relevant_write_off(loan, period_start) for loan in disbursed_loans):
        band, reason = ScoreBand.D, ScoreReason.WRITE_OFF
    elif all(loan.installments[0].due_date > today for loan in disbursed_loans):
        band, reason = ScoreBand.NEW, ScoreReason.NOTHING_DUE
    else:
        band = _get_band(worst_days_late)
        reason = ScoreReason.DAYS_LATE if worst_days_late else ScoreReason.NEVER_LATE
    return CreditScore(band=band, reason=reason, worst_days_late=worst_days_late)


def _get_band(days_late: int) -> ScoreBand:
    bands = (band for band, maximum in MAX_DAYS_LATE_BY_BAND.items() if days_late <= maximum)
    return next(bands, ScoreBand.D)


def _has_relevant_write_off(loan: Loan, period_start: date) -> bool:
    """A write-off counts for 12 months, and for as long as it is not recovered in full."""
    if loan.state is not LoanState.WRITTEN_OFF or loan.written_off_on is None:
        return False
    return loan.written_off_on >= period_start or loan.balance > 0


def _compute_used_pct(credit_limit: Decimal, available_limit: Decimal) -> int:
    return int((credit_limit - available_limit) * 100 / credit_limit) if credit_limit else 0


def _sum_repayments(session: Session, loans: Sequence[Loan]) -> Decimal:
    recovered = session.scalar(
        select(func.sum(Allocation.recovery)).where(
            Allocation.loan_id.in_([loan.id for loan in loans])
        )
    )
    paid = sum_amounts(installment.paid for loan in loans for installment in loan.installments)
    return paid + (recovered or ZERO)
