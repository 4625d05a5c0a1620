from datetime import datetime
from typing import Annotated

from pydantic import Field

from mizania.core.schemas import ApiModel


class ReminderRuleSettings(ApiModel):
    days_before: int = Field(ge=0, le=30, description="0 is the due date itself")
    days_after: list[Annotated[int, Field(ge=1, le=365)]] = Field(
        max_length=10, description="1 is the first day after grace"
    )


class JobRunSummary(ApiModel):
    started_at: datetime
    checked_count: int = Field(description="Loans that the job examined")
    result_count: int = Field(description="Loans that became overdue, or messages queued")
    failed_count: int


class LastJobRuns(ApiModel):
    overdue_check: JobRunSummary | None
    reminders: JobRunSummary | None
