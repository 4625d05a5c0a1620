"""Celery's filesystem transport, changed to skip a message file that is incomplete.

Kombu writes a message in place. Its reader can therefore find an empty file, after a kill or a
power failure or in a race with the writer, and the decoding error stops the worker.
"""

import logging
from queue import Empty
from typing import Any

from kombu.transport import filesystem

logger = logging.getLogger(__name__)


class TolerantChannel(filesystem.Channel):
    def _get(self, queue: str) -> dict[str, Any]:  # type: ignore[override]
        try:
            return super()._get(queue)
        except ValueError:
            # Nothing is lost: a message only starts a periodic job, and beat sends the next one.
            logger.warning("Skipped an incomplete message in queue %s", queue)
            raise Empty from None


class TolerantTransport(filesystem.Transport):
    Channel = TolerantChannel
