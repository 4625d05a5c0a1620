"""Investors and their capital, which is never negative at the end of any day."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Session, joinedload

from mizania.audit.recording import create_record, update_record
from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.pagination import PageQuery, ResultPage, SearchPageQuery, fetch_page
from mizania.core.scope import build_scope_filter, get_in_scope, lock_in_scope, select_in_scope
from mizania.finance.errors import CapitalAlreadyWithdrawnError, InsufficientCapitalError
from mizania.finance.models import Investor, InvestorTransaction, InvestorTransactionKind
from mizania.finance.percentages import compute_percentage
from mizania.finance.posted_records import build_entry, store_record, void_record
from mizania.finance.schemas.investors import (
    CapitalTotals,
    InvestorInput,
    InvestorSummary,
    InvestorTransactionInput,
)
from mizania.ledger.models import AccountKey, EntryKind
from mizania.ledger.posting import post_entries

_IS_CONTRIBUTION = InvestorTransaction.kind == InvestorTransactionKind.CONTRIBUTION

CAPITAL_CHANGE = case(
    (_IS_CONTRIBUTION, InvestorTransaction.amount), else_=-InvestorTransaction.amount
)

_TOTAL_COLUMNS = (
    func.coalesce(func.sum(InvestorTransaction.amount).filter(_IS_CONTRIBUTION), ZERO).label(
        "contributed"
    ),
    func.coalesce(func.sum(InvestorTransaction.amount).filter(~_IS_CONTRIBUTION), ZERO).label(
        "withdrawn"
    ),
    func.coalesce(func.sum(CAPITAL_CHANGE), ZERO).label("capital"),
)

_NO_CAPITAL = CapitalTotals(contributed=ZERO, withdrawn=ZERO, capital=ZERO)


def create_investor(session: Session, actor: Actor, *, values: InvestorInput) -> InvestorSummary:
    investor = Investor(institution_id=actor.institution_id, **values.model_dump())
    create_record(session, actor, investor, action="investor.created")
    return _summarize_investors(session, actor, [investor])[0]


def update_investor(
    session: Session, actor: Actor, *, investor_id: UUID, values: InvestorInput
) -> InvestorSummary:
    investor = lock_in_scope(session, actor, Investor, investor_id)
    update_record(session, actor, investor, values.model_dump(), action="investor.updated")
    return _summarize_investors(session, actor, [investor])[0]


def get_investor(session: Session, actor: Actor, *, investor_id: UUID) -> InvestorSummary:
    investor = get_in_scope(session, actor, Investor, investor_id)
    return _summarize_investors(session, actor, [investor])[0]


def list_investors(
    session: Session, actor: Actor, *, query: SearchPageQuery
) -> ResultPage[InvestorSummary]:
    statement = select_in_scope(actor, Investor)
    if query.search:
        statement = statement.where(Investor.name.icontains(query.search, autoescape=True))
    page = fetch_page(session, statement, query, order_by=[Investor.name, Investor.id])
    return ResultPage(_summarize_investors(session, actor, page.items), page.next_cursor)


def sum_capital(session: Session, actor: Actor) -> CapitalTotals:
    row = session.execute(select(*_TOTAL_COLUMNS).where(_build_unvoided_filter(actor))).one()
    return CapitalTotals.model_validate(row)


def list_transactions(
    session: Session, actor: Actor, *, investor_id: UUID, query: PageQuery
) -> ResultPage[InvestorTransaction]:
    investor = get_in_scope(session, actor, Investor, investor_id)
    statement = (
        select_in_scope(actor, InvestorTransaction)
        .where(InvestorTransaction.investor_id == investor.id)
        .options(joinedload(InvestorTransaction.branch))
    )
    order_by = [InvestorTransaction.date, InvestorTransaction.id]
    return fetch_page(session, statement, query, order_by=order_by, descending=True)


def record_transaction(
    session: Session, actor: Actor, *, investor_id: UUID, values: InvestorTransactionInput
) -> InvestorTransaction:
    investor = lock_in_scope(session, actor, Investor, investor_id)
    debit, credit = values.account.key, AccountKey.INVESTOR_CAPITAL
    if values.kind is InvestorTransactionKind.WITHDRAWAL:
        debit, credit = credit, debit
        available = _get_lowest_capital(session, actor, investor, since=values.date)
        if values.amount > available:
            raise InsufficientCapitalError(
                f"amount {values.amount} exceeds the capital of {available} since {values.date}",
                available=available,
            )
    transaction = InvestorTransaction(investor_id=investor.id, **values.model_dump())
    period = store_record(session, actor, transaction, action="investor_transaction.recorded")
    entry = build_entry(
        transaction, EntryKind.INVESTOR_TRANSACTION, investor.name, debit=debit, credit=credit
    )
    post_entries(session, actor, period, [entry])
    return transaction


def void_transaction(
    session: Session, actor: Actor, *, transaction_id: UUID, reason: str
) -> InvestorTransaction:
    investor_id = get_in_scope(session, actor, InvestorTransaction, transaction_id).investor_id
    investor = lock_in_scope(session, actor, Investor, investor_id)
    transaction = void_record(
        session,
        actor,
        InvestorTransaction,
        transaction_id,
        reason=reason,
        action="investor_transaction.voided",
    )
    if _get_lowest_capital(session, actor, investor, since=transaction.date) < 0:
        raise CapitalAlreadyWithdrawnError(
            f"withdrawals exceed the capital without contribution {transaction_id}"
        )
    return transaction


def _build_unvoided_filter(actor: Actor) -> ColumnElement[bool]:
    return and_(
        build_scope_filter(actor, InvestorTransaction), InvestorTransaction.voided_at.is_(None)
    )


def _get_lowest_capital(
    session: Session, actor: Actor, investor: Investor, *, since: date
) -> Decimal:
    """Return the investor's lowest capital at the end of `since` or of any later day."""
    daily_changes = session.execute(
        select(InvestorTransaction.date, func.sum(CAPITAL_CHANGE))
        .where(_build_unvoided_filter(actor), InvestorTransaction.investor_id == investor.id)
        .group_by(InvestorTransaction.date)
        .order_by(InvestorTransaction.date)
    )
    capital = lowest = ZERO
    for day, change in daily_changes:
        capital += change
        lowest = capital if day <= since else min(lowest, capital)
    return lowest


def _summarize_investors(
    session: Session, actor: Actor, investors: Sequence[Investor]
) -> list[InvestorSummary]:
    total_capital = sum_capital(session, actor).capital
    rows = session.execute(
        select(InvestorTransaction.investor_id, *_TOTAL_COLUMNS)
        .where(
            _build_unvoided_filter(actor),
            InvestorTransaction.investor_id.in_([investor.id for investor in investors]),
        )
        .group_by(InvestorTransaction.investor_id)
    )
    totals_by_id = {row.investor_id: CapitalTotals.model_validate(row) for row in rows}
    return [
        _build_summary(investor, totals_by_id.get(investor.id, _NO_CAPITAL), total_capital)
        for investor in investors
    ]


def _build_summary(
    investor: Investor, totals: CapitalTotals, total_capital: Decimal
) -> InvestorSummary:
    return InvestorSummary(
        **dict(totals),
        id=investor.id,
        name=investor.name,
        phone=investor.phone,
        share_pct=compute_percentage(totals.capital, total_capital),
    )
