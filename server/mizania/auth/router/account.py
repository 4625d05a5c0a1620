"""Routes by which people sign in and manage their own account."""

from fastapi import Depends

from mizania.auth import passwords, profile, sign_ins
from mizania.auth.dependencies import SignedInActor, SignInId
from mizania.auth.rate_limits import (
    FAILURES_PER_ADDRESS,
    RESETS_PER_ADDRESS,
    RESETS_PER_EMAIL,
    WRONG_CODES_PER_EMAIL,
    WRONG_PASSWORDS_PER_USER,
    RequestRateLimiter,
)
from mizania.auth.schemas import (
    AuthTokens,
    CurrentUser,
    LoginInput,
    PasswordChangeInput,
    ProfileInput,
    RefreshInput,
    ResetConfirmationInput,
    ResetRequestInput,
)
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.mail.dependencies import require_mailer

router = create_router("auth")


@router.post("/auth/login")
def sign_in(
    session: DatabaseSession, settings: AppSettings, limiter: RequestRateLimiter, body: LoginInput
) -> AuthTokens:
    with (
        limiter.limit_failures(FAILURES_PER_ADDRESS, limiter.client_address),
        limiter.limit_failures(WRONG_PASSWORDS_PER_USER, body.email),
    ):
        return sign_ins.sign_in_with_password(
            session, settings, email=body.email, password=body.password
        )


@router.post("/auth/refresh")
def refresh_tokens(
    session: DatabaseSession, settings: AppSettings, body: RefreshInput
) -> AuthTokens:
    return sign_ins.refresh_sign_in(session, settings, refresh_token=body.refresh_token)


@router.post("/auth/logout", status_code=204)
def sign_out(session: DatabaseSession, sign_in_id: SignInId) -> None:
    sign_ins.end_sign_in(session, sign_in_id)


@router.get("/auth/me")
def get_current_user(session: DatabaseSession, actor: SignedInActor) -> CurrentUser:
    return profile.describe_current_user(session, actor)


@router.put("/auth/me")
def update_profile(
    session: DatabaseSession, actor: SignedInActor, body: ProfileInput
) -> CurrentUser:
    return profile.update_profile(session, actor, name=body.name)


@router.put("/auth/password", status_code=204)
def change_password(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    actor: SignedInActor,
    sign_in_id: SignInId,
    body: PasswordChangeInput,
) -> None:
    with limiter.limit_failures(WRONG_PASSWORDS_PER_USER, str(actor.user_id)):
        passwords.change_password(
            session,
            actor,
            settings,
            sign_in_id=sign_in_id,
            current_password=body.current_password,
            new_password=body.new_password,
        )


@router.post("/auth/reset", status_code=204, dependencies=[Depends(require_mailer)])
def request_password_reset(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: ResetRequestInput,
) -> None:
    limiter.count_attempt(RESETS_PER_ADDRESS, limiter.client_address)
    limiter.count_attempt(RESETS_PER_EMAIL, body.email)
    passwords.request_password_reset(session, settings, email=body.email)


@router.post("/auth/reset/confirm")
def confirm_password_reset(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: ResetConfirmationInput,
) -> AuthTokens:
    with (
        limiter.limit_failures(FAILURES_PER_ADDRESS, limiter.client_address),
        limiter.limit_failures(WRONG_CODES_PER_EMAIL, body.email),
    ):
        tokens = passwords.confirm_password_reset(
            session, settings, email=body.email, code=body.code, new_password=body.new_password
        )
        limiter.clear_attempts(WRONG_PASSWORDS_PER_USER, body.email)
        return tokens
