from typing import Annotated

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.routing import DatabaseSession, create_router
from mizania.sync import service
from mizania.sync.schemas import SyncInput, SyncResult

router = create_router("sync")

DraftAuthor = Annotated[
    Actor,
    require_permission(Permission.MANAGE_CLIENTS, Permission.FOLLOW_UP_LOANS, Permission.MANAGE_HR),
]


@router.post("/sync")
def sync_drafts(session: DatabaseSession, actor: DraftAuthor, body: SyncInput) -> SyncResult:
    return SyncResult(results=service.sync_drafts(session, actor, body.drafts))
