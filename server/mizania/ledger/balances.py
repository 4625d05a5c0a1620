"""Account balances, summed from the journal."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.scope import build_scope_filter
from mizania.ledger.chart import get_account_id
from mizania.ledger.filters import build_ledger_filter
from mizania.ledger.models import Account, AccountKey, AccountType, JournalLine
from mizania.ledger.schemas import LedgerFilter


@dataclass(frozen=True, slots=True)
class OperatingResult:
    income: Decimal
    expenses: Decimal

    @property
    def surplus(self) -> Decimal:
        return self.income - self.expenses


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


def get_operating_result(session: Session, actor: Actor, *, query: LedgerFilter) -> OperatingResult:
    """Return the totals of the income and expenditure statement."""
    # One subquery for each account, so that each is a range of the index on journal lines.
    net_debit = select(func.coalesce(func.sum(JournalLine.amount), ZERO)).where(
        build_ledger_filter(actor, JournalLine, JournalLine.date, query),
        JournalLine.account_id == Account.id,
    )
    rows = session.execute(
        select(Account.type, net_debit.scalar_subquery()).where(
            build_scope_filter(actor, Account),
            Account.type.in_([AccountType.INCOME, AccountType.EXPENSE]),
        )
    ).all()
    return OperatingResult(
        income=-sum_amounts(amount for type_, amount in rows if type_ is AccountType.INCOME),
        expenses=sum_amounts(amount for type_, amount in rows if type_ is AccountType.EXPENSE),
    )
