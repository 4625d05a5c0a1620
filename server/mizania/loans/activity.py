"""A loan's timeline, read from its records so that it follows backdated entries too."""

from collections.abc import Iterator
from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.audit.models import AuditLog
from mizania.core.actor import Actor
from mizania.core.clock import get_start_of_day, to_local_date
from mizania.core.money import sum_amounts
from mizania.core.scope import get_in_scope
from mizania.loans.models import Allocation, CreditWithdrawal, Loan, Payment, Waiver
from mizania.loans.position import LoanState
from mizania.loans.schemas.outputs import ActivityKind, LoanActivity, LoanActivityEntry
from mizania.loans.staff_names import load_staff_names


@dataclass(frozen=True, slots=True)
class _Event:
    kind: ActivityKind
    at: datetime
    user_id: UUID | None = None
    amount: Decimal | None = None
    method: str | None = None
    reference: str | None = None
    installment_no: int | None = None
    note: str | None = None


def get_loan_activity(session: Session, actor: Actor, *, loan_id: UUID) -> LoanActivity:
    loan = get_in_scope(session, actor, Loan, loan_id)
    events = [
        *_list_origination_events(loan),
        *_list_missed_installments(actor, loan),
        *_list_payment_events(session, loan),
        *_list_moved_payments(session, loan),
        *_list_adjustments(session, loan),
        *_list_audited_decisions(session, loan),
    ]
    events += _list_closure(actor, loan, events)
    staff_names = load_staff_names(session, [event.user_id for event in events])
    entries = [
        LoanActivityEntry.model_validate(
            asdict(event)
            | {
                "date": to_local_date(event.at, actor.timezone),
                "user_name": staff_names.get(event.user_id),
            }
        )
        for event in sorted(events, key=lambda event: event.at)
    ]
    return LoanActivity(items=entries[::-1])


def _list_origination_events(loan: Loan) -> Iterator[_Event]:
    if loan.cutover_on:
        yield _Event(ActivityKind.IMPORTED, loan.applied_at, loan.applied_by)
    else:
        yield _Event(ActivityKind.APPLIED, loan.applied_at, loan.applied_by, loan.principal)
    if loan.approved_by and loan.decided_at:
        yield _Event(ActivityKind.APPROVED, loan.decided_at, loan.approved_by)
    if loan.disbursed_at:
        yield _Event(
            ActivityKind.DISBURSED,
            loan.disbursed_at,
            loan.disbursed_by,
            amount=loan.principal - loan.fee,
            method=loan.disburse_method,
            reference=loan.disburse_ref or None,
        )


def _list_missed_installments(actor: Actor, loan: Loan) -> Iterator[_Event]:
    for installment in loan.installments:
        if loan.count_installment_days_late(installment, actor.today):
            first_late_day = installment.due_date + timedelta(days=loan.grace_days + 1)
            yield _Event(
                ActivityKind.INSTALLMENT_MISSED,
                get_start_of_day(first_late_day, actor.timezone),
                installment_no=installment.no,
            )


def _list_payment_events(session: Session, loan: Loan) -> Iterator[_Event]:
    for payment in session.scalars(select(Payment).where(Payment.loan_id == loan.id)):
        yield _Event(
            ActivityKind.PAYMENT_RECEIVED,
            payment.paid_at,
            payment.matched_by,
            amount=payment.amount,
            method=payment.source,
            reference=payment.receipt_no,
        )
        if payment.reversed_at:
            yield _Event(
                ActivityKind.PAYMENT_REVERSED,
                payment.reversed_at,
                amount=payment.amount,
                reference=payment.receipt_no,
                note=payment.reversal_reason,
            )


def _list_moved_payments(session: Session, loan: Loan) -> Iterator[_Event]:
    """A payment that was moved to another loan leaves only its allocations behind."""
    rows = session.execute(
        select(Payment.amount, Payment.receipt_no, func.max(Allocation.created_at))
        .join(Allocation, Allocation.source_id == Payment.id)
        .where(Allocation.loan_id == loan.id, Payment.loan_id.is_distinct_from(loan.id))
        .group_by(Payment.id)
    )
    for amount, receipt_no, moved_at in rows:
        yield _Event(ActivityKind.PAYMENT_MOVED, moved_at, amount=amount, reference=receipt_no)


def _list_adjustments(session: Session, loan: Loan) -> Iterator[_Event]:
    for waiver in session.scalars(select(Waiver).where(Waiver.loan_id == loan.id)):
        yield _Event(
            ActivityKind.PENALTY_WAIVED,
            waiver.created_at,
            waiver.created_by,
            amount=sum_amounts(map(Decimal, waiver.amounts.values())),
            note=waiver.note,
        )
    for withdrawal in session.scalars(
        select(CreditWithdrawal).where(CreditWithdrawal.loan_id == loan.id)
    ):
        yield _Event(
            ActivityKind.CREDIT_MOVED if withdrawal.payment_id else ActivityKind.CREDIT_REFUNDED,
            withdrawal.created_at,
            withdrawal.created_by,
            amount=withdrawal.amount,
            method=withdrawal.refund_account,
            reference=withdrawal.reference or None,
        )


def _list_audited_decisions(session: Session, loan: Loan) -> Iterator[_Event]:
    """Only the audit log records who rejected a loan or wrote it off."""
    decisions = {
        "loan.rejected": (ActivityKind.REJECTED, loan.rejection_reason),
        "loan.written_off": (ActivityKind.WRITTEN_OFF, loan.write_off_note),
    }
    for log in session.scalars(
        select(AuditLog).where(AuditLog.entity_id == loan.id, AuditLog.action.in_(decisions))
    ):
        kind, note = decisions[log.action]
        yield _Event(kind, log.at, log.user_id, note=note)


def _list_closure(actor: Actor, loan: Loan, events: list[_Event]) -> list[_Event]:
    """A closed loan closed with the last event of the day on which it was settled."""
    if loan.state is not LoanState.CLOSED:
        return []
    closed_on = max(installment.settled_on or date.min for installment in loan.installments)
    settlement_times = [
        event.at
        for event in events
        if event.kind in (ActivityKind.PAYMENT_RECEIVED, ActivityKind.PENALTY_WAIVED)
        and to_local_date(event.at, actor.timezone) == closed_on
    ]
    closed_at = max(settlement_times, default=get_start_of_day(closed_on, actor.timezone))
    return [_Event(ActivityKind.CLOSED, closed_at)]
