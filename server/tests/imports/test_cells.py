from datetime import date, datetime
from decimal import Decimal

import pytest

from mizania.imports.spreadsheets.cells import (
    CellValueError,
    parse_amount,
    parse_national_id,
    parse_phone,
    parse_reference,
)
from mizania.imports.spreadsheets.dates import parse_date, parse_datetime


@pytest.mark.parametrize(
    "cell",
    ["12500.5", "12,500.50", "12 500,50", "12.500,50", "KES 12,500.50", "Ksh.12500.50/=", 12500.5],
)
def test_amount_spellings_are_equal(cell):
    assert parse_amount(cell) == Decimal("12500.50")


def test_comma_before_three_digits_separates_thousands():
    assert parse_amount("12,000") == 12_000


def test_formula_result_is_rounded_to_cents():
    assert parse_amount(13_000 / 3) == Decimal("4333.33")


@pytest.mark.parametrize(
    "cell",
    [
        "03/02/2026",
        "3.2.26",
        "2026-02-03",
        "03-Feb-2026",
        "3rd February 2026",
        "Tuesday, February 3, 2026",
        "03/02/2026 00:00:00",
        "20260203",
        46056.0,
        date(2026, 2, 3),
    ],
)
def test_date_spellings_are_equal(cell, clock):
    assert parse_date(cell) == date(2026, 2, 3)


def test_two_digit_year_is_never_a_later_year(clock):
    assert parse_date("25/03/65") == date(1965, 3, 25)


def test_time_of_day_is_kept():
    assert parse_datetime("15/03/2026 2:05 PM") == datetime.fromisoformat("2026-03-15T14:05")


@pytest.mark.parametrize("cell", ["0711 000 111", "711000111", 254711000111.0, "'+254711000111"])
def test_phone_spellings_are_equal(cell):
    assert parse_phone(cell) == "+254711000111"


@pytest.mark.parametrize("cell", [12345678.0, "12345678.0", "12,345,678", '="12345678"'])
def test_national_id_stored_as_a_number_is_its_digits(cell):
    assert parse_national_id(cell) == "12345678"


@pytest.mark.parametrize(
    ("parse", "cell", "expected_code"),
    [
        (parse_amount, "12.000", "ambiguous_amount"),
        (parse_amount, "12k", "invalid_amount"),
        (parse_amount, "(500)", "amount_out_of_range"),
        (parse_amount, 1e30, "amount_out_of_range"),
        (parse_phone, "2.547E+11", "scientific_notation"),
        (parse_phone, "0711", "invalid_phone"),
        (parse_date, "03/25/1988", "month_first_date"),
        (parse_date, "31/02/2026", "invalid_date"),
        (parse_date, "1988", "invalid_date"),
        (parse_reference, date(2025, 12, 1), "invalid_reference"),
    ],
)
def test_ambiguous_or_damaged_cell_names_its_cause(parse, cell, expected_code):
    with pytest.raises(CellValueError) as raised:
        parse(cell)

    assert raised.value.code == expected_code
