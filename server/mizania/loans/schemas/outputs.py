"""Response bodies of the loan routes."""

import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.clients.schemas import ClientDetail
from mizania.core.schemas import ApiModel, Money, Percent
from mizania.ledger.models import CashAccount
from mizania.loans.models import PaymentSource
from mizania.loans.position import InstallmentStatus, LoanState
from mizania.loans.schedule import Period
from mizania.loans.schemas.products import LoanTermsDetail


class LoanSummary(ApiModel):
    id: UUID
    account_no: str
    state: LoanState
    branch_id: UUID
    client_id: UUID
    client_name: str
    client_phone: str | None = Field(description="Null for users who may not see clients")
    client_photo_path: str | None = Field(description="Null for users who may not see clients")
    product_id: UUID
    product_name: str
    principal: Money
    term_count: int
    period: Period
    total_due: Money
    balance: Money
    arrears: Money
    credit: Money
    days_late: int
    repaid_pct: int = Field(description="Share of totalDue that is paid or settled, rounded down")
    next_due_date: datetime.date | None
    next_due_amount: Money
    applied_at: datetime.datetime
    disbursed_on: datetime.date | None


class CurrentLoan(ApiModel):
    id: UUID
    account_no: str
    state: LoanState
    amount: Money = Field(description="The balance, or the principal before disbursement")


class ClientListItem(ClientDetail):
    """Has every field of the detail, so that a saved list can show each of its clients offline."""

    current_loans: list[CurrentLoan] = Field(
        default=[], description="Pending, approved, active and overdue loans, oldest first"
    )


class LoanCounts(ApiModel):
    total: int
    pending: int = 0
    approved: int = 0
    rejected: int = 0
    active: int = 0
    overdue: int = 0
    closed: int = 0
    written_off: int = Field(default=0, alias="written_off")


class PreviewInstallment(ApiModel):
    no: int
    due_date: datetime.date
    principal_due: Money
    interest_due: Money
    amount: Money
    remaining_principal: Money


class InstallmentDetail(PreviewInstallment):
    id: str
    loan_id: UUID
    penalty: Money = Field(description="Net of penaltyWaived")
    penalty_waived: Money
    paid: Money
    unpaid: Money
    status: InstallmentStatus
    settled_on: datetime.date | None
    days_late: int = Field(description="From dueDate to its settlement or today; 0 within grace")


class LoanCost(ApiModel):
    fee: Money
    total_due: Money
    total_interest: Money
    amount_received: Money
    total_cost: Money = Field(description="Interest plus the fee")
    apr_pct: Percent


class LoanPreview(LoanCost):
    installments: list[PreviewInstallment]


class LoanActionName(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    DISBURSE = "disburse"
    RECORD_PAYMENT = "record_payment"
    ADD_FOLLOW_UP = "add_follow_up"
    WAIVE_PENALTY = "waive_penalty"
    REFUND_CREDIT = "refund_credit"
    MOVE_CREDIT = "move_credit"
    WRITE_OFF = "write_off"


class UnavailableReason(StrEnum):
    ROLE = "role"
    SELF_APPROVAL = "self_approval"
    NO_OTHER_APPROVER = "no_other_approver"
    CLIENT_CANNOT_BORROW = "client_cannot_borrow"
    CREDIT_LIMIT_EXCEEDED = "credit_limit_exceeded"
    NO_OTHER_OPEN_LOAN = "no_other_open_loan"


class LoanAction(ApiModel):
    name: LoanActionName
    unavailable_reason: UnavailableReason | None = Field(description="Null if the user may do it")


class LoanDetail(LoanSummary, LoanTermsDetail, LoanCost):
    purpose: str
    branch_name: str
    paybill: str | None
    amount_paid: Money = Field(description="Installments, penalties and recoveries, without credit")
    principal_outstanding: Money
    penalty_due: Money
    shortfall: Money
    recovered: Money
    paid_installment_count: int
    applied_by: UUID | None
    applied_by_name: str | None
    approved_by: UUID | None
    approved_by_name: str | None
    rejection_reason: str | None
    disbursed_at: datetime.datetime | None
    disburse_method: CashAccount | None
    disburse_ref: str | None
    written_off_on: datetime.date | None
    write_off_note: str | None
    cutover_on: datetime.date | None
    installments: list[InstallmentDetail]
    actions: list[LoanAction] = Field(description="The actions that apply in the loan's state")


class ActivityKind(StrEnum):
    APPLIED = "applied"
    APPROVED = "approved"
    REJECTED = "rejected"
    DISBURSED = "disbursed"
    IMPORTED = "imported"
    INSTALLMENT_MISSED = "installment_missed"
    PAYMENT_RECEIVED = "payment_received"
    PAYMENT_REVERSED = "payment_reversed"
    PAYMENT_MOVED = "payment_moved"
    PENALTY_WAIVED = "penalty_waived"
    CREDIT_REFUNDED = "credit_refunded"
    CREDIT_MOVED = "credit_moved"
    WRITTEN_OFF = "written_off"
    CLOSED = "closed"


class LoanActivityEntry(ApiModel):
    kind: ActivityKind
    at: datetime.datetime
    date: datetime.date = Field(description="The date of `at` in the institution's timezone")
    user_name: str | None = None
    amount: Money | None = None
    method: PaymentSource | None = None
    reference: str | None = None
    installment_no: int | None = None
    note: str | None = None


class LoanActivity(ApiModel):
    items: list[LoanActivityEntry] = Field(description="Newest first")


class ScoreBand(StrEnum):
    NEW = "new"
    A = "A"
    B = "B"
    C = "C"
    D = "D"


class ScoreReason(StrEnum):
    NOTHING_DUE = "nothing_due"
    NEVER_LATE = "never_late"
    DAYS_LATE = "days_late"
    WRITE_OFF = "write_off"


class CreditScore(ApiModel):
    band: ScoreBand
    reason: ScoreReason
    worst_days_late: int = Field(description="In the last 12 months")


class CreditProfile(ApiModel):
    credit_limit: Money
    available_limit: Money
    limit_used_pct: int = Field(description="0 to 100")
    can_borrow: bool = Field(description="False for a blacklisted or closed client")
    score: CreditScore
    outstanding_balance: Money = Field(description="Balances of active and overdue loans")
    arrears: Money
    total_borrowed: Money
    total_repaid: Money
    loan_count: int = Field(description="Disbursed loans")
    open_loan_count: int
