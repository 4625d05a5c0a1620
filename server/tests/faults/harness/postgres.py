"""A PostgreSQL cluster that belongs to the tests, so that they can pause and crash it."""

import os
import pwd
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.faults.harness.processes import HOST, ServerProcess, reserve_port


class Cluster:
    def __init__(self, directory, port):
        self.url = f"postgresql://mizania@{HOST}:{port}/postgres"
        bin_directory = _find_bin_directory()
        data_directory = directory / "data"
        options = {"cwd": directory, "env": {"LC_ALL": "C"}, **_hand_over_directory(directory)}
        initdb_options = ["--username=mizania", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [bin_directory / "initdb", *initdb_options, "--locale=C.UTF-8", data_directory],
            check=True,
            stdout=subprocess.DEVNULL,
            **options,
        )
        self._server = ServerProcess(
            [bin_directory / "postgres", "-D", data_directory, "-h", HOST, "-p", port, "-k", ""],
            log_path=directory / "postgres.log",
            is_ready=self._accepts_connections,
            **options,
        )

    def start(self):
        self._server.start()
        self._server.wait_until_ready()

    def stop(self):
        """An immediate shutdown: no checkpoint, so the next start runs crash recovery."""
        if self._server.is_running:
            self._server.stop(signal.SIGQUIT)

    @contextmanager
    def keep_paused(self):
        self._server.pause()
        try:
            yield
        finally:
            self._server.resume()

    @contextmanager
    def keep_stopped(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    def _accepts_connections(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True


@contextmanager
def run_cluster():
    # Not under pytest's tmp_path, which only its owner can enter.
    with TemporaryDirectory(prefix="mizania-postgres-") as directory, reserve_port() as port:
        cluster = Cluster(Path(directory), port)
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop()


def _find_bin_directory():
    """Debian installs initdb outside PATH."""
    initdb_path = shutil.which("initdb") or max(
        Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None
    )
    assert initdb_path, "initdb is not in PATH; install PostgreSQL's server programs"
    return Path(initdb_path).resolve().parent


def _hand_over_directory(directory):
    """PostgreSQL refuses to run as root. Return the Popen options that run it as `nobody`."""
    if os.geteuid() != 0:
        return {}
    user = pwd.getpwnam("nobody")
    os.chown(directory, user.pw_uid, user.pw_gid)
    return {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}
