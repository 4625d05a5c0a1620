"""Operator commands: `mizania --help`."""

import typer

from mizania.core.migrations import upgrade_database
from mizania.core.settings import Settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Operator commands of the Mizania server."""


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(Settings().database_url)
