"""Connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from psycopg.errors import UniqueViolation
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, sessionmaker

from mizania.core.errors import DomainError

SessionFactory = sessionmaker[Session]

CONNECT_TIMEOUT_SECONDS = 5
# The default `random_page_cost` is that of a spinning disk, and favors table scans.
SESSION_OPTIONS = "-c jit=off -c random_page_cost=1.1"
# Without these, a connection to a host that has vanished waits for 15 minutes to 2 hours.
KEEPALIVE_OPTIONS: dict[str, Any] = {
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 60_000,
}


def parse_database_url(database_url: str) -> URL:
    """Return a plain `postgresql://` address with the psycopg 3 driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def format_libpq_url(database_url: str) -> str:
    """Return the address in the form that psycopg takes without SQLAlchemy."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(database_url: str, *, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        pool_pre_ping=True,
        # Keeps national IDs and password hashes out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            **KEEPALIVE_OPTIONS,
            # A prepared statement gets a generic plan, which cannot see a search pattern or a
            # date range and is several times slower for them.
            "prepare_threshold": None,
            "options": SESSION_OPTIONS,
        },
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def raise_on_duplicate(error: DomainError) -> Iterator[None]:
    """Raise `error` if the block violates a unique constraint, which aborts the transaction."""
    try:
        yield
    except IntegrityError as integrity_error:
        if isinstance(integrity_error.orig, UniqueViolation):
            raise error from None
        raise
