import datetime
from uuid import UUID

from mizania.core.schemas import ApiModel, DateInput, Money, Note, PositiveAmount


class PostedRecordInput(ApiModel):
    branch_id: UUID
    amount: PositiveAmount
    date: DateInput


class PostedRecordSummary(ApiModel):
    id: UUID
    branch_id: UUID
    amount: Money
    date: datetime.date
    voided_at: datetime.datetime | None
    void_reason: str | None


class CorrectionInput(ApiModel):
    reason: Note


class AmountTotal(ApiModel):
    """The total of everything that a list's filters match, across all of its pages."""

    amount: Money
