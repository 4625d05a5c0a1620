"""Totals of the same amounts by day, by method and so on, with each one's share."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Iterable
from datetime import date
from decimal import Decimal
from typing import TypeVar

from mizania.core.money import ZERO, sum_amounts
from mizania.core.schemas import ApiModel, Money, Percent
from mizania.finance.percentages import compute_percentage
from mizania.ledger.models import CashAccount

KeyT = TypeVar("KeyT", bound=Hashable)


class Subtotal(ApiModel):
    count: int
    amount: Money
    share_pct: Percent


class DaySubtotal(Subtotal):
    date: date


class MethodSubtotal(Subtotal):
    method: CashAccount


def sum_by_key(
    groups: Iterable[tuple[KeyT, int, Decimal]], *, required_keys: Iterable[KeyT] = ()
) -> dict[KeyT, Subtotal]:
    """Add up the counts and amounts of each key. The largest amount comes first.

    The result has each of `required_keys`, with zeros if no group has it.
    """
    counts: Counter[KeyT] = Counter()
    amounts: dict[KeyT, Decimal] = defaultdict(Decimal, dict.fromkeys(required_keys, ZERO))
    for key, count, amount in groups:
        counts[key] += count
        amounts[key] += amount
    total = sum_amounts(amounts.values())
    return {
        key: Subtotal(count=counts[key], amount=amount, share_pct=compute_percentage(amount, total))
        for key, amount in sorted(amounts.items(), key=lambda item: (-item[1], str(item[0])))
    }


def sum_by_day(groups: Iterable[tuple[date, int, Decimal]]) -> list[DaySubtotal]:
    subtotals = sum_by_key(groups)
    return [DaySubtotal(date=day, **dict(subtotals[day])) for day in sorted(subtotals)]


def sum_by_method(groups: Iterable[tuple[CashAccount, int, Decimal]]) -> list[MethodSubtotal]:
    subtotals = sum_by_key(groups, required_keys=CashAccount)
    return [MethodSubtotal(method=method, **dict(item)) for method, item in subtotals.items()]
