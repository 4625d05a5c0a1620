"""The dates on which journal entries may be posted."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.errors import FutureDateError, InvalidInputError
from mizania.institutions.models import Institution


class ClosedMonthError(InvalidInputError):
    code = "closed_month"


@dataclass(frozen=True, slots=True)
class OpenPeriod:
    closed_through: date | None
    today: date

    def is_closed(self, day: date) -> bool:
        return self.closed_through is not None and day <= self.closed_through

    def get_posting_date(self, event_date: date) -> date:
        return self.today if self.is_closed(event_date) else event_date

    def check_date(self, day: date, *, field: str) -> None:
        """Refuse a date entered by a user that is in the future or in a closed month."""
        if day > self.today:
            raise FutureDateError(f"{field} {day} is after today, {self.today}", field=field)
        if self.is_closed(day):
            raise ClosedMonthError(
                f"{field} {day} is in a month closed through {self.closed_through}",
                field=field,
                closed_through=self.closed_through,
            )


def get_open_period(session: Session, actor: Actor) -> OpenPeriod:
    """Return the open period, which cannot change until the transaction ends.

    FOR KEY SHARE conflicts only with the FOR UPDATE lock that closing a month takes.
    """
    closed_through = session.scalar(
        select(Institution.closed_through)
        .where(Institution.id == actor.institution_id)
        .with_for_update(read=True, key_share=True)
    )
    return OpenPeriod(closed_through, actor.today)
