from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, DateInput, InstantInput, Money, Note, PositiveAmount


class PromiseStatus(StrEnum):
    DUE = "due"
    KEPT = "kept"
    BROKEN = "broken"


class FollowUpInput(ApiModel):
    id: UUID | None = Field(default=None, description="Generated on the phone for a draft")
    loan_id: UUID
    note: Note
    promise_date: DateInput | None = None
    promise_amount: PositiveAmount | None = None
    created_at: InstantInput | None = Field(default=None, description="When a draft was written")


class FollowUpQuery(PageQuery):
    loan_id: UUID | None = None
    client_id: UUID | None = None


class FollowUpSummary(ApiModel):
    id: UUID
    loan_id: UUID
    account_no: str
    user_id: UUID
    user_name: str
    note: str
    promise_date: date | None
    promise_amount: Money | None
    promise_status: PromiseStatus | None
    created_at: datetime
