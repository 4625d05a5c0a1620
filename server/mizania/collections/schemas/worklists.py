from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.collections.schemas.follow_ups import FollowUpSummary
from mizania.core.pagination import SearchPageQuery
from mizania.core.schemas import ApiModel, Money
from mizania.loans.position import LoanState


class Worklist(StrEnum):
    OVERDUE = "overdue"
    DUE_TODAY = "due_today"
    DUE_THIS_WEEK = "due_this_week"
    PROMISES_DUE = "promises_due"
    PROMISES_KEPT = "promises_kept"
    PROMISES_BROKEN = "promises_broken"


class DaysLateBand(StrEnum):
    UP_TO_7 = "1_to_7"
    UP_TO_30 = "8_to_30"
    UP_TO_90 = "31_to_90"
    OVER_90 = "over_90"


class WorklistQuery(SearchPageQuery):
    worklist: Worklist = Worklist.OVERDUE
    band: DaysLateBand | None = Field(default=None, description="Narrows the overdue list")
    branch_id: UUID | None = None


class WorklistLoan(ApiModel):
    id: UUID
    account_no: str
    state: LoanState
    client_id: UUID
    client_name: str
    client_phone: str
    client_photo_path: str | None
    balance: Money
    arrears: Money
    days_late: int
    next_due_date: date | None
    next_due_amount: Money
    follow_up: FollowUpSummary | None = Field(
        description="The promise on a list of promises; otherwise the latest follow-up"
    )


class WorklistTotal(ApiModel):
    count: int
    amount: Money


class BandTotal(WorklistTotal):
    band: DaysLateBand


class WorklistTotals(ApiModel):
    overdue: WorklistTotal
    bands: list[BandTotal]
    due_today: WorklistTotal
    due_this_week: WorklistTotal
    promises_due_count: int
    promises_kept_count: int
    promises_broken_count: int
