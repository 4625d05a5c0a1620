"""Layout of the general ledger: every line, by account, with a running balance."""

from collections.abc import Callable, Iterable, Iterator
from datetime import date
from itertools import chain
from uuid import UUID

from mizania.core.exports.document import Cell, Column, Row, RowStyle, Table
from mizania.core.money import ZERO
from mizania.ledger.models import EntryKind
from mizania.reports.documents.common import (
    CASH_BASIS,
    ReportContent,
    describe_books,
    describe_period,
)
from mizania.reports.general_ledger import GeneralLedger, GeneralLedgerAccount, LedgerLine
from mizania.reports.scope import ReportScope

_COLUMNS = (
    Column("Code", is_printed=False),
    Column("Account", is_printed=False),
    Column("Date", 0.78),
    Column("Description", 2.1),
    Column("Type", 1.35),
    Column("Receipt", 1.1),
    Column("Branch", 0.95),
    Column("Entry", is_printed=False),
    Column("Debit", is_numeric=True),
    Column("Credit", is_numeric=True),
    Column("Balance", 1.05, is_numeric=True),
)
_BASIS = (
    "Balances are debits for assets and expenses, and credits for other accounts; one in "
    f"parentheses is on the opposite side. {CASH_BASIS}"
)
_KIND_LABELS = {kind: kind.replace("_", " ").capitalize() for kind in EntryKind}


def lay_out_general_ledger(
    scope: ReportScope,
    report: GeneralLedger,
    iterate_lines: Callable[[UUID], Iterable[LedgerLine]],
) -> ReportContent:
    rows = chain.from_iterable(
        _iterate_account_rows(scope, item, iterate_lines(item.account.id))
        for item in report.accounts
    )
    return ReportContent(
        title="General ledger",
        details=describe_period(scope) | describe_books(scope),
        figures={
            "Accounts": len(report.accounts),
            "Debits": report.total_debits,
            "Credits": report.total_credits,
        },
        tables=[Table(_COLUMNS, rows)],
        basis=_BASIS,
        is_landscape=True,
    )


def _iterate_account_rows(
    scope: ReportScope, summary: GeneralLedgerAccount, lines: Iterable[LedgerLine]
) -> Iterator[Row]:
    account, balance = summary.account, summary.opening_balance
    code = str(account.code)
    debits = credits_ = ZERO

    def build_balance_row(day: date, label: str, style: RowStyle, *amounts: Cell) -> Row:
        description = f"{code} {account.name}: {label}"
        return Row([code, account.name, day, description, None, None, None, None, *amounts], style)

    yield build_balance_row(scope.start, "opening balance", RowStyle.HEADING, None, None, balance)
    for line in lines:
        debit, credit = max(line.amount, ZERO), max(-line.amount, ZERO)
        debits += debit
        credits_ += credit
        balance += account.type.to_normal_balance(line.amount)
        yield Row(
            [
                code,
                account.name,
                line.date,
                line.description,
                _KIND_LABELS[line.kind],
                line.receipt_no,
                line.branch_name,
                str(line.entry_id),
                debit or None,
                credit or None,
                balance,
            ]
        )
    yield build_balance_row(scope.end, "closing balance", RowStyle.TOTAL, debits, credits_, balance)
