from collections.abc import Sequence
from decimal import Decimal

from mizania.finance.schemas.books import BookCheck, BookCheckKind, BookDifference

MAX_LISTED_DIFFERENCES = 100


def build_check(
    kind: BookCheckKind,
    *,
    expected: Decimal,
    actual: Decimal,
    differences: Sequence[BookDifference],
) -> BookCheck:
    return BookCheck(
        kind=kind,
        expected=expected,
        actual=actual,
        difference_count=len(differences),
        differences=list(differences[:MAX_LISTED_DIFFERENCES]),
    )
