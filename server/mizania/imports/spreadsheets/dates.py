"""Reads dates day first. A date that is valid only month first is an error, never a guess."""

import re
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from dateutil import parser

from mizania.core.clock import get_now
from mizania.imports.schemas.results import RowErrorCode
from mizania.imports.spreadsheets.cells import Cell, CellValueError, get_cell_text

MIN_YEAR = 1900

_MONTH_NAMES = parser.parserinfo()
_SERIAL_EPOCH = date(1899, 12, 30)
# A date whose cell lost its format. Five digits span the years 1927 to 2173.
_SERIAL_NUMBER = re.compile(r"\d{5}(\.\d+)?")
_COMPACT_DATE = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")
_TIME_SUFFIX = re.compile(r"[ T](\d{1,2}:\d\d.*)$")
_DATE_PART = re.compile(r"(\d+)(?:st|nd|rd|th)?|([a-z]+)", re.ASCII | re.IGNORECASE)


class _DateParts(NamedTuple):
    day: str
    month: str
    year: str


def parse_date(cell: Cell) -> date:
    return parse_datetime(cell).date()


def parse_datetime(cell: Cell) -> datetime:
    """Return a naive value unless the text has an offset. A date alone is its midnight."""
    if isinstance(cell, datetime):
        return cell
    text = get_cell_text(cell)
    if _SERIAL_NUMBER.fullmatch(text):
        elapsed = timedelta(seconds=round(timedelta(days=float(text)).total_seconds()))
        return datetime.combine(_SERIAL_EPOCH, time.min) + elapsed
    date_text, *time_texts = _TIME_SUFFIX.split(text)
    time_of_day = _parse_time(time_texts[0]) if time_texts else time.min
    return datetime.combine(_parse_date_text(date_text), time_of_day)


def _parse_time(text: str) -> time:
    try:
        return parser.parse(text).timetz()
    except (ValueError, OverflowError):
        raise CellValueError(RowErrorCode.INVALID_DATE) from None


def _parse_date_text(text: str) -> date:
    day, month, year = parts = _split_date(text)
    if parsed := _build_date(parts):
        return parsed
    is_month_first = not text.startswith(year) and _build_date(_DateParts(month, day, year))
    raise CellValueError(
        RowErrorCode.MONTH_FIRST_DATE if is_month_first else RowErrorCode.INVALID_DATE
    )


def _split_date(text: str) -> _DateParts:
    parts = [
        number or word
        for number, word in _DATE_PART.findall(_COMPACT_DATE.sub(r"\1-\2-\3", text))
        if _MONTH_NAMES.weekday(word) is None
    ]
    if len(parts) != len(_DateParts._fields):
        raise CellValueError(RowErrorCode.INVALID_DATE)
    first, second, third = parts
    if first.isalpha():
        return _DateParts(day=second, month=first, year=third)
    if len(first) == 4:
        return _DateParts(day=third, month=second, year=first)
    return _DateParts(day=first, month=second, year=third)


def _build_date(parts: _DateParts) -> date | None:
    try:
        month = _MONTH_NAMES.month(parts.month) or int(parts.month)
        result = date(_expand_year(parts.year), month, int(parts.day))
    except (ValueError, OverflowError):
        return None
    return result if result.year >= MIN_YEAR else None


def _expand_year(digits: str) -> int:
    """No imported date is in the future, so two digits mean the latest such year so far."""
    if len(digits) != 2:
        return int(digits)
    current_year = get_now().year
    return current_year - (current_year - int(digits)) % 100
