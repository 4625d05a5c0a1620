"""Reads the audit log, newest first."""

from datetime import timedelta
from functools import partial

from sqlalchemy import Select
from sqlalchemy.orm import Session

from mizania.audit.descriptions import describe_logs
from mizania.audit.export_rows import EXPORT_COLUMNS, build_export_rows
from mizania.audit.models import AuditLog
from mizania.audit.schemas import AuditEntry, AuditFilter, AuditQuery
from mizania.core.actor import Actor
from mizania.core.clock import check_date_range, get_start_of_day
from mizania.core.exports.document import Table
from mizania.core.pagination import PageQuery, ResultPage, fetch_page, iterate_pages
from mizania.core.scope import select_in_scope

EXPORT_BATCH_SIZE = 1000


def list_audit_entries(session: Session, actor: Actor, query: AuditQuery) -> ResultPage[AuditEntry]:
    return _fetch_entries(_select_logs(actor, query), session, query)


def build_audit_table(session: Session, actor: Actor, filters: AuditFilter) -> Table:
    """Return one row for each changed field."""
    fetch = partial(_fetch_entries, _select_logs(actor, filters))
    entries = iterate_pages(session.get_bind(), fetch, page_size=EXPORT_BATCH_SIZE)
    rows = (row for entry in entries for row in build_export_rows(entry, actor.timezone))
    return Table(EXPORT_COLUMNS, rows)


def _fetch_entries(
    statement: Select[AuditLog], session: Session, query: PageQuery
) -> ResultPage[AuditEntry]:
    order_by = [AuditLog.created_at, AuditLog.id]
    page = fetch_page(session, statement, query, order_by=order_by, descending=True)
    return ResultPage(describe_logs(session, page.items), page.next_cursor)


def _select_logs(actor: Actor, filters: AuditFilter) -> Select[AuditLog]:
    check_date_range(filters.from_date, filters.to_date)
    equalities = filters.model_dump(include={"user_id", "entity", "entity_id"}, exclude_none=True)
    statement = select_in_scope(actor, AuditLog).filter_by(**equalities)
    if filters.from_date:
        start = get_start_of_day(filters.from_date, actor.timezone)
        statement = statement.where(AuditLog.created_at >= start)
    if filters.to_date:
        end = get_start_of_day(filters.to_date + timedelta(days=1), actor.timezone)
        statement = statement.where(AuditLog.created_at < end)
    return statement
