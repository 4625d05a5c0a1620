from datetime import date
from functools import partial

import pytest

from mizania.ledger.models import AccountKey
from tests.support.paybill import ingest_receipt
from tests.support.reports import import_loan
from tests.support.threads import run_concurrently


def post_assignment(user, payment, loan):
    return user.post(f"/payments/{payment.id}/assign", json={"loanId": str(loan.id)})


def post_move(user, payment, loan):
    body = {"loanId": str(loan.id), "reason": "Paid to her sister's account"}
    return user.post(f"/payments/{payment.id}/move", json=body)


def create_loan_in_second_branch(lender):
    client = lender.create_client(branch=lender.create_branch("Nakuru"))
    return lender.create_active_loan(client=client)


def test_assignment_lowers_the_loans_balance(lender):
    loan = lender.create_active_loan()

    payment = post_assignment(lender.accountant, ingest_receipt(lender, "unknown"), loan).json()

    assert (payment["matchState"], payment["loan"]["balance"]) == ("matched", "10400.00")


def test_assignment_takes_effect_at_the_receipts_own_time(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-10")
    payment = ingest_receipt(lender, "unknown")
    clock.move_to("2026-03-25")

    post_assignment(lender.accountant, payment, loan)

    assert lender.reload(loan).balance == 10_400
    assert lender.get_account_balance(AccountKey.UNMATCHED_RECEIPTS, as_of=date(2026, 3, 10)) == 0


def test_assignment_moves_the_money_to_the_loans_branch(lender):
    loan = create_loan_in_second_branch(lender)

    post_assignment(lender.accountant, ingest_receipt(lender, "unknown"), loan)

    assert lender.get_account_balance(AccountKey.MPESA, branch_id=lender.branch.id) == 0
    assert lender.get_account_balance(AccountKey.MPESA, branch_id=loan.branch_id) == 5200


def test_receipt_stays_in_mpesa_until_a_later_disbursement(lender, clock):
    payment = ingest_receipt(lender, "unknown")
    clock.move_to("2026-02-15")

    post_assignment(lender.accountant, payment, lender.create_active_loan())

    assert lender.get_account_balance(AccountKey.MPESA, as_of=date(2026, 2, 12)) == 5200
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


@pytest.mark.faults
def test_receipt_assigned_twice_concurrently_pays_one_loan(lender):
    loans = [lender.create_active_loan(), lender.create_active_loan()]
    payment = ingest_receipt(lender, "unknown")

    responses = run_concurrently(
        [partial(post_assignment, lender.admin, payment, loan) for loan in loans]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert sorted(lender.reload(loan).balance for loan in loans) == [10_400, 15_600]
    assert lender.get_account_balance(AccountKey.UNMATCHED_RECEIPTS) == 0


def test_assignment_to_an_undisbursed_loan_is_refused(lender):
    payment = ingest_receipt(lender, "unknown")

    response = post_assignment(lender.accountant, payment, lender.create_approved_loan())

    assert response.json()["code"] == "invalid_loan_state"


def test_move_restores_one_balance_and_lowers_the_other(lender):
    wrong_loan, right_loan = lender.create_active_loan(), lender.create_active_loan()

    post_move(lender.accountant, ingest_receipt(lender, wrong_loan.account_no), right_loan)

    assert lender.reload(wrong_loan).balance == 15_600
    assert lender.reload(right_loan).balance == 10_400


def test_move_takes_the_money_to_the_other_loans_branch(lender):
    payment = ingest_receipt(lender, lender.create_active_loan().account_no)
    loan = create_loan_in_second_branch(lender)

    post_move(lender.accountant, payment, loan)

    assert lender.get_account_balance(AccountKey.MPESA, branch_id=lender.branch.id) == 0
    assert lender.get_account_balance(AccountKey.MPESA, branch_id=loan.branch_id) == 5200


def test_move_to_the_same_loan_is_refused(lender):
    loan = lender.create_active_loan()

    response = post_move(lender.accountant, lender.pay(loan, 5200), loan)

    assert response.json()["fieldErrors"] == {"loanId": "same_loan"}


def test_manual_payment_cannot_move_to_a_loan_disbursed_after_it(lender, clock):
    payment = lender.pay(lender.create_active_loan(), 5200)
    clock.move_to("2026-02-15")

    response = post_move(lender.accountant, payment, lender.create_active_loan())

    assert response.json()["code"] == "payment_before_disbursement"


def test_unmatched_receipt_cannot_be_moved(lender):
    payment = ingest_receipt(lender, "unknown")

    response = post_move(lender.accountant, payment, lender.create_active_loan())

    assert response.json()["code"] == "invalid_payment_state"


def test_assignment_refuses_a_receipt_that_the_opening_balance_covers(lender):
    payment = ingest_receipt(lender, "unknown")

    response = post_assignment(lender.accountant, payment, import_loan(lender, paid=0))

    assert response.json()["code"] == "payment_before_cutover"
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


def test_move_refuses_a_receipt_that_the_opening_balance_covers(lender):
    payment = ingest_receipt(lender, lender.create_active_loan().account_no)

    response = post_move(lender.accountant, payment, import_loan(lender, paid=0))

    assert response.json()["code"] == "payment_before_cutover"
    assert lender.get_account_balance(AccountKey.MPESA) == 5200


def test_receipt_of_the_day_after_the_cutover_can_be_assigned(lender, clock):
    loan = import_loan(lender, paid=0)
    clock.move_to("2026-02-11")

    post_assignment(lender.accountant, ingest_receipt(lender, "unknown"), loan)

    assert lender.reload(loan).balance == 10_400


def test_receipt_that_precedes_the_disbursement_repays_the_loan_on_that_day(lender, clock):
    payment = ingest_receipt(lender, "unknown")
    clock.move_to("2026-02-15")

    post_assignment(lender.accountant, payment, lender.create_active_loan())

    assert lender.get_account_balance(AccountKey.LOANS, as_of=date(2026, 2, 14)) == 0
    assert lender.get_account_balance(AccountKey.LOANS, as_of=date(2026, 2, 15)) == 8000
