import pytest

from mizania.ledger.chart import get_account_id
from mizania.ledger.models import AccountKey
from tests.support.finance import record_expense
from tests.support.reports import build_example_books, get_report, parse_csv


@pytest.fixture
def bank_id(lender):
    return get_account_id(lender.institution.id, AccountKey.BANK)


def export_rows(lender, **params):
    response = lender.accountant.get(
        "/reports/general-ledger/export", params={"format": "csv", **params}
    )
    header, *rows = parse_csv(response.content)
    return [dict(zip(header, row, strict=True)) for row in rows]


def test_account_moves_from_its_opening_to_its_closing_balance(lender, clock, bank_id):
    build_example_books(lender)
    clock.move_to("2026-03-01")
    record_expense(lender, amount="500")

    [bank] = get_report(lender, "general-ledger", accountId=bank_id)["accounts"]

    figures = [bank[name] for name in ("openingBalance", "debits", "credits", "closingBalance")]
    assert figures == ["85360.00", "0.00", "500.00", "84860.00"]


def test_debits_equal_credits(lender):
    build_example_books(lender)

    report = get_report(lender, "general-ledger")

    assert report["totalDebits"] == report["totalCredits"] == "120200.00"


def test_export_lists_lines_with_a_running_balance(lender, bank_id):
    build_example_books(lender)

    rows = export_rows(lender, accountId=bank_id)

    assert [(row["Type"], row["Debit"], row["Credit"], row["Balance"]) for row in rows] == [
        ("", "", "", "0.00"),
        ("Investor transaction", "100000.00", "", "100000.00"),
        ("Disbursement", "", "11640.00", "88360.00"),
        ("Expense", "", "3000.00", "85360.00"),
        ("", "100000.00", "14640.00", "85360.00"),
    ]


def test_export_does_not_depend_on_the_page_size(lender, monkeypatch):
    build_example_books(lender)
    expected_rows = export_rows(lender)

    monkeypatch.setattr("mizania.reports.general_ledger._FETCH_SIZE", 1)

    assert export_rows(lender) == expected_rows


def test_exported_payment_lines_carry_the_receipt_number(lender):
    payment = build_example_books(lender)

    rows = export_rows(lender)

    assert {row["Receipt"] for row in rows if row["Type"] == "Payment"} == {payment.receipt_no}


def test_account_of_another_institution_is_not_found(other_lender, bank_id):
    response = other_lender.accountant.get(f"/reports/general-ledger?accountId={bank_id}")

    assert response.status_code == 404


def test_income_balance_is_positive_on_screen_and_in_the_export(lender):
    build_example_books(lender)
    account_id = get_account_id(lender.institution.id, AccountKey.INTEREST_INCOME)

    [interest] = get_report(lender, "general-ledger", accountId=account_id)["accounts"]
    closing_row = export_rows(lender, accountId=account_id)[-1]

    assert interest["closingBalance"] == closing_row["Balance"] == "1200.00"
