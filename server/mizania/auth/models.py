from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mizania.audit.recording import NOT_AUDITED
from mizania.core.actor import Role
from mizania.core.models import InstitutionRecord, UserId


class StaffUser(InstitutionRecord):
    __tablename__ = "staff_users"

    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    name: Mapped[str]
    # Lower case, and unique across institutions because sign-in names no institution.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str] = mapped_column(info=NOT_AUDITED)
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)


class SignIn(InstitutionRecord):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "sign_ins"

    user_id: Mapped[UserId] = mapped_column(index=True)
