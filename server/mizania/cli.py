"""Operator commands: `mizania --help`."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

import mizania.tables  # noqa: F401
from mizania.auth.passwords import replace_password_as_operator
from mizania.core.database import create_database_engine
from mizania.core.errors import DomainError
from mizania.core.migrations import upgrade_database
from mizania.core.settings import Settings, load_settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Operator commands of the Mizania server."""


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    with _exit_on_expected_error():
        upgrade_database(load_settings(Settings).database_url)
    typer.echo("The database is up to date.")


@app.command("reset-password")
def reset_password(email: str) -> None:
    """Give the user with EMAIL a new random password, print it, and end their sign-ins."""
    settings = load_settings(Settings)
    with _begin_transaction(settings) as session:
        password = replace_password_as_operator(session, settings, email=email.lower())
    typer.echo(f"New password for {email}: {password}")


@contextmanager
def _begin_transaction(settings: Settings) -> Iterator[Session]:
    engine = create_database_engine(settings.database_url)
    with _exit_on_expected_error(), Session(engine) as session, session.begin():
        yield session


@contextmanager
def _exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except DomainError as error:
        raise SystemExit(f"Error: {error}") from None
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
