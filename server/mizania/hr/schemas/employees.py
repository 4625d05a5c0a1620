from datetime import date
from uuid import UUID

from mizania.core.money import ZERO
from mizania.core.pagination import Page, SearchPageQuery
from mizania.core.phone import Phone
from mizania.core.references import NationalId
from mizania.core.schemas import (
    ApiModel,
    DateInput,
    Money,
    Name,
    NonNegativeAmount,
    PositiveAmount,
)


class EmployeeInput(ApiModel):
    branch_id: UUID
    name: Name
    national_id: NationalId
    phone: Phone
    role: Name
    basic_pay: PositiveAmount
    allowances: NonNegativeAmount = ZERO
    deductions: NonNegativeAmount = ZERO
    start_date: DateInput
    end_date: DateInput | None = None


class EmployeeQuery(SearchPageQuery):
    active: bool | None = None
    branch_id: UUID | None = None


class EmployeeDetail(ApiModel):
    id: UUID
    branch_id: UUID
    branch_name: str
    name: str
    national_id: str
    phone: str
    role: str
    basic_pay: Money
    allowances: Money
    deductions: Money
    full_month_net: Money
    start_date: date
    end_date: date | None
    active: bool


class EmployeePage(Page[EmployeeDetail]):
    """The counts ignore the `active` filter."""

    active_count: int
    inactive_count: int
