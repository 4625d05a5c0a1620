"""The current time, and conversion between instants and an institution's local dates."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from mizania.core.errors import ReversedDateRangeError


def get_now() -> datetime:
    return datetime.now(UTC)


def to_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_start_of_day(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone))


def check_date_range(from_date: date | None, to_date: date | None) -> None:
    if from_date and to_date and to_date < from_date:
        raise ReversedDateRangeError(f"to {to_date} precedes from {from_date}")
