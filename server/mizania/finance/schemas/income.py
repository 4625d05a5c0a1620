import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Money, Name
from mizania.finance.schemas.common import PostedRecordInput, PostedRecordSummary
from mizania.ledger.models import CashAccount
from mizania.ledger.schemas import LedgerFilter


class IncomeType(StrEnum):
    INTEREST = "interest"
    FEE = "fee"
    PENALTY = "penalty"
    RECOVERY = "recovery"
    OTHER = "other"


class IncomeFilter(LedgerFilter):
    type: IncomeType | None = None


class IncomeQuery(IncomeFilter, PageQuery):
    pass


class IncomeEntry(ApiModel):
    """One line of an income account."""

    id: UUID
    journal_entry_id: UUID
    branch_id: UUID
    type: IncomeType
    amount: Money = Field(description="Negative for a reversal or a void")
    date: datetime.date
    description: str
    loan_id: UUID | None


class OtherIncomeInput(PostedRecordInput):
    description: Name
    received_in: CashAccount


class OtherIncomeSummary(PostedRecordSummary):
    description: str
    received_in: CashAccount
