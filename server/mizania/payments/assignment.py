"""Gives a payment to a loan. It takes effect at the payment's own time."""

from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.core.actor import Actor
from mizania.core.scope import lock_all_in_scope, lock_in_scope
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import post_entries
from mizania.loans.models import Loan, MatchState, Payment
from mizania.loans.recompute import publish_loan_states, recompute_loans
from mizania.loans.stored_history import get_effective_date
from mizania.payments.actions import PaymentAction, check_action
from mizania.payments.errors import SameLoanError
from mizania.payments.manual import (
    check_loan_is_disbursed,
    check_manual_payment_date,
    check_payment_is_after_cutover,
)
from mizania.payments.notifications import publish_payment_states, queue_payment_messages
from mizania.payments.unmatched_entries import build_clearing_entry


def assign_payment(session: Session, actor: Actor, *, payment_id: UUID, loan_id: UUID) -> Payment:
    payment = lock_in_scope(session, actor, Payment, payment_id)
    loan = lock_in_scope(session, actor, Loan, loan_id)
    check_action(payment, PaymentAction.ASSIGN)
    check_loan_is_disbursed(loan)
    check_payment_is_after_cutover(loan, payment.paid_on)
    period = get_open_period(session, actor)
    clearing_entry = build_clearing_entry(payment, get_effective_date(loan, payment.paid_on))
    post_entries(session, actor, period, [clearing_entry])
    update_record(session, actor, payment, _build_values(actor, loan), action="payment.assigned")
    recompute_loans(session, actor, period, [loan])
    queue_payment_messages(session, actor, [(payment, loan)])
    publish_payment_states(session, [payment])
    return payment


def move_payment(
    session: Session, actor: Actor, *, payment_id: UUID, loan_id: UUID, reason: str
) -> Payment:
    payment = lock_in_scope(session, actor, Payment, payment_id)
    check_action(payment, PaymentAction.MOVE)
    if payment.loan_id == loan_id:
        raise SameLoanError(f"payment {payment.receipt_no} is already on loan {loan_id}")
    assert payment.loan_id is not None
    loans = lock_all_in_scope(session, actor, Loan, [payment.loan_id, loan_id])
    previous_loan, loan = loans[payment.loan_id], loans[loan_id]
    check_loan_is_disbursed(loan)
    check_payment_is_after_cutover(loan, payment.paid_on)
    if payment.recorded_by:
        check_manual_payment_date(loan, payment.paid_on)
    period = get_open_period(session, actor)
    values = _build_values(actor, loan)
    update_record(session, actor, payment, values, action="payment.moved", reason=reason)
    recompute_loans(session, actor, period, [previous_loan, loan])
    queue_payment_messages(session, actor, [(payment, loan)])
    publish_loan_states(session, [previous_loan])
    publish_payment_states(session, [payment])
    return payment


def _build_values(actor: Actor, loan: Loan) -> dict[str, object]:
    return {
        "loan_id": loan.id,
        "branch_id": loan.branch_id,
        "match_state": MatchState.MATCHED,
        "matched_by": actor.user_id,
    }
