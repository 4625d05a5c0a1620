from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import pytest

from mizania.clients.models import ClientStatus
from mizania.collections import daily_jobs
from mizania.loans.decisions import write_off_loan
from tests.support.collections import run_daily_jobs
from tests.support.messaging import list_bodies, list_messages


def run_on(lender, clock, *days):
    for day in days:
        clock.move_to(day)
        run_daily_jobs(lender)


def run_daily(lender, clock, *, first_day, day_count):
    start = date.fromisoformat(first_day)
    run_on(lender, clock, *(start + timedelta(days=index) for index in range(day_count)))


def list_dates(lender, event):
    return [message["createdAt"][:10] for message in list_messages(lender, event)]


def put_rule(lender, **values):
    return lender.admin.put(
        "/settings/reminders", json={"daysBefore": 2, "daysAfter": [1], **values}
    )


def test_installment_due_yesterday_with_no_grace_queues_the_missed_template(lender, clock):
    client = lender.create_client(full_name="Amina Otieno")
    loan = lender.create_active_loan(client=client, product=lender.create_product(grace_days=0))

    run_on(lender, clock, "2026-03-11")

    (message,) = list_messages(lender, "missed")
    assert lender.reload(loan).state == "overdue"
    assert (message["status"], message["phone"]) == ("queued", client.phone)
    assert message["body"] == (
        "Dear Amina Otieno, you missed a payment due on 10/03/2026. "
        f"Please pay KES 5,252 today by M-PESA Paybill, account {loan.account_no}."
    )


def test_due_soon_is_sent_once_two_days_before(lender, clock):
    lender.create_active_loan()

    run_daily(lender, clock, first_day="2026-03-07", day_count=5)

    assert list_dates(lender, "due_soon") == ["2026-03-08"]


def test_missed_is_sent_on_the_first_and_seventh_day_after_grace(lender, clock):
    lender.create_active_loan()

    run_daily(lender, clock, first_day="2026-03-13", day_count=9)

    assert list_dates(lender, "missed") == ["2026-03-14", "2026-03-20"]


def test_each_installment_has_its_own_reminders(lender, clock):
    lender.create_active_loan()

    run_on(lender, clock, "2026-03-08", "2026-03-20", "2026-04-08", "2026-04-14")

    assert list_dates(lender, "due_soon") == ["2026-03-08", "2026-04-08"]
    assert list_dates(lender, "missed") == ["2026-03-20", "2026-04-14"]


def test_after_downtime_only_the_latest_reminder_is_sent(lender, clock):
    lender.create_active_loan()

    run_on(lender, clock, "2026-04-25", "2026-04-26")

    assert list_dates(lender, "missed") == ["2026-04-25"]
    assert list_dates(lender, "due_soon") == []


def test_due_soon_missed_in_downtime_is_sent_up_to_the_due_date(lender, clock):
    lender.create_active_loan()

    run_on(lender, clock, "2026-03-10")

    assert list_dates(lender, "due_soon") == ["2026-03-10"]


@pytest.mark.faults
def test_concurrent_runs_queue_one_reminder(lender, clock, session_factory):
    loans = [lender.create_active_loan() for _ in range(3)]
    clock.move_to("2026-03-14")

    with ThreadPoolExecutor() as executor:
        for _ in range(3):
            executor.submit(daily_jobs.run_daily_jobs, session_factory, lender.system_actor)

    assert len(list_messages(lender, "missed")) == len(loans)


def test_paid_installment_gets_no_reminder(lender, clock):
    lender.pay(lender.create_active_loan(), 5_200)

    run_on(lender, clock, "2026-03-08", "2026-03-14")

    assert list_bodies(lender, "due_soon") + list_bodies(lender, "missed") == []


def test_due_soon_asks_only_for_the_unpaid_part(lender, clock):
    lender.pay(lender.create_active_loan(), 2_000)

    run_on(lender, clock, "2026-03-08")

    assert "KES 3,200 is due on 10/03/2026" in list_bodies(lender, "due_soon")[0]


def test_written_off_loan_gets_no_reminder(lender, clock):
    lender.call(write_off_loan, loan_id=lender.create_active_loan().id, note="Moved away")

    run_on(lender, clock, "2026-03-08", "2026-03-14")

    assert list_bodies(lender, "due_soon") + list_bodies(lender, "missed") == []


def test_blacklisted_client_gets_no_reminder(lender, clock):
    client = lender.create_client()
    lender.create_active_loan(client=client)
    client.status = ClientStatus.BLACKLISTED
    lender.save(client)

    run_on(lender, clock, "2026-03-14")

    assert list_bodies(lender, "missed") == []


def test_default_rule_is_two_days_before_and_one_and_seven_after(lender):
    assert lender.admin.get("/settings/reminders").json() == {"daysBefore": 2, "daysAfter": [1, 7]}


def test_changed_rule_decides_the_days(lender, clock):
    lender.create_active_loan()
    put_rule(lender, daysBefore=0, daysAfter=[2])

    run_daily(lender, clock, first_day="2026-03-09", day_count=8)

    assert list_dates(lender, "due_soon") == ["2026-03-10"]
    assert list_dates(lender, "missed") == ["2026-03-15"]


def test_adding_a_day_that_has_passed_sends_no_second_reminder(lender, clock):
    lender.create_active_loan()
    run_on(lender, clock, "2026-03-20")

    put_rule(lender, daysAfter=[1, 5])
    run_on(lender, clock, "2026-03-21")

    assert list_dates(lender, "missed") == ["2026-03-20"]


def test_days_after_are_stored_in_order_without_repeats(lender):
    assert put_rule(lender, daysAfter=[7, 1, 7]).json()["daysAfter"] == [1, 7]


@pytest.mark.parametrize("values", [{"daysBefore": -1}, {"daysBefore": 31}, {"daysAfter": [0]}])
def test_day_out_of_range_is_refused(lender, values):
    assert put_rule(lender, **values).status_code == 422
