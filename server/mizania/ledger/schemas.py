import datetime
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, DateInput, Money
from mizania.ledger.models import AccountKey, AccountType, EntryKind, EntrySide


class LedgerFilter(ApiModel):
    """An inclusive date range, open at each end that is omitted, and an optional branch."""

    from_date: DateInput | None = Field(default=None, alias="from")
    to_date: DateInput | None = Field(default=None, alias="to")
    branch_id: UUID | None = None


class LedgerPageQuery(LedgerFilter, PageQuery):
    pass


class JournalEntryQuery(LedgerPageQuery):
    kind: EntryKind | None = None


class AccountSummary(ApiModel):
    id: UUID
    key: AccountKey | None
    code: int
    name: str
    type: AccountType
    accepts_manual_entries: bool


class AccountActivity(ApiModel):
    """Balances are positive on the account's normal side: debit for assets and expenses."""

    account: AccountSummary
    opening_balance: Money
    total_debit: Money
    total_credit: Money
    closing_balance: Money


class JournalEntryHeader(ApiModel):
    id: UUID
    date: datetime.date
    kind: EntryKind
    description: str
    branch_id: UUID
    branch_name: str
    source_id: UUID
    loan_id: UUID | None


class JournalEntrySummary(JournalEntryHeader):
    amount: Money = Field(description="The total of either side")


class JournalLineSummary(ApiModel):
    id: UUID
    side: EntrySide
    amount: Money = Field(validation_alias="absolute_amount")


class AccountLine(JournalLineSummary):
    entry: JournalEntryHeader


class JournalEntryLine(JournalLineSummary):
    account: AccountSummary


class JournalEntryDetail(JournalEntrySummary):
    created_at: datetime.datetime
    created_by_name: str | None
    lines: list[JournalEntryLine]
    related_entries: list[JournalEntrySummary] = Field(description="Others of the same event")
    is_canceled: bool = Field(description="The event's entries sum to zero in every account")
