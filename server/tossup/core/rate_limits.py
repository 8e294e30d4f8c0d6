"""Quotas per user, email address or network address."""

import asyncio
import math
import time
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from limits import RateLimitItem
from slowapi import Limiter
from slowapi.util import get_remote_address

from tossup.core.errors import RateLimitedError
from tossup.core.rate_limit_storage import STORAGE_URI


@dataclass(frozen=True)
class RateLimit:
    name: str
    """Identifies the limit in the error's `limit` field."""
    quota: RateLimitItem


class RateLimiter:
    """Moving windows, kept in Redis when `redis_url` is set and otherwise in this process."""

    def __init__(self, redis_url: str | None) -> None:
        self._uses_redis = redis_url is not None
        self._slowapi = Limiter(
            key_func=get_remote_address,
            strategy="moving-window",
            storage_uri=redis_url or STORAGE_URI,
        )

    async def consume(self, limit: RateLimit, key: UUID | str) -> None:
        """Use one unit of `key`'s quota, or raise `RateLimitedError`."""
        await self._enforce(self._slowapi.limiter.hit, limit, str(key))

    async def check(self, limit: RateLimit, key: UUID | str) -> None:
        """Raise `RateLimitedError` if `key` has no quota left, and use none."""
        await self._enforce(self._slowapi.limiter.test, limit, str(key))

    def reset(self) -> None:
        self._slowapi.reset()

    async def _enforce(self, is_allowed: Callable[..., bool], limit: RateLimit, key: str) -> None:
        def enforce_blocking() -> None:
            if is_allowed(limit.quota, limit.name, key):
                return
            window = self._slowapi.limiter.get_window_stats(limit.quota, limit.name, key)
            raise RateLimitedError(
                f"The limit on {limit.name} is {limit.quota}",
                limit=limit.name,
                retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
            )

        if self._uses_redis:
            await asyncio.to_thread(enforce_blocking)
        else:
            enforce_blocking()
