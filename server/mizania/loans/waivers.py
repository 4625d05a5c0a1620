"""Forgiveness of unpaid penalties."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.scope import lock_in_scope
from mizania.ledger.periods import get_open_period
from mizania.loans.decisions import check_loan_state
from mizania.loans.errors import WaiverExceedsPenaltyError
from mizania.loans.models import Loan, Waiver
from mizania.loans.position import OPEN_STATES
from mizania.loans.recompute import publish_loan_states, recompute_loans


def waive_penalty(
    session: Session, actor: Actor, *, loan_id: UUID, amount: Decimal, note: str
) -> Loan:
    """Waive `amount` of the penalties that are unpaid today, oldest installment first."""
    loan = lock_in_scope(session, actor, Loan, loan_id)
    check_loan_state(loan, *OPEN_STATES)
    period = get_open_period(session, actor)
    # The stored penalties are those of the last replay, which may precede today.
    recompute_loans(session, actor, period, [loan])
    if amount > loan.penalty_due:
        raise WaiverExceedsPenaltyError(
            f"amount {amount} exceeds the unpaid penalties {loan.penalty_due}",
            penalty_due=loan.penalty_due,
        )
    waiver = Waiver(
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        date=period.today,
        amounts=_divide_among_installments(loan, amount),
        note=note,
        created_by=actor.user_id,
    )
    create_record(session, actor, waiver, action="waiver.granted")
    recompute_loans(session, actor, period, [loan])
    publish_loan_states(session, [loan])
    return loan


def _divide_among_installments(loan: Loan, amount: Decimal) -> dict[str, str]:
    amounts = {}
    remaining = amount
    for installment in loan.installments:
        share = min(remaining, installment.penalty - installment.penalty_paid)
        if share:
            amounts[str(installment.no)] = f"{share:.2f}"
            remaining -= share
    return amounts
