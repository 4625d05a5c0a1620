"""Journal entries for a receipt that has no loan. `recompute_loans` posts every other payment."""

from datetime import date

from mizania.ledger.models import AccountKey, CashAccount, EntryKind
from mizania.ledger.posting import NewEntry
from mizania.loans.models import Payment


def build_arrival_entry(payment: Payment) -> NewEntry:
    return NewEntry(
        branch_id=payment.branch_id,
        event_date=payment.paid_on,
        kind=EntryKind.UNMATCHED_RECEIPT,
        source_id=payment.id,
        description=payment.receipt_no,
        debits={AccountKey.MPESA: payment.amount},
        credits={AccountKey.UNMATCHED_RECEIPTS: payment.amount},
    )


def build_clearing_entry(
    payment: Payment, event_date: date, cash_account: CashAccount = CashAccount.MPESA
) -> NewEntry:
    """Undo the arrival entry. Call this while `payment` is still in the branch of that entry."""
    return NewEntry(
        branch_id=payment.branch_id,
        event_date=event_date,
        kind=EntryKind.UNMATCHED_RECEIPT,
        source_id=payment.id,
        description=payment.receipt_no,
        debits={AccountKey.UNMATCHED_RECEIPTS: payment.amount},
        credits={cash_account.key: payment.amount},
    )
