import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.schemas import ApiModel, DateInput, Money, Name, PositiveAmount
from mizania.finance.schemas.common import PostedRecordSummary
from mizania.ledger.models import EntrySide


class ManualLineInput(ApiModel):
    account_id: UUID
    side: EntrySide
    amount: PositiveAmount


class ManualEntryInput(ApiModel):
    branch_id: UUID
    date: DateInput
    description: Name
    lines: list[ManualLineInput] = Field(min_length=2, max_length=20)


class ManualEntrySummary(PostedRecordSummary):
    description: str


class OperatingResultSummary(ApiModel):
    income: Money
    expenses: Money
    surplus: Money


class MonthState(StrEnum):
    CURRENT = "current"
    OPEN = "open"
    CLOSED = "closed"


class AccountingMonth(ApiModel):
    month: str = Field(description="YYYY-MM")
    first_day: datetime.date
    last_day: datetime.date
    state: MonthState
    can_reopen: bool


class AccountingMonths(ApiModel):
    closed_through: datetime.date | None
    months: list[AccountingMonth] = Field(description="Newest first")


class BookCheckKind(StrEnum):
    JOURNAL = "journal"
    LOAN_REPLAY = "loan_replay"
    LOANS = "loans"
    CLIENT_CREDIT = "client_credit"
    CLIENT_RECEIVABLE = "client_receivable"
    UNMATCHED_RECEIPTS = "unmatched_receipts"
    INVESTOR_CAPITAL = "investor_capital"
    CLEARING_ACCOUNTS = "clearing_accounts"


class CheckedRecordType(StrEnum):
    JOURNAL_ENTRY = "journal_entry"
    LOAN = "loan"
    PAYMENT = "payment"
    INVESTOR = "investor"
    ACCOUNT = "account"


class BookDifference(ApiModel):
    record_type: CheckedRecordType
    record_id: UUID | None = Field(description="None for ledger lines that belong to no record")
    label: str
    expected: Money
    actual: Money
    fields: list[str] = Field(default=[], description="Stored values that differ from the replay")


class BookCheck(ApiModel):
    """`expected` is the records' total, or the debits; `actual` is the ledger's, or the credits."""

    kind: BookCheckKind
    expected: Money
    actual: Money
    difference_count: int
    differences: list[BookDifference] = Field(description="The first 100")


class BookCheckReport(ApiModel):
    checked_at: datetime.datetime
    passed: bool
    loan_count: int
    checks: list[BookCheck]
