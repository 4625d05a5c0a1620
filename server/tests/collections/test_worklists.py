import pytest

from tests.support.collections import (
    list_account_numbers,
    list_worklist,
    post_follow_up,
    run_daily_jobs,
)


@pytest.fixture
def create_loan_due_on(lender, clock):
    """Today is 20 June 2026. Each loan has one installment of 13,200 and 3 grace days."""
    clock.move_to("2026-06-20")

    def create_loan(month, day, **values):
        disbursed_on = f"2026-{month - 1:02}-{day:02}"
        return lender.create_active_loan(disbursed_on=disbursed_on, term_count=1, **values)

    return create_loan


def get_totals(lender, **params):
    return lender.manager.get("/collections/totals", params=params).json()


def test_overdue_list_starts_with_the_most_days_late(lender, create_loan_due_on):
    for month, day in [(6, 10), (4, 20), (6, 25), (5, 21)]:
        create_loan_due_on(month, day)

    assert [item["daysLate"] for item in list_worklist(lender.officer, "overdue")] == [61, 30, 10]


def test_overdue_list_pages_without_gaps(lender, create_loan_due_on):
    loans = [create_loan_due_on(6, 10) for _ in range(3)]
    cursor = lender.officer.get("/collections/loans", params={"limit": 2}).json()["nextCursor"]

    assert list_account_numbers(lender.officer, "overdue", cursor=cursor) == [loans[2].account_no]


@pytest.mark.parametrize(
    ("band", "expected_days"),
    [("1_to_7", [7]), ("8_to_30", [30, 8]), ("31_to_90", [90, 31]), ("over_90", [91])],
)
def test_band_includes_both_of_its_ends(lender, create_loan_due_on, band, expected_days):
    for month, day in [(6, 13), (6, 12), (5, 21), (5, 20), (3, 22), (3, 21)]:
        create_loan_due_on(month, day)

    items = list_worklist(lender.officer, "overdue", band=band)

    assert [item["daysLate"] for item in items] == expected_days


def test_search_finds_a_loan_by_client_name(lender, create_loan_due_on):
    loan = create_loan_due_on(6, 10, client=lender.create_client(full_name="Amina Otieno"))
    create_loan_due_on(6, 10)

    assert list_account_numbers(lender.officer, "overdue", search="amina") == [loan.account_no]


def test_loan_leaves_the_overdue_list_when_its_arrears_are_paid(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-14")
    run_daily_jobs(lender)

    lender.pay(loan, 5_252)

    assert list_worklist(lender.officer, "overdue") == []


def test_due_today_includes_an_installment_in_grace(lender, create_loan_due_on):
    _, in_grace, due_today, _ = (create_loan_due_on(6, day) for day in (16, 17, 20, 21))

    assert list_account_numbers(lender.officer, "due_today") == [
        in_grace.account_no,
        due_today.account_no,
    ]


def test_due_this_week_covers_seven_days(lender, create_loan_due_on):
    for day in (20, 26, 27):
        create_loan_due_on(6, day)

    items = list_worklist(lender.officer, "due_this_week")

    assert [item["nextDueDate"] for item in items] == ["2026-06-20", "2026-06-26"]


def test_row_carries_the_latest_follow_up(lender, create_loan_due_on):
    loan = create_loan_due_on(6, 10)
    post_follow_up(lender.officer, loan, note="First")
    post_follow_up(lender.officer, loan, note="Second")

    assert list_worklist(lender.officer, "overdue")[0]["followUp"]["note"] == "Second"


def test_totals_count_and_sum_each_list(lender, create_loan_due_on):
    for day in (16, 20, 21):
        create_loan_due_on(6, day)

    totals = get_totals(lender)

    assert totals["overdue"] == {"count": 1, "amount": "13332.00"}
    assert [band["count"] for band in totals["bands"]] == [1, 0, 0, 0]
    assert totals["dueToday"] == {"count": 1, "amount": "13200.00"}
    assert totals["dueThisWeek"] == {"count": 2, "amount": "26400.00"}


def test_totals_follow_the_branch_filter(lender, create_loan_due_on):
    create_loan_due_on(6, 10)

    totals = get_totals(lender, branchId=str(lender.create_branch("Thika").id))

    assert totals["overdue"] == {"count": 0, "amount": "0.00"}


class TestPromiseLists:
    @pytest.fixture
    def loans(self, lender, clock):
        loans = {status: lender.create_active_loan() for status in ("due", "kept", "broken")}
        post_follow_up(lender.officer, loans["due"], promiseDate="2026-02-20")
        post_follow_up(lender.officer, loans["kept"], promiseDate="2026-02-12")
        post_follow_up(lender.officer, loans["broken"], promiseDate="2026-02-12")
        lender.pay(loans["kept"], 500)
        clock.move_to("2026-02-15")
        return loans

    @pytest.mark.parametrize("status", ["due", "kept", "broken"])
    def test_each_promise_is_on_the_list_of_its_status(self, lender, loans, status):
        account_numbers = list_account_numbers(lender.officer, f"promises_{status}")

        assert account_numbers == [loans[status].account_no]

    def test_new_promise_replaces_a_broken_one(self, lender, loans):
        post_follow_up(lender.officer, loans["broken"], promiseDate="2026-02-18")

        totals = get_totals(lender)

        assert (totals["promisesDueCount"], totals["promisesBrokenCount"]) == (2, 0)

    def test_later_note_does_not_hide_the_promise(self, lender, loans):
        post_follow_up(lender.officer, loans["broken"], note="No answer")

        (item,) = list_worklist(lender.officer, "promises_broken")

        assert item["followUp"]["promiseDate"] == "2026-02-12"

    def test_broken_promise_is_dropped_when_the_loan_is_repaid(self, lender, loans):
        lender.pay(loans["broken"], 15_600)

        assert list_worklist(lender.officer, "promises_broken") == []

    def test_promise_is_dropped_after_30_days(self, lender, loans, clock):
        clock.move_to("2026-03-15")

        assert list_worklist(lender.officer, "promises_kept") == []
