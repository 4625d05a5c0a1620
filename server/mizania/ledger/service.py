"""Reads of accounts and journal entries."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload, selectinload

from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import get_in_scope, select_in_scope
from mizania.ledger.filters import build_ledger_filter
from mizania.ledger.models import Account, JournalEntry, JournalLine
from mizania.ledger.schemas import (
    AccountActivity,
    AccountSummary,
    JournalEntryDetail,
    JournalEntryLine,
    JournalEntryQuery,
    JournalEntrySummary,
    LedgerFilter,
    LedgerPageQuery,
)


def list_accounts(session: Session, actor: Actor, *, query: PageQuery) -> ResultPage[Account]:
    return fetch_page(session, select_in_scope(actor, Account), query, order_by=[Account.code])


def get_account_activity(
    session: Session, actor: Actor, *, account_id: UUID, query: LedgerFilter
) -> AccountActivity:
    account = get_in_scope(session, actor, Account, account_id)
    debit, credit = _sum_sides(session, actor, account, query)
    opening = ZERO
    if query.from_date:
        # A copy skips validation, which would refuse the day before the earliest accepted date.
        previous_day = query.from_date - timedelta(days=1)
        earlier = query.model_copy(update={"from_date": None, "to_date": previous_day})
        earlier_debit, earlier_credit = _sum_sides(session, actor, account, earlier)
        opening = earlier_debit - earlier_credit
    return AccountActivity(
        account=AccountSummary.model_validate(account),
        opening_balance=account.type.to_normal_balance(opening),
        total_debit=debit,
        total_credit=credit,
        closing_balance=account.type.to_normal_balance(opening + debit - credit),
    )


def list_account_lines(
    session: Session, actor: Actor, *, account_id: UUID, query: LedgerPageQuery
) -> ResultPage[JournalLine]:
    account = get_in_scope(session, actor, Account, account_id)
    statement = (
        select(JournalLine)
        .where(
            build_ledger_filter(actor, JournalLine, JournalLine.date, query),
            JournalLine.account_id == account.id,
        )
        .options(selectinload(JournalLine.entry).joinedload(JournalEntry.branch))
    )
    order_by = [JournalLine.date, JournalLine.id]
    return fetch_page(session, statement, query, order_by=order_by, descending=True)


def list_entries(
    session: Session, actor: Actor, *, query: JournalEntryQuery
) -> ResultPage[JournalEntry]:
    statement = _select_entries(actor, query)
    if query.kind:
        statement = statement.where(JournalEntry.kind == query.kind)
    order_by = [JournalEntry.date, JournalEntry.id]
    return fetch_page(session, statement, query, order_by=order_by, descending=True)


def get_entry_detail(session: Session, actor: Actor, *, entry_id: UUID) -> JournalEntryDetail:
    entry = get_in_scope(session, actor, JournalEntry, entry_id)
    event_entries = session.scalars(
        _select_entries(actor, LedgerFilter())
        .where(JournalEntry.source_id == entry.source_id, JournalEntry.kind == entry.kind)
        .order_by(JournalEntry.id)
    ).all()
    debits_first = sorted(entry.lines, key=lambda line: (line.amount < 0, line.account.code))
    return JournalEntryDetail(
        **dict(JournalEntrySummary.model_validate(entry)),
        created_at=entry.created_at,
        created_by_name=entry.creator.name if entry.creator else None,
        lines=[JournalEntryLine.model_validate(line) for line in debits_first],
        related_entries=[
            JournalEntrySummary.model_validate(other) for other in event_entries if other != entry
        ],
        is_canceled=_is_zero_in_every_account(event_entries),
    )


def _select_entries(actor: Actor, query: LedgerFilter) -> Select[JournalEntry]:
    return (
        select(JournalEntry)
        .where(build_ledger_filter(actor, JournalEntry, JournalEntry.date, query))
        .options(selectinload(JournalEntry.lines), joinedload(JournalEntry.branch, innerjoin=True))
    )


def _sum_sides(
    session: Session, actor: Actor, account: Account, query: LedgerFilter
) -> tuple[Decimal, Decimal]:
    amount = JournalLine.amount
    debit, credit = session.execute(
        select(func.sum(amount).filter(amount > 0), func.sum(-amount).filter(amount < 0)).where(
            build_ledger_filter(actor, JournalLine, JournalLine.date, query),
            JournalLine.account_id == account.id,
        )
    ).one()
    return debit or ZERO, credit or ZERO


def _is_zero_in_every_account(entries: Iterable[JournalEntry]) -> bool:
    totals: dict[tuple[UUID, UUID], Decimal] = defaultdict(Decimal)
    for entry in entries:
        for line in entry.lines:
            totals[line.branch_id, line.account_id] += line.amount
    return not any(totals.values())
