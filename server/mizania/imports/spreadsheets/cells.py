"""Reads text, identifiers and amounts from cells as people and spreadsheets write them."""

import re
import unicodedata
from datetime import date, time, timedelta
from decimal import ROUND_HALF_UP, Decimal

from pydantic import TypeAdapter, ValidationError

from mizania.core.phone import normalize_phone
from mizania.core.references import NationalId, normalize_reference
from mizania.core.schemas import MAX_AMOUNT
from mizania.imports.schemas.results import RowErrorCode

Cell = str | int | float | date | time | timedelta

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 200
MAX_REFERENCE_LENGTH = 30

_CENT = Decimal("0.01")
_NATIONAL_ID = TypeAdapter[str](NationalId)

_WHITESPACE = re.compile(r"[\s\x00-\x1f\x7f]+")
_INVISIBLE = re.compile("[\u200b-\u200f\u202a-\u202e\ufeff]")
# The two ways to make a spreadsheet keep digits as text: '0712 and ="0712".
_FORCED_TEXT = re.compile(r"'(?=[\d+=@-])(.*)|=\"(.*)\"")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
_FORMATTED_INTEGER = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?")

_AMOUNT_DECORATION = re.compile(r"(kes|k?shs?)\.?|/[=-]$|[ '\u2019]", re.IGNORECASE)
_NEGATIVE_AMOUNT = re.compile(r"[-\u2212](.+)|\((.+)\)|(.+)-")
_AMBIGUOUS_AMOUNT = re.compile(r"[1-9]\d{0,2}\.\d{3}")
_DECIMAL_POINT_AMOUNT = re.compile(r"(\d{1,15}|[1-9]\d{0,2}(,\d{2,3}){0,3},\d{3})(\.\d+)?")
_DECIMAL_COMMA_AMOUNT = re.compile(r"(\d{1,15}|[1-9]\d{0,2}(\.\d{3}){1,4})(,\d{1,2})?")


class CellValueError(Exception):
    def __init__(self, code: RowErrorCode, **details: object) -> None:
        super().__init__(code)
        self.code = code
        self.details = details


def get_cell_text(cell: Cell) -> str:
    """Return `cell` on one line, with single spaces. A whole number has no decimals."""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    text = unicodedata.normalize("NFKC", _INVISIBLE.sub("", str(cell)))
    text = _WHITESPACE.sub(" ", text).strip()
    forced_text = _FORCED_TEXT.fullmatch(text)
    return forced_text[1] or forced_text[2] if forced_text else text


def normalize_name(name: str) -> str:
    """Return the form in which names of branches, products and people are compared."""
    return get_cell_text(name).casefold().replace("\u2019", "'")


def parse_name(cell: Cell) -> str:
    return _limit_length(get_cell_text(cell), MAX_NAME_LENGTH)


def parse_text(cell: Cell) -> str:
    return _limit_length(get_cell_text(cell), MAX_TEXT_LENGTH)


def parse_phone(cell: Cell) -> str:
    phone = normalize_phone(_parse_identifier(cell))
    if phone is None:
        raise CellValueError(RowErrorCode.INVALID_PHONE)
    return phone


def parse_national_id(cell: Cell) -> str:
    try:
        return _NATIONAL_ID.validate_python(_parse_identifier(cell))
    except ValidationError:
        raise CellValueError(RowErrorCode.INVALID_NATIONAL_ID) from None


def parse_reference(cell: Cell) -> str:
    """Return an account or receipt number as it is spelled."""
    reference = _limit_length(_parse_identifier(cell), MAX_REFERENCE_LENGTH)
    # A spreadsheet turns an account number such as 12-2025 into a date.
    if isinstance(cell, date | time) or not normalize_reference(reference):
        raise CellValueError(RowErrorCode.INVALID_REFERENCE)
    return reference


def parse_amount(cell: Cell) -> Decimal:
    amount = parse_signed_amount(cell)
    if amount < 0:
        raise CellValueError(RowErrorCode.AMOUNT_OUT_OF_RANGE, max_amount=MAX_AMOUNT)
    return amount


def parse_signed_amount(cell: Cell) -> Decimal:
    """Round to cents, as a spreadsheet does when it displays the result of a formula."""
    amount = Decimal(str(cell)) if type(cell) is float else _parse_amount_text(get_cell_text(cell))
    if not amount.is_finite() or abs(amount) > MAX_AMOUNT:
        raise CellValueError(RowErrorCode.AMOUNT_OUT_OF_RANGE, max_amount=MAX_AMOUNT)
    return amount.quantize(_CENT, ROUND_HALF_UP)


def is_scientific_notation(text: str) -> bool:
    return bool(_SCIENTIFIC_NOTATION.fullmatch(text))


def _parse_amount_text(text: str) -> Decimal:
    _check_digits_are_intact(text)
    text = _AMOUNT_DECORATION.sub("", text).removeprefix("+")
    if negative := _NEGATIVE_AMOUNT.fullmatch(text):
        return -_parse_unsigned_amount(negative[1] or negative[2] or negative[3])
    return _parse_unsigned_amount(text)


def _parse_unsigned_amount(text: str) -> Decimal:
    if _AMBIGUOUS_AMOUNT.fullmatch(text):
        raise CellValueError(RowErrorCode.AMBIGUOUS_AMOUNT)
    if _DECIMAL_POINT_AMOUNT.fullmatch(text):
        return Decimal(text.replace(",", ""))
    if _DECIMAL_COMMA_AMOUNT.fullmatch(text):
        return Decimal(text.replace(".", "").replace(",", "."))
    raise CellValueError(RowErrorCode.INVALID_AMOUNT)


def _parse_identifier(cell: Cell) -> str:
    """Undo the number format of a column of IDs or phones: `90,000,011.00`."""
    text = get_cell_text(cell)
    _check_digits_are_intact(text)
    integer = _FORMATTED_INTEGER.fullmatch(text)
    return integer[1].replace(",", "") if integer else text


def _check_digits_are_intact(text: str) -> None:
    if is_scientific_notation(text):
        raise CellValueError(RowErrorCode.SCIENTIFIC_NOTATION)


def _limit_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellValueError(RowErrorCode.TOO_LONG, max_length=max_length)
    return text
