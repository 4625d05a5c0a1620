from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field, StringConstraints

from mizania.core.pagination import SearchPageQuery
from mizania.core.schemas import ApiModel, DateInput, InstantInput, Money, Note, PositiveAmount
from mizania.ledger.models import CashAccount
from mizania.loans.models import MatchState, PaymentSource
from mizania.loans.position import LoanState
from mizania.payments.actions import PaymentAction

ReceiptNoInput = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=40, pattern=r"^[A-Za-z0-9 /._-]*$")
]


class PaymentInput(ApiModel):
    loan_id: UUID
    source: CashAccount
    amount: PositiveAmount
    paid_at: InstantInput
    receipt_no: ReceiptNoInput | None = Field(default=None, description="Required for mpesa")


class PaymentAssignmentInput(ApiModel):
    loan_id: UUID


class PaymentMoveInput(ApiModel):
    loan_id: UUID
    reason: Note


class PaymentReversalInput(ApiModel):
    reason: Note


class PaymentRefundInput(ApiModel):
    method: CashAccount = CashAccount.MPESA
    reason: Note


class PaymentQuery(SearchPageQuery):
    loan_id: UUID | None = None
    client_id: UUID | None = None
    branch_id: UUID | None = None
    match_state: list[MatchState] = Field(default=[], max_length=len(MatchState))
    source: PaymentSource | None = None
    from_date: DateInput | None = Field(default=None, alias="from")
    to_date: DateInput | None = Field(default=None, alias="to")


class PaymentLoan(ApiModel):
    id: UUID
    account_no: str
    client_id: UUID
    client_name: str = Field(validation_alias=AliasPath("client", "full_name"))
    state: LoanState
    balance: Money
    credit: Money


class PaymentSummary(ApiModel):
    id: UUID
    branch_id: UUID
    loan_id: UUID | None
    loan: PaymentLoan | None
    source: PaymentSource
    receipt_no: str
    amount: Money
    payer_phone: str = Field(description="As M-PESA sent it: plain, masked, hashed or empty")
    payer_name: str
    account_ref: str
    paid_at: datetime
    paid_on: date
    match_state: MatchState
    matched_by: UUID | None


class PaymentListItem(PaymentSummary):
    day_total: Money = Field(description="The total of `paidOn` under the list's filters")


class PaymentSplit(ApiModel):
    penalty: Money
    interest: Money
    principal: Money
    recovery: Money
    shortfall: Money
    credit: Money


class PaymentDetail(PaymentSummary):
    split: PaymentSplit | None = Field(description="None unless the payment is matched")
    is_before_cutover: bool = Field(description="The loan's opening balance already includes it")
    recorded_by_name: str | None
    matched_by_name: str | None
    reversed_at: datetime | None
    reversal_reason: str | None
    allowed_actions: list[PaymentAction]


class SuggestionReason(StrEnum):
    """Ordered from the strongest evidence to the weakest."""

    SAME_REFERENCE = "same_reference"
    PHONE_AS_REFERENCE = "phone_as_reference"
    PAYER_PHONE = "payer_phone"
    SIMILAR_ACCOUNT_NO = "similar_account_no"
    SIMILAR_NATIONAL_ID = "similar_national_id"
    MASKED_PAYER_PHONE = "masked_payer_phone"
    PAYER_NAME = "payer_name"


class LoanSuggestion(ApiModel):
    loan: PaymentLoan
    reasons: list[SuggestionReason]
