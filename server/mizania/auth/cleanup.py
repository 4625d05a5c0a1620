"""Deletes rows that can no longer affect a request."""

from datetime import timedelta

from sqlalchemy import delete, exists
from sqlalchemy.orm import Session

from mizania.auth.models import PasswordReset, RateLimitCounter, RefreshToken, SignIn
from mizania.auth.sign_ins import REFRESH_TOKEN_LIFETIME
from mizania.core.clock import get_now
from mizania.core.idempotency import IdempotencyRecord

# Long enough for a phone that retries after weeks without a connection.
IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=30)


def delete_expired_rows(session: Session) -> None:
    now = get_now()
    for model in (RefreshToken, PasswordReset, RateLimitCounter):
        session.execute(delete(model).where(model.expires_at <= now))
    session.execute(
        delete(SignIn).where(
            SignIn.created_at <= now - REFRESH_TOKEN_LIFETIME,
            ~exists().where(RefreshToken.sign_in_id == SignIn.id),
        )
    )
    session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at <= now - IDEMPOTENCY_RECORD_LIFETIME
        )
    )
