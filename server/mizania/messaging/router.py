from collections.abc import Mapping, Sequence
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from pydantic import JsonValue, TypeAdapter, ValidationError

from mizania.auth.dependencies import Administrator, BulkSmsSender, SmsSender
from mizania.core.errors import InvalidInputError
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.messaging import delivery, send_log, templates
from mizania.messaging.dependencies import OptionalSmsGateway
from mizania.messaging.gateway import SmsGateway
from mizania.messaging.models import SmsMessage, SmsTemplate
from mizania.messaging.schemas import (
    CustomSmsTemplateInput,
    SmsBatchSummary,
    SmsBodyInput,
    SmsMessageQuery,
    SmsMessageSummary,
    SmsPreview,
    SmsSettingsDetail,
    SmsSettingsInput,
    SmsTemplateInput,
    SmsTemplateSummary,
)

router = create_router("messaging")

_JSON_OBJECT = TypeAdapter(dict[str, JsonValue])


@router.get("/settings/sms")
def get_sms_settings(
    session: DatabaseSession, actor: SmsSender, gateway: OptionalSmsGateway
) -> SmsSettingsDetail:
    settings = templates.get_sms_settings(session, actor)
    return SmsSettingsDetail(is_configured=gateway is not None, language=settings.language)


@router.put("/settings/sms")
def update_sms_settings(
    session: DatabaseSession,
    actor: Administrator,
    gateway: OptionalSmsGateway,
    body: SmsSettingsInput,
) -> SmsSettingsDetail:
    settings = templates.set_sms_language(session, actor, language=body.language)
    return SmsSettingsDetail(is_configured=gateway is not None, language=settings.language)


@router.get("/sms/templates", response_model=list[SmsTemplateSummary])
def list_sms_templates(session: DatabaseSession, actor: SmsSender) -> Sequence[SmsTemplate]:
    return templates.list_templates(session, actor)


@router.post("/sms/templates", response_model=SmsTemplateSummary, status_code=201)
def create_sms_template(
    session: DatabaseSession, actor: Administrator, body: CustomSmsTemplateInput
) -> SmsTemplate:
    return templates.create_custom_template(session, actor, name=body.name, body=body.body)


@router.post("/sms/templates/preview")
def preview_sms_template(
    session: DatabaseSession, actor: BulkSmsSender, body: SmsBodyInput
) -> SmsPreview:
    return templates.preview_template(session, actor, body=body.body)


@router.put("/sms/templates/{template_id}", response_model=SmsTemplateSummary)
def update_sms_template(
    session: DatabaseSession, actor: Administrator, template_id: UUID, body: SmsTemplateInput
) -> SmsTemplate:
    return templates.update_template(
        session, actor, template_id=template_id, name=body.name, body=body.body
    )


@router.delete("/sms/templates/{template_id}", status_code=204)
def delete_sms_template(session: DatabaseSession, actor: Administrator, template_id: UUID) -> None:
    templates.delete_custom_template(session, actor, template_id=template_id)


@router.get("/sms/messages", response_model=Page[SmsMessageSummary])
def list_sms_messages(
    session: DatabaseSession, actor: SmsSender, query: Annotated[SmsMessageQuery, Query()]
) -> ResultPage[SmsMessage]:
    return send_log.list_messages(session, actor, query=query)


@router.post("/sms/messages/{message_id}/resend", response_model=SmsMessageSummary)
def resend_sms_message(
    session: DatabaseSession, actor: SmsSender, gateway: OptionalSmsGateway, message_id: UUID
) -> SmsMessage:
    return send_log.resend_message(session, actor, gateway, message_id=message_id)


@router.get("/sms/batches", response_model=Page[SmsBatchSummary])
def list_sms_batches(
    session: DatabaseSession, actor: BulkSmsSender, query: Annotated[PageQuery, Query()]
) -> ResultPage[SmsBatchSummary]:
    return send_log.list_batches(session, actor, query=query)


@router.get("/sms/batches/{batch_id}")
def get_sms_batch(
    session: DatabaseSession, actor: BulkSmsSender, batch_id: UUID
) -> SmsBatchSummary:
    return send_log.get_batch(session, actor, batch_id=batch_id)


async def _authenticate_provider(token: str, gateway: OptionalSmsGateway) -> SmsGateway:
    return delivery.check_delivery_token(gateway, token)


async def _read_report_fields(request: Request) -> Mapping[str, object]:
    if not request.headers.get("Content-Type", "").startswith("application/json"):
        return dict(await request.form(max_files=0))
    try:
        return _JSON_OBJECT.validate_json(await request.body())
    except ValidationError as error:
        raise InvalidInputError("body is not a JSON object") from error


@router.post("/sms/delivery/{token}")
def receive_sms_delivery_report(
    session: DatabaseSession,
    gateway: Annotated[SmsGateway, Depends(_authenticate_provider)],
    fields: Annotated[Mapping[str, object], Depends(_read_report_fields)],
) -> None:
    """The provider's callback, as a form or a JSON object."""
    delivery.record_delivery_report(session, gateway, fields=fields)
