"""Changes to records, each written together with its audit log row.

An action is `<entity>.<past participle>`, such as `loan.approved`. A column declared with
`info=NOT_AUDITED` (a secret or a derived value) is never copied to the log.
"""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from mizania.audit.models import AuditLog
from mizania.core.actor import Actor
from mizania.core.bulk import insert_rows
from mizania.core.models import Record

NOT_AUDITED = {"audited": False}

_BOOKKEEPING_COLUMNS = {"id", "institution_id", "created_at"}

# Column names are few, and a bulk change converts each of them for every row.
_convert_to_camel = cache(to_camel)

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True, slots=True)
class Change:
    action: str
    entity_id: UUID
    old_values: Mapping[str, object] = field(default_factory=dict)
    new_values: Mapping[str, object] = field(default_factory=dict)


def create_record(session: Session, actor: Actor, record: RecordT, *, action: str) -> RecordT:
    create_records(session, actor, [record], action=action)
    return record


def create_records(
    session: Session, actor: Actor, records: Sequence[Record], *, action: str
) -> None:
    session.add_all(records)
    session.flush()
    changes = [Change(action, record.id, new_values=_read_values(record)) for record in records]
    log_changes(session, actor, changes)


def update_record(
    session: Session,
    actor: Actor,
    record: Record,
    values: Mapping[str, object],
    *,
    action: str,
    reason: str | None = None,
) -> None:
    """Assign `values` to the attributes of `record`, and log those that differ."""
    changed_names = [name for name, value in values.items() if getattr(record, name) != value]
    if not changed_names:
        return
    audited_names = _filter_audited_names(record, changed_names)
    old_values = {name: getattr(record, name) for name in audited_names}
    new_values = {name: values[name] for name in audited_names}
    if reason:
        new_values["reason"] = reason
    for name in changed_names:
        setattr(record, name, values[name])
    session.flush()
    log_changes(session, actor, [Change(action, record.id, old_values, new_values)])


def delete_record(session: Session, actor: Actor, record: Record, *, action: str) -> None:
    log_changes(session, actor, [Change(action, record.id, old_values=_read_values(record))])
    session.delete(record)
    session.flush()


def log_changes(session: Session, actor: Actor, changes: Iterable[Change]) -> None:
    """Log changes that the caller made itself, such as those of a bulk statement."""
    rows = [
        {
            "institution_id": actor.institution_id,
            "user_id": actor.user_id,
            "action": change.action,
            "entity": change.action.partition(".")[0],
            "entity_id": change.entity_id,
            "old_values": _convert_to_json(change.old_values),
            "new_values": _convert_to_json(change.new_values),
        }
        for change in changes
    ]
    insert_rows(session, AuditLog, rows)


def _read_values(record: Record) -> dict[str, object]:
    names = _filter_audited_names(record, record.__table__.columns.keys())
    return {name: value for name in names if (value := getattr(record, name)) not in (None, "")}


def _filter_audited_names(record: Record, names: Iterable[str]) -> list[str]:
    columns = record.__table__.columns
    return [
        name
        for name in names
        if name not in _BOOKKEEPING_COLUMNS and columns[name].info.get("audited", True)
    ]


def _convert_to_json(values: Mapping[str, object]) -> dict[str, Any]:
    return {_convert_to_camel(name): to_jsonable_python(value) for name, value in values.items()}
