from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mizania.audit.recording import NOT_AUDITED
from mizania.core.models import BranchRecord, UserId, create_substring_index
from mizania.core.money import ZERO
from mizania.institutions.models import Branch


class ClientStatus(StrEnum):
    ACTIVE = "active"
    BLACKLISTED = "blacklisted"
    CLOSED = "closed"


class Client(BranchRecord):
    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("institution_id", "national_id"),
        Index(None, "institution_id", "search_name", "id"),
        Index(None, "institution_id", "status", "search_name", "id"),
        Index(None, "branch_id", "search_name", "id"),
        Index(
            "ix_clients_search_name_trigrams",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        create_substring_index("clients", "national_id"),
        create_substring_index("clients", "phone"),
    )

    full_name: Mapped[str]
    # The SQL function `fold_text` removes letter case, accents and apostrophes.
    search_name: Mapped[str] = mapped_column(
        Computed("fold_text(full_name)", persisted=True), info=NOT_AUDITED
    )
    # In the form that `normalize_reference` returns.
    national_id: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    dob: Mapped[date | None]
    address: Mapped[str] = mapped_column(default="")
    occupation: Mapped[str] = mapped_column(default="")
    next_of_kin: Mapped[str] = mapped_column(default="")
    # The API path of the photo: `/files/{id}`.
    photo_path: Mapped[str | None]
    credit_limit: Mapped[Decimal] = mapped_column(default=ZERO)
    status: Mapped[ClientStatus] = mapped_column(default=ClientStatus.ACTIVE)
    # Why the client is blacklisted or closed.
    status_reason: Mapped[str | None]
    created_by: Mapped[UserId | None]

    branch: Mapped[Branch] = relationship(viewonly=True)

    @property
    def branch_name(self) -> str:
        return self.branch.name
