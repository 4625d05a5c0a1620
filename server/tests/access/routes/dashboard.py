from tests.access.rules import ACCOUNTANT, ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route

DASHBOARD_ROLES = [ADMIN, MANAGER, OFFICER, ACCOUNTANT]


@protected_route("GET /dashboard", roles=DASHBOARD_ROLES, scope=Scope.BRANCH)
def get_dashboard(lender, user):
    lender.create_active_loan(principal=12_345)
    return Sample(marker="12345.00")


@protected_route("GET /dashboard/collection-trend", roles=DASHBOARD_ROLES, scope=Scope.BRANCH)
def get_collection_trend(lender, user):
    lender.pay(lender.create_active_loan(), 1234)
    return Sample(marker="1234.00")
