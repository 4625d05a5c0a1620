"""Payments that staff enter by hand."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.clock import get_now, to_local_date
from mizania.core.database import raise_on_duplicate
from mizania.core.references import normalize_reference
from mizania.core.scope import lock_in_scope
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import get_open_period
from mizania.loans.errors import (
    DuplicateReceiptError,
    InvalidLoanStateError,
    PaymentBeforeCutoverError,
    PaymentBeforeDisbursementError,
)
from mizania.loans.models import Loan, MatchState, Payment, PaymentSource
from mizania.loans.receipt_numbers import generate_receipt_no
from mizania.loans.recompute import recompute_loans
from mizania.payments.errors import ReceiptNoRequiredError
from mizania.payments.matching import is_before_cutover
from mizania.payments.notifications import publish_payment_states, queue_payment_messages


def record_payment(
    session: Session,
    actor: Actor,
    *,
    loan_id: UUID,
    source: CashAccount,
    amount: Decimal,
    paid_at: datetime,
    receipt_no: str | None = None,
) -> Payment:
    loan = lock_in_scope(session, actor, Loan, loan_id)
    receipt_no = normalize_reference(receipt_no or "")
    if source is CashAccount.MPESA and not receipt_no:
        raise ReceiptNoRequiredError(
            "receiptNo is required when source is mpesa, so that its callback is a duplicate"
        )
    period = get_open_period(session, actor)
    paid_on = to_local_date(paid_at, actor.timezone)
    period.check_date(paid_on, field="paidAt")
    check_manual_payment_date(loan, paid_on)
    payment = Payment(
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        source=PaymentSource(source),
        receipt_no=receipt_no or generate_receipt_no(),
        amount=amount,
        # The phone's clock can be ahead of the server's.
        paid_at=min(paid_at, get_now()),
        paid_on=paid_on,
        match_state=MatchState.MATCHED,
        recorded_by=actor.user_id,
        matched_by=actor.user_id,
    )
    with raise_on_duplicate(DuplicateReceiptError(f"receiptNo {payment.receipt_no} exists")):
        create_record(session, actor, payment, action="payment.recorded")
    recompute_loans(session, actor, period, [loan])
    queue_payment_messages(session, actor, [(payment, loan)])
    publish_payment_states(session, [payment])
    return payment


def check_loan_is_disbursed(loan: Loan) -> None:
    if loan.disbursed_on is None:
        raise InvalidLoanStateError(f"loan {loan.account_no} is not disbursed")


def check_manual_payment_date(loan: Loan, paid_on: date) -> None:
    check_loan_is_disbursed(loan)
    if loan.disbursed_on and paid_on < loan.disbursed_on:
        raise PaymentBeforeDisbursementError(
            f"paidAt {paid_on} precedes the disbursement on {loan.disbursed_on}",
            disbursed_on=loan.disbursed_on,
        )
    check_payment_is_after_cutover(loan, paid_on)


def check_payment_is_after_cutover(loan: Loan, paid_on: date) -> None:
    """Replay posts nothing for an earlier payment, so its cash would leave the books."""
    if is_before_cutover(loan, paid_on):
        raise PaymentBeforeCutoverError(
            f"paidAt {paid_on} is covered by the opening balance of {loan.cutover_on}",
            cutover_on=loan.cutover_on,
        )
