"""Callbacks that wait for a person to accept or dismiss them."""

from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mizania.audit.recording import Change, log_changes, update_record
from mizania.core.actor import Actor
from mizania.core.clock import to_local_date
from mizania.core.errors import FutureDateError
from mizania.core.pagination import PageQuery, ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, lock_in_scope, select_in_scope
from mizania.events.publishing import LiveEvent, publish_events
from mizania.institutions.lookup import get_first_branch
from mizania.loans.errors import DuplicateReceiptError
from mizania.loans.models import MatchState, Payment
from mizania.paybill.confirmation import parse_receipt
from mizania.paybill.errors import HeldReceiptResolvedError, ReceiptUnreadableError
from mizania.paybill.models import HeldReceipt, HeldReceiptState, HoldReason
from mizania.paybill.schemas import (
    HeldReceiptDetail,
    ParsedReceipt,
    ReceiptCorrectionInput,
    ReviewCounts,
)
from mizania.paybill.spool import Callback
from mizania.payments.ingestion import Receipt, ingest_receipts


def hold_callbacks(
    session: Session, actor: Actor, callbacks: Sequence[Callback], reason: HoldReason
) -> None:
    if not callbacks:
        return
    branch_id = get_first_branch(session, actor).id
    rows = [
        {
            "institution_id": actor.institution_id,
            "branch_id": branch_id,
            "body": callback.body,
            "body_digest": sha256(callback.body.encode()).digest(),
            "received_at": callback.received_at,
            "reason": reason,
        }
        for callback in callbacks
    ]
    held_ids = session.scalars(
        insert(HeldReceipt).on_conflict_do_nothing().returning(HeldReceipt.id), rows
    ).all()
    changes = [Change("held_receipt.created", id_, {}, {"reason": reason}) for id_ in held_ids]
    log_changes(session, actor, changes)
    _publish_inbox_change(session, actor, branch_id)


def list_held_receipts(
    session: Session, actor: Actor, query: PageQuery
) -> ResultPage[HeldReceiptDetail]:
    statement = select_in_scope(actor, HeldReceipt).where(
        HeldReceipt.state == HeldReceiptState.HELD
    )
    order_by = (HeldReceipt.received_at, HeldReceipt.id)
    page = fetch_page(session, statement, query, order_by=order_by, descending=True)
    return page.convert_items(build_held_receipt_detail)


def build_held_receipt_detail(held: HeldReceipt) -> HeldReceiptDetail:
    receipt = parse_receipt(held.body, held.received_at)
    return HeldReceiptDetail(
        id=held.id,
        body=held.body,
        received_at=held.received_at,
        reason=held.reason,
        state=held.state,
        payment_id=held.payment_id,
        receipt=ParsedReceipt.model_validate(receipt) if receipt else None,
    )


def accept_held_receipt(
    session: Session,
    actor: Actor,
    *,
    held_receipt_id: UUID,
    correction: ReceiptCorrectionInput | None = None,
) -> HeldReceipt:
    """Match the receipt as on arrival, from `correction` if given and otherwise from its body."""
    held = _lock_unresolved_receipt(session, actor, held_receipt_id)
    receipt = (
        _build_corrected_receipt(actor, correction)
        if correction
        else parse_receipt(held.body, held.received_at)
    )
    if receipt is None:
        raise ReceiptUnreadableError(f"held receipt {held.id} is unparseable; send a correction")
    payments = ingest_receipts(session, actor, [receipt])
    if not payments:
        raise DuplicateReceiptError(f"receiptNo {receipt.receipt_no} exists")
    values = {"state": HeldReceiptState.ACCEPTED, "payment_id": payments[0].id}
    update_record(session, actor, held, values, action="held_receipt.accepted")
    return held


def dismiss_held_receipt(
    session: Session, actor: Actor, *, held_receipt_id: UUID, reason: str
) -> HeldReceipt:
    held = _lock_unresolved_receipt(session, actor, held_receipt_id)
    values = {"state": HeldReceiptState.DISMISSED}
    update_record(session, actor, held, values, action="held_receipt.dismissed", reason=reason)
    _publish_inbox_change(session, actor, held.branch_id)
    return held


def count_receipts_to_review(session: Session, actor: Actor) -> ReviewCounts:
    unmatched_count, unmatched_amount = session.execute(
        select(func.count(), func.coalesce(func.sum(Payment.amount), 0)).where(
            build_scope_filter(actor, Payment), Payment.match_state == MatchState.UNMATCHED
        )
    ).one()
    held_count = session.scalars(
        select(func.count()).where(
            build_scope_filter(actor, HeldReceipt), HeldReceipt.state == HeldReceiptState.HELD
        )
    ).one()
    return ReviewCounts(
        unmatched_count=unmatched_count, unmatched_amount=unmatched_amount, held_count=held_count
    )


def _build_corrected_receipt(actor: Actor, correction: ReceiptCorrectionInput) -> Receipt:
    paid_on = to_local_date(correction.paid_at, actor.timezone)
    if paid_on > actor.today:
        raise FutureDateError(f"paidAt {paid_on} is after today", field="correction.paidAt")
    return Receipt(**dict(correction))


def _lock_unresolved_receipt(session: Session, actor: Actor, held_receipt_id: UUID) -> HeldReceipt:
    held = lock_in_scope(session, actor, HeldReceipt, held_receipt_id)
    if held.state is not HeldReceiptState.HELD:
        raise HeldReceiptResolvedError(f"held receipt {held.id} is already {held.state}")
    return held


def _publish_inbox_change(session: Session, actor: Actor, branch_id: UUID) -> None:
    event = LiveEvent(
        name="payment.unmatched", institution_id=actor.institution_id, branch_id=branch_id
    )
    publish_events(session, [event])
