"""What every report document has in common."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.exports.document import Cell, Document, Table, format_date
from mizania.institutions.lookup import get_institution
from mizania.ledger.models import CashAccount
from mizania.reports.scope import ReportScope

METHOD_LABELS = {CashAccount.CASH: "Cash", CashAccount.BANK: "Bank", CashAccount.MPESA: "M-PESA"}

CASH_BASIS = (
    "Prepared from the journal. Interest and penalties are income when received, and fees when "
    "the loan is disbursed. Loans are shown at unpaid principal, with no provision for losses; "
    "a loss is an expense when the loan is written off."
)


@dataclass(frozen=True, kw_only=True)
class ReportContent:
    title: str
    details: Mapping[str, Cell]
    tables: Sequence[Table]
    basis: str
    figures: Mapping[str, Cell] = field(default_factory=dict)
    is_landscape: bool = False


def build_document(session: Session, actor: Actor, content: ReportContent) -> Document:
    institution = get_institution(session, actor)
    return Document(
        institution_name=institution.name,
        title=content.title,
        details={**content.details, "Currency": institution.currency},
        figures=content.figures,
        tables=content.tables,
        basis=content.basis,
        is_landscape=content.is_landscape,
        generated_at=get_now().astimezone(ZoneInfo(actor.timezone)),
    )


def describe_period(scope: ReportScope) -> dict[str, Cell]:
    return {"Period": format_period(scope.start, scope.end), "Branch": _describe_branch(scope)}


def describe_date(scope: ReportScope, day: date) -> dict[str, Cell]:
    return {"As at": day, "Branch": _describe_branch(scope)}


def describe_books(scope: ReportScope) -> dict[str, Cell]:
    return {"Books": "Closed" if scope.is_closed else "Open: figures may change"}


def format_period(start: date, end: date) -> str:
    return f"{format_date(start)} to {format_date(end)}"


def _describe_branch(scope: ReportScope) -> str:
    return scope.branch_name or "All branches"
