from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import BranchRecord


class HoldReason(StrEnum):
    UNPARSEABLE = "unparseable"
    # Sent to a URL that was replaced by a rotation.
    OLD_TOKEN = "old_token"
    # Matching raised an unexpected error, which is in the server's log.
    FAILED = "failed"


class HeldReceiptState(StrEnum):
    HELD = "held"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"


class HeldReceipt(BranchRecord):
    """An authentic callback that credits nothing until a person accepts it.

    Like an unmatched receipt, it belongs to the first branch.
    """

    __tablename__ = "held_receipts"
    __table_args__ = (
        UniqueConstraint("institution_id", "body_digest"),
        Index(None, "institution_id", "state", "received_at", "id"),
    )

    body: Mapped[str]
    # The SHA-256 of `body`, so that a callback delivered twice is held once.
    body_digest: Mapped[bytes]
    received_at: Mapped[datetime]
    reason: Mapped[HoldReason]
    state: Mapped[HeldReceiptState] = mapped_column(default=HeldReceiptState.HELD)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
