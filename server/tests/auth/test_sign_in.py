from sqlalchemy import select

from mizania.auth.models import RefreshToken
from tests.support.accounts import (
    build_authorization,
    generate_email,
    get_current_user,
    refresh,
    sign_in,
)


def test_sign_in_returns_the_user_with_their_scope_and_permissions(lender, tokens):
    user = tokens["user"]

    assert (user["role"], user["branchName"]) == ("officer", "Head Office")
    assert user["institution"]["id"] == str(lender.institution.id)
    assert "apply_for_loans" in user["permissions"]
    assert "decide_loans" not in user["permissions"]


def test_email_ignores_case_and_surrounding_spaces(phone, email):
    assert sign_in(phone, f" {email.upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_answer(phone, email):
    wrong_password = sign_in(phone, email, "wrong password")
    unknown_email = sign_in(phone, generate_email())

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_access_token_expires_after_15_minutes(phone, tokens, clock):
    clock.move_to("2026-02-10", "09:16")

    assert get_current_user(phone, tokens).status_code == 401


def test_altered_access_token_is_refused(phone, tokens):
    header, claims, _ = tokens["accessToken"].split(".")

    assert get_current_user(phone, {"accessToken": f"{header}.{claims}."}).status_code == 401


def test_refresh_returns_a_working_access_token(phone, tokens, clock):
    clock.move_to("2026-02-11")

    assert get_current_user(phone, refresh(phone, tokens).json()).status_code == 200


def test_refresh_token_stays_valid_when_the_response_is_lost(phone, tokens):
    refresh(phone, tokens)

    assert refresh(phone, tokens).status_code == 200


def test_successor_stays_valid_when_its_request_is_repeated(phone, tokens):
    successor = refresh(phone, tokens).json()
    refresh(phone, tokens)

    assert refresh(phone, successor).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(phone, tokens):
    refresh(phone, refresh(phone, tokens).json())

    assert refresh(phone, tokens).status_code == 401


def test_unused_successor_is_refused_once_another_was_used(phone, tokens):
    unused_successor = refresh(phone, tokens).json()
    refresh(phone, refresh(phone, tokens).json())

    assert refresh(phone, unused_successor).status_code == 401


def test_refresh_token_expires_after_30_days(phone, tokens, clock):
    clock.move_to("2026-03-13")

    assert refresh(phone, tokens).status_code == 401


def test_refresh_token_is_not_stored_in_plain_text(lender, tokens):
    statement = select(RefreshToken).filter_by(institution_id=lender.institution.id)
    with lender.begin() as session:
        stored = session.scalars(statement).one()

    assert tokens["refreshToken"] not in str(vars(stored))


def test_sign_out_invalidates_both_tokens(phone, tokens):
    phone.post("/auth/logout", headers=build_authorization(tokens))

    assert get_current_user(phone, tokens).status_code == 401
    assert refresh(phone, tokens).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(lender, phone, tokens):
    phone.post("/auth/logout", headers=build_authorization(tokens))

    assert lender.officer.get("/auth/me").status_code == 200


def test_user_changes_their_own_name(lender):
    lender.hr.put("/auth/me", json={"name": "Amina Hassan"})

    assert lender.hr.get("/auth/me").json()["name"] == "Amina Hassan"
