"""A client's statement of one loan, from a replay of its history as at today."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO, sum_amounts
from mizania.core.schemas import ApiModel, Money
from mizania.core.scope import get_in_scope
from mizania.institutions.lookup import get_branch, get_institution
from mizania.loans.errors import InvalidLoanStateError
from mizania.loans.history import CreditWithdrawalEvent, LoanEvent, PaymentEvent, WaiverEvent
from mizania.loans.models import Loan, Payment, PaymentSource
from mizania.loans.position import InstallmentPosition, InstallmentStatus, LoanPosition, LoanState
from mizania.loans.replay import replay_loan
from mizania.loans.stored_history import load_stored_loans


class LoanStatementLineKind(StrEnum):
    PRINCIPAL = "principal"
    INTEREST = "interest"
    OPENING_PAID = "opening_paid"
    PENALTY = "penalty"
    PAYMENT = "payment"
    WAIVER = "waiver"
    CREDIT_WITHDRAWAL = "credit_withdrawal"


class LoanStatementLine(ApiModel):
    """A positive `amount` adds to what the client owes. A negative `balance` is credit."""

    date: date
    kind: LoanStatementLineKind
    source: PaymentSource | None
    receipt_no: str | None
    amount: Money
    balance: Money


class LoanStatementInstallment(ApiModel):
    no: int
    due_date: date
    amount: Money
    penalty: Money
    paid: Money
    unpaid: Money
    status: InstallmentStatus


class LoanStatement(ApiModel):
    as_of: date
    account_no: str
    client_name: str
    branch_name: str
    product_name: str
    paybill: str | None
    state: LoanState
    principal: Money
    fee: Money
    total_paid: Money
    arrears: Money
    balance: Money
    credit: Money
    lines: list[LoanStatementLine]
    installments: list[LoanStatementInstallment]


class _LineRecorder:
    """Turns the steps of a replay into lines with a running balance."""

    def __init__(self, payments_by_id: dict[UUID, Payment]) -> None:
        self.lines: list[LoanStatementLine] = []
        self._payments_by_id = payments_by_id
        self._penalty_charged = ZERO
        self._penalty_waived = ZERO

    def add_line(
        self,
        day: date,
        kind: LoanStatementLineKind,
        amount: Decimal,
        payment: Payment | None = None,
    ) -> None:
        if not amount:
            return
        self.lines.append(
            LoanStatementLine(
                date=day,
                kind=kind,
                source=payment.source if payment else None,
                receipt_no=payment.receipt_no if payment else None,
                amount=amount,
                balance=(self.lines[-1].balance if self.lines else ZERO) + amount,
            )
        )

    def add_new_penalties(self, day: date, position: LoanPosition) -> None:
        charged = sum_amounts(item.penalty_charged for item in position.installments)
        self.add_line(day, LoanStatementLineKind.PENALTY, charged - self._penalty_charged)
        self._penalty_charged = charged

    def add_event(self, event: LoanEvent, position: LoanPosition) -> None:
        self.add_new_penalties(event.date, position)
        match event:
            case PaymentEvent():
                payment = self._payments_by_id[event.id]
                self.add_line(event.date, LoanStatementLineKind.PAYMENT, -event.amount, payment)
            case CreditWithdrawalEvent():
                self.add_line(event.date, LoanStatementLineKind.CREDIT_WITHDRAWAL, event.amount)
            case WaiverEvent():
                waived = sum_amounts(item.penalty_waived for item in position.installments)
                self.add_line(
                    event.date, LoanStatementLineKind.WAIVER, self._penalty_waived - waived
                )
                self._penalty_waived = waived


def compute_loan_statement(session: Session, actor: Actor, *, loan_id: UUID) -> LoanStatement:
    loan = get_in_scope(session, actor, Loan, loan_id)
    if loan.disbursed_on is None:
        raise InvalidLoanStateError(f"loan {loan.account_no} is not disbursed")
    today = actor.today
    [stored] = load_stored_loans(session, [loan])
    payments = session.scalars(select(Payment).where(Payment.id.in_(stored.keys_by_event_id)))

    recorder = _LineRecorder({payment.id: payment for payment in payments})
    interest = loan.total_due - loan.principal
    recorder.add_line(loan.disbursed_on, LoanStatementLineKind.PRINCIPAL, loan.principal)
    recorder.add_line(loan.disbursed_on, LoanStatementLineKind.INTEREST, interest)
    if loan.cutover_on:
        recorder.add_line(loan.cutover_on, LoanStatementLineKind.OPENING_PAID, -loan.opening_paid)
    position = replay_loan(stored.build_history(), today, on_event=recorder.add_event)
    recorder.add_new_penalties(today, position)

    payment_kinds = (LoanStatementLineKind.PAYMENT, LoanStatementLineKind.OPENING_PAID)
    return LoanStatement(
        as_of=today,
        account_no=loan.account_no,
        client_name=loan.client.full_name,
        branch_name=get_branch(session, actor, loan.branch_id).name,
        product_name=loan.product.name,
        paybill=get_institution(session, actor).paybill,
        state=position.state,
        principal=loan.principal,
        fee=loan.fee,
        total_paid=-sum_amounts(
            line.amount for line in recorder.lines if line.kind in payment_kinds
        ),
        arrears=position.arrears,
        balance=position.balance,
        credit=position.credit,
        lines=recorder.lines,
        # Receipts after a write-off settle no installment, so the schedule would mislead.
        installments=[]
        if position.state is LoanState.WRITTEN_OFF
        else [_build_installment(item) for item in position.installments],
    )


def _build_installment(position: InstallmentPosition) -> LoanStatementInstallment:
    penalty = position.penalty_charged - position.penalty_waived
    return LoanStatementInstallment(
        no=position.scheduled.no,
        due_date=position.scheduled.due_date,
        amount=position.scheduled.amount,
        penalty=penalty,
        paid=position.scheduled.amount + penalty - position.unpaid,
        unpaid=position.unpaid,
        status=position.status,
    )
