"""Payments that staff enter by hand."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.database import raise_on_duplicate
from mizania.core.references import normalize_reference
from mizania.core.scope import lock_in_scope
from mizania.events.publishing import LiveEvent, publish_events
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
    period = get_open_period(session, actor)
    paid_on = to_local_date(paid_at, actor.timezone)
    period.check_date(paid_on, field="paidAt")
    if loan.disbursed_on is None:
        raise InvalidLoanStateError(f"loan {loan.account_no} is not disbursed")
    if paid_on < loan.disbursed_on:
        raise PaymentBeforeDisbursementError(
            f"paidAt {paid_on} precedes the disbursement on {loan.disbursed_on}",
            disbursed_on=loan.disbursed_on,
        )
    if loan.cutover_on and paid_on <= loan.cutover_on:
        raise PaymentBeforeCutoverError(
            f"paidAt {paid_on} is covered by the opening balance of {loan.cutover_on}",
            cutover_on=loan.cutover_on,
        )
    payment = Payment(
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        source=PaymentSource(source),
        receipt_no=normalize_reference(receipt_no or "") or generate_receipt_no(),
        amount=amount,
        paid_at=paid_at,
        paid_on=paid_on,
        match_state=MatchState.MATCHED,
        recorded_by=actor.user_id,
        matched_by=actor.user_id,
    )
    with raise_on_duplicate(DuplicateReceiptError(f"receiptNo {payment.receipt_no} exists")):
        create_record(session, actor, payment, action="payment.recorded")
    recompute_loans(session, actor, period, [loan])
    event = LiveEvent(
        name="payment.matched",
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        payment_id=payment.id,
    )
    publish_events(session, [event])
    return payment
