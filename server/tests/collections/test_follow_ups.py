from uuid import uuid4

import pytest

from tests.support.collections import post_follow_up


@pytest.fixture
def loan(lender):
    return lender.create_active_loan()


def list_follow_ups(lender, **params):
    return lender.officer.get("/follow-ups", params=params).json()["items"]


def get_promise_status(lender):
    return list_follow_ups(lender)[0]["promiseStatus"]


def test_follow_up_names_its_author_and_loan(lender, loan):
    follow_up = post_follow_up(lender.officer, loan).json()

    assert (follow_up["userName"], follow_up["accountNo"]) == ("Test officer", loan.account_no)


def test_loan_lists_its_follow_ups_newest_first(lender, loan):
    post_follow_up(lender.officer, loan, note="First")
    post_follow_up(lender.officer, loan, note="Second")
    post_follow_up(lender.officer, lender.create_active_loan(), note="Another loan")

    items = list_follow_ups(lender, loanId=str(loan.id))

    assert [item["note"] for item in items] == ["Second", "First"]


def test_client_lists_the_follow_ups_of_all_their_loans(lender):
    client = lender.create_client()
    for loan_client in (client, client, lender.create_client()):
        post_follow_up(lender.officer, lender.create_active_loan(client=loan_client))

    assert len(list_follow_ups(lender, clientId=str(client.id))) == 2


def test_repeated_id_creates_one_follow_up(lender, loan):
    follow_up_id = str(uuid4())

    post_follow_up(lender.officer, loan, id=follow_up_id)
    repeated = post_follow_up(lender.officer, loan, id=follow_up_id)

    assert list_follow_ups(lender) == [repeated.json()]


def test_id_of_another_institution_is_a_conflict(lender, other_lender, loan):
    other = post_follow_up(other_lender.officer, other_lender.create_active_loan()).json()

    assert post_follow_up(lender.officer, loan, id=other["id"]).status_code == 409


def test_past_promise_date_is_refused(lender, loan):
    response = post_follow_up(lender.officer, loan, promiseDate="2026-02-09")

    assert response.json()["fieldErrors"] == {"promiseDate": "past_promise_date"}


def test_promise_amount_requires_a_date(lender, loan):
    response = post_follow_up(lender.officer, loan, promiseAmount="500")

    assert response.json()["fieldErrors"] == {"promiseDate": "missing_promise_date"}


def test_draft_synced_after_its_promise_date_is_accepted(lender, loan, clock):
    clock.move_to("2026-02-15")

    response = post_follow_up(
        lender.officer, loan, createdAt="2026-02-11T07:00:00Z", promiseDate="2026-02-12"
    )

    assert response.json()["promiseStatus"] == "broken"


def test_draft_from_a_phone_whose_clock_is_ahead_is_dated_now(lender, loan):
    response = post_follow_up(lender.officer, loan, createdAt="2030-01-01T00:00:00Z")

    assert response.json()["createdAt"].startswith("2026-02-10")


def test_note_without_a_date_is_no_promise(lender, loan):
    assert post_follow_up(lender.officer, loan).json()["promiseStatus"] is None


class TestPromiseOf2000By12February:
    @pytest.fixture(autouse=True)
    def promise(self, lender, loan):
        post_follow_up(lender.officer, loan, promiseDate="2026-02-12", promiseAmount="2000")

    def test_is_due_until_the_end_of_that_day(self, lender, clock):
        clock.move_to("2026-02-12", "23:58")

        assert get_promise_status(lender) == "due"

    def test_is_kept_by_payments_that_add_up_to_the_amount(self, lender, loan, clock):
        clock.move_to("2026-02-12")
        lender.pay(loan, 1_500)
        lender.pay(loan, 500)

        assert get_promise_status(lender) == "kept"

    def test_is_broken_by_a_smaller_payment(self, lender, loan, clock):
        lender.pay(loan, 1_999)
        clock.move_to("2026-02-13")

        assert get_promise_status(lender) == "broken"

    def test_is_broken_by_a_later_payment(self, lender, loan, clock):
        clock.move_to("2026-02-13")
        lender.pay(loan, 2_000)

        assert get_promise_status(lender) == "broken"

    def test_is_due_again_after_the_payment_is_reversed(self, lender, loan):
        payment = lender.pay(loan, 2_000)

        lender.manager.post(f"/payments/{payment.id}/reverse", json={"reason": "Bounced"})

        assert get_promise_status(lender) == "due"


def test_promise_without_an_amount_is_kept_by_any_payment(lender, loan):
    post_follow_up(lender.officer, loan, promiseDate="2026-02-12")

    lender.pay(loan, 100)

    assert get_promise_status(lender) == "kept"


def test_payment_before_the_promise_does_not_keep_it(lender, loan):
    lender.pay(loan, 100)

    post_follow_up(lender.officer, loan, promiseDate="2026-02-12")

    assert get_promise_status(lender) == "due"
