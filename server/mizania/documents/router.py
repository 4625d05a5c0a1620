from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.documents import service
from mizania.documents.schemas import (
    DocumentInput,
    DocumentNameInput,
    DocumentQuery,
    DocumentSummary,
)

router = create_router("documents")

DocumentReader = Annotated[
    Actor, require_permission(Permission.MANAGE_CLIENTS, Permission.MANAGE_HR)
]


@router.get("/documents", response_model=Page[DocumentSummary])
def list_documents(
    session: DatabaseSession, actor: DocumentReader, query: Annotated[DocumentQuery, Query()]
) -> ResultPage[DocumentSummary]:
    return service.list_documents(session, actor, query)


@router.post("/documents", status_code=201)
def attach_document(
    session: DatabaseSession, actor: DocumentReader, body: DocumentInput
) -> DocumentSummary:
    return service.attach_document(session, actor, values=body)


@router.put("/documents/{document_id}")
def rename_document(
    session: DatabaseSession, actor: DocumentReader, document_id: UUID, body: DocumentNameInput
) -> DocumentSummary:
    return service.rename_document(session, actor, document_id=document_id, name=body.name)


@router.delete("/documents/{document_id}", status_code=204)
def remove_document(session: DatabaseSession, actor: DocumentReader, document_id: UUID) -> None:
    service.remove_document(session, actor, document_id=document_id)
