from types import SimpleNamespace

import pytest

from tossup.core import rate_limit_storage
from tossup.core.rate_limit_storage import MovingWindowStorage


@pytest.fixture
def system_clock(monkeypatch):
    clock = SimpleNamespace(seconds=0, time=lambda: clock.seconds)
    monkeypatch.setattr(rate_limit_storage, "time", clock)
    return clock


def test_quota_returns_as_each_hit_leaves_the_window(system_clock):
    storage = MovingWindowStorage()
    results = []
    for system_clock.seconds in (0, 30, 59, 60, 61, 90):
        results.append(storage.acquire_entry("ana", limit=2, expiry=60))

    assert results == [True, True, False, True, False, True]


def test_window_starts_at_the_oldest_current_hit(system_clock):
    storage = MovingWindowStorage()
    for system_clock.seconds in (0, 30, 70):
        storage.acquire_entry("ana", limit=5, expiry=60)

    assert storage.get_moving_window("ana", limit=5, expiry=60) == (30, 2)


def test_only_expired_keys_are_dropped(system_clock):
    storage = MovingWindowStorage()
    for system_clock.seconds, key in [(0, "ana"), (1, "bo"), (50, "ana"), (70, "cy")]:
        storage.acquire_entry(key, limit=5, expiry=60)

    assert list(storage.hit_times_by_expiry[60]) == ["ana", "cy"]
