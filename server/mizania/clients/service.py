"""Changes to clients."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.auth.permissions import Permission
from mizania.clients.errors import DuplicateNationalIdError
from mizania.clients.models import Client, ClientStatus
from mizania.clients.schemas import ClientInput, ClientProfileInput
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import ConflictError, FutureDateError
from mizania.core.models import generate_id
from mizania.core.scope import lock_in_scope, select_in_scope
from mizania.files.access import claim_file, release_file
from mizania.institutions.lookup import get_branch


def create_client(session: Session, actor: Actor, *, values: ClientInput) -> Client:
    """Create the client, or return the one that this actor already created with `values.id`."""
    get_branch(session, actor, values.branch_id)
    _check_date_of_birth(actor, values.dob)
    client = Client(
        id=values.id or generate_id(),
        institution_id=actor.institution_id,
        created_by=actor.user_id,
        **values.model_dump(exclude={"id"}),
    )
    try:
        with raise_on_duplicate(DuplicateNationalIdError()), session.begin_nested():
            create_record(session, actor, client, action="client.created")
    except DuplicateNationalIdError:
        # The violated constraint is the primary key if the id exists.
        if values.id and session.get(Client, values.id):
            return _get_own_client(session, actor, values.id)
        raise
    if client.photo_path:
        _claim_photo(session, actor, client, client.photo_path)
    return client


def update_client(
    session: Session, actor: Actor, *, client_id: UUID, values: ClientProfileInput
) -> Client:
    client = lock_in_scope(session, actor, Client, client_id)
    _check_date_of_birth(actor, values.dob)
    if values.photo_path != client.photo_path:
        if client.photo_path:
            release_file(session, actor, client.photo_path)
        if values.photo_path:
            _claim_photo(session, actor, client, values.photo_path)
    with raise_on_duplicate(DuplicateNationalIdError()):
        update_record(session, actor, client, values.model_dump(), action="client.updated")
    return client


def set_credit_limit(
    session: Session,
    actor: Actor,
    *,
    client_id: UUID,
    credit_limit: Decimal,
    reason: str | None = None,
) -> Client:
    client = lock_in_scope(session, actor, Client, client_id)
    values = {"credit_limit": credit_limit}
    update_record(session, actor, client, values, action="client.limit_changed", reason=reason)
    return client


def set_client_status(
    session: Session, actor: Actor, *, client_id: UUID, status: ClientStatus, reason: str
) -> Client:
    client = lock_in_scope(session, actor, Client, client_id)
    values = {"status": status, "status_reason": None if status is ClientStatus.ACTIVE else reason}
    update_record(session, actor, client, values, action="client.status_changed", reason=reason)
    return client


def _check_date_of_birth(actor: Actor, dob: date | None) -> None:
    if dob and dob > actor.today:
        raise FutureDateError(f"dob {dob} is after {actor.today}", field="dob")


def _get_own_client(session: Session, actor: Actor, client_id: UUID) -> Client:
    statement = select_in_scope(actor, Client).where(
        Client.id == client_id, Client.created_by == actor.user_id
    )
    client = session.scalar(statement)
    if client is None:
        raise ConflictError(f"id {client_id} is already in use", field="id")
    return client


def _claim_photo(session: Session, actor: Actor, client: Client, path: str) -> None:
    claim_file(
        session,
        actor,
        path,
        field="photoPath",
        permission=Permission.MANAGE_CLIENTS,
        branch_id=client.branch_id,
        images_only=True,
    )
