"""Queues messages in the caller's transaction, so that a rollback also removes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.bulk import insert_rows
from mizania.institutions.models import Institution
from mizania.messaging.models import SmsEvent, SmsMessage, SmsSettings, SmsTemplate
from mizania.messaging.placeholders import LoanFigures, fill_placeholders
from mizania.messaging.recipients import RECIPIENT_COLUMNS, Recipient

_SELECT_RECIPIENTS_WITH_TEMPLATE = (
    select(SmsTemplate.body, Institution.currency, *RECIPIENT_COLUMNS)
    .select_from(Client)
    .join(Institution, Institution.id == Client.institution_id)
    .join(SmsSettings, SmsSettings.institution_id == Institution.id)
    .join(SmsTemplate, SmsTemplate.institution_id == Institution.id)
    .where(
        Client.id == any_(bindparam("client_ids", type_=ARRAY(Uuid))),
        SmsTemplate.event == bindparam("event"),
        SmsTemplate.language == SmsSettings.language,
    )
)


@dataclass(frozen=True, slots=True)
class LoanNotice:
    """What to tell one client about one loan."""

    client_id: UUID
    figures: LoanFigures


@dataclass(frozen=True, slots=True)
class NewMessage:
    recipient: Recipient
    body: str


def queue_template_messages(
    session: Session, actor: Actor, event: SmsEvent, notices: Sequence[LoanNotice]
) -> int:
    """Queue the template of `event` for each notice, and return how many were queued.

    Clients who are blacklisted or have no mobile number are skipped.
    """
    if not notices:
        return 0
    parameters = {"client_ids": [notice.client_id for notice in notices], "event": event}
    rows = session.execute(_SELECT_RECIPIENTS_WITH_TEMPLATE, parameters).all()
    template_body, currency = rows[0][:2]
    recipients = {row.id: Recipient(*row[2:]) for row in rows}
    messages = []
    for notice in notices:
        recipient = recipients[notice.client_id]
        if recipient.can_receive_sms:
            body = fill_placeholders(
                template_body, name=recipient.name, figures=notice.figures, currency=currency
            )
            messages.append(NewMessage(recipient, body))
    queue_messages(session, actor, event, messages)
    return len(messages)


def queue_messages(
    session: Session,
    actor: Actor,
    event: SmsEvent,
    messages: Sequence[NewMessage],
    *,
    batch_id: UUID | None = None,
) -> None:
    rows = [
        {
            "institution_id": actor.institution_id,
            "branch_id": message.recipient.branch_id,
            "client_id": message.recipient.client_id,
            "batch_id": batch_id,
            "event": event,
            "phone": message.recipient.phone,
            "body": message.body,
        }
        for message in messages
    ]
    insert_rows(session, SmsMessage, rows)
