"""The steps that every kind of `PostedRecord` shares: posting it and voiding it."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from mizania.audit.recording import create_record, update_record
from mizania.core.actor import Actor
from mizania.core.clock import get_now
from mizania.core.scope import lock_in_scope
from mizania.finance.errors import AlreadyVoidedError
from mizania.finance.models import PostedRecord
from mizania.institutions.lookup import get_branch
from mizania.ledger.models import EntryKind
from mizania.ledger.periods import OpenPeriod, get_open_period
from mizania.ledger.posting import AccountReference, NewEntry, cancel_entries

PostedRecordT = TypeVar("PostedRecordT", bound=PostedRecord)


def store_record(
    session: Session, actor: Actor, record: PostedRecord, *, action: str
) -> OpenPeriod:
    """Check the branch and date of `record`, insert it, and return the period to post it in."""
    get_branch(session, actor, record.branch_id)
    period = get_open_period(session, actor)
    period.check_date(record.date, field="date")
    record.institution_id = actor.institution_id
    record.created_by = actor.user_id
    create_record(session, actor, record, action=action)
    return period


def build_entry(
    record: PostedRecord,
    kind: EntryKind,
    description: str,
    *,
    debit: AccountReference,
    credit: AccountReference,
    branch_id: UUID | None = None,
) -> NewEntry:
    """Return a two-line entry for the amount of `record`, in its own branch by default."""
    return NewEntry(
        branch_id=branch_id or record.branch_id,
        event_date=record.date,
        kind=kind,
        source_id=record.id,
        description=description,
        debits={debit: record.amount},
        credits={credit: record.amount},
    )


def void_record(
    session: Session,
    actor: Actor,
    model: type[PostedRecordT],
    record_id: UUID,
    *,
    reason: str,
    action: str,
) -> PostedRecordT:
    record = lock_in_scope(session, actor, model, record_id)
    if record.voided_at:
        raise AlreadyVoidedError(f"{model.__name__} {record_id} was voided at {record.voided_at}")
    period = get_open_period(session, actor)
    values = {"voided_at": get_now(), "void_reason": reason}
    update_record(session, actor, record, values, action=action)
    cancel_entries(session, actor, period, record.id)
    return record
