from tests.access.rules import ADMIN, HR, MANAGER, OFFICER, Sample, Scope, protected_route
from tests.support.documents import attach_document, build_document_body
from tests.support.hr import create_employee

DOCUMENT_ROLES = [ADMIN, MANAGER, OFFICER, HR]


def create_owner(lender, user):
    """Return the type and id of an owner to which `user` may attach documents."""
    if user.actor.role is HR:
        return "employee", create_employee(lender)["id"]
    return "client", lender.create_client().id


def create_document_id(lender, user):
    return attach_document(user, *create_owner(lender, user))["id"]


@protected_route("GET /documents", roles=DOCUMENT_ROLES, scope=Scope.BRANCH)
def list_documents(lender, user):
    return Sample(marker=create_document_id(lender, user))


@protected_route("POST /documents", roles=DOCUMENT_ROLES, scope=Scope.BRANCH)
def post_document(lender, user):
    return Sample(json=build_document_body(user, *create_owner(lender, user)))


@protected_route("PUT /documents/{document_id}", roles=DOCUMENT_ROLES, scope=Scope.BRANCH)
def rename_document(lender, user):
    return Sample(path={"document_id": create_document_id(lender, user)}, json={"name": "Deed"})


@protected_route("DELETE /documents/{document_id}", roles=DOCUMENT_ROLES, scope=Scope.BRANCH)
def remove_document(lender, user):
    return Sample(path={"document_id": create_document_id(lender, user)})
