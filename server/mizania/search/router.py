from typing import Annotated

from fastapi import Query

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.routing import DatabaseSession, create_router
from mizania.search import service
from mizania.search.schemas import SearchQuery, SearchResults

router = create_router("search")


@router.get("/search")
def search_records(
    session: DatabaseSession,
    actor: Annotated[Actor, require_permission(Permission.VIEW_LOANS)],
    query: Annotated[SearchQuery, Query()],
) -> SearchResults:
    return service.search_records(session, actor, search=query.search)
