from mizania.messaging.gateway import SmsGateway


def create_http_sms_gateway() -> SmsGateway | None:
    return None
