"""The records that every new institution starts with."""

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.finance.defaults import create_default_expense_categories
from mizania.ledger.chart import create_standard_accounts
from mizania.messaging.defaults import create_default_sms_templates


def create_default_records(session: Session, actor: Actor) -> None:
    create_standard_accounts(session, actor)
    create_default_expense_categories(session, actor)
    create_default_sms_templates(session, actor)
