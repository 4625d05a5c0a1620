from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from mizania.core.error_handlers import ErrorBody
from mizania.core.schemas import ApiModel, DateInput
from mizania.hr.schemas.attendance import AttendanceInput

MAX_DRAFTS_PER_REQUEST = 200


class AttendanceDraftInput(AttendanceInput):
    date: DateInput


class DraftInput(ApiModel):
    id: UUID = Field(description="Generated on the phone. A client or follow-up takes this id.")
    type: Literal["client", "follow_up", "attendance", "document"]
    # Validated draft by draft, so that one invalid draft does not reject the request.
    values: dict[str, Any] = Field(
        description="A ClientInput, FollowUpInput, DocumentInput, or AttendanceInput with `date`"
    )


class SyncInput(ApiModel):
    drafts: list[DraftInput] = Field(max_length=MAX_DRAFTS_PER_REQUEST)


class DraftResult(ApiModel):
    id: UUID
    status: int = Field(description="200 if the draft is stored, otherwise its HTTP error status")
    error: ErrorBody | None = None


class SyncResult(ApiModel):
    results: list[DraftResult]
