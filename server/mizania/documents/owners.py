"""The records that own documents, and the access that each kind of owner grants."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, union_all
from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.clients.models import Client
from mizania.clients.search import (
    build_client_search_filter,
    build_found_id_filter,
    build_words_filter,
)
from mizania.core.actor import Actor
from mizania.core.errors import NotFoundError
from mizania.core.references import normalize_reference
from mizania.core.scope import build_scope_filter, get_in_scope
from mizania.documents.models import Document, OwnerType
from mizania.hr.models import Employee
from mizania.institutions.models import Institution
from mizania.loans.models import Loan


@dataclass(frozen=True)
class OwnerPolicy:
    read: Permission
    attach: Permission
    # Renames and removes documents that other users attached.
    supervise: Permission


_LENDING_POLICY = OwnerPolicy(
    read=Permission.MANAGE_CLIENTS,
    attach=Permission.MANAGE_CLIENTS,
    supervise=Permission.CONTROL_CREDIT,
)

POLICIES = {
    OwnerType.CLIENT: _LENDING_POLICY,
    OwnerType.LOAN: _LENDING_POLICY,
    OwnerType.EMPLOYEE: OwnerPolicy(
        read=Permission.MANAGE_HR, attach=Permission.MANAGE_HR, supervise=Permission.MANAGE_HR
    ),
    OwnerType.INSTITUTION: OwnerPolicy(
        read=Permission.MANAGE_CLIENTS,
        attach=Permission.ADMINISTER,
        supervise=Permission.ADMINISTER,
    ),
}


def can_change_document(actor: Actor, document: Document) -> bool:
    policy = POLICIES[document.owner_type]
    is_uploader = document.uploaded_by == actor.user_id
    return has_permission(actor, policy.attach if is_uploader else policy.supervise)


def get_owner_branch_id(
    session: Session, actor: Actor, owner_type: OwnerType, owner_id: UUID
) -> UUID | None:
    """Return the branch that limits access to the owner's documents, if there is one."""
    match owner_type:
        case OwnerType.CLIENT:
            return get_in_scope(session, actor, Client, owner_id).branch_id
        case OwnerType.LOAN:
            return get_in_scope(session, actor, Loan, owner_id).branch_id
        case OwnerType.EMPLOYEE:
            # An employee can change branch, and no role with MANAGE_HR is limited to one.
            get_in_scope(session, actor, Employee, owner_id)
            return None
        case OwnerType.INSTITUTION:
            if owner_id != actor.institution_id:
                raise NotFoundError(f"Institution {owner_id} does not exist")
            return None


def select_owner_name() -> ColumnElement[str]:
    """Return a column for the name of a document's owner."""
    owner_id = Document.owner_id
    loan_name = Loan.account_no + " · " + Client.full_name
    names = {
        OwnerType.CLIENT: select(Client.full_name).where(Client.id == owner_id),
        OwnerType.LOAN: select(loan_name).join_from(Loan, Client).where(Loan.id == owner_id),
        OwnerType.EMPLOYEE: select(Employee.name).where(Employee.id == owner_id),
        OwnerType.INSTITUTION: select(Institution.name).where(Institution.id == owner_id),
    }
    return case(
        *((Document.owner_type == key, name.scalar_subquery()) for key, name in names.items())
    )


def build_owner_search_filter(session: Session, actor: Actor, text: str) -> ColumnElement[bool]:
    """Match documents by their client, their loan's client or number, or their employee."""
    is_matching_client = build_scope_filter(actor, Client) & build_client_search_filter(text)
    owner_ids = union_all(
        select(Client.id).where(is_matching_client),
        select(Loan.id).join(Loan.client).where(is_matching_client),
        select(Loan.id).where(
            build_scope_filter(actor, Loan), Loan.account_key == normalize_reference(text)
        ),
        select(Employee.id).where(
            build_scope_filter(actor, Employee),
            build_words_filter(func.fold_text(Employee.name), text),
        ),
    )
    return build_found_id_filter(session, Document.owner_id, owner_ids)
