from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.collections.schemas.worklists import DaysLateBand
from mizania.core.schemas import ApiModel
from mizania.messaging.schemas import SmsBodyInput, SmsPreview


class ClientSmsInput(SmsBodyInput):
    client_id: UUID
    loan_id: UUID | None = Field(
        default=None, description="Fills the placeholders. By default, the loan due earliest"
    )


class SmsAudience(StrEnum):
    ALL_CLIENTS = "all_clients"
    OPEN_LOANS = "open_loans"
    OVERDUE = "overdue"
    DUE_THIS_WEEK = "due_this_week"
    NO_OPEN_LOAN = "no_open_loan"


class BulkSmsDraft(SmsBodyInput):
    audience: SmsAudience
    band: DaysLateBand | None = Field(default=None, description="Narrows the overdue audience")
    branch_id: UUID | None = None


class BulkSmsInput(BulkSmsDraft):
    max_recipient_count: int = Field(
        ge=1, le=1_000_000, description="The count that the user confirmed; a larger group is 409"
    )


class BulkSmsPreview(ApiModel):
    recipient_count: int
    segment_count: int = Field(description="Of all messages together")
    unreachable_count: int = Field(description="Blacklisted, or without a mobile number")
    without_loan_count: int = Field(description="Skipped because the body needs an open loan")
    first_message: SmsPreview | None
