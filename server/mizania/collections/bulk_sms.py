"""One SMS to every client of a group."""

from dataclasses import dataclass, field
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Bundle, Session

from mizania.audit.recording import create_record
from mizania.clients.models import Client, ClientStatus
from mizania.collections.errors import NoRecipientsError, RecipientCountChangedError
from mizania.collections.loan_filters import (
    IS_OPEN,
    build_due_this_week_filter,
    build_overdue_filter,
)
from mizania.collections.schemas.sms import BulkSmsDraft, BulkSmsInput, BulkSmsPreview, SmsAudience
from mizania.collections.sms_figures import FIGURE_COLUMNS, LOAN_PRIORITY
from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter
from mizania.institutions.lookup import get_branch, get_institution
from mizania.loans.models import Loan
from mizania.messaging.gateway import SmsGateway, check_gateway_is_configured
from mizania.messaging.models import SmsBatch, SmsEvent
from mizania.messaging.outbox import NewMessage, queue_messages
from mizania.messaging.placeholders import (
    LoanFigures,
    check_placeholders,
    fill_placeholders,
    has_loan_placeholders,
)
from mizania.messaging.recipients import RECIPIENT_COLUMNS, Recipient
from mizania.messaging.schemas import SmsBatchSummary
from mizania.messaging.segments import count_segments
from mizania.messaging.send_log import summarize_batches
from mizania.messaging.templates import build_preview


@dataclass
class _ComposedBatch:
    messages: list[NewMessage] = field(default_factory=list)
    unreachable_count: int = 0
    without_loan_count: int = 0


def preview_bulk_sms(session: Session, actor: Actor, *, draft: BulkSmsDraft) -> BulkSmsPreview:
    composed = _compose_batch(session, actor, draft)
    messages = composed.messages
    return BulkSmsPreview(
        recipient_count=len(messages),
        segment_count=sum(count_segments(message.body) for message in messages),
        unreachable_count=composed.unreachable_count,
        without_loan_count=composed.without_loan_count,
        first_message=build_preview(messages[0].body) if messages else None,
    )


def queue_bulk_sms(
    session: Session, actor: Actor, gateway: SmsGateway | None, *, values: BulkSmsInput
) -> SmsBatchSummary:
    messages = _compose_batch(session, actor, values).messages
    check_gateway_is_configured(gateway)
    if not messages:
        raise NoRecipientsError(f"audience {values.audience} has no client who can receive body")
    if len(messages) > values.max_recipient_count:
        raise RecipientCountChangedError(
            f"{len(messages)} recipients exceed maxRecipientCount {values.max_recipient_count}"
        )
    batch = SmsBatch(
        institution_id=actor.institution_id,
        branch_id=actor.branch_id or values.branch_id,
        body=values.body,
        created_by=actor.user_id,
    )
    create_record(session, actor, batch, action="sms_batch.queued")
    queue_messages(session, actor, SmsEvent.CUSTOM, messages, batch_id=batch.id)
    return summarize_batches(session, [batch])[0]


def _compose_batch(session: Session, actor: Actor, draft: BulkSmsDraft) -> _ComposedBatch:
    check_placeholders(draft.body)
    needs_loan = has_loan_placeholders(draft.body)
    currency = get_institution(session, actor).currency
    composed = _ComposedBatch()
    for recipient, figures in _load_audience(session, actor, draft):
        if not recipient.can_receive_sms:
            composed.unreachable_count += 1
        elif needs_loan and figures is None:
            composed.without_loan_count += 1
        else:
            body = fill_placeholders(
                draft.body, name=recipient.name, figures=figures, currency=currency
            )
            composed.messages.append(NewMessage(recipient, body))
    return composed


def _load_audience(
    session: Session, actor: Actor, draft: BulkSmsDraft
) -> list[tuple[Recipient, LoanFigures | None]]:
    """Return each client of the group once, with the figures of one matching loan."""
    if draft.branch_id:
        get_branch(session, actor, draft.branch_id)
    statement: Select[Any, Any] = (
        select(Bundle("client", *RECIPIENT_COLUMNS), Bundle("loan", *FIGURE_COLUMNS))
        .outerjoin_from(
            Client, Loan, (Loan.client_id == Client.id) & _build_loan_filter(draft, actor.today)
        )
        .where(
            build_scope_filter(actor, Client, branch_id=draft.branch_id),
            (Client.status != ClientStatus.CLOSED) | Loan.id.is_not(None),
        )
        .ext(distinct_on(Client.id))
        .order_by(Client.id, *LOAN_PRIORITY)
    )
    if draft.audience is SmsAudience.NO_OPEN_LOAN:
        statement = statement.where(Loan.id.is_(None))
    elif draft.audience is not SmsAudience.ALL_CLIENTS:
        statement = statement.where(Loan.id.is_not(None))
    return [
        (Recipient(*client), LoanFigures(*loan) if loan.account_no else None)
        for client, loan in session.execute(statement)
    ]


def _build_loan_filter(draft: BulkSmsDraft, today: date) -> ColumnElement[bool]:
    match draft.audience:
        case SmsAudience.OVERDUE:
            return build_overdue_filter(today, draft.band)
        case SmsAudience.DUE_THIS_WEEK:
            return build_due_this_week_filter(today)
        case _:
            return IS_OPEN
