"""The content of an export, independent of its file format."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

# A `Decimal` is an amount. A `datetime` is printed in its own timezone. A `str` is always text.
Cell = str | int | Decimal | date | datetime | None


class RowStyle(Enum):
    BODY = auto()
    HEADING = auto()
    SUBTOTAL = auto()
    TOTAL = auto()


class Row(NamedTuple):
    cells: Sequence[Cell]
    style: RowStyle = RowStyle.BODY


@dataclass(frozen=True)
class Column:
    """`width` is relative to the table's other columns. A numeric column is right-aligned."""

    title: str
    width: float = 1
    is_numeric: bool = False
    # False keeps a column, such as a record's id, in the CSV file only.
    is_printed: bool = True


@dataclass(frozen=True)
class Table:
    """`rows` is read once, so it may be a generator.

    A CSV download reads it after the request's transaction has ended, so a generator that queries
    the database must do so through `iterate_pages`.
    """

    columns: Sequence[Column]
    rows: Iterable[Row]
    title: str = ""


@dataclass(frozen=True, kw_only=True)
class Document:
    """A CSV file holds only the `tables`; a PDF also prints the other fields."""

    institution_name: str
    title: str
    # Printed under the title, such as {"Period": "1 Feb 2026 to 28 Feb 2026", "Branch": "Thika"}.
    details: Mapping[str, Cell]
    tables: Sequence[Table]
    generated_at: datetime
    # Headline figures, printed in a band above the tables.
    figures: Mapping[str, Cell] = field(default_factory=dict)
    # How the figures were computed, printed under the tables.
    basis: str = ""
    is_landscape: bool = False


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"
