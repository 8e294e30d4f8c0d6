import pytest

from tests.support.api_user import assert_error
from tests.support.dilemmas import cast_vote, close_dilemma, set_outcome
from tests.support.social import block_user, delete_comment, follow_user, post_comment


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


@pytest.mark.parametrize("until", ["0001-01-01T00:00:00+10:00", "9999-12-31T23:59:59-10:00"])
async def test_marking_read_with_a_time_out_of_range_returns_422(author, until):
    response = await author.post("/notifications/read", json={"until": until})

    assert_error(response, 422, "validation_failed")


async def test_group_whose_actor_was_blocked_starts_again_and_alerts(
    create_user, author, connect_socket
):
    blocked_follower = await create_user()
    await follow_user(blocked_follower, author)
    await block_user(author, blocked_follower)
    socket = await connect_socket(author)

    await follow_user(await create_user(), author)

    await socket.flush()
    assert [item["count"] for item in socket.get_payloads("notification:new")] == [1]


async def test_outcome_notification_follows_a_corrected_choice(
    create_user, author, dilemma, runtime
):
    voter = await create_user()
    await cast_vote(voter, dilemma)
    await close_dilemma(author, dilemma)
    await set_outcome(author, dilemma, 0)
    await runtime.wait_for_background_tasks()

    await set_outcome(author, dilemma, 1)

    labels = {
        item["kind"]: item["optionLabel"] for item in await voter.list_items("/notifications")
    }
    assert labels == {"dilemma_closed": "Tea", "outcome": "Coffee"}
