"""Notes of contact with a borrower, each with an optional promise to pay."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mizania.audit.recording import create_record
from mizania.auth.models import StaffUser
from mizania.clients.models import Client
from mizania.collections.errors import MissingPromiseDateError, PastPromiseDateError
from mizania.collections.models import FollowUp
from mizania.collections.promises import build_promise_status
from mizania.collections.schemas.follow_ups import FollowUpInput, FollowUpQuery, FollowUpSummary
from mizania.core.actor import Actor
from mizania.core.clock import get_now, to_local_date
from mizania.core.database import raise_on_duplicate
from mizania.core.errors import ConflictError
from mizania.core.models import generate_id
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import build_scope_filter, get_in_scope, select_in_scope
from mizania.loans.models import Loan


def create_follow_up(session: Session, actor: Actor, *, values: FollowUpInput) -> FollowUpSummary:
    """Store a follow-up. Repeating `values.id` for the same loan returns the stored one."""
    loan = get_in_scope(session, actor, Loan, values.loan_id)
    follow_up_id = values.id or generate_id()
    stored = session.scalar(
        select_in_scope(actor, FollowUp).where(
            FollowUp.id == follow_up_id, FollowUp.loan_id == loan.id
        )
    )
    if stored is None:
        follow_up = _build_follow_up(actor, loan, follow_up_id, values)
        with raise_on_duplicate(ConflictError(f"id {follow_up_id} is in use")):
            create_record(session, actor, follow_up, action="follow_up.created")
    return load_follow_up_summaries(session, actor, [follow_up_id])[follow_up_id]


def list_follow_ups(
    session: Session, actor: Actor, *, query: FollowUpQuery
) -> ResultPage[FollowUpSummary]:
    statement = select(FollowUp.id).where(build_scope_filter(actor, FollowUp))
    if query.loan_id:
        loan = get_in_scope(session, actor, Loan, query.loan_id)
        statement = statement.where(FollowUp.loan_id == loan.id)
    if query.client_id:
        client = get_in_scope(session, actor, Client, query.client_id)
        statement = statement.join(Loan).where(Loan.client_id == client.id)
    page = fetch_page(
        session, statement, query, order_by=[FollowUp.created_at, FollowUp.id], descending=True
    )
    summaries = load_follow_up_summaries(session, actor, page.items)
    return page.convert_items(lambda follow_up_id: summaries[follow_up_id])


def load_follow_up_summaries(
    session: Session, actor: Actor, follow_up_ids: Sequence[UUID]
) -> dict[UUID, FollowUpSummary]:
    rows = session.execute(
        select(
            FollowUp.__table__,
            Loan.account_no,
            StaffUser.name.label("user_name"),
            build_promise_status(actor.today).label("promise_status"),
        )
        .join(Loan, Loan.id == FollowUp.loan_id)
        .join(StaffUser, StaffUser.id == FollowUp.user_id)
        .where(FollowUp.id.in_(follow_up_ids))
    )
    return {row.id: FollowUpSummary.model_validate(row) for row in rows}


def _build_follow_up(
    actor: Actor, loan: Loan, follow_up_id: UUID, values: FollowUpInput
) -> FollowUp:
    # A draft keeps the time at which it was written, unless the phone's clock is ahead.
    now = get_now()
    created_at = min(values.created_at or now, now)
    created_on = to_local_date(created_at, actor.timezone)
    if values.promise_amount and not values.promise_date:
        raise MissingPromiseDateError("promiseAmount requires promiseDate")
    if values.promise_date and values.promise_date < created_on:
        raise PastPromiseDateError(f"promiseDate {values.promise_date} is before {created_on}")
    return FollowUp(
        id=follow_up_id,
        institution_id=loan.institution_id,
        branch_id=loan.branch_id,
        loan_id=loan.id,
        user_id=actor.user_id,
        note=values.note,
        promise_date=values.promise_date,
        promise_amount=values.promise_amount,
        created_at=created_at,
    )
