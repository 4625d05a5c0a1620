"""Compares what is stored for a loan with its replay. Changes nothing."""

from typing import Any

from sqlalchemy import Row

from mizania.core.money import ZERO
from mizania.ledger.models import AccountKey, EntryKind
from mizania.loans.models import Loan
from mizania.loans.position import InstallmentPosition, InstallmentStatus, LoanPosition, Split
from mizania.loans.stored_history import AllocationKey, StoredLoan


def find_loan_differences(loan: Loan, position: LoanPosition) -> dict[str, object]:
    """Return the replayed value of each column of `loan` that holds another."""
    return _keep_differences(loan, get_loan_values(position))


def find_installment_differences(
    installment: Row[Any], position: InstallmentPosition
) -> dict[str, object]:
    return _keep_differences(installment, get_installment_values(position))


def get_loan_values(position: LoanPosition) -> dict[str, object]:
    unpaid = position.collectible_installments
    next_due = next((item for item in unpaid if item.status is InstallmentStatus.DUE), None)
    return {
        "state": position.state,
        "balance": position.balance,
        "principal_outstanding": position.principal_outstanding,
        "arrears": position.arrears,
        "penalty_due": position.penalty_due,
        "credit": position.credit,
        "shortfall": position.shortfall,
        "oldest_unpaid_due_date": unpaid[0].scheduled.due_date if unpaid else None,
        "next_due_date": next_due.scheduled.due_date if next_due else None,
        "next_due_amount": next_due.unpaid if next_due else ZERO,
    }


def get_installment_values(position: InstallmentPosition) -> dict[str, object]:
    penalty = position.penalty_charged - position.penalty_waived
    return {
        "penalty": penalty,
        "penalty_waived": position.penalty_waived,
        "penalty_paid": position.penalty_paid,
        "paid": position.scheduled.amount + penalty - position.unpaid,
        "status": position.status,
        "settled_on": position.settled_on,
    }


def find_unposted_splits(stored: StoredLoan, position: LoanPosition) -> dict[AllocationKey, Split]:
    """Return, for each event, what must be added to its allocations to equal the replay."""
    expected = _list_expected_splits(stored, position)
    posted = stored.posted_splits
    nothing = Split()
    return {
        key: expected.get(key, nothing).subtract(posted.get(key, nothing))
        for key in {**posted, **expected}
        if expected.get(key, nothing) != posted.get(key, nothing)
    }


def _list_expected_splits(stored: StoredLoan, position: LoanPosition) -> dict[AllocationKey, Split]:
    loan = stored.loan
    splits = {}
    if loan.cutover_on:
        key = AllocationKey(
            EntryKind.OPENING_LOAN, loan.id, AccountKey.OPENING_EQUITY, loan.cutover_on
        )
        splits[key] = position.opening_split
    elif loan.disburse_method and loan.disbursed_on:
        key = AllocationKey(
            EntryKind.DISBURSEMENT, loan.id, loan.disburse_method.key, loan.disbursed_on
        )
        splits[key] = Split(principal=-loan.principal, fee=loan.fee)
    for event_id, split in position.splits_by_event_id.items():
        splits[stored.keys_by_event_id[event_id]] = split
    if loan.written_off_on:
        key = AllocationKey(
            EntryKind.WRITE_OFF, loan.id, AccountKey.LOAN_LOSSES, loan.written_off_on
        )
        splits[key] = position.write_off_split
    return splits


def _keep_differences(record: object, expected: dict[str, object]) -> dict[str, object]:
    return {name: value for name, value in expected.items() if getattr(record, name) != value}
