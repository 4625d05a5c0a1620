"""Limits a query of dated records to the actor's scope and a `LedgerFilter`."""

from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from mizania.core.actor import Actor
from mizania.core.clock import check_date_range
from mizania.core.models import BranchRecord
from mizania.core.scope import build_scope_filter
from mizania.ledger.schemas import LedgerFilter


def build_ledger_filter(
    actor: Actor,
    model: type[BranchRecord],
    date_column: SQLColumnExpression[date],
    query: LedgerFilter,
) -> ColumnElement[bool]:
    check_date_range(query.from_date, query.to_date)
    conditions = [build_scope_filter(actor, model, branch_id=query.branch_id)]
    if query.from_date:
        conditions.append(date_column >= query.from_date)
    if query.to_date:
        conditions.append(date_column <= query.to_date)
    return and_(*conditions)
