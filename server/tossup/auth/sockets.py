"""Authentication of sockets and dispatch of their events to the features."""

from collections.abc import Sequence
from functools import partial
from typing import Any

import socketio
from pydantic import ValidationError
from sqlalchemy import any_, bindparam, func, select, update
from sqlmodel import col

from tossup.access.predicates import is_user_active
from tossup.auth.sessions import load_viewer
from tossup.auth.tokens import decode_token
from tossup.core.context import Context
from tossup.core.error_handlers import convert_exception
from tossup.core.errors import NotFoundError, UnauthenticatedError, convert_pydantic_errors
from tossup.core.feature import ClientEvent, Feature, SocketClient
from tossup.core.runtime import Runtime, run_side_effect
from tossup.core.socket import get_user_room
from tossup.models.base import UUID_ARRAY
from tossup.models.sessions import AuthSession
from tossup.models.users import User

_SELECT_ACTIVE_SESSION_IDS = (
    select(col(AuthSession.id))
    .join(User)
    .where(
        col(AuthSession.id) == any_(bindparam("session_ids", type_=UUID_ARRAY)),
        is_user_active(User),
    )
)


class SocketDispatcher:
    def __init__(self, runtime: Runtime, features: Sequence[Feature]) -> None:
        self._runtime = runtime
        self._features = features
        self._clients: dict[str, SocketClient] = {}

    def register_handlers(self) -> None:
        server = self._runtime.sockets.server
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        server.on("*", self._handle_unknown_event)
        for feature in self._features:
            for event in feature.client_events:
                server.on(event.name, partial(self._handle_event, event))

    async def close_revoked_sockets(self, context: Context) -> None:
        """Close this process's sockets whose revocation was lost in a Redis outage."""
        clients = list(self._clients.values())
        session_ids = [client.session_id for client in clients]
        result = await context.execute(_SELECT_ACTIVE_SESSION_IDS, {"session_ids": session_ids})
        active_session_ids = set(result.scalars())
        await self._runtime.sockets.disconnect(
            client.socket_id for client in clients if client.session_id not in active_session_ids
        )

    async def _handle_connect(
        self, socket_id: str, _environ: Any = None, auth: Any = None, *_extra: Any
    ) -> dict[str, Any] | None:
        # python-socketio also routes a client's own event named "connect" here.
        if socket_id in self._clients:
            return await self._handle_unknown_event("connect")
        context = Context(self._runtime)
        try:
            client = await _authenticate_socket(context, socket_id, auth)
        except Exception as exception:
            error = convert_exception(exception)
            raise socketio.exceptions.ConnectionRefusedError(
                error.body.message, error.serialize()
            ) from None
        self._clients[socket_id] = client
        await self._runtime.sockets.server.enter_room(socket_id, get_user_room(client.user_id))
        for feature in self._features:
            for hook in feature.connect_hooks:
                await run_side_effect(partial(hook, context, client))
        return None

    async def _handle_disconnect(self, socket_id: str, *_arguments: Any) -> dict[str, Any] | None:
        # A socket whose own event is named "disconnect" stays open, and must stay revocable.
        if self._runtime.sockets.is_connected(socket_id):
            return await self._handle_unknown_event("disconnect")
        if client := self._clients.pop(socket_id, None):
            context = Context(self._runtime)
            await run_side_effect(partial(_remove_socket_from_session, context, client))
        return None

    async def _handle_event(
        self, event: ClientEvent[Any], socket_id: str, payload: Any = None, *_extra: Any
    ) -> dict[str, Any]:
        context = Context(self._runtime)
        try:
            client = self._clients.get(socket_id)
            if client is None:
                raise UnauthenticatedError
            await load_viewer(context, client.session_id)
            data = await event.handle(context, client, _parse_payload(event, payload))
        except Exception as exception:
            return {"error": convert_exception(exception).serialize()}
        return {"data": None if data is None else data.model_dump(mode="json")}

    async def _handle_unknown_event(self, name: str, *_arguments: Any) -> dict[str, Any]:
        return {"error": NotFoundError(f"There is no client event named {name!r}").serialize()}


def _parse_payload(event: ClientEvent[Any], payload: Any) -> Any:
    try:
        return event.payload_type.model_validate(
            {} if payload is None else payload, from_attributes=False
        )
    except ValidationError as error:
        raise convert_pydantic_errors(error.errors()) from None


async def _authenticate_socket(context: Context, socket_id: str, auth: Any) -> SocketClient:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise UnauthenticatedError
    session_id = decode_token(context.runtime.settings, token)
    async with context.begin() as transaction:
        # The update comes first: it waits for a concurrent revocation or suspension.
        await transaction.execute(
            update(AuthSession)
            .where(col(AuthSession.id) == session_id)
            .values(socket_ids=func.array_append(AuthSession.socket_ids, socket_id))
        )
        viewer = await load_viewer(transaction, session_id)
    return SocketClient(socket_id=socket_id, user_id=viewer.id, session_id=session_id)


async def _remove_socket_from_session(context: Context, client: SocketClient) -> None:
    await context.execute(
        update(AuthSession)
        .where(col(AuthSession.id) == client.session_id)
        .values(socket_ids=func.array_remove(AuthSession.socket_ids, client.socket_id))
    )
