from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.finance.categories import create_categories

MPESA_CHARGES_CATEGORY_NAME = "M-PESA charges"

DEFAULT_CATEGORY_NAMES = (
    "Rent",
    "Utilities",
    "Transport",
    "Airtime and internet",
    "Office supplies",
    MPESA_CHARGES_CATEGORY_NAME,
    "Bank charges",
    "Licences and permits",
    "Marketing",
    "Other expenses",
)


def create_default_expense_categories(session: Session, actor: Actor) -> None:
    create_categories(session, actor, DEFAULT_CATEGORY_NAMES)
