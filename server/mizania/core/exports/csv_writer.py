"""CSV that Excel opens correctly, written one row at a time."""

import csv
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO

from mizania.core.exports.document import Cell, Table

_FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_csv(tables: Sequence[Table], output: IO[bytes]) -> None:
    """Write each table under its header. Several tables are each preceded by their title."""
    # Without the byte order mark, Excel reads UTF-8 in the system's legacy encoding.
    text_output = TextIOWrapper(output, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_output, dialect=csv.excel)
    for index, table in enumerate(tables):
        if index > 0:
            writer.writerow([])
        if len(tables) > 1:
            writer.writerow([_format_cell(table.title)])
        writer.writerow(_format_cell(column.title) for column in table.columns)
        writer.writerows(map(_format_cell, row.cells) for row in table.rows)
    text_output.detach()


def _format_cell(cell: Cell) -> Cell:
    if isinstance(cell, str):
        # A spreadsheet reads a cell that starts with an apostrophe as text.
        return f"'{cell}" if cell.lstrip().startswith(_FORMULA_PREFIXES) else cell
    if isinstance(cell, Decimal):
        return f"{cell:z.2f}"
    if isinstance(cell, datetime):
        return f"{cell:%Y-%m-%d %H:%M:%S}"
    return cell
