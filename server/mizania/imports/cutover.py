"""The day at whose end the lender's earlier books stop and these begin."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter
from mizania.imports.errors import CutoverDayNotEndedError
from mizania.imports.models import Import, OpeningCashBalance
from mizania.ledger.periods import OpenPeriod


def check_cutover_date(period: OpenPeriod, day: date, *, field: str) -> None:
    period.check_date(day, field=field)
    if day == period.today:
        # A receipt that arrived later today would count as included in the opening figures.
        raise CutoverDayNotEndedError(f"{field} {day} has not ended", field=field)


def find_cutover_date(session: Session, actor: Actor) -> date | None:
    """Return the earliest day at whose end loans or opening balances were taken over."""
    loans_date = select(func.min(Import.cutover_on)).where(build_scope_filter(actor, Import))
    balances_date = select(func.min(OpeningCashBalance.date)).where(
        build_scope_filter(actor, OpeningCashBalance)
    )
    cutover_date: date | None = session.scalar(
        select(func.least(loans_date.scalar_subquery(), balances_date.scalar_subquery()))
    )
    return cutover_date
