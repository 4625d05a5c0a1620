"""The two ways in which credit leaves an overpaid loan: a refund, or a move to another loan."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.scope import lock_all_in_scope, lock_in_scope
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import OpenPeriod, get_open_period
from mizania.loans.errors import AmountExceedsCreditError, InvalidCreditTargetError
from mizania.loans.models import CreditWithdrawal, Loan, MatchState, Payment, PaymentSource
from mizania.loans.position import OPEN_STATES
from mizania.loans.receipt_numbers import generate_receipt_no
from mizania.loans.recompute import publish_loan_states, recompute_loans


def refund_credit(
    session: Session,
    actor: Actor,
    *,
    loan_id: UUID,
    amount: Decimal,
    method: CashAccount,
    reference: str,
) -> Loan:
    loan = lock_in_scope(session, actor, Loan, loan_id)
    period = get_open_period(session, actor)
    withdrawal = _build_withdrawal(actor, period, loan, amount)
    withdrawal.refund_account = method
    withdrawal.reference = reference
    create_record(session, actor, withdrawal, action="credit.refunded")
    recompute_loans(session, actor, period, [loan])
    publish_loan_states(session, [loan])
    return loan


def move_credit(
    session: Session, actor: Actor, *, loan_id: UUID, target_loan_id: UUID, amount: Decimal
) -> Loan:
    """Pay `amount` of the loan's credit to an open loan of the same client, dated today."""
    loans_by_id = lock_all_in_scope(session, actor, Loan, [loan_id, target_loan_id])
    loan, target = loans_by_id[loan_id], loans_by_id[target_loan_id]
    period = get_open_period(session, actor)
    _check_target(loan, target, period)
    withdrawal = _build_withdrawal(actor, period, loan, amount)
    payment = Payment(
        institution_id=target.institution_id,
        branch_id=target.branch_id,
        loan_id=target.id,
        source=PaymentSource.CREDIT,
        receipt_no=generate_receipt_no(),
        amount=amount,
        account_ref=loan.account_no,
        paid_at=get_now(),
        paid_on=period.today,
        match_state=MatchState.MATCHED,
        recorded_by=actor.user_id,
        matched_by=actor.user_id,
    )
    create_record(session, actor, payment, action="payment.recorded")
    withdrawal.payment_id = payment.id
    withdrawal.reference = target.account_no
    create_record(session, actor, withdrawal, action="credit.moved")
    recompute_loans(session, actor, period, [loan, target])
    publish_loan_states(session, [loan, target])
    return loan


def _build_withdrawal(
    actor: Actor, period: OpenPeriod, loan: Loan, amount: Decimal
) -> CreditWithdrawal:
    if amount > loan.credit:
        raise AmountExceedsCreditError(
            f"amount {amount} exceeds the credit {loan.credit} of loan {loan.account_no}",
            credit=loan.credit,
        )
    return CreditWithdrawal(
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        date=period.today,
        amount=amount,
        created_by=actor.user_id,
    )


def _check_target(loan: Loan, target: Loan, period: OpenPeriod) -> None:
    if target is loan or target.client_id != loan.client_id or target.state not in OPEN_STATES:
        raise InvalidCreditTargetError(
            f"loan {target.account_no} is not another open loan of client {loan.client_id}"
        )
    # Replay ignores a payment that is dated on or before the cutover.
    if target.cutover_on and period.today <= target.cutover_on:
        raise InvalidCreditTargetError(
            f"loan {target.account_no} accepts payments only after {target.cutover_on}"
        )
