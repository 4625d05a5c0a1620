"""Months, working days and public holidays."""

from calendar import monthrange
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from functools import cached_property

import holidays

DEFAULT_WORKING_WEEKDAYS = (1, 2, 3, 4, 5)


class DayKind(StrEnum):
    WORKING = "working"
    HOLIDAY = "holiday"
    NON_WORKING = "non_working"


@dataclass(frozen=True)
class WorkMonth:
    """One month of an institution's calendar. `month` is YYYY-MM; weekday 1 is Monday."""

    month: str
    working_weekdays: Collection[int]
    country: str

    @cached_property
    def days(self) -> list[date]:
        first_day = get_first_day(self.month)
        _, day_count = monthrange(first_day.year, first_day.month)
        return [first_day + timedelta(days=offset) for offset in range(day_count)]

    @cached_property
    def working_days(self) -> list[date]:
        """The days that monthly pay covers, public holidays included."""
        return [day for day in self.days if day.isoweekday() in self.working_weekdays]

    @cached_property
    def attendance_days(self) -> list[date]:
        """The working days on which attendance is marked."""
        return [day for day in self.working_days if day not in self.holiday_names]

    @cached_property
    def holiday_names(self) -> dict[date, str]:
        return get_holiday_names(self.country, self.days[0].year)

    def get_day_kind(self, day: date) -> DayKind:
        if day in self.holiday_names:
            return DayKind.HOLIDAY
        return DayKind.WORKING if day in self.working_days else DayKind.NON_WORKING


def get_holiday_names(country: str, year: int) -> dict[date, str]:
    """Return the year's public holidays in date order; none if the library lacks `country`."""
    if country not in holidays.list_supported_countries():
        return {}
    return dict(sorted(holidays.country_holidays(country, years=year, language="en_US").items()))


def get_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_previous_month(month: str) -> str:
    return get_month(get_first_day(month) - timedelta(days=1))


def format_month(month: str) -> str:
    """Format for people: `September 2026`."""
    return f"{get_first_day(month):%B %Y}"
