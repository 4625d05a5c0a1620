"""An institution's templates, and the language in which automatic messages are sent."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, delete_record, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import DuplicateNameError
from mizania.core.scope import lock_in_scope, select_in_scope
from mizania.institutions.lookup import get_institution
from mizania.messaging.errors import AutomaticTemplateError
from mizania.messaging.models import SmsEvent, SmsLanguage, SmsSettings, SmsTemplate
from mizania.messaging.placeholders import LoanFigures, check_placeholders, fill_placeholders
from mizania.messaging.schemas import SmsPreview
from mizania.messaging.segments import count_segments, needs_unicode


def get_sms_settings(session: Session, actor: Actor) -> SmsSettings:
    return session.scalars(select_in_scope(actor, SmsSettings)).one()


def set_sms_language(session: Session, actor: Actor, *, language: SmsLanguage) -> SmsSettings:
    settings = get_sms_settings(session, actor)
    update_record(session, actor, settings, {"language": language}, action="sms_settings.updated")
    return settings


def list_templates(session: Session, actor: Actor) -> Sequence[SmsTemplate]:
    """Return the automatic templates of the selected language, then the custom ones by name."""
    language = get_sms_settings(session, actor).language
    return session.scalars(
        select_in_scope(actor, SmsTemplate)
        .where(or_(SmsTemplate.language == language, SmsTemplate.event == SmsEvent.CUSTOM))
        .order_by(SmsTemplate.name.nulls_first(), SmsTemplate.event)
    ).all()


def create_custom_template(session: Session, actor: Actor, *, name: str, body: str) -> SmsTemplate:
    check_placeholders(body)
    template = SmsTemplate(
        institution_id=actor.institution_id, event=SmsEvent.CUSTOM, name=name, body=body
    )
    with raise_on_duplicate(DuplicateNameError(f"a template is named {name!r}")):
        return create_record(session, actor, template, action="sms_template.created")


def update_template(
    session: Session, actor: Actor, *, template_id: UUID, name: str | None, body: str
) -> SmsTemplate:
    template = lock_in_scope(session, actor, SmsTemplate, template_id)
    check_placeholders(body)
    if name:
        _check_is_custom(template)
    values = {"name": name or template.name, "body": body}
    with raise_on_duplicate(DuplicateNameError(f"a template is named {name!r}")):
        update_record(session, actor, template, values, action="sms_template.updated")
    return template


def delete_custom_template(session: Session, actor: Actor, *, template_id: UUID) -> None:
    template = lock_in_scope(session, actor, SmsTemplate, template_id)
    _check_is_custom(template)
    delete_record(session, actor, template, action="sms_template.deleted")


def preview_template(session: Session, actor: Actor, *, body: str) -> SmsPreview:
    """Fill `body` with example values of typical length."""
    check_placeholders(body)
    figures = LoanFigures("LN10421", Decimal(5_200), Decimal(15_600), actor.today)
    currency = get_institution(session, actor).currency
    return build_preview(
        fill_placeholders(body, name="Amina Wanjiru Otieno", figures=figures, currency=currency)
    )


def build_preview(text: str) -> SmsPreview:
    return SmsPreview(
        text=text,
        character_count=len(text),
        segment_count=count_segments(text),
        needs_unicode=needs_unicode(text),
    )


def _check_is_custom(template: SmsTemplate) -> None:
    if template.event is not SmsEvent.CUSTOM:
        raise AutomaticTemplateError(f"the {template.event} template cannot be renamed or deleted")
