"""Finds the header row and the field that each heading names."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from mizania.imports.schemas.results import ImportField
from mizania.imports.spreadsheets.cells import Cell, get_cell_text

MAX_TITLE_ROW_COUNT = 50
MIN_RECOGNIZED_COUNT = 2

# Such as "(KES)" or "(dd/mm/yyyy)". One with a digit may be a scale: "(in 000s)".
_HEADING_HINT = re.compile(r"[(\[][^\d)\]]*[)\]]")
_CURRENCY = re.compile(r"\b(in )?(kes|kshs?)\b")
_NUMBER_WORD = re.compile(r"(number|num|nr|#)\W*$")


def normalize_heading(heading: str) -> str:
    words = _CURRENCY.sub("", heading.casefold().replace("_", " "))
    return re.sub(r"\W", "", _NUMBER_WORD.sub("no", words))


@dataclass(frozen=True)
class ColumnDefinition:
    """`headings` are in order of preference; the template has the first."""

    field: ImportField
    headings: Sequence[str]
    is_required: bool = False

    @cached_property
    def _ranks(self) -> dict[str, int]:
        return {normalize_heading(heading): rank for rank, heading in enumerate(self.headings)}

    def find_indexes(self, headings: Sequence[str]) -> list[int]:
        """Return the index of the best heading for this field, or of several equally good."""
        ranks = {
            index: rank
            for index, heading in enumerate(headings)
            if heading and (rank := self._rank_heading(heading)) is not None
        }
        best_rank = min(ranks.values(), default=None)
        return [index for index, rank in ranks.items() if rank == best_rank]

    def _rank_heading(self, heading: str) -> int | None:
        without_hint = _HEADING_HINT.sub("", heading)
        return self._ranks.get(
            normalize_heading(heading), self._ranks.get(normalize_heading(without_hint))
        )


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: Sequence[str]
    # A field has several indexes if the file repeats its heading.
    indexes_by_field: dict[ImportField, list[int]]

    def get_heading(self, field: ImportField) -> str | None:
        indexes = self.indexes_by_field.get(field)
        return self.headings[indexes[0]] if indexes else None

    def list_missing_fields(self, columns: Sequence[ColumnDefinition]) -> list[ImportField]:
        required_fields = [column.field for column in columns if column.is_required]
        return [field for field in required_fields if field not in self.indexes_by_field]


def find_header(
    rows: Iterable[Sequence[Cell]], columns: Sequence[ColumnDefinition]
) -> Header | None:
    """Return the first of the top rows that names the most fields."""
    candidates = [
        _match_headings(row_number, cells, columns)
        for row_number, cells in enumerate(islice(rows, MAX_TITLE_ROW_COUNT + 1), start=1)
    ]
    header = max(candidates, key=count_fields, default=None)
    return header if header and count_fields(header) >= MIN_RECOGNIZED_COUNT else None


def count_fields(header: Header) -> int:
    return len(header.indexes_by_field)


def _match_headings(
    row_number: int, cells: Sequence[Cell], columns: Sequence[ColumnDefinition]
) -> Header:
    headings = [get_cell_text(cell) for cell in cells]
    indexes_by_field = {
        column.field: indexes for column in columns if (indexes := column.find_indexes(headings))
    }
    return Header(row_number, headings, indexes_by_field)
