from concurrent.futures import ThreadPoolExecutor

from mizania.api import create_app
from mizania.auth.rate_limits import FAILURES_PER_ADDRESS, WRONG_PASSWORDS_PER_USER
from mizania.integrations import Integrations
from tests.support.accounts import create_phone, generate_email, sign_in

MAX_WRONG_PASSWORDS = WRONG_PASSWORDS_PER_USER.max_attempts


def exhaust_password_attempts(phone, email):
    for _ in range(MAX_WRONG_PASSWORDS):
        assert sign_in(phone, email, "wrong password").status_code == 401


def test_correct_password_is_refused_after_too_many_wrong_ones(phone, email):
    exhaust_password_attempts(phone, email)

    response = sign_in(phone, email)

    assert response.status_code == 429
    assert response.json()["details"] == {"minutes": "15"}


def test_unknown_email_is_limited_like_a_known_one(phone, clock):
    email = generate_email()
    exhaust_password_attempts(phone, email)

    assert sign_in(phone, email).status_code == 429


def test_limit_ends_with_its_window(phone, email, clock):
    exhaust_password_attempts(phone, email)
    clock.move_to("2026-02-10", "09:16")

    assert sign_in(phone, email).status_code == 200


def test_limit_is_shared_with_another_api_instance(phone, email, settings):
    exhaust_password_attempts(phone, email)
    other_phone = create_phone(create_app(settings, Integrations()))

    assert sign_in(other_phone, email).status_code == 429


def test_successful_sign_ins_are_not_counted(phone, email):
    statuses = {sign_in(phone, email).status_code for _ in range(MAX_WRONG_PASSWORDS + 1)}

    assert statuses == {200}


def test_concurrent_wrong_passwords_cannot_exceed_the_limit(http, email):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: sign_in(http, email, "wrong password"), range(20)))

    assert [response.status_code for response in responses].count(401) == MAX_WRONG_PASSWORDS


def test_one_address_is_limited_across_emails(phone, email):
    for _ in range(FAILURES_PER_ADDRESS.max_attempts):
        sign_in(phone, generate_email())

    assert sign_in(phone, email).status_code == 429
