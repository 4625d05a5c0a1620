from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route
from tests.support.loans import PRODUCT_BODY, create_overpaid_loan

VIEWERS = [ADMIN, MANAGER, OFFICER, ACCOUNTANT]
APPLICANTS = [ADMIN, MANAGER, OFFICER]
APPROVERS = [ADMIN, MANAGER]

TERMS = {"principal": "12000", "termCount": 3}


@protected_route("GET /loan-products", roles=VIEWERS, scope=Scope.INSTITUTION)
def list_loan_products(lender, user):
    return Sample(marker=lender.create_product().id)


@protected_route("POST /loan-products", roles=[ADMIN], scope=Scope.CALLER)
def create_loan_product(lender, user):
    return Sample(json=PRODUCT_BODY)


@protected_route("GET /loan-products/{product_id}", roles=VIEWERS, scope=Scope.INSTITUTION)
def get_loan_product(lender, user):
    return Sample(path={"product_id": lender.create_product().id})


@protected_route("PUT /loan-products/{product_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
def update_loan_product(lender, user):
    return Sample(path={"product_id": lender.create_product().id}, json=PRODUCT_BODY)


@protected_route("GET /loans", roles=VIEWERS, scope=Scope.BRANCH)
def list_loans(lender, user):
    return Sample(marker=lender.create_pending_loan().id)


@protected_route("GET /loans/counts", roles=VIEWERS, scope=Scope.BRANCH)
def count_loans(lender, user):
    lender.create_pending_loan()
    return Sample(marker='"pending":1')


@protected_route("POST /loans/preview", roles=APPLICANTS, scope=Scope.INSTITUTION)
def preview_loan(lender, user):
    return Sample(json={"productId": lender.create_product().id, **TERMS})


@protected_route("POST /loans", roles=APPLICANTS, scope=Scope.BRANCH)
def apply_for_loan(lender, user):
    ids = {"clientId": lender.create_client().id, "productId": lender.create_product().id}
    return Sample(json={**ids, **TERMS, "purpose": "Stock"})


@protected_route("GET /loans/{loan_id}", roles=VIEWERS, scope=Scope.BRANCH)
@protected_route("GET /loans/{loan_id}/activity", roles=VIEWERS, scope=Scope.BRANCH)
def read_loan(lender, user):
    return Sample(path={"loan_id": lender.create_pending_loan().id})


@protected_route("POST /loans/{loan_id}/approve", roles=APPROVERS, scope=Scope.BRANCH)
def approve_loan(lender, user):
    ids = {"clientId": str(lender.create_client().id), "productId": str(lender.create_product().id)}
    loan = lender.officer.post("/loans", json={**ids, **TERMS, "purpose": "Stock"}).json()
    return Sample(path={"loan_id": loan["id"]})


@protected_route("POST /loans/{loan_id}/reject", roles=APPROVERS, scope=Scope.BRANCH)
def reject_loan(lender, user):
    return Sample(path={"loan_id": lender.create_pending_loan().id}, json={"reason": "No income"})


@protected_route("POST /loans/{loan_id}/disburse", roles=APPROVERS, scope=Scope.BRANCH)
def disburse_loan(lender, user):
    return Sample(path={"loan_id": lender.create_approved_loan().id}, json={"method": "cash"})


@protected_route("POST /loans/{loan_id}/write-off", roles=APPROVERS, scope=Scope.BRANCH)
def write_off_loan(lender, user):
    return Sample(path={"loan_id": lender.create_active_loan().id}, json={"note": "Emigrated"})


@protected_route("POST /loans/{loan_id}/waive-penalty", roles=APPROVERS, scope=Scope.BRANCH)
def waive_penalty(lender, user):
    loan = lender.create_active_loan(disbursed_on="2026-01-01")
    return Sample(path={"loan_id": loan.id}, json={"amount": "52", "note": "Illness"})


@protected_route("POST /loans/{loan_id}/refund-credit", roles=APPROVERS, scope=Scope.BRANCH)
def refund_credit(lender, user):
    loan, _ = create_overpaid_loan(lender)
    return Sample(path={"loan_id": loan.id}, json={"amount": "400", "method": "cash"})


@protected_route("POST /loans/{loan_id}/move-credit", roles=APPROVERS, scope=Scope.BRANCH)
def move_credit(lender, user):
    client = lender.create_client()
    loan, _ = create_overpaid_loan(lender, client=client)
    target = lender.create_active_loan(client=client)
    return Sample(path={"loan_id": loan.id}, json={"amount": "400", "targetLoanId": target.id})


@protected_route("GET /clients/{client_id}/credit-profile", roles=APPLICANTS, scope=Scope.BRANCH)
def get_credit_profile(lender, user):
    return Sample(path={"client_id": lender.create_client().id})
