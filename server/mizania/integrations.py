"""The external services that an entry point passes to the API and the worker."""

from dataclasses import dataclass

from mizania.mail.mailer import Mailer
from mizania.mail.smtp import create_smtp_mailer
from mizania.messaging.gateway import SmsGateway
from mizania.messaging.http_gateway import create_http_sms_gateway


@dataclass(frozen=True)
class Integrations:
    """None means that the service is not set up."""

    mailer: Mailer | None = None
    sms_gateway: SmsGateway | None = None


def create_integrations() -> Integrations:
    """Build the real services from the environment."""
    return Integrations(
        mailer=create_smtp_mailer(),
        sms_gateway=create_http_sms_gateway(),
    )
