import pytest
from sqlalchemy import select

from mizania.core.clock import get_now
from mizania.ledger.models import AccountKey
from mizania.messaging.models import SmsEvent, SmsMessage
from tests.support.paybill import list_payments, send_receipt
from tests.support.reports import import_loan
from tests.support.threads import run_concurrently


def post_payment(lender, loan, *, headers=None, **values):
    body = {
        "loanId": str(loan.id),
        "source": "cash",
        "amount": "5200",
        "paidAt": get_now().isoformat(),
    }
    return lender.admin.post("/payments", json=body | values, headers=headers)


def test_payment_lowers_the_balance(lender):
    response = post_payment(lender, lender.create_active_loan())

    assert response.status_code == 201
    assert response.json()["loan"]["balance"] == "10400.00"


def test_payment_posts_to_its_own_cash_account(lender):
    post_payment(lender, lender.create_active_loan())

    assert lender.get_account_balance(AccountKey.CASH) == 5200


def test_cash_payment_gets_a_generated_receipt_no(lender):
    payment = post_payment(lender, lender.create_active_loan()).json()

    assert payment["receiptNo"].startswith("RC")


def test_payment_queues_an_sms_with_the_new_balance(lender):
    loan = lender.create_active_loan()

    post_payment(lender, loan)

    with lender.begin() as session:
        body = session.scalars(
            select(SmsMessage.body).where(
                SmsMessage.client_id == loan.client_id,
                SmsMessage.event == SmsEvent.PAYMENT_RECEIVED,
            )
        ).one()
    assert "10,400" in body


def test_mpesa_payment_needs_a_receipt_no(lender):
    response = post_payment(lender, lender.create_active_loan(), source="mpesa")

    assert response.json()["fieldErrors"] == {"receiptNo": "receipt_no_required"}


def test_callback_of_a_recorded_mpesa_payment_is_a_duplicate(http, lender):
    loan = lender.create_active_loan()
    post_payment(lender, loan, source="mpesa", receiptNo="ucf7k2m9qd")

    send_receipt(http, lender, loan.account_no, TransID="UCF7K2M9QD")

    assert lender.reload(loan).balance == 10_400


def test_repeated_receipt_no_is_refused(lender):
    loan = lender.create_active_loan()
    post_payment(lender, loan, source="bank", receiptNo="FT100")

    response = post_payment(lender, loan, source="bank", receiptNo="ft-100")

    assert response.json()["fieldErrors"] == {"receiptNo": "duplicate_receipt"}


def test_payment_on_a_future_date_is_refused(lender):
    response = post_payment(lender, lender.create_active_loan(), paidAt="2026-02-11T09:00:00Z")

    assert response.json()["fieldErrors"] == {"paidAt": "future_date"}


def test_payment_before_the_disbursement_is_refused(lender):
    response = post_payment(lender, lender.create_active_loan(), paidAt="2026-02-09T09:00:00Z")

    assert response.json()["fieldErrors"] == {"paidAt": "payment_before_disbursement"}


def test_payment_to_an_undisbursed_loan_is_refused(lender):
    response = post_payment(lender, lender.create_approved_loan())

    assert response.json()["code"] == "invalid_loan_state"


@pytest.mark.faults
def test_concurrent_requests_with_one_idempotency_key_create_one_payment(lender):
    loan = lender.create_active_loan()
    values = {"headers": {"Idempotency-Key": "one-tap"}, "paidAt": get_now().isoformat()}

    responses = run_concurrently([lambda: post_payment(lender, loan, **values)] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert len(list_payments(lender)) == 1


def test_payment_that_the_opening_balance_covers_is_refused(lender):
    response = post_payment(lender, import_loan(lender, paid=5200))

    assert response.json()["fieldErrors"] == {"paidAt": "payment_before_cutover"}
