"""The background work of an API process: the Paybill matcher and the live event listener."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from mizania.events.listener import listen_for_events


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    """Neither waits for the database, so the API starts and spools receipts without one."""
    listener = asyncio.create_task(
        listen_for_events(app.state.settings.database_url, app.state.socket_server)
    )
    try:
        with app.state.paybill_receiver.run_matcher():
            yield
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
