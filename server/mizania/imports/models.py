import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.auth.models import StaffUser
from mizania.core.models import Base, BranchRecord, InstitutionRecord, UserId


class ImportKind(StrEnum):
    CLIENTS = "clients"
    LOANS = "loans"
    MPESA_STATEMENT = "mpesa_statement"


class Import(InstitutionRecord):
    """A file that changed something. The file itself is not kept."""

    __tablename__ = "imports"
    __table_args__ = (Index(None, "institution_id", "id"),)

    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    accepted_count: Mapped[int]
    skipped_count: Mapped[int]
    cutover_on: Mapped[datetime.date | None]
    created_by: Mapped[UserId]

    creator: Mapped[StaffUser] = relationship(viewonly=True)


class RunningImport(Base):
    """Written outside the import's transaction, so that any API process can report progress."""

    __tablename__ = "running_imports"

    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"), primary_key=True)
    processed_count: Mapped[int]
    total_count: Mapped[int]


class OpeningCashBalance(BranchRecord):
    """What a branch held at the end of `date`. It is the source of its journal entries."""

    __tablename__ = "opening_balances"
    __table_args__ = (UniqueConstraint("branch_id"),)

    date: Mapped[datetime.date]
    cash: Mapped[Decimal]
    bank: Mapped[Decimal]
    mpesa: Mapped[Decimal]

    @property
    def total(self) -> Decimal:
        return self.cash + self.bank + self.mpesa


class StatementRowKind(StrEnum):
    RECEIPT = "receipt"
    REVERSAL = "reversal"
    CHARGE = "charge"
    SETTLEMENT = "settlement"
    # Listed for the accountant, and never applied.
    OTHER = "other"


class ReversalHoldReason(StrEnum):
    ORIGINAL_NOT_FOUND = "original_not_found"
    ALREADY_REVERSED = "already_reversed"
    AMOUNT_DIFFERS = "amount_differs"
    # The loan's opening balance includes the original, so reversing it would post nothing.
    BEFORE_CUTOVER = "before_cutover"


class StatementRow(InstitutionRecord):
    """A reversal, charge or settlement that was imported. A receipt is stored as a `Payment`."""

    __tablename__ = "statement_rows"
    __table_args__ = (
        UniqueConstraint("institution_id", "receipt_no", "kind"),
        Index(None, "institution_id", "completed_at"),
        Index(
            "ix_statement_rows_held",
            "institution_id",
            "id",
            postgresql_where=text("hold_reason IS NOT NULL AND review_note IS NULL"),
        ),
    )

    receipt_no: Mapped[str]
    kind: Mapped[StatementRowKind]
    amount: Mapped[Decimal]
    completed_at: Mapped[datetime.datetime]
    # The expense of a charge, or the transfer of a settlement.
    source_id: Mapped[UUID | None]
    # The rest describe a reversal.
    original_receipt_no: Mapped[str] = mapped_column(default="")
    hold_reason: Mapped[ReversalHoldReason | None]
    review_note: Mapped[str | None]
