import pytest

from mizania.imports import runs
from tests.support.imports import CLIENT_ROW, import_clients, list_errors, list_items
from tests.support.threads import run_concurrently

SECOND_ROW = "Peter Kiptoo,22334455,0722000222,head office,,20000"


def test_dry_run_reports_totals_and_stores_nothing(lender):
    result = import_clients(lender, CLIENT_ROW, SECOND_ROW, dryRun=True)

    assert (result["acceptedCount"], result["totalCreditLimit"]) == (2, "70000.00")
    assert list_items(lender.admin, "/clients") == []


def test_national_id_keeps_its_leading_zero(lender):
    import_clients(lender, CLIENT_ROW)

    assert list_items(lender.admin, "/clients")[0]["nationalId"] == "01234567"


def test_file_with_an_error_imports_nothing(lender):
    result = import_clients(lender, CLIENT_ROW, SECOND_ROW.replace("0722000222", "2.547E+11"))

    assert result["acceptedCount"] == 0
    assert list_items(lender.admin, "/clients") == []


def test_error_names_row_column_value_and_cause(lender):
    [error] = import_clients(lender, CLIENT_ROW.replace("0711000111", "2.547E+11"))["errors"]

    values = [error[name] for name in ("row", "column", "value", "code")]
    assert values == [2, "Phone", "2.547E+11", "scientific_notation"]


def test_second_import_changes_nothing(lender):
    import_clients(lender, CLIENT_ROW)

    result = import_clients(lender, CLIENT_ROW)

    assert (result["acceptedCount"], result["skippedCount"]) == (0, 1)
    assert len(list_items(lender.admin, "/imports")) == 1


def test_id_that_lost_its_leading_zero_is_the_same_client(lender):
    import_clients(lender, CLIENT_ROW)

    assert import_clients(lender, CLIENT_ROW.replace("01234567", "1234567"))["skippedCount"] == 1


def test_file_sent_twice_at_once_is_imported_once(lender):
    lender.admin.get("/imports").raise_for_status()

    results = run_concurrently([lambda: import_clients(lender, CLIENT_ROW)] * 2)

    assert sorted(result["acceptedCount"] for result in results) == [0, 1]


def test_id_of_another_person_is_an_error(lender):
    lender.create_client(national_id="01234567")

    result = import_clients(lender, CLIENT_ROW)

    assert list_errors(result) == [(2, "national_id", "national_id_taken")]


def test_id_that_is_a_loan_account_number_is_an_error(lender):
    loan = lender.create_active_loan()

    result = import_clients(lender, CLIENT_ROW.replace("01234567", loan.account_no))

    assert list_errors(result) == [(2, "national_id", "national_id_is_account_no")]


@pytest.mark.parametrize(
    ("old", "new", "field", "code"),
    [
        ("22334455", "01234567", "national_id", "duplicate_row"),
        ("head office", "Thika", "branch", "unknown_branch"),
        (",,", ",01/01/2030,", "dob", "future_date"),
        ("Peter Kiptoo", "", "full_name", "missing_value"),
    ],
)
def test_invalid_row_is_reported(lender, old, new, field, code):
    result = import_clients(lender, CLIENT_ROW, SECOND_ROW.replace(old, new))

    assert list_errors(result) == [(3, field, code)]


def test_branch_is_required_when_there_are_several(lender):
    lender.create_branch("Thika")

    result = import_clients(lender, CLIENT_ROW.replace("Head Office", ""))

    assert list_errors(result) == [(2, "branch", "missing_value")]


def test_progress_is_visible_before_the_import_commits(lender):
    actor = lender.admin.actor
    with lender.begin() as session, runs.report_progress(session, actor, 900) as progress:
        progress.advance(500)

        response = lender.admin.get("/imports/progress")

    assert response.json() == {"processedCount": 500, "totalCount": 900}


def test_progress_is_cleared_after_an_import(lender):
    import_clients(lender, CLIENT_ROW)

    assert lender.admin.get("/imports/progress").json()["totalCount"] == 0
