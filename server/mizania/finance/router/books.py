from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Path, Query, Request

from mizania.auth.dependencies import Accountant, Administrator
from mizania.core.routing import DatabaseSession, create_router
from mizania.finance import manual_entries, months
from mizania.finance.book_check import check_books
from mizania.finance.models import (
    ManualEntry,
)
from mizania.finance.schemas.books import (
    AccountingMonths,
    BookCheckReport,
    ManualEntryInput,
    ManualEntrySummary,
    OperatingResultSummary,
)
from mizania.finance.schemas.common import CorrectionInput
from mizania.ledger import balances
from mizania.ledger.schemas import LedgerFilter

router = create_router("finance")

MonthPath = Annotated[str, Path(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")]


@router.post("/manual-entries", response_model=ManualEntrySummary, status_code=201)
def record_manual_entry(
    session: DatabaseSession, actor: Accountant, body: ManualEntryInput
) -> ManualEntry:
    return manual_entries.record_manual_entry(session, actor, values=body)


@router.post("/manual-entries/{manual_entry_id}/void", response_model=ManualEntrySummary)
def void_manual_entry(
    session: DatabaseSession, actor: Accountant, manual_entry_id: UUID, body: CorrectionInput
) -> ManualEntry:
    return manual_entries.void_manual_entry(
        session, actor, manual_entry_id=manual_entry_id, reason=body.reason
    )


@router.get("/books/operating-result", response_model=OperatingResultSummary)
def get_operating_result(
    session: DatabaseSession, actor: Accountant, query: Annotated[LedgerFilter, Query()]
) -> balances.OperatingResult:
    return balances.get_operating_result(session, actor, query=query)


@router.get("/books/months")
def list_accounting_months(session: DatabaseSession, actor: Accountant) -> AccountingMonths:
    return months.list_months(session, actor)


@router.post("/books/months/{month}/close")
def close_month(session: DatabaseSession, actor: Accountant, month: MonthPath) -> AccountingMonths:
    return months.close_month(session, actor, month=_parse_month(month))


@router.post("/books/months/{month}/reopen")
def reopen_month(
    session: DatabaseSession, actor: Administrator, month: MonthPath, body: CorrectionInput
) -> AccountingMonths:
    return months.reopen_month(session, actor, month=_parse_month(month), reason=body.reason)


@router.get("/books/check")
def run_book_check(request: Request, actor: Accountant) -> BookCheckReport:
    return check_books(request.app.state.engine, actor)


def _parse_month(month: str) -> date:
    return date.fromisoformat(f"{month}-01")
