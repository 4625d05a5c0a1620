from concurrent.futures import ThreadPoolExecutor, wait
from datetime import date

import pytest

from mizania.collections import daily_jobs, overdue_check
from mizania.finance.book_check import check_books
from tests.support.collections import run_daily_jobs


def get_figures(lender, loan):
    stored = lender.reload(loan)
    return stored.state, stored.balance


def test_loan_stays_active_on_the_last_grace_day(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-13")

    run_daily_jobs(lender)

    assert get_figures(lender, loan) == ("active", 15_600)


def test_loan_becomes_overdue_on_the_first_late_day(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-14", "00:01")

    run_daily_jobs(lender)

    assert get_figures(lender, loan) == ("overdue", 15_652)


def test_missed_runs_lose_no_penalty(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-14")
    run_daily_jobs(lender)
    clock.move_to("2026-03-20")

    run_daily_jobs(lender)

    assert get_figures(lender, loan) == ("overdue", 15_964)


def test_second_run_changes_nothing(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    run_daily_jobs(lender)

    run_daily_jobs(lender)

    assert get_figures(lender, loan) == ("overdue", 15_964)


@pytest.mark.faults
def test_concurrent_runs_equal_one(lender, clock, session_factory, monkeypatch):
    monkeypatch.setattr(daily_jobs, "BATCH_SIZE", 2)
    loans = [lender.create_active_loan() for _ in range(5)]
    clock.move_to("2026-03-20")

    with ThreadPoolExecutor() as executor:
        runs = [
            executor.submit(daily_jobs.run_daily_jobs, session_factory, lender.system_actor)
            for _ in range(2)
        ]

    assert [run.exception() for run in runs] == [None, None]
    assert [get_figures(lender, loan) for loan in loans] == [("overdue", 15_964)] * 5


def test_job_over_several_batches_processes_every_loan(lender, clock, monkeypatch):
    monkeypatch.setattr(daily_jobs, "BATCH_SIZE", 2)
    loans = [lender.create_active_loan() for _ in range(5)]
    clock.move_to("2026-03-14")

    result = run_daily_jobs(lender)

    assert [lender.reload(loan).state for loan in loans] == ["overdue"] * 5
    assert result["overdueCheck"]["resultCount"] == 5


def test_loan_that_cannot_have_changed_is_not_replayed(lender, clock):
    loan = lender.create_active_loan()
    lender.pay(loan, 5_200)
    clock.move_to("2026-03-20")

    run_daily_jobs(lender)

    assert lender.reload(loan).replayed_on == date(2026, 2, 10)


def test_job_continues_past_a_loan_that_fails(lender, clock, monkeypatch):
    first, failing, last = (lender.create_active_loan() for _ in range(3))
    recompute_loans = overdue_check.recompute_loans

    def fail_for_one_loan(session, actor, period, loans):
        recompute_loans(session, actor, period, loans)
        if any(loan.id == failing.id for loan in loans):
            raise ValueError("corrupt loan")

    monkeypatch.setattr(overdue_check, "recompute_loans", fail_for_one_loan)
    clock.move_to("2026-03-14")

    result = run_daily_jobs(lender)

    states = [lender.reload(loan).state for loan in (first, failing, last)]
    assert states == ["overdue", "active", "overdue"]
    assert result["overdueCheck"]["failedCount"] == 1


def test_job_leaves_other_institutions_alone(lender, other_lender, clock):
    loan = other_lender.create_active_loan()
    clock.move_to("2026-03-20")

    run_daily_jobs(lender)

    assert other_lender.reload(loan).state == "active"


@pytest.mark.faults
def test_reversal_during_the_job_equals_a_payment_never_made(lender, clock, app, monkeypatch):
    loan = lender.create_active_loan()
    payment = lender.pay(loan, 2_000)
    clock.move_to("2026-03-20")
    accountant = lender.accountant
    recompute_loans = overdue_check.recompute_loans
    reversals = []

    with ThreadPoolExecutor() as executor:

        def reverse_while_the_loan_is_locked(*arguments):
            path = f"/payments/{payment.id}/reverse"
            reversals.append(executor.submit(accountant.post, path, json={"reason": "Bounced"}))
            # The reversal must wait for the job's transaction.
            assert not wait(reversals, timeout=0.3).done
            return recompute_loans(*arguments)

        monkeypatch.setattr(overdue_check, "recompute_loans", reverse_while_the_loan_is_locked)
        result = run_daily_jobs(lender)

    assert (result["overdueCheck"]["failedCount"], reversals[0].result().status_code) == (0, 200)
    assert get_figures(lender, loan) == ("overdue", 15_964)
    assert check_books(app.state.engine, lender.system_actor).passed
