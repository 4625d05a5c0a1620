from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import DuplicateNameError
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import select_in_scope
from mizania.institutions.lookup import get_branch, get_institution
from mizania.institutions.models import Branch, Institution


def rename_institution(session: Session, actor: Actor, *, name: str) -> Institution:
    institution = get_institution(session, actor)
    update_record(session, actor, institution, {"name": name}, action="institution.updated")
    return institution


def list_branches(session: Session, actor: Actor, query: PageQuery) -> ResultPage[Branch]:
    statement = select_in_scope(actor, Branch)
    if actor.branch_id:
        statement = statement.where(Branch.id == actor.branch_id)
    return fetch_page(session, statement, query, order_by=[Branch.created_at, Branch.id])


def create_branch(session: Session, actor: Actor, *, name: str) -> Branch:
    branch = Branch(institution_id=actor.institution_id, name=name)
    with raise_on_duplicate(DuplicateNameError(f"a branch named {name!r} exists")):
        return create_record(session, actor, branch, action="branch.created")


def rename_branch(session: Session, actor: Actor, *, branch_id: UUID, name: str) -> Branch:
    branch = get_branch(session, actor, branch_id)
    with raise_on_duplicate(DuplicateNameError(f"a branch named {name!r} exists")):
        update_record(session, actor, branch, {"name": name}, action="branch.updated")
    return branch
