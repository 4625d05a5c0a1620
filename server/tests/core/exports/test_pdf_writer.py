from datetime import UTC, datetime
from decimal import Decimal
from io import BytesIO
from itertools import repeat

import pytest
from pypdf import PdfReader

from mizania.core.exports.document import Column, Document, Row, Table
from mizania.core.exports.pdf_writer import PdfTooLongError, write_pdf

COLUMNS = (Column("Payer"), Column("Amount", is_numeric=True))
MARKUP = "<b>A & B</b>"


def render_pages(rows, *, institution_name="Test Credit", columns=COLUMNS):
    document = Document(
        institution_name=institution_name,
        title="Collections",
        details={"Period": "February 2026", "Branch": "Thika"},
        tables=[Table(columns, rows)],
        generated_at=datetime(2026, 2, 10, 9, tzinfo=UTC),
        basis="Interest is income when received.",
    )
    output = BytesIO()
    write_pdf(document, output)
    return [page.extract_text() for page in PdfReader(output).pages]


@pytest.mark.parametrize("expected", ["Test Credit", "February 2026", "Thika", "Payer"])
def test_every_page_identifies_the_document_and_its_columns(expected):
    pages = render_pages([Row(["Otieno", Decimal(1)])] * 80)

    assert [expected in page for page in pages] == [True, True, True]


def test_pages_are_numbered_out_of_the_page_count():
    pages = render_pages([Row(["Otieno", Decimal(1)])] * 80)

    assert "Page 2 of 3" in pages[1]


def test_basis_is_printed():
    assert "Interest is income when received." in render_pages([])[0]


def test_kikuyu_letters_are_printed():
    assert "Wanjirũ Mũthonĩ" in render_pages([Row(["Wanjirũ Mũthonĩ", None])])[0]


def test_negative_amount_is_in_parentheses():
    assert "(1,234.50)" in render_pages([Row(["Otieno", Decimal("-1234.5")])])[0]


def test_markup_in_a_heading_is_printed_as_text():
    assert MARKUP in render_pages([], institution_name=MARKUP)[0]


def test_markup_in_a_wrapped_cell_is_printed_as_text():
    assert MARKUP in render_pages([Row([MARKUP + " long" * 40, None])])[0]


def test_cell_taller_than_a_page_continues_on_the_next():
    pages = render_pages([Row(["word " * 1000 + "last", None])])

    assert "last" in pages[-1]


def test_endless_table_is_refused_without_being_read_to_its_end():
    with pytest.raises(PdfTooLongError, match="format=csv"):
        render_pages(repeat(Row(["Otieno", Decimal(1)])))


def test_narrow_column_widens_so_that_an_amount_is_not_broken():
    columns = [Column("Payer", 100), Column("Amount", 1, is_numeric=True)]

    [page] = render_pages([Row(["Otieno", Decimal("123456789.50")])], columns=columns)

    assert "123,456,789.50" in page
