from tests.support.files import upload_pdf


def build_document_body(user, owner_type, owner_id, *, name="Loan agreement"):
    return {
        "ownerType": owner_type,
        "ownerId": str(owner_id),
        "name": name,
        "path": upload_pdf(user),
    }


def post_document(user, owner_type, owner_id, **values):
    return user.post("/documents", json=build_document_body(user, owner_type, owner_id, **values))


def attach_document(user, owner_type, owner_id, **values):
    return post_document(user, owner_type, owner_id, **values).raise_for_status().json()
