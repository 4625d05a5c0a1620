from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.schemas import ApiModel, Money, Note
from mizania.imports.models import ReversalHoldReason
from mizania.imports.schemas.results import ImportResult


class StatementGroupKind(StrEnum):
    # Applied on confirmation.
    MATCHED_RECEIPTS = "matched_receipts"
    UNMATCHED_RECEIPTS = "unmatched_receipts"
    REVERSALS = "reversals"
    HELD_REVERSALS = "held_reversals"
    CHARGES = "charges"
    SETTLEMENTS = "settlements"
    # Only reported.
    NOT_ON_STATEMENT = "not_on_statement"
    DIFFERENT_AMOUNTS = "different_amounts"
    OTHER_ROWS = "other_rows"


class StatementItem(ApiModel):
    receipt_no: str
    completed_at: datetime
    amount: Money
    description: str = Field(description="The payer, or what the statement calls the row")
    account_ref: str = Field(default="", description="The loan, or else what the payer typed")
    recorded_amount: Money | None = Field(default=None, description="Ours, where it differs")
    hold_reason: ReversalHoldReason | None = None
    payment_id: UUID | None = Field(default=None, description="Of a receipt stored earlier")


class StatementGroup(ApiModel):
    kind: StatementGroupKind
    is_applied: bool
    count: int
    amount: Money
    items: list[StatementItem] = Field(description="The first of `count`, oldest first")


class BalanceComparison(ApiModel):
    """At the statement's end, once its rows are applied."""

    statement: Money
    ledger: Money
    difference: Money


class StatementSummary(ApiModel):
    short_code: str | None = Field(description="None if the file does not name its Paybill")
    is_paybill_verified: bool
    starts_at: datetime
    ends_at: datetime
    cutover_date: date | None
    already_recorded_count: int
    before_cutover_count: int
    not_completed_count: int
    groups: list[StatementGroup] = Field(description="Those with at least one row")
    closing_balance: BalanceComparison | None


class StatementImportResult(ImportResult):
    summary: StatementSummary | None = Field(description="None if the file has errors")


class HeldReversal(ApiModel):
    id: UUID
    receipt_no: str
    original_receipt_no: str
    amount: Money
    completed_at: datetime
    hold_reason: ReversalHoldReason
    original_payment_id: UUID | None = None


class ReversalReviewInput(ApiModel):
    note: Note
