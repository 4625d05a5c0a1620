"""Email about new tickets and replies."""

from sqlalchemy import or_
from sqlalchemy.orm import Session

from mizania.auth.models import StaffUser
from mizania.core.actor import Actor, Role
from mizania.core.scope import select_in_scope
from mizania.core.settings import Settings
from mizania.institutions.lookup import get_institution
from mizania.mail.outbox import queue_email
from mizania.support.models import Ticket, TicketReply


def queue_ticket_emails(
    session: Session,
    actor: Actor,
    settings: Settings,
    ticket: Ticket,
    *,
    message: Ticket | TicketReply,
) -> None:
    """Email `message` to the ticket's author and the administrators, except its own writer.

    The screenshot is never attached, because it may show clients' records.
    """
    institution_name = get_institution(session, actor).name
    prefix = "Re: " if isinstance(message, TicketReply) else ""
    body = (
        f"{message.user.name} ({message.user.email}) of {institution_name} wrote:\n\n"
        f"{message.body}\n\n"
        "To read the whole ticket or reply, open Mizania and go to More, then Support."
    )
    for recipient in sorted(_find_recipients(session, actor, settings, ticket)):
        queue_email(
            session,
            actor,
            recipient=recipient,
            subject=f"{prefix}[{institution_name}] {ticket.subject}",
            body=body,
        )


def _find_recipients(
    session: Session, actor: Actor, settings: Settings, ticket: Ticket
) -> set[str]:
    statement = select_in_scope(actor, StaffUser).where(
        or_(StaffUser.role == Role.ADMIN, StaffUser.id == ticket.user_id),
        StaffUser.id != actor.user_id,
        StaffUser.active,
    )
    recipients = {user.email for user in session.scalars(statement)}
    if settings.support_email:
        recipients.add(settings.support_email)
    return recipients
