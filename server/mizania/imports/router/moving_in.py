"""The administrator's routes: bringing records in, and taking them all out."""

from functools import partial
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Query
from fastapi.responses import StreamingResponse

from mizania.audit.recording import Change, log_changes
from mizania.auth.dependencies import Administrator
from mizania.core.exports.document import Column, Table
from mizania.core.exports.responses import (
    CSV_MEDIA_TYPE,
    create_csv_response,
    create_download_response,
    describe_download,
)
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.imports import clients, loans, opening_balances, runs
from mizania.imports.archive import write_archive
from mizania.imports.layouts import CLIENT_COLUMNS, LOAN_COLUMNS
from mizania.imports.models import Import, ImportKind, OpeningCashBalance
from mizania.imports.router.dependencies import UploadedFile
from mizania.imports.schemas.overview import (
    ImportOverview,
    ImportQuery,
    ImportSummary,
    LoanImportQuery,
    OpeningBalanceDetail,
    OpeningBalanceInput,
)
from mizania.imports.schemas.results import ClientImportResult, LoanImportResult

ZIP_MEDIA_TYPE = "application/zip"

router = create_router("imports")


@router.get("/imports", response_model=Page[ImportSummary])
def list_imports(
    session: DatabaseSession, actor: Administrator, query: Annotated[PageQuery, Query()]
) -> ResultPage[Import]:
    return runs.list_imports(session, actor, query, kinds=[ImportKind.CLIENTS, ImportKind.LOANS])


@router.get("/imports/overview")
def get_import_overview(session: DatabaseSession, actor: Administrator) -> ImportOverview:
    return opening_balances.get_overview(session, actor)


@router.get(
    "/imports/{kind}/template",
    response_class=StreamingResponse,
    responses=describe_download(CSV_MEDIA_TYPE),
)
def download_import_template(
    actor: Administrator, kind: Literal["clients", "loans"]
) -> StreamingResponse:
    """Has no example row, which someone would forget to delete."""
    columns = CLIENT_COLUMNS if kind == "clients" else LOAN_COLUMNS
    table = Table([Column(column.headings[0]) for column in columns], rows=[])
    return create_csv_response([table], filename=f"{kind}-template.csv")


@router.post("/imports/clients")
def import_clients(
    session: DatabaseSession,
    actor: Administrator,
    file: UploadedFile,
    query: Annotated[ImportQuery, Query()],
) -> ClientImportResult:
    return clients.import_clients(session, actor, file=file, dry_run=query.dry_run)


@router.post("/imports/loans")
def import_loans(
    session: DatabaseSession,
    actor: Administrator,
    file: UploadedFile,
    query: Annotated[LoanImportQuery, Query()],
) -> LoanImportResult:
    return loans.import_loans(
        session, actor, file=file, cutover_on=query.cutover_date, dry_run=query.dry_run
    )


@router.put("/branches/{branch_id}/opening-balance", response_model=OpeningBalanceDetail)
def set_opening_balance(
    session: DatabaseSession, actor: Administrator, branch_id: UUID, values: OpeningBalanceInput
) -> OpeningCashBalance:
    return opening_balances.set_opening_balance(session, actor, branch_id=branch_id, values=values)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses=describe_download(ZIP_MEDIA_TYPE),
)
def export_all_records(session: DatabaseSession, actor: Administrator) -> StreamingResponse:
    log_changes(session, actor, [Change("institution.exported", actor.institution_id)])
    write_content = partial(write_archive, session.get_bind().engine, actor)
    return create_download_response(write_content, ZIP_MEDIA_TYPE, f"mizania-{actor.today}.zip")
