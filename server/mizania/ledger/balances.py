"""Account balances, summed from the journal."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.scope import build_scope_filter
from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey, JournalLine


def get_account_balance(
    session: Session,
    actor: Actor,
    key: AccountKey,
    *,
    branch_id: UUID | None = None,
    as_of: date | None = None,
) -> Decimal:
    """Return debits minus credits, up to and including `as_of`."""
    statement = select(func.sum(JournalLine.amount)).where(
        build_scope_filter(actor, JournalLine, branch_id=branch_id),
        JournalLine.account_id == get_account_id(actor.institution_id, key),
    )
    if as_of:
        statement = statement.where(JournalLine.date <= as_of)
    return session.scalar(statement) or ZERO
