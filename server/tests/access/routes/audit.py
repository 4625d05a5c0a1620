from mizania.institutions.service import create_branch
from tests.access.rules import ADMIN, Sample, Scope, protected_route


@protected_route("GET /audit-log", roles=[ADMIN], scope=Scope.INSTITUTION)
@protected_route("GET /audit-log/export", roles=[ADMIN], scope=Scope.INSTITUTION)
def read_audit_log(lender, user):
    return Sample(marker=lender.call(create_branch, name="Thika").id)
