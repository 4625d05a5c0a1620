from datetime import date

from mizania.ledger.models import AccountKey
from tests.support.finance import run_book_check
from tests.support.imports import list_items


def set_balance(lender, **values):
    body = {"date": "2026-02-09", "cash": "100", "bank": "2000", "mpesa": "30.50"} | values
    return lender.admin.put(f"/branches/{lender.branch.id}/opening-balance", json=body)


def test_balances_are_posted_against_opening_equity(lender):
    set_balance(lender)

    assert lender.get_account_balance(AccountKey.BANK) == 2000
    assert lender.get_account_balance(AccountKey.OPENING_EQUITY) == -2130.5
    assert run_book_check(lender).passed


def test_correction_replaces_the_earlier_balances_on_their_date(lender):
    set_balance(lender, date="2026-02-01")

    set_balance(lender, bank="500")

    assert lender.get_account_balance(AccountKey.BANK, as_of=date(2026, 2, 1)) == 0
    assert lender.get_account_balance(AccountKey.BANK) == 500


def test_saving_the_same_balances_posts_nothing(lender):
    set_balance(lender)

    set_balance(lender)

    assert len(list_items(lender.admin, "/journal-entries")) == 1


def test_future_date_is_refused(lender):
    assert set_balance(lender, date="2026-02-11").json()["code"] == "future_date"


def test_overview_counts_what_was_brought_in(lender, imported_loan):
    set_balance(lender, date="2026-03-14")

    overview = lender.admin.get("/imports/overview").json()

    names = ("clientCount", "importedLoanCount", "cutoverDate", "openingTotal")
    assert [overview[name] for name in names] == [1, 1, "2026-03-14", "2130.50"]
