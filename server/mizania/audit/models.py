from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import InstitutionRecord, UserId


class AuditLog(InstitutionRecord):
    """One change. PostgreSQL rejects updates and deletes. `user_id` is None for the system."""

    __tablename__ = "audit_logs"
    __table_args__ = (
        Index(None, "institution_id", "created_at", "id"),
        Index(None, "institution_id", "entity", "created_at", "id"),
        Index(None, "user_id", "created_at", "id", postgresql_where=text("user_id IS NOT NULL")),
    )

    user_id: Mapped[UserId | None]
    action: Mapped[str]
    entity: Mapped[str]
    entity_id: Mapped[UUID] = mapped_column(index=True)
    old_values: Mapped[dict[str, Any]]
    new_values: Mapped[dict[str, Any]]

    @property
    def at(self) -> datetime:
        return self.created_at
