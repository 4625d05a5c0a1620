"""Turns stored audit rows into entries that people can read: names in place of ids."""

import re
from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Boolean, Column, Date, DateTime, Enum, Numeric
from sqlalchemy.orm import Session

from mizania.audit.models import AuditLog
from mizania.audit.record_names import fetch_record_names
from mizania.audit.schemas import AuditEntry, AuditFieldChange, AuditValueKind
from mizania.core.models import Base

# A record's id, alone or in a stored file's path.
_REFERENCE = re.compile(r"(?:/files/)?(?P<id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
# Other fields hold what users typed, and an id there may belong to another institution.
_REFERENCE_FIELD_SUFFIXES = ("Id", "By", "Path")

_KINDS_BY_COLUMN_TYPE = {
    Boolean: AuditValueKind.CHOICE,
    Enum: AuditValueKind.CHOICE,
    Date: AuditValueKind.DATE,
    DateTime: AuditValueKind.INSTANT,
    Numeric: AuditValueKind.MONEY,
}
_KINDS_BY_COLUMN_NAME = {
    "absent_days": AuditValueKind.TEXT,
    "carried_absent_days": AuditValueKind.TEXT,
    "country": AuditValueKind.CHOICE,
    "month": AuditValueKind.MONTH,
    "payer_phone": AuditValueKind.PHONE,
    "phone": AuditValueKind.PHONE,
    "working_weekdays": AuditValueKind.WEEKDAYS,
    # A payroll run's name is its month.
    "payroll_run_id": AuditValueKind.MONTH,
    "run_id": AuditValueKind.MONTH,
}


def describe_logs(session: Session, logs: Sequence[AuditLog]) -> list[AuditEntry]:
    names = fetch_record_names(session, {id_ for log in logs for id_ in _list_record_ids(log)})
    return [_describe_log(log, names) for log in logs]


def _describe_log(log: AuditLog, names: Mapping[UUID, str]) -> AuditEntry:
    values = log.old_values | log.new_values
    return AuditEntry(
        id=log.id,
        at=log.at,
        user_id=log.user_id,
        user_name=names[log.user_id] if log.user_id else None,
        action=log.action,
        entity=log.entity,
        entity_id=log.entity_id,
        # A deleted record's name survives only in its logged values.
        record_name=names.get(log.entity_id, values.get("name")),
        changes=[
            change
            for field in sorted(values)
            if (change := _describe_change(log, field, names)).old_value or change.new_value
        ],
    )


def _describe_change(log: AuditLog, field: str, names: Mapping[UUID, str]) -> AuditFieldChange:
    return AuditFieldChange(
        field=field,
        kind=_get_kinds_by_field().get(field, AuditValueKind.TEXT),
        old_value=_describe_value(field, log.old_values.get(field), names),
        new_value=_describe_value(field, log.new_values.get(field), names),
    )


def _describe_value(field: str, value: object, names: Mapping[UUID, str]) -> str | None:
    if value is None or value == "":
        return None
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, list):
        return ", ".join(map(str, value))
    if isinstance(value, dict):
        return ", ".join(f"{key}: {item}" for key, item in value.items())
    if record_id := _parse_reference(field, value):
        return names.get(record_id)
    return str(value)


def _list_record_ids(log: AuditLog) -> list[UUID]:
    items = [*log.old_values.items(), *log.new_values.items()]
    references = [_parse_reference(field, value) for field, value in items]
    return list(filter(None, [log.entity_id, log.user_id, *references]))


def _parse_reference(field: str, value: object) -> UUID | None:
    match = field.endswith(_REFERENCE_FIELD_SUFFIXES) and _REFERENCE.fullmatch(str(value))
    return UUID(match["id"]) if match else None


@cache
def _get_kinds_by_field() -> dict[str, AuditValueKind]:
    return {
        to_camel(column.name): kind
        for table in Base.metadata.tables.values()
        for column in table.columns
        if (kind := _get_column_kind(column))
    }


def _get_column_kind(column: Column[Any]) -> AuditValueKind | None:
    if "pct" in column.name.split("_"):
        return AuditValueKind.PERCENTAGE
    return _KINDS_BY_COLUMN_NAME.get(column.name) or _KINDS_BY_COLUMN_TYPE.get(type(column.type))
