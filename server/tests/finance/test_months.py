from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from sqlalchemy import select

from mizania.audit.models import AuditLog
from mizania.ledger.periods import get_open_period
from tests.support.finance import build_expense_body, close_month, record_expense


@pytest.fixture(autouse=True)
def move_to_april(lender, clock):
    """The institution is created in February."""
    clock.move_to("2026-04-15")


def map_states(months):
    return {item["month"]: item["state"] for item in months["months"]}


def post_close(lender, month):
    return lender.accountant.post(f"/books/months/{month}/close")


def post_reopen(lender, month):
    return lender.admin.post(f"/books/months/{month}/reopen", json={"reason": "Late invoice"})


def post_expense(lender, day):
    return lender.accountant.post("/expenses", json=build_expense_body(lender, date=day))


def test_months_start_at_the_earliest_entry(lender):
    record_expense(lender, date="2026-01-20")

    months = lender.accountant.get("/books/months").json()

    assert list(map_states(months)) == ["2026-04", "2026-03", "2026-02", "2026-01"]


def test_closing_a_month_closes_the_earlier_ones(lender):
    months = close_month(lender, "2026-03")

    assert map_states(months) == {"2026-04": "current", "2026-03": "closed", "2026-02": "closed"}


def test_last_day_of_a_closed_month_is_locked(lender):
    close_month(lender, "2026-03")

    assert post_expense(lender, "2026-03-31").json()["fieldErrors"] == {"date": "closed_month"}


def test_day_after_a_closed_month_is_open(lender):
    close_month(lender, "2026-03")

    assert post_expense(lender, "2026-04-01").status_code == 201


def test_month_cannot_be_closed_on_its_last_day(lender, clock):
    clock.move_to("2026-04-30", "23:30")

    assert post_close(lender, "2026-04").json()["code"] == "month_not_ended"


def test_month_can_be_closed_after_local_midnight(lender, clock):
    clock.move_to("2026-05-01", "00:30")

    assert close_month(lender, "2026-04")["closedThrough"] == "2026-04-30"


def test_closing_an_earlier_month_does_not_reopen_later_ones(lender):
    close_month(lender, "2026-03")

    assert post_close(lender, "2026-02").json()["code"] == "month_already_closed"


@pytest.mark.parametrize(("month", "status"), [("2025-12", 404), ("2026-13", 422)])
def test_month_outside_the_books_is_refused(lender, month, status):
    assert post_close(lender, month).status_code == status


def test_reopening_keeps_earlier_months_closed(lender):
    close_month(lender, "2026-03")

    assert post_reopen(lender, "2026-03").json()["closedThrough"] == "2026-02-28"


def test_reopening_the_first_month_unlocks_every_date(lender):
    close_month(lender, "2026-02")

    assert post_reopen(lender, "2026-02").json()["closedThrough"] is None


def test_months_reopen_newest_first(lender):
    close_month(lender, "2026-03")

    assert post_reopen(lender, "2026-02").json()["code"] == "not_newest_closed_month"


def test_only_an_administrator_is_offered_reopening(lender):
    close_month(lender, "2026-03")

    def list_reopenable(user):
        months = user.get("/books/months").json()["months"]
        return [item["month"] for item in months if item["canReopen"]]

    assert list_reopenable(lender.admin) == ["2026-03"]
    assert list_reopenable(lender.accountant) == []


def test_reason_for_reopening_is_audited(lender):
    close_month(lender, "2026-03")
    post_reopen(lender, "2026-03")

    with lender.begin() as session:
        new_values = session.scalar(
            select(AuditLog.new_values).where(
                AuditLog.entity_id == lender.institution.id,
                AuditLog.action == "institution.month_reopened",
            )
        )

    assert new_values["reason"] == "Late invoice"


def test_closing_waits_for_a_transaction_that_is_posting(lender):
    accountant = lender.accountant

    with ThreadPoolExecutor() as executor, lender.begin() as session:
        get_open_period(session, accountant.actor)
        closing = executor.submit(post_close, lender, "2026-03")
        finished, _ = wait([closing], timeout=0.5)

    assert not finished
    assert closing.result().status_code == 200
