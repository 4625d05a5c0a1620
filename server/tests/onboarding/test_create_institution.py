from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import (
    build_authorization,
    build_institution_body,
    create_phone,
    start_empty_server,
)


@pytest.fixture
def phone(app):
    return create_phone(app)


@pytest.fixture
def new_server(settings):
    with start_empty_server(settings, signup_mode="first_only") as http:
        yield http


def create_institution(http, body=None, *, key=None):
    headers = {"Idempotency-Key": key} if key else {}
    return http.post("/institutions", json=body or build_institution_body(), headers=headers)


def get_as_creator(phone, path):
    return phone.get(path, headers=build_authorization(create_institution(phone).json())).json()


def test_creator_is_signed_in_as_administrator(phone):
    assert get_as_creator(phone, "/auth/me")["role"] == "admin"


def test_first_branch_is_created(phone):
    branches = get_as_creator(phone, "/branches")["items"]

    assert [branch["name"] for branch in branches] == ["Kisumu"]


@pytest.mark.parametrize(
    ("country", "timezone"),
    [("KE", "Africa/Nairobi"), ("Kenya", "Africa/Nairobi"), ("RW", "Africa/Kigali")],
)
def test_timezone_follows_the_country(phone, country, timezone):
    response = create_institution(phone, build_institution_body(country=country))

    assert response.json()["user"]["institution"]["timezone"] == timezone


def test_unsupported_country_is_a_field_error(phone):
    response = create_institution(phone, build_institution_body(country="Atlantis"))

    assert list(response.json()["fieldErrors"]) == ["country"]


def test_email_of_an_existing_user_is_refused(phone):
    body = build_institution_body()
    create_institution(phone, body)

    assert create_institution(phone, body).json()["fieldErrors"] == {"email": "email_taken"}


def test_repeated_request_signs_in_to_the_same_institution(new_server):
    body = build_institution_body()
    first_tokens = create_institution(new_server, body, key="1").json()

    second_tokens = create_institution(new_server, body, key="1").json()

    assert second_tokens["user"] == first_tokens["user"]


def test_repeated_key_with_another_password_does_not_sign_in(phone):
    body = build_institution_body()
    create_institution(phone, body, key="1")

    response = create_institution(phone, body | {"password": "another password"}, key="1")

    assert response.json()["code"] == "email_taken"


def test_first_only_mode_refuses_a_second_institution(new_server):
    create_institution(new_server)

    assert create_institution(new_server).json()["code"] == "signup_closed"


def test_first_only_mode_admits_one_of_concurrent_requests(new_server):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(create_institution, [new_server] * 4)

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403]
