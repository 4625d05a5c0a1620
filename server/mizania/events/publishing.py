"""Live events. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.orm import Session

from mizania.core.schemas import ApiModel

CHANNEL = "mizania_events"

EventName = Literal["payment.matched", "payment.unmatched", "payment.reversed", "loan.state"]

_NOTIFY_ALL = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


class LiveEvent(ApiModel):
    """Carries ids only; the app refetches the records with its own permissions."""

    name: EventName
    institution_id: UUID
    branch_id: UUID
    loan_id: UUID | None = None
    payment_id: UUID | None = None


def publish_events(session: Session, events: Sequence[LiveEvent]) -> None:
    if events:
        payloads = [event.model_dump_json(by_alias=True) for event in events]
        session.connection().execute(_NOTIFY_ALL, {"payloads": payloads})
