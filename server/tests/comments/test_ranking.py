import random
from datetime import timedelta
from uuid import UUID, uuid4

from tests.support.api_user import assert_error
from tests.support.social import (
    delete_comment,
    like_comment,
    list_comment_texts,
    list_comments,
    post_comment,
    unlike_comment,
)
from tossup.comments.ranking import calculate_initial_sort_key
from tossup.models.comments import Comment


async def insert_comments(context, author, dilemma, comment_count):
    """Insert comments in pairs that share a creation time, and return their ids."""
    times = [context.now - timedelta(seconds=index // 2) for index in range(comment_count)]
    comments = [
        Comment(
            dilemma_id=UUID(dilemma["id"]),
            author_id=author.uuid,
            idempotency_key=uuid4(),
            text="Tea",
            sort_key=calculate_initial_sort_key(created_at),
            created_at=created_at,
        )
        for created_at in times
    ]
    async with context.begin() as transaction:
        await transaction.add(*comments)
    return [str(comment.id) for comment in comments]


async def test_like_is_worth_ten_hours(ana, ben, dilemma, clock):
    await like_comment(ben, await post_comment(ana, dilemma, "liked"))
    clock.advance(timedelta(hours=9.9))
    await post_comment(ana, dilemma, "9.9 hours newer")
    clock.advance(timedelta(hours=0.2))
    await post_comment(ana, dilemma, "10.1 hours newer")

    assert await list_comment_texts(ana, dilemma) == [
        "10.1 hours newer",
        "liked",
        "9.9 hours newer",
    ]


async def test_reply_is_worth_five_hours(ana, ben, dilemma, clock):
    await post_comment(ben, dilemma, parent=await post_comment(ana, dilemma, "answered"))
    clock.advance(timedelta(hours=4.9))
    await post_comment(ana, dilemma, "4.9 hours newer")
    clock.advance(timedelta(hours=0.2))
    await post_comment(ana, dilemma, "5.1 hours newer")

    assert await list_comment_texts(ana, dilemma) == [
        "5.1 hours newer",
        "answered",
        "4.9 hours newer",
    ]


async def test_own_likes_and_replies_carry_no_weight(ana, dilemma):
    older_comment = await post_comment(ana, dilemma, "older")
    await post_comment(ana, dilemma, "newer")

    await like_comment(ana, older_comment)
    await post_comment(ana, dilemma, parent=older_comment)

    assert await list_comment_texts(ana, dilemma) == ["newer", "older"]


async def test_undone_likes_and_replies_carry_no_weight(ana, ben, dilemma):
    older_comment = await post_comment(ana, dilemma, "older")
    await post_comment(ana, dilemma, "newer")
    await like_comment(ben, older_comment)
    reply = await post_comment(ben, dilemma, parent=older_comment)

    await unlike_comment(ben, older_comment)
    await delete_comment(ben, reply)

    assert await list_comment_texts(ana, dilemma) == ["newer", "older"]


async def test_paging_keeps_the_first_order_while_scores_and_time_change(
    ana, ben, dilemma, context, clock
):
    await insert_comments(context, ana, dilemma, 100)
    generator = random.Random(1)
    for comment in generator.sample(await list_comments(ben, dilemma), 30):
        await like_comment(ben, comment)
    expected_comments = await list_comments(ben, dilemma)
    path = f"/dilemmas/{dilemma['id']}/comments"

    page = await ben.call("GET", path)
    comments = page["items"]
    while page["nextCursor"]:
        clock.advance(timedelta(hours=7))
        for comment in generator.sample(expected_comments, 15):
            await (unlike_comment if comment["isLiked"] else like_comment)(ben, comment)
        await post_comment(ben, dilemma, parent=generator.choice(expected_comments))
        page = await ben.call("GET", path, params={"cursor": page["nextCursor"]})
        comments += page["items"]

    assert [comment["id"] for comment in comments] == [item["id"] for item in expected_comments]


async def test_5000_comments_page_once_each_with_a_constant_query_count(
    ana, dilemma, context, record_queries
):
    with record_queries() as empty_page_queries:
        await list_comments(ana, dilemma)
    comment_ids = await insert_comments(context, ana, dilemma, 5000)

    with record_queries() as all_page_queries:
        comments = await list_comments(ana, dilemma)

    assert sorted(comment["id"] for comment in comments) == sorted(comment_ids)
    assert len(all_page_queries) == 250 * len(empty_page_queries)


async def test_invalid_cursor_returns_422(ana, dilemma):
    response = await ana.get(f"/dilemmas/{dilemma['id']}/comments", params={"cursor": "invalid"})

    assert_error(response, 422, "validation_failed")
