from tests.support.dilemmas import create_dilemma
from tests.support.social import block_user, follow_user, get_handles


async def list_suggested_handles(viewer):
    return get_handles(await viewer.list_items("/suggested-users"))


async def test_new_user_gets_authors_of_public_dilemmas_by_aura(create_user):
    viewer = await create_user()
    await create_dilemma(viewer)
    await create_dilemma(await create_user("newcomer"))
    await create_dilemma(await create_user("regular", aura=500))
    await create_dilemma(await create_user("private"), visibility="unlisted")

    assert await list_suggested_handles(viewer) == ["regular", "newcomer"]


async def test_people_whom_followees_follow_come_first(create_user):
    viewer, friend = await create_user(), await create_user()
    await follow_user(viewer, friend)
    await follow_user(friend, await create_user("indirect"))
    await create_dilemma(await create_user("regular", aura=500))

    assert await list_suggested_handles(viewer) == ["indirect", "regular"]


async def test_followed_and_blocked_users_are_not_suggested(create_user):
    viewer, followed, blocker = [await create_user() for _ in range(3)]
    await create_dilemma(followed)
    await create_dilemma(blocker)
    await follow_user(viewer, followed)
    await block_user(blocker, viewer)

    assert await list_suggested_handles(viewer) == []


async def test_query_count_does_not_grow_with_suggestions(create_user, record_queries):
    viewer = await create_user()
    with record_queries() as empty_list_queries:
        await list_suggested_handles(viewer)
    for _ in range(5):
        await create_dilemma(await create_user())

    with record_queries() as long_list_queries:
        await list_suggested_handles(viewer)

    assert len(long_list_queries) == len(empty_list_queries)
