"""Import files of any size, for benchmarks. Loan number `n` belongs to client number `n`."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from io import StringIO

_FIRST_NATIONAL_ID = 70_000_000


def build_client_file(row_count: int, *, branch_name: str) -> bytes:
    rows = (
        [f"Member {index}", _FIRST_NATIONAL_ID + index, f"07{index:08d}", branch_name, 100_000]
        for index in range(row_count)
    )
    return _write_csv(["Full name", "National ID", "Phone", "Branch", "Credit limit"], rows)


def build_loan_file(row_count: int, *, product_name: str, cutover_on: date) -> bytes:
    """Loans of 3 to 12 installments, disbursed in the 90 days before `cutover_on`."""
    rows = (
        [
            f"OLD-{index:06d}",
            _FIRST_NATIONAL_ID + index,
            product_name,
            10_000 + index % 50 * 1000,
            3 + index % 10,
            f"{cutover_on - timedelta(days=index % 90):%d/%m/%Y}",
            index % 5 * 2000,
        ]
        for index in range(row_count)
    )
    headings = ["Account no", "National ID", "Product", "Principal", "Term", "Disbursed on", "Paid"]
    return _write_csv(headings, rows)


def _write_csv(headings: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([headings, *rows])
    return output.getvalue().encode()
