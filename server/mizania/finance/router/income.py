from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Accountant
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.finance import income
from mizania.finance.models import (
    OtherIncome,
)
from mizania.finance.schemas.common import AmountTotal, CorrectionInput
from mizania.finance.schemas.income import (
    IncomeEntry,
    IncomeFilter,
    IncomeQuery,
    OtherIncomeInput,
    OtherIncomeSummary,
)

router = create_router("finance")


@router.get("/income-entries", response_model=Page[IncomeEntry])
def list_income_entries(
    session: DatabaseSession, actor: Accountant, query: Annotated[IncomeQuery, Query()]
) -> ResultPage[IncomeEntry]:
    return income.list_income_entries(session, actor, query=query)


@router.get("/income-entries/total")
def get_income_total(
    session: DatabaseSession, actor: Accountant, query: Annotated[IncomeFilter, Query()]
) -> AmountTotal:
    return income.sum_income(session, actor, query=query)


@router.post("/other-income", response_model=OtherIncomeSummary, status_code=201)
def record_other_income(
    session: DatabaseSession, actor: Accountant, body: OtherIncomeInput
) -> OtherIncome:
    return income.record_other_income(session, actor, values=body)


@router.post("/other-income/{income_id}/void", response_model=OtherIncomeSummary)
def void_other_income(
    session: DatabaseSession, actor: Accountant, income_id: UUID, body: CorrectionInput
) -> OtherIncome:
    return income.void_other_income(session, actor, income_id=income_id, reason=body.reason)
