import codecs
import csv
import tracemalloc
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO, StringIO
from zoneinfo import ZoneInfo

import pytest

from mizania.core.exports.csv_writer import write_csv
from mizania.core.exports.document import Column, Row, Table


def write_tables(*tables):
    output = BytesIO()
    write_csv(tables, output)
    return output.getvalue()


def parse_csv(content):
    return list(csv.reader(StringIO(content.decode("utf-8-sig"), newline="")))


def export_cell(cell):
    return parse_csv(write_tables(Table([Column("Value")], [Row([cell])])))[1][0]


def test_file_is_utf8_with_byte_order_mark_and_crlf():
    content = write_tables(Table([Column("Name")], [Row(["Wanjirũ"])]))

    assert content == codecs.BOM_UTF8 + "Name\r\nWanjirũ\r\n".encode()


@pytest.mark.parametrize("text", ["=1+1", "+254712345678", "-2+3", "@SUM(A1)", "\t=1", "\r=1"])
def test_text_that_would_be_a_formula_is_prefixed(text):
    assert export_cell(text) == f"'{text}"


def test_separators_and_quotes_stay_in_one_cell():
    assert export_cell('Otieno, "Jua Kali"\nKisumu') == 'Otieno, "Jua Kali"\nKisumu'


def test_negative_amount_stays_a_number():
    assert export_cell(Decimal("-1234.5")) == "-1234.50"


def test_date_is_iso():
    assert export_cell(date(2026, 2, 3)) == "2026-02-03"


def test_instant_is_local_time_without_offset():
    instant = datetime(2026, 2, 3, 0, 30, tzinfo=ZoneInfo("Africa/Nairobi"))

    assert export_cell(instant) == "2026-02-03 00:30:00"


def test_several_tables_are_titled_and_separated():
    content = write_tables(
        Table([Column("Day")], [], title="By day"), Table([Column("User")], [], title="By user")
    )

    assert parse_csv(content) == [["By day"], ["Day"], [], ["By user"], ["User"]]


def test_rows_are_not_kept_in_memory(tmp_path):
    rows = (Row([f"{index:0500}"]) for index in range(20_000))

    tracemalloc.start()
    with (tmp_path / "ten-megabytes.csv").open("wb") as output:
        write_csv([Table([Column("Value")], rows)], output)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 1_000_000
