from uuid import UUID

from fastapi import UploadFile
from fastapi.responses import FileResponse

from mizania.auth.dependencies import SignedInActor
from mizania.core.errors import NotFoundError
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.files.access import get_readable_file
from mizania.files.models import ContentType, StoredFile
from mizania.files.schemas import FileSize, FileSummary
from mizania.files.storage import get_content_path
from mizania.files.uploads import store_upload

router = create_router("files")

_DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=86400",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/files", status_code=201, response_model=FileSummary)
def upload_file(
    session: DatabaseSession, settings: AppSettings, actor: SignedInActor, file: UploadFile
) -> StoredFile:
    return store_upload(
        session, actor, settings, name=file.filename or "", content=file.file.read()
    )


@router.get(
    "/files/{file_id}",
    response_class=FileResponse,
    responses={200: {"content": {content_type.value: {} for content_type in ContentType}}},
)
def download_file(
    session: DatabaseSession,
    settings: AppSettings,
    actor: SignedInActor,
    file_id: UUID,
    size: FileSize = FileSize.FULL,
) -> FileResponse:
    file = get_readable_file(session, actor, file_id)
    if size is FileSize.THUMBNAIL and not file.content_type.is_image:
        raise NotFoundError(f"file {file_id} is {file.content_type}, which has no thumbnail")
    return FileResponse(
        get_content_path(settings, file, size),
        headers=_DOWNLOAD_HEADERS,
        media_type=file.content_type,
        filename=file.name,
        content_disposition_type="inline",
    )
