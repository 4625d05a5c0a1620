import socket

import pytest
from fastapi.testclient import TestClient

from dev.databases import replace_database_name
from mizania.api import create_app
from mizania.integrations import Integrations


def create_client(settings, **overrides):
    return TestClient(create_app(settings.model_copy(update=overrides), Integrations()))


@pytest.fixture
def unreachable_database_url():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/mizania"


def test_migrated_server_is_ready(http):
    assert http.get("/ready").json() == {"service": "mizania", "status": "ok"}


def test_server_is_healthy_without_its_database(settings, unreachable_database_url):
    client = create_client(settings, database_url=unreachable_database_url)

    assert client.get("/health").status_code == 200


def test_server_is_not_ready_without_its_database(settings, unreachable_database_url):
    client = create_client(settings, database_url=unreachable_database_url)

    assert client.get("/ready").status_code == 503


def test_server_is_not_ready_before_migration(settings):
    database_url = replace_database_name(settings.database_url, "postgres")

    response = create_client(settings, database_url=database_url).get("/ready")

    assert response.status_code == 503
    assert "mizania migrate" in response.json()["message"]


def test_server_is_not_ready_without_writable_storage(settings, tmp_path):
    (tmp_path / "file").touch()

    response = create_client(settings, storage_directory=tmp_path / "file").get("/ready")

    assert response.status_code == 503
    assert "STORAGE_DIRECTORY" in response.json()["message"]
