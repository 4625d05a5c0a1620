import json
import logging
from io import StringIO

import pytest
from sqlalchemy.exc import IntegrityError

from mizania.core.logs import configure_logging
from mizania.core.middleware import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.support.accounts import PASSWORD, generate_email, sign_in

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def read_log():
    """Configure production logging, and return a function that reads what was logged."""
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level
    configure_logging("INFO")
    stream = root_logger.handlers[0].stream = StringIO()
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    root_logger.handlers[:] = handlers
    root_logger.setLevel(level)


@pytest.mark.faults
def test_oversized_json_gets_the_standard_error_body(http):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = http.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.faults
def test_oversized_body_is_refused_by_its_declared_length_alone(http):
    headers = JSON_HEADERS | {"Content-Length": str(MAX_BODY_BYTES + 1)}

    assert http.post("/auth/login", content=b"{}", headers=headers).status_code == 413


@pytest.mark.faults
def test_oversized_chunked_body_is_refused(http):
    chunks = iter([b" " * MAX_BODY_BYTES, b" "])

    assert http.post("/auth/login", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_upload_of_20_megabytes_is_admitted(lender):
    content = b"%PDF-1.4\n".ljust(20_000_000)

    assert lender.admin.post("/files", files={"file": ("a.pdf", content)}).is_success


@pytest.mark.faults
def test_oversized_upload_is_refused(lender):
    response = lender.admin.post("/files", files={"file": ("a.pdf", b" " * MAX_UPLOAD_BODY_BYTES)})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_request_is_logged_with_the_id_in_its_response(lender, read_log):
    response = lender.admin.get(f"/users/{lender.admin.id}")

    [line] = read_log()
    assert (line["method"], line["route"], line["status"]) == ("GET", "/users/{user_id}", 200)
    assert line["request_id"] == response.headers["X-Request-ID"]


def test_query_string_is_not_logged(lender, read_log):
    lender.admin.get("/clients", params={"search": "31415926"})

    assert [line["route"] for line in read_log()] == ["/clients"]
    assert "31415926" not in str(read_log())


@pytest.mark.parametrize("path", ["/paybill/confirm", "/ussd", "/sms/delivery", "/mistyped"])
def test_callback_token_is_not_logged(http, read_log, path):
    http.post(f"{path}/feedc0ffee", json={})

    assert read_log() != []
    assert "feedc0ffee" not in str(read_log())


def test_credentials_are_not_logged(http, read_log):
    email = generate_email()
    sign_in(http, email)

    assert [line["status"] for line in read_log()] == [401]
    assert email not in str(read_log())
    assert PASSWORD not in str(read_log())


def test_logged_database_error_omits_the_offending_values(lender, read_log):
    national_id = lender.create_client().national_id
    with pytest.raises(IntegrityError) as failure:
        lender.create_client(national_id=national_id)

    logging.getLogger(__name__).error("Failed: %s", failure.value, exc_info=failure.value)

    [line] = read_log()
    assert "UniqueViolation" in line["exception"]
    assert national_id not in str(line)
