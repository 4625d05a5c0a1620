from datetime import date

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from mizania.audit.recording import NOT_AUDITED
from mizania.core.models import InstitutionRecord, Record


class Institution(Record):
    __tablename__ = "institutions"

    name: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    timezone: Mapped[str]
    paybill: Mapped[str | None]
    paybill_token_version: Mapped[int] = mapped_column(default=1)
    last_loan_sequence: Mapped[int] = mapped_column(default=1000, info=NOT_AUDITED)
    # The last day of the newest closed month. No journal entry is dated on or before it.
    closed_through: Mapped[date | None]


class Branch(InstitutionRecord):
    __tablename__ = "branches"
    __table_args__ = (
        Index("uq_branches_name", "institution_id", func.lower(text("name")), unique=True),
    )

    name: Mapped[str]
