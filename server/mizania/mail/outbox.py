"""Queues email in the caller's transaction. The worker delivers it after the commit."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.mail.models import OutboxAttachment, OutboxEmail

DEFAULT_EMAIL_LIFETIME = timedelta(days=2)


@dataclass(frozen=True)
class Attachment:
    filename: str
    media_type: str
    content: bytes


def queue_email(
    session: Session,
    actor: Actor,
    *,
    recipient: str,
    subject: str,
    body: str,
    attachments: Sequence[Attachment] = (),
    lifetime: timedelta = DEFAULT_EMAIL_LIFETIME,
) -> OutboxEmail:
    """Queue a plain-text email, which is retried until it is delivered or `lifetime` ends."""
    email = OutboxEmail(
        institution_id=actor.institution_id,
        recipient=recipient,
        subject=_join_lines(subject),
        body=body,
        expires_at=get_now() + lifetime,
        attachments=[
            OutboxAttachment(
                institution_id=actor.institution_id,
                filename=_join_lines(attachment.filename),
                media_type=attachment.media_type,
                content=attachment.content,
            )
            for attachment in attachments
        ],
    )
    session.add(email)
    session.flush()
    return email


def _join_lines(header_value: str) -> str:
    return " ".join(header_value.splitlines())
