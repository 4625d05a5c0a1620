import pytest

from mizania.ledger.models import AccountKey
from tests.support.finance import build_line, build_manual_entry_body, record_manual_entry, void


def post_lines(lender, *lines):
    body = build_manual_entry_body(lender, lines=[build_line(lender, *line) for line in lines])
    return lender.accountant.post("/manual-entries", json=body)


def test_entry_posts_every_line(lender):
    post_lines(
        lender,
        ("deductions_payable", "debit", 900),
        ("bank", "credit", 600),
        ("mpesa", "credit", 300),
    )

    keys = [AccountKey.DEDUCTIONS_PAYABLE, AccountKey.BANK, AccountKey.MPESA]
    assert [lender.get_account_balance(key) for key in keys] == [900, -600, -300]


def test_unbalanced_entry_is_refused_with_both_totals(lender):
    error = post_lines(lender, ("cash", "debit", 100), ("bank", "credit", 99)).json()

    assert error["code"] == "unbalanced_entry"
    assert error["details"] == {"totalDebit": "100.00", "totalCredit": "99.00"}


@pytest.mark.parametrize(
    "key",
    ["loans", "client_credit", "unmatched_receipts", "investor_capital", "interest_income"],
)
def test_controlled_account_is_refused(lender, key):
    response = post_lines(lender, ("cash", "debit", 100), (key, "credit", 100))

    assert response.json()["fieldErrors"] == {"lines.1.accountId": "controlled_account"}


def test_account_on_two_lines_is_refused(lender):
    response = post_lines(lender, ("cash", "debit", 100), ("cash", "credit", 100))

    assert response.json()["fieldErrors"] == {"lines.1.accountId": "repeated_account"}


def test_account_of_another_institution_is_refused(lender, other_lender):
    lines = [build_line(lender, "cash", "debit", 5), build_line(other_lender, "bank", "credit", 5)]

    response = lender.accountant.post(
        "/manual-entries", json=build_manual_entry_body(lender, lines=lines)
    )

    assert response.status_code == 404


def test_void_cancels_the_entry(lender):
    void(lender, "manual-entries", record_manual_entry(lender)).raise_for_status()

    assert lender.get_account_balance(AccountKey.CASH) == 0
