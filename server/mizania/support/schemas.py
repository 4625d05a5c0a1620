from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from mizania.core.pagination import Page, PageQuery
from mizania.core.schemas import ApiModel, Name, Note
from mizania.files.schemas import FilePath
from mizania.support.models import TicketStatus


class TicketInput(ApiModel):
    subject: Name
    body: Note
    screenshot_path: FilePath | None = None


class TicketReplyInput(ApiModel):
    body: Note


class TicketQuery(PageQuery):
    status: TicketStatus | None = None


class TicketMessage(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str = Field(validation_alias=AliasPath("user", "name"))
    body: str
    created_at: datetime


class TicketDetail(TicketMessage):
    subject: str
    screenshot_path: str | None
    status: TicketStatus
    updated_at: datetime
    replies: list[TicketMessage]


class TicketPage(Page[TicketDetail]):
    """The counts ignore the `status` filter."""

    open_count: int
    answered_count: int
    closed_count: int
