from fastapi import status

from mizania.auth.dependencies import Administrator
from mizania.core.routing import AppSettings, DatabaseSession, create_router
from mizania.paybill import settings as paybill_settings
from mizania.paybill.schemas import PaybillSettings, PaybillSettingsInput

router = create_router("paybill")


@router.get("/settings/paybill")
def get_paybill_settings(
    session: DatabaseSession, actor: Administrator, settings: AppSettings
) -> PaybillSettings:
    return paybill_settings.get_paybill_settings(session, actor, settings)


@router.put("/settings/paybill")
def update_paybill_settings(
    session: DatabaseSession,
    actor: Administrator,
    settings: AppSettings,
    body: PaybillSettingsInput,
) -> PaybillSettings:
    paybill_settings.set_paybill_number(session, actor, paybill=body.paybill)
    return paybill_settings.get_paybill_settings(session, actor, settings)


# Returns no URLs, because the response of a POST is stored with its idempotency key.
@router.post("/settings/paybill/rotate", status_code=status.HTTP_204_NO_CONTENT)
def rotate_paybill_token(session: DatabaseSession, actor: Administrator) -> None:
    paybill_settings.rotate_paybill_token(session, actor)
