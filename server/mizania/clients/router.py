from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import ClientManager, CreditController
from mizania.clients import queries, service
from mizania.clients.models import Client
from mizania.clients.schemas import (
    ClientCountQuery,
    ClientCounts,
    ClientDetail,
    ClientInput,
    ClientProfileInput,
    ClientStatusInput,
    CreditLimitInput,
)
from mizania.core.routing import DatabaseSession, create_router
from mizania.core.scope import get_in_scope

router = create_router("clients")


@router.get("/clients/counts")
def count_clients(
    session: DatabaseSession, actor: ClientManager, query: Annotated[ClientCountQuery, Query()]
) -> ClientCounts:
    return queries.count_clients(session, actor, query)


@router.post("/clients", status_code=201, response_model=ClientDetail)
def create_client(session: DatabaseSession, actor: ClientManager, body: ClientInput) -> Client:
    return service.create_client(session, actor, values=body)


@router.get("/clients/{client_id}", response_model=ClientDetail)
def get_client(session: DatabaseSession, actor: ClientManager, client_id: UUID) -> Client:
    return get_in_scope(session, actor, Client, client_id)


@router.put("/clients/{client_id}", response_model=ClientDetail)
def update_client(
    session: DatabaseSession, actor: ClientManager, client_id: UUID, body: ClientProfileInput
) -> Client:
    return service.update_client(session, actor, client_id=client_id, values=body)


@router.put("/clients/{client_id}/credit-limit", response_model=ClientDetail)
def set_credit_limit(
    session: DatabaseSession, actor: CreditController, client_id: UUID, body: CreditLimitInput
) -> Client:
    return service.set_credit_limit(
        session, actor, client_id=client_id, credit_limit=body.credit_limit, reason=body.reason
    )


@router.put("/clients/{client_id}/status", response_model=ClientDetail)
def set_client_status(
    session: DatabaseSession, actor: CreditController, client_id: UUID, body: ClientStatusInput
) -> Client:
    return service.set_client_status(
        session, actor, client_id=client_id, status=body.status, reason=body.reason
    )
