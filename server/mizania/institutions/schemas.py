from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field, computed_field

from mizania.core.clock import get_now
from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Name
from mizania.institutions.countries import Country


class InstitutionSummary(ApiModel):
    id: UUID
    name: str
    currency: str
    timezone: str
    paybill: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def utc_offset_minutes(self) -> int:
        """The current offset of `timezone`, for phones, which have no timezone database."""
        offset = get_now().astimezone(ZoneInfo(self.timezone)).utcoffset()
        assert offset is not None
        return offset // timedelta(minutes=1)


class InstitutionDetail(InstitutionSummary):
    country: Country
    created_at: datetime


class InstitutionUpdate(ApiModel):
    """The currency and timezone are fixed, because stored amounts and dates depend on them."""

    name: Name


class BranchQuery(PageQuery):
    limit: int = Field(default=500, ge=1, le=500)


class BranchInput(ApiModel):
    name: Name


class BranchSummary(ApiModel):
    id: UUID
    institution_id: UUID
    name: str
    created_at: datetime
