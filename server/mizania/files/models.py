from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizania.audit.recording import NOT_AUDITED
from mizania.auth.permissions import Permission
from mizania.core.models import InstitutionRecord, UserId

FILE_PATH_PREFIX = "/files/"


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    PDF = "application/pdf"

    @property
    def is_image(self) -> bool:
        return self is not ContentType.PDF


class StoredFile(InstitutionRecord):
    """An upload. It has one reader, its uploader, until a record claims it and sets its scope."""

    __tablename__ = "files"
    __table_args__ = (
        Index(None, "unclaimed_since", postgresql_where=text("unclaimed_since IS NOT NULL")),
    )

    name: Mapped[str]
    content_type: Mapped[ContentType]
    byte_count: Mapped[int]
    uploaded_by: Mapped[UserId | None]
    unclaimed_since: Mapped[datetime | None] = mapped_column(info=NOT_AUDITED)

    # The scope: users who have `permission` and access to `branch_id`, and the user `reader_id`.
    permission: Mapped[Permission | None] = mapped_column(info=NOT_AUDITED)
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    reader_id: Mapped[UserId | None] = mapped_column(info=NOT_AUDITED)

    @property
    def path(self) -> str:
        return f"{FILE_PATH_PREFIX}{self.id}"
