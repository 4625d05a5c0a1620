from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import PaymentManager
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.paybill import held
from mizania.paybill.schemas import (
    HeldReceiptAcceptanceInput,
    HeldReceiptDetail,
    HeldReceiptDismissalInput,
    ReviewCounts,
)

router = create_router("paybill")


@router.get("/paybill/review-counts")
def count_receipts_to_review(session: DatabaseSession, actor: PaymentManager) -> ReviewCounts:
    return held.count_receipts_to_review(session, actor)


@router.get("/held-receipts", response_model=Page[HeldReceiptDetail])
def list_held_receipts(
    session: DatabaseSession, actor: PaymentManager, query: Annotated[PageQuery, Query()]
) -> ResultPage[HeldReceiptDetail]:
    return held.list_held_receipts(session, actor, query)


@router.post("/held-receipts/{held_receipt_id}/accept")
def accept_held_receipt(
    session: DatabaseSession,
    actor: PaymentManager,
    held_receipt_id: UUID,
    body: HeldReceiptAcceptanceInput,
) -> HeldReceiptDetail:
    receipt = held.accept_held_receipt(
        session, actor, held_receipt_id=held_receipt_id, correction=body.correction
    )
    return held.build_held_receipt_detail(receipt)


@router.post("/held-receipts/{held_receipt_id}/dismiss")
def dismiss_held_receipt(
    session: DatabaseSession,
    actor: PaymentManager,
    held_receipt_id: UUID,
    body: HeldReceiptDismissalInput,
) -> HeldReceiptDetail:
    receipt = held.dismiss_held_receipt(
        session, actor, held_receipt_id=held_receipt_id, reason=body.reason
    )
    return held.build_held_receipt_detail(receipt)
