"""Request bodies and query parameters of the loan routes."""

from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel, DateInput, Note, PositiveAmount, ShortText, WholeAmount
from mizania.ledger.models import CashAccount
from mizania.loans.position import LoanState
from mizania.loans.schemas.products import TermCount


class LoanFilter(ApiModel):
    search: ShortText | None = Field(
        default=None, description="Part of an account number, or a client's name, phone or ID"
    )
    branch_id: UUID | None = None
    client_id: UUID | None = None


class LoanQuery(LoanFilter, PageQuery):
    state: list[LoanState] = Field(default=[], max_length=len(LoanState))


class LoanPreviewInput(ApiModel):
    product_id: UUID
    principal: WholeAmount
    term_count: TermCount
    disbursed_on: DateInput | None = None


class LoanApplicationInput(ApiModel):
    client_id: UUID
    product_id: UUID
    principal: WholeAmount
    term_count: TermCount
    purpose: ShortText


class LoanRejectionInput(ApiModel):
    reason: Note


class DisbursementInput(ApiModel):
    method: CashAccount
    reference: ShortText = ""
    disbursed_on: DateInput | None = None


class WriteOffInput(ApiModel):
    note: Note


class WaiverInput(ApiModel):
    amount: PositiveAmount
    note: Note


class CreditRefundInput(ApiModel):
    amount: PositiveAmount
    method: CashAccount
    reference: ShortText = ""


class CreditMoveInput(ApiModel):
    amount: PositiveAmount
    target_loan_id: UUID
