"""The declarations from which the route walk builds its tests.

Each domain has one module in `routes/` that declares every route of that domain:

    @protected_route("PUT /branches/{branch_id}", roles=[ADMIN], scope=Scope.INSTITUTION)
    def update_branch(lender, user):
        return Sample(path={"branch_id": lender.branch.id}, json={"name": "Thika"})

The function creates the records that the request needs in `lender.branch`, and returns a
request that succeeds when `user` sends it.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto

from pydantic_core import to_jsonable_python

from mizania.core.actor import Role

ADMIN = Role.ADMIN
MANAGER = Role.MANAGER
OFFICER = Role.OFFICER
ACCOUNTANT = Role.ACCOUNTANT
HR = Role.HR
EVERY_ROLE = tuple(Role)


class Scope(Enum):
    """Whose records the sample request names or lists."""

    # Hidden from other institutions, and from users who are limited to another branch.
    BRANCH = auto()
    # Hidden from other institutions.
    INSTITUTION = auto()
    # The request names no record and lists none: it applies to the caller or their institution.
    CALLER = auto()


@dataclass(frozen=True)
class Sample:
    """A request. A user outside its scope must get 404, unless it has a `marker`.

    `marker` is for lists, searches and totals: a value, such as an id, that the response must
    contain for a user inside the scope and must not contain for one outside it.
    """

    path: dict = field(default_factory=dict)
    params: dict | None = None
    json: dict | list | None = None
    data: dict | None = None
    files: dict | None = None
    marker: object = None


@dataclass(frozen=True)
class ProtectedRoute:
    operation: str
    roles: tuple[Role, ...]
    scope: Scope
    build_sample: Callable[..., Sample]

    def send_sample(self, send_request, sample):
        method, path = self.operation.split()
        return send_request(
            method,
            path.format(**sample.path),
            params=to_jsonable_python(sample.params),
            json=to_jsonable_python(sample.json),
            data=to_jsonable_python(sample.data),
            files=sample.files,
        )


PROTECTED_ROUTES: list[ProtectedRoute] = []
PUBLIC_ROUTES: dict[str, str] = {}


def protected_route(operation, *, roles, scope):
    """Declare that exactly `roles` may call `operation`, given as "METHOD /openapi/path"."""

    def register_route(build_sample):
        PROTECTED_ROUTES.append(ProtectedRoute(operation, tuple(roles), scope, build_sample))
        return build_sample

    return register_route


def declare_public_route(operation, *, reason):
    """Declare that `operation` takes no access token, and why that is safe."""
    PUBLIC_ROUTES[operation] = reason
