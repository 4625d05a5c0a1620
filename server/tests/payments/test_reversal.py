from datetime import date

import pytest

from mizania.ledger.models import AccountKey
from mizania.payments.ingestion import ingest_receipts
from mizania.payments.reversal import reverse_receipts
from tests.support.paybill import build_receipt, ingest_receipt, list_payments


def post_reversal(lender, payment_id):
    return lender.accountant.post(f"/payments/{payment_id}/reverse", json={"reason": "Bounced"})


def post_refund(lender, payment_id, **values):
    body = {"reason": "Meant for another business", **values}
    return lender.accountant.post(f"/payments/{payment_id}/refund", json=body)


def list_account_balances(lender):
    return {key: lender.get_account_balance(key) for key in AccountKey}


@pytest.fixture
def moved_credit(lender):
    """A loan overpaid by 400, its payment, and the payment that moved the 400 to another loan."""
    client = lender.create_client()
    loan, next_loan = (lender.create_active_loan(client=client) for _ in range(2))
    payment = lender.pay(loan, 16_000)
    body = {"targetLoanId": str(next_loan.id), "amount": "400"}
    lender.manager.post(f"/loans/{loan.id}/move-credit", json=body).raise_for_status()
    [credit_payment] = list_payments(lender, loanId=next_loan.id)
    return loan, payment, credit_payment


def test_reversal_reopens_closed_loan(lender):
    payment = lender.pay(lender.create_active_loan(), 15_600)

    loan = post_reversal(lender, payment.id).json()["loan"]

    assert (loan["state"], loan["balance"]) == ("active", "15600.00")


def test_payment_and_its_reversal_sum_to_zero_in_each_account(lender):
    loan = lender.create_active_loan()
    expected_balances = list_account_balances(lender)

    post_reversal(lender, lender.pay(loan, 16_000).id)

    assert list_account_balances(lender) == expected_balances


def test_reversal_is_dated_on_its_own_day(lender, clock):
    payment = lender.pay(lender.create_active_loan(), 5200)
    clock.move_to("2026-02-20")

    post_reversal(lender, payment.id)

    assert lender.get_account_balance(AccountKey.CASH, as_of=date(2026, 2, 19)) == 5200
    assert lender.get_account_balance(AccountKey.CASH) == 0


def test_reversal_of_an_unmatched_receipt_clears_its_entry(lender):
    post_reversal(lender, ingest_receipt(lender, "unknown").id)

    assert not any(list_account_balances(lender).values())


def test_payment_is_reversed_only_once(lender):
    payment = lender.pay(lender.create_active_loan(), 5200)
    post_reversal(lender, payment.id)

    assert post_reversal(lender, payment.id).json()["code"] == "invalid_payment_state"


def test_reversed_receipt_no_stays_reserved(lender):
    loan = lender.create_active_loan()
    payment = ingest_receipt(lender, loan.account_no)
    post_reversal(lender, payment.id)

    receipt = build_receipt(loan.account_no, receipt_no=payment.receipt_no)

    assert lender.call(ingest_receipts, receipts=[receipt]) == []


def test_reversal_after_credit_was_moved_adds_the_shortfall_to_the_balance(lender, moved_credit):
    _, payment, _ = moved_credit

    loan = post_reversal(lender, payment.id).json()["loan"]

    assert (loan["balance"], loan["credit"]) == ("16000.00", "0.00")
    assert lender.get_account_balance(AccountKey.CLIENT_RECEIVABLE) == 400


def test_moved_credit_cannot_be_reversed(lender, moved_credit):
    _, _, credit_payment = moved_credit

    assert post_reversal(lender, credit_payment["id"]).json()["code"] == "credit_payment_fixed"


def test_moved_credit_cannot_be_moved(lender, moved_credit):
    loan, _, credit_payment = moved_credit
    body = {"loanId": str(loan.id), "reason": "Wrong loan"}

    response = lender.accountant.post(f"/payments/{credit_payment['id']}/move", json=body)

    assert response.json()["code"] == "credit_payment_fixed"


def test_refund_pays_an_unmatched_receipt_out_of_the_chosen_account(lender):
    payment = ingest_receipt(lender, "unknown", 700)

    response = post_refund(lender, payment.id, method="cash")

    assert response.json()["matchState"] == "refunded"
    assert lender.get_account_balance(AccountKey.CASH) == -700
    assert lender.get_account_balance(AccountKey.UNMATCHED_RECEIPTS) == 0


def test_matched_payment_cannot_be_refunded(lender):
    payment = lender.pay(lender.create_active_loan(), 5200)

    assert post_refund(lender, payment.id).json()["code"] == "invalid_payment_state"


def test_batch_reversal_ignores_unknown_and_reversed_numbers(lender):
    account_no = lender.create_active_loan().account_no
    payment, reversed_payment = (ingest_receipt(lender, account_no) for _ in range(2))
    post_reversal(lender, reversed_payment.id)
    receipt_nos = [payment.receipt_no, reversed_payment.receipt_no, "UNKNOWN"]

    payments = lender.call(reverse_receipts, receipt_nos=receipt_nos, reason="Statement")

    assert [item.id for item in payments] == [payment.id]
