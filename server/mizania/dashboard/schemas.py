from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.schemas import ApiModel, Money, Percent
from mizania.reports.portfolio import RiskBucket


class DashboardQuery(ApiModel):
    branch_id: UUID | None = None


class PortfolioBucket(ApiModel):
    bucket: RiskBucket
    loan_count: int
    principal: Money
    arrears: Money
    share_pct: Percent


class DueToday(ApiModel):
    """The installments that fall due today, and how much of them is paid."""

    amount: Money
    paid: Money
    paid_pct: Percent
    unpaid_count: int


class AttentionKind(StrEnum):
    LOANS_TO_APPROVE = "loans_to_approve"
    LOANS_TO_DISBURSE = "loans_to_disburse"
    UNMATCHED_RECEIPTS = "unmatched_receipts"


class AttentionItem(ApiModel):
    kind: AttentionKind
    count: int
    amount: Money


class SetupStep(StrEnum):
    LOAN_PRODUCT = "loan_product"
    SECOND_USER = "second_user"
    PAYBILL = "paybill"
    FIRST_CLIENT = "first_client"


class SetupItem(ApiModel):
    step: SetupStep
    done: bool


class Dashboard(ApiModel):
    """The `month` figures are null for a user who may not view reports."""

    today: date
    portfolio_outstanding: Money
    open_loan_count: int
    today_collections: Money
    overdue_count: int
    overdue_amount: Money
    par30_pct: Percent = Field(alias="par30Pct")
    month_income: Money | None
    month_expenses: Money | None
    month_surplus: Money | None
    due_today: DueToday
    portfolio_buckets: list[PortfolioBucket]
    attention: list[AttentionItem] = Field(description="Only work that this user may do")
    month_to_close: date | None = Field(description="First day of last month, until it is closed")
    setup: list[SetupItem] = Field(description="Empty once complete, and for non-administrators")


class CollectionWeek(ApiModel):
    first_day: date
    due: Money
    collected: Money


class CollectionTrend(ApiModel):
    weeks: list[CollectionWeek] = Field(description="Oldest first; the last ends today")
    due: Money
    collected: Money
    collected_pct: Percent
