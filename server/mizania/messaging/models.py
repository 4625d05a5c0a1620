from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.clients.models import Client
from mizania.core.clock import get_now
from mizania.core.models import BranchRecord, InstitutionRecord, UserId

# An older message states figures that have probably changed.
MAX_RESEND_AGE = timedelta(days=3)


class SmsEvent(StrEnum):
    DUE_SOON = "due_soon"
    MISSED = "missed"
    PAYMENT_RECEIVED = "payment_received"
    DISBURSED = "disbursed"
    CUSTOM = "custom"


class SmsLanguage(StrEnum):
    ENGLISH = "en"
    SWAHILI = "sw"


class SmsStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class SmsFailureReason(StrEnum):
    GATEWAY_UNAVAILABLE = "gateway_unavailable"
    REJECTED = "rejected"
    # The provider may have accepted the message, so it is never retried automatically.
    UNCONFIRMED = "unconfirmed"
    UNDELIVERED = "undelivered"
    BLACKLISTED = "blacklisted"
    EXPIRED = "expired"
    NOT_CONFIGURED = "not_configured"


class SmsSettings(InstitutionRecord):
    __tablename__ = "sms_settings"
    __table_args__ = (UniqueConstraint("institution_id"),)

    # Selects which of an event's templates is sent.
    language: Mapped[SmsLanguage] = mapped_column(default=SmsLanguage.ENGLISH)


class SmsTemplate(InstitutionRecord):
    """An automatic event has one template per language. A custom template has a name instead."""

    __tablename__ = "sms_templates"
    __table_args__ = (
        UniqueConstraint("institution_id", "event", "language"),
        UniqueConstraint("institution_id", "name"),
    )

    event: Mapped[SmsEvent]
    language: Mapped[SmsLanguage | None]
    name: Mapped[str | None]
    body: Mapped[str]


class SmsBatch(InstitutionRecord):
    """One bulk SMS. `branch_id` is None if it went to clients of every branch."""

    __tablename__ = "sms_batches"
    __table_args__ = (Index(None, "institution_id", "id"),)

    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    body: Mapped[str]
    created_by: Mapped[UserId | None]


class SmsMessage(BranchRecord):
    """An outbox row and, once it has been sent, a row of the send log."""

    __tablename__ = "sms_messages"
    __table_args__ = (
        Index(None, "institution_id", "created_at", "id"),
        Index(None, "institution_id", "status", "created_at"),
        Index(None, "client_id"),
        Index(None, "batch_id", "status", postgresql_where=text("batch_id IS NOT NULL")),
        Index(None, "provider_id", postgresql_where=text("provider_id IS NOT NULL")),
        Index(
            "ix_sms_messages_outbox",
            text("(batch_id IS NOT NULL)"),
            "next_attempt_at",
            postgresql_where=text("status = 'queued'"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("sms_batches.id"))
    event: Mapped[SmsEvent]
    phone: Mapped[str]
    body: Mapped[str]
    status: Mapped[SmsStatus] = mapped_column(default=SmsStatus.QUEUED)
    provider_id: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    failure_reason: Mapped[SmsFailureReason | None]
    # The provider's own words, such as "InsufficientBalance".
    failure_detail: Mapped[str | None]

    # Reset by a resend, unlike `created_at`.
    queued_at: Mapped[datetime] = mapped_column(default=get_now, info=NOT_AUDITED)
    attempt_count: Mapped[int] = mapped_column(default=0, info=NOT_AUDITED)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, info=NOT_AUDITED)
    # Set while a worker is calling the gateway.
    claimed_at: Mapped[datetime | None] = mapped_column(info=NOT_AUDITED)

    client: Mapped[Client] = relationship(viewonly=True)

    @property
    def client_name(self) -> str:
        return self.client.full_name

    @property
    def can_resend(self) -> bool:
        return self.status is SmsStatus.FAILED and get_now() - self.created_at <= MAX_RESEND_AGE
