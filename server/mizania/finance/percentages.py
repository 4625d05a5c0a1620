from decimal import ROUND_HALF_UP, Decimal

from mizania.core.money import ZERO


def compute_percentage(part: Decimal, whole: Decimal) -> Decimal:
    """Return `part` as a percentage of `whole` to two decimals, or 0 if `whole` is 0."""
    return (part * 100 / whole).quantize(Decimal("0.01"), ROUND_HALF_UP) if whole else ZERO
