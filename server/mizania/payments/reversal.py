"""Takes payments out of the books. The correction is dated today; the number stays reserved."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import Change, log_changes
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.scope import lock_all_in_scope, lock_in_scope, lock_rows, select_in_scope
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import post_entries
from mizania.loans.models import Loan, MatchState, Payment, PaymentSource
from mizania.loans.recompute import recompute_loans
from mizania.payments.actions import PaymentAction, check_action
from mizania.payments.notifications import publish_payment_states
from mizania.payments.unmatched_entries import build_clearing_entry


def reverse_payment(session: Session, actor: Actor, *, payment_id: UUID, reason: str) -> Payment:
    payment = lock_in_scope(session, actor, Payment, payment_id)
    check_action(payment, PaymentAction.REVERSE)
    _reverse_locked_payments(session, actor, [payment], reason)
    return payment


def reverse_receipts(
    session: Session, actor: Actor, receipt_nos: Collection[str], *, reason: str
) -> list[Payment]:
    """Return the M-PESA payments reversed. Unknown, reversed and refunded numbers are ignored."""
    statement = (
        select_in_scope(actor, Payment)
        .where(
            Payment.source == PaymentSource.MPESA,
            Payment.receipt_no.in_(receipt_nos),
            Payment.match_state.in_([MatchState.MATCHED, MatchState.UNMATCHED]),
        )
        .order_by(Payment.id)
    )
    payments = list(session.scalars(lock_rows(statement, Payment)))
    _reverse_locked_payments(session, actor, payments, reason)
    return payments


def refund_payment(
    session: Session, actor: Actor, *, payment_id: UUID, method: CashAccount, reason: str
) -> Payment:
    """Record that an unmatched receipt was paid back to its payer from the account `method`."""
    payment = lock_in_scope(session, actor, Payment, payment_id)
    check_action(payment, PaymentAction.REFUND)
    period = get_open_period(session, actor)
    post_entries(session, actor, period, [build_clearing_entry(payment, period.today, method)])
    _store_final_state(session, actor, [payment], MatchState.REFUNDED, reason)
    return payment


def _reverse_locked_payments(
    session: Session, actor: Actor, payments: Sequence[Payment], reason: str
) -> None:
    loan_ids = {item.loan_id for item in payments if item.loan_id}
    loans = lock_all_in_scope(session, actor, Loan, loan_ids)
    period = get_open_period(session, actor)
    entries = [build_clearing_entry(item, period.today) for item in payments if not item.loan_id]
    post_entries(session, actor, period, entries)
    _store_final_state(session, actor, payments, MatchState.REVERSED, reason)
    recompute_loans(session, actor, period, list(loans.values()), correction_date=period.today)


def _store_final_state(
    session: Session, actor: Actor, payments: Sequence[Payment], state: MatchState, reason: str
) -> None:
    changes = [
        Change(
            f"payment.{state}",
            payment.id,
            old_values={"match_state": payment.match_state},
            new_values={"match_state": state, "reason": reason},
        )
        for payment in payments
    ]
    for payment in payments:
        payment.match_state = state
        payment.reversed_at = get_now()
        payment.reversal_reason = reason
    session.flush()
    log_changes(session, actor, changes)
    publish_payment_states(session, payments)
