from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mizania.core.models import InstitutionRecord


class UssdConfiguration(InstitutionRecord):
    """Created on first use. An institution with no row has USSD turned off."""

    __tablename__ = "ussd_configurations"
    __table_args__ = (UniqueConstraint("institution_id"),)

    enabled: Mapped[bool] = mapped_column(default=False)
    token_version: Mapped[int] = mapped_column(default=1)
