from sqlalchemy.orm import Session

from dev.demo.context import DemoContext
from mizania.core.settings import Settings


def seed_institution(session: Session, settings: Settings) -> DemoContext:
    raise NotImplementedError
