from functools import partial

import pytest

from mizania.ledger.models import AccountKey
from tests.support.loans import (
    create_overpaid_loan,
    post_loan_action,
    post_payment,
    refresh_loan,
    sum_loan_journal,
)
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.faults


def list_statuses(requests):
    return sorted(response.status_code for response in run_concurrently(requests))


def test_fifty_concurrent_payments_are_each_counted_once(lender):
    loan = lender.create_active_loan()

    statuses = list_statuses([partial(post_payment, lender.manager, loan, "104")] * 50)

    assert statuses == [201] * 50
    assert lender.reload(loan).balance == 10_400
    assert lender.get_account_balance(AccountKey.LOANS) == 8_000


def test_double_disbursement_pays_out_once(lender):
    loan = lender.create_approved_loan()
    disburse = partial(post_loan_action, lender.manager, loan, "disburse", method="bank")

    assert list_statuses([disburse] * 4) == [200, 409, 409, 409]
    assert lender.get_account_balance(AccountKey.BANK) == -12_000


def test_two_approvals_against_one_limit_approve_one(lender):
    client = lender.create_client()
    loans = [lender.create_pending_loan(client=client, principal=30_000) for _ in range(2)]

    approvals = [partial(post_loan_action, lender.manager, loan, "approve") for loan in loans]

    assert list_statuses(approvals) == [200, 422]


def test_credit_is_refunded_once(lender):
    loan, _ = create_overpaid_loan(lender)
    body = {"amount": "400", "method": "cash"}

    refund = partial(post_loan_action, lender.manager, loan, "refund-credit", **body)

    assert list_statuses([refund] * 2) == [200, 422]


def test_concurrent_applications_get_distinct_account_numbers(lender):
    first_loan = lender.create_pending_loan()

    loans = run_concurrently([lender.create_pending_loan] * 4)

    assert len({loan.account_no for loan in [first_loan, *loans]}) == 5


def test_concurrent_replays_equal_one(lender, clock):
    loan = lender.create_active_loan()
    journal_before = sum_loan_journal(lender, loan)
    clock.move_to("2026-03-20")

    run_concurrently([partial(refresh_loan, lender, loan)] * 4)

    assert (lender.reload(loan).balance, sum_loan_journal(lender, loan)) == (15_964, journal_before)
