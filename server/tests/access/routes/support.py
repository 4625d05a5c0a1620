from tests.access.rules import EVERY_ROLE, Sample, Scope, protected_route
from tests.support.tickets import create_ticket


@protected_route("GET /tickets", roles=EVERY_ROLE, scope=Scope.BRANCH)
def list_tickets(lender, user):
    return Sample(marker=create_ticket(user)["id"])


@protected_route("POST /tickets", roles=EVERY_ROLE, scope=Scope.CALLER)
def open_ticket(lender, user):
    return Sample(json={"subject": "Help", "body": "I cannot find a client."})


@protected_route("GET /tickets/{ticket_id}", roles=EVERY_ROLE, scope=Scope.BRANCH)
def get_ticket(lender, user):
    return Sample(path={"ticket_id": create_ticket(user)["id"]})


@protected_route("POST /tickets/{ticket_id}/replies", roles=EVERY_ROLE, scope=Scope.BRANCH)
def reply_to_ticket(lender, user):
    return Sample(path={"ticket_id": create_ticket(user)["id"]}, json={"body": "Thank you."})


@protected_route("POST /tickets/{ticket_id}/close", roles=EVERY_ROLE, scope=Scope.BRANCH)
def close_ticket(lender, user):
    return Sample(path={"ticket_id": create_ticket(user)["id"]})
