from concurrent.futures import ThreadPoolExecutor

import pytest

from mizania.core.actor import Role
from tests.support.accounts import PASSWORD, build_user_body, get_current_user, refresh, sign_in


def update_user(administrator, user, **values):
    current = administrator.get(f"/users/{user.id}").json()
    return administrator.put(f"/users/{user.id}", json=current | values)


def test_created_user_can_sign_in(lender, phone):
    body = build_user_body(role="officer", branchId=str(lender.branch.id))
    lender.admin.post("/users", json=body)

    user = sign_in(phone, body["email"]).json()["user"]

    assert (user["role"], user["branchId"]) == ("officer", str(lender.branch.id))


def test_officer_needs_a_branch(lender):
    response = lender.admin.post("/users", json=build_user_body(role="officer"))

    assert response.json()["fieldErrors"] == {"branchId": "branch_required"}


def test_accountant_is_not_limited_to_a_branch(lender):
    body = build_user_body(role="accountant", branchId=str(lender.branch.id))

    assert lender.admin.post("/users", json=body).json()["branchId"] is None


def test_email_is_unique_across_institutions(other_lender, email):
    response = other_lender.admin.post("/users", json=build_user_body(email=email.upper()))

    assert response.status_code == 409
    assert response.json()["fieldErrors"] == {"email": "email_taken"}


@pytest.mark.parametrize("address", ["mary", "mary@", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_email_is_refused(lender, address):
    response = lender.admin.post("/users", json=build_user_body(email=address))

    assert response.json()["fieldErrors"] == {"email": "invalid_email"}


def test_search_matches_part_of_a_name(lender):
    lender.admin.post("/users", json=build_user_body(name="Mary Atieno"))

    users = lender.admin.get("/users", params={"search": "ATIEN"}).json()["items"]

    assert [user["name"] for user in users] == ["Mary Atieno"]


def test_role_change_applies_to_the_next_request(lender):
    update_user(lender.admin, lender.officer, role="admin")

    assert lender.officer.get("/users").status_code == 200


def test_branch_change_returns_the_new_branch_name(lender):
    branch = lender.create_branch("Thika")

    response = update_user(lender.admin, lender.officer, branchId=str(branch.id))

    assert response.json()["branchName"] == "Thika"


def test_deactivated_user_cannot_sign_in(lender, phone, email):
    update_user(lender.admin, lender.officer, active=False)

    assert sign_in(phone, email).json()["code"] == "invalid_credentials"


def test_sign_ins_stay_ended_after_reactivation(lender, phone, tokens):
    update_user(lender.admin, lender.officer, active=False)
    update_user(lender.admin, lender.officer, active=True)

    assert get_current_user(phone, tokens).status_code == 401
    assert refresh(phone, tokens).status_code == 401


@pytest.mark.parametrize("change", [{"role": "manager"}, {"active": False}])
def test_last_administrator_cannot_be_removed(lender, change):
    response = update_user(lender.admin, lender.admin, **change)

    assert response.json()["code"] == "last_administrator"


def test_administrator_can_be_demoted_when_another_remains(lender):
    lender.create_user(Role.ADMIN)

    assert update_user(lender.admin, lender.admin, role="manager").status_code == 200


def test_concurrent_demotions_leave_one_administrator(lender):
    administrators = [lender.admin, lender.create_user(Role.ADMIN)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda user: update_user(user, user, role="hr"), administrators)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_password_set_by_an_administrator_replaces_the_old_one(lender, phone, email):
    lender.admin.put(f"/users/{lender.officer.id}/password", json={"password": "temporary one"})

    assert sign_in(phone, email, "temporary one").status_code == 200


def test_password_set_by_an_administrator_ends_sign_ins(lender):
    lender.admin.put(f"/users/{lender.officer.id}/password", json={"password": PASSWORD})

    assert lender.officer.get("/auth/me").status_code == 401


def test_administrator_cannot_set_their_own_password_without_the_current_one(lender):
    response = lender.admin.put(f"/users/{lender.admin.id}/password", json={"password": PASSWORD})

    assert response.json()["code"] == "own_password"
