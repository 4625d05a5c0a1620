"""Tells open screens and clients about payments."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.events.publishing import EventName, LiveEvent, publish_events
from mizania.loans.models import Loan, MatchState, Payment
from mizania.messaging.models import SmsEvent
from mizania.messaging.outbox import LoanNotice, queue_template_messages
from mizania.messaging.placeholders import LoanFigures
from mizania.payments.matching import is_before_cutover

_EVENT_NAMES: dict[MatchState, EventName] = {
    MatchState.MATCHED: "payment.matched",
    MatchState.UNMATCHED: "payment.unmatched",
    MatchState.REVERSED: "payment.reversed",
    MatchState.REFUNDED: "payment.reversed",
}


def publish_payment_states(session: Session, payments: Sequence[Payment]) -> None:
    events = [
        LiveEvent(
            name=_EVENT_NAMES[payment.match_state],
            institution_id=payment.institution_id,
            branch_id=payment.branch_id,
            loan_id=payment.loan_id,
            payment_id=payment.id,
        )
        for payment in payments
    ]
    publish_events(session, events)


def queue_payment_messages(
    session: Session, actor: Actor, matches: Sequence[tuple[Payment, Loan]]
) -> None:
    """Queue an SMS for each payment. Call this after `recompute_loans`, for the new balance."""
    notices = [
        LoanNotice(
            loan.client_id,
            LoanFigures(
                account=loan.account_no,
                amount=payment.amount,
                balance=loan.balance,
                due=loan.next_due_date,
            ),
        )
        for payment, loan in matches
        if not is_before_cutover(loan, payment.paid_on)
    ]
    queue_template_messages(session, actor, SmsEvent.PAYMENT_RECEIVED, notices)
