import pytest
from fastapi.testclient import TestClient

from dev.integrations import create_dev_integrations
from mizania.api import create_app


@pytest.fixture(scope="module")
def http(settings):
    """Has a mailer and an SMS gateway, without which some routes refuse every role."""
    with TestClient(create_app(settings, create_dev_integrations(settings))) as client:
        yield client
