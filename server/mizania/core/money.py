"""Arithmetic and display of `Decimal` amounts."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal(0)


def round_to_unit(amount: Decimal) -> Decimal:
    """Round half up to a whole currency unit."""
    return amount.to_integral_value(ROUND_HALF_UP)


def apply_percentage(amount: Decimal, percentage: Decimal) -> Decimal:
    return amount * percentage / 100


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO)


def format_amount(amount: Decimal) -> str:
    """Format for people: `15,600`, with cents only when they are not zero."""
    return f"{amount:,.2f}".removesuffix(".00")
