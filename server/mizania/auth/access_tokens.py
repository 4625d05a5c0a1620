"""Short-lived access tokens. A token names a sign-in; role and branch are read per request."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.auth.models import SignIn, StaffUser
from mizania.auth.permissions import BRANCH_LIMITED_ROLES
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import UnauthenticatedError
from mizania.core.settings import Settings
from mizania.institutions.models import Institution

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"


def create_access_token(settings: Settings, sign_in_id: UUID) -> str:
    claims = {"sub": str(sign_in_id), "exp": get_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, _load_signing_key(settings), _ALGORITHM)


def decode_sign_in_id(settings: Settings, access_token: str) -> UUID:
    try:
        claims = jwt.decode(access_token, _load_signing_key(settings), [_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"access token is invalid: {error}") from error
    return UUID(claims["sub"])


def load_actor(session: Session, sign_in_id: UUID) -> Actor:
    row = session.execute(
        select(StaffUser, Institution.timezone)
        .join(SignIn, SignIn.user_id == StaffUser.id)
        .join(Institution, Institution.id == StaffUser.institution_id)
        .where(SignIn.id == sign_in_id, StaffUser.active)
    ).one_or_none()
    if row is None:
        raise UnauthenticatedError("the sign-in has ended")
    return create_user_actor(*row)


def create_user_actor(user: StaffUser, timezone: str) -> Actor:
    return Actor(
        institution_id=user.institution_id,
        timezone=timezone,
        user_id=user.id,
        role=user.role,
        branch_id=user.branch_id if user.role in BRANCH_LIMITED_ROLES else None,
    )


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), _ALGORITHM)
