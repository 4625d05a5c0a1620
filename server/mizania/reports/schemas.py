"""Request parameters. Each report's response is declared beside its computation."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field

from mizania.core.pagination import PageQuery
from mizania.core.schemas import ApiModel
from mizania.mail.addresses import EmailAddress
from mizania.reports.portfolio import RiskBucket
from mizania.reports.scope import ReportQuery


class ReportName(StrEnum):
    INCOME_AND_EXPENDITURE = "income-and-expenditure"
    TRIAL_BALANCE = "trial-balance"
    BALANCE_SHEET = "balance-sheet"
    GENERAL_LEDGER = "general-ledger"
    PORTFOLIO_AT_RISK = "portfolio-at-risk"
    LOANS_AT_RISK = "loans-at-risk"
    COLLECTIONS = "collections"
    DISBURSEMENTS = "disbursements"
    DISBURSED_LOANS = "disbursed-loans"


class ExportFormat(StrEnum):
    CSV = "csv"
    PDF = "pdf"


class GeneralLedgerQuery(ReportQuery):
    account_id: UUID | None = Field(None, description="General ledger only. Default: every account")


class RiskQuery(ReportQuery):
    bucket: RiskBucket | None = Field(None, description="Loans at risk only. Default: all late")


class LoansAtRiskQuery(RiskQuery, PageQuery):
    pass


class DisbursedLoansQuery(ReportQuery, PageQuery):
    pass


class ReportExportQuery(GeneralLedgerQuery, RiskQuery):
    format: ExportFormat


class ReportEmailInput(ReportExportQuery):
    recipient: EmailAddress


class LoanStatementEmailInput(ApiModel):
    format: ExportFormat
    recipient: EmailAddress
