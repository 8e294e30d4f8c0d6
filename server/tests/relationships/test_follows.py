import asyncio

from tests.support.accounts import get_aura
from tests.support.api_user import assert_error
from tests.support.social import follow_user, get_profile, unfollow_user
from tossup.models.users import UserStatus
from tossup.relationships.follows import FOLLOW_LIMIT


async def test_follow_updates_both_profiles_and_awards_aura(create_user):
    ana, bo = await create_user(), await create_user()

    profile = await follow_user(ana, bo)

    assert (profile["isFollowing"], profile["followerCount"], profile["aura"]) == (True, 1, 5)
    ana_seen_by_bo = await bo.call("GET", f"/users/{ana.handle}")
    assert ana_seen_by_bo["followingCount"] == 1
    assert (ana_seen_by_bo["isFollowedBy"], ana_seen_by_bo["isFollowing"]) == (True, False)


async def test_repeated_follow_counts_once(create_user):
    ana, bo = await create_user(), await create_user()

    await asyncio.gather(*(follow_user(ana, bo) for _ in range(5)))

    profile = await get_profile(bo)
    assert (profile["followerCount"], profile["aura"]) == (1, 5)


async def test_repeated_unfollow_reverses_the_follow_once(create_user):
    ana, bo = await create_user(), await create_user()
    await follow_user(ana, bo)

    await unfollow_user(ana, bo)
    profile = await unfollow_user(ana, bo)

    assert (profile["isFollowing"], profile["followerCount"], profile["aura"]) == (False, 0, 0)
    assert (await get_profile(ana))["followingCount"] == 0


async def test_follow_loop_gains_nothing_and_notifies_once(create_user, connect_socket):
    ana, bo = await create_user(), await create_user()
    socket = await connect_socket(bo)

    for _ in range(3):
        await follow_user(ana, bo)
        await unfollow_user(ana, bo)
    await follow_user(ana, bo)

    await socket.flush()
    assert len(socket.get_payloads("notification:new")) == 1
    assert [item["kind"] for item in await bo.list_items("/notifications")] == ["follow"]
    assert await get_aura(bo) == 5


async def test_concurrent_mutual_follows_lose_no_point(create_user):
    users = [await create_user() for _ in range(6)]

    await asyncio.gather(
        *(follow_user(user, other) for user in users for other in users if user is not other)
    )

    for user in users:
        profile = await get_profile(user)
        assert (profile["followerCount"], profile["followingCount"], profile["aura"]) == (5, 5, 25)


async def test_following_oneself_returns_403(create_user):
    ana = await create_user()

    assert_error(await ana.put(f"/users/{ana.handle}/follow"), 403, "forbidden")


async def test_following_a_suspended_user_returns_404(create_user):
    ana, bo = await create_user(), await create_user(status=UserStatus.SUSPENDED)

    assert_error(await ana.put(f"/users/{bo.handle}/follow"), 404, "not_found")


async def test_follow_beyond_the_daily_limit_is_refused_but_a_repeat_is_not(create_user, runtime):
    ana, bo, cy = await create_user(), await create_user(), await create_user()
    for _ in range(499):
        await runtime.rate_limiter.consume(FOLLOW_LIMIT, ana.uuid)
    await follow_user(ana, bo)

    response = await ana.put(f"/users/{cy.handle}/follow")

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "follows"
    assert (await get_profile(cy))["followerCount"] == 0
    assert (await follow_user(ana, bo))["isFollowing"]
