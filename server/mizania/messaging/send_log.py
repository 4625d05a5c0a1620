"""Messages and bulk SMS with their delivery status."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload

from mizania.audit.recording import update_record
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import NotFoundError
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import get_in_scope, lock_in_scope, select_in_scope
from mizania.messaging.errors import SmsNotResendableError
from mizania.messaging.gateway import SmsGateway, check_gateway_is_configured
from mizania.messaging.models import MAX_RESEND_AGE, SmsBatch, SmsMessage, SmsStatus
from mizania.messaging.recipients import check_client_can_receive_sms
from mizania.messaging.schemas import SmsBatchSummary, SmsMessageQuery


def list_messages(
    session: Session, actor: Actor, *, query: SmsMessageQuery
) -> ResultPage[SmsMessage]:
    statement = select_in_scope(actor, SmsMessage).options(joinedload(SmsMessage.client))
    if query.client_id:
        client = get_in_scope(session, actor, Client, query.client_id)
        statement = statement.where(SmsMessage.client_id == client.id)
    if query.batch_id:
        statement = statement.where(SmsMessage.batch_id == query.batch_id)
    if query.status:
        statement = statement.where(SmsMessage.status == query.status)
    return fetch_page(
        session, statement, query, order_by=[SmsMessage.created_at, SmsMessage.id], descending=True
    )


def resend_message(
    session: Session, actor: Actor, gateway: SmsGateway | None, *, message_id: UUID
) -> SmsMessage:
    """Queue a failed message again, with three new attempts, to the client's current number."""
    message = lock_in_scope(session, actor, SmsMessage, message_id)
    check_gateway_is_configured(gateway)
    if not message.can_resend:
        raise SmsNotResendableError(
            f"message {message.id} is {message.status} and was created at {message.created_at}; "
            f"expected a failed message at most {MAX_RESEND_AGE.days} days old",
            day_count=MAX_RESEND_AGE.days,
        )
    check_client_can_receive_sms(message.client)
    now = get_now()
    values = {
        "status": SmsStatus.QUEUED,
        "phone": message.client.phone,
        "provider_id": None,
        "sent_at": None,
        "failure_reason": None,
        "failure_detail": None,
        "attempt_count": 0,
        "claimed_at": None,
        "queued_at": now,
        "next_attempt_at": now,
    }
    update_record(session, actor, message, values, action="sms_message.resent")
    return message


def list_batches(
    session: Session, actor: Actor, *, query: PageQuery
) -> ResultPage[SmsBatchSummary]:
    page = fetch_page(
        session, _select_batches(actor), query, order_by=[SmsBatch.id], descending=True
    )
    return ResultPage(summarize_batches(session, page.items), page.next_cursor)


def get_batch(session: Session, actor: Actor, *, batch_id: UUID) -> SmsBatchSummary:
    batch = session.scalar(_select_batches(actor).where(SmsBatch.id == batch_id))
    if batch is None:
        raise NotFoundError(f"SmsBatch {batch_id} does not exist")
    return summarize_batches(session, [batch])[0]


def summarize_batches(session: Session, batches: Sequence[SmsBatch]) -> list[SmsBatchSummary]:
    counts: dict[UUID | None, Counter[SmsStatus]] = defaultdict(Counter)
    for batch_id, status, count in session.execute(
        select(SmsMessage.batch_id, SmsMessage.status, func.count())
        .where(SmsMessage.batch_id.in_([batch.id for batch in batches]))
        .group_by(SmsMessage.batch_id, SmsMessage.status)
    ):
        counts[batch_id][status] = count
    return [_summarize_batch(batch, counts[batch.id]) for batch in batches]


def _select_batches(actor: Actor) -> Select[SmsBatch]:
    # A batch may span every branch, so `build_scope_filter` limits it by institution only.
    statement = select_in_scope(actor, SmsBatch)
    return statement.where(SmsBatch.branch_id == actor.branch_id) if actor.branch_id else statement


def _summarize_batch(batch: SmsBatch, counts: Counter[SmsStatus]) -> SmsBatchSummary:
    return SmsBatchSummary(
        id=batch.id,
        body=batch.body,
        created_at=batch.created_at,
        recipient_count=counts.total(),
        queued_count=counts[SmsStatus.QUEUED],
        sent_count=counts[SmsStatus.SENT],
        delivered_count=counts[SmsStatus.DELIVERED],
        failed_count=counts[SmsStatus.FAILED],
    )
