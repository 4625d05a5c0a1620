import os
from uuid import uuid4

import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.databases import create_database_if_absent, drop_database, replace_database_name
from dev.fake_sms_gateway import create_dev_sms_gateway
from mizania.api import create_app
from mizania.core.migrations import upgrade_database
from mizania.core.settings import Settings
from mizania.integrations import Integrations
from tests.support.clock import Clock
from tests.support.finance import run_book_check
from tests.support.lender import Lender

# These tests need initdb and redis-server, so only `npm run test:faults` collects them.
collect_ignore = [] if "FAULT_TESTS" in os.environ else ["faults"]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """One database per pytest worker. Tests are isolated by each having its own institution."""
    server_url = os.environ.get("DATABASE_URL", "postgresql:///postgres")
    url = replace_database_name(server_url, f"mizania_test_{uuid4().hex[:12]}")
    create_database_if_absent(url)
    try:
        upgrade_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789abcdef0123",
        callback_secret="test-callback-secret-0123456789abcdef",
        storage_directory=tmp_path_factory.mktemp("storage"),
        signup_mode="open",
        password_hash_rounds=4,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, Integrations(sms_gateway=create_dev_sms_gateway(settings)))


@pytest.fixture(scope="session")
def http(app):
    """An HTTP client with no access token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture(scope="session")
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def clock():
    """Starts at 09:00 in Nairobi on 10 February 2026, the day on which Loan X is disbursed."""
    with time_machine.travel(Clock.parse_local_time("2026-02-10")) as traveller:
        yield Clock(traveller)


@pytest.fixture
def lender(request, http, clock):
    """After a test that is marked `faults`, "Check the books" must pass."""
    lender = Lender(http)
    yield lender
    if request.node.get_closest_marker("faults"):
        report = run_book_check(lender)
        assert report.passed, report


@pytest.fixture
def other_lender(http, clock):
    return Lender(http)
