from typing import Annotated
from uuid import UUID

from fastapi import Query, status

from mizania.auth.dependencies import LoanViewer, PaymentManager
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.payments import assignment, inbox, manual, reversal, suggestions
from mizania.payments.schemas import (
    LoanSuggestion,
    PaymentAssignmentInput,
    PaymentDetail,
    PaymentInput,
    PaymentListItem,
    PaymentMoveInput,
    PaymentQuery,
    PaymentRefundInput,
    PaymentReversalInput,
)

router = create_router("payments")


@router.get("/payments", response_model=Page[PaymentListItem])
def list_payments(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[PaymentQuery, Query()]
) -> ResultPage[PaymentListItem]:
    return inbox.list_payments(session, actor, query)


@router.post("/payments", status_code=status.HTTP_201_CREATED)
def record_payment(
    session: DatabaseSession, actor: PaymentManager, body: PaymentInput
) -> PaymentDetail:
    payment = manual.record_payment(session, actor, **dict(body))
    return inbox.get_payment_detail(session, actor, payment.id)


@router.get("/payments/{payment_id}")
def get_payment(session: DatabaseSession, actor: LoanViewer, payment_id: UUID) -> PaymentDetail:
    return inbox.get_payment_detail(session, actor, payment_id)


@router.get("/payments/{payment_id}/suggestions")
def list_loan_suggestions(
    session: DatabaseSession, actor: PaymentManager, payment_id: UUID
) -> list[LoanSuggestion]:
    return suggestions.suggest_loans(session, actor, payment_id=payment_id)


@router.post("/payments/{payment_id}/assign")
def assign_payment(
    session: DatabaseSession, actor: PaymentManager, payment_id: UUID, body: PaymentAssignmentInput
) -> PaymentDetail:
    assignment.assign_payment(session, actor, payment_id=payment_id, **dict(body))
    return inbox.get_payment_detail(session, actor, payment_id)


@router.post("/payments/{payment_id}/move")
def move_payment(
    session: DatabaseSession, actor: PaymentManager, payment_id: UUID, body: PaymentMoveInput
) -> PaymentDetail:
    assignment.move_payment(session, actor, payment_id=payment_id, **dict(body))
    return inbox.get_payment_detail(session, actor, payment_id)


@router.post("/payments/{payment_id}/reverse")
def reverse_payment(
    session: DatabaseSession, actor: PaymentManager, payment_id: UUID, body: PaymentReversalInput
) -> PaymentDetail:
    reversal.reverse_payment(session, actor, payment_id=payment_id, **dict(body))
    return inbox.get_payment_detail(session, actor, payment_id)


@router.post("/payments/{payment_id}/refund")
def refund_payment(
    session: DatabaseSession, actor: PaymentManager, payment_id: UUID, body: PaymentRefundInput
) -> PaymentDetail:
    reversal.refund_payment(session, actor, payment_id=payment_id, **dict(body))
    return inbox.get_payment_detail(session, actor, payment_id)
