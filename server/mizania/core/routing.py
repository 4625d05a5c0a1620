"""Routes that run in one database transaction, committed before the response is sent."""

import hmac
from collections.abc import Callable, Coroutine
from functools import partial
from typing import Annotated, Any
from uuid import UUID

import anyio
from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from sqlalchemy.orm import Session

from mizania.core.errors import InvalidInputError
from mizania.core.idempotency import IdempotencyRecord, claim_idempotency_key
from mizania.core.settings import Settings
from mizania.core.watchdog import DatabaseWatchdog

MAX_IDEMPOTENCY_KEY_LENGTH = 200


class RequestAlreadyCommittedError(Exception):
    """Skips the route function of a repeated request."""

    def __init__(self, response: Response) -> None:
        self.response = response


class RequestTransaction:
    def __init__(self, request: Request, body: bytes) -> None:
        self.session: Session = request.app.state.session_factory()
        self._request = request
        self._body = body
        self._idempotency_record: IdempotencyRecord | None = None

    def apply_idempotency_key(self, user_id: UUID) -> None:
        """Answer with the stored response if this user's POST was already committed."""
        key = self._request.headers.get("Idempotency-Key")
        if not key or self._request.method != "POST":
            return
        if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH:
            raise InvalidInputError(f"Idempotency-Key is longer than {MAX_IDEMPOTENCY_KEY_LENGTH}")
        record = claim_idempotency_key(
            self.session, user_id=user_id, key=key, request_digest=self._compute_request_digest()
        )
        if record.response_status is not None:
            raise RequestAlreadyCommittedError(
                Response(record.response_body, record.response_status, None, "application/json")
            )
        self._idempotency_record = record

    def commit(self, response: Response) -> None:
        if self._idempotency_record:
            self._idempotency_record.response_status = response.status_code
            self._idempotency_record.response_body = bytes(response.body)
        self.session.commit()

    def _compute_request_digest(self) -> str:
        request = self._request
        # A multipart body is left out because its boundary differs on every attempt.
        is_multipart = request.headers.get("Content-Type", "").startswith("multipart/")
        content = f"{request.url.path}?{request.url.query}".encode()
        content += b"" if is_multipart else self._body
        # Keyed, because a body can contain a password.
        settings: Settings = request.app.state.settings
        secret = settings.secret_key.get_secret_value().encode()
        return hmac.new(secret, content, "sha256").hexdigest()


class TransactionalRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_in_transaction(request: Request, body: bytes) -> Response:
            # Requests wait here, not in threads: threads blocked on the connection pool
            # would starve the requests that hold its connections.
            async with request.app.state.transaction_semaphore:
                transaction = request.state.transaction = RequestTransaction(request, body)
                try:
                    response = await handle_request(request)
                    await run_in_threadpool(transaction.commit, response)
                except BaseException:
                    with anyio.CancelScope(shield=True):
                        await run_in_threadpool(transaction.session.close)
                    raise
                transaction.session.close()
                return response

        async def handle_with_watchdog(request: Request) -> Response:
            # Read first, so that a slow upload does not hold a database connection.
            body = await request.body()
            watchdog: DatabaseWatchdog = request.app.state.database_watchdog
            return await watchdog.run_request(partial(handle_in_transaction, request, body))

        return handle_with_watchdog


def create_router(tag: str) -> APIRouter:
    return APIRouter(tags=[tag], route_class=TransactionalRoute)


async def get_transaction(request: Request) -> RequestTransaction:
    transaction: RequestTransaction = request.state.transaction
    return transaction


Transaction = Annotated[RequestTransaction, Depends(get_transaction)]


async def get_session(transaction: Transaction) -> Session:
    return transaction.session


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


DatabaseSession = Annotated[Session, Depends(get_session)]
AppSettings = Annotated[Settings, Depends(get_settings)]
