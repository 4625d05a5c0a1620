"""Income entries are read from the journal. Loans post most; users enter only other income."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session, contains_eager

from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.pagination import ResultPage, fetch_page
from mizania.finance.models import OtherIncome
from mizania.finance.posted_records import build_entry, store_record, void_record
from mizania.finance.schemas.common import AmountTotal
from mizania.finance.schemas.income import (
    IncomeEntry,
    IncomeFilter,
    IncomeQuery,
    IncomeType,
    OtherIncomeInput,
)
from mizania.ledger.chart import get_account_id
from mizania.ledger.filters import build_ledger_filter
from mizania.ledger.models import AccountKey, EntryKind, JournalEntry, JournalLine
from mizania.ledger.posting import post_entries

_INCOME_TYPES_BY_KEY = {
    AccountKey.INTEREST_INCOME: IncomeType.INTEREST,
    AccountKey.FEE_INCOME: IncomeType.FEE,
    AccountKey.PENALTY_INCOME: IncomeType.PENALTY,
    AccountKey.RECOVERY_INCOME: IncomeType.RECOVERY,
    AccountKey.OTHER_INCOME: IncomeType.OTHER,
}


def record_other_income(session: Session, actor: Actor, *, values: OtherIncomeInput) -> OtherIncome:
    income = OtherIncome(**values.model_dump())
    period = store_record(session, actor, income, action="other_income.recorded")
    entry = build_entry(
        income,
        EntryKind.OTHER_INCOME,
        income.description,
        debit=income.received_in.key,
        credit=AccountKey.OTHER_INCOME,
    )
    post_entries(session, actor, period, [entry])
    return income


def void_other_income(
    session: Session, actor: Actor, *, income_id: UUID, reason: str
) -> OtherIncome:
    return void_record(
        session, actor, OtherIncome, income_id, reason=reason, action="other_income.voided"
    )


def list_income_entries(
    session: Session, actor: Actor, *, query: IncomeQuery
) -> ResultPage[IncomeEntry]:
    # Ordered by the entries' index, because the lines' index is ordered only within one account.
    statement = (
        select(JournalLine)
        .join(JournalLine.entry)
        .where(
            _build_income_filter(actor, query),
            build_ledger_filter(actor, JournalEntry, JournalEntry.date, query),
        )
        .options(contains_eager(JournalLine.entry))
    )
    order_by = [JournalEntry.date, JournalEntry.id, JournalLine.id]
    page = fetch_page(session, statement, query, order_by=order_by, descending=True)
    types_by_account_id = _map_income_accounts(actor, query)
    return page.convert_items(
        lambda line: _build_income_entry(line, types_by_account_id[line.account_id])
    )


def sum_income(session: Session, actor: Actor, *, query: IncomeFilter) -> AmountTotal:
    statement = select(-func.sum(JournalLine.amount)).where(_build_income_filter(actor, query))
    return AmountTotal(amount=session.scalar(statement) or ZERO)


def _map_income_accounts(actor: Actor, query: IncomeFilter) -> dict[UUID, IncomeType]:
    return {
        get_account_id(actor.institution_id, key): income_type
        for key, income_type in _INCOME_TYPES_BY_KEY.items()
        if query.type in (None, income_type)
    }


def _build_income_filter(actor: Actor, query: IncomeFilter) -> ColumnElement[bool]:
    return and_(
        build_ledger_filter(actor, JournalLine, JournalLine.date, query),
        JournalLine.account_id.in_(_map_income_accounts(actor, query)),
    )


def _build_income_entry(line: JournalLine, income_type: IncomeType) -> IncomeEntry:
    return IncomeEntry(
        id=line.id,
        journal_entry_id=line.entry_id,
        branch_id=line.branch_id,
        type=income_type,
        amount=-line.amount,
        date=line.date,
        description=line.entry.description,
        loan_id=line.entry.loan_id,
    )
