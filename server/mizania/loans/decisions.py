"""A manager's decisions: approve, reject, disburse and write off."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.clock import get_now, get_start_of_day
from mizania.core.money import ZERO
from mizania.core.scope import get_in_scope, lock_in_scope
from mizania.ledger.models import CashAccount
from mizania.ledger.periods import OpenPeriod, get_open_period
from mizania.loans.credit_limit import check_client_can_borrow
from mizania.loans.errors import DisbursementTooOldError, InvalidLoanStateError, SelfApprovalError
from mizania.loans.models import Loan
from mizania.loans.position import OPEN_STATES, LoanState
from mizania.loans.recompute import publish_loan_states, recompute_loans
from mizania.loans.schedule import compute_due_date
from mizania.messaging.models import SmsEvent
from mizania.messaging.outbox import LoanNotice, queue_template_messages
from mizania.messaging.placeholders import LoanFigures

# A disbursement cannot be undone, so a mistyped year must not start years of penalties.
MAX_DISBURSEMENT_AGE = relativedelta(years=5)


def approve_loan(session: Session, actor: Actor, *, loan_id: UUID) -> Loan:
    client, loan = _lock_client_and_loan(session, actor, loan_id)
    check_loan_state(loan, LoanState.PENDING)
    if loan.applied_by == actor.user_id:
        raise SelfApprovalError(f"user {actor.user_id} applied for loan {loan.account_no}")
    check_client_can_borrow(session, client, loan.principal, subtract_approved=True)
    values = {"state": LoanState.APPROVED, "approved_by": actor.user_id, "decided_at": get_now()}
    update_record(session, actor, loan, values, action="loan.approved")
    publish_loan_states(session, [loan])
    return loan


def reject_loan(session: Session, actor: Actor, *, loan_id: UUID, reason: str) -> Loan:
    loan = lock_in_scope(session, actor, Loan, loan_id)
    check_loan_state(loan, LoanState.PENDING)
    values = {
        "state": LoanState.REJECTED,
        "rejection_reason": reason,
        "decided_at": get_now(),
        "balance": ZERO,
    }
    update_record(session, actor, loan, values, action="loan.rejected")
    publish_loan_states(session, [loan])
    return loan


def disburse_loan(
    session: Session,
    actor: Actor,
    *,
    loan_id: UUID,
    method: CashAccount,
    reference: str,
    disbursed_on: date | None = None,
) -> Loan:
    client, loan = _lock_client_and_loan(session, actor, loan_id)
    check_loan_state(loan, LoanState.APPROVED)
    check_client_can_borrow(session, client, loan.principal)
    period = get_open_period(session, actor)
    disbursed_on = disbursed_on or period.today
    _check_disbursement_date(period, disbursed_on)
    for installment in loan.installments:
        installment.due_date = compute_due_date(disbursed_on, loan.period, installment.no)
    is_backdated = disbursed_on < period.today
    values = {
        "disbursed_on": disbursed_on,
        "disbursed_at": get_start_of_day(disbursed_on, actor.timezone)
        if is_backdated
        else get_now(),
        "disbursed_by": actor.user_id,
        "disburse_method": method,
        "disburse_ref": reference,
    }
    update_record(session, actor, loan, values, action="loan.disbursed")
    recompute_loans(session, actor, period, [loan])
    _queue_disbursement_message(session, actor, loan)
    return loan


def write_off_loan(session: Session, actor: Actor, *, loan_id: UUID, note: str) -> Loan:
    loan = lock_in_scope(session, actor, Loan, loan_id)
    check_loan_state(loan, LoanState.PENDING, LoanState.APPROVED, *OPEN_STATES)
    period = get_open_period(session, actor)
    values: dict[str, object] = {"written_off_on": period.today, "write_off_note": note}
    if loan.disbursed_on:
        update_record(session, actor, loan, values, action="loan.written_off")
        recompute_loans(session, actor, period, [loan])
    else:
        values |= {"state": LoanState.WRITTEN_OFF, "balance": ZERO}
        update_record(session, actor, loan, values, action="loan.written_off")
        publish_loan_states(session, [loan])
    return loan


def check_loan_state(loan: Loan, *expected_states: LoanState) -> None:
    if loan.state not in expected_states:
        raise InvalidLoanStateError(
            f"loan {loan.account_no} is {loan.state}; expected {' or '.join(expected_states)}"
        )


def _check_disbursement_date(period: OpenPeriod, disbursed_on: date) -> None:
    period.check_date(disbursed_on, field="disbursedOn")
    earliest_date = period.today - MAX_DISBURSEMENT_AGE
    if disbursed_on < earliest_date:
        raise DisbursementTooOldError(
            f"disbursedOn {disbursed_on} precedes {earliest_date}", earliest_date=earliest_date
        )


def _queue_disbursement_message(session: Session, actor: Actor, loan: Loan) -> None:
    figures = LoanFigures(
        account=loan.account_no,
        amount=loan.principal - loan.fee,
        balance=loan.balance,
        due=loan.oldest_unpaid_due_date,
    )
    queue_template_messages(
        session, actor, SmsEvent.DISBURSED, [LoanNotice(loan.client_id, figures)]
    )


def _lock_client_and_loan(session: Session, actor: Actor, loan_id: UUID) -> tuple[Client, Loan]:
    """Every transaction that locks both takes the client first, which prevents deadlocks."""
    client_id = get_in_scope(session, actor, Loan, loan_id).client_id
    client = lock_in_scope(session, actor, Client, client_id)
    return client, lock_in_scope(session, actor, Loan, loan_id)
