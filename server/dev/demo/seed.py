"""Demo data, created through the real services."""

from sqlalchemy.orm import Session

from dev.demo.collections import seed_collections
from dev.demo.documents import seed_documents
from dev.demo.finance import seed_finance
from dev.demo.hr import seed_hr
from dev.demo.institution import seed_institution
from dev.demo.lending import seed_lending
from dev.demo.payments import seed_payments
from dev.demo.support import seed_support
from mizania.core.settings import Settings


def seed_demo_data(session: Session, settings: Settings) -> None:
    demo = seed_institution(session, settings)
    seed_lending(demo)
    seed_payments(demo)
    seed_collections(demo)
    seed_hr(demo)
    seed_finance(demo)
    seed_documents(demo)
    seed_support(demo)
