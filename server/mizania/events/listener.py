"""Receives the events that any process publishes, over one LISTEN connection."""

import asyncio
import logging
from collections.abc import Sequence
from typing import Protocol

import psycopg
from psycopg import sql

from mizania.core.database import CONNECT_TIMEOUT_SECONDS, KEEPALIVE_OPTIONS, format_libpq_url
from mizania.events.publishing import CHANNEL, LiveEvent

logger = logging.getLogger(__name__)

APPLICATION_NAME = "mizania-events"
RECONNECT_DELAY_SECONDS = 1


class EventSink(Protocol):
    async def emit_events(self, events: Sequence[LiveEvent]) -> None: ...

    async def emit_resumption(self) -> None:
        """Called when listening starts or resumes. Events published before then are lost."""


async def listen_for_events(database_url: str, sink: EventSink) -> None:
    """Run until canceled, reconnecting after any failure."""
    while True:
        try:
            await _forward_events(database_url, sink)
        except Exception as error:
            logger.warning("Listening for live events failed, and will restart: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_events(database_url: str, sink: EventSink) -> None:
    async with await psycopg.AsyncConnection.connect(
        format_libpq_url(database_url),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # This connection never writes, so only keepalives reveal that its server is gone.
        **KEEPALIVE_OPTIONS,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
        await sink.emit_resumption()
        while True:
            # Waits for one notification, and also yields those that arrived with it.
            events = [
                LiveEvent.model_validate_json(notification.payload)
                async for notification in connection.notifies(stop_after=1)
            ]
            await sink.emit_events(events)
