"""The interface through which an operator connects a push delivery service."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushToken:
    user_id: UUID
    value: str
    platform: str


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    data: dict[str, Any]
    tokens: list[PushToken]
    """The recipient's signed-in devices. A gateway delivers to these and to no others."""


class PushGateway(Protocol):
    async def register(self, token: PushToken) -> None:
        """Make `token` known to the delivery service."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver `payload` to the devices in `payload.tokens`."""
