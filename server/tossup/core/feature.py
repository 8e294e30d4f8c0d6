"""What a feature package contributes to the server."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic
from uuid import UUID

from fastapi import APIRouter

from tossup.core.context import Context
from tossup.core.schemas import Schema
from tossup.core.socket import PayloadT, ServerEvent

Job = Callable[[Context], Awaitable[object]]


@dataclass(frozen=True)
class SocketClient:
    """An authenticated socket."""

    socket_id: str
    user_id: UUID
    session_id: UUID


SocketHook = Callable[[Context, SocketClient], Awaitable[None]]


@dataclass(frozen=True)
class ClientEvent(Generic[PayloadT]):
    name: str
    payload_type: type[PayloadT]
    handle: Callable[[Context, SocketClient, PayloadT], Awaitable[Schema | None]]
    """Its result is the acknowledgement's `data`."""


@dataclass(frozen=True, kw_only=True)
class Feature:
    routers: Sequence[APIRouter] = ()
    max_body_bytes_by_path: Mapping[str, int] = field(default_factory=dict)
    client_events: Sequence[ClientEvent[Any]] = ()
    server_events: Sequence[ServerEvent[Any]] = ()
    connect_hooks: Sequence[SocketHook] = ()
    minute_jobs: Sequence[Job] = ()
    """Idempotent, and safe to run in several processes at once."""
