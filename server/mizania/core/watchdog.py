"""Bounds how long a request waits for a database that has stopped answering.

A paused server keeps its connections open and enforces no `statement_timeout`, so a query waits
forever. A fixed request timeout would also end a large import or export. Instead, a slow request
is abandoned only if PostgreSQL does not answer a new connection either.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable

import anyio
import psycopg
from fastapi import Response

from mizania.core.database import CONNECT_TIMEOUT_SECONDS, format_libpq_url
from mizania.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

SLOW_REQUEST_SECONDS = 1
PROBE_INTERVAL_SECONDS = 1

RequestHandler = Callable[[], Awaitable[Response]]


class DatabaseWatchdog:
    def __init__(self, database_url: str) -> None:
        self._libpq_url = format_libpq_url(database_url)
        self._probe: asyncio.Task[bool] | None = None
        self._abandoned_tasks: set[asyncio.Task[Response]] = set()

    async def run_request(self, handle_request: RequestHandler) -> Response:
        """Raise ServiceUnavailableError, and cancel `handle_request`, if the database hangs."""
        # Unlike Task.cancel, a cancel scope waits for the thread that is using the session.
        cancel_scope = anyio.CancelScope()

        async def handle_in_scope() -> Response:
            with cancel_scope:
                return await handle_request()
            raise asyncio.CancelledError

        task = asyncio.create_task(handle_in_scope())
        try:
            await self._wait_while_database_answers(task)
        except BaseException:
            cancel_scope.cancel()
            self._abandoned_tasks.add(task)
            task.add_done_callback(self._discard_task)
            raise
        return task.result()

    async def _wait_while_database_answers(self, task: asyncio.Task[Response]) -> None:
        await asyncio.wait([task], timeout=SLOW_REQUEST_SECONDS)
        while not task.done():
            if self._probe is None or self._probe.done():
                self._probe = asyncio.create_task(self._probe_database())
            probe = self._probe
            await asyncio.wait([task, probe], return_when=asyncio.FIRST_COMPLETED)
            if not task.done() and not probe.result():
                raise ServiceUnavailableError("the database does not answer")

    async def _probe_database(self) -> bool:
        """Return whether the server answers. A refusal, such as too many clients, is an answer."""
        await asyncio.sleep(PROBE_INTERVAL_SECONDS)
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                connection = await psycopg.AsyncConnection.connect(self._libpq_url)
                await connection.close()
        except (TimeoutError, psycopg.errors.ConnectionTimeout):
            logger.error("PostgreSQL did not answer within %d seconds", CONNECT_TIMEOUT_SECONDS)
            return False
        except psycopg.OperationalError as error:
            logger.warning("PostgreSQL refused a connection: %s", error)
        return True

    def _discard_task(self, task: asyncio.Task[Response]) -> None:
        self._abandoned_tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.warning("An abandoned request ended with %s", type(error).__name__)
