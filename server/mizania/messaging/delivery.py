"""Delivery reports, which the provider posts some time after it accepted a message."""

import hmac
from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.core.errors import ForbiddenError, NotFoundError
from mizania.core.scope import lock_rows
from mizania.messaging.gateway import SmsGateway
from mizania.messaging.models import SmsFailureReason, SmsMessage, SmsStatus


def check_delivery_token(gateway: SmsGateway | None, token: str) -> SmsGateway:
    expected = gateway.delivery_token if gateway else None
    if gateway and expected and hmac.compare_digest(token.encode(), expected.encode()):
        return gateway
    raise ForbiddenError("token does not equal SMS_DELIVERY_TOKEN")


def record_delivery_report(
    session: Session, gateway: SmsGateway, *, fields: Mapping[str, object]
) -> None:
    report = gateway.parse_delivery_report(fields)
    if report is None:
        return
    statement = select(SmsMessage).where(SmsMessage.provider_id == report.provider_id)
    message = session.scalar(lock_rows(statement, SmsMessage))
    if message is None:
        # A report can arrive before the worker has stored the id. An error asks for it again.
        raise NotFoundError(f"no message has providerId {report.provider_id!r}")
    # Reports may be repeated or out of order, and only a delivery is final.
    if report.is_delivered:
        message.status = SmsStatus.DELIVERED
        message.failure_reason = message.failure_detail = None
    elif message.status is not SmsStatus.DELIVERED:
        message.status = SmsStatus.FAILED
        message.failure_reason = SmsFailureReason.UNDELIVERED
        message.failure_detail = report.failure_detail
