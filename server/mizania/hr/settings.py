"""The institution's working week and public holidays."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import ConflictError
from mizania.core.scope import select_in_scope
from mizania.hr.models import PayrollSettings
from mizania.hr.schemas.attendance import PublicHoliday
from mizania.hr.work_calendar import DEFAULT_WORKING_WEEKDAYS, WorkMonth, get_holiday_names
from mizania.institutions.lookup import get_institution


def get_working_weekdays(session: Session, actor: Actor) -> list[int]:
    settings = session.scalar(select_in_scope(actor, PayrollSettings))
    return settings.working_weekdays if settings else list(DEFAULT_WORKING_WEEKDAYS)


def set_working_weekdays(session: Session, actor: Actor, *, weekdays: Collection[int]) -> list[int]:
    values = {"working_weekdays": sorted(set(weekdays))}
    action = "payroll_settings.updated"
    settings = session.scalar(select_in_scope(actor, PayrollSettings))
    if settings:
        update_record(session, actor, settings, values, action=action)
    else:
        settings = PayrollSettings(institution_id=actor.institution_id, **values)
        with raise_on_duplicate(ConflictError("payroll settings were saved concurrently")):
            create_record(session, actor, settings, action=action)
    return settings.working_weekdays


def list_public_holidays(session: Session, actor: Actor) -> list[PublicHoliday]:
    """Return the holidays of the current year."""
    names = get_holiday_names(get_institution(session, actor).country, actor.today.year)
    return [PublicHoliday(date=day, name=name) for day, name in names.items()]


def load_work_month(session: Session, actor: Actor, month: str) -> WorkMonth:
    country = get_institution(session, actor).country
    return WorkMonth(month, get_working_weekdays(session, actor), country)
