"""What applies to every HTTP request: a request id, one log line and a limit on the body."""

import logging
import time
from dataclasses import dataclass

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("mizania.request")

MAX_BODY_BYTES = 1024 * 1024
# A file of 20 MiB, and the multipart framing around it.
MAX_UPLOAD_BODY_BYTES = 21 * 1024 * 1024


@dataclass
class BodySizeLimitMiddleware:
    """Used in place of Starlette's, whose refusal is plain text and not the API's error body."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        is_upload = headers.get("Content-Type", "").startswith("multipart/form-data")
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"request body is larger than {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("Content-Length", 0)))
            message = await receive()
            # A chunked body declares no length.
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)


@dataclass
class RequestLogMiddleware:
    """Logs the route's template, since paths hold callback tokens and queries national IDs."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        status = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            return await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra=fields)


def register_middleware(app: FastAPI) -> None:
    # The last one added is the outermost.
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
