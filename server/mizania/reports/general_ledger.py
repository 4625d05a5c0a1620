"""Each account's movements in a period, and the journal lines behind them."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle, Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.pagination import PageQuery, ResultPage, fetch_page, iterate_pages
from mizania.core.schemas import ApiModel, Money
from mizania.core.scope import build_scope_filter, get_in_scope
from mizania.institutions.models import Branch
from mizania.ledger.models import Account, EntryKind, JournalEntry, JournalLine
from mizania.loans.models import Payment
from mizania.reports.scope import ReportScope
from mizania.reports.statements import ReportAccount, list_accounts

_FETCH_SIZE = 5000


class GeneralLedgerAccount(ApiModel):
    """Balances are positive on the account's normal side: debit for assets and expenses."""

    account: ReportAccount
    opening_balance: Money
    debits: Money
    credits: Money
    closing_balance: Money


class GeneralLedger(ApiModel):
    accounts: list[GeneralLedgerAccount]
    total_debits: Money
    total_credits: Money


class LedgerLine(NamedTuple):
    date: date
    entry_id: UUID
    kind: EntryKind
    description: str
    receipt_no: str | None
    branch_name: str
    amount: Decimal


def compute_general_ledger(
    session: Session, actor: Actor, scope: ReportScope, account_id: UUID | None
) -> GeneralLedger:
    """Return the accounts that have an opening balance or a movement."""
    amount_sum = func.sum(JournalLine.amount)
    is_in_period = JournalLine.date >= scope.start
    statement = (
        select(
            JournalLine.account_id,
            func.coalesce(amount_sum.filter(~is_in_period), ZERO),
            func.coalesce(amount_sum.filter(is_in_period, JournalLine.amount > 0), ZERO),
            func.coalesce(-amount_sum.filter(is_in_period, JournalLine.amount < 0), ZERO),
        )
        .where(
            build_scope_filter(actor, JournalLine, branch_id=scope.branch_id),
            JournalLine.date <= scope.end,
        )
        .group_by(JournalLine.account_id)
    )
    if account_id:
        account = get_in_scope(session, actor, Account, account_id)
        statement = statement.where(JournalLine.account_id == account.id)
    sums = {row[0]: row[1:] for row in session.execute(statement) if any(row[1:])}
    accounts = [
        _build_account(item, *sums[item.id])
        for item in list_accounts(session, actor)
        if item.id in sums
    ]
    return GeneralLedger(
        accounts=accounts,
        total_debits=sum_amounts(item.debits for item in accounts),
        total_credits=sum_amounts(item.credits for item in accounts),
    )


def iterate_ledger_lines(
    session: Session, actor: Actor, scope: ReportScope, account_id: UUID
) -> Iterator[LedgerLine]:
    """Yield the account's lines in the period, oldest first."""
    line: Bundle[Any] = Bundle(
        "line",
        JournalLine.date,
        JournalEntry.id,
        JournalEntry.kind,
        JournalEntry.description,
        Payment.receipt_no,
        Branch.name,
        JournalLine.amount,
    )
    statement = (
        select(line)
        .select_from(JournalLine)
        .join(JournalEntry, JournalEntry.id == JournalLine.entry_id)
        .join(Branch, Branch.id == JournalLine.branch_id)
        .outerjoin(Payment, Payment.id == JournalEntry.source_id)
        .where(
            build_scope_filter(actor, JournalLine, branch_id=scope.branch_id),
            JournalLine.account_id == account_id,
            JournalLine.date.between(scope.start, scope.end),
        )
    )

    def fetch_lines(page_session: Session, page: PageQuery) -> ResultPage[Any]:
        return fetch_page(
            page_session, statement, page, order_by=[JournalLine.date, JournalLine.id]
        )

    rows = iterate_pages(session.get_bind(), fetch_lines, page_size=_FETCH_SIZE)
    return map(LedgerLine._make, rows)


def _build_account(
    account: ReportAccount, opening_net_debit: Decimal, debits: Decimal, credits_: Decimal
) -> GeneralLedgerAccount:
    return GeneralLedgerAccount(
        account=account,
        opening_balance=account.type.to_normal_balance(opening_net_debit),
        debits=debits,
        credits=credits_,
        closing_balance=account.type.to_normal_balance(opening_net_debit + debits - credits_),
    )
