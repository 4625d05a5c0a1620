"""The signed-in user's own record."""

from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.auth.models import StaffUser
from mizania.auth.permissions import PERMISSIONS_BY_ROLE
from mizania.auth.schemas import CurrentUser
from mizania.core.actor import Actor
from mizania.institutions.lookup import get_institution
from mizania.institutions.schemas import InstitutionSummary


def get_own_user(session: Session, actor: Actor) -> StaffUser:
    return session.get_one(StaffUser, actor.user_id)


def describe_current_user(session: Session, actor: Actor) -> CurrentUser:
    user = get_own_user(session, actor)
    return CurrentUser(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        branch_id=actor.branch_id,
        branch_name=user.branch_name if actor.branch_id else None,
        permissions=sorted(PERMISSIONS_BY_ROLE[user.role]),
        institution=InstitutionSummary.model_validate(get_institution(session, actor)),
    )


def update_profile(session: Session, actor: Actor, *, name: str) -> CurrentUser:
    user = get_own_user(session, actor)
    update_record(session, actor, user, {"name": name}, action="user.updated")
    return describe_current_user(session, actor)
