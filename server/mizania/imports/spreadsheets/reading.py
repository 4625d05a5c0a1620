"""Turns an uploaded CSV, XLSX or XLS file into a header and rows of cells."""

import csv
import re
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from zipfile import BadZipFile, ZipFile

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook, CellError
from python_calamine import SheetVisibleEnum as Visibility

from mizania.imports.errors import (
    HeaderNotFoundError,
    MalformedCsvError,
    SeveralSheetsError,
    SpreadsheetTooLargeError,
    TooManyRowsError,
    UnreadableSpreadsheetError,
    WorkbookTooLargeError,
)
from mizania.imports.spreadsheets.cells import Cell
from mizania.imports.spreadsheets.columns import ColumnDefinition, Header, count_fields, find_header

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 100_000
MAX_EXPANDED_BYTES = 100 * 1024 * 1024
# Calamine allocates every cell between the first and the last one that has a value.
MAX_GRID_CELL_COUNT = 10_000_000

_XLSX_SIGNATURE = b"PK\x03\x04"
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t|"
# The position of a cell element that has content, such as <c r="AB12" t="s">.
_CELL_POSITION = re.compile(
    rb"""<(?:\w+:)?c\s[^<>]{0,200}?\br=["']([A-Za-z]{1,7})(\d{1,10})["'][^<>]{0,200}(?<!/)>"""
)


@dataclass(frozen=True)
class Sheet:
    header: Header
    title_rows: list[Sequence[Cell]]
    # The rows under the header that are not empty, by row number.
    rows: dict[int, Sequence[Cell]]
    is_csv: bool


def read_sheet(content: bytes, columns: Sequence[ColumnDefinition]) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetTooLargeError(f"file is larger than {MAX_FILE_BYTES} bytes")
    if content.startswith((_XLSX_SIGNATURE, _XLS_SIGNATURE)):
        return _read_workbook(content, columns)
    return _read_csv(content, columns)


def _read_csv(content: bytes, columns: Sequence[ColumnDefinition]) -> Sheet:
    """The delimiter is the one under which the header names the most fields."""
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if decoded is None:
        raise UnreadableSpreadsheetError(f"file is not a workbook, nor text in one of {_ENCODINGS}")
    text = str(decoded)
    headers = {
        delimiter: header
        for delimiter in _DELIMITERS
        if (header := find_header(_split_csv(text, delimiter, is_strict=False), columns))
    }
    if not headers:
        raise HeaderNotFoundError("none of the file's top rows has the expected headings")
    delimiter = max(headers, key=lambda candidate: count_fields(headers[candidate]))
    rows = _split_csv(text, delimiter, is_strict=True)
    return _collect_rows(headers[delimiter], rows, is_csv=True)


def _split_csv(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    lines = StringIO(text, newline="")
    row_number = 1
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict):
            yield row
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(f"row {row_number}: {error}", row=row_number) from None


def _read_workbook(content: bytes, columns: Sequence[ColumnDefinition]) -> Sheet:
    try:
        if content.startswith(_XLSX_SIGNATURE):
            _check_expanded_size(content)
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        headers = {
            sheet.name: header
            for sheet in workbook.sheets_metadata
            if sheet.visible == Visibility.Visible
            if (header := find_header(_list_rows(workbook, sheet.name), columns))
        }
        name = _choose_sheet_name(headers, columns)
        return _collect_rows(headers[name], _list_rows(workbook, name), is_csv=False)
    except (CalamineError, BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        raise UnreadableSpreadsheetError(f"workbook is damaged or encrypted: {error}") from None


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise UnreadableSpreadsheetError("archive is not an XLSX workbook")
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise WorkbookTooLargeError(f"workbook expands to over {MAX_EXPANDED_BYTES} bytes")
        for member in archive.infolist():
            # With a size, decompression stops there even if the archive understates it.
            with archive.open(member) as file:
                xml = file.read(member.file_size + 1)
            if _count_grid_cells(xml) > MAX_GRID_CELL_COUNT:
                raise WorkbookTooLargeError(f"a sheet spans over {MAX_GRID_CELL_COUNT} cells")


def _count_grid_cells(xml: bytes) -> int:
    column_names = set()
    row_count = 0
    for position in _CELL_POSITION.finditer(xml):
        column_names.add(position[1].upper())
        row_count = max(row_count, int(position[2]))
    return row_count * max(map(_get_column_number, column_names), default=0)


def _get_column_number(column_name: bytes) -> int:
    """A is 1, and AA is 27."""
    number = 0
    for letter in column_name:
        number = number * 26 + letter - ord("A") + 1
    return number


def _choose_sheet_name(headers: dict[str, Header], columns: Sequence[ColumnDefinition]) -> str:
    if not headers:
        raise HeaderNotFoundError("no visible sheet has the expected headings in its top rows")
    names = [name for name, header in headers.items() if not header.list_missing_fields(columns)]
    if len(names) > 1:
        raise SeveralSheetsError(f"sheets {names} all have the headings", names=", ".join(names))
    return names[0] if names else max(headers, key=lambda name: count_fields(headers[name]))


def _list_rows(workbook: CalamineWorkbook, sheet_name: str) -> Iterator[list[Cell]]:
    sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
    if sheet.end is None:
        return
    for row in sheet.iter_rows(preserve_errors=True):
        yield [cell.value if isinstance(cell, CellError) else cell for cell in row]


def _collect_rows(header: Header, rows: Iterable[Sequence[Cell]], *, is_csv: bool) -> Sheet:
    sheet = Sheet(header, title_rows=[], rows={}, is_csv=is_csv)
    for row_number, cells in enumerate(rows, start=1):
        if row_number < header.row_number:
            sheet.title_rows.append(cells)
        elif row_number > header.row_number and any(str(cell).strip() for cell in cells):
            sheet.rows[row_number] = cells
        if len(sheet.rows) > MAX_ROW_COUNT:
            raise TooManyRowsError(
                f"file has more than {MAX_ROW_COUNT} rows", max_row_count=MAX_ROW_COUNT
            )
    return sheet
