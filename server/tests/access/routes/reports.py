from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route

REPORT_VIEWERS = [ADMIN, MANAGER, ACCOUNTANT]
LOAN_VIEWERS = [*REPORT_VIEWERS, OFFICER]
EMAIL_BODY = {"format": "csv", "recipient": "auditor@example.com"}


def report_route(operation):
    return protected_route(operation, roles=REPORT_VIEWERS, scope=Scope.BRANCH)


def loan_route(operation):
    return protected_route(operation, roles=LOAN_VIEWERS, scope=Scope.BRANCH)


@report_route("GET /reports/income-and-expenditure")
@report_route("GET /reports/collections")
def get_report_of_a_payment(lender, user):
    lender.pay(lender.create_active_loan(), 777)
    return Sample(marker="777.00")


@report_route("GET /reports/trial-balance")
@report_route("GET /reports/balance-sheet")
@report_route("GET /reports/general-ledger")
@report_route("GET /reports/portfolio-at-risk")
@report_route("GET /reports/disbursements")
@report_route("GET /reports/disbursed-loans")
def get_report_of_a_loan(lender, user):
    lender.create_active_loan()
    return Sample(marker="12000.00")


@report_route("GET /reports/loans-at-risk")
def list_loans_at_risk(lender, user):
    return Sample(marker=lender.create_active_loan(disbursed_on="2026-01-01").id)


@report_route("GET /reports/{report}/export")
def export_report(lender, user):
    lender.create_active_loan()
    return Sample(path={"report": "general-ledger"}, params={"format": "csv"}, marker="12000.00")


@report_route("POST /reports/{report}/email")
def email_report(lender, user):
    body = EMAIL_BODY | {"branchId": lender.branch.id}
    return Sample(path={"report": "trial-balance"}, json=body)


@loan_route("GET /loans/{loan_id}/statement")
def get_loan_statement(lender, user):
    return Sample(path={"loan_id": lender.create_active_loan().id})


@loan_route("GET /loans/{loan_id}/statement/export")
def export_loan_statement(lender, user):
    return Sample(path={"loan_id": lender.create_active_loan().id}, params={"format": "csv"})


@loan_route("POST /loans/{loan_id}/statement/email")
def email_loan_statement(lender, user):
    return Sample(path={"loan_id": lender.create_active_loan().id}, json=EMAIL_BODY)
