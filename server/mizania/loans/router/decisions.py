"""A manager's actions on a loan. Each returns the loan as it is afterwards."""

from uuid import UUID

from mizania.auth.dependencies import Approver
from mizania.core.routing import DatabaseSession, create_router
from mizania.loans import credit_withdrawals, decisions, waivers
from mizania.loans.detail import describe_loan
from mizania.loans.schemas.inputs import (
    CreditMoveInput,
    CreditRefundInput,
    DisbursementInput,
    LoanRejectionInput,
    WaiverInput,
    WriteOffInput,
)
from mizania.loans.schemas.outputs import LoanDetail

router = create_router("loans")


@router.post("/loans/{loan_id}/approve")
def approve_loan(session: DatabaseSession, actor: Approver, loan_id: UUID) -> LoanDetail:
    loan = decisions.approve_loan(session, actor, loan_id=loan_id)
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/reject")
def reject_loan(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: LoanRejectionInput
) -> LoanDetail:
    loan = decisions.reject_loan(session, actor, loan_id=loan_id, reason=body.reason)
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/disburse")
def disburse_loan(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: DisbursementInput
) -> LoanDetail:
    loan = decisions.disburse_loan(session, actor, loan_id=loan_id, **body.model_dump())
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/write-off")
def write_off_loan(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: WriteOffInput
) -> LoanDetail:
    loan = decisions.write_off_loan(session, actor, loan_id=loan_id, note=body.note)
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/waive-penalty")
def waive_penalty(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: WaiverInput
) -> LoanDetail:
    loan = waivers.waive_penalty(session, actor, loan_id=loan_id, **body.model_dump())
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/refund-credit")
def refund_credit(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: CreditRefundInput
) -> LoanDetail:
    loan = credit_withdrawals.refund_credit(session, actor, loan_id=loan_id, **body.model_dump())
    return describe_loan(session, actor, loan)


@router.post("/loans/{loan_id}/move-credit")
def move_credit(
    session: DatabaseSession, actor: Approver, loan_id: UUID, body: CreditMoveInput
) -> LoanDetail:
    loan = credit_withdrawals.move_credit(session, actor, loan_id=loan_id, **body.model_dump())
    return describe_loan(session, actor, loan)
