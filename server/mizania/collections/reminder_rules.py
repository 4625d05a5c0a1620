"""An institution's setting of the days on which reminders are sent."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.collections.models import ReminderRule
from mizania.core.actor import Actor
from mizania.core.scope import select_in_scope


def create_default_reminder_rule(session: Session, actor: Actor) -> None:
    session.add(ReminderRule(institution_id=actor.institution_id, days_before=2, days_after=[1, 7]))
    session.flush()


def get_reminder_rule(session: Session, actor: Actor) -> ReminderRule:
    return session.scalars(select_in_scope(actor, ReminderRule)).one()


def update_reminder_rule(
    session: Session, actor: Actor, *, days_before: int, days_after: Iterable[int]
) -> ReminderRule:
    rule = get_reminder_rule(session, actor)
    values = {"days_before": days_before, "days_after": sorted(set(days_after))}
    update_record(session, actor, rule, values, action="reminder_rule.updated")
    return rule
