from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import SignedInActor
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.support import service
from mizania.support.models import Ticket
from mizania.support.schemas import (
    TicketDetail,
    TicketInput,
    TicketPage,
    TicketQuery,
    TicketReplyInput,
)

router = create_router("support")


@router.get("/tickets")
def list_tickets(
    session: DatabaseSession, actor: SignedInActor, query: Annotated[TicketQuery, Query()]
) -> TicketPage:
    return service.list_tickets(session, actor, query=query)


@router.post("/tickets", status_code=201, response_model=TicketDetail)
def create_ticket(
    session: DatabaseSession, actor: SignedInActor, settings: AppSettings, body: TicketInput
) -> Ticket:
    return service.create_ticket(session, actor, settings=settings, values=body)


@router.get("/tickets/{ticket_id}", response_model=TicketDetail)
def get_ticket(session: DatabaseSession, actor: SignedInActor, ticket_id: UUID) -> Ticket:
    return service.get_ticket(session, actor, ticket_id=ticket_id)


@router.post("/tickets/{ticket_id}/replies", status_code=201, response_model=TicketDetail)
def reply_to_ticket(
    session: DatabaseSession,
    actor: SignedInActor,
    settings: AppSettings,
    ticket_id: UUID,
    body: TicketReplyInput,
) -> Ticket:
    return service.reply_to_ticket(
        session, actor, settings=settings, ticket_id=ticket_id, body=body.body
    )


@router.post("/tickets/{ticket_id}/close", response_model=TicketDetail)
def close_ticket(session: DatabaseSession, actor: SignedInActor, ticket_id: UUID) -> Ticket:
    return service.close_ticket(session, actor, ticket_id=ticket_id)
