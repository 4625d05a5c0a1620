from tests.access.rules import ADMIN, MANAGER, OFFICER, Sample, Scope, protected_route
from tests.support.collections import post_follow_up, run_daily_jobs

COLLECTORS = [ADMIN, MANAGER, OFFICER]


def create_overdue_loan(lender):
    return lender.create_active_loan(disbursed_on="2026-01-01")


@protected_route("GET /collections/loans", roles=COLLECTORS, scope=Scope.BRANCH)
def list_worklist_loans(lender, user):
    return Sample(marker=create_overdue_loan(lender).id)


@protected_route("GET /collections/totals", roles=COLLECTORS, scope=Scope.BRANCH)
def get_worklist_totals(lender, user):
    return Sample(marker=f"{create_overdue_loan(lender).arrears:.2f}")


@protected_route("GET /follow-ups", roles=COLLECTORS, scope=Scope.BRANCH)
def list_follow_ups(lender, user):
    return Sample(marker=post_follow_up(user, lender.create_active_loan()).json()["id"])


@protected_route("POST /follow-ups", roles=COLLECTORS, scope=Scope.BRANCH)
def create_follow_up(lender, user):
    return Sample(json={"loanId": lender.create_active_loan().id, "note": "Called"})


@protected_route("POST /sms/messages", roles=COLLECTORS, scope=Scope.BRANCH)
@protected_route("POST /sms/messages/preview", roles=COLLECTORS, scope=Scope.BRANCH)
def send_client_sms(lender, user):
    return Sample(json={"clientId": lender.create_client().id, "body": "Hello"})


@protected_route("POST /sms/batches", roles=[ADMIN, MANAGER], scope=Scope.BRANCH)
@protected_route("POST /sms/batches/preview", roles=[ADMIN, MANAGER], scope=Scope.BRANCH)
def send_bulk_sms(lender, user):
    lender.create_client()
    group = {"audience": "all_clients", "branchId": lender.branch.id}
    return Sample(json={**group, "body": "Hello", "maxRecipientCount": 1})


@protected_route("GET /settings/reminders", roles=[ADMIN], scope=Scope.CALLER)
def get_reminder_rule(lender, user):
    return Sample()


@protected_route("PUT /settings/reminders", roles=[ADMIN], scope=Scope.CALLER)
def update_reminder_rule(lender, user):
    return Sample(json={"daysBefore": 3, "daysAfter": [1]})


@protected_route("GET /jobs/daily", roles=[ADMIN], scope=Scope.INSTITUTION)
def get_last_job_runs(lender, user):
    return Sample(marker=run_daily_jobs(lender)["reminders"]["startedAt"])


@protected_route("POST /jobs/daily", roles=[ADMIN], scope=Scope.CALLER)
def start_daily_jobs(lender, user):
    return Sample()
