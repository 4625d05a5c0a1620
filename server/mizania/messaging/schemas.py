from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, Name
from mizania.messaging.models import SmsEvent, SmsFailureReason, SmsLanguage, SmsStatus

# Four segments of GSM-7.
MAX_BODY_LENGTH = 612

SmsBody = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH, pattern=r"^[^\x00]*$"
    ),
]


class SmsSettingsInput(ApiModel):
    language: SmsLanguage


class SmsSettingsDetail(ApiModel):
    is_configured: bool = Field(description="Whether the server has an SMS gateway")
    language: SmsLanguage


class SmsBodyInput(ApiModel):
    body: SmsBody


class SmsPreview(ApiModel):
    text: str
    character_count: int
    segment_count: int
    needs_unicode: bool


class CustomSmsTemplateInput(SmsBodyInput):
    name: Name


class SmsTemplateInput(SmsBodyInput):
    name: Name | None = Field(default=None, description="Renames a custom template")


class SmsTemplateSummary(ApiModel):
    id: UUID
    event: SmsEvent
    language: SmsLanguage | None
    name: str | None
    body: str


class SmsMessageQuery(PageQuery):
    client_id: UUID | None = None
    batch_id: UUID | None = None
    status: SmsStatus | None = None


class SmsMessageSummary(ApiModel):
    id: UUID
    client_id: UUID
    client_name: str
    event: SmsEvent
    phone: str
    body: str
    status: SmsStatus
    provider_id: str | None
    attempt_count: int
    failure_reason: SmsFailureReason | None
    failure_detail: str | None
    can_resend: bool
    created_at: datetime
    sent_at: datetime | None


class SmsBatchSummary(ApiModel):
    id: UUID
    body: str
    created_at: datetime
    recipient_count: int
    queued_count: int
    sent_count: int
    delivered_count: int
    failed_count: int
