from typing import Annotated

from fastapi import Query
from fastapi.responses import StreamingResponse

from mizania.audit import service
from mizania.audit.schemas import AuditEntry, AuditFilter, AuditQuery
from mizania.auth.dependencies import Administrator
from mizania.core.exports.responses import CSV_MEDIA_TYPE, create_csv_response, describe_download
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router

router = create_router("audit")


@router.get("/audit-log", response_model=Page[AuditEntry])
def list_audit_entries(
    session: DatabaseSession, actor: Administrator, query: Annotated[AuditQuery, Query()]
) -> ResultPage[AuditEntry]:
    return service.list_audit_entries(session, actor, query)


@router.get(
    "/audit-log/export",
    response_class=StreamingResponse,
    responses=describe_download(CSV_MEDIA_TYPE),
)
def export_audit_log(
    session: DatabaseSession, actor: Administrator, filters: Annotated[AuditFilter, Query()]
) -> StreamingResponse:
    table = service.build_audit_table(session, actor, filters)
    return create_csv_response([table], filename=f"audit-log-{actor.today}.csv")
