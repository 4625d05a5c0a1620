"""FastAPI dependencies that authenticate and authorize a request."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer, SecurityScopes

from mizania.auth.access_tokens import decode_sign_in_id, load_actor
from mizania.auth.permissions import Permission, has_permission
from mizania.core.actor import Actor
from mizania.core.errors import ForbiddenError, UnauthenticatedError
from mizania.core.routing import AppSettings, Transaction

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_sign_in_id(
    settings: AppSettings,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return decode_sign_in_id(settings, credentials.credentials)


SignInId = Annotated[UUID, Depends(get_sign_in_id)]


def authorize_request(
    security_scopes: SecurityScopes, transaction: Transaction, sign_in_id: SignInId
) -> Actor:
    actor = load_actor(transaction.session, sign_in_id)
    accepted_permissions = security_scopes.scopes
    if accepted_permissions and not any(
        has_permission(actor, Permission(name)) for name in accepted_permissions
    ):
        raise ForbiddenError(f"role {actor.role} has none of {accepted_permissions}")
    assert actor.user_id is not None
    transaction.apply_idempotency_key(actor.user_id)
    return actor


def require_permission(*permissions: Permission) -> Any:
    """Admit users who have at least one of `permissions`."""
    return Security(authorize_request, scopes=[permission.value for permission in permissions])


SignedInActor = Annotated[Actor, require_permission()]
ClientManager = Annotated[Actor, require_permission(Permission.MANAGE_CLIENTS)]
CreditController = Annotated[Actor, require_permission(Permission.CONTROL_CREDIT)]
LoanViewer = Annotated[Actor, require_permission(Permission.VIEW_LOANS)]
Applicant = Annotated[Actor, require_permission(Permission.APPLY_FOR_LOANS)]
Approver = Annotated[Actor, require_permission(Permission.DECIDE_LOANS)]
Collector = Annotated[Actor, require_permission(Permission.FOLLOW_UP_LOANS)]
PaymentManager = Annotated[Actor, require_permission(Permission.MANAGE_PAYMENTS)]
SmsSender = Annotated[Actor, require_permission(Permission.SEND_SMS)]
BulkSmsSender = Annotated[Actor, require_permission(Permission.SEND_BULK_SMS)]
Accountant = Annotated[Actor, require_permission(Permission.MANAGE_FINANCE)]
ReportViewer = Annotated[Actor, require_permission(Permission.VIEW_REPORTS)]
HrOfficer = Annotated[Actor, require_permission(Permission.MANAGE_HR)]
Administrator = Annotated[Actor, require_permission(Permission.ADMINISTER)]
