from datetime import datetime
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import SearchPageQuery
from mizania.core.schemas import ApiModel, Name
from mizania.documents.models import OwnerType
from mizania.files.models import ContentType
from mizania.files.schemas import FilePath


class DocumentInput(ApiModel):
    owner_type: OwnerType
    owner_id: UUID = Field(description="The id of the client, loan, employee or institution")
    name: Name
    path: FilePath


class DocumentNameInput(ApiModel):
    name: Name


class DocumentQuery(SearchPageQuery):
    owner_type: OwnerType | None = None
    owner_id: UUID | None = None


class DocumentSummary(ApiModel):
    id: UUID
    owner_type: OwnerType
    owner_id: UUID
    owner_name: str
    name: str
    path: str
    content_type: ContentType
    byte_count: int
    uploaded_by: UUID
    uploaded_by_name: str
    created_at: datetime
    can_change: bool = Field(description="Whether this user may rename or remove the document")
