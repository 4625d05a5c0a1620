from concurrent.futures import ThreadPoolExecutor

import pytest

from mizania.ledger.models import AccountKey
from tests.support.finance import (
    build_investor_transaction_body,
    create_investor,
    record_investor_transaction,
    void,
)


@pytest.fixture
def investor(lender):
    return create_investor(lender)


def post_withdrawal(lender, investor, amount, **values):
    body = build_investor_transaction_body(lender, kind="withdrawal", amount=amount, **values)
    return lender.accountant.post(f"/investors/{investor['id']}/transactions", json=body)


def get_detail(lender, investor):
    return lender.accountant.get(f"/investors/{investor['id']}").json()


def test_new_investor_has_no_capital_or_share(investor):
    assert (investor["capital"], investor["sharePct"]) == ("0.00", "0")


def test_contribution_credits_investor_capital(lender, investor):
    record_investor_transaction(lender, investor, amount="100000", account="bank")

    assert lender.get_account_balance(AccountKey.BANK) == 100_000
    assert lender.get_account_balance(AccountKey.INVESTOR_CAPITAL) == -100_000


def test_capital_is_contributions_less_withdrawals(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")
    post_withdrawal(lender, investor, "300")

    detail = get_detail(lender, investor)

    totals = (detail["contributed"], detail["withdrawn"], detail["capital"])
    assert totals == ("1000.00", "300.00", "700.00")


def test_share_is_of_all_capital_even_when_the_list_is_filtered(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")
    record_investor_transaction(lender, create_investor(lender, "Otieno"), amount="2000")

    [item] = lender.accountant.get("/investors", params={"search": "otie"}).json()["items"]

    assert item["sharePct"] == "66.67"


def test_whole_capital_can_be_withdrawn(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")

    post_withdrawal(lender, investor, "1000").raise_for_status()

    assert lender.get_account_balance(AccountKey.INVESTOR_CAPITAL) == 0


def test_withdrawal_is_limited_to_that_investors_capital(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")
    record_investor_transaction(lender, create_investor(lender, "Otieno"), amount="9000")

    error = post_withdrawal(lender, investor, "1000.01").json()

    assert error["fieldErrors"] == {"amount": "insufficient_capital"}
    assert error["details"] == {"available": "1000.00"}


def test_withdrawal_cannot_precede_the_contribution(lender, investor):
    record_investor_transaction(lender, investor, date="2026-02-05")

    response = post_withdrawal(lender, investor, "1", date="2026-02-04")

    assert response.json()["code"] == "insufficient_capital"


def test_backdated_withdrawal_leaves_enough_for_later_ones(lender, investor):
    record_investor_transaction(lender, investor, amount="1000", date="2026-02-01")
    post_withdrawal(lender, investor, "800", date="2026-02-08")

    response = post_withdrawal(lender, investor, "500", date="2026-02-03")

    assert response.json()["details"] == {"available": "200.00"}


def test_concurrent_withdrawals_cannot_exceed_the_capital(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_withdrawal(lender, investor, "600"), range(4)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_void_removes_the_contribution_from_the_capital(lender, investor):
    record_investor_transaction(lender, investor, amount="1000")

    void(lender, "investor-transactions", record_investor_transaction(lender, investor))

    assert get_detail(lender, investor)["capital"] == "1000.00"


def test_contribution_that_was_withdrawn_cannot_be_voided(lender, investor):
    contribution = record_investor_transaction(lender, investor, amount="1000")
    post_withdrawal(lender, investor, "400")

    response = void(lender, "investor-transactions", contribution)

    assert response.json()["code"] == "capital_already_withdrawn"
    assert lender.get_account_balance(AccountKey.INVESTOR_CAPITAL) == -600


def test_update_changes_name_and_phone(lender, investor):
    body = {"name": "Amani Sacco", "phone": "0733 111 222"}

    updated = lender.accountant.put(f"/investors/{investor['id']}", json=body).json()

    assert (updated["name"], updated["phone"]) == ("Amani Sacco", "+254733111222")
