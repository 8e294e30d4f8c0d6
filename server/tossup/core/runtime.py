"""The long-lived objects of one server process."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, Self, TypeVar, cast

from tossup.core.clock import Clock, SystemClock
from tossup.core.database import Database
from tossup.core.mail import MailGateway, SmtpMailGateway
from tossup.core.push import PushGateway
from tossup.core.rate_limits import RateLimiter
from tossup.core.settings import Settings
from tossup.core.socket import SocketGateway

logger = logging.getLogger(__name__)

ComponentT = TypeVar("ComponentT")
SideEffect = Callable[[], Awaitable[object]]


@dataclass(frozen=True)
class Services:
    """The dependencies that an entry point passes in."""

    clock: Clock
    mail_gateway: MailGateway
    push_gateway: PushGateway | None


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mail_gateway=SmtpMailGateway(settings),
        push_gateway=settings.push_gateway() if settings.push_gateway else None,
    )


async def run_side_effect(side_effect: SideEffect) -> None:
    """Log a failure instead of raising it, because the command has already been committed."""
    try:
        await side_effect()
    except Exception:
        logger.exception("Side effect failed")


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.database = Database(settings)
        self.rate_limiter = RateLimiter(settings.redis_url)
        self.sockets = SocketGateway(settings.redis_url)
        self._components: dict[object, Any] = {}
        self._background_tasks: set[asyncio.Task[None]] = set()

    def get_component(self, create_component: Callable[[Self], ComponentT]) -> ComponentT:
        """Return this process's one result of `create_component`, a feature's own state."""
        if create_component not in self._components:
            self._components[create_component] = create_component(self)
        return cast(ComponentT, self._components[create_component])

    def run_in_background(self, side_effect: SideEffect) -> None:
        task = asyncio.create_task(run_side_effect(side_effect))
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self._background_tasks:
            await asyncio.wait(self._background_tasks)

    async def close(self) -> None:
        await self.wait_for_background_tasks()
        await self.database.close()
