"""Reads payments: the inbox, the payments of a loan or client, and one payment in full."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, union_all
from sqlalchemy.orm import Session, selectinload

from mizania.auth.models import StaffUser
from mizania.auth.permissions import Permission, has_permission
from mizania.clients.models import Client
from mizania.clients.search import (
    build_client_search_filter,
    build_found_id_filter,
    build_words_filter,
    find_ids_if_few,
)
from mizania.core.actor import Actor
from mizania.core.clock import check_date_range, get_start_of_day
from mizania.core.errors import NotFoundError
from mizania.core.money import ZERO, sum_amounts
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.references import normalize_reference
from mizania.core.scope import build_scope_filter
from mizania.loans.models import Allocation, Loan, MatchState, Payment, PaymentSource
from mizania.payments.actions import list_allowed_actions
from mizania.payments.matching import is_before_cutover
from mizania.payments.models import PAYMENT_SEARCH_TEXT
from mizania.payments.schemas import (
    PaymentDetail,
    PaymentListItem,
    PaymentQuery,
    PaymentSplit,
    PaymentSummary,
)

_LOAD_LOAN_AND_CLIENT = selectinload(Payment.loan).joinedload(Loan.client)
_RECEIVED_STATES = (MatchState.MATCHED, MatchState.UNMATCHED)


def list_payments(
    session: Session, actor: Actor, query: PaymentQuery
) -> ResultPage[PaymentListItem]:
    condition = _build_list_filter(session, actor, query)
    page = fetch_page(
        session,
        select(Payment).where(condition).options(_LOAD_LOAN_AND_CLIENT),
        query,
        order_by=[Payment.paid_at, Payment.id],
        descending=True,
    )
    # A day's total is money received, unless the list asks for other states.
    totaled = and_(
        condition,
        Payment.match_state.in_(query.match_state or _RECEIVED_STATES),
        Payment.source != PaymentSource.CREDIT,
    )
    day_totals = _sum_by_day(session, actor, totaled, [item.paid_on for item in page.items])
    return page.convert_items(
        lambda payment: PaymentListItem(
            **dict(PaymentSummary.model_validate(payment)),
            day_total=day_totals.get(payment.paid_on, ZERO),
        )
    )


def get_payment_detail(session: Session, actor: Actor, payment_id: UUID) -> PaymentDetail:
    payment = session.scalar(
        select(Payment)
        .where(_build_visibility_filter(actor), Payment.id == payment_id)
        .options(_LOAD_LOAN_AND_CLIENT)
        .execution_options(populate_existing=True)
    )
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist")
    is_matched = payment.match_state is MatchState.MATCHED
    return PaymentDetail(
        **dict(PaymentSummary.model_validate(payment)),
        split=_get_split(session, payment) if is_matched else None,
        is_before_cutover=bool(payment.loan and is_before_cutover(payment.loan, payment.paid_on)),
        recorded_by_name=_get_user_name(session, payment.recorded_by),
        matched_by_name=_get_user_name(session, payment.matched_by),
        reversed_at=payment.reversed_at,
        reversal_reason=payment.reversal_reason,
        allowed_actions=list_allowed_actions(actor, payment),
    )


def build_receipt_search_filter(text: str) -> ColumnElement[bool]:
    """Match payments by any part of the receipt number, payer's name or account reference."""
    return build_words_filter(PAYMENT_SEARCH_TEXT, text)


def _build_visibility_filter(actor: Actor) -> ColumnElement[bool]:
    """Receipts with no loan are visible only to those who can clear them."""
    in_scope = build_scope_filter(actor, Payment)
    if has_permission(actor, Permission.MANAGE_PAYMENTS):
        return in_scope
    return and_(in_scope, Payment.loan_id.is_not(None))


def _build_list_filter(session: Session, actor: Actor, query: PaymentQuery) -> ColumnElement[bool]:
    check_date_range(query.from_date, query.to_date)
    conditions = [_build_visibility_filter(actor)]
    if query.branch_id:
        conditions.append(Payment.branch_id == query.branch_id)
    if query.loan_id:
        conditions.append(Payment.loan_id == query.loan_id)
    if query.client_id:
        client_loan_ids = select(Loan.id).where(Loan.client_id == query.client_id)
        conditions.append(Payment.loan_id.in_(client_loan_ids))
    if query.match_state:
        conditions.append(Payment.match_state.in_(query.match_state))
    if query.source:
        conditions.append(Payment.source == query.source)
    if query.from_date:
        conditions.append(_build_from_filter(actor, query.from_date))
    if query.to_date:
        conditions.append(_build_to_filter(actor, query.to_date))
    if query.search:
        conditions.append(_build_search_filter(session, actor, query.search))
    return and_(*conditions)


def _build_search_filter(session: Session, actor: Actor, text: str) -> ColumnElement[bool]:
    loans = select(Loan.id).where(build_scope_filter(actor, Loan))
    loan_ids = union_all(
        loans.where(Loan.account_key == normalize_reference(text)),
        loans.join(Client, Client.id == Loan.client_id).where(build_client_search_filter(text)),
    )
    has_text = build_scope_filter(actor, Payment) & build_receipt_search_filter(text)
    payment_ids = find_ids_if_few(session, select(Payment.id).where(has_text))
    return or_(
        has_text if payment_ids is None else Payment.id.in_(payment_ids),
        build_found_id_filter(session, Payment.loan_id, loan_ids),
    )


def _build_from_filter(actor: Actor, day: date) -> ColumnElement[bool]:
    return Payment.paid_at >= get_start_of_day(day, actor.timezone)


def _build_to_filter(actor: Actor, day: date) -> ColumnElement[bool]:
    return Payment.paid_at < get_start_of_day(day + timedelta(days=1), actor.timezone)


def _sum_by_day(
    session: Session, actor: Actor, condition: ColumnElement[bool], days: Sequence[date]
) -> dict[date, Decimal]:
    if not days:
        return {}
    statement = (
        select(Payment.paid_on, func.sum(Payment.amount))
        .where(condition, _build_from_filter(actor, min(days)), _build_to_filter(actor, max(days)))
        .group_by(Payment.paid_on)
    )
    return dict(session.execute(statement).all())


def _get_split(session: Session, payment: Payment) -> PaymentSplit:
    allocations = session.scalars(
        select(Allocation).where(
            Allocation.loan_id == payment.loan_id, Allocation.source_id == payment.id
        )
    ).all()
    return PaymentSplit(
        **{
            name: sum_amounts(getattr(allocation, name) for allocation in allocations)
            for name in PaymentSplit.model_fields
        }
    )


def _get_user_name(session: Session, user_id: UUID | None) -> str | None:
    return session.get_one(StaffUser, user_id).name if user_id else None
