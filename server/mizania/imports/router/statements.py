"""The accountant's routes: reconciling M-PESA statements."""

from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Accountant, require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.imports import runs
from mizania.imports.models import Import, ImportKind
from mizania.imports.router.dependencies import UploadedFile
from mizania.imports.schemas.overview import ImportProgress, ImportQuery, ImportSummary
from mizania.imports.schemas.statements import (
    HeldReversal,
    ReversalReviewInput,
    StatementImportResult,
)
from mizania.imports.statements import held_reversals
from mizania.imports.statements.reconciliation import import_statement

Importer = Annotated[Actor, require_permission(Permission.ADMINISTER, Permission.MANAGE_FINANCE)]

router = create_router("imports")


@router.get("/imports/progress")
def get_import_progress(session: DatabaseSession, actor: Importer) -> ImportProgress:
    return runs.get_progress(session, actor)


@router.post("/imports/mpesa-statement")
def import_mpesa_statement(
    session: DatabaseSession,
    actor: Accountant,
    file: UploadedFile,
    query: Annotated[ImportQuery, Query()],
) -> StatementImportResult:
    return import_statement(session, actor, file=file, dry_run=query.dry_run)


@router.get("/imports/mpesa-statement", response_model=Page[ImportSummary])
def list_statement_imports(
    session: DatabaseSession, actor: Accountant, query: Annotated[PageQuery, Query()]
) -> ResultPage[Import]:
    return runs.list_imports(session, actor, query, kinds=[ImportKind.MPESA_STATEMENT])


@router.get("/held-reversals", response_model=Page[HeldReversal])
def list_held_reversals(
    session: DatabaseSession, actor: Accountant, query: Annotated[PageQuery, Query()]
) -> ResultPage[HeldReversal]:
    return held_reversals.list_held_reversals(session, actor, query)


@router.post("/held-reversals/{row_id}/review", status_code=204)
def review_held_reversal(
    session: DatabaseSession, actor: Accountant, row_id: UUID, values: ReversalReviewInput
) -> None:
    held_reversals.review_held_reversal(session, actor, row_id=row_id, note=values.note)
