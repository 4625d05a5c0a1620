from typing import Annotated
from uuid import UUID

from fastapi import Query

from mizania.auth.dependencies import require_permission
from mizania.auth.permissions import Permission
from mizania.core.actor import Actor
from mizania.core.pagination import Page, PageQuery, ResultPage
from mizania.core.routing import DatabaseSession, create_router
from mizania.ledger import service
from mizania.ledger.models import Account, JournalEntry, JournalLine
from mizania.ledger.schemas import (
    AccountActivity,
    AccountLine,
    AccountSummary,
    JournalEntryDetail,
    JournalEntryQuery,
    JournalEntrySummary,
    LedgerFilter,
    LedgerPageQuery,
)

router = create_router("ledger")

# A statement line opens its entries, so whoever reads reports may read the journal.
LedgerReader = Annotated[
    Actor, require_permission(Permission.MANAGE_FINANCE, Permission.VIEW_REPORTS)
]


@router.get("/accounts", response_model=Page[AccountSummary])
def list_accounts(
    session: DatabaseSession, actor: LedgerReader, query: Annotated[PageQuery, Query()]
) -> ResultPage[Account]:
    return service.list_accounts(session, actor, query=query)


@router.get("/accounts/{account_id}")
def get_account_activity(
    session: DatabaseSession,
    actor: LedgerReader,
    account_id: UUID,
    query: Annotated[LedgerFilter, Query()],
) -> AccountActivity:
    return service.get_account_activity(session, actor, account_id=account_id, query=query)


@router.get("/accounts/{account_id}/lines", response_model=Page[AccountLine])
def list_account_lines(
    session: DatabaseSession,
    actor: LedgerReader,
    account_id: UUID,
    query: Annotated[LedgerPageQuery, Query()],
) -> ResultPage[JournalLine]:
    return service.list_account_lines(session, actor, account_id=account_id, query=query)


@router.get("/journal-entries", response_model=Page[JournalEntrySummary])
def list_journal_entries(
    session: DatabaseSession, actor: LedgerReader, query: Annotated[JournalEntryQuery, Query()]
) -> ResultPage[JournalEntry]:
    return service.list_entries(session, actor, query=query)


@router.get("/journal-entries/{entry_id}")
def get_journal_entry(
    session: DatabaseSession, actor: LedgerReader, entry_id: UUID
) -> JournalEntryDetail:
    return service.get_entry_detail(session, actor, entry_id=entry_id)
