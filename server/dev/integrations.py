from dev.fake_mailer import create_dev_mailer
from dev.fake_sms_gateway import create_dev_sms_gateway
from mizania.core.settings import Settings
from mizania.integrations import Integrations


def create_dev_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=create_dev_mailer(settings), sms_gateway=create_dev_sms_gateway(settings)
    )
