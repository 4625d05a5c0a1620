"""Layouts of the portfolio, collections and disbursements reports."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date

from mizania.core.exports.document import Cell, Column, Row, RowStyle, Table
from mizania.core.money import ZERO, sum_amounts
from mizania.finance.percentages import compute_percentage
from mizania.reports.breakdowns import Subtotal
from mizania.reports.collections import CollectionsReport
from mizania.reports.disbursements import DisbursedLoan, DisbursementsReport
from mizania.reports.documents.common import (
    METHOD_LABELS,
    ReportContent,
    describe_date,
    describe_period,
)
from mizania.reports.portfolio import LoanAtRisk, PortfolioAtRisk, RiskBucket
from mizania.reports.scope import ReportScope

_BUCKET_LABELS = {
    RiskBucket.CURRENT: "Not late",
    RiskBucket.DAYS_1_TO_30: "1 to 30 days late",
    RiskBucket.DAYS_31_TO_60: "31 to 60 days late",
    RiskBucket.DAYS_61_TO_90: "61 to 90 days late",
    RiskBucket.OVER_90_DAYS: "Over 90 days late",
}
_PORTFOLIO_BASIS = (
    "Amounts are unpaid principal, and the portfolio equals the Loans account. A loan is late once "
    "its oldest unpaid installment is past its grace days, and days late count from that due "
    "date. PAR30 is the principal of loans more than 30 days late, as a share of the portfolio. "
    "Written-off loans are left out."
)
_COLLECTIONS_BASIS = (
    "Payments matched to a loan, by the local date of payment. Reversed payments, unmatched "
    "receipts and credit moved between loans are left out."
)
_DISBURSEMENTS_BASIS = (
    "Loans by their date of disbursement. The fee is deducted from the principal before it is "
    "paid out. Loans imported with an opening balance are left out."
)


def lay_out_portfolio_at_risk(scope: ReportScope, report: PortfolioAtRisk) -> ReportContent:
    subtotals = [(_BUCKET_LABELS[item.bucket], item) for item in report.buckets]
    return ReportContent(
        title="Portfolio at risk",
        details=describe_date(scope, report.as_of),
        figures={
            "Portfolio outstanding": report.portfolio_outstanding,
            "Principal of late loans": report.late_principal,
            "Over 30 days late": report.par30_amount,
            "PAR30": f"{report.par30_pct:.2f}%",
        },
        tables=[_build_breakdown("", ["Age", "Loans", "Principal outstanding"], subtotals)],
        basis=_PORTFOLIO_BASIS,
    )


def lay_out_loans_at_risk(
    scope: ReportScope, as_of: date, bucket: RiskBucket | None, loans: Iterable[LoanAtRisk]
) -> ReportContent:
    def iterate_rows() -> Iterator[Row]:
        total = ZERO
        for loan in loans:
            total += loan.principal_outstanding
            names = [loan.account_no, loan.client_name, loan.branch_name]
            yield Row([*names, loan.days_late, loan.principal_outstanding])
        yield Row(["Total", None, None, None, total], RowStyle.TOTAL)

    columns = [
        Column("Account"),
        Column("Client", 2.2),
        Column("Branch", 1.2),
        Column("Days late", 0.7, is_numeric=True),
        Column("Principal outstanding", 1.4, is_numeric=True),
    ]
    return ReportContent(
        title=f"Loans {_BUCKET_LABELS[bucket].lower()}" if bucket else "Late loans",
        details=describe_date(scope, as_of),
        tables=[Table(columns, iterate_rows())],
        basis=_PORTFOLIO_BASIS,
    )


def lay_out_collections(scope: ReportScope, report: CollectionsReport) -> ReportContent:
    by_method = [(METHOD_LABELS[item.method], item) for item in report.by_method]
    by_user = [(item.name or "Paybill (automatic)", item) for item in report.by_user]
    by_day = [(item.date, item) for item in report.by_day]
    return ReportContent(
        title="Collections",
        details=describe_period(scope),
        figures={"Collected": report.total, "Payments": report.payment_count},
        tables=[
            _build_breakdown("By method", ["Method", "Payments", "Amount"], by_method),
            _build_breakdown("By recording user", ["Recorded by", "Payments", "Amount"], by_user),
            _build_breakdown("By day", ["Date", "Payments", "Amount"], by_day),
        ],
        basis=_COLLECTIONS_BASIS,
    )


def lay_out_disbursements(scope: ReportScope, report: DisbursementsReport) -> ReportContent:
    by_product = [(item.name, item) for item in report.by_product]
    by_method = [(METHOD_LABELS[item.method], item) for item in report.by_method]
    by_day = [(item.date, item) for item in report.by_day]
    return ReportContent(
        title="Disbursements",
        details=describe_period(scope),
        figures={
            "Loans": report.loan_count,
            "Principal": report.principal,
            "Fees deducted": report.fees,
            "Paid out": report.paid_out,
        },
        tables=[
            _build_breakdown("By product", ["Product", "Loans", "Principal"], by_product),
            _build_breakdown("By method", ["Method", "Loans", "Principal"], by_method),
            _build_breakdown("By day", ["Date", "Loans", "Principal"], by_day),
        ],
        basis=_DISBURSEMENTS_BASIS,
    )


def lay_out_disbursed_loans(scope: ReportScope, loans: Iterable[DisbursedLoan]) -> ReportContent:
    def iterate_rows() -> Iterator[Row]:
        principal = fees = ZERO
        for loan in loans:
            principal += loan.principal
            fees += loan.fee
            names = [loan.account_no, loan.client_name, loan.product_name, loan.branch_name]
            transfer = [METHOD_LABELS[loan.disburse_method], loan.disburse_ref]
            amounts = [loan.principal, loan.fee, loan.paid_out]
            yield Row([loan.disbursed_on, *names, *transfer, *amounts])
        yield Row(["Total", *[None] * 6, principal, fees, principal - fees], RowStyle.TOTAL)

    columns = [
        Column("Date", 0.85),
        Column("Account", 0.85),
        Column("Client", 1.5),
        Column("Product", 1.15),
        Column("Branch", 0.9),
        Column("Method", 0.65),
        Column("Reference", 1.05),
        Column("Principal", 1.05, is_numeric=True),
        Column("Fee", 0.9, is_numeric=True),
        Column("Paid out", 1.05, is_numeric=True),
    ]
    return ReportContent(
        title="Disbursed loans",
        details=describe_period(scope),
        tables=[Table(columns, iterate_rows())],
        basis=_DISBURSEMENTS_BASIS,
        is_landscape=True,
    )


def _build_breakdown(
    title: str, column_titles: Sequence[str], subtotals: Sequence[tuple[Cell, Subtotal]]
) -> Table:
    label_title, count_title, amount_title = column_titles
    columns = [
        Column(label_title, 2),
        Column(count_title, 0.8, is_numeric=True),
        Column(amount_title, 1.3, is_numeric=True),
        Column("Share (%)", 0.8, is_numeric=True),
    ]
    rows = [Row([label, item.count, item.amount, item.share_pct]) for label, item in subtotals]
    count = sum(item.count for _, item in subtotals)
    total = sum_amounts(item.amount for _, item in subtotals)
    rows.append(Row(["Total", count, total, compute_percentage(total, total)], RowStyle.TOTAL))
    return Table(columns, rows, title)
