"""Inserts any number of rows with one statement, whose one parameter is a JSON array.

`executemany` converts each value in Python and runs one statement for each row, which takes
several times longer.
"""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnDefault, Text, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from mizania.core.models import Base

Row = Mapping[str, object]


def insert_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    if rows:
        session.connection().execute(build_bulk_insert(model, rows))


def build_bulk_insert(model: type[Base], rows: Sequence[Row]) -> Insert:
    """`rows` is not empty, and all have the same keys. Other columns take the model's default."""
    defaults = {
        column.name: column.default
        for column in model.__table__.columns
        if isinstance(column.default, ColumnDefault) and column.name not in rows[0]
    }
    complete_rows = [{**_evaluate_defaults(defaults), **row} for row in rows]
    column_names = list(complete_rows[0])
    # PostgreSQL converts each JSON value to the type of its column in this table.
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    json_rows = cast(literal(to_json(complete_rows).decode(), Text), JSON)
    parsed_rows = func.json_populate_recordset(row_type, json_rows).table_valued(*column_names)
    return insert(model).from_select(column_names, select(parsed_rows))


def _evaluate_defaults(defaults: Mapping[str, ColumnDefault]) -> Row:
    # SQLAlchemy wraps a default function in one that takes an execution context.
    return {
        name: item.arg(None) if item.is_callable else item.arg for name, item in defaults.items()
    }
