"""Password changes, and resets by an emailed code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.auth.access_tokens import create_user_actor
from mizania.auth.errors import InvalidResetCodeError, WrongPasswordError
from mizania.auth.hashing import compute_digest, hash_password, verify_password
from mizania.auth.models import PasswordReset, StaffUser
from mizania.auth.profile import get_own_user
from mizania.auth.schemas import AuthTokens
from mizania.auth.sign_ins import end_user_sign_ins, lock_active_user, start_sign_in
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import NotFoundError
from mizania.core.settings import Settings
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution
from mizania.mail.outbox import queue_email

RESET_CODE_DIGITS = 8
RESET_CODE_MINUTES = 30

_RESET_EMAIL_BODY = """\
Hello {name},

Enter this code in Mizania to choose a new password:

    {code}

It works once and expires in {minutes} minutes.
If you did not ask for it, ignore this email. Your password has not changed.
"""


def store_password(
    session: Session,
    actor: Actor,
    settings: Settings,
    user: StaffUser,
    *,
    password: str,
    action: str,
    kept_sign_in_id: UUID | None = None,
) -> None:
    """Replace the password, and revoke the reset code and every sign-in but `kept_sign_in_id`."""
    values = {"password_hash": hash_password(settings, password)}
    update_record(session, actor, user, values, action=action)
    revoke_reset_code(session, user)
    end_user_sign_ins(session, user, except_id=kept_sign_in_id)


def revoke_reset_code(session: Session, user: StaffUser) -> None:
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))


def change_password(
    session: Session,
    actor: Actor,
    settings: Settings,
    *,
    sign_in_id: UUID,
    current_password: str,
    new_password: str,
) -> None:
    user = get_own_user(session, actor)
    if not verify_password(settings, current_password, user.password_hash):
        raise WrongPasswordError("currentPassword is incorrect")
    store_password(
        session,
        actor,
        settings,
        user,
        password=new_password,
        action="user.password_changed",
        kept_sign_in_id=sign_in_id,
    )


def request_password_reset(session: Session, settings: Settings, *, email: str) -> None:
    """Email a code that replaces any earlier one. An unknown `email` is not reported."""
    user = lock_active_user(session, email)
    if user is None:
        return
    code = f"{secrets.randbelow(10**RESET_CODE_DIGITS):0{RESET_CODE_DIGITS}d}"
    lifetime = timedelta(minutes=RESET_CODE_MINUTES)
    revoke_reset_code(session, user)
    session.add(
        PasswordReset(
            institution_id=user.institution_id,
            user_id=user.id,
            code_digest=compute_digest(settings, code),
            expires_at=get_now() + lifetime,
        )
    )
    queue_email(
        session,
        _load_user_actor(session, user),
        recipient=user.email,
        subject="Your Mizania password reset code",
        body=_RESET_EMAIL_BODY.format(name=user.name, code=code, minutes=RESET_CODE_MINUTES),
        lifetime=lifetime,
    )


def confirm_password_reset(
    session: Session, settings: Settings, *, email: str, code: str, new_password: str
) -> AuthTokens:
    user = lock_active_user(session, email)
    if user is None or not _consume_reset_code(session, settings, user, code):
        raise InvalidResetCodeError("code is incorrect, used or expired")
    actor = _load_user_actor(session, user)
    store_password(
        session, actor, settings, user, password=new_password, action="user.password_reset"
    )
    return start_sign_in(session, settings, user)


def replace_password_as_operator(session: Session, settings: Settings, *, email: str) -> str:
    """Give the user a random password and return it. The audit log names no user for this."""
    user = lock_active_user(session, email)
    if user is None:
        raise NotFoundError(f"no active user has the email {email}")
    actor = create_system_actor(session.get_one(Institution, user.institution_id))
    password = secrets.token_urlsafe(12)
    store_password(session, actor, settings, user, password=password, action="user.password_set")
    return password


def _consume_reset_code(session: Session, settings: Settings, user: StaffUser, code: str) -> bool:
    statement = delete(PasswordReset).where(
        PasswordReset.user_id == user.id,
        PasswordReset.code_digest == compute_digest(settings, code),
        PasswordReset.expires_at > get_now(),
    )
    return session.scalar(statement.returning(PasswordReset.id)) is not None


def _load_user_actor(session: Session, user: StaffUser) -> Actor:
    return create_user_actor(user, session.get_one(Institution, user.institution_id).timezone)
