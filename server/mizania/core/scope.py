"""The one place that limits queries to an actor's institution and branch."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import Session

from mizania.core.actor import Actor
from mizania.core.errors import NotFoundError
from mizania.core.models import BranchRecord, InstitutionRecord

RecordT = TypeVar("RecordT", bound=InstitutionRecord)


def build_scope_filter(
    actor: Actor, model: type[InstitutionRecord], *, branch_id: UUID | None = None
) -> ColumnElement[bool]:
    """Match the rows of `model` that `actor` may access, narrowed to `branch_id` if given."""
    conditions = [model.institution_id == actor.institution_id]
    if issubclass(model, BranchRecord):
        conditions += [model.branch_id == limit for limit in (actor.branch_id, branch_id) if limit]
    return and_(*conditions)


def select_in_scope(
    actor: Actor, model: type[RecordT], *, branch_id: UUID | None = None
) -> Select[RecordT]:
    return select(model).where(build_scope_filter(actor, model, branch_id=branch_id))


def get_in_scope(session: Session, actor: Actor, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record. One outside the actor's scope is reported like a missing one."""
    return _fetch_record(session, select_in_scope(actor, model), model, record_id)


def lock_in_scope(session: Session, actor: Actor, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return the record, freshly read and locked against other writers until commit."""
    return _fetch_record(session, lock_rows(select_in_scope(actor, model), model), model, record_id)


def lock_all_in_scope(
    session: Session, actor: Actor, model: type[RecordT], record_ids: Collection[UUID]
) -> dict[UUID, RecordT]:
    """Return the records by id. They are locked in id order, which prevents deadlocks."""
    statement = select_in_scope(actor, model).where(model.id.in_(record_ids)).order_by(model.id)
    records = {record.id: record for record in session.scalars(lock_rows(statement, model))}
    if missing_ids := set(record_ids) - records.keys():
        raise NotFoundError(f"{model.__name__} {min(missing_ids)} does not exist")
    return records


def lock_rows(statement: Select[RecordT], model: type[RecordT]) -> Select[RecordT]:
    """Add FOR NO KEY UPDATE, which does not block inserts of rows that reference these."""
    return statement.with_for_update(of=model, key_share=True).execution_options(
        populate_existing=True
    )


def _fetch_record(
    session: Session, statement: Select[RecordT], model: type[RecordT], record_id: UUID
) -> RecordT:
    record = session.scalar(statement.where(model.id == record_id))
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record
