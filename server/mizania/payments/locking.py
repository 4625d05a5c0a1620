"""Row locks. Every transaction takes payments before loans, and each kind in id order."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.errors import NotFoundError
from mizania.core.scope import lock_rows, select_in_scope
from mizania.loans.models import Loan


def lock_loans(session: Session, actor: Actor, loan_ids: Collection[UUID]) -> dict[UUID, Loan]:
    statement = select_in_scope(actor, Loan).where(Loan.id.in_(loan_ids)).order_by(Loan.id)
    loans = {loan.id: loan for loan in session.scalars(lock_rows(statement, Loan))}
    for loan_id in loan_ids:
        if loan_id not in loans:
            raise NotFoundError(f"Loan {loan_id} does not exist")
    return loans
