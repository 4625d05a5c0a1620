from typing import Annotated

from fastapi import Header

from mizania.auth.rate_limits import FAILURES_PER_ADDRESS, RequestRateLimiter
from mizania.auth.schemas import AuthTokens
from mizania.core.routing import (
    MAX_IDEMPOTENCY_KEY_LENGTH,
    AppSettings,
    DatabaseSession,
    create_router,
)
from mizania.onboarding.schemas import InstitutionInput
from mizania.onboarding.service import sign_up

router = create_router("onboarding")


@router.post("/institutions", status_code=201)
def create_institution(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: InstitutionInput,
    idempotency_key: Annotated[str | None, Header(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)] = None,
) -> AuthTokens:
    with limiter.limit_failures(FAILURES_PER_ADDRESS, limiter.client_address):
        return sign_up(session, settings, body, idempotency_key=idempotency_key)
