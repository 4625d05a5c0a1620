"""Delivers the outbox."""

import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mizania.core.clock import get_now
from mizania.core.database import SessionFactory
from mizania.mail.mailer import Mailer
from mizania.mail.models import OutboxEmail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DOUBLINGS = 6


def deliver_due_emails(session_factory: SessionFactory, mailer: Mailer) -> None:
    """Stop at the first failure, so that a hanging server costs the worker one timeout."""
    while True:
        with session_factory.begin() as session:
            email = _lock_next_due_email(session)
            if email is None or not _deliver_email(session, mailer, email):
                return


def delete_expired_emails(session: Session) -> None:
    statement = delete(OutboxEmail).where(OutboxEmail.expires_at <= get_now())
    for email_id in session.scalars(statement.returning(OutboxEmail.id)):
        logger.error("Email %s expired before it could be delivered", email_id)


def _lock_next_due_email(session: Session) -> OutboxEmail | None:
    now = get_now()
    return session.scalar(
        select(OutboxEmail)
        .where(OutboxEmail.next_attempt_at <= now, OutboxEmail.expires_at > now)
        .order_by(OutboxEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _deliver_email(session: Session, mailer: Mailer, email: OutboxEmail) -> bool:
    try:
        mailer.send(_build_message(email))
    # ValueError is a header that the email package refuses; it must not block the queue.
    except (OSError, ValueError) as error:
        delay = FIRST_RETRY_DELAY * 2 ** min(email.attempt_count, MAX_RETRY_DOUBLINGS)
        email.attempt_count += 1
        email.next_attempt_at = get_now() + delay
        logger.warning("Attempt %d of email %s failed: %r", email.attempt_count, email.id, error)
        return False
    session.delete(email)
    return True


def _build_message(email: OutboxEmail) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = format_datetime(email.created_at)
    # The same on every attempt, so that mail clients can drop a duplicate.
    message["Message-ID"] = f"<{email.id}@mizania>"
    message.set_content(email.body, cte="quoted-printable")
    for attachment in email.attachments:
        main_type, _, subtype = attachment.media_type.partition(";")[0].partition("/")
        message.add_attachment(
            attachment.content, maintype=main_type, subtype=subtype, filename=attachment.filename
        )
    return message
