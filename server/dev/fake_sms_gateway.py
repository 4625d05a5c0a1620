from mizania.core.settings import Settings
from mizania.messaging.gateway import SmsGateway


def create_dev_sms_gateway(settings: Settings) -> SmsGateway | None:
    return None
