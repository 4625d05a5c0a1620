from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Money, Name, Percent, PercentInput, WholeAmount
from mizania.loans.schedule import Period, RateType

# Ten years of weekly installments.
MAX_TERM_COUNT = 520

TermCount = Annotated[int, Field(ge=1, le=MAX_TERM_COUNT)]


class LoanProductInput(ApiModel):
    name: Name
    rate_type: RateType
    rate_pct: PercentInput
    period: Period
    min_term: TermCount
    max_term: TermCount
    min_amount: WholeAmount
    max_amount: WholeAmount
    fee_pct: Annotated[PercentInput, Field(lt=100)]
    penalty_pct_per_day: PercentInput
    penalty_cap_pct: PercentInput | None = None
    grace_days: int = Field(ge=0, le=365)
    active: bool = True

    @field_validator("max_term", "max_amount")
    @classmethod
    def check_range_order(cls, maximum: int | Decimal, info: ValidationInfo) -> int | Decimal:
        minimum_name = "min_term" if info.field_name == "max_term" else "min_amount"
        if maximum < info.data.get(minimum_name, maximum):
            raise PydanticCustomError("below_minimum", "maximum is less than the minimum")
        return maximum


class LoanTermsDetail(ApiModel):
    rate_type: RateType
    rate_pct: Percent
    period: Period
    fee_pct: Percent
    penalty_pct_per_day: Percent
    penalty_cap_pct: Percent | None
    grace_days: int


class LoanProductDetail(LoanTermsDetail):
    id: UUID
    name: str
    min_term: int
    max_term: int
    min_amount: Money
    max_amount: Money
    active: bool


class LoanProductQuery(PageQuery):
    active: bool | None = None
