"""The interface to an SMS provider. One provider account serves every institution."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

from mizania.messaging.errors import SmsNotConfiguredError


class SmsGatewayError(Exception):
    """The message of a subclass is shown in the send log, and so holds no secret."""


class GatewayUnavailableError(SmsGatewayError):
    """The provider did not accept the message, and may accept it later."""


class MessageRejectedError(SmsGatewayError):
    """The provider refused the message, and would refuse it again."""


class SendUnconfirmedError(SmsGatewayError):
    """The provider may have accepted the message, so a retry could send it twice."""


@dataclass(frozen=True)
class DeliveryReport:
    provider_id: str
    is_delivered: bool
    failure_detail: str | None = None


class SmsGateway(Protocol):
    # The last path segment of the delivery callback. None refuses every report.
    delivery_token: str | None

    def send(self, phone: str, body: str) -> str:
        """Submit one message and return the provider's id for it, or raise `SmsGatewayError`."""

    def parse_delivery_report(self, fields: Mapping[str, object]) -> DeliveryReport | None:
        """Return the final outcome in a callback's `fields`, or None for an intermediate one."""


def check_gateway_is_configured(gateway: SmsGateway | None) -> None:
    if gateway is None:
        raise SmsNotConfiguredError("SMS_URL is not set")
