from datetime import date
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import BranchRecord, UserId
from mizania.core.money import ZERO


class ClientStatus(StrEnum):
    ACTIVE = "active"
    BLACKLISTED = "blacklisted"
    CLOSED = "closed"


class Client(BranchRecord):
    __tablename__ = "clients"
    __table_args__ = (UniqueConstraint("institution_id", "national_id"),)

    full_name: Mapped[str]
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
    created_by: Mapped[UserId | None]
