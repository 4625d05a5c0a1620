"""Fonts, colors and text styles of PDF documents."""

from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from mizania.core.exports.document import Cell, format_date

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"

for _font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(_font_name, str(Path(__file__).parent / "fonts" / f"{_font_name}.ttf")))

PRIMARY_COLOR = HexColor("#0B5D52")
TINT_COLOR = HexColor("#EDF5F3")
TEXT_COLOR = HexColor("#0F172A")
MUTED_COLOR = HexColor("#5A6779")
BORDER_COLOR = HexColor("#DDE1EA")

BODY_STYLE = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=8.5, leading=11.5, textColor=TEXT_COLOR
)
BOLD_STYLE = ParagraphStyle("bold", BODY_STYLE, fontName=BOLD_FONT)
LABEL_STYLE = ParagraphStyle("label", BODY_STYLE, fontSize=7.5, leading=11, textColor=MUTED_COLOR)
FIGURE_STYLE = ParagraphStyle("figure", BOLD_STYLE, fontSize=11.5, leading=16)
INSTITUTION_STYLE = ParagraphStyle(
    "institution", BOLD_STYLE, fontSize=12, leading=16, textColor=PRIMARY_COLOR
)
TITLE_STYLE = ParagraphStyle("title", BOLD_STYLE, fontSize=21, leading=28, spaceAfter=10)
SECTION_STYLE = ParagraphStyle("section", BOLD_STYLE, fontSize=11, leading=15, spaceAfter=6)


def format_cell(cell: Cell) -> str:
    """Format for print. A negative amount is in parentheses, as accountants write it."""
    match cell:
        case None:
            return ""
        case str():
            return " ".join(cell.split())
        case Decimal():
            return f"({-cell:,.2f})" if cell < 0 else f"{cell:z,.2f}"
        case datetime():
            return f"{format_date(cell)}, {cell:%H:%M}"
        case date():
            return format_date(cell)
        case int():
            return f"{cell:,}"


def create_paragraph(cell: Cell, style: ParagraphStyle) -> Paragraph:
    """Return wrapping text. It is escaped because `Paragraph` interprets markup."""
    return Paragraph(escape(format_cell(cell)), style)
