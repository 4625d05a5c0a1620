from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route


@protected_route("GET /search", roles=[ADMIN, MANAGER, OFFICER, ACCOUNTANT], scope=Scope.BRANCH)
def search_records(lender, user):
    loan = lender.create_pending_loan()
    return Sample(params={"search": loan.account_no}, marker=loan.id)
