from sqlalchemy.orm import Session

from mizania.core.actor import Actor


def create_default_sms_templates(session: Session, actor: Actor) -> None:
    pass
