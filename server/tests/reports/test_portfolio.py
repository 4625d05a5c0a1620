from datetime import date, timedelta
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mizania.ledger.models import AccountKey
from tests.support.lender import Lender
from tests.support.loans import post_loan_action
from tests.support.reports import get_report, import_loan


def map_occupied_buckets(lender, **params):
    buckets = get_report(lender, "portfolio-at-risk", **params)["buckets"]
    return {item["bucket"]: item["amount"] for item in buckets if item["count"]}


@pytest.mark.parametrize(
    ("as_of", "expected_bucket"),
    [
        ("2026-03-13", "current"),
        ("2026-03-14", "days_1_to_30"),
        ("2026-04-09", "days_1_to_30"),
        ("2026-04-10", "days_31_to_60"),
        ("2026-05-09", "days_31_to_60"),
        ("2026-05-10", "days_61_to_90"),
        ("2026-06-08", "days_61_to_90"),
        ("2026-06-09", "over_90_days"),
    ],
)
def test_bucket_follows_days_since_the_due_date_after_grace(lender, clock, as_of, expected_bucket):
    lender.create_active_loan()
    clock.move_to("2026-12-01")

    assert map_occupied_buckets(lender, end=as_of) == {expected_bucket: "12000.00"}


def test_par30_is_the_share_of_principal_over_30_days_late(lender, clock):
    lender.create_active_loan()
    clock.move_to("2026-04-10")
    lender.create_active_loan(principal=24_000)

    report = get_report(lender, "portfolio-at-risk")

    assert (report["par30Amount"], report["par30Pct"]) == ("12000.00", "33.33")


def test_empty_portfolio_shows_zeros(lender):
    report = get_report(lender, "portfolio-at-risk")

    assert (report["portfolioOutstanding"], report["par30Pct"]) == ("0.00", "0")


def test_past_date_ignores_later_payments(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-25")
    lender.pay(loan, 20_000)

    assert map_occupied_buckets(lender, end="2026-03-24") == {"days_1_to_30": "12000.00"}


def test_partly_paid_installment_stays_late(lender, clock):
    lender.pay(lender.create_active_loan(), 5199)
    clock.move_to("2026-03-20")

    assert map_occupied_buckets(lender) == {"days_1_to_30": "8001.00"}


def test_fully_paid_installment_is_not_late(lender, clock):
    lender.pay(lender.create_active_loan(), 5200)
    clock.move_to("2026-03-20")

    assert map_occupied_buckets(lender) == {"current": "8000.00"}


def test_written_off_loan_leaves_the_portfolio_on_that_day(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-07-01")
    post_loan_action(lender.manager, loan, "write-off", note="Left the county")

    assert map_occupied_buckets(lender, end="2026-06-30") == {"over_90_days": "12000.00"}
    assert map_occupied_buckets(lender, end="2026-07-01") == {}


def test_imported_loan_counts_from_its_opening_balance(lender):
    import_loan(lender, paid=5200)

    assert map_occupied_buckets(lender) == {"current": "8000.00"}


def test_future_date_is_reported_as_at_today(lender):
    lender.create_active_loan()

    report = get_report(lender, "portfolio-at-risk", end="2026-12-31")

    assert (report["asOf"], report["lateLoanCount"]) == ("2026-02-10", 0)


def test_bucket_opens_into_its_loans(lender, clock):
    late_loan = lender.create_active_loan()
    lender.pay(lender.create_active_loan(), 5200)
    clock.move_to("2026-04-20")

    loans = get_report(lender, "loans-at-risk", bucket="days_31_to_60")["items"]

    assert [(loan["id"], loan["daysLate"]) for loan in loans] == [(str(late_loan.id), 41)]


def test_late_loans_are_paged_with_most_days_late_first(lender, clock):
    for disbursed_on in ("2026-01-05", "2026-01-01", "2026-01-03", "2026-02-10"):
        lender.create_active_loan(disbursed_on=disbursed_on)

    first = get_report(lender, "loans-at-risk", limit=2)
    second = get_report(lender, "loans-at-risk", limit=2, cursor=first["nextCursor"])

    assert [loan["daysLate"] for loan in first["items"] + second["items"]] == [9, 7, 5]


_PAYMENTS = st.lists(st.tuples(st.integers(1, 60), st.integers(1, 7000)), min_size=1, max_size=4)


def build_paid_loan(lender, clock, payments):
    """Each payment is a number of days since the previous one, and an amount."""
    day = date(2026, 2, 10)
    clock.move_to(day)
    loan = lender.create_active_loan()
    for day_count, amount in payments:
        day += timedelta(days=day_count)
        clock.move_to(day)
        lender.pay(loan, amount)
    return lender.reload(loan)


@settings(max_examples=15)
@given(payments=_PAYMENTS)
def test_days_late_today_equal_those_of_the_stored_loan(http, clock, payments):
    lender = Lender(http)
    loan = build_paid_loan(lender, clock, payments)

    loans = get_report(lender, "loans-at-risk")["items"]

    days_late = loan.count_days_late(lender.system_actor.today)
    expected = [(days_late, f"{loan.principal_outstanding:.2f}")] if days_late else []
    assert [(item["daysLate"], item["principalOutstanding"]) for item in loans] == expected


@settings(max_examples=15)
@given(payments=_PAYMENTS, as_of=st.dates(date(2026, 2, 1), date(2026, 7, 1)))
def test_portfolio_at_any_date_equals_the_loans_account(http, clock, payments, as_of):
    lender = Lender(http)
    build_paid_loan(lender, clock, payments)

    report = get_report(lender, "portfolio-at-risk", end=as_of)

    expected = lender.get_account_balance(AccountKey.LOANS, as_of=as_of)
    assert Decimal(report["portfolioOutstanding"]) == expected


def test_loan_that_owes_only_a_penalty_has_no_principal_at_risk_here_or_on_home(lender, clock):
    import_loan(lender, paid=15_600, penalty=300)
    clock.move_to("2026-07-01")
    lender.create_active_loan()
    lender.admin.post("/jobs/daily")

    report = get_report(lender, "portfolio-at-risk")
    home = lender.accountant.get("/dashboard").json()

    assert report["portfolioOutstanding"] == home["portfolioOutstanding"] == "12000.00"
    assert report["par30Pct"] == home["par30Pct"] == "0"
