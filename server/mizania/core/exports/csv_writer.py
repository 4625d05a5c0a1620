"""CSV that Excel opens correctly, written a chunk of rows at a time."""

import csv
from codecs import BOM_UTF8
from collections.abc import Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from io import StringIO
from typing import IO

from mizania.core.exports.document import Cell, Table

_CHUNK_LENGTH = 64 * 1024
_FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(tables: Sequence[Table], output: IO[bytes]) -> None:
    output.writelines(iterate_csv_chunks(tables))


def iterate_csv_chunks(tables: Sequence[Table]) -> Iterator[bytes]:
    # Without the byte order mark, Excel reads UTF-8 in the system's legacy encoding.
    yield BOM_UTF8
    buffer = StringIO()
    writer = csv.writer(buffer, dialect=csv.excel)
    for row in _iterate_rows(tables):
        writer.writerow(map(_format_cell, row))
        if buffer.tell() >= _CHUNK_LENGTH:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _iterate_rows(tables: Sequence[Table]) -> Iterator[Sequence[Cell]]:
    """Yield each table under its header. Several tables are each preceded by their title."""
    for index, table in enumerate(tables):
        if index > 0:
            yield []
        if len(tables) > 1:
            yield [table.title]
        yield [column.title for column in table.columns]
        yield from (row.cells for row in table.rows)


def _format_cell(cell: Cell) -> Cell:
    if isinstance(cell, str):
        # A spreadsheet reads a cell that starts with an apostrophe as text.
        return f"'{cell}" if cell.lstrip().startswith(_FORMULA_PREFIXES) else cell
    if isinstance(cell, Decimal):
        return f"{cell:z.2f}"
    if isinstance(cell, datetime):
        return f"{cell:%Y-%m-%d %H:%M:%S}"
    return cell
