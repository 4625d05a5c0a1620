from tests.support.hr import (
    create_approved_run,
    create_employee,
    create_run,
    get_run,
    mark_day,
    pay_run,
    update_employee,
)


def list_names(references):
    return [reference["name"] for reference in references]


def test_draft_lists_who_is_unmarked_on_which_day(lender):
    mark_day(lender, create_employee(lender, name="Amina"), "2026-09-01", "present")
    create_employee(lender, name="Brian")

    missing = create_run(lender)["missingAttendance"]

    assert {day["date"]: list_names(day["employees"]) for day in missing} == {
        "2026-09-01": ["Brian"],
        "2026-09-02": ["Amina", "Brian"],
    }


def test_draft_with_a_negative_net_names_the_employee(lender):
    create_employee(lender, name="Amina", startDate="2026-09-30", deductions="1500")

    run = create_run(lender)

    assert (run["canApprove"], list_names(run["negativeNetEmployees"])) == (False, ["Amina"])


def test_payslip_lists_what_changed_since_the_previous_month(lender, clock):
    employee = create_employee(lender)
    create_approved_run(lender)
    update_employee(lender, employee, allowances="2000")
    clock.move_to("2026-10-01")

    payslip = create_run(lender, "2026-10")["payslips"][0]

    assert payslip["netChange"] == "2000.00"
    assert payslip["changes"] == [
        {"component": "allowances", "previous": "0.00", "current": "2000.00"}
    ]


def test_first_run_has_no_change(lender):
    create_employee(lender)

    assert create_run(lender)["netChange"] is None


def test_run_names_those_who_left_since_the_previous_month(lender, clock):
    create_employee(lender, name="Amina", endDate="2026-09-30")
    create_approved_run(lender)
    clock.move_to("2026-10-01")

    assert list_names(create_run(lender, "2026-10")["departedEmployees"]) == ["Amina"]


def test_approved_run_names_those_added_after_approval(lender):
    create_employee(lender)
    run = create_approved_run(lender)

    create_employee(lender, name="Amina", startDate="2026-09-28")

    assert list_names(get_run(lender, run)["omittedEmployees"]) == ["Amina"]


def test_list_totals_drafts_and_approved_runs_newest_first(lender, clock):
    create_employee(lender)
    create_approved_run(lender)
    create_employee(lender, startDate="2026-10-01")
    clock.move_to("2026-10-01")
    create_run(lender, "2026-10")

    runs = lender.hr.get("/payroll-runs").json()["items"]

    assert [(run["state"], run["net"]) for run in runs] == [
        ("draft", "44000.00"),
        ("approved", "22000.00"),
    ]


def test_payslips_of_an_employee_omit_drafts(lender):
    employee = create_employee(lender)
    create_approved_run(lender)
    create_run(lender, "2026-08")

    payslips = lender.hr.get(f"/employees/{employee['id']}/payslips").json()

    assert [(payslip["month"], payslip["net"]) for payslip in payslips] == [("2026-09", "22000.00")]


def test_overview_counts_the_attendance_of_today(lender):
    mark_day(lender, create_employee(lender), "2026-09-03", "half_day")
    create_employee(lender)

    counts = lender.hr.get("/hr/overview").json()["counts"]

    assert counts == {"present": 0, "absent": 0, "leave": 0, "halfDay": 1, "unmarked": 1}


def test_overview_lists_incomplete_days(lender):
    mark_day(lender, create_employee(lender), "2026-09-01", "present")

    assert lender.hr.get("/hr/overview").json()["incompleteDays"] == ["2026-09-02"]


def test_overview_lists_earlier_runs_until_they_are_paid(lender, clock):
    create_employee(lender)
    create_run(lender, "2026-08")
    pay_run(lender, create_approved_run(lender))
    clock.move_to("2026-10-01")

    runs = lender.hr.get("/hr/overview").json()["earlierUnpaidRuns"]

    assert [run["month"] for run in runs] == ["2026-08"]
