"""Reads of clients."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, selectinload

from mizania.clients.models import Client
from mizania.clients.schemas import ClientCountQuery, ClientCounts, ClientQuery
from mizania.clients.search import build_client_search_filter
from mizania.core.actor import Actor
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import build_scope_filter


def list_clients(session: Session, actor: Actor, query: ClientQuery) -> ResultPage[Client]:
    statement = select(Client).where(_build_filter(actor, query))
    if query.status:
        statement = statement.where(Client.status == query.status)
    return fetch_page(
        session,
        statement.options(selectinload(Client.branch)),
        query,
        order_by=[Client.search_name, Client.id],
    )


def count_clients(session: Session, actor: Actor, query: ClientCountQuery) -> ClientCounts:
    statement = (
        select(Client.status, func.count())
        .where(_build_filter(actor, query))
        .group_by(Client.status)
    )
    counts = {status.value: count for status, count in session.execute(statement)}
    return ClientCounts(total=sum(counts.values()), **counts)


def _build_filter(actor: Actor, query: ClientCountQuery) -> ColumnElement[bool]:
    is_in_scope = build_scope_filter(actor, Client, branch_id=query.branch_id)
    return is_in_scope & build_client_search_filter(query.search) if query.search else is_in_scope
