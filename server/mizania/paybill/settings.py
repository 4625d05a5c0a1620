"""An institution's Paybill number, and the URLs that it registers with Safaricom."""

import re

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.core.actor import Actor
from mizania.core.callback_tokens import CallbackIdentity, create_callback_token
from mizania.core.scope import build_scope_filter
from mizania.core.settings import Settings
from mizania.institutions.lookup import get_institution
from mizania.institutions.models import Institution
from mizania.loans.models import Payment, PaymentSource
from mizania.paybill.schemas import PaybillSettings, UrlProblem

_FORBIDDEN_WORDS = re.compile(
    "m-?pesa|safaricom|exe|cmd|sql|query|ngrok|mockbin|requestbin", re.IGNORECASE
)


def get_paybill_settings(session: Session, actor: Actor, settings: Settings) -> PaybillSettings:
    institution = get_institution(session, actor)
    identity = CallbackIdentity(institution.id, institution.paybill_token_version)
    token = create_callback_token(settings, "paybill", identity)
    public_url = settings.public_url.rstrip("/")
    last_receipt_at = session.scalar(
        select(func.max(Payment.paid_at)).where(
            build_scope_filter(actor, Payment),
            Payment.source == PaymentSource.MPESA,
            Payment.recorded_by.is_(None),
        )
    )
    return PaybillSettings(
        paybill=institution.paybill,
        confirmation_url=f"{public_url}/paybill/confirm/{token}",
        validation_url=f"{public_url}/paybill/validate/{token}",
        url_problem=find_url_problem(public_url),
        last_receipt_at=last_receipt_at,
    )


def set_paybill_number(session: Session, actor: Actor, *, paybill: str) -> None:
    institution = get_institution(session, actor)
    values = {"paybill": paybill}
    update_record(session, actor, institution, values, action="institution.paybill_updated")


def rotate_paybill_token(session: Session, actor: Actor) -> None:
    """Replace the URLs. Receipts that arrive at the previous ones are held for review."""
    institution = session.get_one(
        Institution, actor.institution_id, with_for_update={"key_share": True}
    )
    values = {"paybill_token_version": institution.paybill_token_version + 1}
    update_record(session, actor, institution, values, action="institution.paybill_rotated")


def find_url_problem(public_url: str) -> UrlProblem | None:
    if not public_url.startswith("https://"):
        return UrlProblem.NOT_HTTPS
    if _FORBIDDEN_WORDS.search(public_url):
        return UrlProblem.FORBIDDEN_WORD
    return None
