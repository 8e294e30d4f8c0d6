"""What every seed step works with."""

import random
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from tossup.core.context import Context
from tossup.core.runtime import Runtime
from tossup.models.users import User


class Seeder:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.random = random.Random(1)
        self.user_ids: dict[str, UUID] = {}
        """By handle, oldest account first."""
        self._start_time = runtime.services.clock.get_time()

    def create_context(self, *, hours_ago: float = 0) -> Context:
        """Return a context whose current time lies in the past."""
        return Context(self.runtime, self._start_time - timedelta(hours=hours_ago))

    async def load_user_ids(self) -> None:
        result = await self.create_context().execute(
            select(col(User.handle), col(User.id))
            .where(col(User.handle).is_not(None))
            .order_by(col(User.created_at))
        )
        self.user_ids = {row.handle: row.id for row in result}
