"""Layouts of the financial statements."""

from collections.abc import Sequence
from decimal import Decimal

from mizania.core.exports.document import Column, Row, RowStyle, Table, format_date
from mizania.reports.documents.common import (
    CASH_BASIS,
    ReportContent,
    describe_books,
    describe_date,
    describe_period,
    format_period,
)
from mizania.reports.scope import ReportScope
from mizania.reports.statements import BalanceSheet, IncomeStatement, StatementSection, TrialBalance

_ACCOUNT_COLUMNS = (Column("Code", 0.4), Column("Account", 2))


def lay_out_income_statement(scope: ReportScope, report: IncomeStatement) -> ReportContent:
    rows = [
        *_list_section_rows("Income", report.income),
        *_list_section_rows("Expenditure", report.expenses),
        _build_total_row("Surplus (deficit)", report.surplus, report.previous_surplus),
    ]
    columns = [
        *_ACCOUNT_COLUMNS,
        Column(format_period(scope.start, scope.end), 1.45, is_numeric=True),
        Column(format_period(report.previous_start, report.previous_end), 1.45, is_numeric=True),
    ]
    return ReportContent(
        title="Income and expenditure",
        details=describe_period(scope) | describe_books(scope),
        figures={
            "Income": report.income.total,
            "Expenditure": report.expenses.total,
            "Surplus (deficit)": report.surplus,
        },
        tables=[Table(columns, rows)],
        basis=CASH_BASIS,
    )


def lay_out_balance_sheet(scope: ReportScope, report: BalanceSheet) -> ReportContent:
    surplus = (report.accumulated_surplus, report.previous_accumulated_surplus)
    rows = [
        *_list_section_rows("Assets", report.assets, total_style=RowStyle.TOTAL),
        *_list_section_rows("Liabilities", report.liabilities),
        *_list_section_rows(
            "Equity", report.equity, [Row([None, "Accumulated surplus (deficit)", *surplus])]
        ),
        _build_total_row(
            "Total liabilities and equity",
            report.liabilities_and_equity,
            report.previous_liabilities_and_equity,
        ),
    ]
    columns = [
        *_ACCOUNT_COLUMNS,
        Column(f"As at {format_date(scope.end)}", is_numeric=True),
        Column(f"As at {format_date(report.previous_end)}", is_numeric=True),
    ]
    return ReportContent(
        title="Balance sheet",
        details=describe_date(scope, scope.end) | describe_books(scope),
        figures={
            "Assets": report.assets.total,
            "Liabilities": report.liabilities.total,
            "Equity": report.equity.total,
        },
        tables=[Table(columns, rows)],
        basis=CASH_BASIS,
    )


def lay_out_trial_balance(scope: ReportScope, report: TrialBalance) -> ReportContent:
    rows = [
        Row([str(row.account.code), row.account.name, row.debit or None, row.credit or None])
        for row in report.rows
    ]
    rows.append(_build_total_row("Total", report.total_debit, report.total_credit))
    columns = [
        *_ACCOUNT_COLUMNS,
        Column("Debit", is_numeric=True),
        Column("Credit", is_numeric=True),
    ]
    return ReportContent(
        title="Trial balance",
        details=describe_date(scope, scope.end) | describe_books(scope),
        tables=[Table(columns, rows)],
        basis=f"Balances are cumulative from the first entry. {CASH_BASIS}",
    )


def _list_section_rows(
    title: str,
    section: StatementSection,
    extra_rows: Sequence[Row] = (),
    *,
    total_style: RowStyle = RowStyle.SUBTOTAL,
) -> list[Row]:
    return [
        Row([None, title, None, None], RowStyle.HEADING),
        *[
            Row([str(line.account.code), line.account.name, line.amount, line.previous_amount])
            for line in section.lines
        ],
        *extra_rows,
        Row([None, f"Total {title.lower()}", section.total, section.previous_total], total_style),
    ]


def _build_total_row(label: str, *amounts: Decimal) -> Row:
    return Row([None, label, *amounts], RowStyle.TOTAL)
