"""Stores and matches M-PESA receipts, from Paybill callbacks or a statement, in batches."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import Change, log_changes
from mizania.core.actor import Actor
from mizania.core.bulk import build_bulk_insert
from mizania.core.clock import get_now, to_local_date
from mizania.core.scope import build_scope_filter
from mizania.institutions.lookup import get_first_branch
from mizania.ledger.periods import OpenPeriod, get_open_period
from mizania.ledger.posting import post_entries
from mizania.loans.models import Loan, MatchState, Payment, PaymentSource
from mizania.loans.position import OPEN_STATES
from mizania.loans.recompute import recompute_loans
from mizania.payments.matching import CandidateLoans, lock_candidate_loans
from mizania.payments.notifications import publish_payment_states, queue_payment_messages
from mizania.payments.unmatched_entries import build_arrival_entry

_AUDITED_COLUMNS = ("receipt_no", "amount", "paid_at", "match_state", "loan_id")


@dataclass(frozen=True, slots=True)
class Receipt:
    """`receipt_no` is in the form that `normalize_reference` returns."""

    receipt_no: str
    amount: Decimal
    paid_at: datetime
    account_ref: str = ""
    payer_phone: str = ""
    payer_name: str = ""


Match = tuple[Receipt, Loan | None]


def ingest_receipts(
    session: Session, actor: Actor, receipts: Sequence[Receipt], *, send_sms: bool = True
) -> list[Payment]:
    """Return the new payments. A receipt whose number is already stored is ignored.

    The result equals that of ingesting `receipts` one at a time, oldest first, but the number
    of statements does not depend on how many there are.
    """
    # A reference can name a loan of any branch.
    actor = replace(actor, branch_id=None)
    pending = _list_new_receipts(session, actor, receipts)
    if not pending:
        return []
    candidates = lock_candidate_loans(session, actor, [item.account_ref for item in pending])
    period = get_open_period(session, actor)
    payments: list[Payment] = []
    while pending:
        matches, pending = _match_receipts(pending, candidates)
        payments += _store_matches(session, actor, period, matches, send_sms=send_sms)
    publish_payment_states(session, payments)
    return payments


def find_stored_receipt_nos(
    session: Session, actor: Actor, receipt_nos: Collection[str]
) -> set[str]:
    statement = select(Payment.receipt_no).where(
        build_scope_filter(actor, Payment),
        Payment.source == PaymentSource.MPESA,
        Payment.receipt_no.in_(receipt_nos),
    )
    return set(session.scalars(statement))


def _list_new_receipts(
    session: Session, actor: Actor, receipts: Sequence[Receipt]
) -> list[Receipt]:
    seen_nos = find_stored_receipt_nos(session, actor, [item.receipt_no for item in receipts])
    now = get_now()
    new_receipts = []
    for receipt in receipts:
        if receipt.receipt_no not in seen_nos:
            seen_nos.add(receipt.receipt_no)
            new_receipts.append(replace(receipt, paid_at=min(receipt.paid_at, now)))
    return sorted(new_receipts, key=lambda receipt: (receipt.paid_at, receipt.receipt_no))


def _match_receipts(
    receipts: Sequence[Receipt], candidates: CandidateLoans
) -> tuple[list[Match], list[Receipt]]:
    """Return the matches, and the receipts to match again once those are stored.

    A receipt is deferred when earlier ones may close its loan, which would send it to another.
    """
    matches: list[Match] = []
    deferred = []
    amounts_by_loan_id: dict[UUID, Decimal] = defaultdict(Decimal)
    for receipt in receipts:
        loan = candidates.find_loan(receipt.account_ref)
        if loan and loan.state in OPEN_STATES:
            earlier_amount = amounts_by_loan_id[loan.id]
            if earlier_amount and earlier_amount >= loan.principal_outstanding:
                deferred.append(receipt)
                continue
            amounts_by_loan_id[loan.id] += receipt.amount
        matches.append((receipt, loan))
    return matches, deferred


def _store_matches(
    session: Session, actor: Actor, period: OpenPeriod, matches: Sequence[Match], *, send_sms: bool
) -> list[Payment]:
    payments = _insert_payments(session, actor, matches)
    loans_by_id = {loan.id: loan for _, loan in matches if loan}
    matched = [(item, loans_by_id[item.loan_id]) for item in payments if item.loan_id]
    unmatched = [item for item in payments if not item.loan_id]
    post_entries(session, actor, period, [build_arrival_entry(item) for item in unmatched])
    recompute_loans(session, actor, period, list(loans_by_id.values()))
    if send_sms:
        queue_payment_messages(session, actor, matched)
    return payments


def _insert_payments(session: Session, actor: Actor, matches: Sequence[Match]) -> list[Payment]:
    """Skips a receipt that a concurrent transaction stored after `_list_new_receipts` ran."""
    first_branch_id = get_first_branch(session, actor).id
    rows = [
        {
            "institution_id": actor.institution_id,
            "branch_id": loan.branch_id if loan else first_branch_id,
            "loan_id": loan.id if loan else None,
            "match_state": MatchState.MATCHED if loan else MatchState.UNMATCHED,
            "source": PaymentSource.MPESA,
            "receipt_no": receipt.receipt_no,
            "amount": receipt.amount,
            "payer_phone": receipt.payer_phone,
            "payer_name": receipt.payer_name,
            "account_ref": receipt.account_ref,
            "paid_at": receipt.paid_at,
            "paid_on": to_local_date(receipt.paid_at, actor.timezone),
        }
        for receipt, loan in matches
    ]
    statement = build_bulk_insert(Payment, rows).on_conflict_do_nothing(
        index_elements=["institution_id", "source", "receipt_no"]
    )
    payments = list(session.scalars(statement.returning(Payment)))
    changes = [
        Change(
            "payment.received",
            payment.id,
            new_values={name: getattr(payment, name) for name in _AUDITED_COLUMNS},
        )
        for payment in payments
    ]
    log_changes(session, actor, changes)
    return payments
