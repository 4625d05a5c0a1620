from typing import Annotated

from fastapi import Depends, Form, status
from fastapi.responses import PlainTextResponse

from mizania.auth.dependencies import Administrator
from mizania.core.callback_tokens import CallbackIdentity, verify_callback_token
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.ussd import menu
from mizania.ussd import settings as ussd_settings
from mizania.ussd.schemas import UssdRequest, UssdSettings, UssdSettingsInput

router = create_router("ussd")


async def verify_ussd_token(settings: AppSettings, token: str) -> CallbackIdentity:
    return verify_callback_token(settings, "ussd", token)


@router.post("/ussd/{token}", response_class=PlainTextResponse)
def answer_ussd_request(
    session: DatabaseSession,
    identity: Annotated[CallbackIdentity, Depends(verify_ussd_token)],
    form: Annotated[UssdRequest, Form()],
) -> str:
    return menu.answer_request(session, identity, phone_number=form.phone_number, text=form.text)


@router.get("/settings/ussd")
def get_ussd_settings(
    session: DatabaseSession, actor: Administrator, settings: AppSettings
) -> UssdSettings:
    return ussd_settings.get_ussd_settings(session, actor, settings)


@router.put("/settings/ussd")
def update_ussd_settings(
    session: DatabaseSession, actor: Administrator, settings: AppSettings, body: UssdSettingsInput
) -> UssdSettings:
    ussd_settings.set_ussd_enabled(session, actor, enabled=body.enabled)
    return ussd_settings.get_ussd_settings(session, actor, settings)


# Returns no URL, because the response of a POST is stored with its idempotency key.
@router.post("/settings/ussd/rotate", status_code=status.HTTP_204_NO_CONTENT)
def rotate_ussd_token(session: DatabaseSession, actor: Administrator) -> None:
    ussd_settings.rotate_ussd_token(session, actor)
