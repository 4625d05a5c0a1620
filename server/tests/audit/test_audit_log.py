import csv
from io import StringIO

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from mizania.audit.models import AuditLog
from tests.support.accounts import PASSWORD, build_user_body
from tests.support.hr import create_approved_run, create_employee
from tests.support.loans import post_loan_action


def list_entries(lender, **params):
    return lender.admin.get("/audit-log", params=params).json()["items"]


def get_latest_changes(lender, **params):
    return {change["field"]: change for change in list_entries(lender, **params)[0]["changes"]}


def rename_branch(lender, name):
    lender.admin.put(f"/branches/{lender.branch.id}", json={"name": name})


def export_rows(lender, **params):
    response = lender.admin.get("/audit-log/export", params=params)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"))))


def get_exported_values(lender, action):
    return {row["Field"]: row["After"] for row in export_rows(lender) if row["Action"] == action}


def test_entry_names_the_user_the_action_and_the_record(lender):
    loan = lender.create_approved_loan()

    entry = list_entries(lender)[0]

    assert entry["userName"] == "Test manager"
    assert (entry["action"], entry["recordName"]) == ("loan.approved", loan.account_no)


def test_entry_has_the_old_and_new_value(lender):
    rename_branch(lender, "Thika")

    assert list_entries(lender)[0]["changes"] == [
        {"field": "name", "kind": "text", "oldValue": "Head Office", "newValue": "Thika"}
    ]


def test_reference_is_shown_as_the_name_of_its_record(lender):
    lender.admin.post("/users", json=build_user_body(branchId=str(lender.branch.id)))

    assert get_latest_changes(lender)["branchId"]["newValue"] == "Head Office"


def test_typed_text_that_looks_like_an_id_stays_text(lender, other_lender):
    rename_branch(lender, str(other_lender.branch.id))

    assert get_latest_changes(lender)["name"]["newValue"] == str(other_lender.branch.id)


@pytest.mark.parametrize(
    ("field", "kind"),
    [("principal", "money"), ("ratePct", "percentage"), ("state", "choice"), ("purpose", "text")],
)
def test_value_has_the_kind_of_its_column(lender, field, kind):
    lender.create_pending_loan()

    assert get_latest_changes(lender, entity="loan")[field]["kind"] == kind


def test_password_is_never_logged(lender):
    user_id = lender.admin.post("/users", json=build_user_body()).json()["id"]
    lender.admin.put(f"/users/{user_id}/password", json={"password": PASSWORD})

    entries = list_entries(lender, entityId=user_id)

    assert [entry["action"] for entry in entries] == ["user.password_set", "user.created"]
    assert PASSWORD not in str(entries)
    assert "bcrypt" not in str(entries)


def test_refused_change_is_not_logged(lender):
    lender.admin.post("/branches", json={"name": "Head Office"})

    assert list_entries(lender, entity="branch") == []


def test_filter_by_user(lender):
    lender.create_approved_loan()

    entries = list_entries(lender, userId=lender.manager.id)

    assert [entry["action"] for entry in entries] == ["loan.approved"]


def test_date_filter_uses_local_days(lender, clock):
    for day, time in [("2026-02-10", "23:59"), ("2026-02-11", "00:30"), ("2026-02-12", "00:00")]:
        clock.move_to(day, time)
        rename_branch(lender, time)

    entries = list_entries(lender, **{"from": "2026-02-11", "to": "2026-02-11"})

    assert [entry["changes"][0]["newValue"] for entry in entries] == ["00:30"]


@pytest.mark.parametrize("path", ["/audit-log", "/audit-log/export"])
def test_reversed_date_range_is_refused(lender, path):
    response = lender.admin.get(path, params={"from": "2026-02-11", "to": "2026-02-10"})

    assert response.json()["code"] == "reversed_date_range"


def test_export_has_one_row_in_words_for_each_changed_field(lender):
    rename_branch(lender, "Thika")

    [row] = export_rows(lender, entity="branch")

    assert row.pop("Time").startswith("2026-02-10 09:00")
    assert row == {
        "User": "Test admin",
        "Action": "Branch updated",
        "Record": "Thika",
        "Record ID": str(lender.branch.id),
        "Field": "Name",
        "Before": "Head Office",
        "After": "Thika",
    }


def test_export_keeps_a_formula_as_text(lender):
    rename_branch(lender, "=1+1")

    assert export_rows(lender, entity="branch")[0]["After"] == "'=1+1"


def test_export_spans_several_batches(lender, monkeypatch):
    monkeypatch.setattr("mizania.audit.service.EXPORT_BATCH_SIZE", 2)
    for name in "ABCDE":
        rename_branch(lender, name)

    assert [row["After"] for row in export_rows(lender, entity="branch")] == list("EDCBA")


@pytest.mark.parametrize("statement", [update(AuditLog).values(action="x"), delete(AuditLog)])
def test_database_rejects_changes_to_the_log(lender, statement):
    with pytest.raises(IntegrityError, match="append-only"), lender.begin() as session:
        session.execute(statement)


def test_export_shows_a_choice_in_words(lender):
    loan = lender.create_pending_loan()
    post_loan_action(lender.manager, loan, "write-off", note="Left the country")

    assert get_exported_values(lender, "Loan written off")["State"] == "Written off"


def test_export_shows_an_instant_in_local_time(lender):
    lender.create_approved_loan()

    assert get_exported_values(lender, "Loan approved")["Decided at"].startswith("2026-02-10 09:00")


def test_export_shows_a_boolean_as_yes_or_no(lender):
    lender.admin.post("/users", json=build_user_body())

    assert get_exported_values(lender, "User created")["Active"] == "Yes"


def test_export_shows_an_amount_with_two_decimals(lender):
    lender.create_pending_loan()

    assert get_exported_values(lender, "Loan applied")["Principal"] == "12000.00"


def test_export_shows_weekdays_by_name(lender):
    lender.admin.put("/settings/working-week", json={"workingWeekdays": [1, 6]})

    values = get_exported_values(lender, "Payroll settings updated")

    assert values["Working weekdays"] == "Monday, Saturday"


def test_export_keeps_a_typed_reason_unchanged(lender):
    body = {"creditLimit": "100", "reason": "see_note"}
    lender.manager.put(f"/clients/{lender.create_client().id}/credit-limit", json=body)

    assert get_exported_values(lender, "Client limit changed")["Reason"] == "see_note"


def test_absent_days_of_a_payslip_are_not_an_amount(lender):
    create_employee(lender)
    create_approved_run(lender, "2026-02")

    assert get_latest_changes(lender, entity="payslip")["absentDays"]["kind"] == "text"
