"""Reversals that could not be applied, and wait for an accountant."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import update_record
from mizania.core.actor import Actor
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, lock_in_scope, select_in_scope
from mizania.imports.errors import ReversalNotHeldError
from mizania.imports.models import StatementRow
from mizania.imports.schemas.statements import HeldReversal
from mizania.loans.models import Payment, PaymentSource


def list_held_reversals(
    session: Session, actor: Actor, query: PageQuery
) -> ResultPage[HeldReversal]:
    statement = select_in_scope(actor, StatementRow).where(
        StatementRow.hold_reason.is_not(None), StatementRow.review_note.is_(None)
    )
    page = fetch_page(session, statement, query, order_by=[StatementRow.id])
    reversals = page.convert_items(HeldReversal.model_validate)
    # Looked up now, because an earlier statement may have brought the original since.
    originals = select(Payment.receipt_no, Payment.id).where(
        build_scope_filter(actor, Payment),
        Payment.source == PaymentSource.MPESA,
        Payment.receipt_no.in_([row.original_receipt_no for row in page.items]),
    )
    payment_ids = dict(session.execute(originals).all())
    for reversal in reversals.items:
        reversal.original_payment_id = payment_ids.get(reversal.original_receipt_no)
    return reversals


def review_held_reversal(session: Session, actor: Actor, *, row_id: UUID, note: str) -> None:
    """Record what was done about the reversal. This posts nothing."""
    row = lock_in_scope(session, actor, StatementRow, row_id)
    if row.hold_reason is None or row.review_note is not None:
        raise ReversalNotHeldError(f"statement row {row_id} is not waiting for review")
    update_record(session, actor, row, {"review_note": note}, action="statement_row.reviewed")
