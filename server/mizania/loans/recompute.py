"""Brings stored loans and the ledger into agreement with `replay_loan`.

Every change to a disbursed loan is the same three steps: lock the loan row, store the event,
call `recompute_loans`.
"""

from collections.abc import Mapping, Sequence
from datetime import date
from operator import attrgetter

from sqlalchemy.orm import Session

from mizania.audit.recording import Change, log_changes
from mizania.core.actor import Actor
from mizania.core.bulk import Row, insert_rows, update_rows
from mizania.events.publishing import LiveEvent, publish_events
from mizania.ledger.models import AccountKey
from mizania.ledger.periods import OpenPeriod
from mizania.ledger.posting import NewEntry, post_entries
from mizania.loans.differences import (
    find_unposted_splits,
    get_installment_values,
    get_loan_values,
)
from mizania.loans.models import Allocation, Installment, Loan
from mizania.loans.position import LoanPosition, LoanState, Split
from mizania.loans.replay import replay_loan
from mizania.loans.stored_history import AllocationKey, StoredLoan, load_stored_loans


def recompute_loans(
    session: Session,
    actor: Actor,
    period: OpenPeriod,
    loans: Sequence[Loan],
    *,
    correction_date: date | None = None,
) -> None:
    """Replay locked, disbursed `loans` as of today, store what changed and post the difference.

    A difference is dated on the event whose split changed, or on `correction_date` if given.
    """
    entries = []
    loan_rows = []
    installment_rows = []
    allocation_rows = []
    previous_states = {loan.id: loan.state for loan in loans}
    for stored in load_stored_loans(session, loans):
        position = replay_loan(stored.build_history(), period.today)
        loan_values = {**get_loan_values(position), "replayed_on": period.today}
        if _has_other_values(stored.loan, loan_values):
            loan_rows.append({"id": stored.loan.id, **loan_values})
        installment_rows += _list_changed_installments(stored, position)
        for key, split in find_unposted_splits(stored, position).items():
            posting_date = period.get_posting_date(correction_date or key.event_date)
            entries.append(_build_entry(stored.loan, key, split, posting_date))
            allocation_rows.append(_build_allocation_row(stored.loan, key, split, posting_date))
    update_rows(session, Loan, loan_rows)
    update_rows(session, Installment, installment_rows)
    insert_rows(session, Allocation, allocation_rows)
    post_entries(session, actor, period, entries)
    state_changes = {
        loan: previous_states[loan.id] for loan in loans if loan.state != previous_states[loan.id]
    }
    _report_state_changes(session, actor, state_changes)


def publish_loan_states(session: Session, loans: Sequence[Loan]) -> None:
    events = [
        LiveEvent(
            name="loan.state",
            institution_id=loan.institution_id,
            branch_id=loan.branch_id,
            loan_id=loan.id,
        )
        for loan in loans
    ]
    publish_events(session, events)


def _list_changed_installments(stored: StoredLoan, position: LoanPosition) -> list[Row]:
    replayed_values = map(get_installment_values, position.installments)
    return [
        {"loan_id": stored.loan.id, "no": installment.no, **values}
        for installment, values in zip(stored.installments, replayed_values, strict=True)
        if _has_other_values(installment, values)
    ]


def _has_other_values(record: object, values: Row) -> bool:
    return attrgetter(*values)(record) != tuple(values.values())


def _build_entry(loan: Loan, key: AllocationKey, split: Split, posting_date: date) -> NewEntry:
    return NewEntry(
        branch_id=loan.branch_id,
        event_date=posting_date,
        kind=key.kind,
        source_id=key.source_id,
        loan_id=loan.id,
        description=loan.account_no,
        debits={key.counter_account: split.total},
        credits={
            AccountKey.PENALTY_INCOME: split.penalty,
            AccountKey.INTEREST_INCOME: split.interest,
            AccountKey.LOANS: split.principal,
            AccountKey.FEE_INCOME: split.fee,
            AccountKey.RECOVERY_INCOME: split.recovery,
            AccountKey.CLIENT_RECEIVABLE: split.shortfall,
            AccountKey.CLIENT_CREDIT: split.credit,
        },
    )


def _build_allocation_row(
    loan: Loan, key: AllocationKey, split: Split, posting_date: date
) -> dict[str, object]:
    return {
        "institution_id": loan.institution_id,
        "branch_id": loan.branch_id,
        "loan_id": loan.id,
        "date": posting_date,
        **key._asdict(),
        **split._asdict(),
    }


def _report_state_changes(
    session: Session, actor: Actor, previous_states: Mapping[Loan, LoanState]
) -> None:
    changes = [
        Change("loan.state_changed", loan.id, {"state": previous_state}, {"state": loan.state})
        for loan, previous_state in previous_states.items()
    ]
    log_changes(session, actor, changes)
    publish_loan_states(session, list(previous_states))
