from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.auth.models import StaffUser


def load_staff_names(session: Session, user_ids: Iterable[UUID | None]) -> dict[UUID | None, str]:
    """Return names by user id. None, which stands for the system, has no entry."""
    rows = session.execute(
        select(StaffUser.id, StaffUser.name).where(StaffUser.id.in_(set(user_ids) - {None}))
    )
    return {row.id: row.name for row in rows}
