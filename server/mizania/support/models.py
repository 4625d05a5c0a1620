from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.auth.models import StaffUser
from mizania.core.clock import get_now
from mizania.core.models import InstitutionRecord, UserId


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Ticket(InstitutionRecord):
    __tablename__ = "tickets"
    __table_args__ = (Index(None, "institution_id", "updated_at", "id"),)

    user_id: Mapped[UserId] = mapped_column(index=True)
    subject: Mapped[str]
    body: Mapped[str]
    # The API path of the screenshot: `/files/{id}`.
    screenshot_path: Mapped[str | None]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    # The time of the newest message.
    updated_at: Mapped[datetime] = mapped_column(default=get_now, info=NOT_AUDITED)

    user: Mapped[StaffUser] = relationship(lazy="joined", innerjoin=True, viewonly=True)
    replies: Mapped[list["TicketReply"]] = relationship(
        lazy="selectin", order_by="(TicketReply.created_at, TicketReply.id)", viewonly=True
    )


class TicketReply(InstitutionRecord):
    __tablename__ = "ticket_replies"

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"), index=True)
    user_id: Mapped[UserId]
    body: Mapped[str]

    user: Mapped[StaffUser] = relationship(lazy="joined", innerjoin=True, viewonly=True)
