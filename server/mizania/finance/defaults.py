from sqlalchemy.orm import Session

from mizania.core.actor import Actor


def create_default_expense_categories(session: Session, actor: Actor) -> None:
    pass
