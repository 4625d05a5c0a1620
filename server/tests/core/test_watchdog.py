import asyncio
import socket

import pytest
from fastapi import Response

from mizania.core import watchdog
from mizania.core.errors import ServiceUnavailableError


@pytest.fixture(autouse=True)
def probe_immediately(monkeypatch):
    monkeypatch.setattr(watchdog, "SLOW_REQUEST_SECONDS", 0)
    monkeypatch.setattr(watchdog, "PROBE_INTERVAL_SECONDS", 0.05)


def run_request(database_url, *, duration_seconds):
    async def handle_request():
        await asyncio.sleep(duration_seconds)
        return Response(status_code=201)

    return asyncio.run(watchdog.DatabaseWatchdog(database_url).run_request(handle_request))


def test_slow_request_finishes_while_the_database_answers(database_url):
    assert run_request(database_url, duration_seconds=0.5).status_code == 201


def test_slow_request_is_abandoned_when_the_database_is_silent(monkeypatch):
    monkeypatch.setattr(watchdog, "CONNECT_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        database_url = f"postgresql://127.0.0.1:{silent_server.getsockname()[1]}/mizania"
        with pytest.raises(ServiceUnavailableError):
            run_request(database_url, duration_seconds=60)
