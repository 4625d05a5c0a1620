"""Replays the loans on which a day without a payment changes something."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter, lock_all_in_scope
from mizania.ledger.periods import get_open_period
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.recompute import recompute_loans


def list_loans_to_replay(session: Session, actor: Actor) -> Sequence[UUID]:
    """Return the open loans that are past grace and have not been replayed today, in id order."""
    today = actor.today
    return session.scalars(
        select(Loan.id)
        .where(
            build_scope_filter(actor, Loan),
            Loan.state.in_(OPEN_STATES),
            Loan.oldest_unpaid_due_date + Loan.grace_days < today,
            Loan.replayed_on < today,
        )
        .order_by(Loan.id)
    ).all()


def replay_loans(session: Session, actor: Actor, loan_ids: Sequence[UUID]) -> int:
    """Bring the loans up to today, and return how many became overdue."""
    loans = list(lock_all_in_scope(session, actor, Loan, loan_ids).values())
    active_loans = [loan for loan in loans if loan.state is LoanState.ACTIVE]
    recompute_loans(session, actor, get_open_period(session, actor), loans)
    return sum(loan.state is LoanState.OVERDUE for loan in active_loans)
