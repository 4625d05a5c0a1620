"""Fixed-window rate limits. The counters are in PostgreSQL, so every API process shares them."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mizania.auth.hashing import compute_digest
from mizania.auth.models import RateLimitCounter
from mizania.core.clock import get_now
from mizania.core.database import SessionFactory
from mizania.core.errors import RateLimitedError
from mizania.core.routing import AppSettings, DatabaseSession
from mizania.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


FAILURES_PER_ADDRESS = RateLimit("failures_per_address", 100, timedelta(minutes=15))
WRONG_PASSWORDS_PER_USER = RateLimit("wrong_passwords_per_user", 10, timedelta(minutes=15))
WRONG_CODES_PER_EMAIL = RateLimit("wrong_codes_per_email", 5, timedelta(minutes=15))
RESETS_PER_ADDRESS = RateLimit("resets_per_address", 30, timedelta(hours=1))
RESETS_PER_EMAIL = RateLimit("resets_per_email", 5, timedelta(hours=1))


@dataclass(frozen=True)
class RateLimiter:
    settings: Settings
    session_factory: SessionFactory
    request_session: Session
    client_address: str

    def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Commit the attempt on its own, because a refused request is rolled back."""
        with self.session_factory.begin() as session:
            counter = _increment_counter(session, self._build_key(limit, subject), limit.window)
        if counter.attempt_count > limit.max_attempts:
            minutes = math.ceil((counter.expires_at - get_now()) / timedelta(minutes=1))
            raise RateLimitedError(
                f"{limit.name} exceeds {limit.max_attempts}; retry in {minutes} minutes",
                minutes=minutes,
            )

    @contextmanager
    def limit_failures(self, limit: RateLimit, subject: str) -> Iterator[None]:
        """Count before the block, so that parallel guesses are limited too; undo on success."""
        self.count_attempt(limit, subject)
        yield
        self.request_session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self._build_key(limit, subject))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )

    def clear_attempts(self, limit: RateLimit, subject: str) -> None:
        self.request_session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key == self._build_key(limit, subject))
        )

    def _build_key(self, limit: RateLimit, subject: str) -> str:
        return f"{limit.name}:{compute_digest(self.settings, subject)}"


def _increment_counter(session: Session, key: str, window: timedelta) -> RateLimitCounter:
    now = get_now()
    is_current = RateLimitCounter.expires_at > now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_current, RateLimitCounter.attempt_count + 1), else_=1),
                "expires_at": case((is_current, RateLimitCounter.expires_at), else_=now + window),
            },
        )
        .returning(RateLimitCounter)
    )
    return session.scalars(statement).one()


async def get_rate_limiter(
    request: Request, settings: AppSettings, session: DatabaseSession
) -> RateLimiter:
    client_address = request.client.host if request.client else ""
    return RateLimiter(settings, request.app.state.session_factory, session, client_address)


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
