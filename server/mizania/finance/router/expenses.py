from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Accountant, Administrator
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.core.scope import get_in_scope
from mizania.finance import categories, expenses
from mizania.finance.models import (
    Expense,
    ExpenseCategory,
)
from mizania.finance.schemas.common import AmountTotal, CorrectionInput
from mizania.finance.schemas.expenses import (
    ExpenseCategoryInput,
    ExpenseCategoryQuery,
    ExpenseCategorySummary,
    ExpenseCategoryUpdate,
    ExpenseDetail,
    ExpenseFilter,
    ExpenseInput,
    ExpenseQuery,
    ExpenseReceiptInput,
    ExpenseSummary,
)

router = create_router("finance")


@router.get("/expense-categories", response_model=Page[ExpenseCategorySummary])
def list_expense_categories(
    session: DatabaseSession, actor: Accountant, query: Annotated[ExpenseCategoryQuery, Query()]
) -> ResultPage[ExpenseCategory]:
    return categories.list_categories(session, actor, query=query)


@router.post("/expense-categories", response_model=ExpenseCategorySummary, status_code=201)
def create_expense_category(
    session: DatabaseSession, actor: Administrator, body: ExpenseCategoryInput
) -> ExpenseCategory:
    return categories.create_category(session, actor, name=body.name)


@router.put("/expense-categories/{category_id}", response_model=ExpenseCategorySummary)
def update_expense_category(
    session: DatabaseSession, actor: Administrator, category_id: UUID, body: ExpenseCategoryUpdate
) -> ExpenseCategory:
    return categories.update_category(
        session, actor, category_id=category_id, name=body.name, active=body.active
    )


@router.get("/expenses", response_model=Page[ExpenseSummary])
def list_expenses(
    session: DatabaseSession, actor: Accountant, query: Annotated[ExpenseQuery, Query()]
) -> ResultPage[Expense]:
    return expenses.list_expenses(session, actor, query=query)


@router.get("/expenses/total")
def get_expense_total(
    session: DatabaseSession, actor: Accountant, query: Annotated[ExpenseFilter, Query()]
) -> AmountTotal:
    return expenses.sum_expenses(session, actor, query=query)


@router.post("/expenses", response_model=ExpenseDetail, status_code=201)
def record_expense(session: DatabaseSession, actor: Accountant, body: ExpenseInput) -> Expense:
    return expenses.record_expense(session, actor, values=body)


@router.get("/expenses/{expense_id}", response_model=ExpenseDetail)
def get_expense(session: DatabaseSession, actor: Accountant, expense_id: UUID) -> Expense:
    return get_in_scope(session, actor, Expense, expense_id)


@router.put("/expenses/{expense_id}/receipt", response_model=ExpenseDetail)
def attach_expense_receipt(
    session: DatabaseSession, actor: Accountant, expense_id: UUID, body: ExpenseReceiptInput
) -> Expense:
    return expenses.attach_receipt(
        session, actor, expense_id=expense_id, receipt_path=body.receipt_path
    )


@router.post("/expenses/{expense_id}/void", response_model=ExpenseDetail)
def void_expense(
    session: DatabaseSession, actor: Accountant, expense_id: UUID, body: CorrectionInput
) -> Expense:
    return expenses.void_expense(session, actor, expense_id=expense_id, reason=body.reason)
