import pytest

from mizania.core.actor import Role
from mizania.core.exports import pdf_writer
from mizania.reports.schemas import ReportName
from tests.support.finance import close_month, record_expense
from tests.support.reports import build_example_books, extract_pdf_text, parse_csv

# A figure of each report of the example books on 20 April, when the loan is late.
EXPECTED_FIGURES = {
    ReportName.INCOME_AND_EXPENDITURE: "1,560.00",
    ReportName.TRIAL_BALANCE: "101,560.00",
    ReportName.BALANCE_SHEET: "98,560.00",
    ReportName.GENERAL_LEDGER: "85,360.00",
    ReportName.PORTFOLIO_AT_RISK: "8,000.00",
    ReportName.LOANS_AT_RISK: "8,000.00",
    ReportName.COLLECTIONS: "5,200.00",
    ReportName.DISBURSEMENTS: "12,000.00",
    ReportName.DISBURSED_LOANS: "11,640.00",
}


def export_report(user, name, export_format):
    return user.get(f"/reports/{name}/export?from=2026-02-01&format={export_format}")


@pytest.fixture
def example_books(lender, clock):
    build_example_books(lender)
    clock.move_to("2026-04-20")


@pytest.mark.usefixtures("example_books")
@pytest.mark.parametrize("name", ReportName)
def test_pdf_prints_the_figures_of_the_report(lender, name):
    response = export_report(lender.accountant, name, "pdf")

    assert EXPECTED_FIGURES[name] in extract_pdf_text(response.content)


@pytest.mark.usefixtures("example_books")
@pytest.mark.parametrize("name", ReportName)
def test_csv_holds_the_figures_of_the_report(lender, name):
    rows = parse_csv(export_report(lender.accountant, name, "csv").content)

    assert EXPECTED_FIGURES[name].replace(",", "") in [cell for row in rows for cell in row]


@pytest.mark.parametrize("name", ReportName)
def test_empty_report_is_exported_with_zeros(lender, name):
    assert "0.00" in extract_pdf_text(export_report(lender.accountant, name, "pdf").content)


def test_download_is_named_after_the_report_and_period(lender):
    response = export_report(lender.accountant, "trial-balance", "csv")

    assert "trial-balance_2026-02-01_2026-02-10.csv" in response.headers["Content-Disposition"]


def test_pdf_names_the_branch_to_which_its_user_is_limited(lender):
    manager = lender.create_user(Role.MANAGER, branch=lender.create_branch("Thika"))

    assert "Thika" in extract_pdf_text(export_report(manager, "trial-balance", "pdf").content)


def test_client_name_does_not_become_a_formula(lender):
    lender.create_active_loan(client=lender.create_client(full_name="=1+1"))

    rows = parse_csv(export_report(lender.accountant, "disbursed-loans", "csv").content)

    assert rows[1][rows[0].index("Client")] == "'=1+1"


@pytest.mark.usefixtures("example_books")
def test_pdf_over_the_row_limit_is_refused(lender, monkeypatch):
    monkeypatch.setattr(pdf_writer, "MAX_PDF_ROW_COUNT", 5)

    response = export_report(lender.accountant, "general-ledger", "pdf")

    assert (response.status_code, response.json()["code"]) == (422, "pdf_too_long")


def test_statement_says_when_its_period_is_closed(lender, clock):
    record_expense(lender)
    clock.move_to("2026-03-05")
    close_month(lender, "2026-02")

    response = lender.accountant.get("/reports/trial-balance/export?to=2026-02-28&format=pdf")

    assert "Closed" in extract_pdf_text(response.content)
