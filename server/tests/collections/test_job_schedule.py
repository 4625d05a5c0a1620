from dataclasses import replace

import pytest

from mizania.collections import daily_jobs, overdue_check
from tests.support.collections import run_daily_jobs
from tests.support.messaging import list_messages


@pytest.fixture
def run_scheduler(lender, clock, session_factory):
    """Moves to a time in Nairobi, runs what is due, and returns the last runs."""

    def run_at(day, time, *, timezone="Africa/Nairobi"):
        clock.move_to(day, time)
        actor = replace(lender.system_actor, timezone=timezone)
        daily_jobs.run_due_jobs_of_institution(session_factory, actor)
        return lender.admin.get("/jobs/daily").json()

    return run_at


def test_jobs_have_no_last_run_at_first(lender):
    assert lender.admin.get("/jobs/daily").json() == {"overdueCheck": None, "reminders": None}


def test_overdue_check_runs_after_local_midnight(lender, run_scheduler):
    loan = lender.create_active_loan()
    run_scheduler("2026-03-13", "23:58")

    run_scheduler("2026-03-14", "00:01")

    assert lender.reload(loan).state == "overdue"


def test_reminders_wait_for_eight_in_the_morning(run_scheduler):
    assert run_scheduler("2026-03-14", "07:58")["reminders"] is None
    assert run_scheduler("2026-03-14", "08:00")["reminders"] is not None


def test_reminders_follow_the_timezone_of_the_institution(run_scheduler):
    assert run_scheduler("2026-03-14", "09:58", timezone="Africa/Lagos")["reminders"] is None
    assert run_scheduler("2026-03-14", "10:00", timezone="Africa/Lagos")["reminders"] is not None


def test_jobs_run_once_a_day(run_scheduler):
    first_runs = run_scheduler("2026-03-14", "08:00")

    assert run_scheduler("2026-03-14", "15:00") == first_runs


def test_reminders_catch_up_in_the_afternoon(lender, run_scheduler):
    lender.create_active_loan()

    run_scheduler("2026-03-14", "15:00")

    assert len(list_messages(lender, "missed")) == 1


def test_reminders_do_not_catch_up_at_night(run_scheduler):
    assert run_scheduler("2026-03-14", "22:00")["reminders"] is None


def test_manual_run_before_eight_does_not_replace_the_scheduled_one(lender, clock, run_scheduler):
    clock.move_to("2026-03-14", "07:00")
    manual_runs = run_daily_jobs(lender)

    assert run_scheduler("2026-03-14", "08:00")["reminders"] != manual_runs["reminders"]


def test_failed_loan_is_retried_after_an_hour(lender, run_scheduler, monkeypatch):
    loan = lender.create_active_loan()
    with monkeypatch.context() as patch:
        patch.setattr(overdue_check, "recompute_loans", raise_error)
        run_scheduler("2026-03-14", "00:01")

    run_scheduler("2026-03-14", "01:02")

    assert lender.reload(loan).state == "overdue"


def test_failing_institution_does_not_stop_the_others(
    lender, other_lender, session_factory, monkeypatch
):
    attempted_ids = []

    def record_and_fail(_, actor):
        attempted_ids.append(actor.institution_id)
        raise_error()

    monkeypatch.setattr(daily_jobs, "run_due_jobs_of_institution", record_and_fail)

    daily_jobs.run_due_jobs(session_factory)

    assert {lender.institution.id, other_lender.institution.id} <= set(attempted_ids)


def raise_error(*arguments):
    raise ValueError("corrupt record")
