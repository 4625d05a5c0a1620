"""Stores drafts that were written offline, each with its own result."""

from collections.abc import Sequence

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.clients.schemas import ClientInput
from mizania.clients.service import create_client
from mizania.collections.follow_ups import create_follow_up
from mizania.collections.schemas.follow_ups import FollowUpInput
from mizania.core.actor import Actor
from mizania.core.error_handlers import describe_domain_error, describe_validation_failures
from mizania.core.errors import ConflictError, DomainError, ForbiddenError, InvalidInputError
from mizania.documents.schemas import DocumentInput
from mizania.documents.service import attach_document
from mizania.hr.marking import mark_attendance
from mizania.sync.models import AppliedDraft
from mizania.sync.schemas import AttendanceDraftInput, DraftInput, DraftResult

PERMISSIONS_BY_DRAFT_TYPE = {
    "client": [Permission.MANAGE_CLIENTS],
    "follow_up": [Permission.FOLLOW_UP_LOANS],
    "attendance": [Permission.MANAGE_HR],
    "document": [Permission.MANAGE_CLIENTS, Permission.MANAGE_HR],
}


def sync_drafts(session: Session, actor: Actor, drafts: Sequence[DraftInput]) -> list[DraftResult]:
    return [_sync_draft(session, actor, draft) for draft in drafts]


def _sync_draft(session: Session, actor: Actor, draft: DraftInput) -> DraftResult:
    try:
        with session.begin_nested():
            if _claim_draft(session, actor, draft):
                _apply_draft(session, actor, draft)
    except DomainError as error:
        return DraftResult(
            id=draft.id, status=error.status_code, error=describe_domain_error(error)
        )
    except ValidationError as error:
        body = describe_validation_failures(error.errors())
        return DraftResult(id=draft.id, status=InvalidInputError.status_code, error=body)
    return DraftResult(id=draft.id, status=200)


def _claim_draft(session: Session, actor: Actor, draft: DraftInput) -> bool:
    """Return False if this user's draft was applied before."""
    claimed_id = session.scalar(
        insert(AppliedDraft)
        .values(id=draft.id, institution_id=actor.institution_id, user_id=actor.user_id)
        .on_conflict_do_nothing()
        .returning(AppliedDraft.id)
    )
    if not claimed_id and session.get_one(AppliedDraft, draft.id).user_id != actor.user_id:
        raise ConflictError(f"draft id {draft.id} is in use")
    return claimed_id is not None


def _apply_draft(session: Session, actor: Actor, draft: DraftInput) -> None:
    if not any(has_permission(actor, item) for item in PERMISSIONS_BY_DRAFT_TYPE[draft.type]):
        raise ForbiddenError(f"role {actor.role} cannot sync a draft of type {draft.type}")
    values = {**draft.values, "id": draft.id}
    match draft.type:
        case "client":
            create_client(session, actor, values=ClientInput.model_validate(values))
        case "follow_up":
            create_follow_up(session, actor, values=FollowUpInput.model_validate(values))
        case "attendance":
            attendance = AttendanceDraftInput.model_validate(values)
            mark_attendance(session, actor, day=attendance.date, marks=attendance.marks)
        case "document":
            attach_document(session, actor, values=DocumentInput.model_validate(values))
