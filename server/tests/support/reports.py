"""Builders of the books that reports read, and readers of their responses."""

import csv
from decimal import Decimal
from io import BytesIO, StringIO

from pypdf import PdfReader

from mizania.ledger.periods import get_open_period
from mizania.loans.models import Loan
from mizania.loans.recompute import recompute_loans
from tests.support.finance import create_investor, record_expense, record_investor_transaction
from tests.support.paybill import ingest_receipt


def get_report(lender, name, *, start=None, end=None, **params):
    dates = {key: value for key, value in {"from": start, "to": end}.items() if value}
    response = lender.accountant.get(f"/reports/{name}", params=dates | params)
    assert response.is_success, response.text
    return response.json()


def map_lines(section, field="amount"):
    return {line["account"]["name"]: line[field] for line in section["lines"]}


def parse_csv(content):
    return list(csv.reader(StringIO(content.decode("utf-8-sig"), newline="")))


def extract_pdf_text(content):
    return "\n".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)


def build_example_books(lender):
    """Contribute 100,000, disburse Loan X with a 3% fee, receive 5,200 and pay 3,000 rent."""
    record_investor_transaction(lender, create_investor(lender))
    loan = lender.create_active_loan(product=lender.create_product(fee_pct=Decimal(3)))
    payment = ingest_receipt(lender, loan.account_no, 5200)
    record_expense(lender)
    return payment


def import_loan(lender, *, paid, penalty=0):
    """Return Loan X, disbursed and cut over today, with an opening balance."""
    loan = lender.create_approved_loan()
    with lender.begin() as session:
        loan = session.get_one(Loan, loan.id)
        loan.disbursed_on = loan.cutover_on = lender.system_actor.today
        loan.opening_paid = Decimal(paid)
        loan.opening_penalty = Decimal(penalty)
        actor = lender.system_actor
        recompute_loans(session, actor, get_open_period(session, actor), [loan])
    return loan
