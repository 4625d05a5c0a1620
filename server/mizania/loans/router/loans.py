from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import Applicant, LoanViewer
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.loans import activity, application, detail, summaries
from mizania.loans.schemas.inputs import (
    LoanApplicationInput,
    LoanFilter,
    LoanPreviewInput,
    LoanQuery,
)
from mizania.loans.schemas.outputs import (
    LoanActivity,
    LoanCounts,
    LoanDetail,
    LoanPreview,
    LoanSummary,
)

router = create_router("loans")


@router.get("/loans", response_model=Page[LoanSummary])
def list_loans(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[LoanQuery, Query()]
) -> ResultPage[LoanSummary]:
    return summaries.list_loan_summaries(session, actor, query=query)


@router.get("/loans/counts")
def count_loans(
    session: DatabaseSession, actor: LoanViewer, query: Annotated[LoanFilter, Query()]
) -> LoanCounts:
    return summaries.count_loans_by_state(session, actor, loan_filter=query)


@router.post("/loans/preview")
def preview_loan(session: DatabaseSession, actor: Applicant, body: LoanPreviewInput) -> LoanPreview:
    return application.preview_loan(session, actor, **body.model_dump())


@router.post("/loans", status_code=201)
def apply_for_loan(
    session: DatabaseSession, actor: Applicant, body: LoanApplicationInput
) -> LoanDetail:
    loan = application.apply_for_loan(session, actor, **body.model_dump())
    return detail.describe_loan(session, actor, loan)


@router.get("/loans/{loan_id}")
def get_loan(session: DatabaseSession, actor: LoanViewer, loan_id: UUID) -> LoanDetail:
    return detail.get_loan_detail(session, actor, loan_id=loan_id)


@router.get("/loans/{loan_id}/activity")
def get_loan_activity(session: DatabaseSession, actor: LoanViewer, loan_id: UUID) -> LoanActivity:
    return activity.get_loan_activity(session, actor, loan_id=loan_id)
