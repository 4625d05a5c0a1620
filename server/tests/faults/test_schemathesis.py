"""Schemathesis calls every operation of openapi.json on a running API, as an administrator.

Each operation gets its own institution, with the records of its sample in the route walk. Their
ids replace the generated ones, which would all end in 404.
"""

from dataclasses import dataclass

import pytest
import requests
import schemathesis
import time_machine
from pydantic_core import to_jsonable_python
from schemathesis.checks import not_a_server_error

from mizania.core.callback_tokens import CallbackIdentity, create_callback_token
from tests.access.test_route_walk import PROTECTED_ROUTES
from tests.faults.form import FORM
from tests.faults.harness.deployment import SERVER_DIRECTORY, build_headers
from tests.faults.harness.processes import TIMEOUT_SECONDS
from tests.support.clock import Clock
from tests.support.finance import run_book_check
from tests.support.lender import Lender

pytestmark = pytest.mark.faults

SEED = 20260210
UUID_LENGTH = 36
ROUTES_BY_OPERATION = {route.operation: route for route in PROTECTED_ROUTES}

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "generation": {
            "max-examples": FORM.example_count,
            "no-shrink": True,
            "database": "none",
            "with-security-parameters": False,
        },
        "phases": {
            phase: {"enabled": phase in FORM.schemathesis_phases}
            for phase in ("examples", "coverage", "fuzzing")
        },
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@dataclass
class Target:
    lender: Lender
    ids_by_name: dict[str, str]


@pytest.fixture(scope="module")
def api(shared_deployment):
    api = shared_deployment.start_api()
    api.wait_until_ready()
    return api


@pytest.fixture
def get_target(shared_deployment):
    """Builds the operation's institution on first use, and checks its books after the test."""
    targets = {}

    def get_or_create_target(operation):
        if operation not in targets:
            targets[operation] = create_target(shared_deployment, operation)
        return targets[operation]

    yield get_or_create_target
    assert all(run_book_check(target.lender).passed for target in targets.values())


def create_target(deployment, operation):
    # The samples' dates assume the day on which the `clock` fixture starts.
    with time_machine.travel(Clock.parse_local_time("2026-02-10")):
        lender = deployment.create_lender()
        values = [{"branchId": lender.branch.id}]
        if route := ROUTES_BY_OPERATION.get(operation):
            sample = route.build_sample(lender, lender.admin)
            values += [sample.path, sample.params, sample.json]
    return Target(lender, collect_ids(to_jsonable_python(values)))


def collect_ids(value, name=""):
    match value:
        case dict():
            children = value.items()
        case list():
            children = [(name, item) for item in value]
        case _:
            return {name: value} if name.endswith(("Id", "_id")) else {}
    ids_by_name = {}
    for child_name, child in children:
        ids_by_name |= collect_ids(child, child_name)
    return ids_by_name


def insert_real_ids(value, ids_by_name, name=""):
    """Return `value` with each id that has the length of a UUID replaced. Malformed ids stay."""
    match value:
        case dict():
            return {key: insert_real_ids(item, ids_by_name, key) for key, item in value.items()}
        case list():
            return [insert_real_ids(item, ids_by_name, name) for item in value]
        case str() if len(value) == UUID_LENGTH:
            return ids_by_name.get(name, value)
    return value


def get_callback_token(deployment, lender, path):
    purpose = path.split("/")[1]
    if purpose == "sms":
        return deployment.environment["SMS_DELIVERY_TOKEN"]
    identity = CallbackIdentity(lender.institution.id, version=1)
    return create_callback_token(deployment.settings, purpose, identity)


@schema.include(path_regex=FORM.path_pattern).parametrize()
def test_operation_never_answers_5xx(case, shared_deployment, api, get_target):
    operation = case.operation.label
    target = get_target(operation)
    case.path_parameters = insert_real_ids(dict(case.path_parameters or {}), target.ids_by_name)
    case.query = insert_real_ids(dict(case.query or {}), target.ids_by_name)
    case.body = insert_real_ids(case.body, target.ids_by_name)
    if "{token}" in case.path:
        case.path_parameters["token"] = get_callback_token(
            shared_deployment, target.lender, case.path
        )

    with requests.Session() as session:
        session.trust_env = False
        response = case.call_and_validate(
            base_url=str(api.http.base_url),
            session=session,
            headers=build_headers(target.lender.admin),
            checks=[not_a_server_error],
            timeout=TIMEOUT_SECONDS,
        )

    assert response.status_code != 401 or operation not in ROUTES_BY_OPERATION
