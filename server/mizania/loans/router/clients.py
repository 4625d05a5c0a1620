"""The routes under /clients that read loans, which the clients domain may not import."""

from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import ClientManager
from mizania.clients.schemas import ClientQuery
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.loans import client_list, credit_profile
from mizania.loans.schemas.outputs import ClientListItem, CreditProfile

router = create_router("clients")


@router.get("/clients", response_model=Page[ClientListItem])
def list_clients(
    session: DatabaseSession, actor: ClientManager, query: Annotated[ClientQuery, Query()]
) -> ResultPage[ClientListItem]:
    return client_list.list_clients_with_loans(session, actor, query=query)


@router.get("/clients/{client_id}/credit-profile")
def get_credit_profile(
    session: DatabaseSession, actor: ClientManager, client_id: UUID
) -> CreditProfile:
    return credit_profile.get_credit_profile(session, actor, client_id=client_id)
