from functools import partial

import pytest

from tests.support.loans import post_payment
from tests.support.threads import run_concurrently

KEY = {"Idempotency-Key": "payment-1"}


@pytest.fixture
def loan(lender):
    return lender.create_active_loan()


def test_repeated_request_takes_effect_once(lender, loan):
    for _ in range(2):
        post_payment(lender.manager, loan, "1000", headers=KEY)

    assert lender.reload(loan).balance == 14_600


def test_repeated_request_gets_first_response(lender, loan):
    first, second = [post_payment(lender.manager, loan, "1000", headers=KEY) for _ in range(2)]

    assert (second.status_code, second.json()) == (201, first.json())


def test_key_reused_with_another_body_is_refused(lender, loan):
    post_payment(lender.manager, loan, "1000", headers=KEY)

    response = post_payment(lender.manager, loan, "2000", headers=KEY)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_key_of_failed_request_can_be_used_again(lender, loan):
    post_payment(lender.manager, loan, "-1", headers=KEY)

    assert post_payment(lender.manager, loan, "1000", headers=KEY).status_code == 201


def test_keys_of_different_users_are_independent(lender, loan):
    for user in (lender.manager, lender.accountant):
        post_payment(user, loan, "1000", headers=KEY)

    assert lender.reload(loan).balance == 13_600


def test_concurrent_requests_with_one_key_create_one_payment(lender, loan):
    request = partial(post_payment, lender.manager, loan, "1000", headers=KEY)

    responses = run_concurrently([request] * 8)

    assert len({response.json()["id"] for response in responses}) == 1
    assert lender.reload(loan).balance == 14_600
