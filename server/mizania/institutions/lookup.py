"""Reads of the institution and its branches that other domains depend on."""

from uuid import UUID

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.errors import NotFoundError
from mizania.core.scope import get_in_scope, select_in_scope
from mizania.institutions.models import Branch, Institution


def get_institution(session: Session, actor: Actor) -> Institution:
    return session.get_one(Institution, actor.institution_id)


def create_system_actor(institution: Institution) -> Actor:
    """Return the actor for callbacks and jobs, which has access to every branch."""
    return Actor(institution_id=institution.id, timezone=institution.timezone)


def get_branch(session: Session, actor: Actor, branch_id: UUID) -> Branch:
    if actor.branch_id not in (None, branch_id):
        raise NotFoundError(f"Branch {branch_id} does not exist")
    return get_in_scope(session, actor, Branch, branch_id)


def get_first_branch(session: Session, actor: Actor) -> Branch:
    """Return the branch that holds money belonging to no particular branch."""
    statement = select_in_scope(actor, Branch).order_by(Branch.created_at, Branch.id).limit(1)
    return session.scalars(statement).one()
