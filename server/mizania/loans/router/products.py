from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Administrator, LoanViewer
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.core.scope import get_in_scope
from mizania.loans import products
from mizania.loans.models import LoanProduct
from mizania.loans.schemas.products import LoanProductDetail, LoanProductInput, LoanProductQuery

router = create_router("loan products")


@router.get("/loan-products", response_model=Page[LoanProductDetail])
def list_loan_products(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[LoanProductQuery, Query()]
) -> ResultPage[LoanProduct]:
    return products.list_products(session, actor, query=query)


@router.post("/loan-products", response_model=LoanProductDetail, status_code=201)
def create_loan_product(
    session: DatabaseSession, actor: Administrator, body: LoanProductInput
) -> LoanProduct:
    return products.create_product(session, actor, values=body)


@router.get("/loan-products/{product_id}", response_model=LoanProductDetail)
def get_loan_product(session: DatabaseSession, actor: LoanViewer, product_id: UUID) -> LoanProduct:
    return get_in_scope(session, actor, LoanProduct, product_id)


@router.put("/loan-products/{product_id}", response_model=LoanProductDetail)
def update_loan_product(
    session: DatabaseSession, actor: Administrator, product_id: UUID, body: LoanProductInput
) -> LoanProduct:
    return products.update_product(session, actor, product_id=product_id, values=body)
