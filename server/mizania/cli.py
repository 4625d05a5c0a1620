"""Operator commands: `mizania --help`."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy import Engine, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

import mizania.tables  # noqa: F401
from mizania.auth.passwords import replace_password_as_operator
from mizania.core.database import create_database_engine
from mizania.core.errors import DomainError
from mizania.core.migrations import upgrade_database
from mizania.core.settings import Settings, load_settings
from mizania.finance.book_check import check_books
from mizania.institutions.lookup import create_system_actor
from mizania.institutions.models import Institution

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
    engine = create_database_engine(settings.database_url)
    with _exit_on_expected_error(), Session(engine) as session, session.begin():
        password = replace_password_as_operator(session, settings, email=email.lower())
    typer.echo(f"New password for {email}: {password}")


@app.command("verify-ledger")
def verify_ledger() -> None:
    """Check the books of every institution. Exit with status 1 if any record differs."""
    engine = create_database_engine(load_settings(Settings).database_url)
    with _exit_on_expected_error():
        with Session(engine) as session:
            institutions = session.scalars(select(Institution).order_by(Institution.id)).all()
        results = [_verify_institution(engine, institution) for institution in institutions]
    if not all(results):
        raise typer.Exit(1)


def _verify_institution(engine: Engine, institution: Institution) -> bool:
    report = check_books(engine, create_system_actor(institution))
    outcome = "passed" if report.passed else "FAILED"
    typer.echo(f"{institution.name}: {outcome} (loans checked: {report.loan_count})")
    for check in report.checks:
        if check.difference_count:
            typer.echo(f"  {check.kind} (differences: {check.difference_count})")
        for difference in check.differences:
            amounts = f"expected {difference.expected:.2f}, found {difference.actual:.2f}"
            typer.echo(f"    {difference.label}: {', '.join([amounts, *difference.fields])}")
    return report.passed


@contextmanager
def _exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except DomainError as error:
        raise SystemExit(f"Error: {error}") from None
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
