import pytest

from tests.support.finance import close_month, record_expense


def get_dashboard(user, **filters):
    return user.get("/dashboard", params=filters).raise_for_status().json()


def run_daily_job(lender):
    lender.admin.post("/jobs/daily").raise_for_status()


def test_new_institution_shows_zeros(lender):
    expected = {
        "portfolioOutstanding": "0.00",
        "todayCollections": "0.00",
        "overdueCount": 0,
        "overdueAmount": "0.00",
        "par30Pct": "0",
        "monthIncome": "0.00",
        "monthExpenses": "0.00",
    }

    assert get_dashboard(lender.admin).items() >= expected.items()


def test_portfolio_is_the_unpaid_principal_of_disbursed_loans(lender):
    lender.pay(lender.create_active_loan(), 5200)
    lender.create_approved_loan()

    assert get_dashboard(lender.manager)["portfolioOutstanding"] == "8000.00"


def test_collections_count_the_local_day(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-02-10", "23:30")
    lender.pay(loan, 100)
    clock.move_to("2026-02-11", "00:30")
    lender.pay(loan, 700)

    assert get_dashboard(lender.manager)["todayCollections"] == "700.00"


def test_collections_leave_out_reversed_payments(lender):
    payment = lender.pay(lender.create_active_loan(), 700)

    lender.manager.post(f"/payments/{payment.id}/reverse", json={"reason": "Mistake"})

    assert get_dashboard(lender.manager)["todayCollections"] == "0.00"


def test_overdue_amount_includes_penalties(lender, clock):
    lender.create_active_loan()
    clock.move_to("2026-03-20")
    run_daily_job(lender)

    dashboard = get_dashboard(lender.manager)

    assert (dashboard["overdueCount"], dashboard["overdueAmount"]) == (1, "5564.00")


@pytest.mark.parametrize(("today", "expected"), [("2026-04-09", "0"), ("2026-04-10", "25")])
def test_par30_starts_on_the_31st_day_late(lender, clock, today, expected):
    lender.create_active_loan(principal=12_000)
    clock.move_to(today)
    lender.create_active_loan(principal=36_000)
    run_daily_job(lender)

    assert get_dashboard(lender.manager)["par30Pct"] == expected


@pytest.mark.parametrize(
    ("today", "expected"),
    [
        ("2026-03-13", "current"),
        ("2026-03-14", "days_1_to_30"),
        ("2026-05-09", "days_31_to_60"),
        ("2026-06-08", "days_61_to_90"),
        ("2026-06-09", "over_90_days"),
    ],
)
def test_loan_is_in_the_bucket_of_its_days_late(lender, clock, today, expected):
    lender.create_active_loan()
    clock.move_to(today)
    run_daily_job(lender)

    buckets = get_dashboard(lender.manager)["portfolioBuckets"]

    assert [item["bucket"] for item in buckets if item["loanCount"]] == [expected]


def test_month_figures_cover_this_month_only(lender):
    lender.pay(lender.create_active_loan(), 5200)
    record_expense(lender, amount="3000", date="2026-02-01")
    record_expense(lender, amount="999", date="2026-01-31")

    dashboard = get_dashboard(lender.accountant)

    names = ["monthIncome", "monthExpenses", "monthSurplus"]
    assert [dashboard[name] for name in names] == ["1200.00", "3000.00", "-1800.00"]


def test_officer_gets_no_income_or_expenses(lender):
    dashboard = get_dashboard(lender.officer)

    assert (dashboard["monthIncome"], dashboard["monthExpenses"]) == (None, None)


def test_branch_filter_narrows_the_figures(lender):
    thika = lender.create_branch("Thika")
    lender.pay(lender.create_active_loan(), 5200)
    lender.pay(lender.create_active_loan(client=lender.create_client(branch=thika)), 1300)

    dashboard = get_dashboard(lender.manager, branchId=str(thika.id))

    names = ["portfolioOutstanding", "todayCollections", "monthIncome"]
    assert [dashboard[name] for name in names] == ["11900.00", "1300.00", "1200.00"]


def test_due_today_shows_how_much_is_paid(lender, clock):
    paid_loan = lender.create_active_loan()
    lender.create_active_loan()
    lender.create_pending_loan()
    clock.move_to("2026-03-10")
    lender.pay(paid_loan, 5200)

    expected = {"amount": "10400.00", "paid": "5200.00", "paidPct": "50", "unpaidCount": 1}
    assert get_dashboard(lender.officer)["dueToday"] == expected


def test_manager_sees_loans_to_approve_and_disburse(lender):
    lender.create_approved_loan(principal=5000)
    lender.create_pending_loan(principal=1000)
    lender.create_pending_loan(principal=2000)

    assert get_dashboard(lender.manager)["attention"] == [
        {"kind": "loans_to_approve", "count": 2, "amount": "3000.00"},
        {"kind": "loans_to_disburse", "count": 1, "amount": "5000.00"},
    ]


def test_attention_leaves_out_work_that_the_role_cannot_do(lender):
    lender.create_pending_loan()

    assert get_dashboard(lender.accountant)["attention"] == []


def test_last_month_is_proposed_until_it_is_closed(lender, clock):
    record_expense(lender)
    clock.move_to("2026-03-02")
    assert get_dashboard(lender.accountant)["monthToClose"] == "2026-02-01"

    close_month(lender, "2026-02")

    assert get_dashboard(lender.accountant)["monthToClose"] is None


def test_setup_lists_the_remaining_steps(lender):
    lender.create_product()

    setup = get_dashboard(lender.admin)["setup"]

    assert [item["step"] for item in setup if not item["done"]] == ["second_user", "first_client"]


def test_setup_is_empty_once_complete(lender):
    lender.create_approved_loan()

    assert get_dashboard(lender.admin)["setup"] == []


def test_trend_puts_dues_and_collections_in_their_weeks(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-17")
    lender.pay(loan, 1300, paid_on="2026-03-11")

    trend = lender.manager.get("/dashboard/collection-trend").json()

    assert trend["weeks"][-2:] == [
        {"firstDay": "2026-03-04", "due": "5200.00", "collected": "0.00"},
        {"firstDay": "2026-03-11", "due": "0.00", "collected": "1300.00"},
    ]
    assert trend["collectedPct"] == "25"


def test_nothing_falls_due_after_a_write_off(lender, clock):
    loan = lender.create_active_loan()
    lender.manager.post(f"/loans/{loan.id}/write-off", json={"note": "Deceased"})
    clock.move_to("2026-03-17")

    assert lender.manager.get("/dashboard/collection-trend").json()["due"] == "0.00"
