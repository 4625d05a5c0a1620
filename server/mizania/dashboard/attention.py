"""Work that is waiting for the signed-in user."""

from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from mizania.auth.models import StaffUser
from mizania.auth.permissions import Permission, has_permission
from mizania.clients.models import Client
from mizania.core.actor import Actor
from mizania.core.scope import build_scope_filter
from mizania.dashboard.schemas import AttentionItem, AttentionKind, SetupItem, SetupStep
from mizania.institutions.lookup import get_institution
from mizania.institutions.models import Institution
from mizania.ledger.models import JournalEntry
from mizania.loans.models import Loan, LoanProduct, MatchState, Payment
from mizania.loans.position import LoanState

_KINDS_BY_LOAN_STATE = {
    LoanState.PENDING: AttentionKind.LOANS_TO_APPROVE,
    LoanState.APPROVED: AttentionKind.LOANS_TO_DISBURSE,
}


def list_attention_items(
    session: Session, actor: Actor, branch_id: UUID | None
) -> list[AttentionItem]:
    items = []
    if has_permission(actor, Permission.DECIDE_LOANS):
        items += _count_undisbursed_loans(session, actor, branch_id)
    if has_permission(actor, Permission.MANAGE_PAYMENTS):
        items += _count_unmatched_receipts(session, actor, branch_id)
    return items


def find_month_to_close(session: Session, actor: Actor) -> date | None:
    """Return last month if there are entries up to its end that are not locked."""
    if not has_permission(actor, Permission.MANAGE_FINANCE):
        return None
    this_month = actor.today.replace(day=1)
    closed_through = get_institution(session, actor).closed_through or date.min
    first_open_date = session.scalar(
        select(func.min(JournalEntry.date)).where(
            build_scope_filter(actor, JournalEntry), JournalEntry.date > closed_through
        )
    )
    is_due = first_open_date is not None and first_open_date < this_month
    return this_month - relativedelta(months=1) if is_due else None


def list_setup_items(session: Session, actor: Actor) -> list[SetupItem]:
    if not has_permission(actor, Permission.ADMINISTER):
        return []
    conditions = {
        SetupStep.LOAN_PRODUCT: exists().where(build_scope_filter(actor, LoanProduct)),
        SetupStep.SECOND_USER: exists().where(
            build_scope_filter(actor, StaffUser), StaffUser.id != actor.user_id
        ),
        SetupStep.PAYBILL: exists().where(
            Institution.id == actor.institution_id, Institution.paybill.is_not(None)
        ),
        SetupStep.FIRST_CLIENT: exists().where(build_scope_filter(actor, Client)),
    }
    results = session.execute(select(*conditions.values())).one()
    if all(results):
        return []
    return [SetupItem(step=step, done=done) for step, done in zip(conditions, results, strict=True)]


def _count_undisbursed_loans(
    session: Session, actor: Actor, branch_id: UUID | None
) -> list[AttentionItem]:
    rows = session.execute(
        select(Loan.state, func.count(), func.sum(Loan.principal))
        .where(
            build_scope_filter(actor, Loan, branch_id=branch_id),
            Loan.state.in_(_KINDS_BY_LOAN_STATE),
        )
        .group_by(Loan.state)
    )
    items = [
        AttentionItem(kind=_KINDS_BY_LOAN_STATE[state], count=count, amount=amount)
        for state, count, amount in rows
    ]
    return sorted(items, key=lambda item: list(AttentionKind).index(item.kind))


def _count_unmatched_receipts(
    session: Session, actor: Actor, branch_id: UUID | None
) -> list[AttentionItem]:
    count, amount = session.execute(
        select(func.count(), func.sum(Payment.amount)).where(
            build_scope_filter(actor, Payment, branch_id=branch_id),
            Payment.match_state == MatchState.UNMATCHED,
        )
    ).one()
    if not count:
        return []
    return [AttentionItem(kind=AttentionKind.UNMATCHED_RECEIPTS, count=count, amount=amount)]
