import asyncio

import pytest

from tests.support.api_user import assert_error
from tests.support.social import block_user, follow_user, get_handles, get_profile, unblock_user


async def assert_no_follows(*users):
    for user in users:
        profile = await get_profile(user)
        assert (profile["followerCount"], profile["followingCount"], profile["aura"]) == (0, 0, 0)


async def test_block_removes_follows_and_their_aura_in_both_directions(create_user):
    ana, bo = await create_user(), await create_user()
    await follow_user(ana, bo)
    await follow_user(bo, ana)

    assert (await block_user(ana, bo))["isBlocked"]

    await assert_no_follows(ana, bo)


async def test_unblock_shows_the_profile_again_and_restores_no_follow(create_user):
    ana, bo = await create_user(), await create_user()
    await follow_user(ana, bo)
    await block_user(ana, bo)

    assert not (await unblock_user(ana, bo))["isBlocked"]

    assert not (await ana.call("GET", f"/users/{bo.handle}"))["isFollowing"]
    assert await ana.list_items("/blocked-users") == []


async def test_no_follow_survives_a_concurrent_block(create_user):
    for _ in range(10):
        ana, bo = await create_user(), await create_user()

        responses = await asyncio.gather(
            ana.put(f"/users/{bo.handle}/follow"),
            bo.put(f"/users/{ana.handle}/block"),
            bo.put(f"/users/{ana.handle}/follow"),
        )

        assert {response.status_code for response in responses} <= {200, 404}
        await assert_no_follows(ana, bo)


async def test_blocked_user_cannot_remove_the_block(create_user):
    ana, bo = await create_user(), await create_user()
    await block_user(ana, bo)

    assert_error(await bo.delete(f"/users/{ana.handle}/block"), 404, "not_found")

    assert get_handles(await ana.list_items("/blocked-users")) == [bo.handle]
    assert await bo.list_items("/blocked-users") == []


async def test_block_in_return_outlasts_the_first_block(create_user):
    ana, bo = await create_user(), await create_user()
    await block_user(ana, bo)
    await block_user(bo, ana)

    await unblock_user(ana, bo)

    assert_error(await ana.get(f"/users/{bo.handle}"), 404, "not_found")


async def test_repeated_block_is_listed_once(create_user):
    ana, bo = await create_user(), await create_user()

    await block_user(ana, bo)
    await block_user(ana, bo)

    assert get_handles(await ana.list_items("/blocked-users")) == [bo.handle]


@pytest.mark.parametrize(
    ("handle", "status", "code"), [("ana", 403, "forbidden"), ("nobody", 404, "not_found")]
)
async def test_blocking_oneself_or_an_unknown_handle_is_refused(create_user, handle, status, code):
    ana = await create_user("ana")

    assert_error(await ana.put(f"/users/{handle}/block"), status, code)
