"""Absences marked in September after its run was approved on 3 September."""

import pytest

from tests.support.hr import (
    create_approved_run,
    create_employee,
    create_run,
    get_run,
    mark_day,
    update_employee,
)


@pytest.fixture
def employee(lender):
    return create_employee(lender)


@pytest.fixture(autouse=True)
def september_run(lender, employee, clock):
    run = create_approved_run(lender, "2026-09")
    clock.move_to("2026-10-01")
    mark_day(lender, employee, "2026-09-30", "absent").raise_for_status()
    return run


def test_days_after_approval_count_as_present(lender, september_run):
    assert get_run(lender, september_run)["net"] == "22000.00"


def test_absence_is_deducted_in_the_next_run(lender):
    payslip = create_run(lender, "2026-10")["payslips"][0]

    assert (payslip["carriedAbsentDays"], payslip["net"]) == (1, "21000.00")


def test_absence_is_deducted_at_the_rate_of_its_own_month(lender, employee):
    update_employee(lender, employee, basicPay="44000")

    assert create_run(lender, "2026-10")["net"] == "43000.00"


def test_absence_is_deducted_only_once(lender, clock):
    create_approved_run(lender, "2026-10")
    clock.move_to("2026-11-02")

    assert create_run(lender, "2026-11")["net"] == "22000.00"


def test_absence_can_be_corrected_until_it_is_deducted(lender, employee):
    mark_day(lender, employee, "2026-09-30", "leave")

    assert create_run(lender, "2026-10")["net"] == "22000.00"


def test_deducted_absence_is_frozen(lender, employee):
    create_approved_run(lender, "2026-10")

    assert mark_day(lender, employee, "2026-09-30", "leave").json()["code"] == "attendance_locked"


def test_absence_in_a_month_without_a_run_is_not_carried(lender, employee):
    mark_day(lender, employee, "2026-08-31", "absent")

    assert create_run(lender, "2026-10")["payslips"][0]["carriedAbsentDays"] == 1


def test_absence_of_an_employee_who_was_not_paid_for_the_month_is_not_carried(lender):
    late_employee = create_employee(lender, name="Added late", startDate="2026-09-28")
    mark_day(lender, late_employee, "2026-09-29", "absent")

    assert create_run(lender, "2026-10")["payslips"][0]["net"] == "22000.00"
