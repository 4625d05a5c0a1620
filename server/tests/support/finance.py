"""Builders of finance records. Each goes through the API, as the accountant."""

from mizania.finance.book_check import check_books
from mizania.ledger.chart import get_account_id


def get_category(lender, name="Rent"):
    categories = lender.accountant.get("/expense-categories").json()["items"]
    return next(category for category in categories if category["name"] == name)


def get_account_path(lender, key):
    return f"/accounts/{get_account_id(lender.institution.id, key)}"


def build_expense_body(lender, **values):
    defaults = {
        "categoryId": get_category(lender)["id"],
        "amount": "3000",
        "payee": "Kimathi House",
        "paidFrom": "bank",
    }
    return _build_body(lender, defaults | values)


def build_income_body(lender, **values):
    defaults = {"amount": "500", "description": "Passbook sales", "receivedIn": "cash"}
    return _build_body(lender, defaults | values)


def build_transfer_body(lender, **values):
    defaults = {
        "amount": "2000",
        "fromAccount": "mpesa",
        "toBranchId": str(lender.branch.id),
        "toAccount": "bank",
    }
    return _build_body(lender, defaults | values)


def build_investor_transaction_body(lender, **values):
    defaults = {"kind": "contribution", "amount": "100000", "account": "bank"}
    return _build_body(lender, defaults | values)


def build_line(lender, key, side, amount):
    account_id = get_account_id(lender.institution.id, key)
    return {"accountId": str(account_id), "side": side, "amount": str(amount)}


def build_manual_entry_body(lender, **values):
    lines = [
        build_line(lender, "cash", "debit", 700),
        build_line(lender, "opening_equity", "credit", 700),
    ]
    return _build_body(lender, {"description": "Opening float", "lines": lines} | values)


def record_expense(lender, **values):
    return _post(lender, "/expenses", build_expense_body(lender, **values))


def record_income(lender, **values):
    return _post(lender, "/other-income", build_income_body(lender, **values))


def record_transfer(lender, **values):
    return _post(lender, "/transfers", build_transfer_body(lender, **values))


def record_manual_entry(lender, **values):
    return _post(lender, "/manual-entries", build_manual_entry_body(lender, **values))


def create_investor(lender, name="Wanjiku Holdings"):
    return _post(lender, "/investors", {"name": name, "phone": "0722000111"})


def record_investor_transaction(lender, investor, **values):
    body = build_investor_transaction_body(lender, **values)
    return _post(lender, f"/investors/{investor['id']}/transactions", body)


def void(lender, resource, record):
    return lender.accountant.post(f"/{resource}/{record['id']}/void", json={"reason": "Mistake"})


def close_month(lender, month):
    return _post(lender, f"/books/months/{month}/close", None)


def run_book_check(lender):
    with lender.begin() as session:
        return check_books(session.get_bind(), lender.system_actor)


def _build_body(lender, values):
    return {"branchId": str(lender.branch.id), "date": str(lender.system_actor.today)} | values


def _post(lender, path, body):
    return lender.accountant.post(path, json=body).raise_for_status().json()
