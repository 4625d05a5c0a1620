"""Loan products. A loan copies its product's terms, so an edit changes no existing loan."""

from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.core.actor import Actor
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import DuplicateNameError
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import lock_in_scope, select_in_scope
from mizania.loans.models import LoanProduct
from mizania.loans.schemas.products import LoanProductInput, LoanProductQuery


def list_products(
    session: Session, actor: Actor, *, query: LoanProductQuery
) -> ResultPage[LoanProduct]:
    statement = select_in_scope(actor, LoanProduct)
    if query.active is not None:
        statement = statement.where(LoanProduct.active == query.active)
    return fetch_page(session, statement, query, order_by=[LoanProduct.name, LoanProduct.id])


def create_product(session: Session, actor: Actor, *, values: LoanProductInput) -> LoanProduct:
    product = LoanProduct(institution_id=actor.institution_id, **values.model_dump())
    with raise_on_duplicate(DuplicateNameError(f"loan product {values.name!r} exists")):
        return create_record(session, actor, product, action="loan_product.created")


def update_product(
    session: Session, actor: Actor, *, product_id: UUID, values: LoanProductInput
) -> LoanProduct:
    product = lock_in_scope(session, actor, LoanProduct, product_id)
    with raise_on_duplicate(DuplicateNameError(f"loan product {values.name!r} exists")):
        update_record(session, actor, product, values.model_dump(), action="loan_product.updated")
    return product
