from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.core.clock import get_now
from mizania.core.models import InstitutionRecord


class OutboxAttachment(InstitutionRecord):
    __tablename__ = "outbox_attachments"

    email_id: Mapped[UUID] = mapped_column(
        ForeignKey("outbox_emails.id", ondelete="CASCADE"), index=True
    )
    filename: Mapped[str]
    media_type: Mapped[str]
    content: Mapped[bytes]


class OutboxEmail(InstitutionRecord):
    """An unsent email. Its body may hold a reset code, so the row is deleted on delivery."""

    __tablename__ = "outbox_emails"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime]

    attachments: Mapped[list[OutboxAttachment]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=OutboxAttachment.id
    )
