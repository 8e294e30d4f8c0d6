"""The Socket.IO server and the events that it sends."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

import socketio

from tossup.core.body_limit import MAX_JSON_BYTES
from tossup.core.schemas import Schema

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    name: str
    payload_type: type[PayloadT]


def get_user_room(user_id: UUID) -> str:
    """Return the room that holds every socket of `user_id`."""
    return f"user:{user_id}"


class SocketGateway:
    """With `redis_url`, every method reaches the sockets of all API processes."""

    def __init__(self, redis_url: str | None) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
            transports=["websocket"],
            max_http_buffer_size=2 * MAX_JSON_BYTES,
            # One socket's events are handled one at a time, which keeps its messages in order.
            async_handlers=False,
            # The handshake carries a token and no cookie, so a foreign origin gains no access.
            cors_allowed_origins="*",
        )

    async def emit_to_users(
        self, event: ServerEvent[PayloadT], payload: PayloadT, user_ids: Iterable[UUID]
    ) -> None:
        await self.emit_to_rooms(event, payload, [get_user_room(user_id) for user_id in user_ids])

    async def emit_to_rooms(
        self, event: ServerEvent[PayloadT], payload: PayloadT, rooms: list[str]
    ) -> None:
        # Socket.IO treats a missing recipient as a broadcast to every socket.
        if rooms:
            await self.server.emit(event.name, payload.model_dump(mode="json"), to=rooms)

    def is_connected(self, socket_id: str) -> bool:
        """Unlike the other methods, this one knows only the sockets of this process."""
        return bool(self.server.manager.is_connected(socket_id, "/"))

    async def disconnect(self, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id)
