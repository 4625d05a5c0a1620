from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, DateInput, ShortText


class AuditFilter(ApiModel):
    user_id: UUID | None = None
    entity: ShortText | None = None
    entity_id: UUID | None = None
    from_date: DateInput | None = Field(default=None, alias="from")
    to_date: DateInput | None = Field(default=None, alias="to")


class AuditQuery(AuditFilter, PageQuery):
    pass


class AuditValueKind(StrEnum):
    """Tells the app how to format a value."""

    TEXT = "text"
    MONEY = "money"
    PERCENTAGE = "percentage"
    PHONE = "phone"
    DATE = "date"
    MONTH = "month"
    INSTANT = "instant"
    # ISO weekday numbers, separated by commas.
    WEEKDAYS = "weekdays"
    # One of a fixed set, including true and false, which the app translates.
    CHOICE = "choice"


class AuditFieldChange(ApiModel):
    """A value that refers to a record is replaced by that record's current name."""

    field: str
    kind: AuditValueKind
    old_value: str | None
    new_value: str | None


class AuditEntry(ApiModel):
    """`user_id` is None for a change made by the system."""

    id: UUID
    at: datetime
    user_id: UUID | None
    user_name: str | None
    action: str
    entity: str
    entity_id: UUID
    record_name: str | None
    changes: list[AuditFieldChange]
