"""The production entry points, run as real processes on one database and storage directory."""

import os
import sys
from contextlib import ExitStack
from functools import partial
from itertools import count
from pathlib import Path
from uuid import uuid4

import httpx2
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import create_database_if_absent, replace_database_name
from dev.integrations import create_dev_integrations
from mizania.api import create_app
from mizania.core.migrations import upgrade_database
from mizania.core.settings import Settings
from tests.faults.harness.processes import (
    HOST,
    TIMEOUT_SECONDS,
    ServerProcess,
    is_listening,
    reserve_port,
)
from tests.faults.harness.providers import run_sms_provider, run_smtp_provider
from tests.support.lender import Lender

SERVER_DIRECTORY = Path(__file__).parents[3]

_COUNT_LISTENERS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'
""")


class Deployment(ExitStack):
    """Every process that it starts is killed when its `with` block ends."""

    def __init__(self, cluster, directory):
        super().__init__()
        self._directory = directory
        self._log_numbers = count(1)
        self._processes = []
        database_url = replace_database_name(cluster.url, f"mizania_{uuid4().hex}")
        create_database_if_absent(database_url)
        upgrade_database(database_url)
        values = {
            "database_url": database_url,
            "secret_key": uuid4().hex,
            "callback_secret": uuid4().hex,
            "storage_directory": str(directory / "storage"),
            "signup_mode": "open",
            "password_hash_rounds": "4",
        }
        self.settings = Settings(**values)
        self.sms_provider = self.enter_context(run_sms_provider())
        self.smtp_provider = self.enter_context(run_smtp_provider())
        # Only PATH is inherited, so a developer's real gateway or proxy is never used.
        self.environment = {
            "PATH": os.environ["PATH"],
            "TMPDIR": str(directory),
            **{name.upper(): value for name, value in values.items()},
            **self.sms_provider.environment,
            **self.smtp_provider.environment,
        }
        # Builds and reads test data. Its lifespan never runs, so it matches no receipt.
        self._builder_app = create_app(self.settings, create_dev_integrations(self.settings))
        self.session_factory = self._builder_app.state.session_factory
        self.callback(self._builder_app.state.engine.dispose)

    def create_lender(self):
        return Lender(TestClient(self._builder_app))

    def start_api(self):
        port = self.enter_context(reserve_port())
        command = [sys.executable, "-m", "uvicorn", "mizania.main:app", "--host", HOST]
        api = self._start_process("api", [*command, "--port", port], partial(is_listening, port))
        api.http = self.enter_context(
            httpx2.Client(
                base_url=f"http://{HOST}:{port}",
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
                # A reused connection can be closed by the server just as a request is sent.
                limits=httpx2.Limits(max_keepalive_connections=0),
            )
        )
        return api

    def start_worker(self, *, with_beat=True):
        command = [sys.executable, "-m", "celery", "-A", "mizania.worker", "worker"]
        options = ["--concurrency", 2, "--hostname", uuid4().hex]
        # Work waits in the database, so a test need not wait for the worker to finish starting.
        return self._start_process(
            "worker", [*command, *options, *(["--beat"] if with_beat else [])], lambda: True
        )

    def start_redis(self):
        """Workers that are started after this use it as their broker."""
        port = self.enter_context(reserve_port())
        self.environment["CELERY_BROKER_URL"] = f"redis://{HOST}:{port}"
        command = ["redis-server", "--bind", HOST, "--port", port, "--dir", self._directory]
        return self._start_process("redis", [*command, "--save", ""], partial(is_listening, port))

    def wait_until_ready(self):
        for process in self._processes:
            process.wait_until_ready()

    def count_listeners(self):
        """Return how many API processes are listening for live events."""
        with self.session_factory() as session:
            return session.scalar(_COUNT_LISTENERS)

    def _start_process(self, name, command, is_ready):
        process = ServerProcess(
            command,
            log_path=self._directory / f"{next(self._log_numbers)}-{name}.log",
            is_ready=is_ready,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
        )
        self.callback(process.kill)
        self._processes.append(process)
        process.start()
        return process


def build_headers(user):
    return {"Authorization": f"Bearer {user.access_token}"}
