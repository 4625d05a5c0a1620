"""Stored responses that make a repeated request with one `Idempotency-Key` take effect once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from mizania.core.clock import get_now
from mizania.core.errors import ConflictError
from mizania.core.models import Base


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


class IdempotencyRecord(Base):
    """Committed together with its request's changes, so a failed request leaves no row."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("staff_users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


def claim_idempotency_key(
    session: Session, *, user_id: UUID, key: str, request_digest: str
) -> IdempotencyRecord:
    """Return the key's record, which holds a response if the request was already committed.

    The insert blocks while a concurrent request with the same key is uncommitted.
    """
    session.execute(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, request_digest=request_digest)
        .on_conflict_do_nothing()
    )
    record = session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_digest != request_digest:
        raise IdempotencyKeyReusedError(f"Idempotency-Key {key} was used for a different request")
    return record
