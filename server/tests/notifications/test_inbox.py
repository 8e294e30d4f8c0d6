import pytest

from tests.support.dilemmas import cast_vote, create_dilemma
from tests.support.social import block_user, delete_comment, follow_user, post_comment


@pytest.fixture
async def author(create_user):
    return await create_user("author")


@pytest.fixture
async def dilemma(author):
    return await create_dilemma(author)


async def count_unread(user):
    return (await user.call("GET", "/notifications/unread-count"))["count"]


async def mark_read(user, notification):
    await user.call("POST", "/notifications/read", json={"until": notification["updatedAt"]})


async def test_votes_share_one_anonymous_row(create_user, author, dilemma):
    for _ in range(3):
        await cast_vote(await create_user(), dilemma)

    [notification] = await author.list_items("/notifications")

    assert (notification["kind"], notification["count"]) == ("vote", 3)
    assert notification["actor"] is None


async def test_grouped_row_names_the_latest_actor(create_user, author):
    for handle in ("first", "second"):
        await follow_user(await create_user(handle), author)

    [notification] = await author.list_items("/notifications")

    assert (notification["actor"]["handle"], notification["count"]) == ("second", 2)


async def test_read_group_becomes_unread_and_counts_from_one(create_user, author):
    await follow_user(await create_user(), author)
    await mark_read(author, (await author.list_items("/notifications"))[0])

    await follow_user(await create_user(), author)

    [notification] = await author.list_items("/notifications")
    assert (notification["read"], notification["count"]) == (False, 1)


async def test_marking_read_leaves_later_notifications_unread(create_user, author, dilemma):
    await follow_user(await create_user(), author)
    [displayed_notification] = await author.list_items("/notifications")
    await cast_vote(await create_user(), dilemma)

    await mark_read(author, displayed_notification)

    assert await count_unread(author) == 1


async def test_muted_kind_is_not_stored(create_user, author, dilemma):
    await author.call("PATCH", "/account", json={"mutedNotificationKinds": ["vote"]})
    voter = await create_user()

    await cast_vote(voter, dilemma)
    await follow_user(voter, author)

    assert [item["kind"] for item in await author.list_items("/notifications")] == ["follow"]


async def test_deleted_comment_leaves_the_inbox(create_user, author, dilemma):
    commenter = await create_user()
    comment = await post_comment(commenter, dilemma)

    await delete_comment(commenter, comment)

    assert await author.list_items("/notifications") == []


async def test_blocked_actor_is_not_counted_as_unread(create_user, author, dilemma):
    commenter = await create_user()
    await post_comment(commenter, dilemma)

    await block_user(commenter, author)

    assert await count_unread(author) == 0


async def test_list_pages_with_a_constant_query_count(create_user, author, dilemma, record_queries):
    commenter = await create_user()
    with record_queries() as empty_list_queries:
        await author.call("GET", "/notifications")
    comment_ids = [(await post_comment(commenter, dilemma))["id"] for _ in range(23)]

    with record_queries() as full_page_queries:
        await author.call("GET", "/notifications")

    assert len(full_page_queries) == len(empty_list_queries)
    notifications = await author.list_items("/notifications")
    assert [item["commentId"] for item in notifications] == comment_ids[::-1]
