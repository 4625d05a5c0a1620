"""Sends Paybill receipts to a running API, and compares what it stored with what it answered."""

import time
from decimal import Decimal

import httpx2
from sqlalchemy import select

from mizania.ledger.models import CashAccount
from mizania.loans.models import Payment
from mizania.paybill.spool import Spool
from tests.faults.harness.processes import wait_until
from tests.support.paybill import build_body, get_confirmation_path

LOAN_COUNT = 10
LOAN_X_BALANCE = 15_600


class ReceiptSender:
    """Pays 1.25 at a time into ten loans. Every eleventh receipt has an unknown reference."""

    AMOUNT = Decimal("1.25")

    def __init__(self, lender):
        self.loans = [lender.create_active_loan() for _ in range(LOAN_COUNT)]
        self.acknowledged_bodies = {}
        self._path = get_confirmation_path(lender)
        self._references = [*(loan.account_no for loan in self.loans), "UNKNOWN"]

    def build_receipt(self, index):
        reference = self._references[index % len(self._references)]
        return build_body(reference, self.AMOUNT, TransID=f"U{index:09d}")

    def send_receipt(self, api, body):
        """Return the seconds until the acknowledgment. Raises if there is none."""
        start_time = time.monotonic()
        response = api.http.post(self._path, json=body)
        assert response.json() == {"ResultCode": 0, "ResultDesc": "Success"}
        self.acknowledged_bodies[body["TransID"]] = body
        return time.monotonic() - start_time

    def send_until_acknowledged(self, api, body):
        def is_acknowledged():
            try:
                self.send_receipt(api, body)
            except httpx2.TransportError:
                return False
            return True

        wait_until(is_acknowledged)


def assert_each_receipt_counted_once(deployment, lender, sender):
    """Compare the payments, the loans' balances and the books with the acknowledged receipts."""
    wait_until(lambda: not Spool(deployment.settings).list_paths())
    with lender.begin() as session:
        receipt_nos = session.scalars(
            select(Payment.receipt_no).where(
                Payment.institution_id == lender.institution.id, Payment.source == CashAccount.MPESA
            )
        ).all()
    assert sorted(receipt_nos) == sorted(sender.acknowledged_bodies)

    references = [body["BillRefNumber"] for body in sender.acknowledged_bodies.values()]
    assert [lender.reload(loan).balance for loan in sender.loans] == [
        LOAN_X_BALANCE - sender.AMOUNT * references.count(loan.account_no) for loan in sender.loans
    ]

    report = lender.admin.get("/books/check").json()
    assert report["passed"], report
