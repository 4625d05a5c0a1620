"""Validates and stores uploads."""

from pathlib import PureWindowsPath
from urllib.parse import unquote

import filetype
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.settings import Settings
from mizania.files.errors import FileTooLargeError, UnsupportedFileTypeError
from mizania.files.images import reencode_image
from mizania.files.models import ContentType, StoredFile
from mizania.files.schemas import FileSize
from mizania.files.storage import write_content

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_STEM_LENGTH = 100

_EXTENSIONS = {
    ContentType.JPEG: "jpg",
    ContentType.PNG: "png",
    ContentType.WEBP: "webp",
    ContentType.PDF: "pdf",
}


def store_upload(
    session: Session, actor: Actor, settings: Settings, *, name: str, content: bytes
) -> StoredFile:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}")
    content_type = _detect_content_type(content)
    contents = _prepare_contents(content, content_type)
    file = StoredFile(
        institution_id=actor.institution_id,
        name=_build_file_name(name, content_type),
        content_type=content_type,
        byte_count=len(contents[FileSize.FULL]),
        uploaded_by=actor.user_id,
        reader_id=actor.user_id,
        unclaimed_since=get_now(),
    )
    create_record(session, actor, file, action="file.uploaded")
    for size, sized_content in contents.items():
        write_content(settings, file, size, sized_content)
    return file


def _detect_content_type(content: bytes) -> ContentType:
    detected_type = filetype.guess_mime(content)
    try:
        return ContentType(detected_type)
    except ValueError:
        raise UnsupportedFileTypeError(
            f"content type {detected_type} is not one of {', '.join(ContentType)}"
        ) from None


def _prepare_contents(content: bytes, content_type: ContentType) -> dict[FileSize, bytes]:
    if not content_type.is_image:
        return {FileSize.FULL: content}
    image = reencode_image(content, content_type)
    return {FileSize.FULL: image.full, FileSize.THUMBNAIL: image.thumbnail}


def _build_file_name(uploaded_name: str, content_type: ContentType) -> str:
    """Return a printable base name whose extension agrees with the content."""
    # React Native percent-encodes the name. A Windows path accepts both directory separators.
    stem = PureWindowsPath(unquote(uploaded_name)).stem
    printable_stem = "".join(filter(str.isprintable, stem)).strip()[:MAX_STEM_LENGTH]
    return f"{printable_stem or 'file'}.{_EXTENSIONS[content_type]}"
