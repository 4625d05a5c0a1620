"""Builders of the books that reports read, and readers of their responses."""

import csv
from decimal import Decimal
from io import BytesIO, StringIO

from pypdf import PdfReader

from mizania.ledger.models import CashAccount
from mizania.ledger.periods import get_open_period
from mizania.loans.models import Loan
from mizania.loans.recompute import recompute_loans


def send_post(user, path, **body):
    response = user.post(path, json=body)
    assert response.is_success, response.text
    return response.json()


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


def pay_rent(lender, amount, *, payee="Landlord", branch=None):
    categories = lender.accountant.get("/expense-categories").json()["items"]
    return send_post(
        lender.accountant,
        "/expenses",
        categoryId=next(item["id"] for item in categories if item["name"] == "Rent"),
        branchId=str((branch or lender.branch).id),
        amount=amount,
        date=str(lender.system_actor.today),
        payee=payee,
        paidFrom="bank",
    )


def build_example_books(lender):
    """Contribute 100,000, disburse Loan X with a 3% fee, receive 5,200 and pay 3,000 rent."""
    investor = send_post(lender.accountant, "/investors", name="Amina", phone="0712345678")
    send_post(
        lender.accountant,
        f"/investors/{investor['id']}/transactions",
        kind="contribution",
        account="bank",
        branchId=str(lender.branch.id),
        amount="100000",
        date=str(lender.system_actor.today),
    )
    loan = lender.create_active_loan(product=lender.create_product(fee_pct=Decimal(3)))
    payment = lender.pay(loan, 5200, source=CashAccount.MPESA)
    pay_rent(lender, "3000")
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
