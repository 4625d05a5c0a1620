"""Safaricom's C2B confirmation body."""

import re
from datetime import datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationError,
)

from mizania.core.references import normalize_reference
from mizania.core.schemas import InstantInput, PositiveAmount
from mizania.payments.ingestion import Receipt

# Safaricom sends local time with no offset, whatever the institution's timezone.
SAFARICOM_TIMEZONE = ZoneInfo("Africa/Nairobi")
TRANS_TIME_FORMAT = "%Y%m%d%H%M%S"

_MAX_TEXT_LENGTH = 120


def _parse_trans_time(value: object) -> datetime:
    text = str(value).strip()
    if not re.fullmatch(r"[0-9]{14}", text):
        raise ValueError("TransTime must be 14 digits")
    return datetime.strptime(text, TRANS_TIME_FORMAT).replace(tzinfo=SAFARICOM_TIMEZONE)


def _clean_text(value: object) -> str:
    """Never fails: a payment must not be lost over a field that only describes it."""
    text = "" if value is None else str(value)
    return re.sub(r"[\x00-\x1f\x7f]", " ", text).strip()[:_MAX_TEXT_LENGTH]


_Text = Annotated[str, BeforeValidator(_clean_text)]
MpesaReceiptNo = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,39}$"),
    AfterValidator(normalize_reference),
]


class Confirmation(BaseModel):
    """`BusinessShortCode` is not read: only the URL's token identifies the institution."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    trans_id: MpesaReceiptNo = Field(alias="TransID")
    trans_time: Annotated[InstantInput, BeforeValidator(_parse_trans_time)] = Field(
        alias="TransTime"
    )
    trans_amount: PositiveAmount = Field(alias="TransAmount")
    bill_ref_number: _Text = Field(default="", alias="BillRefNumber")
    msisdn: _Text = Field(default="", alias="MSISDN")
    first_name: _Text = Field(default="", alias="FirstName")
    middle_name: _Text = Field(default="", alias="MiddleName")
    last_name: _Text = Field(default="", alias="LastName")


def parse_receipt(body: str, received_at: datetime) -> Receipt | None:
    """Return None if `body` lacks a valid receipt number, time or amount."""
    try:
        confirmation = Confirmation.model_validate_json(body)
    except ValidationError:
        return None
    names = (confirmation.first_name, confirmation.middle_name, confirmation.last_name)
    return Receipt(
        receipt_no=confirmation.trans_id,
        amount=confirmation.trans_amount,
        paid_at=min(confirmation.trans_time, received_at),
        account_ref=confirmation.bill_ref_number,
        payer_phone=confirmation.msisdn,
        payer_name=" ".join(name for name in names if name),
    )
