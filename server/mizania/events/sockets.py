"""The Socket.IO server of one API process."""

import asyncio
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from mizania.core.actor import Actor
from mizania.core.errors import ServiceUnavailableError, UnauthenticatedError
from mizania.events.publishing import LiveEvent

RESUMPTION_EVENT = "events.resumed"


class SocketAuthorizer(Protocol):
    def decode_sign_in_id(self, access_token: str) -> UUID:
        """Raises UnauthenticatedError."""

    def load_actors(self, sign_in_ids: Collection[UUID]) -> Mapping[UUID, Actor]:
        """Omits the sign-ins that have ended."""

    def may_receive_events(self, actor: Actor) -> bool: ...


@dataclass(frozen=True, slots=True)
class Subscriber:
    sign_in_id: UUID
    actor: Actor


class SocketServer:
    """A socket joins the room of its user's branch, or of the institution if they have none."""

    def __init__(self, authorizer: SocketAuthorizer) -> None:
        self._authorizer = authorizer
        self._subscribers_by_sid: dict[str, Subscriber] = {}
        # Any origin is safe, because a socket is authenticated by a token and never a cookie.
        self._server = socketio.AsyncServer(
            async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server)

    async def emit_events(self, events: Sequence[LiveEvent]) -> None:
        await self._disconnect_changed_subscribers({event.institution_id for event in events})
        for event in events:
            await self._server.emit(
                event.name,
                event.model_dump(mode="json", by_alias=True, exclude={"name", "institution_id"}),
                to=[
                    _get_room(event.institution_id, None),
                    _get_room(event.institution_id, event.branch_id),
                ],
            )

    async def emit_resumption(self) -> None:
        await self._server.emit(RESUMPTION_EVENT)

    async def _handle_connect(self, sid: str, _environ: object, auth: object = None) -> None:
        """Refuses with the API's error code as the message."""
        try:
            subscriber = await self._authenticate_socket(auth)
        except UnauthenticatedError as error:
            raise SocketRefusedError(error.code) from error
        except SQLAlchemyError as error:
            raise SocketRefusedError(ServiceUnavailableError.code) from error
        actor = subscriber.actor
        if self._authorizer.may_receive_events(actor):
            await self._server.enter_room(sid, _get_room(actor.institution_id, actor.branch_id))
        self._subscribers_by_sid[sid] = subscriber

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        self._subscribers_by_sid.pop(sid, None)

    async def _authenticate_socket(self, auth: object) -> Subscriber:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise UnauthenticatedError("auth has no token")
        sign_in_id = self._authorizer.decode_sign_in_id(token)
        actors = await asyncio.to_thread(self._authorizer.load_actors, [sign_in_id])
        if sign_in_id not in actors:
            raise UnauthenticatedError("the sign-in has ended")
        return Subscriber(sign_in_id, actors[sign_in_id])

    async def _disconnect_changed_subscribers(self, institution_ids: Collection[UUID]) -> None:
        """Like a request, each delivery reads the user's sign-in, role and branch anew."""
        subscribers = {
            sid: subscriber
            for sid, subscriber in self._subscribers_by_sid.items()
            if subscriber.actor.institution_id in institution_ids
        }
        if not subscribers:
            return
        sign_in_ids = {subscriber.sign_in_id for subscriber in subscribers.values()}
        actors = await asyncio.to_thread(self._authorizer.load_actors, sign_in_ids)
        for sid, subscriber in subscribers.items():
            if actors.get(subscriber.sign_in_id) != subscriber.actor:
                self._subscribers_by_sid.pop(sid, None)
                await self._server.disconnect(sid)


def _get_room(institution_id: UUID, branch_id: UUID | None) -> str:
    return f"{institution_id}/{branch_id or 'all'}"
