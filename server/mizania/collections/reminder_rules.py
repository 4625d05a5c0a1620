"""An institution's setting of the days on which reminders are sent."""

from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.collections.models import ReminderRule
from mizania.core.actor import Actor
from mizania.core.scope import lock_rows, select_in_scope

_DEFAULT_VALUES = {"days_before": 2, "days_after": [1, 7]}


def get_reminder_rule(session: Session, actor: Actor) -> ReminderRule:
    """Return the stored rule, or the default one if the institution never changed it."""
    return session.scalar(select_in_scope(actor, ReminderRule)) or ReminderRule(**_DEFAULT_VALUES)


def update_reminder_rule(
    session: Session, actor: Actor, *, days_before: int, days_after: Iterable[int]
) -> ReminderRule:
    session.execute(
        insert(ReminderRule)
        .values(institution_id=actor.institution_id, **_DEFAULT_VALUES)
        .on_conflict_do_nothing()
    )
    rule = session.scalars(lock_rows(select_in_scope(actor, ReminderRule), ReminderRule)).one()
    values = {"days_before": days_before, "days_after": sorted(set(days_after))}
    update_record(session, actor, rule, values, action="reminder_rule.updated")
    return rule
