"""Creates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_absent(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    url = make_url(database_url).set(drivername="postgresql")
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        connection = psycopg.connect(server_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL to its address, "
            f"such as postgresql://user:password@localhost:5432/mizania_dev.\n{error}"
        ) from None
    with connection:
        yield connection, url.database or ""
