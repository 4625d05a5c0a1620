import pytest

from tests.support.messaging import OutboxWorker


@pytest.fixture
def worker(session_factory, tmp_path):
    return OutboxWorker(session_factory, tmp_path)
