"""Takes a request that succeeds, and replaces one field at a time with each hostile value.

Schemathesis rarely generates a request that passes the business rules. These start from the
route walk's samples, and so reach the services and the database.
"""

import json
import random
import re
from copy import deepcopy
from dataclasses import replace
from urllib.parse import quote, urlencode, urlsplit

import pytest
from fastapi.testclient import TestClient
from pydantic_core import to_jsonable_python

from dev.integrations import create_dev_integrations
from mizania.api import create_app
from mizania.messaging.http_gateway import HttpGatewaySettings, HttpSmsGateway
from tests.access.rules import PROTECTED_ROUTES
from tests.access.test_route_walk import get_user
from tests.faults.form import FORM
from tests.faults.hostile_values import TEXTS, list_hostile_values
from tests.support.accounts import build_institution_body, generate_email
from tests.support.lender import Lender
from tests.support.paybill import (
    build_body,
    get_confirmation_path,
    list_held_receipts,
    list_payments,
    post_confirmation,
)

pytestmark = pytest.mark.faults

ROUTES = [route for route in PROTECTED_ROUTES if re.search(FORM.path_pattern, route.operation)]
DELIVERY_TOKEN = "0123456789abcdef0123456789abcdef"
JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}


@pytest.fixture(scope="module")
def http(settings):
    """Has a mailer and an SMS gateway, and reports an unhandled exception as a 500."""
    # The production gateway reads the delivery reports. With no worker, it sends nothing.
    gateway = HttpSmsGateway(HttpGatewaySettings(url=None, delivery_token=DELIVERY_TOKEN))
    app = create_app(settings, replace(create_dev_integrations(settings), sms_gateway=gateway))
    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def build_request(route, http):
    """Return a user of a new institution, and the parts of a request that succeeds for them."""
    lender = Lender(http)
    user = get_user(lender, route.roles[0])
    sample = route.build_sample(lender, user)
    parts = {name: getattr(sample, name) for name in ("path", "params", "json", "data")}
    return user, to_jsonable_python(parts) | {"files": sample.files}


def resolve_schema(document, schema):
    """Follow references, and take the non-null alternative of an optional field."""
    if "$ref" in schema:
        return resolve_schema(
            document, document["components"]["schemas"][schema["$ref"].split("/")[-1]]
        )
    return resolve_schema(document, schema["anyOf"][0]) if "anyOf" in schema else schema


def list_field_variants(document, schema, sample_value, location):
    """Return (location, value) pairs, also for optional fields that the sample leaves out."""
    schema = resolve_schema(document, schema)
    if isinstance(sample_value, dict):
        children = [
            (name, child_schema, sample_value.get(name))
            for name, child_schema in schema.get(
                "properties", {name: {} for name in sample_value}
            ).items()
        ]
    elif isinstance(sample_value, list) and sample_value:
        children = [(0, schema["items"], sample_value[0])]
    else:
        return [(location, value) for value in list_hostile_values(location[-1], schema)]
    return [
        variant
        for key, child_schema, child_value in children
        for variant in list_field_variants(document, child_schema, child_value, (*location, key))
    ]


def list_variants(document, operation_name, body):
    method, path = operation_name.split()
    operation = document["paths"][path][method.lower()]
    variants = []
    for parameter in operation.get("parameters", []):
        location = ("path" if parameter["in"] == "path" else "params", parameter["name"])
        variants += list_field_variants(document, parameter["schema"], None, location)
    if body is not None:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        variants += list_field_variants(document, schema, body, ("json",))
    random.Random(operation_name).shuffle(variants)
    return variants[: FORM.max_variant_count]


def replace_value(parts, location, value):
    parts = deepcopy(parts | {"params": parts["params"] or {}})
    container = parts
    for key in location[:-1]:
        container = container[key]
    container[location[-1]] = value
    return parts


def send_parts(send_request, operation, parts):
    """Encodes the request itself, because the HTTP client refuses NaN and lone surrogates."""
    method, path = operation.split()
    segments = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in parts["path"].items()
    }
    query = urlencode(parts["params"], doseq=True, errors="surrogatepass")
    url = f"{path.format(**segments)}?{query}"
    if parts["json"] is None:
        return send_request(method, url, data=parts["data"], files=parts["files"])
    return send_request(method, url, content=json.dumps(parts["json"]), headers=JSON_HEADERS)


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.operation)
def test_signed_in_route_never_answers_5xx(route, http, clock):
    user, parts = build_request(route, http)
    failures = []

    for location, value in list_variants(http.app.openapi(), route.operation, parts["json"]):
        variant = replace_value(parts, location, value)
        response = send_parts(user.send_request, route.operation, variant)
        if response.is_server_error:
            failures.append((location, ascii(value)[:100]))
        # The change that was accepted could make the next variants fail early, as a duplicate.
        if response.is_success and route.operation.startswith("POST"):
            user, parts = build_request(route, http)

    assert failures == []


@pytest.mark.parametrize(
    "path", ["/institutions", "/auth/login", "/auth/refresh", "/auth/reset", "/auth/reset/confirm"]
)
def test_public_route_never_answers_5xx(path, http):
    body = build_institution_body(refreshToken="token", code="123456", newPassword="a new password")
    failures = []

    for (_, name), value in list_variants(http.app.openapi(), f"POST {path}", body):
        content = json.dumps(body | {"email": generate_email(), name: value})
        phone = TestClient(http.app, raise_server_exceptions=False, client=(generate_email(), 1))
        response = phone.post(path, content=content, headers=JSON_HEADERS)
        if response.is_server_error:
            failures.append((name, ascii(value)[:100]))

    assert failures == []


@pytest.mark.parametrize("value", TEXTS, ids=lambda value: ascii(value)[:20])
class TestProviderCallbacks:
    def test_ussd_never_answers_5xx(self, http, lender, value):
        url = lender.admin.put("/settings/ussd", json={"enabled": True}).json()["callbackUrl"]
        # Two clients with one phone, so that the menu asks for a national ID.
        phone = lender.create_client(phone=lender.create_client().phone).phone

        for form in ({"phoneNumber": value}, {"phoneNumber": phone, "text": value}):
            content = urlencode(form, errors="surrogatepass")
            response = http.post(urlsplit(url).path, content=content, headers=FORM_HEADERS)
            assert not response.is_server_error, form

    def test_delivery_report_never_answers_5xx(self, http, value):
        content = json.dumps({"id": value, "status": "failed"})

        response = http.post(
            f"/sms/delivery/{DELIVERY_TOKEN}", content=content, headers=JSON_HEADERS
        )

        assert not response.is_server_error

    def test_receipt_is_stored_or_held(self, http, lender, value):
        content = json.dumps(build_body(value, MSISDN=value, FirstName=value))

        post_confirmation(http, get_confirmation_path(lender), content=content)

        assert len(list_payments(lender) + list_held_receipts(lender)) == 1
