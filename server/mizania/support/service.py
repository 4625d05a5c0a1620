"""Support tickets. A user sees their own; administrators see and answer all."""

from collections import Counter
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import NotFoundError
from mizania.core.pagination import fetch_page
from mizania.core.scope import build_scope_filter, lock_in_scope
from mizania.core.settings import Settings
from mizania.files.access import claim_file
from mizania.support.models import Ticket, TicketReply, TicketStatus
from mizania.support.notifications import queue_ticket_emails
from mizania.support.schemas import TicketDetail, TicketInput, TicketPage, TicketQuery


def create_ticket(
    session: Session, actor: Actor, *, settings: Settings, values: TicketInput
) -> Ticket:
    if values.screenshot_path:
        claim_file(
            session,
            actor,
            values.screenshot_path,
            field="screenshotPath",
            permission=Permission.ADMINISTER,
            uploader_keeps_access=True,
            images_only=True,
        )
    ticket = Ticket(
        institution_id=actor.institution_id, user_id=actor.user_id, **values.model_dump()
    )
    create_record(session, actor, ticket, action="ticket.created")
    queue_ticket_emails(session, actor, settings, ticket, message=ticket)
    return ticket


def reply_to_ticket(
    session: Session, actor: Actor, *, settings: Settings, ticket_id: UUID, body: str
) -> Ticket:
    """The author's reply opens the ticket, even a closed one. Any other reply answers it."""
    ticket = _lock_ticket(session, actor, ticket_id)
    reply = TicketReply(
        institution_id=actor.institution_id, ticket_id=ticket.id, user_id=actor.user_id, body=body
    )
    create_record(session, actor, reply, action="ticket_reply.created")
    status = TicketStatus.OPEN if actor.user_id == ticket.user_id else TicketStatus.ANSWERED
    values = {"status": status, "updated_at": get_now()}
    update_record(session, actor, ticket, values, action="ticket.updated")
    queue_ticket_emails(session, actor, settings, ticket, message=reply)
    session.refresh(ticket)
    return ticket


def close_ticket(session: Session, actor: Actor, *, ticket_id: UUID) -> Ticket:
    ticket = _lock_ticket(session, actor, ticket_id)
    update_record(session, actor, ticket, {"status": TicketStatus.CLOSED}, action="ticket.closed")
    return ticket


def get_ticket(session: Session, actor: Actor, *, ticket_id: UUID) -> Ticket:
    statement = select(Ticket).where(Ticket.id == ticket_id, _build_ticket_filter(actor))
    ticket = session.scalar(statement)
    if ticket is None:
        raise NotFoundError(f"Ticket {ticket_id} does not exist")
    return ticket


def list_tickets(session: Session, actor: Actor, *, query: TicketQuery) -> TicketPage:
    is_visible = _build_ticket_filter(actor)
    count_statement = select(Ticket.status, func.count()).where(is_visible).group_by(Ticket.status)
    counts = Counter(dict(session.execute(count_statement).all()))
    statement = select(Ticket).where(is_visible)
    if query.status:
        statement = statement.where(Ticket.status == query.status)
    page = fetch_page(
        session, statement, query, order_by=[Ticket.updated_at, Ticket.id], descending=True
    )
    return TicketPage(
        items=[TicketDetail.model_validate(ticket) for ticket in page.items],
        next_cursor=page.next_cursor,
        open_count=counts[TicketStatus.OPEN],
        answered_count=counts[TicketStatus.ANSWERED],
        closed_count=counts[TicketStatus.CLOSED],
    )


def _lock_ticket(session: Session, actor: Actor, ticket_id: UUID) -> Ticket:
    get_ticket(session, actor, ticket_id=ticket_id)
    return lock_in_scope(session, actor, Ticket, ticket_id)


def _build_ticket_filter(actor: Actor) -> ColumnElement[bool]:
    is_in_scope = build_scope_filter(actor, Ticket)
    if has_permission(actor, Permission.ADMINISTER):
        return is_in_scope
    return is_in_scope & (Ticket.user_id == actor.user_id)
