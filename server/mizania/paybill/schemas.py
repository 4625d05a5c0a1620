from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from mizania.core.schemas import ApiModel, InstantInput, Money, Note, PositiveAmount, ShortText
from mizania.paybill.confirmation import MpesaReceiptNo
from mizania.paybill.models import HeldReceiptState, HoldReason


class ConfirmationAcknowledgment(BaseModel):
    result_code: Literal[0] = Field(default=0, alias="ResultCode")
    result_desc: Literal["Success"] = Field(default="Success", alias="ResultDesc")


class ValidationAcceptance(BaseModel):
    result_code: Literal["0"] = Field(default="0", alias="ResultCode")
    result_desc: Literal["Accepted"] = Field(default="Accepted", alias="ResultDesc")


class PaybillSettingsInput(ApiModel):
    paybill: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{5,7}$")]


class UrlProblem(StrEnum):
    """Why Safaricom would refuse to register the URLs."""

    NOT_HTTPS = "not_https"
    FORBIDDEN_WORD = "forbidden_word"


class PaybillSettings(ApiModel):
    paybill: str | None
    confirmation_url: str
    validation_url: str
    url_problem: UrlProblem | None
    last_receipt_at: datetime | None


class ParsedReceipt(ApiModel):
    receipt_no: str
    amount: Money
    paid_at: datetime
    account_ref: str
    payer_name: str


class HeldReceiptDetail(ApiModel):
    id: UUID
    body: str
    received_at: datetime
    reason: HoldReason
    state: HeldReceiptState
    payment_id: UUID | None
    receipt: ParsedReceipt | None = Field(description="None if `body` is unparseable")


class ReceiptCorrectionInput(ApiModel):
    receipt_no: MpesaReceiptNo
    amount: PositiveAmount
    paid_at: InstantInput
    account_ref: ShortText = ""


class HeldReceiptAcceptanceInput(ApiModel):
    correction: ReceiptCorrectionInput | None = None


class HeldReceiptDismissalInput(ApiModel):
    reason: Note


class ReviewCounts(ApiModel):
    unmatched_count: int
    unmatched_amount: Money
    held_count: int
