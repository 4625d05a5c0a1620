"""A file's rows, read by field. Collects every error, so that one dry run shows them all."""

import re
from collections.abc import Callable, Iterator, Sequence
from datetime import date, datetime
from typing import TypeVar

from pydantic.alias_generators import to_camel

from mizania.imports.schemas.results import (
    DateReading,
    FileReport,
    ImportField,
    RecognizedColumn,
    RowError,
    RowErrorCode,
)
from mizania.imports.spreadsheets.cells import Cell, CellValueError, get_cell_text
from mizania.imports.spreadsheets.columns import ColumnDefinition
from mizania.imports.spreadsheets.reading import read_sheet

MAX_REPORTED_ERROR_COUNT = 200
MAX_REPORTED_TEXT_LENGTH = 60
DATE_READING_COUNT = 3

_BLANK_TEXTS = frozenset({"", "-", "--", "\u2013", "\u2014", "n/a", "null", "none", "nil"})
_FORMULA_ERROR = re.compile(r"#(N/A|[A-Z/0]+[!?]|#+)")
_TOTAL_LABEL = re.compile(r"((grand|sub)[ -]?)?totals?:?|jumla:?", re.IGNORECASE)

ValueT = TypeVar("ValueT")


class Table:
    def __init__(self, content: bytes, columns: Sequence[ColumnDefinition]) -> None:
        self.sheet = read_sheet(content, columns)
        self.error_count = 0
        self._columns = columns
        self._errors: list[RowError] = []
        self._date_readings: dict[str, DateReading] = {}

    def read_rows(self) -> Iterator["Row"]:
        """Yield the rows that hold a record, or none if the header has an error."""
        self._check_header()
        if self.error_count:
            return
        column_count = len(self.sheet.header.headings)
        for number, cells in self.sheet.rows.items():
            row = Row(self, number, cells)
            if row.is_total_or_header():
                continue
            # An unquoted delimiter, as in 12,000, moves every later value to the wrong column.
            if self.sheet.is_csv and any(row.texts[column_count:]):
                row.add_error(None, RowErrorCode.EXTRA_CELLS)
                continue
            yield row

    def add_error(
        self, row: int, field: ImportField | None, code: RowErrorCode, value: str, **details: object
    ) -> None:
        self.error_count += 1
        if self.error_count <= MAX_REPORTED_ERROR_COUNT:
            error = RowError(
                row=row,
                column=self.sheet.header.get_heading(field) if field else None,
                field=field,
                code=code,
                value=value[:MAX_REPORTED_TEXT_LENGTH],
                details={to_camel(name): str(detail) for name, detail in details.items()},
            )
            self._errors.append(error)

    def add_date_reading(self, row: int, text: str, day: date) -> None:
        if len(self._date_readings) < DATE_READING_COUNT:
            self._date_readings.setdefault(text, DateReading(row=row, text=text, date=day))

    def build_report(self) -> FileReport:
        header = self.sheet.header
        fields_by_index = {
            index: field for field, indexes in header.indexes_by_field.items() for index in indexes
        }
        return FileReport(
            columns=[
                RecognizedColumn(field=field, heading=header.headings[index])
                for index, field in sorted(fields_by_index.items())
            ],
            ignored_headings=[
                heading[:MAX_REPORTED_TEXT_LENGTH]
                for index, heading in enumerate(header.headings)
                if heading and index not in fields_by_index
            ],
            date_readings=list(self._date_readings.values()),
            error_count=self.error_count,
            errors=sorted(self._errors, key=lambda error: error.row),
        )

    def _check_header(self) -> None:
        header = self.sheet.header
        for column in self._columns:
            count = len(header.indexes_by_field.get(column.field, []))
            if count > 1:
                self.add_error(header.row_number, column.field, RowErrorCode.DUPLICATE_COLUMN, "")
            elif count == 0 and column.is_required:
                code, heading = RowErrorCode.MISSING_COLUMN, column.headings[0]
                self.add_error(header.row_number, column.field, code, "", heading=heading)


class Row:
    def __init__(self, table: Table, number: int, cells: Sequence[Cell]) -> None:
        self.number = number
        self.texts = [get_cell_text(cell) for cell in cells]
        self.has_errors = False
        self._table = table
        self._header = table.sheet.header
        self._cells = cells

    def is_total_or_header(self) -> bool:
        """A row of totals, or a header that is repeated for each printed page."""
        first_text = next(filter(None, self.texts), "")
        return bool(_TOTAL_LABEL.fullmatch(first_text)) or self.texts == self._header.headings

    def get_heading(self, field: ImportField) -> str:
        return self._header.get_heading(field) or ""

    def get_text(self, field: ImportField) -> str:
        index = self._find_index(field)
        return "" if index is None else self.texts[index]

    def is_blank(self, field: ImportField) -> bool:
        return self.get_text(field).casefold() in _BLANK_TEXTS

    def read_required(self, field: ImportField, parse: Callable[[Cell], ValueT]) -> ValueT | None:
        """Return None after adding an error."""
        if self.is_blank(field):
            self.add_error(field, RowErrorCode.MISSING_VALUE)
        return self.read_optional(field, parse)

    def read_optional(self, field: ImportField, parse: Callable[[Cell], ValueT]) -> ValueT | None:
        """Return None for a blank cell, or after adding an error."""
        index = self._find_index(field)
        if index is None or self.is_blank(field):
            return None
        text = self.texts[index]
        if _FORMULA_ERROR.fullmatch(text):
            self.add_error(field, RowErrorCode.FORMULA_ERROR)
            return None
        try:
            value = parse(self._cells[index])
        except CellValueError as error:
            self.add_error(field, error.code, **error.details)
            return None
        if isinstance(value, date):
            day = value.date() if isinstance(value, datetime) else value
            self._table.add_date_reading(self.number, text, day)
        return value

    def add_error(self, field: ImportField | None, code: RowErrorCode, **details: object) -> None:
        self.has_errors = True
        value = self.get_text(field) if field else ""
        self._table.add_error(self.number, field, code, value, **details)

    def check_unique(self, field: ImportField, key: str, row_numbers: dict[str, int]) -> None:
        """Add an error if an earlier row has `key`. `row_numbers` is shared by a file's rows."""
        first_number = row_numbers.setdefault(key, self.number)
        if first_number != self.number:
            self.add_error(field, RowErrorCode.DUPLICATE_ROW, first_row=first_number)

    def _find_index(self, field: ImportField) -> int | None:
        indexes = self._header.indexes_by_field.get(field)
        return indexes[0] if indexes and indexes[0] < len(self._cells) else None
