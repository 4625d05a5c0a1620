"""Lays out a `Table` for a PDF, with its header repeated on every page."""

from collections.abc import Sequence
from itertools import compress
from typing import Any

from reportlab.lib.colors import white
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import LongTable, Paragraph

from mizania.core.exports.document import Cell, Column, Row, RowStyle
from mizania.core.exports.pdf_style import (
    BODY_STYLE,
    BOLD_FONT,
    BOLD_STYLE,
    BORDER_COLOR,
    MUTED_COLOR,
    PRIMARY_COLOR,
    REGULAR_FONT,
    TEXT_COLOR,
    TINT_COLOR,
    create_paragraph,
    format_cell,
)

_HORIZONTAL_PADDING = 6
_HEADER_STYLE = ParagraphStyle("header", BOLD_STYLE, textColor=white)


def build_pdf_table(columns: Sequence[Column], rows: Sequence[Row], width: float) -> LongTable:
    is_printed = [column.is_printed for column in columns]
    columns = list(compress(columns, is_printed))
    rows = [Row(list(compress(row.cells, is_printed)), row.style) for row in rows]
    widths = _compute_column_widths(columns, rows, width)

    def build_cells(cells: Sequence[Cell], style: ParagraphStyle) -> list[str | Paragraph]:
        return [
            _build_cell(cell, column, column_width, style)
            for cell, column, column_width in zip(cells, columns, widths, strict=True)
        ]

    content = [build_cells([column.title for column in columns], _HEADER_STYLE)]
    commands = _list_table_commands(columns)
    for index, row in enumerate(rows, start=1):
        is_body = row.style is RowStyle.BODY
        content.append(build_cells(row.cells, BODY_STYLE if is_body else BOLD_STYLE))
        commands += _list_row_commands(row.style, index)
    return LongTable(content, widths, style=commands, repeatRows=1, splitInRow=1)


def _compute_column_widths(
    columns: Sequence[Column], rows: Sequence[Row], width: float
) -> list[float]:
    """Divide `width` as the columns ask, widening any that would break an amount, date or word."""
    total_weight = sum(column.width for column in columns)
    minimums = [
        min(_measure_unbreakable([column.title, *(row.cells[index] for row in rows)]), width / 4)
        for index, column in enumerate(columns)
    ]
    spare_width = width - sum(minimums)
    if spare_width <= 0:
        return [minimum * width / sum(minimums) for minimum in minimums]
    extras = [
        max(width * column.width / total_weight - minimum, 0)
        for column, minimum in zip(columns, minimums, strict=True)
    ]
    return [
        minimum + spare_width * extra / sum(extras)
        for minimum, extra in zip(minimums, extras, strict=True)
    ]


def _measure_unbreakable(cells: Sequence[Cell]) -> float:
    """Return the width of the widest word or value, with padding and a point to spare."""
    texts = {
        text
        for cell in cells
        for text in (cell.split() if isinstance(cell, str) else [format_cell(cell)])
    }
    widest = max((stringWidth(text, BOLD_FONT, BOLD_STYLE.fontSize) for text in texts), default=0)
    return widest + 2 * _HORIZONTAL_PADDING + 1


def _build_cell(cell: Cell, column: Column, width: float, style: ParagraphStyle) -> str | Paragraph:
    """Return a plain string when it fits, because a `Paragraph` is much slower to lay out."""
    text = format_cell(cell)
    if stringWidth(text, style.fontName, style.fontSize) <= width - 2 * _HORIZONTAL_PADDING:
        return text
    cell_style = ParagraphStyle("cell", style, alignment=TA_RIGHT if column.is_numeric else TA_LEFT)
    return create_paragraph(text, cell_style)


def _list_table_commands(columns: Sequence[Column]) -> list[Any]:
    every_cell, header = ((0, 0), (-1, -1)), ((0, 0), (-1, 0))
    return [
        ("FONT", *every_cell, REGULAR_FONT, BODY_STYLE.fontSize, BODY_STYLE.leading),
        ("TEXTCOLOR", *every_cell, TEXT_COLOR),
        ("VALIGN", *every_cell, "TOP"),
        ("TOPPADDING", *every_cell, 4.5),
        ("BOTTOMPADDING", *every_cell, 3.5),
        ("LINEBELOW", (0, 1), (-1, -1), 0.4, BORDER_COLOR),
        ("FONTNAME", *header, BOLD_FONT),
        ("TEXTCOLOR", *header, white),
        ("BACKGROUND", *header, PRIMARY_COLOR),
        *[
            ("ALIGN", (index, 0), (index, -1), "RIGHT")
            for index, column in enumerate(columns)
            if column.is_numeric
        ],
    ]


def _list_row_commands(style: RowStyle, index: int) -> list[Any]:
    row = ((0, index), (-1, index))
    bold = ("FONTNAME", *row, BOLD_FONT)
    match style:
        case RowStyle.BODY:
            return []
        case RowStyle.HEADING:
            return [bold, ("TEXTCOLOR", *row, PRIMARY_COLOR), ("TOPPADDING", *row, 13)]
        case RowStyle.SUBTOTAL:
            return [bold, ("LINEABOVE", *row, 0.6, MUTED_COLOR)]
        case RowStyle.TOTAL:
            return [
                bold,
                ("BACKGROUND", *row, TINT_COLOR),
                ("TOPPADDING", *row, 6.5),
                ("BOTTOMPADDING", *row, 5.5),
                ("LINEABOVE", *row, 0.6, TEXT_COLOR),
                ("LINEBELOW", *row, 1.2, TEXT_COLOR),
            ]
