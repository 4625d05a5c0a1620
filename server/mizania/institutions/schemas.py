from datetime import datetime
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Name
from mizania.institutions.countries import Country


class InstitutionSummary(ApiModel):
    id: UUID
    name: str
    currency: str
    timezone: str
    paybill: str | None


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
    name: str
    created_at: datetime
