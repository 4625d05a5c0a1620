from typing import Annotated

from fastapi import Query

from mizania.auth.dependencies import LoanViewer
from mizania.core.routing import DatabaseSession, create_router
from mizania.search import service
from mizania.search.schemas import SearchQuery, SearchResults

router = create_router("search")


@router.get("/search")
def search_records(
    session: DatabaseSession,
    actor: LoanViewer,
    query: Annotated[SearchQuery, Query()],
) -> SearchResults:
    return service.search_records(session, actor, search=query.search)
