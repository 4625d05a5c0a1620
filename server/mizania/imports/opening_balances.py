"""Opening Cash, Bank and M-PESA balances, and the overview of moving in."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.models import InstitutionRecord
from mizania.core.money import sum_amounts
from mizania.core.scope import build_scope_filter, select_in_scope
from mizania.imports.cutover import check_cutover_date, find_cutover_date
from mizania.imports.models import Import, ImportKind, OpeningCashBalance
from mizania.imports.runs import lock_imports
from mizania.imports.schemas.overview import (
    BranchOpeningBalance,
    ImportOverview,
    OpeningBalanceDetail,
    OpeningBalanceInput,
)
from mizania.institutions.lookup import get_branch
from mizania.institutions.models import Branch
from mizania.ledger.models import AccountKey, EntryKind
from mizania.ledger.periods import get_open_period
from mizania.ledger.posting import NewEntry, post_entries
from mizania.loans.models import LoanProduct


def set_opening_balance(
    session: Session, actor: Actor, *, branch_id: UUID, values: OpeningBalanceInput
) -> OpeningCashBalance:
    """A correction cancels the earlier entry and posts a new one."""
    branch = get_branch(session, actor, branch_id)
    lock_imports(session, actor)
    balance = session.scalar(select_in_scope(actor, OpeningCashBalance, branch_id=branch_id))
    if balance and all(getattr(balance, name) == value for name, value in values):
        return balance
    period = get_open_period(session, actor)
    check_cutover_date(period, values.date, field="date")
    entries = []
    if balance:
        entries.append(_build_entry(balance, branch, sign=-1))
        update_record(session, actor, balance, dict(values), action="opening_balance.updated")
    else:
        balance = OpeningCashBalance(
            institution_id=actor.institution_id, branch_id=branch_id, **dict(values)
        )
        create_record(session, actor, balance, action="opening_balance.recorded")
    post_entries(session, actor, period, [*entries, _build_entry(balance, branch, sign=1)])
    return balance


def get_overview(session: Session, actor: Actor) -> ImportOverview:
    balances = {
        balance.branch_id: OpeningBalanceDetail.model_validate(balance)
        for balance in session.scalars(select_in_scope(actor, OpeningCashBalance))
    }
    branches = session.scalars(select_in_scope(actor, Branch).order_by(Branch.created_at))
    imported_loan_count = session.scalar(
        select(func.sum(Import.accepted_count)).where(
            build_scope_filter(actor, Import), Import.kind == ImportKind.LOANS
        )
    )
    return ImportOverview(
        product_count=_count_records(session, actor, LoanProduct),
        client_count=_count_records(session, actor, Client),
        imported_loan_count=imported_loan_count or 0,
        cutover_date=find_cutover_date(session, actor),
        opening_total=sum_amounts(item.total for item in balances.values()) if balances else None,
        branches=[
            BranchOpeningBalance(
                branch_id=branch.id, branch_name=branch.name, balance=balances.get(branch.id)
            )
            for branch in branches
        ],
    )


def _count_records(session: Session, actor: Actor, model: type[InstitutionRecord]) -> int:
    return session.scalars(select(func.count()).where(build_scope_filter(actor, model))).one()


def _build_entry(balance: OpeningCashBalance, branch: Branch, *, sign: int) -> NewEntry:
    return NewEntry(
        branch_id=branch.id,
        event_date=balance.date,
        kind=EntryKind.OPENING_BALANCE,
        source_id=balance.id,
        description=branch.name,
        debits={
            AccountKey.CASH: sign * balance.cash,
            AccountKey.BANK: sign * balance.bank,
            AccountKey.MPESA: sign * balance.mpesa,
        },
        credits={AccountKey.OPENING_EQUITY: sign * balance.total},
    )
