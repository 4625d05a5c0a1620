"""The identity and scope on whose behalf a service function runs."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from mizania.core.clock import get_now, to_local_date


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    OFFICER = "officer"
    ACCOUNTANT = "accountant"
    HR = "hr"


@dataclass(frozen=True, slots=True)
class Actor:
    """A signed-in user, or the system (callbacks and jobs) when `user_id` is None.

    `branch_id` is the only branch that the actor may access; None means every branch.
    """

    institution_id: UUID
    timezone: str
    user_id: UUID | None = None
    role: Role | None = None
    branch_id: UUID | None = None

    @property
    def today(self) -> date:
        return to_local_date(get_now(), self.timezone)
