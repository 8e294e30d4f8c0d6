"""Replacements for the clock, push delivery and email in development and tests."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from tossup.core.mail import Email
from tossup.core.push import PushPayload, PushToken


class AdjustableClock:
    """Runs at normal speed, `offset` ahead of the system time."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration


class FakePushGateway:
    def __init__(self) -> None:
        self.tokens: list[PushToken] = []
        self.pushes: list[tuple[UUID, PushPayload]] = []

    async def register(self, token: PushToken) -> None:
        self.tokens.append(token)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.pushes.append((user_id, payload))


class FakeMailGateway:
    def __init__(self) -> None:
        self.emails: list[Email] = []

    async def send(self, email: Email) -> None:
        self.emails.append(email)
