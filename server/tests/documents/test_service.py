from uuid import uuid4

import pytest

from mizania.core.actor import Role
from tests.support.documents import attach_document, build_document_body, post_document
from tests.support.hr import create_employee


def list_names(user, **params):
    return [item["name"] for item in user.get("/documents", params=params).json()["items"]]


@pytest.fixture
def loan(lender):
    return lender.create_pending_loan(client=lender.create_client(full_name="Wanjirũ Kamau"))


@pytest.fixture
def owner_ids(lender, loan):
    return {
        "client": loan.client_id,
        "loan": loan.id,
        "employee": create_employee(lender, name="Peter Mwangi")["id"],
        "institution": lender.institution.id,
    }


@pytest.fixture
def documents(lender, owner_ids):
    """One document for each type of owner, named after that type."""
    return {
        owner_type: attach_document(lender.admin, owner_type, owner_id, name=owner_type)
        for owner_type, owner_id in owner_ids.items()
    }


@pytest.mark.usefixtures("documents")
@pytest.mark.parametrize(
    ("role", "expected_names"),
    [
        ("admin", ["institution", "employee", "loan", "client"]),
        ("officer", ["institution", "loan", "client"]),
        ("hr", ["employee"]),
    ],
)
def test_role_lists_the_documents_of_its_own_modules(lender, role, expected_names):
    assert list_names(getattr(lender, role)) == expected_names


@pytest.mark.usefixtures("documents")
def test_another_branch_lists_only_institution_documents(lender):
    officer = lender.create_user(Role.OFFICER, branch=lender.create_branch("Kisumu"))

    assert list_names(officer) == ["institution"]


@pytest.mark.parametrize(
    ("role", "owner_type"), [("manager", "employee"), ("hr", "client"), ("accountant", "loan")]
)
def test_file_is_hidden_outside_its_owners_scope(lender, documents, role, owner_type):
    assert getattr(lender, role).get(documents[owner_type]["path"]).status_code == 404


@pytest.mark.parametrize(
    ("role", "owner_type"), [("manager", "employee"), ("hr", "client"), ("manager", "institution")]
)
def test_role_cannot_attach_outside_its_modules(lender, owner_ids, role, owner_type):
    response = post_document(getattr(lender, role), owner_type, owner_ids[owner_type])

    assert response.status_code == 403


@pytest.mark.parametrize("owner_type", ["client", "loan", "employee", "institution"])
def test_owner_in_another_institution_is_not_found(other_lender, owner_ids, owner_type):
    assert post_document(other_lender.admin, owner_type, owner_ids[owner_type]).status_code == 404


def test_upload_survives_a_refused_attachment(lender):
    body = build_document_body(lender.officer, "client", lender.create_client().id)
    lender.officer.post("/documents", json=body | {"ownerId": str(uuid4())})

    assert lender.officer.post("/documents", json=body).status_code == 201


def test_document_names_its_owner(loan, documents):
    assert [document["ownerName"] for document in documents.values()] == [
        "Wanjirũ Kamau",
        f"{loan.account_no} · Wanjirũ Kamau",
        "Peter Mwangi",
        "Test Credit",
    ]


@pytest.mark.usefixtures("documents")
def test_list_is_filtered_by_owner(lender, loan):
    assert list_names(lender.officer, ownerId=str(loan.id)) == ["loan"]


@pytest.mark.usefixtures("documents")
def test_list_is_filtered_by_owner_type(lender):
    assert list_names(lender.admin, ownerType="employee") == ["employee"]


@pytest.mark.usefixtures("documents")
@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("INSTIT", ["institution"]), ("wanjiru", ["loan", "client"]), ("mwangi", ["employee"])],
)
def test_search_matches_the_name_of_the_document_or_its_owner(lender, search, expected_names):
    assert list_names(lender.admin, search=search) == expected_names


@pytest.mark.usefixtures("documents")
def test_search_matches_an_account_number(lender, loan):
    assert list_names(lender.officer, search=loan.account_no.lower()) == ["loan"]


def test_uploader_renames_their_document(lender):
    document = attach_document(lender.officer, "client", lender.create_client().id)

    lender.officer.put(f"/documents/{document['id']}", json={"name": "Title deed"})

    assert list_names(lender.officer, search="deed") == ["Title deed"]


def test_officer_cannot_remove_a_colleagues_document(lender, documents):
    assert lender.officer.delete(f"/documents/{documents['client']['id']}").status_code == 403


def test_manager_removes_a_colleagues_document(lender):
    document = attach_document(lender.officer, "client", lender.create_client().id)

    lender.manager.delete(f"/documents/{document['id']}")

    assert list_names(lender.manager) == []


def test_file_of_a_removed_document_is_no_longer_readable(lender):
    document = attach_document(lender.officer, "client", lender.create_client().id)

    lender.officer.delete(f"/documents/{document['id']}")

    assert lender.officer.get(document["path"]).status_code == 404
