from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from mizania.core.schemas import ApiModel
from mizania.files.models import FILE_PATH_PREFIX, ContentType

FilePath = Annotated[
    str,
    StringConstraints(
        pattern=f"^{FILE_PATH_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$"
    ),
]


class FileSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class FileSummary(ApiModel):
    id: UUID
    path: str
    name: str
    content_type: ContentType
    byte_count: int
