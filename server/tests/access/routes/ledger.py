from mizania.ledger.chart import get_account_id
from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, Sample, Scope, protected_route
from tests.support import finance

LEDGER_ROLES = [ADMIN, MANAGER, ACCOUNTANT]


def get_cash_account_id(lender):
    return get_account_id(lender.institution.id, "cash")


@protected_route("GET /accounts", roles=LEDGER_ROLES, scope=Scope.INSTITUTION)
def list_accounts(lender, user):
    return Sample(marker=get_cash_account_id(lender))


@protected_route("GET /accounts/{account_id}", roles=LEDGER_ROLES, scope=Scope.BRANCH)
def get_account_activity(lender, user):
    path = {"account_id": get_cash_account_id(lender)}
    return Sample(path=path, marker=finance.record_income(lender)["amount"])


@protected_route("GET /accounts/{account_id}/lines", roles=LEDGER_ROLES, scope=Scope.BRANCH)
def list_account_lines(lender, user):
    path = {"account_id": get_cash_account_id(lender)}
    return Sample(path=path, marker=finance.record_income(lender)["id"])


@protected_route("GET /journal-entries", roles=LEDGER_ROLES, scope=Scope.BRANCH)
def list_journal_entries(lender, user):
    return Sample(marker=finance.record_income(lender)["id"])


@protected_route("GET /journal-entries/{entry_id}", roles=LEDGER_ROLES, scope=Scope.BRANCH)
def get_journal_entry(lender, user):
    finance.record_income(lender)
    entry = lender.accountant.get("/journal-entries").json()["items"][0]
    return Sample(path={"entry_id": entry["id"]})
