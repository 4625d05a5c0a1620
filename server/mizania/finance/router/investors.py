from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Accountant
from mizania.core.pagination import Page, PageQuery, ResultPage, SearchPageQuery
from mizania.core.routing import DatabaseSession, create_router
from mizania.finance import investors
from mizania.finance.models import (
    InvestorTransaction,
)
from mizania.finance.schemas.common import CorrectionInput
from mizania.finance.schemas.investors import (
    CapitalTotals,
    InvestorInput,
    InvestorSummary,
    InvestorTransactionInput,
    InvestorTransactionSummary,
)

router = create_router("finance")


@router.get("/investors", response_model=Page[InvestorSummary])
def list_investors(
    session: DatabaseSession, actor: Accountant, query: Annotated[SearchPageQuery, Query()]
) -> ResultPage[InvestorSummary]:
    return investors.list_investors(session, actor, query=query)


@router.get("/investors/total")
def get_capital_totals(session: DatabaseSession, actor: Accountant) -> CapitalTotals:
    return investors.sum_capital(session, actor)


@router.post("/investors", status_code=201)
def create_investor(
    session: DatabaseSession, actor: Accountant, body: InvestorInput
) -> InvestorSummary:
    return investors.create_investor(session, actor, values=body)


@router.get("/investors/{investor_id}")
def get_investor(session: DatabaseSession, actor: Accountant, investor_id: UUID) -> InvestorSummary:
    return investors.get_investor(session, actor, investor_id=investor_id)


@router.put("/investors/{investor_id}")
def update_investor(
    session: DatabaseSession, actor: Accountant, investor_id: UUID, body: InvestorInput
) -> InvestorSummary:
    return investors.update_investor(session, actor, investor_id=investor_id, values=body)


@router.get(
    "/investors/{investor_id}/transactions", response_model=Page[InvestorTransactionSummary]
)
def list_investor_transactions(
    session: DatabaseSession,
    actor: Accountant,
    investor_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> ResultPage[InvestorTransaction]:
    return investors.list_transactions(session, actor, investor_id=investor_id, query=query)


@router.post(
    "/investors/{investor_id}/transactions",
    response_model=InvestorTransactionSummary,
    status_code=201,
)
def record_investor_transaction(
    session: DatabaseSession, actor: Accountant, investor_id: UUID, body: InvestorTransactionInput
) -> InvestorTransaction:
    return investors.record_transaction(session, actor, investor_id=investor_id, values=body)


@router.post(
    "/investor-transactions/{transaction_id}/void", response_model=InvestorTransactionSummary
)
def void_investor_transaction(
    session: DatabaseSession, actor: Accountant, transaction_id: UUID, body: CorrectionInput
) -> InvestorTransaction:
    return investors.void_transaction(
        session, actor, transaction_id=transaction_id, reason=body.reason
    )
