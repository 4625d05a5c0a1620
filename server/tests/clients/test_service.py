from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from mizania.audit.models import AuditLog
from tests.support.files import upload_image, upload_pdf

PROFILE = {"fullName": "Wanjirũ Kamau", "nationalId": "90000011", "phone": "0712 345 678"}


def post_client(lender, user=None, **values):
    body = {**PROFILE, "branchId": str(lender.branch.id), **values}
    return (user or lender.officer).post("/clients", json=body)


def put_client(lender, client_id, **values):
    return lender.officer.put(f"/clients/{client_id}", json=PROFILE | values)


def put_status(user, client, status, reason="Forged payslip"):
    return user.put(f"/clients/{client.id}/status", json={"status": status, "reason": reason})


def test_new_client_is_active_with_a_limit_of_zero(lender):
    client = post_client(lender, creditLimit="50000").json()

    assert (client["status"], client["creditLimit"]) == ("active", "0.00")


def test_phone_is_stored_in_e164(lender):
    assert post_client(lender).json()["phone"] == "+254712345678"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", " "),
        ("nationalId", "12/34"),
        ("phone", "0712"),
        ("dob", "2026-02-11"),
        ("photoPath", "/etc/passwd"),
        ("photoPath", "/files/00000000-0000-0000-0000-000000000000"),
    ],
)
def test_invalid_value_is_reported_under_its_field(lender, field, value):
    response = post_client(lender, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_officer_cannot_create_a_client_in_another_branch(lender):
    response = post_client(lender, branchId=str(lender.create_branch("Kisumu").id))

    assert response.status_code == 404


def test_national_id_conflicts_in_any_spelling(lender):
    lender.create_client(national_id="90000011")

    response = post_client(lender, nationalId="9000 0011")

    assert response.status_code == 409
    assert response.json()["fieldErrors"] == {"nationalId": "duplicate_national_id"}


def test_conflict_with_another_branch_equals_one_within_the_branch(lender):
    lender.create_client(national_id="111")
    lender.create_client(national_id="222", branch=lender.create_branch("Kisumu"))

    within_branch = post_client(lender, nationalId="111")
    other_branch = post_client(lender, nationalId="222")

    assert other_branch.json() == within_branch.json()


def test_national_id_may_exist_in_another_institution(lender, other_lender):
    other_lender.create_client(national_id="90000011")

    assert post_client(lender).status_code == 201


def test_retry_with_the_same_id_returns_the_first_client(lender):
    values = {"id": str(uuid4()), "photoPath": upload_image(lender.officer)}
    first = post_client(lender, **values)

    second = post_client(lender, **values)

    assert (second.status_code, second.json()["id"]) == (201, first.json()["id"])


def test_concurrent_retries_all_succeed(lender):
    client_id, officer = str(uuid4()), lender.officer

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: post_client(lender, officer, id=client_id), range(4)))

    assert [response.status_code for response in responses] == [201] * 4


def test_id_of_another_institutions_client_is_a_conflict(lender, other_lender):
    response = post_client(lender, id=str(other_lender.create_client().id))

    assert (response.status_code, response.json()["fieldErrors"]) == (409, {"id": "conflict"})


def test_photo_becomes_readable_by_colleagues(lender):
    client = post_client(lender, photoPath=upload_image(lender.officer)).json()

    assert lender.manager.get(client["photoPath"]).status_code == 200


def test_pdf_is_refused_as_a_photo(lender):
    response = post_client(lender, photoPath=upload_pdf(lender.officer))

    assert response.json()["fieldErrors"] == {"photoPath": "image_required"}


def test_photo_of_a_rejected_client_can_be_submitted_again(lender):
    lender.create_client(national_id="111")
    path = upload_image(lender.officer)
    post_client(lender, nationalId="111", photoPath=path)

    assert post_client(lender, nationalId="222", photoPath=path).status_code == 201


def test_edit_changes_the_profile(lender):
    client = lender.create_client()

    put_client(lender, client.id, occupation="Tailor")

    assert lender.officer.get(f"/clients/{client.id}").json()["occupation"] == "Tailor"


def test_edit_does_not_move_the_client_to_another_branch(lender):
    branch = lender.create_branch("Kisumu")

    response = put_client(lender, lender.create_client().id, branchId=str(branch.id))

    assert response.json()["branchName"] == "Head Office"


def test_edit_to_a_registered_national_id_is_a_conflict(lender):
    lender.create_client(national_id="111")

    assert put_client(lender, lender.create_client().id, nationalId="111").status_code == 409


def test_edit_keeps_an_unchanged_photo(lender):
    client = post_client(lender, photoPath=upload_image(lender.officer)).json()

    put_client(lender, client["id"], photoPath=client["photoPath"]).raise_for_status()

    assert lender.officer.get(client["photoPath"]).status_code == 200


def test_replaced_photo_is_no_longer_readable(lender):
    client = post_client(lender, photoPath=upload_image(lender.officer)).json()

    put_client(lender, client["id"], photoPath=upload_image(lender.officer))

    assert lender.officer.get(client["photoPath"]).status_code == 404


def test_limit_change_is_audited_with_its_reason(lender):
    client = lender.create_client()
    body = {"creditLimit": "80000", "reason": "Repaid three loans"}

    lender.manager.put(f"/clients/{client.id}/credit-limit", json=body)

    with lender.begin() as session:
        entry = session.scalars(select(AuditLog).where(AuditLog.entity_id == client.id)).one()
    assert (entry.old_values, entry.new_values) == ({"creditLimit": "50000.00"}, body)


def test_officer_cannot_change_a_limit(lender):
    path = f"/clients/{lender.create_client().id}/credit-limit"

    assert lender.officer.put(path, json={"creditLimit": "1"}).status_code == 403


def test_negative_limit_is_refused(lender):
    path = f"/clients/{lender.create_client().id}/credit-limit"

    assert lender.manager.put(path, json={"creditLimit": "-1"}).status_code == 422


@pytest.mark.parametrize("status", ["blacklisted", "closed"])
def test_status_is_stored_with_its_reason(lender, status):
    client = put_status(lender.manager, lender.create_client(), status).json()

    assert (client["status"], client["statusReason"]) == (status, "Forged payslip")


def test_reactivation_clears_the_reason(lender):
    client = lender.create_client()
    put_status(lender.manager, client, "blacklisted")

    response = put_status(lender.manager, client, "active", "Cleared by the committee")

    assert response.json()["statusReason"] is None


def test_officer_cannot_blacklist(lender):
    assert put_status(lender.officer, lender.create_client(), "blacklisted").status_code == 403
