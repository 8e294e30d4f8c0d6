import pytest

from tests.support.api_user import assert_error
from tests.support.dilemmas import create_dilemma
from tests.support.notifications import list_notification_kinds
from tests.support.social import block_user, list_comments, post_comment, request_comment


@pytest.fixture
async def parent(ana, dilemma):
    return await post_comment(ana, dilemma, "Tea")


async def test_reply_is_listed_under_its_parent_and_notifies_both_authors(
    author, ana, ben, dilemma, parent
):
    reply = await post_comment(ben, dilemma, "Why?", parent=parent)

    [thread] = await list_comments(ben, dilemma)
    assert (thread["replies"], thread["replyCount"], thread["repliesCursor"]) == ([reply], 1, None)
    assert await list_notification_kinds(ana) == ["comment"]
    assert await list_notification_kinds(author) == ["comment", "comment"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("Agreed", "@ben Agreed"), ("@BEN agreed", "@BEN agreed"), ("@bobby hi", "@ben @bobby hi")],
)
async def test_reply_to_a_reply_joins_the_thread_and_starts_with_the_handle(
    ana, ben, dilemma, parent, text, expected_text
):
    reply = await post_comment(ben, dilemma, parent=parent)

    answer = await post_comment(ana, dilemma, text, parent=reply)

    assert (answer["parentId"], answer["text"]) == (parent["id"], expected_text)
    assert await list_notification_kinds(ben) == ["mention"]


async def test_reply_without_room_for_the_handle_returns_422(ana, ben, dilemma, parent):
    reply = await post_comment(ben, dilemma, parent=parent)

    response = await request_comment(ana, dilemma, "x" * 500, parent=reply)

    assert response.json()["fields"] == {"text": "string_too_long"}


async def test_replies_continue_oldest_first_after_the_preview(
    ben, dilemma, parent, record_queries
):
    path = f"/comments/{parent['id']}/replies"
    with record_queries() as empty_list_queries:
        await ben.call("GET", path)
    replies = [await post_comment(ben, dilemma, str(index), parent=parent) for index in range(25)]

    [thread] = await list_comments(ben, dilemma)
    with record_queries() as long_list_queries:
        await ben.call("GET", path)

    assert (thread["replies"], thread["replyCount"]) == (replies[:3], 25)
    assert await ben.list_items(path, cursor=thread["repliesCursor"]) == replies[3:]
    assert len(long_list_queries) == len(empty_list_queries)


async def test_reply_count_stops_at_100(ben, dilemma, parent):
    await post_comment(ben, dilemma, "Coffee")
    for _ in range(101):
        await post_comment(ben, dilemma, parent=parent)

    assert [thread["replyCount"] for thread in await list_comments(ben, dilemma)] == [100, 0]


async def test_parent_on_another_dilemma_returns_404(author, ben, parent):
    response = await request_comment(ben, await create_dilemma(author), parent=parent)

    assert_error(response, 404, "not_found")


async def test_reply_is_returned_with_its_thread(ben, dilemma, parent):
    reply = await post_comment(ben, dilemma, parent=parent)

    result = await ben.call("GET", f"/comments/{reply['id']}")

    assert result == {"comment": reply, "thread": (await list_comments(ben, dilemma))[0]}


async def test_blocked_reply_is_neither_listed_nor_counted(ana, ben, dilemma, parent):
    await post_comment(ben, dilemma, parent=parent)
    await block_user(ben, ana)

    [thread] = await list_comments(ana, dilemma)

    assert (thread["replies"], thread["replyCount"]) == ([], 0)


async def test_block_removes_the_whole_thread(author, ana, ben, dilemma, parent):
    reply = await post_comment(author, dilemma, parent=parent)
    await block_user(ana, ben)

    assert await list_comments(ben, dilemma) == []
    assert_error(await ben.get(f"/comments/{parent['id']}/replies"), 404, "not_found")
    assert_error(await ben.get(f"/comments/{reply['id']}"), 404, "not_found")
    assert_error(await request_comment(ben, dilemma, parent=reply), 404, "not_found")
