"""Who may read a file. The record that claims an upload gives it its own scope."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import Session

from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.errors import NotFoundError
from mizania.core.scope import build_scope_filter, lock_rows, select_in_scope
from mizania.files.errors import ImageRequiredError, UploadUnavailableError
from mizania.files.models import FILE_PATH_PREFIX, StoredFile


def build_file_filter(actor: Actor) -> ColumnElement[bool]:
    """Match the files that the signed-in `actor` may read."""
    permissions = [permission for permission in Permission if has_permission(actor, permission)]
    is_in_scope: ColumnElement[bool] = StoredFile.permission.in_(permissions)
    if actor.branch_id:
        is_in_scope &= or_(StoredFile.branch_id.is_(None), StoredFile.branch_id == actor.branch_id)
    return and_(
        build_scope_filter(actor, StoredFile),
        or_(is_in_scope, StoredFile.reader_id == actor.user_id),
    )


def get_readable_file(session: Session, actor: Actor, file_id: UUID) -> StoredFile:
    statement = select(StoredFile).where(StoredFile.id == file_id, build_file_filter(actor))
    file = session.scalar(statement)
    if file is None:
        raise NotFoundError(f"file {file_id} does not exist")
    return file


def claim_file(
    session: Session,
    actor: Actor,
    path: str,
    *,
    field: str,
    permission: Permission,
    branch_id: UUID | None = None,
    uploader_keeps_access: bool = False,
    images_only: bool = False,
) -> StoredFile:
    """Make the actor's own upload readable by users with `permission` and access to `branch_id`.

    An upload is claimed once. Errors are reported under the request's input named `field`.
    """
    statement = _select_by_path(actor, path).where(
        StoredFile.unclaimed_since.is_not(None), StoredFile.reader_id == actor.user_id
    )
    file = session.scalar(statement)
    if file is None:
        raise UploadUnavailableError(f"{path} is not an unclaimed upload of this user", field=field)
    if images_only and not file.content_type.is_image:
        raise ImageRequiredError(f"{path} is {file.content_type}, not an image", field=field)
    file.unclaimed_since = None
    file.permission = permission
    file.branch_id = branch_id
    file.reader_id = actor.user_id if uploader_keeps_access else None
    return file


def release_file(session: Session, actor: Actor, path: str) -> None:
    """Make a file that its record no longer refers to unreadable, and eligible for deletion."""
    file = session.scalars(_select_by_path(actor, path)).one()
    file.unclaimed_since = get_now()
    file.permission = None
    file.reader_id = None


def _select_by_path(actor: Actor, path: str) -> Select[StoredFile]:
    file_id = UUID(path.removeprefix(FILE_PATH_PREFIX))
    return lock_rows(select_in_scope(actor, StoredFile).where(StoredFile.id == file_id), StoredFile)
