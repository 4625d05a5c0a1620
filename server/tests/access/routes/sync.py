from tests.access.rules import ADMIN, HR, MANAGER, OFFICER, Sample, Scope, protected_route


# The scope of each draft is tested in tests/sync, because a refused draft is still a 200.
@protected_route("POST /sync", roles=[ADMIN, MANAGER, OFFICER, HR], scope=Scope.CALLER)
def sync_drafts(lender, user):
    return Sample(json={"drafts": []})
