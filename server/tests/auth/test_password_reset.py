import re

import pytest

from dev.fake_mailer import create_dev_mailer
from mizania.api import create_app
from mizania.auth.rate_limits import (
    RESETS_PER_EMAIL,
    WRONG_CODES_PER_EMAIL,
    WRONG_PASSWORDS_PER_USER,
)
from mizania.integrations import Integrations
from tests.support.accounts import (
    create_phone,
    generate_email,
    get_current_user,
    give_password,
    list_queued_emails,
    sign_in,
)

NEW_PASSWORD = "a different passphrase"


@pytest.fixture(scope="module")
def app_with_mailer(settings):
    return create_app(settings, Integrations(mailer=create_dev_mailer(settings)))


@pytest.fixture
def phone(app_with_mailer):
    return create_phone(app_with_mailer)


def request_reset(phone, email):
    return phone.post("/auth/reset", json={"email": email})


def request_code(lender, phone, email):
    request_reset(phone, email)
    return re.search(r"\d{8}", list_queued_emails(lender)[-1].body)[0]


def confirm_reset(phone, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return phone.post("/auth/reset/confirm", json=body)


@pytest.fixture
def code(lender, phone, email):
    return request_code(lender, phone, email)


def test_code_is_emailed_to_the_user(lender, email, code):
    assert [queued.recipient for queued in list_queued_emails(lender)] == [email]


def test_code_sets_the_new_password(phone, email, code):
    confirm_reset(phone, email, code)

    assert sign_in(phone, email, NEW_PASSWORD).status_code == 200


def test_reset_signs_the_user_in(phone, email, code):
    tokens = confirm_reset(phone, email, code).json()

    assert get_current_user(phone, tokens).json()["email"] == email


def test_reset_ends_earlier_sign_ins(phone, email, tokens, code):
    confirm_reset(phone, email, code)

    assert get_current_user(phone, tokens).status_code == 401


def test_code_works_once(phone, email, code):
    confirm_reset(phone, email, code)

    assert confirm_reset(phone, email, code).json()["code"] == "invalid_reset_code"


def test_code_expires_after_30_minutes(phone, email, code, clock):
    clock.move_to("2026-02-10", "09:31")

    assert confirm_reset(phone, email, code).json()["code"] == "invalid_reset_code"


def test_new_code_replaces_the_previous_one(phone, email, code):
    request_reset(phone, email)

    assert confirm_reset(phone, email, code).json()["code"] == "invalid_reset_code"


def test_code_does_not_reset_another_user(lender, phone, code):
    other_email = give_password(lender, lender.admin)
    request_reset(phone, other_email)

    assert confirm_reset(phone, other_email, code).json()["code"] == "invalid_reset_code"


def test_unknown_email_gets_the_same_answer_as_a_known_one(phone, email):
    known, unknown = request_reset(phone, email), request_reset(phone, generate_email())

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


def test_correct_code_is_refused_after_too_many_wrong_ones(phone, email, code):
    for _ in range(WRONG_CODES_PER_EMAIL.max_attempts):
        confirm_reset(phone, email, "wrong")

    assert confirm_reset(phone, email, code).status_code == 429


def test_requests_for_one_email_are_limited(phone, email):
    for _ in range(RESETS_PER_EMAIL.max_attempts):
        request_reset(phone, email)

    assert request_reset(phone, email).status_code == 429


def test_reset_lifts_the_limit_on_wrong_passwords(phone, email, code):
    for _ in range(WRONG_PASSWORDS_PER_USER.max_attempts):
        sign_in(phone, email, "wrong password")

    confirm_reset(phone, email, code)

    assert sign_in(phone, email, NEW_PASSWORD).status_code == 200


def test_server_without_smtp_says_that_it_cannot_send_the_code(http, email):
    assert request_reset(http, email).json()["code"] == "mail_not_configured"
