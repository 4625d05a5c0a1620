from concurrent.futures import ThreadPoolExecutor
from datetime import date

from mizania.ledger.models import AccountKey
from tests.support.finance import close_month
from tests.support.hr import (
    approve_run,
    create_approved_run,
    create_employee,
    create_run,
    get_run,
    mark_day,
    mark_missing_as_present,
    pay_run,
    update_employee,
)


def test_two_absences_in_a_22_day_month_give_a_net_of_20000(lender):
    employee = create_employee(lender, basicPay="22000")
    mark_day(lender, employee, "2026-09-01", "absent")
    mark_day(lender, employee, "2026-09-02", "absent")

    assert create_approved_run(lender)["payslips"][0]["net"] == "20000.00"


def test_month_has_only_one_run(lender):
    create_run(lender)

    response = lender.hr.post("/payroll-runs", json={"month": "2026-09"})

    assert response.json()["fieldErrors"] == {"month": "duplicate_payroll_run"}


def test_future_month_is_refused(lender):
    response = lender.hr.post("/payroll-runs", json={"month": "2026-10"})

    assert response.json()["fieldErrors"] == {"month": "future_month"}


def test_draft_follows_later_changes(lender):
    employee = create_employee(lender)
    run = create_run(lender)

    mark_day(lender, employee, "2026-09-01", "absent")

    assert get_run(lender, run)["net"] == "21000.00"


def test_deleted_draft_frees_its_month(lender):
    lender.hr.delete(f"/payroll-runs/{create_run(lender)['id']}")

    assert lender.hr.post("/payroll-runs", json={"month": "2026-09"}).status_code == 201


def test_missing_attendance_blocks_approval(lender):
    create_employee(lender)

    assert approve_run(lender, create_run(lender)).json()["code"] == "attendance_incomplete"


def test_attendance_is_required_only_from_the_start_date(lender):
    create_employee(lender, startDate="2026-09-03")

    assert approve_run(lender, create_run(lender)).status_code == 200


def test_negative_net_blocks_approval_and_names_the_employee(lender):
    create_employee(lender, name="Mary Wanjiru", deductions="22000.01")
    run = create_run(lender)
    mark_missing_as_present(lender, run)

    error = approve_run(lender, run).json()

    assert (error["code"], error["details"]) == ("negative_net_pay", {"name": "Mary Wanjiru"})


def test_run_without_employees_cannot_be_approved(lender):
    assert approve_run(lender, create_run(lender)).json()["code"] == "empty_payroll"


def test_total_that_changed_since_the_review_blocks_approval(lender):
    employee = create_employee(lender, startDate="2026-09-03")
    run = create_run(lender)
    update_employee(lender, employee, basicPay="90000")

    assert approve_run(lender, run, expectedNet=run["net"]).json()["code"] == "payroll_changed"


def test_approved_payslips_ignore_later_changes_to_the_employee(lender):
    employee = create_employee(lender)
    run = create_approved_run(lender)

    update_employee(lender, employee, name="Renamed", basicPay="90000")

    assert get_run(lender, run)["payslips"] == run["payslips"]


def test_approved_run_cannot_be_deleted(lender):
    create_employee(lender)

    response = lender.hr.delete(f"/payroll-runs/{create_approved_run(lender)['id']}")

    assert response.json()["code"] == "invalid_payroll_state"


def test_approval_freezes_marked_attendance(lender):
    employee = create_employee(lender)
    create_approved_run(lender)

    assert mark_day(lender, employee, "2026-09-01", "absent").json()["code"] == "attendance_locked"


def test_repeating_a_frozen_mark_is_accepted(lender):
    employee = create_employee(lender)
    create_approved_run(lender)

    assert mark_day(lender, employee, "2026-09-01", "present").status_code == 200


def test_approval_posts_earned_pay_as_salaries(lender):
    employee = create_employee(lender, allowances="3000", deductions="1500")
    mark_day(lender, employee, "2026-09-01", "absent")

    create_approved_run(lender)

    assert lender.get_account_balance(AccountKey.SALARIES) == 24_000
    assert lender.get_account_balance(AccountKey.NET_PAY_PAYABLE) == -22_500
    assert lender.get_account_balance(AccountKey.DEDUCTIONS_PAYABLE) == -1_500


def test_salaries_are_posted_to_the_branch_of_each_employee(lender):
    branch = lender.create_branch("Thika")
    create_employee(lender)
    create_employee(lender, branchId=str(branch.id), basicPay="30000")

    create_approved_run(lender)

    assert lender.get_account_balance(AccountKey.SALARIES, branch_id=branch.id) == 30_000


def test_concurrent_approvals_post_once(lender):
    create_employee(lender)
    run = create_run(lender)
    mark_missing_as_present(lender, run)

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: approve_run(lender, run), range(4)))

    assert lender.get_account_balance(AccountKey.SALARIES) == 22_000


def test_payment_moves_net_pay_out_of_the_cash_account(lender):
    create_employee(lender, deductions="1500")

    pay_run(lender, create_approved_run(lender), method="mpesa")

    assert lender.get_account_balance(AccountKey.NET_PAY_PAYABLE) == 0
    assert lender.get_account_balance(AccountKey.MPESA) == -20_500


def test_draft_cannot_be_paid(lender):
    assert pay_run(lender, create_run(lender)).json()["code"] == "invalid_payroll_state"


def test_run_cannot_be_paid_twice(lender):
    create_employee(lender)
    run = create_approved_run(lender)
    pay_run(lender, run)

    assert pay_run(lender, run).json()["code"] == "invalid_payroll_state"


def test_payment_cannot_precede_approval(lender):
    create_employee(lender)

    response = pay_run(lender, create_approved_run(lender), paidOn="2026-09-02")

    assert response.json()["fieldErrors"] == {"paidOn": "paid_before_approval"}


def test_payment_cannot_be_dated_in_the_future(lender):
    create_employee(lender)

    response = pay_run(lender, create_approved_run(lender), paidOn="2026-09-04")

    assert response.json()["fieldErrors"] == {"paidOn": "future_date"}


def test_salaries_approved_in_the_next_month_belong_to_their_own_month(lender, clock):
    create_employee(lender)
    clock.move_to("2026-10-02")

    create_approved_run(lender, "2026-09")

    assert lender.get_account_balance(AccountKey.SALARIES, as_of=date(2026, 9, 29)) == 0
    assert lender.get_account_balance(AccountKey.SALARIES, as_of=date(2026, 9, 30)) == 22_000


def test_salaries_of_a_closed_month_are_posted_on_the_day_of_approval(lender, clock):
    create_employee(lender)
    clock.move_to("2026-10-02")
    close_month(lender, "2026-09")

    create_approved_run(lender, "2026-09")

    assert lender.get_account_balance(AccountKey.SALARIES, as_of=date(2026, 10, 1)) == 0
    assert lender.get_account_balance(AccountKey.SALARIES, as_of=date(2026, 10, 2)) == 22_000
