from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.responses import StreamingResponse

from mizania.auth.dependencies import LoanViewer, ReportViewer
from mizania.core.exports.responses import CSV_MEDIA_TYPE, PDF_MEDIA_TYPE, describe_download
from mizania.core.pagination import Page, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.mail.dependencies import require_mailer
from mizania.reports import disbursements, portfolio, statements
from mizania.reports.collections import CollectionsReport, compute_collections
from mizania.reports.delivery import create_download, email_export
from mizania.reports.exports import prepare_loan_statement_export, prepare_report_export
from mizania.reports.general_ledger import GeneralLedger, compute_general_ledger
from mizania.reports.loan_statement import LoanStatement, compute_loan_statement
from mizania.reports.schemas import (
    DisbursedLoansQuery,
    ExportFormat,
    GeneralLedgerQuery,
    LoansAtRiskQuery,
    LoanStatementEmailInput,
    ReportEmailInput,
    ReportExportQuery,
    ReportName,
)
from mizania.reports.scope import ReportQuery, resolve_scope

router = create_router("reports")

ReportParameters = Annotated[ReportQuery, Query()]

_DOWNLOAD = describe_download(CSV_MEDIA_TYPE, PDF_MEDIA_TYPE)


@router.get("/reports/income-and-expenditure")
def get_income_statement(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> statements.IncomeStatement:
    return statements.compute_income_statement(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/trial-balance")
def get_trial_balance(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> statements.TrialBalance:
    return statements.compute_trial_balance(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/balance-sheet")
def get_balance_sheet(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> statements.BalanceSheet:
    return statements.compute_balance_sheet(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/general-ledger")
def get_general_ledger(
    session: DatabaseSession, actor: ReportViewer, query: Annotated[GeneralLedgerQuery, Query()]
) -> GeneralLedger:
    scope = resolve_scope(session, actor, query)
    return compute_general_ledger(session, actor, scope, query.account_id)


@router.get("/reports/portfolio-at-risk")
def get_portfolio_at_risk(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> portfolio.PortfolioAtRisk:
    return portfolio.compute_portfolio_at_risk(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/loans-at-risk", response_model=Page[portfolio.LoanAtRisk])
def list_loans_at_risk(
    session: DatabaseSession, actor: ReportViewer, query: Annotated[LoansAtRiskQuery, Query()]
) -> ResultPage[portfolio.LoanAtRisk]:
    scope = resolve_scope(session, actor, query)
    return portfolio.list_loans_at_risk(session, actor, scope, query, query.bucket)


@router.get("/reports/collections")
def get_collections_report(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> CollectionsReport:
    return compute_collections(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/disbursements")
def get_disbursements_report(
    session: DatabaseSession, actor: ReportViewer, query: ReportParameters
) -> disbursements.DisbursementsReport:
    return disbursements.compute_disbursements(session, actor, resolve_scope(session, actor, query))


@router.get("/reports/disbursed-loans", response_model=Page[disbursements.DisbursedLoan])
def list_disbursed_loans(
    session: DatabaseSession, actor: ReportViewer, query: Annotated[DisbursedLoansQuery, Query()]
) -> ResultPage[disbursements.DisbursedLoan]:
    scope = resolve_scope(session, actor, query)
    return disbursements.list_disbursed_loans(session, actor, scope, query)


@router.get("/reports/{report}/export", response_class=StreamingResponse, responses=_DOWNLOAD)
def export_report(
    session: DatabaseSession,
    actor: ReportViewer,
    report: ReportName,
    query: Annotated[ReportExportQuery, Query()],
) -> StreamingResponse:
    return create_download(prepare_report_export(session, actor, report, query))


@router.post(
    "/reports/{report}/email",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(require_mailer)],
)
def email_report(
    session: DatabaseSession, actor: ReportViewer, report: ReportName, body: ReportEmailInput
) -> None:
    export = prepare_report_export(session, actor, report, body)
    email_export(session, actor, export, recipient=body.recipient)


@router.get("/loans/{loan_id}/statement")
def get_loan_statement(session: DatabaseSession, actor: LoanViewer, loan_id: UUID) -> LoanStatement:
    return compute_loan_statement(session, actor, loan_id=loan_id)


@router.get(
    "/loans/{loan_id}/statement/export", response_class=StreamingResponse, responses=_DOWNLOAD
)
def export_loan_statement(
    session: DatabaseSession,
    actor: LoanViewer,
    loan_id: UUID,
    export_format: Annotated[ExportFormat, Query(alias="format")],
) -> StreamingResponse:
    return create_download(
        prepare_loan_statement_export(session, actor, loan_id=loan_id, export_format=export_format)
    )


@router.post(
    "/loans/{loan_id}/statement/email",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(require_mailer)],
)
def email_loan_statement(
    session: DatabaseSession, actor: LoanViewer, loan_id: UUID, body: LoanStatementEmailInput
) -> None:
    export = prepare_loan_statement_export(
        session, actor, loan_id=loan_id, export_format=body.format
    )
    email_export(session, actor, export, recipient=body.recipient)
