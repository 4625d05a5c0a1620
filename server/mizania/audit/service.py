"""Reads the audit log, newest first."""

from collections.abc import Iterator
from datetime import timedelta
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_snake
from sqlalchemy import Select
from sqlalchemy.orm import Session

from mizania.audit.descriptions import describe_logs
from mizania.audit.models import AuditLog
from mizania.audit.schemas import AuditEntry, AuditFilter, AuditQuery
from mizania.core.actor import Actor
from mizania.core.clock import get_start_of_day
from mizania.core.errors import ReversedDateRangeError
from mizania.core.exports.document import Cell, Column, Row, Table
from mizania.core.pagination import ResultPage, fetch_page
from mizania.core.scope import select_in_scope

EXPORT_BATCH_SIZE = 1000

_EXPORT_TITLES = ("Time", "User", "Action", "Record", "Record ID", "Field", "Before", "After")


def list_audit_entries(session: Session, actor: Actor, query: AuditQuery) -> ResultPage[AuditEntry]:
    page = fetch_page(
        session,
        _select_logs(actor, query),
        query,
        order_by=[AuditLog.created_at, AuditLog.id],
        descending=True,
    )
    return ResultPage(describe_logs(session, page.items), page.next_cursor)


def build_audit_table(session: Session, actor: Actor, filters: AuditFilter) -> Table:
    """Return one row for each changed field."""
    statement = _select_logs(actor, filters).order_by(
        AuditLog.created_at.desc(), AuditLog.id.desc()
    )
    batches = session.scalars(statement.execution_options(yield_per=EXPORT_BATCH_SIZE)).partitions()
    rows = (
        row
        for logs in batches
        for entry in describe_logs(session, logs)
        for row in _build_rows(entry, actor.timezone)
    )
    return Table([Column(title) for title in _EXPORT_TITLES], rows)


def _select_logs(actor: Actor, filters: AuditFilter) -> Select[AuditLog]:
    if filters.from_date and filters.to_date and filters.from_date > filters.to_date:
        raise ReversedDateRangeError(f"from {filters.from_date} is after to {filters.to_date}")
    equalities = filters.model_dump(include={"user_id", "entity", "entity_id"}, exclude_none=True)
    statement = select_in_scope(actor, AuditLog).filter_by(**equalities)
    if filters.from_date:
        start = get_start_of_day(filters.from_date, actor.timezone)
        statement = statement.where(AuditLog.created_at >= start)
    if filters.to_date:
        end = get_start_of_day(filters.to_date + timedelta(days=1), actor.timezone)
        statement = statement.where(AuditLog.created_at < end)
    return statement


def _build_rows(entry: AuditEntry, timezone: str) -> Iterator[Row]:
    cells: list[Cell] = [
        entry.at.astimezone(ZoneInfo(timezone)),
        entry.user_name or "System",
        _convert_to_words(entry.action),
        entry.record_name,
        str(entry.entity_id),
    ]
    if not entry.changes:
        yield Row([*cells, None, None, None])
    for change in entry.changes:
        yield Row([*cells, _convert_to_words(change.field), change.old_value, change.new_value])


def _convert_to_words(identifier: str) -> str:
    """Convert `loan.written_off` to `Loan written off`, and `creditLimit` to `Credit limit`."""
    return to_snake(identifier).replace(".", " ").replace("_", " ").capitalize()
