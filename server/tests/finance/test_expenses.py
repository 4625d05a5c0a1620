from datetime import date

import pytest

from mizania.ledger.models import AccountKey
from tests.support.files import upload_image
from tests.support.finance import (
    build_expense_body,
    close_month,
    get_category,
    record_expense,
    void,
)


def post_expense(lender, **values):
    return lender.accountant.post("/expenses", json=build_expense_body(lender, **values))


def list_payees(lender, **filters):
    items = lender.accountant.get("/expenses", params=filters).json()["items"]
    return [item["payee"] for item in items]


def attach_receipt(lender, expense, path):
    return lender.accountant.put(f"/expenses/{expense['id']}/receipt", json={"receiptPath": path})


def test_expense_debits_its_category_account(lender):
    record_expense(lender, amount="3000")

    activity = lender.accountant.get(f"/accounts/{get_category(lender)['accountId']}").json()

    assert activity["closingBalance"] == "3000.00"


def test_expense_credits_the_account_paid_from(lender):
    record_expense(lender, amount="450.50", paidFrom="mpesa")

    assert lender.get_account_balance(AccountKey.MPESA) == -450.50


def test_detail_names_category_branch_and_author(lender):
    expense = lender.accountant.get(f"/expenses/{record_expense(lender)['id']}").json()

    assert expense["categoryName"] == "Rent"
    assert expense["branchName"] == "Head Office"
    assert expense["createdByName"] == "Test accountant"


@pytest.mark.parametrize(
    ("field", "value"),
    [("amount", "0"), ("amount", "1.005"), ("payee", " "), ("date", "2026-02-11")],
)
def test_invalid_value_is_a_field_error(lender, field, value):
    assert list(post_expense(lender, **{field: value}).json()["fieldErrors"]) == [field]


def test_inactive_category_is_refused(lender):
    path = f"/expense-categories/{get_category(lender)['id']}"
    lender.admin.put(path, json={"name": "Rent", "active": False})

    assert post_expense(lender).json()["fieldErrors"] == {"categoryId": "inactive_category"}


def test_branch_of_another_institution_is_refused(lender, other_lender):
    assert post_expense(lender, branchId=str(other_lender.branch.id)).status_code == 404


def test_repeated_request_records_one_expense(lender):
    for _ in range(2):
        lender.accountant.post(
            "/expenses", json=build_expense_body(lender), headers={"Idempotency-Key": "rent"}
        )

    assert lender.get_account_balance(AccountKey.BANK) == -3000


def test_receipt_is_readable_by_other_finance_users(lender):
    expense = record_expense(lender, receiptPath=upload_image(lender.accountant))

    assert lender.admin.get(expense["receiptPath"]).status_code == 200


def test_receipt_is_hidden_from_officers(lender):
    expense = record_expense(lender, receiptPath=upload_image(lender.accountant))

    assert lender.officer.get(expense["receiptPath"]).status_code == 404


def test_receipt_can_be_attached_later(lender):
    path = upload_image(lender.accountant)

    assert attach_receipt(lender, record_expense(lender), path).json()["receiptPath"] == path


def test_attached_receipt_cannot_be_replaced(lender):
    expense = record_expense(lender, receiptPath=upload_image(lender.accountant))

    response = attach_receipt(lender, expense, upload_image(lender.accountant))

    assert response.json()["code"] == "receipt_already_attached"


def test_void_in_an_open_month_is_dated_on_the_expense(lender, clock):
    expense = record_expense(lender)
    clock.move_to("2026-03-05")

    void(lender, "expenses", expense)

    assert lender.get_account_balance(AccountKey.BANK, as_of=date(2026, 2, 28)) == 0


def test_void_in_a_closed_month_is_dated_today(lender, clock):
    expense = record_expense(lender)
    clock.move_to("2026-03-05")
    close_month(lender, "2026-02")

    void(lender, "expenses", expense)

    assert lender.get_account_balance(AccountKey.BANK, as_of=date(2026, 3, 4)) == -3000
    assert lender.get_account_balance(AccountKey.BANK, as_of=date(2026, 3, 5)) == 0


def test_second_void_is_refused(lender):
    expense = record_expense(lender)
    void(lender, "expenses", expense)

    assert void(lender, "expenses", expense).json()["code"] == "already_voided"


def test_voided_expense_stays_listed_with_its_reason(lender):
    void(lender, "expenses", record_expense(lender))

    [item] = lender.accountant.get("/expenses").json()["items"]

    assert item["voidReason"] == "Mistake"


def test_total_leaves_out_voided_expenses(lender):
    record_expense(lender, amount="100")
    void(lender, "expenses", record_expense(lender, amount="900"))

    assert lender.accountant.get("/expenses/total").json() == {"amount": "100.00"}


def test_list_is_newest_first_within_the_date_range(lender):
    for day in ("2026-02-03", "2026-01-31", "2026-02-05", "2026-02-06"):
        record_expense(lender, date=day, payee=day)

    payees = list_payees(lender, **{"from": "2026-02-01", "to": "2026-02-05"})

    assert payees == ["2026-02-05", "2026-02-03"]


def test_list_filters_by_category(lender):
    transport_id = get_category(lender, "Transport")["id"]
    record_expense(lender, payee="Landlord")
    record_expense(lender, payee="Boda", categoryId=transport_id)

    assert list_payees(lender, categoryId=transport_id) == ["Boda"]


def test_search_treats_wildcards_as_text(lender):
    record_expense(lender, payee="100% Stationers")
    record_expense(lender, payee="1000 Hills")

    assert list_payees(lender, search="100%") == ["100% Stationers"]
