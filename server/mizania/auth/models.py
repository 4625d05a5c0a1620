from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.core.actor import Role
from mizania.core.models import Base, InstitutionRecord, UserId
from mizania.institutions.models import Branch


class StaffUser(InstitutionRecord):
    __tablename__ = "staff_users"

    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    name: Mapped[str]
    # Lower case, and unique across institutions because sign-in names no institution.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str] = mapped_column(info=NOT_AUDITED)
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)

    branch: Mapped[Branch | None] = relationship()

    @property
    def branch_name(self) -> str | None:
        return self.branch.name if self.branch else None


class SignIn(InstitutionRecord):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "sign_ins"

    user_id: Mapped[UserId] = mapped_column(index=True)


class RefreshToken(InstitutionRecord):
    """`generation` counts the rotations between the sign-in's first token and this one."""

    __tablename__ = "refresh_tokens"

    sign_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_ins.id", ondelete="CASCADE"), index=True
    )
    token_digest: Mapped[str] = mapped_column(unique=True)
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class PasswordReset(InstitutionRecord):
    """A user's one outstanding reset code."""

    __tablename__ = "password_resets"

    user_id: Mapped[UserId] = mapped_column(unique=True)
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts of one email or network address in the window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
