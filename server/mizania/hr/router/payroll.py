from typing import Annotated
from uuid import UUID

from fastapi import Query
from fastapi.responses import StreamingResponse

from mizania.auth.dependencies import HrOfficer
from mizania.core.exports.responses import CSV_MEDIA_TYPE, PDF_MEDIA_TYPE, describe_download
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.hr import exports, overview, payroll, review
from mizania.hr.schemas.payroll import (
    HrOverview,
    PayrollApprovalInput,
    PayrollPaymentInput,
    PayrollRunDetail,
    PayrollRunInput,
    PayrollRunSummary,
)

router = create_router("payroll")


@router.get("/hr/overview")
def get_hr_overview(session: DatabaseSession, actor: HrOfficer) -> HrOverview:
    return overview.build_overview(session, actor)


@router.get("/payroll-runs", response_model=Page[PayrollRunSummary])
def list_payroll_runs(
    session: DatabaseSession, actor: HrOfficer, query: Annotated[PageQuery, Query()]
) -> ResultPage[PayrollRunSummary]:
    return review.list_runs(session, actor, query=query)


@router.post("/payroll-runs", status_code=201)
def create_payroll_run(
    session: DatabaseSession, actor: HrOfficer, body: PayrollRunInput
) -> PayrollRunDetail:
    run = payroll.create_run(session, actor, month=body.month)
    return review.review_run(session, actor, run_id=run.id)


@router.get("/payroll-runs/{run_id}")
def get_payroll_run(session: DatabaseSession, actor: HrOfficer, run_id: UUID) -> PayrollRunDetail:
    return review.review_run(session, actor, run_id=run_id)


@router.delete("/payroll-runs/{run_id}", status_code=204)
def delete_payroll_run(session: DatabaseSession, actor: HrOfficer, run_id: UUID) -> None:
    payroll.delete_run(session, actor, run_id=run_id)


@router.post("/payroll-runs/{run_id}/approve")
def approve_payroll_run(
    session: DatabaseSession, actor: HrOfficer, run_id: UUID, body: PayrollApprovalInput
) -> PayrollRunDetail:
    payroll.approve_run(session, actor, run_id=run_id, expected_net=body.expected_net)
    return review.review_run(session, actor, run_id=run_id)


@router.post("/payroll-runs/{run_id}/pay")
def pay_payroll_run(
    session: DatabaseSession, actor: HrOfficer, run_id: UUID, body: PayrollPaymentInput
) -> PayrollRunDetail:
    payroll.pay_run(session, actor, run_id=run_id, method=body.method, paid_on=body.paid_on)
    return review.review_run(session, actor, run_id=run_id)


@router.get(
    "/payroll-runs/{run_id}/payment-list",
    response_class=StreamingResponse,
    responses=describe_download(CSV_MEDIA_TYPE),
)
def export_payment_list(
    session: DatabaseSession, actor: HrOfficer, run_id: UUID
) -> StreamingResponse:
    return exports.export_payment_list(session, actor, run_id=run_id)


@router.get(
    "/payroll-runs/{run_id}/payslips/{employee_id}",
    response_class=StreamingResponse,
    responses=describe_download(PDF_MEDIA_TYPE),
)
def export_payslip(
    session: DatabaseSession, actor: HrOfficer, run_id: UUID, employee_id: UUID
) -> StreamingResponse:
    return exports.export_payslip(session, actor, run_id=run_id, employee_id=employee_id)
