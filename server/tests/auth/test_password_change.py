from tests.support.accounts import (
    PASSWORD,
    build_authorization,
    get_current_user,
    refresh,
    sign_in,
)

NEW_PASSWORD = "a different passphrase"


def change_password(phone, tokens, *, current=PASSWORD, new=NEW_PASSWORD):
    body = {"currentPassword": current, "newPassword": new}
    return phone.put("/auth/password", json=body, headers=build_authorization(tokens))


def test_new_password_replaces_the_old_one(phone, email, tokens):
    change_password(phone, tokens)

    assert sign_in(phone, email, NEW_PASSWORD).status_code == 200
    assert sign_in(phone, email, PASSWORD).status_code == 401


def test_change_keeps_this_device_signed_in(phone, tokens):
    change_password(phone, tokens)

    assert get_current_user(phone, tokens).status_code == 200


def test_change_ends_other_sign_ins(phone, email, tokens):
    other_tokens = sign_in(phone, email).json()

    change_password(phone, tokens)

    assert get_current_user(phone, other_tokens).status_code == 401
    assert refresh(phone, other_tokens).status_code == 401


def test_wrong_current_password_is_a_field_error(phone, tokens):
    response = change_password(phone, tokens, current="wrong password")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"currentPassword": "wrong_password"}


def test_password_shorter_than_8_characters_is_refused(phone, tokens):
    response = change_password(phone, tokens, new="1234567")

    assert response.json()["fieldErrors"] == {"newPassword": "string_too_short"}


def test_characters_after_the_72nd_byte_are_significant(phone, email, tokens):
    change_password(phone, tokens, new="x" * 100 + "a")

    assert sign_in(phone, email, "x" * 100 + "a").status_code == 200
    assert sign_in(phone, email, "x" * 100 + "b").status_code == 401
