"""Accepts callbacks in an API process, and matches them at once on a thread of its own."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager

import anyio
import anyio.to_thread

from mizania.core.database import create_database_engine, create_session_factory
from mizania.core.errors import ServiceUnavailableError
from mizania.core.settings import Settings
from mizania.paybill.processing import DATABASE_UNAVAILABLE_ERRORS, drain_spool, store_callbacks
from mizania.paybill.spool import Callback, Spool

logger = logging.getLogger(__name__)

RETRY_INTERVAL_SECONDS = 2
# A batch of five costs little more than a batch of one, so a short wait leaves time for requests.
BATCH_PAUSE_SECONDS = 0.05
DIRECT_STORE_TIMEOUT_SECONDS = 6
SHUTDOWN_TIMEOUT_SECONDS = 5
_SPOOL_THREAD_COUNT = 32
_DIRECT_STORE_THREAD_COUNT = 4


class PaybillReceiver:
    """Shares no threads or connections with requests, so neither can delay the other."""

    def __init__(self, settings: Settings) -> None:
        self.spool = Spool(settings)
        self._engine = create_database_engine(settings.database_url, pool_size=2)
        self._session_factory = create_session_factory(self._engine)
        self._spool_limiter = anyio.CapacityLimiter(_SPOOL_THREAD_COUNT)
        self._direct_store_limiter = anyio.CapacityLimiter(_DIRECT_STORE_THREAD_COUNT)
        self._wake_event = threading.Event()
        self._stop_event = threading.Event()

    async def accept_callback(self, callback: Callback) -> None:
        """Return only when `callback` is stored durably, in the spool or else the database."""
        try:
            await anyio.to_thread.run_sync(
                self.spool.write_callback, callback, limiter=self._spool_limiter
            )
        except OSError as error:
            logger.error("Cannot write to the Paybill spool: %s", error)
            await self._store_directly(callback)
        else:
            self._wake_event.set()

    @contextmanager
    def run_matcher(self) -> Iterator[None]:
        """Drain the spool in the background until the block ends."""
        self._stop_event.clear()
        thread = threading.Thread(target=self._match_until_stopped, name="paybill", daemon=True)
        thread.start()
        try:
            yield
        finally:
            self._stop_event.set()
            self._wake_event.set()
            thread.join(SHUTDOWN_TIMEOUT_SECONDS)
            self._engine.dispose()

    async def _store_directly(self, callback: Callback) -> None:
        try:
            with anyio.fail_after(DIRECT_STORE_TIMEOUT_SECONDS):
                await anyio.to_thread.run_sync(
                    store_callbacks,
                    self._session_factory,
                    [callback],
                    abandon_on_cancel=True,
                    limiter=self._direct_store_limiter,
                )
        except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS) as error:
            raise ServiceUnavailableError("the spool and the database are unavailable") from error

    def _match_until_stopped(self) -> None:
        """Callbacks that arrive during one batch form the next, so batches grow with the load."""
        while not self._stop_event.is_set():
            self._wake_event.clear()
            try:
                drain_spool(self.spool, self._session_factory)
            except Exception:
                logger.exception("Draining the Paybill spool failed; its files are kept")
                self._stop_event.wait(RETRY_INTERVAL_SECONDS)
            else:
                self._stop_event.wait(BATCH_PAUSE_SECONDS)
                self._wake_event.wait(RETRY_INTERVAL_SECONDS)
