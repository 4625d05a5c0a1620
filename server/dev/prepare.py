"""Creates and migrates the development database, and loads demo data if it is empty."""

import argparse
import os

from sqlalchemy import exists, select

from dev.databases import create_database_if_absent, drop_database
from dev.demo.seed import seed_demo_data
from dev.settings import load_dev_settings
from mizania.core.database import create_database_engine, create_session_factory
from mizania.core.migrations import upgrade_database
from mizania.institutions.models import Institution


def prepare_database(*, reset: bool) -> None:
    settings = load_dev_settings()
    if reset:
        drop_database(settings.database_url)
    create_database_if_absent(settings.database_url)
    upgrade_database(settings.database_url)
    if os.environ.get("SEED_DEMO_DATA") == "false":
        return
    session_factory = create_session_factory(create_database_engine(settings.database_url))
    with session_factory.begin() as session:
        if not session.scalar(select(exists().select_from(Institution))):
            seed_demo_data(session, settings)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    prepare_database(reset=parser.parse_args().reset)
