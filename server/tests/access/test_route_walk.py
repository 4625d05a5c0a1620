"""Checks every route of the OpenAPI document against its declaration in `routes/`."""

from importlib import import_module
from pathlib import Path

import pytest

from mizania.auth.permissions import BRANCH_LIMITED_ROLES
from mizania.core.actor import Role
from tests.access.rules import PROTECTED_ROUTES, PUBLIC_ROUTES, Scope

for module_path in sorted(Path(__file__).with_name("routes").glob("*.py")):
    import_module(f"tests.access.routes.{module_path.stem}")


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.operation)


def parametrize_routes_and_roles(pairs):
    cases = [pytest.param(route, role, id=f"{route.operation} as {role}") for route, role in pairs]
    return pytest.mark.parametrize(("route", "role"), cases)


def get_user(lender, role):
    return getattr(lender, role.value)


def assert_hidden(response, sample):
    if sample.marker is None:
        assert response.status_code == 404, response.text
    else:
        assert response.status_code in (200, 404), response.text
        assert str(sample.marker) not in response.text


@pytest.fixture(scope="module")
def operations(app):
    return {
        f"{method.upper()} {path}": operation
        for path, operations_by_method in app.openapi()["paths"].items()
        for method, operation in operations_by_method.items()
    }


def test_every_route_is_declared(operations):
    declared = {*PUBLIC_ROUTES, *(route.operation for route in PROTECTED_ROUTES)}

    assert sorted(operations.keys() - declared) == []


def test_public_routes_are_exactly_those_without_security(operations):
    unsecured = {name for name, operation in operations.items() if "security" not in operation}

    assert unsecured == PUBLIC_ROUTES.keys()


def test_route_with_an_id_in_its_path_declares_whose_record_it_is():
    unscoped = [route.operation for route in PROTECTED_ROUTES if route.scope is Scope.CALLER]

    assert [operation for operation in unscoped if "_id}" in operation] == []


@parametrize_routes(PROTECTED_ROUTES)
def test_request_without_a_token_is_refused(route, http, lender):
    sample = route.build_sample(lender, get_user(lender, route.roles[0]))

    assert route.send_sample(http.request, sample).status_code == 401


@parametrize_routes_and_roles((route, role) for route in PROTECTED_ROUTES for role in route.roles)
def test_declared_role_is_admitted(route, role, lender):
    user = get_user(lender, role)
    sample = route.build_sample(lender, user)

    response = route.send_sample(user.send_request, sample)

    assert response.is_success, response.text
    assert sample.marker is None or str(sample.marker) in response.text


@parametrize_routes([route for route in PROTECTED_ROUTES if len(route.roles) < len(Role)])
def test_other_roles_are_refused(route, lender):
    sample = route.build_sample(lender, get_user(lender, route.roles[0]))

    statuses = {
        role: route.send_sample(get_user(lender, role).send_request, sample).status_code
        for role in Role
        if role not in route.roles
    }

    assert statuses == dict.fromkeys(statuses, 403)


@parametrize_routes_and_roles(
    (route, role)
    for route in PROTECTED_ROUTES
    for role in route.roles
    if route.scope is Scope.BRANCH and role in BRANCH_LIMITED_ROLES
)
def test_record_is_hidden_from_another_branch(route, role, lender):
    sample = route.build_sample(lender, get_user(lender, role))
    outsider = lender.create_user(role, branch=lender.create_branch("Outsider's branch"))

    assert_hidden(route.send_sample(outsider.send_request, sample), sample)


@parametrize_routes([route for route in PROTECTED_ROUTES if route.scope is not Scope.CALLER])
def test_record_is_hidden_from_another_institution(route, lender, other_lender):
    sample = route.build_sample(lender, get_user(lender, route.roles[0]))
    outsider = get_user(other_lender, route.roles[0])

    assert_hidden(route.send_sample(outsider.send_request, sample), sample)
