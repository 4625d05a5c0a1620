"""Child processes on loopback ports. Signals go only to processes that were started here."""

import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

import psutil

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120


def wait_until(is_done):
    """Polls less often and for longer than the other tests' version: these wait for start-ups."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)


@contextmanager
def reserve_port():
    """Keep a port bound but not listening, so that nothing takes it while its server is down."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind((HOST, 0))
        yield reservation.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


class ServerProcess:
    """A command that can be started again after it is killed. Its output goes to `log_path`."""

    def __init__(self, command, *, log_path, is_ready, **popen_options):
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start(self):
        with self._log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self._command, stdout=log, stderr=log, **self._popen_options
            )

    def wait_until_ready(self):
        wait_until(lambda: not self.is_running or self._is_ready())
        assert self.is_running, f"{self._command} exited:\n{self.read_log()}"

    def read_log(self):
        return self._log_path.read_text()

    def pause(self):
        self._signal_tree(signal.SIGSTOP)

    def resume(self):
        self._signal_tree(signal.SIGCONT)

    def stop(self, stop_signal):
        """Signal the main process alone, which then ends its children."""
        self._process.send_signal(stop_signal)
        self._process.wait(TIMEOUT_SECONDS)

    def kill(self):
        if self.is_running:
            self._signal_tree(signal.SIGKILL)
            self._process.wait(TIMEOUT_SECONDS)

    def _signal_tree(self, signal_number):
        parent = psutil.Process(self._process.pid)
        # A stopped parent cannot fork a child that the list would miss.
        parent.suspend()
        for process in [*parent.children(recursive=True), parent]:
            with suppress(psutil.NoSuchProcess):
                process.send_signal(signal_number)
