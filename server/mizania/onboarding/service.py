"""Creates an institution with its first branch, administrator and default records."""

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.auth.hashing import compute_digest
from mizania.auth.models import StaffUser
from mizania.auth.schemas import AuthTokens, UserInput
from mizania.auth.sign_ins import sign_in_with_password, start_sign_in
from mizania.auth.users import create_user
from mizania.core.actor import Role
from mizania.core.idempotency import IdempotencyRecord, claim_idempotency_key
from mizania.core.models import generate_id
from mizania.core.settings import Settings
from mizania.institutions.countries import TIMEZONES_BY_COUNTRY
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution
from mizania.institutions.service import create_branch
from mizania.onboarding.defaults import create_default_records
from mizania.onboarding.errors import SignupClosedError
from mizania.onboarding.schemas import InstitutionInput


def sign_up(
    session: Session, settings: Settings, values: InstitutionInput, *, idempotency_key: str | None
) -> AuthTokens:
    """Create the institution and sign its administrator in.

    A repeated request gets a new sign-in, because a stored response would hold tokens.
    """
    # One sign-up at a time, so that neither check below misses an uncommitted institution.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("sign_up"))))
    digest = compute_digest(settings, values.model_dump_json())
    if idempotency_key and _is_committed(session, values.email, idempotency_key, digest):
        return sign_in_with_password(
            session, settings, email=values.email, password=values.password
        )
    if settings.signup_mode == "first_only" and session.scalar(select(exists(Institution.id))):
        raise SignupClosedError("an institution exists and SIGNUP_MODE is first_only")
    administrator = create_institution(session, settings, values)
    if idempotency_key:
        claim_idempotency_key(
            session, user_id=administrator.id, key=idempotency_key, request_digest=digest
        )
    return start_sign_in(session, settings, administrator)


def create_institution(session: Session, settings: Settings, values: InstitutionInput) -> StaffUser:
    """Return the new institution's administrator."""
    institution = Institution(
        id=generate_id(),
        name=values.name,
        country=values.country,
        currency=values.currency,
        timezone=TIMEZONES_BY_COUNTRY[values.country],
    )
    actor = create_system_actor(institution)
    create_record(session, actor, institution, action="institution.created")
    create_branch(session, actor, name=values.branch_name)
    create_default_records(session, actor)
    administrator = UserInput(
        name=values.admin_name, email=values.email, role=Role.ADMIN, password=values.password
    )
    return create_user(session, actor, settings, administrator)


def _is_committed(session: Session, email: str, key: str, request_digest: str) -> bool:
    statement = (
        select(IdempotencyRecord.key)
        .filter_by(key=key, request_digest=request_digest)
        .join(StaffUser)
        .where(StaffUser.email == email)
    )
    return session.scalar(statement) is not None
