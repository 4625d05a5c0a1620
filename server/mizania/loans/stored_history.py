"""Reads the histories of any number of disbursed loans in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Row, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from mizania.ledger.models import AccountKey, EntryKind
from mizania.loans.history import (
    CreditWithdrawalEvent,
    LoanEvent,
    LoanHistory,
    OpeningBalance,
    PaymentEvent,
    PenaltyTerms,
    WaiverEvent,
    WriteOffEvent,
)
from mizania.loans.models import (
    Allocation,
    CreditWithdrawal,
    Installment,
    Loan,
    MatchState,
    Payment,
    Waiver,
)
from mizania.loans.position import Split
from mizania.loans.schedule import ScheduledInstallment

_ANY_LOAN_ID = any_(bindparam("loan_ids", type_=ARRAY(Uuid)))

_SELECT_INSTALLMENTS = (
    select(Installment).where(Installment.loan_id == _ANY_LOAN_ID).order_by(Installment.no)
)
_SELECT_PAYMENTS = (
    select(*Payment.__table__.c["loan_id", "id", "paid_on", "amount", "source"])
    .where(Payment.loan_id == _ANY_LOAN_ID, Payment.match_state == MatchState.MATCHED)
    .order_by(Payment.paid_at, Payment.receipt_no, Payment.source)
)
_SELECT_WAIVERS = select(Waiver).where(Waiver.loan_id == _ANY_LOAN_ID).order_by(Waiver.id)
_SELECT_WITHDRAWALS = (
    select(CreditWithdrawal)
    .where(CreditWithdrawal.loan_id == _ANY_LOAN_ID)
    .order_by(CreditWithdrawal.id)
)


class AllocationKey(NamedTuple):
    """Identifies the event that a split belongs to, and where its total is posted."""

    kind: EntryKind
    source_id: UUID
    counter_account: AccountKey
    event_date: date


_SELECT_ALLOCATIONS = select(
    Allocation.loan_id, *Allocation.__table__.c[(*AllocationKey._fields, *Split._fields)]
).where(Allocation.loan_id == _ANY_LOAN_ID)


@dataclass(slots=True)
class StoredLoan:
    loan: Loan
    # Plain rows, because building records would take longer than the replay.
    installments: list[Row[Any]] = field(default_factory=list)
    events: list[LoanEvent] = field(default_factory=list)
    keys_by_event_id: dict[UUID, AllocationKey] = field(default_factory=dict)
    posted_splits: dict[AllocationKey, Split] = field(default_factory=lambda: defaultdict(Split))

    def build_history(self) -> LoanHistory:
        loan = self.loan
        schedule = [
            ScheduledInstallment(
                row.no, row.due_date, row.principal_due, row.interest_due, row.remaining_principal
            )
            for row in self.installments
        ]
        write_off = [WriteOffEvent(loan.written_off_on)] if loan.written_off_on else []
        return LoanHistory(
            schedule=schedule,
            penalty_terms=PenaltyTerms(
                loan.grace_days, loan.penalty_pct_per_day, loan.penalty_cap_pct
            ),
            events=[*self.events, *write_off],
            opening_balance=(
                OpeningBalance(loan.cutover_on, loan.opening_paid, loan.opening_penalty)
                if loan.cutover_on
                else None
            ),
        )


def get_effective_date(loan: Loan, paid_on: date) -> date:
    """A receipt that precedes the disbursement counts as paid on the disbursement date."""
    assert loan.disbursed_on is not None
    return max(paid_on, loan.disbursed_on)


def load_stored_loans(session: Session, loans: Sequence[Loan]) -> list[StoredLoan]:
    stored_by_id = {loan.id: StoredLoan(loan) for loan in loans}
    parameters = {"loan_ids": list(stored_by_id)}
    session.flush()
    connection = session.connection()

    for installment in connection.execute(_SELECT_INSTALLMENTS, parameters).all():
        stored_by_id[installment.loan_id].installments.append(installment)

    for loan_id, payment_id, paid_on, amount, source in connection.execute(
        _SELECT_PAYMENTS, parameters
    ).all():
        stored = stored_by_id[loan_id]
        effective_date = get_effective_date(stored.loan, paid_on)
        stored.events.append(PaymentEvent(payment_id, effective_date, amount))
        stored.keys_by_event_id[payment_id] = AllocationKey(
            EntryKind.PAYMENT, payment_id, source.account_key, effective_date
        )

    for waiver in connection.execute(_SELECT_WAIVERS, parameters):
        amounts = {int(no): Decimal(amount) for no, amount in waiver.amounts.items()}
        stored_by_id[waiver.loan_id].events.append(WaiverEvent(waiver.date, amounts))

    for row in connection.execute(_SELECT_WITHDRAWALS, parameters):
        stored = stored_by_id[row.loan_id]
        account = row.refund_account.key if row.refund_account else AccountKey.CREDIT_TRANSFERS
        stored.events.append(CreditWithdrawalEvent(row.id, row.date, row.amount))
        stored.keys_by_event_id[row.id] = AllocationKey(
            EntryKind.CREDIT_WITHDRAWAL, row.id, account, row.date
        )

    for loan_id, kind, source_id, account, event_date, *split in connection.execute(
        _SELECT_ALLOCATIONS, parameters
    ).all():
        posted_splits = stored_by_id[loan_id].posted_splits
        key = AllocationKey(kind, source_id, account, event_date)
        posted_splits[key] = posted_splits[key].add(Split(*split))

    return list(stored_by_id.values())
