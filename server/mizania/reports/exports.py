"""Connects each report's computation to its document layout."""

import re
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.exports.document import Document
from mizania.reports import disbursements, general_ledger, portfolio, statements
from mizania.reports.collections import compute_collections
from mizania.reports.documents import lending as lending_layouts
from mizania.reports.documents import statements as statement_layouts
from mizania.reports.documents.common import ReportContent, build_document
from mizania.reports.documents.general_ledger import lay_out_general_ledger
from mizania.reports.documents.loan_statement import lay_out_loan_statement
from mizania.reports.loan_statement import compute_loan_statement
from mizania.reports.schemas import ExportFormat, ReportExportQuery, ReportName
from mizania.reports.scope import ReportScope, resolve_scope


@dataclass(frozen=True)
class Export:
    document: Document
    format: ExportFormat
    filename: str


def prepare_report_export(
    session: Session, actor: Actor, name: ReportName, query: ReportExportQuery
) -> Export:
    scope = resolve_scope(session, actor, query)
    document = build_document(session, actor, _lay_out_report(session, actor, name, scope, query))
    return Export(document, query.format, f"{name}_{scope.start}_{scope.end}.{query.format}")


def prepare_loan_statement_export(
    session: Session, actor: Actor, *, loan_id: UUID, export_format: ExportFormat
) -> Export:
    statement = compute_loan_statement(session, actor, loan_id=loan_id)
    document = build_document(session, actor, lay_out_loan_statement(statement))
    # An imported account number may contain characters that a filename cannot.
    account = re.sub(r"\W", "-", statement.account_no)
    filename = f"loan-statement_{account}_{statement.as_of}.{export_format}"
    return Export(document, export_format, filename)


def _lay_out_report(
    session: Session, actor: Actor, name: ReportName, scope: ReportScope, query: ReportExportQuery
) -> ReportContent:
    match name:
        case ReportName.INCOME_AND_EXPENDITURE:
            income_statement = statements.compute_income_statement(session, actor, scope)
            return statement_layouts.lay_out_income_statement(scope, income_statement)
        case ReportName.TRIAL_BALANCE:
            trial_balance = statements.compute_trial_balance(session, actor, scope)
            return statement_layouts.lay_out_trial_balance(scope, trial_balance)
        case ReportName.BALANCE_SHEET:
            balance_sheet = statements.compute_balance_sheet(session, actor, scope)
            return statement_layouts.lay_out_balance_sheet(scope, balance_sheet)
        case ReportName.GENERAL_LEDGER:
            ledger = general_ledger.compute_general_ledger(session, actor, scope, query.account_id)
            iterate_lines = partial(general_ledger.iterate_ledger_lines, session, actor, scope)
            return lay_out_general_ledger(scope, ledger, iterate_lines)
        case ReportName.PORTFOLIO_AT_RISK:
            risk = portfolio.compute_portfolio_at_risk(session, actor, scope)
            return lending_layouts.lay_out_portfolio_at_risk(scope, risk)
        case ReportName.LOANS_AT_RISK:
            as_of = portfolio.get_portfolio_date(actor, scope)
            late_loans = portfolio.iterate_loans_at_risk(session, actor, scope, query.bucket)
            return lending_layouts.lay_out_loans_at_risk(scope, as_of, query.bucket, late_loans)
        case ReportName.COLLECTIONS:
            collections = compute_collections(session, actor, scope)
            return lending_layouts.lay_out_collections(scope, collections)
        case ReportName.DISBURSEMENTS:
            totals = disbursements.compute_disbursements(session, actor, scope)
            return lending_layouts.lay_out_disbursements(scope, totals)
        case ReportName.DISBURSED_LOANS:
            disbursed_loans = disbursements.iterate_disbursed_loans(session, actor, scope)
            return lending_layouts.lay_out_disbursed_loans(scope, disbursed_loans)
