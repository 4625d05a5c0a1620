from decimal import Decimal

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import InstitutionRecord, Percentage
from mizania.loans.schedule import Period, RateType


class LoanTerms:
    """The columns that a loan copies from its product at application."""

    rate_type: Mapped[RateType]
    rate_pct: Mapped[Percentage]
    period: Mapped[Period]
    fee_pct: Mapped[Percentage]
    penalty_pct_per_day: Mapped[Percentage]
    penalty_cap_pct: Mapped[Percentage | None]
    grace_days: Mapped[int]


class LoanProduct(LoanTerms, InstitutionRecord):
    __tablename__ = "loan_products"
    __table_args__ = (
        Index("uq_loan_products_name", "institution_id", func.lower(text("name")), unique=True),
    )

    name: Mapped[str]
    min_term: Mapped[int]
    max_term: Mapped[int]
    min_amount: Mapped[Decimal]
    max_amount: Mapped[Decimal]
    active: Mapped[bool] = mapped_column(default=True)
