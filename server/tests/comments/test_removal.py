import pytest
from sqlalchemy import select

from tests.support.accounts import get_aura
from tests.support.api_user import assert_error
from tests.support.database import run_command, suspend_user
from tests.support.dilemmas import get_dilemma
from tests.support.notifications import list_notification_kinds
from tests.support.social import (
    block_user,
    build_comment_body,
    delete_comment,
    follow_user,
    get_profile,
    like_comment,
    list_comment_texts,
    list_comments,
    post_comment,
)
from tossup.comments.erasure import erase_social_activity
from tossup.comments.removal import set_comment_hidden
from tossup.models.comments import Comment
from tossup.models.relationships import Block


@pytest.fixture
async def comment(ana, dilemma):
    return await post_comment(ana, dilemma, "Tea")


async def get_comment_count(user, dilemma):
    return (await get_dilemma(user, dilemma))["commentCount"]


async def test_repeated_deletion_removes_the_comment_once(author, ana, dilemma, comment):
    await delete_comment(ana, comment)
    await delete_comment(ana, comment)

    assert await list_comments(ana, dilemma) == []
    assert await get_comment_count(ana, dilemma) == 0
    assert await get_aura(author) == 0
    assert await list_notification_kinds(author) == []
    assert_error(await ana.get(f"/comments/{comment['id']}"), 404, "not_found")


async def test_deleting_a_later_comment_keeps_the_aura(author, ana, dilemma, comment):
    await delete_comment(ana, await post_comment(ana, dilemma))

    assert await get_aura(author) == 2


async def test_comment_loop_gains_nothing(author, ana, dilemma, comment):
    await delete_comment(ana, comment)
    await post_comment(ana, dilemma)

    assert await get_aura(author) == 2


async def test_deleted_comment_with_replies_becomes_a_placeholder(ana, ben, dilemma, comment):
    reply = await post_comment(ben, dilemma, parent=comment)

    await delete_comment(ana, comment)

    [thread] = await list_comments(ben, dilemma)
    assert (thread["state"], thread["author"], thread["text"]) == ("deleted", None, "")
    assert thread["replies"] == [reply]


async def test_retry_after_deletion_returns_the_placeholder(ana, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body()
    await delete_comment(ana, await ana.call("POST", path, json=body))

    assert (await ana.call("POST", path, json=body))["state"] == "deleted"


async def test_deleting_another_users_comment_returns_403(author, comment):
    assert_error(await author.delete(f"/comments/{comment['id']}"), 403, "forbidden")


async def test_hidden_comment_is_readable_only_by_its_author(ana, ben, dilemma, comment, context):
    await run_command(context, set_comment_hidden, comment["id"], is_hidden=True)

    [own_comment] = await list_comments(ana, dilemma)
    assert (own_comment["state"], own_comment["text"]) == ("hidden", "Tea")
    assert await list_comments(ben, dilemma) == []
    assert await get_comment_count(ben, dilemma) == 0


async def test_restored_comment_is_listed_and_counted_again(ben, dilemma, comment, context):
    for is_hidden in (True, True, False, False):
        await run_command(context, set_comment_hidden, comment["id"], is_hidden=is_hidden)

    assert await list_comment_texts(ben, dilemma) == ["Tea"]
    assert await get_comment_count(ben, dilemma) == 1


async def test_comment_deleted_while_hidden_stays_deleted(ana, dilemma, comment, context):
    await run_command(context, set_comment_hidden, comment["id"], is_hidden=True)
    await delete_comment(ana, comment)

    await run_command(context, set_comment_hidden, comment["id"], is_hidden=False)

    assert await list_comments(ana, dilemma) == []
    assert await get_comment_count(ana, dilemma) == 0


async def test_suspended_authors_comment_becomes_a_placeholder(ana, ben, dilemma, comment, context):
    await post_comment(ben, dilemma, parent=comment)

    await suspend_user(context, ana)

    [thread] = await list_comments(ben, dilemma)
    assert (thread["state"], thread["author"], thread["text"]) == ("hidden", None, "")


async def test_repeated_erasure_undoes_comments_likes_follows_and_blocks(
    create_user, author, ana, ben, dilemma, comment, context
):
    await post_comment(ana, dilemma, "Coffee")
    await like_comment(ben, comment)
    for _ in range(2):
        await post_comment(ben, dilemma, "@ana why?", parent=comment)
    await follow_user(ben, ana)
    await follow_user(ana, ben)
    await block_user(ben, await create_user())
    await block_user(await create_user(), ben)

    for _ in range(2):
        await run_command(context, erase_social_activity, ben.id)

    threads = await list_comments(ana, dilemma)
    assert [(item["text"], item["likeCount"], item["replyCount"]) for item in threads] == [
        ("Coffee", 0, 0),
        ("Tea", 0, 2),
    ]
    profile = await get_profile(ana)
    assert (profile["aura"], profile["followerCount"], profile["followingCount"]) == (0, 0, 0)
    assert (await get_aura(author), await get_comment_count(ana, dilemma)) == (2, 2)
    texts = await context.execute(select(Comment.text).filter_by(author_id=ben.uuid))
    assert set(texts.scalars()) == {""}
    assert (await context.execute(select(Block))).all() == []
