"""FastAPI dependencies for the routes that send SMS."""

from typing import Annotated

from fastapi import Depends, Request

from mizania.messaging.gateway import SmsGateway


async def get_sms_gateway(request: Request) -> SmsGateway | None:
    gateway: SmsGateway | None = request.app.state.sms_gateway
    return gateway


OptionalSmsGateway = Annotated[SmsGateway | None, Depends(get_sms_gateway)]
