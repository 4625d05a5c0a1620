"""Layout of the statement that a client receives."""

from mizania.core.exports.document import Cell, Column, Row, RowStyle, Table
from mizania.core.money import ZERO
from mizania.loans.models import PaymentSource
from mizania.reports.documents.common import ReportContent
from mizania.reports.loan_statement import LoanStatement, LoanStatementLine, LoanStatementLineKind

_KIND_LABELS = {
    LoanStatementLineKind.PRINCIPAL: "Loan disbursed",
    LoanStatementLineKind.INTEREST: "Interest for the full term",
    LoanStatementLineKind.OPENING_PAID: "Payments brought forward",
    LoanStatementLineKind.PENALTY: "Late penalties",
    LoanStatementLineKind.WAIVER: "Penalties waived",
    LoanStatementLineKind.CREDIT_WITHDRAWAL: "Credit refunded or moved",
}
_PAYMENT_LABELS = {
    PaymentSource.MPESA: "M-PESA payment",
    PaymentSource.CASH: "Cash payment",
    PaymentSource.BANK: "Bank payment",
    PaymentSource.CREDIT: "Credit from another loan",
}
_TRANSACTION_COLUMNS = (
    Column("Date", 0.9),
    Column("Description", 1.7),
    Column("Receipt", 1.3),
    Column("Charged", is_numeric=True),
    Column("Credited", is_numeric=True),
    Column("Balance", is_numeric=True),
)
_SCHEDULE_COLUMNS = (
    Column("No.", 0.4),
    Column("Due date"),
    Column("Status", 0.7),
    Column("Installment", is_numeric=True),
    Column("Penalty", is_numeric=True),
    Column("Paid", is_numeric=True),
    Column("Unpaid", is_numeric=True),
)
_BASIS = (
    "The balance includes interest for the full term and penalties up to the date of this "
    "statement. Payments settle the oldest installment first: its penalty, then interest, then "
    "principal. Reversed payments are left out. A balance in parentheses is the client's credit."
)


def lay_out_loan_statement(statement: LoanStatement) -> ReportContent:
    closing_balance = statement.lines[-1].balance
    transactions = [
        *map(_build_transaction_row, statement.lines),
        Row(
            [statement.as_of, "Closing balance", None, None, None, closing_balance], RowStyle.TOTAL
        ),
    ]
    schedule = [
        Row(
            [
                item.no,
                item.due_date,
                item.status.capitalize(),
                item.amount,
                item.penalty,
                item.paid,
                item.unpaid,
            ]
        )
        for item in statement.installments
    ]
    tables = [Table(_TRANSACTION_COLUMNS, transactions, "Transactions")]
    if schedule:
        tables.append(Table(_SCHEDULE_COLUMNS, schedule, "Repayment schedule"))
    details: dict[str, Cell] = {
        "Client": statement.client_name,
        "Account number": statement.account_no,
        "As at": statement.as_of,
        "Product": statement.product_name,
        "Branch": statement.branch_name,
        "Status": statement.state.replace("_", " ").capitalize(),
        "Fee deducted at disbursement": statement.fee,
    }
    if statement.paybill:
        details["Pay by M-PESA"] = f"Paybill {statement.paybill}, account {statement.account_no}"
    return ReportContent(
        title="Loan statement",
        details=details,
        figures={
            "Principal": statement.principal,
            "Total paid": statement.total_paid,
            "Overdue": statement.arrears,
            "Balance": statement.balance,
        },
        tables=tables,
        basis=_BASIS,
    )


def _build_transaction_row(line: LoanStatementLine) -> Row:
    description = _PAYMENT_LABELS[line.source] if line.source else _KIND_LABELS[line.kind]
    charged, credited = max(line.amount, ZERO) or None, max(-line.amount, ZERO) or None
    return Row([line.date, description, line.receipt_no, charged, credited, line.balance])
