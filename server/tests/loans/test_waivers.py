import pytest

from tests.support.loans import get_loan_detail, post_loan_action, sum_loan_journal


@pytest.fixture
def late_loan(lender, clock):
    """Loan X on 20 April, with penalties of 1,976 and 364."""
    loan = lender.create_active_loan()
    clock.move_to("2026-04-20")
    return loan


def post_waiver(lender, loan, amount):
    return post_loan_action(lender.manager, loan, "waive-penalty", amount=amount, note="Illness")


def test_full_waiver_leaves_scheduled_balance(lender, late_loan):
    assert post_waiver(lender, late_loan, "2340").json()["balance"] == "15600.00"


def test_partial_waiver_takes_oldest_installment_first(lender, late_loan):
    installments = post_waiver(lender, late_loan, "2000").json()["installments"]

    assert [item["penaltyWaived"] for item in installments] == ["1976.00", "24.00", "0.00"]


def test_waiver_beyond_unpaid_penalties_is_refused(lender, late_loan):
    error = post_waiver(lender, late_loan, "2341").json()

    assert (error["code"], error["details"]) == (
        "waiver_exceeds_penalty",
        {"penaltyDue": "2340.00"},
    )


def test_waiver_after_payment_of_same_day_removes_exactly_its_amount(lender, late_loan):
    lender.pay(late_loan, 1_000)

    assert post_waiver(lender, late_loan, "1340").json()["balance"] == "15600.00"


def test_waiver_posts_nothing(lender, late_loan):
    journal_before = sum_loan_journal(lender, late_loan)

    post_waiver(lender, late_loan, "2340").raise_for_status()

    assert sum_loan_journal(lender, late_loan) == journal_before


def test_waiver_lapses_when_backdated_payment_removes_its_penalty(lender, late_loan):
    post_waiver(lender, late_loan, "2340").raise_for_status()

    lender.pay(late_loan, 10_400, paid_on="2026-03-10")

    assert get_loan_detail(lender.manager, late_loan)["balance"] == "5200.00"
