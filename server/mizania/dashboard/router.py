from typing import Annotated

from fastapi import Query

from mizania.auth.dependencies import LoanViewer
from mizania.core.routing import DatabaseSession, create_router
from mizania.dashboard import collections, service
from mizania.dashboard.schemas import CollectionTrend, Dashboard, DashboardQuery

router = create_router("dashboard")


@router.get("/dashboard")
def get_dashboard(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[DashboardQuery, Query()]
) -> Dashboard:
    return service.get_dashboard(session, actor, query.branch_id)


@router.get("/dashboard/collection-trend")
def get_collection_trend(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[DashboardQuery, Query()]
) -> CollectionTrend:
    return collections.get_collection_trend(session, actor, query.branch_id)
