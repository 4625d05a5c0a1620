from tests.access.rules import ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route

CLIENT_ROLES = [ADMIN, MANAGER, OFFICER]
PROFILE = {"fullName": "Wanjirũ Kamau", "nationalId": "90000011", "phone": "0712345678"}


def build_client_sample(lender, json=None):
    return Sample(path={"client_id": lender.create_client().id}, json=json)


@protected_route("GET /clients", roles=CLIENT_ROLES, scope=Scope.BRANCH)
def list_clients(lender, user):
    return Sample(params={"branchId": lender.branch.id}, marker=lender.create_client().id)


@protected_route("GET /clients/counts", roles=CLIENT_ROLES, scope=Scope.BRANCH)
def count_clients(lender, user):
    lender.create_client()
    return Sample(params={"branchId": lender.branch.id}, marker='"total":1')


@protected_route("POST /clients", roles=CLIENT_ROLES, scope=Scope.BRANCH)
def create_client(lender, user):
    return Sample(json={**PROFILE, "branchId": lender.branch.id})


@protected_route("GET /clients/{client_id}", roles=CLIENT_ROLES, scope=Scope.BRANCH)
def get_client(lender, user):
    return build_client_sample(lender)


@protected_route("PUT /clients/{client_id}", roles=CLIENT_ROLES, scope=Scope.BRANCH)
def update_client(lender, user):
    return build_client_sample(lender, PROFILE)


@protected_route(
    "PUT /clients/{client_id}/credit-limit", roles=[ADMIN, MANAGER], scope=Scope.BRANCH
)
def set_credit_limit(lender, user):
    return build_client_sample(lender, {"creditLimit": "80000"})


@protected_route("PUT /clients/{client_id}/status", roles=[ADMIN, MANAGER], scope=Scope.BRANCH)
def set_client_status(lender, user):
    return build_client_sample(lender, {"status": "closed", "reason": "Moved away"})
