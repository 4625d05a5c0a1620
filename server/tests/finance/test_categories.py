import pytest

from tests.support.finance import get_category


def list_names(lender, **filters):
    items = lender.accountant.get("/expense-categories", params=filters).json()["items"]
    return [item["name"] for item in items]


def update_rent(lender, **values):
    body = {"name": "Rent", "active": True} | values
    return lender.admin.put(f"/expense-categories/{get_category(lender)['id']}", json=body)


def get_account(lender, category):
    return lender.accountant.get(f"/accounts/{category['accountId']}").json()["account"]


def test_defaults_include_rent_and_mpesa_charges(lender):
    assert {"Rent", "M-PESA charges"} <= set(list_names(lender))


def test_new_category_gets_the_next_expense_account(lender):
    category = lender.admin.post("/expense-categories", json={"name": "Security"}).json()

    account = get_account(lender, category)

    assert (account["code"], account["name"], account["type"]) == (5110, "Security", "expense")


@pytest.mark.parametrize("name", ["rent", "SALARIES"])
def test_name_of_another_account_is_refused(lender, name):
    response = lender.admin.post("/expense-categories", json={"name": name})

    assert response.json()["fieldErrors"] == {"name": "duplicate_name"}


def test_rename_also_renames_the_account(lender):
    category = update_rent(lender, name="Office rent").json()

    assert get_account(lender, category)["name"] == "Office rent"


def test_rename_to_an_existing_name_is_refused(lender):
    assert update_rent(lender, name="Transport").json()["code"] == "duplicate_name"


def test_active_filter_leaves_out_inactive_categories(lender):
    update_rent(lender, active=False)

    assert set(list_names(lender)) - set(list_names(lender, active=True)) == {"Rent"}
