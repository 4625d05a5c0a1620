"""The rows of the audit log's CSV export, in words and local time."""

import calendar
import re
from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_snake

from mizania.audit.schemas import AuditEntry, AuditFieldChange, AuditValueKind
from mizania.core.exports.document import Cell, Column, Row

_TITLES = ("Time", "User", "Action", "Record", "Record ID", "Field", "Before", "After")
EXPORT_COLUMNS = [Column(title) for title in _TITLES]

_CHOICE_LABELS = {"true": "Yes", "false": "No", "mpesa": "M-PESA", "hr": "HR"}
_ENUM_VALUE = re.compile(r"[a-z_]+")


def build_export_rows(entry: AuditEntry, timezone: str) -> Iterator[Row]:
    zone = ZoneInfo(timezone)
    cells: list[Cell] = [
        entry.at.astimezone(zone),
        entry.user_name or "System",
        _convert_to_words(entry.action),
        entry.record_name,
        str(entry.entity_id),
    ]
    if not entry.changes:
        yield Row([*cells, None, None, None])
    for change in entry.changes:
        before = _format_value(change, change.old_value, zone)
        after = _format_value(change, change.new_value, zone)
        yield Row([*cells, _convert_to_words(change.field), before, after])


def _format_value(change: AuditFieldChange, value: str | None, zone: ZoneInfo) -> Cell:
    if value is None:
        return None
    match change.kind:
        case AuditValueKind.MONEY:
            return Decimal(value)
        case AuditValueKind.PERCENTAGE:
            return f"{Decimal(value).normalize():f}%"
        case AuditValueKind.INSTANT:
            return datetime.fromisoformat(value).astimezone(zone)
        case AuditValueKind.WEEKDAYS:
            return ", ".join(calendar.day_name[int(day) - 1] for day in value.split(","))
        # `reason` is a choice on a held receipt, and typed text on every other record.
        case AuditValueKind.CHOICE if change.field != "reason" and _ENUM_VALUE.fullmatch(value):
            return _CHOICE_LABELS.get(value) or _convert_to_words(value)
        case _:
            return value


def _convert_to_words(identifier: str) -> str:
    """Convert `loan.written_off` to `Loan written off`, and `creditLimit` to `Credit limit`."""
    return to_snake(identifier).replace(".", " ").replace("_", " ").capitalize()
