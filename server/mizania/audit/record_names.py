"""The names by which people know records of any domain.

Tables are looked up in the metadata, because this domain cannot import the ones above it.
"""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, Text, any_, bindparam, cast, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session
from sqlalchemy.types import Uuid

from mizania.core.models import Base

_NAME_COLUMNS_BY_TABLE = {
    "branches": "name",
    "clients": "full_name",
    "documents": "name",
    "employees": "name",
    "expense_categories": "name",
    "expenses": "payee",
    "files": "name",
    "imports": "file_name",
    "institutions": "name",
    "investors": "name",
    "loan_products": "name",
    "loans": "account_no",
    "manual_entries": "description",
    "other_incomes": "description",
    "payments": "receipt_no",
    "payroll_runs": "month",
    "sms_templates": "name",
    "staff_users": "name",
    "statement_rows": "receipt_no",
    "tickets": "subject",
}

# Rows with no name of their own take that of the row which this foreign key refers to.
_PARENT_COLUMNS_BY_TABLE = {
    "attendance": "employee_id",
    "credit_withdrawals": "loan_id",
    "follow_ups": "loan_id",
    "investor_transactions": "investor_id",
    "opening_balances": "branch_id",
    "payslips": "employee_id",
    "sms_messages": "client_id",
    "ticket_replies": "ticket_id",
    "waivers": "loan_id",
}


def fetch_record_names(session: Session, record_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return names by id in one query. `record_ids` must come from the caller's own audit log."""
    rows = session.execute(_build_names_statement(), {"ids": list(record_ids)})
    return {row.id: row.name for row in rows}


@cache
def _build_names_statement() -> Executable:
    return union_all(*map(_select_names, [*_NAME_COLUMNS_BY_TABLE, *_PARENT_COLUMNS_BY_TABLE]))


def _select_names(table_name: str) -> Select[UUID, str]:
    table = named_table = Base.metadata.tables[table_name]
    statement = select(table.c.id).where(table.c.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    if parent_column := _PARENT_COLUMNS_BY_TABLE.get(table_name):
        (foreign_key,) = table.c[parent_column].foreign_keys
        named_table = foreign_key.column.table
        statement = statement.join(named_table, foreign_key.column == foreign_key.parent)
    name_column = named_table.c[_NAME_COLUMNS_BY_TABLE[named_table.name]]
    return statement.add_columns(cast(name_column, Text).label("name"))
