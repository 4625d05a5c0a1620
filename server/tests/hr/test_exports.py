import csv
from io import BytesIO

from pypdf import PdfReader

from tests.support.hr import create_approved_run, create_employee, create_run, mark_day


def read_payment_list(lender, run):
    response = lender.hr.get(f"/payroll-runs/{run['id']}/payment-list")
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def read_payslip(lender, run, employee):
    response = lender.hr.get(f"/payroll-runs/{run['id']}/payslips/{employee['id']}")
    return PdfReader(BytesIO(response.content)).pages[0].extract_text()


def test_payment_list_gives_the_phone_and_net_pay_of_each_employee(lender):
    create_employee(lender, phone="0712345678", deductions="1500")

    [row] = read_payment_list(lender, create_approved_run(lender))

    assert (row["Phone"], row["Net pay"]) == ("0712 345678", "20500.00")


def test_payment_list_keeps_a_formula_as_text(lender):
    create_employee(lender, name="=1+1")

    assert read_payment_list(lender, create_approved_run(lender))[0]["Name"] == "'=1+1"


def test_draft_has_no_payment_list(lender):
    response = lender.hr.get(f"/payroll-runs/{create_run(lender)['id']}/payment-list")

    assert response.json()["code"] == "invalid_payroll_state"


def test_payslip_explains_the_absence_deduction(lender):
    employee = create_employee(lender)
    mark_day(lender, employee, "2026-09-01", "absent")
    mark_day(lender, employee, "2026-09-02", "half_day")

    text = read_payslip(lender, create_approved_run(lender), employee)

    assert "Absence (1.5 days)" in text
    assert "20,500" in text


def test_payslip_keeps_markup_as_text(lender):
    employee = create_employee(lender, name="<b>Amina</b> & Co")

    assert "<b>Amina</b> & Co" in read_payslip(lender, create_approved_run(lender), employee)


def test_employee_outside_the_run_has_no_payslip(lender):
    create_employee(lender)
    run = create_approved_run(lender)
    employee = create_employee(lender)

    assert lender.hr.get(f"/payroll-runs/{run['id']}/payslips/{employee['id']}").status_code == 404
