"""An administrator's management of staff users."""

from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.orm import Session, joinedload

from mizania.audit.recording import create_record, update_record
from mizania.auth.errors import (
    BranchRequiredError,
    EmailTakenError,
    LastAdministratorError,
    OwnPasswordError,
)
from mizania.auth.hashing import hash_password
from mizania.auth.models import StaffUser
from mizania.auth.passwords import revoke_reset_code, store_password
from mizania.auth.permissions import BRANCH_LIMITED_ROLES
from mizania.auth.schemas import UserFields, UserInput, UserQuery, UserUpdate
from mizania.auth.sign_ins import end_user_sign_ins
from mizania.core.actor import Actor, Role
from mizania.core.database import raise_on_duplicate
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import lock_in_scope, lock_rows, select_in_scope
from mizania.core.settings import Settings
from mizania.institutions.lookup import get_branch


def list_users(session: Session, actor: Actor, query: UserQuery) -> ResultPage[StaffUser]:
    statement = select_in_scope(actor, StaffUser).options(joinedload(StaffUser.branch))
    if query.role:
        statement = statement.where(StaffUser.role == query.role)
    if query.search:
        statement = statement.where(
            or_(
                StaffUser.name.icontains(query.search, autoescape=True),
                StaffUser.email.icontains(query.search, autoescape=True),
            )
        )
    return fetch_page(session, statement, query, order_by=[StaffUser.name, StaffUser.id])


def create_user(session: Session, actor: Actor, settings: Settings, values: UserInput) -> StaffUser:
    user = StaffUser(
        institution_id=actor.institution_id,
        branch_id=_resolve_branch_id(session, actor, values),
        name=values.name,
        email=values.email,
        role=values.role,
        password_hash=hash_password(settings, values.password),
    )
    with raise_on_duplicate(EmailTakenError("email belongs to another user")):
        return create_record(session, actor, user, action="user.created")


def update_user(session: Session, actor: Actor, *, user_id: UUID, values: UserUpdate) -> StaffUser:
    administrator_ids = _lock_active_administrator_ids(session, actor)
    user = lock_in_scope(session, actor, StaffUser, user_id)
    if administrator_ids == [user.id] and not (values.active and values.role is Role.ADMIN):
        raise LastAdministratorError(f"user {user.id} is the last active administrator")
    if values.email != user.email or not values.active:
        revoke_reset_code(session, user)
    if not values.active:
        end_user_sign_ins(session, user)
    changes = values.model_dump() | {"branch_id": _resolve_branch_id(session, actor, values)}
    with raise_on_duplicate(EmailTakenError("email belongs to another user")):
        update_record(session, actor, user, changes, action="user.updated")
    session.expire(user, ["branch"])
    return user


def set_user_password(
    session: Session, actor: Actor, settings: Settings, *, user_id: UUID, password: str
) -> None:
    user = lock_in_scope(session, actor, StaffUser, user_id)
    if user.id == actor.user_id:
        raise OwnPasswordError("changing one's own password requires PUT /auth/password")
    store_password(session, actor, settings, user, password=password, action="user.password_set")


def _resolve_branch_id(session: Session, actor: Actor, values: UserFields) -> UUID | None:
    """Return the branch to store, which is None for a role that always has every branch."""
    if values.branch_id is None:
        if values.role is Role.OFFICER:
            raise BranchRequiredError("branchId is required when role is officer")
        return None
    branch = get_branch(session, actor, values.branch_id)
    return branch.id if values.role in BRANCH_LIMITED_ROLES else None


def _lock_active_administrator_ids(session: Session, actor: Actor) -> list[UUID]:
    """The locks stop two administrators from removing each other concurrently."""
    statement = (
        select_in_scope(actor, StaffUser)
        .where(StaffUser.role == Role.ADMIN, StaffUser.active)
        .order_by(StaffUser.id)
    )
    return [user.id for user in session.scalars(lock_rows(statement, StaffUser))]
