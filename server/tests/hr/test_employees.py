import pytest

from tests.support.hr import build_employee_input, create_employee, update_employee


def list_names(lender, **params):
    return [item["name"] for item in lender.hr.get("/employees", params=params).json()["items"]]


def test_employee_shows_the_net_of_a_full_month(lender):
    employee = create_employee(lender, allowances="3000", deductions="1250.50")

    assert employee["fullMonthNet"] == "23749.50"


def test_duplicate_national_id_is_refused(lender):
    create_employee(lender, nationalId="12345678")

    response = lender.hr.post(
        "/employees", json=build_employee_input(lender, nationalId="1234 5678")
    )

    assert response.json()["fieldErrors"] == {"nationalId": "duplicate_employee"}


def test_end_date_before_start_date_is_refused(lender):
    response = update_employee(lender, create_employee(lender), endDate="2025-12-31")

    assert response.json()["fieldErrors"] == {"endDate": "end_before_start"}


def test_branch_of_another_institution_is_refused(lender, other_lender):
    body = build_employee_input(lender, branchId=str(other_lender.branch.id))

    assert lender.hr.post("/employees", json=body).status_code == 404


def test_transfer_returns_the_new_branch_name(lender):
    branch = lender.create_branch("Thika")

    response = update_employee(lender, create_employee(lender), branchId=str(branch.id))

    assert response.json()["branchName"] == "Thika"


@pytest.mark.parametrize(("end_date", "active"), [("2026-09-03", True), ("2026-09-02", False)])
def test_employee_is_active_through_the_end_date(lender, end_date, active):
    assert create_employee(lender, endDate=end_date)["active"] is active


def test_list_filters_by_active(lender):
    create_employee(lender, name="Current")
    create_employee(lender, name="Former", endDate="2026-03-31")

    assert list_names(lender, active=False) == ["Former"]


def test_list_counts_ignore_the_active_filter(lender):
    create_employee(lender)
    create_employee(lender, endDate="2026-03-31")

    page = lender.hr.get("/employees", params={"active": True}).json()

    assert (page["activeCount"], page["inactiveCount"]) == (1, 1)


@pytest.mark.parametrize("search", ["wanjiru mary", "cashier", "87654321", "0722 000 111"])
def test_search_matches_name_job_title_national_id_or_phone(lender, search):
    create_employee(lender)
    create_employee(
        lender, name="Mary Wanjiru", role="Cashier", nationalId="87654321", phone="0722000111"
    )

    assert list_names(lender, search=search) == ["Mary Wanjiru"]


@pytest.mark.parametrize("role", ["manager", "officer", "accountant"])
def test_other_roles_cannot_read_employees(lender, role):
    assert getattr(lender, role).get("/employees").status_code == 403
