"""In-process storage for moving-window rate limits."""

import time
from collections import OrderedDict, defaultdict
from typing import Any

from limits.storage import MemoryStorage

STORAGE_URI = "moving-window-memory://"


class MovingWindowStorage(MemoryStorage):
    """Expires keys in amortized constant time.

    `MemoryStorage` keeps every key that it has seen, and scans them all in a thread after each hit.
    """

    STORAGE_SCHEME = [STORAGE_URI.removesuffix("://")]  # noqa: RUF012

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.hit_times_by_expiry: dict[int, OrderedDict[str, list[float]]] = defaultdict(
            OrderedDict
        )
        """For each window length, the hit times of each key, least recently hit key first."""

    def acquire_entry(self, key: str, limit: int, expiry: int, amount: int = 1) -> bool:
        hit_times = self._list_hit_times(key, expiry) + [time.time()] * amount
        if len(hit_times) > limit:
            return False
        self.hit_times_by_expiry[expiry][key] = hit_times
        self.hit_times_by_expiry[expiry].move_to_end(key)
        return True

    def get_moving_window(self, key: str, limit: int, expiry: int) -> tuple[float, int]:
        hit_times = self._list_hit_times(key, expiry)
        return min(hit_times, default=time.time()), len(hit_times)

    def reset(self) -> None:
        self.hit_times_by_expiry.clear()

    def _list_hit_times(self, key: str, expiry: int) -> list[float]:
        """Drop the expired keys, and return the times of `key`'s hits within the window."""
        start_time = time.time() - expiry
        hit_times_by_key = self.hit_times_by_expiry[expiry]
        while hit_times_by_key and next(iter(hit_times_by_key.values()))[-1] <= start_time:
            hit_times_by_key.popitem(last=False)
        return [hit_time for hit_time in hit_times_by_key.get(key, []) if hit_time > start_time]
