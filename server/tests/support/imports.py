"""Small import files, and requests that upload them. The cutover day is 14 March 2026."""

from io import BytesIO

import openpyxl
import xlwt

CUTOVER_DATE = "2026-03-14"

CLIENT_HEADER = "Full name,National ID,Phone,Branch,Date of birth,Credit limit"
CLIENT_ROW = "Njeri Mũthoni,01234567,0711000111,Head Office,25/03/1988,50000"

LOAN_HEADER = "Account no,National ID,Product,Principal,Term,Disbursed on,Paid,Penalty,Balance"
# Loan X, with its first installment paid.
LOAN_ROW = "OLD-7,01234567,Biashara,12000,3,10/02/2026,5200,0,10400"

STATEMENT_HEADER = (
    "Receipt No.,Completion Time,Details,Transaction Status,Paid In,Withdrawn,Balance,"
    "Reason Type,Other Party Info,Linked Transaction ID,A/C No."
)
PAYER = "25471****111 - NJERI **** MUTHONI"


def join_lines(*lines):
    return "\n".join(lines).encode()


def build_xlsx(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def build_xls(rows):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("transaction")
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            sheet.write(row_index, column_index, value)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(user, kind, content, **params):
    return user.post(f"/imports/{kind}", params=params, files={"file": ("book.csv", content)})


def import_clients(lender, *rows, header=CLIENT_HEADER, **params):
    response = upload_file(lender.admin, "clients", join_lines(header, *rows), **params)
    return response.raise_for_status().json()


def import_loans(lender, *rows, header=LOAN_HEADER, **params):
    params = {"cutoverDate": CUTOVER_DATE} | params
    response = upload_file(lender.admin, "loans", join_lines(header, *rows), **params)
    return response.raise_for_status().json()


def build_receipt_row(receipt_no="R1", amount=5200, *, at="15-03-2026 10:00:00", ref="old 7"):
    details = f"Pay Bill from {PAYER} Acc. {ref}"
    return f"{receipt_no},{at},{details},Completed,{amount},,,Pay Utility,{PAYER},, {ref}"


def build_withdrawal_row(receipt_no, details, amount, *, at="16-03-2026 10:00:00", linked_no=""):
    return f"{receipt_no},{at},{details},Completed,,-{amount},,,,{linked_no},"


def build_reversal_row(original_no="R1", amount=5200, **values):
    details = "Pay Utility Reversal"
    return build_withdrawal_row("V1", details, amount, linked_no=original_no, **values)


def build_statement(*rows, short_code="600123", ends_at="16-03-2026 23:59:59", closing_balance=0):
    """`rows` are oldest first; the file lists them newest first, as the portal does."""
    return join_lines(
        f"Short Code:,{short_code}",
        f"Time Period:,From,14-03-2026 00:00:00,To,{ends_at}",
        f"Opening Balance:,0.00,Closing Balance:,{closing_balance}",
        STATEMENT_HEADER,
        *reversed(rows),
    )


def import_statement(lender, *rows, dry_run=False, **titles):
    content = build_statement(*rows, **titles)
    response = upload_file(lender.accountant, "mpesa-statement", content, dryRun=dry_run)
    return response.raise_for_status().json()


def list_errors(result):
    return [(error["row"], error["field"], error["code"]) for error in result["errors"]]


def list_items(user, path):
    return user.get(path).raise_for_status().json()["items"]
