from mizania.ledger.models import AccountKey
from tests.support.finance import build_transfer_body, record_income, record_transfer, void


def get_balances(lender):
    return lender.accountant.get("/cash-balances").json()


def map_balances(position):
    return {item["account"]: item["balance"] for item in position["accounts"]}


def test_new_institution_has_zero_in_each_account(lender):
    assert map_balances(get_balances(lender)) == {"cash": "0.00", "bank": "0.00", "mpesa": "0.00"}


def test_total_sums_the_branches(lender):
    record_income(lender, amount="500")
    record_income(lender, amount="200", branchId=str(lender.create_branch("Thika").id))

    balances = get_balances(lender)

    assert {item["branchName"]: item["total"] for item in balances["branches"]} == {
        "Head Office": "500.00",
        "Thika": "200.00",
    }
    assert balances["total"] == "700.00"


def test_transfer_moves_money_between_accounts(lender):
    record_income(lender, amount="5000", receivedIn="mpesa")

    record_transfer(lender, amount="2000", fromAccount="mpesa", toAccount="bank")

    expected = {"cash": "0.00", "bank": "2000.00", "mpesa": "3000.00"}
    assert map_balances(get_balances(lender)) == expected


def test_transfer_between_branches_goes_through_the_inter_branch_account(lender):
    thika = lender.create_branch("Thika")

    record_transfer(lender, amount="2000", toBranchId=str(thika.id))

    assert lender.get_account_balance(AccountKey.INTER_BRANCH, branch_id=lender.branch.id) == 2000
    assert lender.get_account_balance(AccountKey.INTER_BRANCH, branch_id=thika.id) == -2000
    assert lender.get_account_balance(AccountKey.BANK, branch_id=thika.id) == 2000


def test_void_restores_both_branches(lender):
    transfer = record_transfer(lender, toBranchId=str(lender.create_branch("Thika").id))

    void(lender, "transfers", transfer)

    assert [branch["total"] for branch in get_balances(lender)["branches"]] == ["0.00", "0.00"]


def test_transfer_to_the_sending_account_is_refused(lender):
    body = build_transfer_body(lender, fromAccount="bank", toAccount="bank")

    response = lender.accountant.post("/transfers", json=body)

    assert response.json()["fieldErrors"] == {"toAccount": "same_account"}


def test_transfer_to_another_institution_is_refused(lender, other_lender):
    body = build_transfer_body(lender, toBranchId=str(other_lender.branch.id))

    assert lender.accountant.post("/transfers", json=body).status_code == 404


def test_list_names_both_branches(lender):
    record_transfer(lender, toBranchId=str(lender.create_branch("Thika").id))

    [item] = lender.accountant.get("/transfers").json()["items"]

    assert (item["branchName"], item["toBranchName"]) == ("Head Office", "Thika")
