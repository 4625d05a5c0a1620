"""All of an institution's records as a ZIP archive, with one CSV file for each table."""

from codecs import BOM_UTF8
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from psycopg import Connection as PsycopgConnection
from psycopg.sql import SQL, Composable, Composed, Identifier, Literal
from sqlalchemy import Column, Engine, LargeBinary, Table, Text

from mizania.core.actor import Actor
from mizania.core.models import Base

# Credentials, mail that can hold a reset code, and the bookkeeping of jobs.
_EXCLUDED_TABLES = frozenset(
    {
        "applied_drafts",
        "latest_reminders",
        "outbox_attachments",
        "outbox_emails",
        "password_resets",
        "refresh_tokens",
        "running_imports",
        "sign_ins",
    }
)
_EXCLUDED_COLUMN_WORDS = frozenset({"digest", "hash", "password", "secret", "token"})

# As in every other export, an apostrophe keeps a spreadsheet from running text as a formula.
_TEXT_COLUMN = SQL(r"CASE WHEN {0} ~ '^\s*[=+@-]' THEN '''' || {0} ELSE {0} END AS {0}")
_COPY_TABLE = SQL("COPY (SELECT {} FROM {} WHERE {} = {}) TO STDOUT (FORMAT csv, HEADER)")


def write_archive(engine: Engine, actor: Actor, output: IO[bytes]) -> None:
    """Read one snapshot, so that the files agree with each other while payments arrive."""
    snapshot = engine.execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)
    with snapshot.begin() as connection, ZipFile(output, "w", ZIP_DEFLATED) as archive:
        driver_connection = connection.connection.driver_connection
        assert isinstance(driver_connection, PsycopgConnection)
        cursor = driver_connection.cursor()
        cursor.execute("SELECT set_config('TimeZone', %s, true)", [actor.timezone])
        for table in _list_exported_tables():
            with (
                archive.open(f"{table.name}.csv", "w", force_zip64=True) as file,
                cursor.copy(_build_copy_statement(actor, table)) as rows,
            ):
                file.write(BOM_UTF8)
                for row in rows:
                    file.write(row)


def _list_exported_tables() -> list[Table]:
    return [
        table
        for name, table in sorted(Base.metadata.tables.items())
        if name not in _EXCLUDED_TABLES and _get_owner_column_name(table) in table.columns
    ]


def _get_owner_column_name(table: Table) -> str:
    return "id" if table.name == "institutions" else "institution_id"


def _build_copy_statement(actor: Actor, table: Table) -> Composed:
    columns = [_select_column(column) for column in table.columns if _is_exported(column)]
    return _COPY_TABLE.format(
        SQL(", ").join(columns),
        Identifier(table.name),
        Identifier(_get_owner_column_name(table)),
        Literal(actor.institution_id),
    )


def _is_exported(column: Column[Any]) -> bool:
    is_derived_or_binary = column.computed is not None or isinstance(column.type, LargeBinary)
    return not is_derived_or_binary and _EXCLUDED_COLUMN_WORDS.isdisjoint(column.name.split("_"))


def _select_column(column: Column[Any]) -> Composable:
    name = Identifier(column.name)
    return _TEXT_COLUMN.format(name) if isinstance(column.type, Text) else name
