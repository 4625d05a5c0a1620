"""A4 documents with a title block, tables, a running header and page numbers."""

from collections.abc import Mapping, Sequence
from functools import partial
from itertools import islice
from threading import Lock
from typing import IO

from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    KeepTogether,
    PageTemplate,
    Spacer,
)
from reportlab.platypus import Table as PdfTable

from mizania.core.errors import InvalidInputError
from mizania.core.exports.document import Cell, Document, Row, Table
from mizania.core.exports.pdf_style import (
    BODY_STYLE,
    BOLD_STYLE,
    BORDER_COLOR,
    FIGURE_STYLE,
    INSTITUTION_STYLE,
    LABEL_STYLE,
    MUTED_COLOR,
    REGULAR_FONT,
    SECTION_STYLE,
    TINT_COLOR,
    TITLE_STYLE,
    create_paragraph,
    format_cell,
)
from mizania.core.exports.pdf_table import build_pdf_table

MAX_PDF_ROW_COUNT = 3000

_SIDE_MARGIN = 16 * mm
_VERTICAL_MARGIN = 20 * mm
_FOOTER_BASELINE = 11 * mm
_SECTION_SPACING = 16
# A section title needs this much room under it, or it moves to the next page.
_MIN_SECTION_HEIGHT = 80

# ReportLab reads a registered font through one shared file position.
_font_lock = Lock()


class PdfTooLongError(InvalidInputError):
    code = "pdf_too_long"


class _NumberedCanvas(Canvas):
    """Draws "Page 1 of 3" as a form that is defined on saving, when the count is known."""

    page_number_x: float

    def draw_page_number(self, x: float) -> None:
        self.page_number_x = x
        self.doForm(f"page_number_{self.getPageNumber()}")

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for number in range(1, page_count + 1):
            self.beginForm(f"page_number_{number}")
            self.setFont(REGULAR_FONT, LABEL_STYLE.fontSize)
            self.setFillColor(MUTED_COLOR)
            text = f"Page {number} of {page_count}"
            self.drawRightString(self.page_number_x, _FOOTER_BASELINE, text)
            self.endForm()
        super().save()


def write_pdf(document: Document, output: IO[bytes]) -> None:
    """Write `document`, or raise `PdfTooLongError` before any layout work."""
    rows_by_table = _read_rows(document.tables)
    page_size = landscape(A4) if document.is_landscape else A4
    width, height = page_size[0] - 2 * _SIDE_MARGIN, page_size[1] - 2 * _VERTICAL_MARGIN
    frame = Frame(
        _SIDE_MARGIN,
        _VERTICAL_MARGIN,
        width,
        height,
        leftPadding=0,
        rightPadding=0,
        topPadding=0,
        bottomPadding=0,
    )
    template = BaseDocTemplate(
        output,
        pagesize=page_size,
        pageTemplates=[PageTemplate(frames=[frame], onPage=partial(_draw_margins, document))],
        title=document.title,
        author=document.institution_name,
        creator="Mizania",
        initialFontName=REGULAR_FONT,
    )
    with _font_lock:
        template.build(_build_content(document, rows_by_table, width), canvasmaker=_NumberedCanvas)


def _read_rows(tables: Sequence[Table]) -> list[list[Row]]:
    rows_by_table = [list(islice(table.rows, MAX_PDF_ROW_COUNT + 1)) for table in tables]
    if sum(map(len, rows_by_table)) > MAX_PDF_ROW_COUNT:
        raise PdfTooLongError(
            f"PDF would exceed {MAX_PDF_ROW_COUNT} rows; use format=csv or a shorter period",
            max_row_count=MAX_PDF_ROW_COUNT,
        )
    return rows_by_table


def _build_content(
    document: Document, rows_by_table: Sequence[Sequence[Row]], width: float
) -> list[Flowable]:
    content: list[Flowable] = [
        create_paragraph(document.institution_name, INSTITUTION_STYLE),
        create_paragraph(document.title, TITLE_STYLE),
    ]
    if document.details:
        content.append(_build_details(document.details, width))
    if document.figures:
        content += [Spacer(0, 8), _build_figures(document.figures, width)]
    for table, rows in zip(document.tables, rows_by_table, strict=True):
        content += [Spacer(0, _SECTION_SPACING), CondPageBreak(_MIN_SECTION_HEIGHT)]
        if table.title:
            content.append(create_paragraph(table.title, SECTION_STYLE))
        content.append(build_pdf_table(table.columns, rows, width))
    if document.basis:
        basis: list[Flowable] = [
            create_paragraph("Basis of preparation", BOLD_STYLE),
            create_paragraph(document.basis, LABEL_STYLE),
        ]
        content += [Spacer(0, _SECTION_SPACING), KeepTogether(basis)]
    return content


def _build_details(details: Mapping[str, Cell], width: float) -> PdfTable:
    column_count = 4 if len(details) == 4 else 3
    cells = _build_labelled_values(details, BODY_STYLE)
    cells += [[]] * (-len(cells) % column_count)
    rows = [cells[start : start + column_count] for start in range(0, len(cells), column_count)]
    return PdfTable(
        rows,
        [width / column_count] * column_count,
        style=[
            ("LINEABOVE", (0, 0), (-1, 0), 0.6, BORDER_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, 0), 9),
        ],
    )


def _build_figures(figures: Mapping[str, Cell], width: float) -> PdfTable:
    return PdfTable(
        [_build_labelled_values(figures, FIGURE_STYLE)],
        [width / len(figures)] * len(figures),
        cornerRadii=[6] * 4,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), TINT_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 12),
            ("TOPPADDING", (0, 0), (-1, -1), 10),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 8),
        ],
    )


def _build_labelled_values(
    values: Mapping[str, Cell], style: ParagraphStyle
) -> list[list[Flowable]]:
    return [
        [create_paragraph(label, LABEL_STYLE), create_paragraph(value, style)]
        for label, value in values.items()
    ]


def _draw_margins(document: Document, canvas: _NumberedCanvas, template: BaseDocTemplate) -> None:
    page_width, page_height = template.pagesize
    if canvas.getPageNumber() > 1:
        parts = [document.institution_name, document.title, *document.details.values()]
        header = create_paragraph(" · ".join(map(format_cell, parts)), LABEL_STYLE)
        header.wrapOn(canvas, page_width - 2 * _SIDE_MARGIN, _VERTICAL_MARGIN)
        header.drawOn(canvas, _SIDE_MARGIN, page_height - _VERTICAL_MARGIN + 8)
    canvas.saveState()
    canvas.setFont(REGULAR_FONT, LABEL_STYLE.fontSize)
    canvas.setFillColor(MUTED_COLOR)
    footer = f"Generated by Mizania on {format_cell(document.generated_at)}"
    canvas.drawString(_SIDE_MARGIN, _FOOTER_BASELINE, footer)
    canvas.draw_page_number(page_width - _SIDE_MARGIN)
    canvas.restoreState()
