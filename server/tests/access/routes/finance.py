from uuid import uuid4

from tests.access.rules import ACCOUNTANT, ADMIN, Sample, Scope, protected_route
from tests.support import finance
from tests.support.files import upload_image

FINANCE_ROLES = [ADMIN, ACCOUNTANT]
REASON = {"reason": "Mistake"}
INVESTOR = {"name": "Amani Sacco", "phone": "0722000111"}


def build_investor_path(lender):
    return {"investor_id": finance.create_investor(lender)["id"]}


def record_contribution(lender):
    return finance.record_investor_transaction(lender, finance.create_investor(lender))


@protected_route("GET /expense-categories", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def list_expense_categories(lender, user):
    return Sample(marker=finance.get_category(lender)["id"])


@protected_route("POST /expense-categories", roles=[ADMIN], scope=Scope.CALLER)
def create_expense_category(lender, user):
    return Sample(json={"name": uuid4().hex})


@protected_route("PUT /expense-categories/{category_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def update_expense_category(lender, user):
    path = {"category_id": finance.get_category(lender)["id"]}
    return Sample(path=path, json={"name": "Rent", "active": True})


@protected_route("GET /expenses", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def list_expenses(lender, user):
    return Sample(marker=finance.record_expense(lender)["id"])


@protected_route("GET /expenses/total", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def get_expense_total(lender, user):
    return Sample(marker=finance.record_expense(lender)["amount"])


@protected_route("POST /expenses", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def record_expense(lender, user):
    return Sample(json=finance.build_expense_body(lender))


@protected_route("GET /expenses/{expense_id}", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def get_expense(lender, user):
    return Sample(path={"expense_id": finance.record_expense(lender)["id"]})


@protected_route("PUT /expenses/{expense_id}/receipt", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def attach_expense_receipt(lender, user):
    path = {"expense_id": finance.record_expense(lender)["id"]}
    return Sample(path=path, json={"receiptPath": upload_image(user)})


@protected_route("POST /expenses/{expense_id}/void", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def void_expense(lender, user):
    return Sample(path={"expense_id": finance.record_expense(lender)["id"]}, json=REASON)


@protected_route("GET /income-entries", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def list_income_entries(lender, user):
    return Sample(marker=finance.record_income(lender)["description"])


@protected_route("GET /income-entries/total", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def get_income_total(lender, user):
    return Sample(marker=finance.record_income(lender)["amount"])


@protected_route("POST /other-income", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def record_other_income(lender, user):
    return Sample(json=finance.build_income_body(lender))


@protected_route("POST /other-income/{income_id}/void", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def void_other_income(lender, user):
    return Sample(path={"income_id": finance.record_income(lender)["id"]}, json=REASON)


@protected_route("GET /cash-balances", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def get_cash_balances(lender, user):
    return Sample(marker=finance.record_income(lender)["amount"])


@protected_route("GET /transfers", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def list_transfers(lender, user):
    return Sample(marker=finance.record_transfer(lender)["id"])


@protected_route("POST /transfers", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def record_transfer(lender, user):
    return Sample(json=finance.build_transfer_body(lender))


@protected_route("POST /transfers/{transfer_id}/void", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def void_transfer(lender, user):
    return Sample(path={"transfer_id": finance.record_transfer(lender)["id"]}, json=REASON)


@protected_route("GET /investors", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def list_investors(lender, user):
    return Sample(marker=finance.create_investor(lender)["id"])


@protected_route("GET /investors/total", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def get_capital_totals(lender, user):
    return Sample(marker=record_contribution(lender)["amount"])


@protected_route("POST /investors", roles=FINANCE_ROLES, scope=Scope.CALLER)
def create_investor(lender, user):
    return Sample(json=INVESTOR)


@protected_route("GET /investors/{investor_id}", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def get_investor(lender, user):
    return Sample(path=build_investor_path(lender))


@protected_route("PUT /investors/{investor_id}", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def update_investor(lender, user):
    return Sample(path=build_investor_path(lender), json=INVESTOR)


@protected_route(
    "GET /investors/{investor_id}/transactions", roles=FINANCE_ROLES, scope=Scope.INSTITUTION
)
def list_investor_transactions(lender, user):
    return Sample(path=build_investor_path(lender))


@protected_route(
    "POST /investors/{investor_id}/transactions", roles=FINANCE_ROLES, scope=Scope.BRANCH
)
def record_investor_transaction(lender, user):
    body = finance.build_investor_transaction_body(lender)
    return Sample(path=build_investor_path(lender), json=body)


@protected_route(
    "POST /investor-transactions/{transaction_id}/void", roles=FINANCE_ROLES, scope=Scope.BRANCH
)
def void_investor_transaction(lender, user):
    return Sample(path={"transaction_id": record_contribution(lender)["id"]}, json=REASON)


@protected_route("POST /manual-entries", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def record_manual_entry(lender, user):
    return Sample(json=finance.build_manual_entry_body(lender))


@protected_route(
    "POST /manual-entries/{manual_entry_id}/void", roles=FINANCE_ROLES, scope=Scope.BRANCH
)
def void_manual_entry(lender, user):
    return Sample(path={"manual_entry_id": finance.record_manual_entry(lender)["id"]}, json=REASON)


@protected_route("GET /books/operating-result", roles=FINANCE_ROLES, scope=Scope.BRANCH)
def get_operating_result(lender, user):
    return Sample(marker=finance.record_income(lender)["amount"])


@protected_route("GET /books/months", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def list_accounting_months(lender, user):
    finance.record_income(lender, date="2026-01-15")
    return Sample(marker="2026-01")


@protected_route("POST /books/months/{month}/close", roles=FINANCE_ROLES, scope=Scope.CALLER)
def close_month(lender, user):
    finance.record_income(lender, date="2026-01-15")
    return Sample(path={"month": "2026-01"})


@protected_route("POST /books/months/{month}/reopen", roles=[ADMIN], scope=Scope.CALLER)
def reopen_month(lender, user):
    finance.record_income(lender, date="2026-01-15")
    finance.close_month(lender, "2026-01")
    return Sample(path={"month": "2026-01"}, json=REASON)


@protected_route("GET /books/check", roles=FINANCE_ROLES, scope=Scope.INSTITUTION)
def run_book_check(lender, user):
    return Sample(marker=record_contribution(lender)["amount"])
