from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Accountant
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.finance import cash
from mizania.finance.models import (
    Transfer,
)
from mizania.finance.schemas.cash import CashBalances, TransferInput, TransferSummary
from mizania.finance.schemas.common import CorrectionInput

router = create_router("finance")


@router.get("/cash-balances")
def get_cash_balances(session: DatabaseSession, actor: Accountant) -> CashBalances:
    return cash.get_cash_balances(session, actor)


@router.get("/transfers", response_model=Page[TransferSummary])
def list_transfers(
    session: DatabaseSession, actor: Accountant, query: Annotated[PageQuery, Query()]
) -> ResultPage[Transfer]:
    return cash.list_transfers(session, actor, query=query)


@router.post("/transfers", response_model=TransferSummary, status_code=201)
def record_transfer(session: DatabaseSession, actor: Accountant, body: TransferInput) -> Transfer:
    return cash.record_transfer(session, actor, values=body)


@router.post("/transfers/{transfer_id}/void", response_model=TransferSummary)
def void_transfer(
    session: DatabaseSession, actor: Accountant, transfer_id: UUID, body: CorrectionInput
) -> Transfer:
    return cash.void_transfer(session, actor, transfer_id=transfer_id, reason=body.reason)
