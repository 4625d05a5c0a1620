from typing import Annotated
from uuid import UUID

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.routing import DatabaseSession, create_router
from mizania.loans import credit_profile
from mizania.loans.schemas.outputs import CreditProfile

router = create_router("loans")


@router.get("/clients/{client_id}/credit-profile")
def get_credit_profile(
    session: DatabaseSession,
    actor: Annotated[Actor, require_permission(Permission.MANAGE_CLIENTS)],
    client_id: UUID,
) -> CreditProfile:
    return credit_profile.get_credit_profile(session, actor, client_id=client_id)
