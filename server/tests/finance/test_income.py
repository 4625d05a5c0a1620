from decimal import Decimal

from mizania.ledger.models import AccountKey
from tests.support.finance import record_income, void


def list_entries(lender, **filters):
    return lender.accountant.get("/income-entries", params=filters).json()["items"]


def test_loans_post_fee_and_interest_entries(lender):
    loan = lender.create_active_loan(product=lender.create_product(fee_pct=Decimal(3)))
    lender.pay(loan, 5200)

    entries = [(item["type"], item["amount"], item["loanId"]) for item in list_entries(lender)]

    assert entries == [("interest", "1200.00", str(loan.id)), ("fee", "360.00", str(loan.id))]


def test_other_income_debits_the_receiving_account(lender):
    record_income(lender, amount="500", receivedIn="mpesa")

    assert lender.get_account_balance(AccountKey.MPESA) == 500


def test_list_filters_by_type(lender):
    lender.pay(lender.create_active_loan(), 5200)
    record_income(lender, description="Passbooks")

    assert [item["description"] for item in list_entries(lender, type="other")] == ["Passbooks"]


def test_void_adds_a_negative_entry(lender):
    void(lender, "other-income", record_income(lender, amount="500"))

    assert [item["amount"] for item in list_entries(lender)] == ["-500.00", "500.00"]


def test_total_covers_every_type(lender):
    lender.pay(lender.create_active_loan(), 5200)
    record_income(lender, amount="500")

    assert lender.accountant.get("/income-entries/total").json() == {"amount": "1700.00"}


def test_pages_split_the_lines_of_one_entry_without_loss(lender, clock):
    loan = lender.create_active_loan()
    clock.move_to("2026-03-20")
    lender.pay(loan, 2000)

    first_page = lender.accountant.get("/income-entries", params={"limit": 1}).json()
    entries = first_page["items"] + list_entries(lender, cursor=first_page["nextCursor"])

    assert sorted(item["type"] for item in entries) == ["interest", "penalty"]
