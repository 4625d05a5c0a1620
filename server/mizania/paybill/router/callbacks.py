"""The routes that Safaricom calls. They open no transaction, so the database cannot delay them."""

from fastapi import APIRouter, Request

from mizania.core.callback_tokens import verify_callback_token
from mizania.core.routing import AppSettings
from mizania.paybill.receiver import PaybillReceiver
from mizania.paybill.schemas import ConfirmationAcknowledgment, ValidationAcceptance
from mizania.paybill.spool import Callback

# A confirmation is about 400 bytes.
MAX_KEPT_BODY_BYTES = 16_384

router = APIRouter(tags=["paybill"])


@router.post("/paybill/validate/{token}")
async def validate_paybill_payment(settings: AppSettings, token: str) -> ValidationAcceptance:
    """Accepts every payment: one with an unknown account number goes to Unmatched."""
    verify_callback_token(settings, "paybill", token)
    return ValidationAcceptance()


@router.post("/paybill/confirm/{token}")
async def confirm_paybill_payment(
    request: Request, settings: AppSettings, token: str
) -> ConfirmationAcknowledgment:
    """Takes Safaricom's C2B confirmation body. Any other body is held for review."""
    identity = verify_callback_token(settings, "paybill", token)
    callback = Callback(
        institution_id=identity.institution_id,
        token_version=identity.version,
        body=_decode_body(await request.body()),
    )
    receiver: PaybillReceiver = request.app.state.paybill_receiver
    await receiver.accept_callback(callback)
    return ConfirmationAcknowledgment()


def _decode_body(body: bytes) -> str:
    """Replace invalid UTF-8 and NUL, which PostgreSQL cannot store as text."""
    text = body[:MAX_KEPT_BODY_BYTES].decode("utf-8-sig", errors="replace")
    return text.replace("\x00", "\N{REPLACEMENT CHARACTER}")
