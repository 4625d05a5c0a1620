"""How much a client may still borrow."""

from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.clients.models import Client, ClientStatus
from mizania.core.money import ZERO
from mizania.loans.errors import ClientCannotBorrowError, CreditLimitExceededError
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState


def compute_available_limit(
    session: Session, client: Client, *, subtract_approved: bool = False
) -> Decimal:
    states = [*OPEN_STATES, LoanState.APPROVED] if subtract_approved else OPEN_STATES
    used = session.scalar(
        select(func.sum(Loan.balance)).where(Loan.client_id == client.id, Loan.state.in_(states))
    )
    return max(client.credit_limit - (used or ZERO), ZERO)


def check_client_can_borrow(
    session: Session, client: Client, principal: Decimal, *, subtract_approved: bool = False
) -> None:
    """The caller holds the lock on `client`, so that two loans cannot both use one limit."""
    if client.status is not ClientStatus.ACTIVE:
        raise ClientCannotBorrowError(f"client {client.id} is {client.status}")
    available_limit = compute_available_limit(session, client, subtract_approved=subtract_approved)
    if principal > available_limit:
        raise CreditLimitExceededError(
            f"principal {principal} exceeds the available limit {available_limit}",
            available_limit=available_limit,
        )
