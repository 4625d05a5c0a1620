from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from mizania.audit.recording import create_record, delete_record, update_record
from mizania.auth.permissions import has_permission
from mizania.clients.search import build_words_filter
from mizania.core.actor import Actor
from mizania.core.errors import ForbiddenError, NotFoundError
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import lock_rows, select_in_scope
from mizania.documents.models import Document
from mizania.documents.owners import (
    POLICIES,
    build_owner_search_filter,
    can_change_document,
    get_owner_branch_id,
    select_owner_name,
)
from mizania.documents.schemas import DocumentInput, DocumentQuery, DocumentSummary
from mizania.files.access import build_file_filter, claim_file, release_file


def list_documents(
    session: Session, actor: Actor, query: DocumentQuery
) -> ResultPage[DocumentSummary]:
    statement = _select_readable(actor).options(joinedload(Document.uploader, innerjoin=True))
    if query.owner_type:
        statement = statement.where(Document.owner_type == query.owner_type)
    if query.owner_id:
        statement = statement.where(Document.owner_id == query.owner_id)
    if query.search:
        statement = statement.where(
            build_words_filter(Document.search_name, query.search)
            | build_owner_search_filter(session, actor, query.search)
        )
    page = fetch_page(session, statement, query, order_by=[Document.id], descending=True)
    return ResultPage(_summarize_documents(session, actor, page.items), page.next_cursor)


def attach_document(session: Session, actor: Actor, *, values: DocumentInput) -> DocumentSummary:
    policy = POLICIES[values.owner_type]
    if not has_permission(actor, policy.attach):
        raise ForbiddenError(f"role {actor.role} cannot attach {values.owner_type} documents")
    branch_id = get_owner_branch_id(session, actor, values.owner_type, values.owner_id)
    file = claim_file(
        session, actor, values.path, field="path", permission=policy.read, branch_id=branch_id
    )
    document = Document(
        institution_id=actor.institution_id,
        file_id=file.id,
        uploaded_by=actor.user_id,
        **values.model_dump(exclude={"path"}),
    )
    create_record(session, actor, document, action="document.attached")
    return _summarize_documents(session, actor, [document])[0]


def rename_document(
    session: Session, actor: Actor, *, document_id: UUID, name: str
) -> DocumentSummary:
    document = _lock_for_change(session, actor, document_id)
    update_record(session, actor, document, {"name": name}, action="document.renamed")
    return _summarize_documents(session, actor, [document])[0]


def remove_document(session: Session, actor: Actor, *, document_id: UUID) -> None:
    document = _lock_for_change(session, actor, document_id)
    release_file(session, actor, document.file.path)
    delete_record(session, actor, document, action="document.removed")


def _select_readable(actor: Actor) -> Select[Document]:
    return (
        select_in_scope(actor, Document)
        .join(Document.file)
        .where(build_file_filter(actor))
        .options(contains_eager(Document.file))
    )


def _lock_for_change(session: Session, actor: Actor, document_id: UUID) -> Document:
    statement = _select_readable(actor).where(Document.id == document_id)
    document = session.scalar(lock_rows(statement, Document))
    if document is None:
        raise NotFoundError(f"Document {document_id} does not exist")
    if not can_change_document(actor, document):
        raise ForbiddenError(f"role {actor.role} cannot change document {document_id}")
    return document


def _summarize_documents(
    session: Session, actor: Actor, documents: Sequence[Document]
) -> list[DocumentSummary]:
    statement = select(Document.id, select_owner_name()).where(
        Document.id.in_([document.id for document in documents])
    )
    owner_names = dict(session.execute(statement).all())
    return [
        DocumentSummary(
            id=document.id,
            owner_type=document.owner_type,
            owner_id=document.owner_id,
            owner_name=owner_names[document.id],
            name=document.name,
            path=document.file.path,
            content_type=document.file.content_type,
            byte_count=document.file.byte_count,
            uploaded_by=document.uploaded_by,
            uploaded_by_name=document.uploader.name,
            created_at=document.created_at,
            can_change=can_change_document(actor, document),
        )
        for document in documents
    ]
