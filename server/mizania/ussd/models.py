from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import InstitutionRecord


class UssdConfiguration(InstitutionRecord):
    """Created on the first change. An institution with no row has the default values."""

    __tablename__ = "ussd_configurations"
    __table_args__ = (UniqueConstraint("institution_id"),)

    enabled: Mapped[bool] = mapped_column(default=True)
    token_version: Mapped[int] = mapped_column(default=1)
