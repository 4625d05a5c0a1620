"""A gateway for any provider that takes one HTTP POST for each message and answers in JSON."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated, Any, Literal, Self

import httpx2
import jmespath
from pydantic import AfterValidator, Field, HttpUrl, JsonValue, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from mizania.core.settings import load_settings
from mizania.messaging.gateway import (
    DeliveryReport,
    GatewayUnavailableError,
    MessageRejectedError,
    SendUnconfirmedError,
    SmsGateway,
)


def _check_expression(expression: str) -> str:
    jmespath.compile(expression)
    return expression


JmesPath = Annotated[str, AfterValidator(_check_expression)]


class HttpGatewaySettings(BaseSettings):
    """Variables named `SMS_*`. SMS is not set up unless `SMS_URL` is."""

    model_config = SettingsConfigDict(
        env_prefix="SMS_", env_ignore_empty=True, hide_input_in_errors=True
    )

    url: HttpUrl | None = None
    headers: dict[str, SecretStr] = {}
    request_format: Literal["form", "json"] = "form"
    # A value that is exactly "{phone}", "{phone_digits}" or "{body}" is replaced.
    fields: dict[str, JsonValue] = Field(default={"to": "{phone}", "message": "{body}"}, repr=False)
    timeout_seconds: float = Field(default=10, gt=0, le=60)

    # Evaluated on the provider's response.
    accepted_expression: JmesPath | None = None
    message_id_expression: JmesPath = "id"
    retryable_expression: JmesPath = "`false`"
    error_expression: JmesPath = "error"

    # Evaluated on the fields of a delivery report.
    delivery_token: SecretStr | None = Field(default=None, min_length=32)
    report_id_expression: JmesPath = "id"
    report_delivered_expression: JmesPath = "status == 'delivered'"
    report_failed_expression: JmesPath = "status == 'failed'"
    report_error_expression: JmesPath = "status"

    @model_validator(mode="after")
    def check_acceptance_is_configured(self) -> Self:
        # There is no safe default: providers answer 2xx for messages that they refuse.
        if self.url and not self.accepted_expression:
            raise ValueError("SMS_ACCEPTED_EXPRESSION is required when SMS_URL is set")
        return self


class HttpSmsGateway:
    def __init__(self, settings: HttpGatewaySettings) -> None:
        self._settings = settings
        token = settings.delivery_token
        self.delivery_token = token.get_secret_value() if token else None
        headers = {name: value.get_secret_value() for name, value in settings.headers.items()}
        self._client = httpx2.Client(
            headers={"Accept": "application/json", **headers},
            timeout=settings.timeout_seconds,
            # A failure on a reused connection does not show whether the request arrived.
            limits=httpx2.Limits(max_keepalive_connections=0),
        )

    def send(self, phone: str, body: str) -> str:
        response = self._post_message(phone, body)
        _check_status_code(response.status_code)
        try:
            document = response.json()
        except ValueError as error:
            raise SendUnconfirmedError("the response is not JSON") from error
        return self._read_provider_id(document)

    def parse_delivery_report(self, fields: Mapping[str, object]) -> DeliveryReport | None:
        settings = self._settings
        provider_id = _search_text(settings.report_id_expression, fields)
        if jmespath.search(settings.report_delivered_expression, fields):
            return DeliveryReport(provider_id, is_delivered=True)
        if jmespath.search(settings.report_failed_expression, fields):
            detail = _search_text(settings.report_error_expression, fields)
            return DeliveryReport(provider_id, is_delivered=False, failure_detail=detail)
        return None

    def _post_message(self, phone: str, body: str) -> httpx2.Response:
        values = {"{phone}": phone, "{phone_digits}": phone.removeprefix("+"), "{body}": body}
        fields = _substitute_values(self._settings.fields, values)
        url = str(self._settings.url)
        try:
            if self._settings.request_format == "json":
                return self._client.post(url, json=fields)
            return self._client.post(url, data=fields)
        except (httpx2.ConnectError, httpx2.ConnectTimeout) as error:
            raise GatewayUnavailableError(type(error).__name__) from error
        except httpx2.RequestError as error:
            raise SendUnconfirmedError(type(error).__name__) from error

    def _read_provider_id(self, document: object) -> str:
        settings = self._settings
        assert settings.accepted_expression is not None
        if jmespath.search(settings.accepted_expression, document):
            return _search_text(settings.message_id_expression, document)
        detail = _search_text(settings.error_expression, document)
        if jmespath.search(settings.retryable_expression, document):
            raise GatewayUnavailableError(detail)
        raise MessageRejectedError(detail)


def create_http_sms_gateway() -> SmsGateway | None:
    settings = load_settings(HttpGatewaySettings)
    return HttpSmsGateway(settings) if settings.url else None


def _check_status_code(status_code: int) -> None:
    detail = f"HTTP {status_code}"
    # A proxy's read timeout: the provider behind it may still send the message.
    if status_code == HTTPStatus.GATEWAY_TIMEOUT:
        raise SendUnconfirmedError(detail)
    if status_code == HTTPStatus.TOO_MANY_REQUESTS or httpx2.codes.is_server_error(status_code):
        raise GatewayUnavailableError(detail)
    if not httpx2.codes.is_success(status_code):
        raise MessageRejectedError(detail)


def _substitute_values(field: JsonValue, values: Mapping[str, str]) -> Any:
    match field:
        case dict():
            return {name: _substitute_values(item, values) for name, item in field.items()}
        case list():
            return [_substitute_values(item, values) for item in field]
        case str():
            return values.get(field, field)
        case _:
            return field


def _search_text(expression: str, document: object) -> str:
    """Return the result as bounded text that PostgreSQL can store."""
    result = jmespath.search(expression, document)
    text = "" if result is None else str(result)
    return "".join(filter(str.isprintable, text))[:200]
