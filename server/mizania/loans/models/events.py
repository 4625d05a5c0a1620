"""The stored events of a loan, and the allocations that replay derives from them."""

import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.core.models import BranchRecord, UserId
from mizania.ledger.models import AccountKey, CashAccount, EntryKind
from mizania.loans.models.loan import Loan


class PaymentSource(StrEnum):
    MPESA = "mpesa"
    CASH = "cash"
    BANK = "bank"
    # Credit moved from another loan of the same client. It is not a collection.
    CREDIT = "credit"

    @property
    def account_key(self) -> AccountKey:
        return AccountKey.CREDIT_TRANSFERS if self is self.CREDIT else AccountKey(self.value)


class MatchState(StrEnum):
    MATCHED = "matched"
    UNMATCHED = "unmatched"
    REVERSED = "reversed"
    # An unmatched receipt that was sent back to its payer.
    REFUNDED = "refunded"


class Payment(BranchRecord):
    """Belongs to its loan's branch, or to the first branch while it has no loan."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("institution_id", "source", "receipt_no"),
        CheckConstraint("amount > 0", name="amount_is_positive"),
        Index(None, "institution_id", "paid_at", "id"),
        Index(None, "loan_id", "paid_at"),
    )

    loan_id: Mapped[UUID | None] = mapped_column(ForeignKey("loans.id"))
    source: Mapped[PaymentSource]
    receipt_no: Mapped[str]
    amount: Mapped[Decimal]
    payer_phone: Mapped[str] = mapped_column(default="")
    payer_name: Mapped[str] = mapped_column(default="")
    account_ref: Mapped[str] = mapped_column(default="")
    paid_at: Mapped[datetime.datetime]
    # The date of `paid_at` in the institution's timezone.
    paid_on: Mapped[datetime.date]
    match_state: Mapped[MatchState]
    # Both are None for a Paybill receipt that matched on arrival.
    recorded_by: Mapped[UserId | None]
    matched_by: Mapped[UserId | None]
    reversed_at: Mapped[datetime.datetime | None]
    reversal_reason: Mapped[str | None]

    loan: Mapped[Loan | None] = relationship(viewonly=True)


class Waiver(BranchRecord):
    __tablename__ = "waivers"

    loan_id: Mapped[UUID] = mapped_column(ForeignKey("loans.id"), index=True)
    date: Mapped[datetime.date]
    # Decimal strings by installment number, such as {"1": "364.00"}.
    amounts: Mapped[dict[str, Any]]
    note: Mapped[str]
    created_by: Mapped[UserId | None]


class CreditWithdrawal(BranchRecord):
    """Credit refunded from `refund_account`, or moved to another loan as `payment_id`."""

    __tablename__ = "credit_withdrawals"
    __table_args__ = (
        CheckConstraint("(refund_account IS NULL) <> (payment_id IS NULL)", name="one_destination"),
    )

    loan_id: Mapped[UUID] = mapped_column(ForeignKey("loans.id"), index=True)
    date: Mapped[datetime.date]
    amount: Mapped[Decimal]
    refund_account: Mapped[CashAccount | None]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    reference: Mapped[str] = mapped_column(default="")
    created_by: Mapped[UserId | None]


class Allocation(BranchRecord):
    """A signed change to one event's `Split`. PostgreSQL rejects updates and deletes.

    An event's split is the sum of its rows. The portfolio at a date is minus the sum of
    `principal` up to that date, and equals the ledger's loan account.
    """

    __tablename__ = "allocations"
    __table_args__ = (
        Index(
            None, "institution_id", "loan_id", postgresql_include=["date", "branch_id", "principal"]
        ),
    )

    loan_id: Mapped[UUID] = mapped_column(ForeignKey("loans.id"), index=True)
    kind: Mapped[EntryKind]
    # The payment or credit withdrawal; the loan itself for the other kinds.
    source_id: Mapped[UUID]
    counter_account: Mapped[AccountKey]
    event_date: Mapped[datetime.date]
    # The date of the journal entry.
    date: Mapped[datetime.date]
    penalty: Mapped[Decimal]
    interest: Mapped[Decimal]
    principal: Mapped[Decimal]
    fee: Mapped[Decimal]
    recovery: Mapped[Decimal]
    shortfall: Mapped[Decimal]
    credit: Mapped[Decimal]
