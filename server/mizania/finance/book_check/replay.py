"""Compares each disbursed loan with its replay, as of the day on which it was last replayed."""

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.scope import select_in_scope
from mizania.finance.book_check.results import build_check
from mizania.finance.schemas.books import (
    BookCheck,
    BookCheckKind,
    BookDifference,
    CheckedRecordType,
)
from mizania.loans.differences import (
    find_installment_differences,
    find_loan_differences,
    find_unposted_splits,
)
from mizania.loans.models import Loan
from mizania.loans.position import LoanPosition
from mizania.loans.replay import replay_loan
from mizania.loans.stored_history import StoredLoan, load_stored_loans

BATCH_SIZE = 500


def check_loan_replays(session: Session, actor: Actor) -> tuple[BookCheck, int]:
    """Return the check, whose totals are loan balances, and the number of loans replayed."""
    statement = select_in_scope(actor, Loan).where(Loan.disbursed_on.is_not(None)).order_by(Loan.id)
    replayed_total = stored_total = ZERO
    loan_count = 0
    differences = []
    for loans in session.scalars(statement.execution_options(yield_per=BATCH_SIZE)).partitions():
        for stored in load_stored_loans(session, loans):
            loan = stored.loan
            position = replay_loan(stored.build_history(), loan.replayed_on or actor.today)
            loan_count += 1
            replayed_total += position.balance
            stored_total += loan.balance
            if fields := _list_differing_fields(stored, position):
                differences.append(_build_difference(loan, position, fields))
    check = build_check(
        BookCheckKind.LOAN_REPLAY,
        expected=replayed_total,
        actual=stored_total,
        differences=differences,
    )
    return check, loan_count


def _list_differing_fields(stored: StoredLoan, position: LoanPosition) -> list[str]:
    fields = list(find_loan_differences(stored.loan, position))
    for row, replayed in zip(stored.installments, position.installments, strict=True):
        names = find_installment_differences(row, replayed)
        fields += [f"installments.{row.no}.{name}" for name in names]
    if find_unposted_splits(stored, position):
        fields.append("allocations")
    return fields


def _build_difference(loan: Loan, position: LoanPosition, fields: list[str]) -> BookDifference:
    return BookDifference(
        record_type=CheckedRecordType.LOAN,
        record_id=loan.id,
        label=loan.account_no,
        expected=position.balance,
        actual=loan.balance,
        fields=fields,
    )
