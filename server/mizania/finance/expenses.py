"""Recording, listing and voiding expenses."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session, joinedload

from mizania.audit.recording import update_record
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.money import ZERO
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import get_in_scope, lock_in_scope
from mizania.files.access import claim_file
from mizania.finance.errors import InactiveCategoryError, ReceiptAlreadyAttachedError
from mizania.finance.models import Expense, ExpenseCategory
from mizania.finance.posted_records import build_entry, store_record, void_record
from mizania.finance.schemas.common import AmountTotal
from mizania.finance.schemas.expenses import ExpenseFilter, ExpenseInput, ExpenseQuery
from mizania.ledger.filters import build_ledger_filter
from mizania.ledger.models import EntryKind
from mizania.ledger.posting import post_entries


def record_expense(session: Session, actor: Actor, *, values: ExpenseInput) -> Expense:
    category = get_in_scope(session, actor, ExpenseCategory, values.category_id)
    if not category.active:
        raise InactiveCategoryError(f"expense category {category.name!r} is inactive")
    if values.receipt_path:
        _claim_receipt(session, actor, values.receipt_path)
    expense = Expense(**values.model_dump())
    period = store_record(session, actor, expense, action="expense.recorded")
    entry = build_entry(
        expense,
        EntryKind.EXPENSE,
        expense.payee,
        debit=category.account_id,
        credit=expense.paid_from.key,
    )
    post_entries(session, actor, period, [entry])
    return expense


def attach_receipt(
    session: Session, actor: Actor, *, expense_id: UUID, receipt_path: str
) -> Expense:
    """Add a receipt later. One that is already attached is audit evidence, and stays."""
    expense = lock_in_scope(session, actor, Expense, expense_id)
    if expense.receipt_path not in (None, receipt_path):
        raise ReceiptAlreadyAttachedError(f"expense {expense_id} has {expense.receipt_path}")
    if expense.receipt_path is None:
        _claim_receipt(session, actor, receipt_path)
    values = {"receipt_path": receipt_path}
    update_record(session, actor, expense, values, action="expense.receipt_attached")
    return expense


def void_expense(session: Session, actor: Actor, *, expense_id: UUID, reason: str) -> Expense:
    return void_record(session, actor, Expense, expense_id, reason=reason, action="expense.voided")


def list_expenses(session: Session, actor: Actor, *, query: ExpenseQuery) -> ResultPage[Expense]:
    statement = (
        select(Expense)
        .where(_build_expense_filter(actor, query))
        .options(joinedload(Expense.category, innerjoin=True))
    )
    order_by = [Expense.date, Expense.id]
    return fetch_page(session, statement, query, order_by=order_by, descending=True)


def sum_expenses(session: Session, actor: Actor, *, query: ExpenseFilter) -> AmountTotal:
    statement = select(func.sum(Expense.amount)).where(
        _build_expense_filter(actor, query), Expense.voided_at.is_(None)
    )
    return AmountTotal(amount=session.scalar(statement) or ZERO)


def _claim_receipt(session: Session, actor: Actor, path: str) -> None:
    claim_file(
        session,
        actor,
        path,
        field="receiptPath",
        permission=Permission.MANAGE_FINANCE,
        images_only=True,
    )


def _build_expense_filter(actor: Actor, query: ExpenseFilter) -> ColumnElement[bool]:
    conditions = [build_ledger_filter(actor, Expense, Expense.date, query)]
    if query.category_id:
        conditions.append(Expense.category_id == query.category_id)
    if query.search:
        columns = (Expense.payee, Expense.note)
        conditions.append(or_(*(item.icontains(query.search, autoescape=True) for item in columns)))
    return and_(*conditions)
