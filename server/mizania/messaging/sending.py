"""Sends the outbox, each message at most once.

A worker commits its claim on a message before it calls the gateway, and never takes a claimed
message. A message is retried only when the provider certainly did not accept it.
"""

import logging
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from mizania.clients.models import ClientStatus
from mizania.core.clock import get_now
from mizania.core.database import SessionFactory
from mizania.messaging.gateway import (
    GatewayUnavailableError,
    MessageRejectedError,
    SendUnconfirmedError,
    SmsGateway,
)
from mizania.messaging.models import SmsFailureReason, SmsMessage, SmsStatus

logger = logging.getLogger(__name__)

# The delays before the second and the third attempt. There is no fourth.
RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=10))
# The figures in an older message may be wrong, and a 08:00 reminder would arrive at night.
MAX_QUEUE_AGE = timedelta(hours=12)
CLAIM_TIMEOUT = timedelta(minutes=10)
THREAD_COUNT = 4
# Shorter than the job's interval, so that a long outbox leaves the worker free for other jobs.
RUN_DURATION_SECONDS = 4

_ColumnValues = dict[str, object]


def process_outbox(session_factory: SessionFactory, gateway: SmsGateway | None) -> None:
    _fail_stale_messages(session_factory, is_configured=gateway is not None)
    if gateway is None:
        return
    deadline = time.monotonic() + RUN_DURATION_SECONDS
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [
            executor.submit(_send_messages, session_factory, gateway, deadline)
            for _ in range(THREAD_COUNT)
        ]
    for future in futures:
        future.result()


def _fail_stale_messages(session_factory: SessionFactory, *, is_configured: bool) -> None:
    now = get_now()
    update_queued = update(SmsMessage).where(SmsMessage.status == SmsStatus.QUEUED)
    expiry_reason = SmsFailureReason.EXPIRED if is_configured else SmsFailureReason.NOT_CONFIGURED
    with session_factory.begin() as session:
        # The worker that claimed these stopped before it recorded the provider's answer.
        session.execute(
            update_queued.where(SmsMessage.claimed_at < now - CLAIM_TIMEOUT).values(
                _describe_failure(SmsFailureReason.UNCONFIRMED)
            )
        )
        session.execute(
            update_queued.where(
                SmsMessage.claimed_at.is_(None), SmsMessage.queued_at < now - MAX_QUEUE_AGE
            ).values(_describe_failure(expiry_reason))
        )


def _send_messages(session_factory: SessionFactory, gateway: SmsGateway, deadline: float) -> None:
    while time.monotonic() < deadline and (message := _claim_next_message(session_factory)):
        _store_outcome(session_factory, message.id, _attempt_send(gateway, message))


def _claim_next_message(session_factory: SessionFactory) -> SmsMessage | None:
    now = get_now()
    statement = (
        select(SmsMessage)
        .options(joinedload(SmsMessage.client, innerjoin=True))
        .where(
            SmsMessage.status == SmsStatus.QUEUED,
            SmsMessage.claimed_at.is_(None),
            SmsMessage.next_attempt_at <= now,
        )
        # A payment confirmation does not wait behind a bulk SMS.
        .order_by(SmsMessage.batch_id.is_not(None), SmsMessage.next_attempt_at)
        .limit(1)
        .with_for_update(of=SmsMessage, skip_locked=True)
    )
    with session_factory.begin() as session:
        message = session.scalar(statement)
        if message:
            message.claimed_at = now
            message.attempt_count += 1
        return message


def _attempt_send(gateway: SmsGateway, message: SmsMessage) -> _ColumnValues:
    if message.client.status is ClientStatus.BLACKLISTED:
        return _describe_failure(SmsFailureReason.BLACKLISTED)
    try:
        provider_id = gateway.send(message.phone, message.body)
    except GatewayUnavailableError as error:
        logger.warning("SMS %s failed on attempt %d: %s", message.id, message.attempt_count, error)
        if message.attempt_count > len(RETRY_DELAYS):
            return _describe_failure(SmsFailureReason.GATEWAY_UNAVAILABLE, error)
        return {"next_attempt_at": get_now() + RETRY_DELAYS[message.attempt_count - 1]}
    except MessageRejectedError as error:
        return _describe_failure(SmsFailureReason.REJECTED, error)
    except SendUnconfirmedError as error:
        logger.warning("SMS %s has an unknown outcome: %s", message.id, error)
        return _describe_failure(SmsFailureReason.UNCONFIRMED, error)
    return {"status": SmsStatus.SENT, "provider_id": provider_id or None, "sent_at": get_now()}


def _store_outcome(
    session_factory: SessionFactory, message_id: UUID, outcome: _ColumnValues
) -> None:
    with session_factory.begin() as session:
        session.execute(
            update(SmsMessage)
            .where(SmsMessage.id == message_id)
            .values(outcome | {"claimed_at": None})
        )


def _describe_failure(reason: SmsFailureReason, error: Exception | None = None) -> _ColumnValues:
    return {
        "status": SmsStatus.FAILED,
        "failure_reason": reason,
        "failure_detail": str(error) if error else None,
    }
