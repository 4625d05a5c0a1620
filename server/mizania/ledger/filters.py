"""Limits a query of dated records to the actor's scope and a `LedgerFilter`."""

from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from mizania.core.actor import Actor
from mizania.core.errors import ReversedDateRangeError
from mizania.core.models import BranchRecord
from mizania.core.scope import build_scope_filter
from mizania.ledger.schemas import LedgerFilter


def build_ledger_filter(
    actor: Actor,
    model: type[BranchRecord],
    date_column: SQLColumnExpression[date],
    query: LedgerFilter,
) -> ColumnElement[bool]:
    if query.from_date and query.to_date and query.to_date < query.from_date:
        raise ReversedDateRangeError(f"to {query.to_date} precedes from {query.from_date}")
    conditions = [build_scope_filter(actor, model, branch_id=query.branch_id)]
    if query.from_date:
        conditions.append(date_column >= query.from_date)
    if query.to_date:
        conditions.append(date_column <= query.to_date)
    return and_(*conditions)
