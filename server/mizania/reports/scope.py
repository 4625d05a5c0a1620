"""The dates and branch that a report covers."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import check_date_range
from mizania.core.schemas import ApiModel, DateInput
from mizania.institutions.lookup import get_branch, get_institution


class ReportQuery(ApiModel):
    start: DateInput | None = Field(None, alias="from", description="Default: first of the month")
    end: DateInput | None = Field(None, alias="to", description="Inclusive. Default: today")
    branch_id: UUID | None = None


@dataclass(frozen=True)
class ReportScope:
    """Both dates are inclusive. The branch is None when the report covers every branch."""

    start: date
    end: date
    branch_id: UUID | None
    branch_name: str | None
    # Whether every month up to `end` is closed, so that no entry can be added to the period.
    is_closed: bool


def resolve_scope(session: Session, actor: Actor, query: ReportQuery) -> ReportScope:
    end = query.end or actor.today
    start = query.start or end.replace(day=1)
    check_date_range(start, end)
    branch_id = query.branch_id or actor.branch_id
    branch_name = get_branch(session, actor, branch_id).name if branch_id else None
    closed_through = get_institution(session, actor).closed_through
    is_closed = closed_through is not None and end <= closed_through
    return ReportScope(start, end, branch_id, branch_name, is_closed)
