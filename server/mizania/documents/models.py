from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.auth.models import StaffUser
from mizania.core.models import InstitutionRecord, UserId
from mizania.files.models import StoredFile


class OwnerType(StrEnum):
    CLIENT = "client"
    LOAN = "loan"
    EMPLOYEE = "employee"
    INSTITUTION = "institution"


class Document(InstitutionRecord):
    """Visible to the users who may read its file, which has the owning record's scope."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "institution_id", "id"),
        Index(None, "institution_id", "owner_type", "id"),
        Index(
            "ix_documents_search_name_trigrams",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    owner_type: Mapped[OwnerType]
    owner_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("fold_text(name)", persisted=True), info=NOT_AUDITED
    )
    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"), unique=True, info=NOT_AUDITED)
    uploaded_by: Mapped[UserId]

    file: Mapped[StoredFile] = relationship(viewonly=True)
    uploader: Mapped[StaffUser] = relationship(viewonly=True)
