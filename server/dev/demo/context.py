from dataclasses import dataclass
from datetime import date
from random import Random

from sqlalchemy.orm import Session

from mizania.core.actor import Actor, Role
from mizania.core.settings import Settings
from mizania.institutions.models import Branch


@dataclass(frozen=True)
class DemoContext:
    """The demo institution. Only the officer is limited to a branch, `branches[0]`."""

    session: Session
    settings: Settings
    random: Random
    opened_on: date
    today: date
    branches: list[Branch]
    actors: dict[Role, Actor]
