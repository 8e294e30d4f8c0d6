import pytest

from tests.support.social import block_user, follow_user, get_handles


async def add_follower(user, other):
    await follow_user(other, user)


@pytest.mark.parametrize(
    ("path", "add_relationship"),
    [
        ("/users/ana/followers", add_follower),
        ("/users/ana/following", follow_user),
        ("/following", follow_user),
        ("/blocked-users", block_user),
    ],
)
async def test_list_pages_newest_first_with_a_constant_query_count(
    create_user, record_queries, path, add_relationship
):
    ana = await create_user("ana")
    others = [await create_user() for _ in range(23)]
    await add_relationship(ana, others[0])
    with record_queries() as short_list_queries:
        await ana.call("GET", path)
    for other in others[1:]:
        await add_relationship(ana, other)

    with record_queries() as long_list_queries:
        await ana.call("GET", path)

    assert len(long_list_queries) == len(short_list_queries)
    assert get_handles(await ana.list_items(path)) == [other.handle for other in reversed(others)]


async def test_followers_show_whom_the_viewer_follows_and_omit_blocked_users(create_user):
    viewer, ana, followed, unfollowed, blocker = [await create_user() for _ in range(5)]
    for follower in (followed, unfollowed, blocker):
        await follow_user(follower, ana)
    await follow_user(viewer, followed)
    await block_user(blocker, viewer)

    followers = await viewer.list_items(f"/users/{ana.handle}/followers")

    assert {user["id"]: user["isFollowing"] for user in followers} == {
        followed.id: True,
        unfollowed.id: False,
    }


async def test_following_search_matches_only_followed_users(create_user):
    ana = await create_user()
    await create_user("mark")
    await follow_user(ana, await create_user("mara"))
    await follow_user(ana, await create_user("ben", display_name="Ben Marley"))
    await follow_user(ana, await create_user("theo"))

    assert get_handles(await ana.list_items("/following", query="MAR")) == ["ben", "mara"]
