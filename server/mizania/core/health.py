"""Routes for load balancers and monitoring."""

from functools import cache
from tempfile import TemporaryFile
from typing import Literal

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from fastapi import APIRouter

from mizania.core.errors import ServiceUnavailableError
from mizania.core.migrations import MIGRATIONS_DIRECTORY
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.core.schemas import ApiModel

liveness_router = APIRouter(tags=["health"])
readiness_router = create_router("health")


class HealthStatus(ApiModel):
    service: Literal["mizania"] = "mizania"
    status: Literal["ok"] = "ok"


@liveness_router.get("/health")
async def get_health() -> HealthStatus:
    """The process answers. It accepts Paybill receipts even while the database is down."""
    return HealthStatus()


@readiness_router.get("/ready")
def get_readiness(session: DatabaseSession, settings: AppSettings) -> HealthStatus:
    """The database answers and is migrated, and the storage directory is writable."""
    revision = MigrationContext.configure(session.connection()).get_current_revision()
    if revision != _get_head_revision():
        raise ServiceUnavailableError(
            f"database revision is {revision}, expected {_get_head_revision()}; "
            "run `mizania migrate`"
        )
    try:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=settings.storage_directory).close()
    except OSError as error:
        raise ServiceUnavailableError("STORAGE_DIRECTORY is not writable") from error
    return HealthStatus()


@cache
def _get_head_revision() -> str | None:
    return ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
