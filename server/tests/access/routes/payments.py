from mizania.core.clock import get_now
from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route
from tests.support.paybill import ingest_receipt

PAYMENT_MANAGERS = [ADMIN, MANAGER, ACCOUNTANT]
LOAN_VIEWERS = [*PAYMENT_MANAGERS, OFFICER]


def create_matched_path(lender):
    return {"payment_id": lender.pay(lender.create_active_loan(), 100).id}


def create_unmatched_path(lender):
    return {"payment_id": ingest_receipt(lender, "unknown").id}


@protected_route("GET /payments", roles=LOAN_VIEWERS, scope=Scope.BRANCH)
def list_payments(lender, user):
    return Sample(marker=create_matched_path(lender)["payment_id"])


@protected_route("POST /payments", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def record_payment(lender, user):
    loan = lender.create_active_loan()
    return Sample(json={"loanId": loan.id, "source": "cash", "amount": "100", "paidAt": get_now()})


@protected_route("GET /payments/{payment_id}", roles=LOAN_VIEWERS, scope=Scope.BRANCH)
def get_payment(lender, user):
    return Sample(path=create_matched_path(lender))


@protected_route(
    "GET /payments/{payment_id}/suggestions", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH
)
def list_loan_suggestions(lender, user):
    return Sample(path=create_unmatched_path(lender))


@protected_route("POST /payments/{payment_id}/assign", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def assign_payment(lender, user):
    body = {"loanId": lender.create_active_loan().id}
    return Sample(path=create_unmatched_path(lender), json=body)


@protected_route("POST /payments/{payment_id}/move", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def move_payment(lender, user):
    body = {"loanId": lender.create_active_loan().id, "reason": "Wrong loan"}
    return Sample(path=create_matched_path(lender), json=body)


@protected_route("POST /payments/{payment_id}/reverse", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def reverse_payment(lender, user):
    return Sample(path=create_matched_path(lender), json={"reason": "Bounced"})


@protected_route("POST /payments/{payment_id}/refund", roles=PAYMENT_MANAGERS, scope=Scope.BRANCH)
def refund_payment(lender, user):
    return Sample(path=create_unmatched_path(lender), json={"reason": "Not our client"})
