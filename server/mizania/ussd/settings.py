"""Whether an institution answers USSD, and the URL that it gives to its aggregator."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.core.actor import Actor
from mizania.core.callback_tokens import CallbackIdentity, create_callback_token
from mizania.core.scope import lock_rows, select_in_scope
from mizania.core.settings import Settings
from mizania.ussd.models import UssdConfiguration
from mizania.ussd.schemas import UssdSettings


def load_configuration(session: Session, actor: Actor) -> UssdConfiguration:
    stored = session.scalar(select_in_scope(actor, UssdConfiguration))
    return stored or UssdConfiguration(enabled=True, token_version=1)


def get_ussd_settings(session: Session, actor: Actor, settings: Settings) -> UssdSettings:
    configuration = load_configuration(session, actor)
    identity = CallbackIdentity(actor.institution_id, configuration.token_version)
    token = create_callback_token(settings, "ussd", identity)
    return UssdSettings(
        enabled=configuration.enabled,
        callback_url=f"{settings.public_url.rstrip('/')}/ussd/{token}",
    )


def set_ussd_enabled(session: Session, actor: Actor, *, enabled: bool) -> None:
    configuration = _lock_configuration(session, actor)
    values = {"enabled": enabled}
    update_record(session, actor, configuration, values, action="ussd_settings.updated")


def rotate_ussd_token(session: Session, actor: Actor) -> None:
    configuration = _lock_configuration(session, actor)
    values = {"token_version": configuration.token_version + 1}
    update_record(session, actor, configuration, values, action="ussd_settings.rotated")


def _lock_configuration(session: Session, actor: Actor) -> UssdConfiguration:
    session.execute(
        insert(UssdConfiguration)
        .values(institution_id=actor.institution_id)
        .on_conflict_do_nothing()
    )
    statement = select_in_scope(actor, UssdConfiguration)
    return session.scalars(lock_rows(statement, UssdConfiguration)).one()
