"""Starts, refreshes and ends sign-ins."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mizania.auth.access_tokens import create_access_token, load_actor
from mizania.auth.errors import InvalidCredentialsError
from mizania.auth.hashing import compute_digest, verify_password
from mizania.auth.models import RefreshToken, SignIn, StaffUser
from mizania.auth.profile import describe_current_user
from mizania.auth.schemas import AuthTokens
from mizania.core.clock import get_now
from mizania.core.errors import UnauthenticatedError
from mizania.core.scope import lock_rows
from mizania.core.settings import Settings

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def lock_active_user(session: Session, email: str) -> StaffUser | None:
    """The lock keeps a concurrent password change from missing a sign-in that is starting."""
    statement = select(StaffUser).where(StaffUser.email == email, StaffUser.active)
    return session.scalar(lock_rows(statement, StaffUser))


def sign_in_with_password(
    session: Session, settings: Settings, *, email: str, password: str
) -> AuthTokens:
    user = lock_active_user(session, email)
    is_correct = verify_password(settings, password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise InvalidCredentialsError("email or password is incorrect")
    return start_sign_in(session, settings, user)


def start_sign_in(session: Session, settings: Settings, user: StaffUser) -> AuthTokens:
    sign_in = SignIn(institution_id=user.institution_id, user_id=user.id)
    session.add(sign_in)
    session.flush()
    return _issue_tokens(session, settings, sign_in.id, generation=0)


def refresh_sign_in(session: Session, settings: Settings, *, refresh_token: str) -> AuthTokens:
    """Rotate the token. It stays valid until a successor is used, since responses get lost."""
    token = session.scalar(
        select(RefreshToken)
        .join(SignIn)
        .where(
            RefreshToken.token_digest == compute_digest(settings, refresh_token),
            RefreshToken.expires_at > get_now(),
        )
        .with_for_update(of=SignIn)
    )
    if token is None:
        raise UnauthenticatedError("refreshToken is unknown, superseded or expired")
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.sign_in_id == token.sign_in_id,
            RefreshToken.generation <= token.generation,
            RefreshToken.id != token.id,
        )
    )
    return _issue_tokens(session, settings, token.sign_in_id, generation=token.generation + 1)


def end_sign_in(session: Session, sign_in_id: UUID) -> None:
    session.execute(delete(SignIn).where(SignIn.id == sign_in_id))


def end_user_sign_ins(session: Session, user: StaffUser, *, except_id: UUID | None = None) -> None:
    session.execute(
        delete(SignIn).where(SignIn.user_id == user.id, SignIn.id.is_distinct_from(except_id))
    )


def _issue_tokens(
    session: Session, settings: Settings, sign_in_id: UUID, *, generation: int
) -> AuthTokens:
    actor = load_actor(session, sign_in_id)
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            institution_id=actor.institution_id,
            sign_in_id=sign_in_id,
            token_digest=compute_digest(settings, refresh_token),
            generation=generation,
            expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
        )
    )
    return AuthTokens(
        access_token=create_access_token(settings, sign_in_id),
        refresh_token=refresh_token,
        user=describe_current_user(session, actor),
    )
