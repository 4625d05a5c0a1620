"""Expense categories and their ledger accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_records, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import DuplicateNameError
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, lock_in_scope, select_in_scope
from mizania.finance.models import ExpenseCategory
from mizania.finance.schemas.expenses import ExpenseCategoryQuery
from mizania.institutions.models import Institution
from mizania.ledger.models import Account, AccountType

FIRST_CATEGORY_ACCOUNT_CODE = 5100


def list_categories(
    session: Session, actor: Actor, *, query: ExpenseCategoryQuery
) -> ResultPage[ExpenseCategory]:
    statement = select_in_scope(actor, ExpenseCategory).join(ExpenseCategory.account)
    if query.active is not None:
        statement = statement.where(ExpenseCategory.active == query.active)
    return fetch_page(session, statement, query, order_by=[Account.code])


def find_category(session: Session, actor: Actor, *, name: str) -> ExpenseCategory | None:
    has_name = func.lower(ExpenseCategory.name) == func.lower(name)
    return session.scalar(select_in_scope(actor, ExpenseCategory).where(has_name))


def create_category(session: Session, actor: Actor, *, name: str) -> ExpenseCategory:
    _check_name_is_not_a_standard_account(session, actor, name)
    with raise_on_duplicate(DuplicateNameError(f"expense category {name!r} exists")):
        return create_categories(session, actor, [name])[0]


def create_categories(
    session: Session, actor: Actor, names: Sequence[str]
) -> list[ExpenseCategory]:
    institution_id = actor.institution_id
    accounts = [
        Account(institution_id=institution_id, code=code, name=name, type=AccountType.EXPENSE)
        for code, name in enumerate(names, start=_reserve_account_codes(session, actor))
    ]
    session.add_all(accounts)
    session.flush()
    categories = [
        ExpenseCategory(institution_id=institution_id, name=account.name, account_id=account.id)
        for account in accounts
    ]
    create_records(session, actor, categories, action="expense_category.created")
    return categories


def update_category(
    session: Session, actor: Actor, *, category_id: UUID, name: str, active: bool
) -> ExpenseCategory:
    category = lock_in_scope(session, actor, ExpenseCategory, category_id)
    _check_name_is_not_a_standard_account(session, actor, name)
    values = {"name": name, "active": active}
    with raise_on_duplicate(DuplicateNameError(f"expense category {name!r} exists")):
        update_record(session, actor, category, values, action="expense_category.updated")
    category.account.name = name
    return category


def _reserve_account_codes(session: Session, actor: Actor) -> int:
    """Return the first unused code. No other transaction takes one until this one ends."""
    session.get_one(Institution, actor.institution_id, with_for_update={"key_share": True})
    highest_code = session.scalar(
        select(func.max(Account.code)).where(build_scope_filter(actor, Account))
    )
    return max(FIRST_CATEGORY_ACCOUNT_CODE, (highest_code or 0) + 1)


def _check_name_is_not_a_standard_account(session: Session, actor: Actor, name: str) -> None:
    """A category named "Salaries" would put two lines with that name on a statement."""
    statement = select_in_scope(actor, Account).where(
        Account.key.is_not(None), func.lower(Account.name) == func.lower(name)
    )
    if session.scalar(statement):
        raise DuplicateNameError(f"name {name!r} is that of a standard account")
