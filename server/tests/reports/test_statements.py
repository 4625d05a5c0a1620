import pytest

from tests.support.finance import close_month, record_expense
from tests.support.loans import post_reversal
from tests.support.reports import build_example_books, get_report, map_lines

FEBRUARY = {"start": "2026-02-01", "end": "2026-02-28"}


def test_trial_balance_of_the_example_books(lender):
    build_example_books(lender)

    report = get_report(lender, "trial-balance")

    assert (report["totalDebit"], report["totalCredit"]) == ("101560.00", "101560.00")
    assert {row["account"]["name"]: (row["debit"], row["credit"]) for row in report["rows"]} == {
        "Bank": ("85360.00", "0.00"),
        "M-PESA": ("5200.00", "0.00"),
        "Loans": ("8000.00", "0.00"),
        "Investor capital": ("0.00", "100000.00"),
        "Interest income": ("0.00", "1200.00"),
        "Fee income": ("0.00", "360.00"),
        "Rent": ("3000.00", "0.00"),
    }


def test_balance_sheet_of_the_example_books(lender):
    build_example_books(lender)

    report = get_report(lender, "balance-sheet")

    assert report["assets"]["total"] == report["liabilitiesAndEquity"] == "98560.00"
    assert report["accumulatedSurplus"] == "-1440.00"


def test_income_statement_of_the_example_books(lender):
    build_example_books(lender)

    report = get_report(lender, "income-and-expenditure")

    assert (report["income"]["total"], report["expenses"]["total"]) == ("1560.00", "3000.00")
    assert report["surplus"] == "-1440.00"


def test_expense_appears_under_its_category(lender):
    record_expense(lender, amount="3000")

    report = get_report(lender, "income-and-expenditure", **FEBRUARY)

    assert map_lines(report["expenses"])["Rent"] == "3000.00"


def test_income_statement_compares_a_month_with_the_whole_month_before(lender, clock):
    record_expense(lender, amount="3000")
    clock.move_to("2026-03-05")
    record_expense(lender, amount="500")

    report = get_report(lender, "income-and-expenditure", start="2026-03-01", end="2026-03-31")

    assert (report["previousStart"], report["previousEnd"]) == ("2026-02-01", "2026-02-28")
    assert (report["surplus"], report["previousSurplus"]) == ("-500.00", "-3000.00")


def test_income_statement_compares_a_week_with_the_week_before(lender):
    report = get_report(lender, "income-and-expenditure", start="2026-02-02", end="2026-02-08")

    assert (report["previousStart"], report["previousEnd"]) == ("2026-01-26", "2026-02-01")


def test_period_includes_both_of_its_dates(lender):
    record_expense(lender, amount="3000")

    report = get_report(lender, "income-and-expenditure", start="2026-02-10", end="2026-02-10")

    assert report["expenses"]["total"] == "3000.00"


def test_trial_balance_includes_entries_before_the_period(lender):
    record_expense(lender, amount="3000")

    report = get_report(lender, "trial-balance", start="2026-03-01", end="2026-03-31")

    assert report["totalDebit"] == "3000.00"


def test_trial_balance_excludes_entries_after_the_period(lender):
    record_expense(lender, amount="3000")

    report = get_report(lender, "trial-balance", end="2026-02-09")

    assert report == {"rows": [], "totalDebit": "0.00", "totalCredit": "0.00"}


def test_balance_sheet_compares_with_the_day_before_the_period(lender, clock):
    build_example_books(lender)
    clock.move_to("2026-03-01")
    record_expense(lender, amount="500")

    report = get_report(lender, "balance-sheet")

    assert report["assets"]["total"] == "98060.00"
    assert report["assets"]["previousTotal"] == report["previousLiabilitiesAndEquity"] == "98560.00"


def test_branch_filter_excludes_other_branches(lender):
    thika = lender.create_branch("Thika")
    record_expense(lender, amount="3000")
    record_expense(lender, amount="700", branchId=str(thika.id))

    report = get_report(lender, "trial-balance", branchId=thika.id)

    assert (report["totalDebit"], report["totalCredit"]) == ("700.00", "700.00")


def test_empty_period_lists_the_main_accounts_at_zero(lender):
    report = get_report(lender, "income-and-expenditure")

    assert map_lines(report["income"]) == {
        "Interest income": "0.00",
        "Fee income": "0.00",
        "Penalty income": "0.00",
    }


@pytest.mark.parametrize(
    "name",
    [
        "income-and-expenditure",
        "trial-balance",
        "balance-sheet",
        "general-ledger",
        "portfolio-at-risk",
    ],
)
def test_later_reversal_leaves_a_closed_month_unchanged(lender, clock, name):
    payment = build_example_books(lender)
    clock.move_to("2026-03-05")
    close_month(lender, "2026-02")
    expected = get_report(lender, name, **FEBRUARY)

    post_reversal(lender, payment)

    assert get_report(lender, name, **FEBRUARY) == expected


def test_reversed_date_range_is_a_field_error(lender):
    response = lender.accountant.get("/reports/trial-balance?from=2026-02-10&to=2026-02-09")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"to": "reversed_date_range"}


def test_branch_of_another_institution_is_not_found(lender, other_lender):
    response = lender.accountant.get(f"/reports/trial-balance?branchId={other_lender.branch.id}")

    assert response.status_code == 404
