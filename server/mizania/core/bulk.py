"""Writes any number of rows with one statement, whose one parameter is a JSON array.

`executemany` converts each value in Python and runs one statement for each row, which takes
several times longer.
"""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnDefault,
    TableValuedAlias,
    Text,
    cast,
    func,
    inspect,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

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
    parsed_rows = _parse_rows(model, complete_rows)
    return insert(model).from_select(list(complete_rows[0]), select(parsed_rows))


def update_rows(session: Session, model: type[Base], rows: Sequence[Row]) -> None:
    """Update the table, and the session's records of it, by the primary key in each row.

    All `rows` must have the same keys.
    """
    if not rows:
        return
    key_columns = inspect(model).primary_key
    key_names = [column.name for column in key_columns]
    value_names = [name for name in rows[0] if name not in key_names]
    parsed_rows = _parse_rows(model, rows)
    session.connection().execute(
        update(model)
        .where(*(column == parsed_rows.c[column.name] for column in key_columns))
        .values({name: parsed_rows.c[name] for name in value_names})
    )
    for row in rows:
        identity = session.identity_key(model, tuple(row[name] for name in key_names))
        if record := session.identity_map.get(identity):
            for name in value_names:
                set_committed_value(record, name, row[name])


def _parse_rows(model: type[Base], rows: Sequence[Row]) -> TableValuedAlias:
    """PostgreSQL converts each JSON value to the type of its column in the model's table."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    json_rows = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_populate_recordset(row_type, json_rows).table_valued(*rows[0])


def _evaluate_defaults(defaults: Mapping[str, ColumnDefault]) -> Row:
    # SQLAlchemy wraps a default function in one that takes an execution context.
    return {
        name: item.arg(None) if item.is_callable else item.arg for name, item in defaults.items()
    }
