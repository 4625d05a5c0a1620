from datetime import date

import pytest

from dev.import_files import build_client_file, build_loan_file
from mizania.imports import loans, runs
from mizania.ledger.models import AccountKey
from tests.support.finance import close_month, run_book_check
from tests.support.imports import (
    CUTOVER_DATE,
    LOAN_HEADER,
    LOAN_ROW,
    import_loans,
    join_lines,
    list_errors,
    list_items,
    upload_file,
)
from tests.support.paybill import ingest_receipt

pytestmark = pytest.mark.usefixtures("borrower")

# 4,333 fell due on 28 February and is unpaid, with a penalty of 150 carried.
LATE_ROW = "OLD-8,01234567,biashara,10000,3,31/01/2026,,150,13150"


def test_dry_run_totals_are_as_at_the_cutover(lender):
    totals = import_loans(lender, LOAN_ROW, LATE_ROW, dryRun=True)["totals"]

    figures = [totals[name] for name in ("balance", "principalOutstanding", "overdueCount")]
    assert figures == ["23550.00", "18000.00", 1]
    assert list_items(lender.admin, "/loans") == []


def test_unpaid_principal_is_posted_against_opening_equity_on_the_cutover_day(lender):
    import_loans(lender, LOAN_ROW)

    cutover_on = date.fromisoformat(CUTOVER_DATE)
    assert lender.get_account_balance(AccountKey.LOANS, as_of=cutover_on) == 8000
    assert lender.get_account_balance(AccountKey.OPENING_EQUITY) == -8000


@pytest.mark.parametrize("key", [AccountKey.FEE_INCOME, AccountKey.INTEREST_INCOME])
def test_no_past_income_is_booked(lender, imported_loan, key):
    assert lender.get_account_balance(key) == 0


def test_penalties_accrue_only_after_the_cutover(lender):
    import_loans(lender, LATE_ROW)

    # Three days at 1% of 4,333.
    assert list_items(lender.admin, "/loans")[0]["balance"] == f"{13_150 + 130}.00"


def test_old_account_number_matches_a_receipt(lender, imported_loan):
    assert str(ingest_receipt(lender, "old 7").loan_id) == imported_loan["id"]


def test_import_and_its_first_daily_job_send_no_sms(lender):
    import_loans(lender, LATE_ROW)

    lender.admin.post("/jobs/daily").raise_for_status()

    assert list_items(lender.admin, "/sms/messages") == []


def test_product_and_credit_limits_do_not_apply(lender):
    result = import_loans(lender, "BIG-1,01234567,Biashara,2000000,72,10/02/2026,0,0,")

    assert result["acceptedCount"] == 1


def test_client_is_found_by_an_id_that_lost_its_leading_zero(lender):
    assert import_loans(lender, LOAN_ROW.replace("01234567", "1234567"))["acceptedCount"] == 1


def test_second_import_changes_nothing_even_after_a_payment(lender, imported_loan):
    ingest_receipt(lender, "OLD-7")

    result = import_loans(lender, LOAN_ROW)

    assert (result["acceptedCount"], result["skippedCount"], result["errors"]) == (0, 1, [])


def test_corrected_figures_of_an_imported_loan_are_not_silently_skipped(lender, imported_loan):
    result = import_loans(lender, LOAN_ROW.replace("5200,0,10400", "6000,0,9600"))

    assert list_errors(result) == [(2, "account_no", "imported_with_other_figures")]


def test_balance_difference_shows_both_figures(lender):
    [error] = import_loans(lender, LOAN_ROW.replace("10400", "10000"))["errors"]

    assert error["code"] == "balance_differs"
    assert {name: float(value) for name, value in error["details"].items()} == {
        "stated": 10_000,
        "computed": 10_400,
    }


def test_file_with_an_error_imports_nothing(lender):
    import_loans(lender, LOAN_ROW, LATE_ROW.replace("biashara", "Kilimo"))

    assert list_items(lender.admin, "/loans") == []


@pytest.mark.parametrize(
    ("old", "new", "field", "code"),
    [
        ("OLD-8", "old 7", "account_no", "duplicate_row"),
        ("01234567", "999", "national_id", "unknown_client"),
        ("biashara", "Kilimo", "product", "unknown_product"),
        ("10000", "10000.50", "principal", "invalid_principal"),
        (",3,", ",0,", "term", "invalid_term"),
        (",3,", ",3 weeks,", "term", "term_unit_differs"),
        ("10000,3", "10,52", "term", "uneven_schedule"),
        ("31/01/2026", "15/03/2026", "disbursed_on", "disbursed_after_cutover"),
    ],
)
def test_invalid_row_is_reported(lender, old, new, field, code):
    result = import_loans(lender, LOAN_ROW, LATE_ROW.replace(old, new))

    assert list_errors(result) == [(3, field, code)]


def test_account_number_of_another_loan_is_an_error(lender):
    result = import_loans(lender, LOAN_ROW.replace("OLD-7", lender.create_active_loan().account_no))

    assert list_errors(result) == [(2, "account_no", "account_no_taken")]


def test_account_number_that_is_another_clients_id_is_an_error(lender):
    result = import_loans(lender, LOAN_ROW.replace("OLD-7", lender.create_client().national_id))

    assert list_errors(result) == [(2, "account_no", "account_no_is_national_id")]


@pytest.mark.parametrize(
    ("cutover_date", "code"),
    [
        ("2026-03-18", "future_date"),
        ("2026-03-17", "cutover_day_not_ended"),
        ("2026-02-28", "closed_month"),
    ],
)
def test_cutover_day_must_have_ended_in_the_open_period(lender, cutover_date, code):
    close_month(lender, "2026-02")
    content = join_lines(LOAN_HEADER, LOAN_ROW)

    response = upload_file(lender.admin, "loans", content, cutoverDate=cutover_date)

    assert response.json()["fieldErrors"] == {"cutoverDate": code}


def test_cutover_day_is_yesterday_by_default(lender):
    response = upload_file(lender.admin, "loans", join_lines(LOAN_HEADER, LOAN_ROW))

    assert response.json()["cutoverDate"] == "2026-03-16"


def test_books_are_in_order_after_an_import_of_several_batches(lender, monkeypatch):
    monkeypatch.setattr(runs, "BATCH_SIZE", 20)
    cutover_on = date.fromisoformat(CUTOVER_DATE)
    upload_file(lender.admin, "clients", build_client_file(50, branch_name="Head Office"))
    content = build_loan_file(50, product_name="Biashara", cutover_on=cutover_on)

    upload_file(lender.admin, "loans", content, cutoverDate=CUTOVER_DATE)

    report = run_book_check(lender)
    assert (report.passed, report.loan_count) == (True, 50)


def test_failure_after_the_loans_are_written_leaves_none(lender, monkeypatch):
    def raise_error(*arguments, **keywords):
        raise RuntimeError("simulated failure")

    monkeypatch.setattr(loans, "record_import", raise_error)

    with pytest.raises(RuntimeError, match="simulated"):
        import_loans(lender, LOAN_ROW)

    assert list_items(lender.admin, "/loans") == []
