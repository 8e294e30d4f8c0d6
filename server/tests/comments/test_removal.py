from uuid import UUID

import pytest
from sqlalchemy import select, update

from tests.support.api_user import assert_error
from tests.support.dilemmas import get_dilemma
from tests.support.social import (
    block_user,
    build_comment_body,
    delete_comment,
    follow_user,
    get_aura,
    get_profile,
    like_comment,
    list_comment_texts,
    list_comments,
    list_notification_kinds,
    post_comment,
)
from tossup.comments.erasure import erase_social_activity
from tossup.comments.removal import hide_comment, restore_comment
from tossup.models.comments import Comment
from tossup.models.relationships import Block
from tossup.models.users import User, UserStatus


@pytest.fixture
async def comment(ana, dilemma):
    return await post_comment(ana, dilemma, "Tea")


@pytest.fixture
def moderate(context):
    async def apply(action, comment):
        async with context.begin() as transaction:
            await action(transaction, UUID(comment["id"]))

    return apply


async def get_comment_count(user, dilemma):
    return (await get_dilemma(user, dilemma))["commentCount"]


async def test_repeated_deletion_removes_the_comment_once(asker, ana, dilemma, comment):
    await delete_comment(ana, comment)
    await delete_comment(ana, comment)

    assert await list_comments(ana, dilemma) == []
    assert await get_comment_count(ana, dilemma) == 0
    assert await get_aura(asker) == 0
    assert await list_notification_kinds(asker) == []
    assert_error(await ana.get(f"/comments/{comment['id']}"), 404, "not_found")


async def test_deleting_a_later_comment_keeps_the_aura(asker, ana, dilemma, comment):
    await delete_comment(ana, await post_comment(ana, dilemma))

    assert await get_aura(asker) == 2


async def test_comment_loop_gains_nothing(asker, ana, dilemma, comment):
    await delete_comment(ana, comment)
    await post_comment(ana, dilemma)

    assert await get_aura(asker) == 2


async def test_deleted_comment_with_replies_becomes_a_placeholder(ana, bob, dilemma, comment):
    reply = await post_comment(bob, dilemma, parent=comment)

    await delete_comment(ana, comment)

    [thread] = await list_comments(bob, dilemma)
    assert (thread["state"], thread["author"], thread["text"]) == ("deleted", None, "")
    assert thread["replies"] == [reply]


async def test_retry_after_deletion_returns_the_placeholder(ana, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body()
    await delete_comment(ana, await ana.call("POST", path, json=body))

    assert (await ana.call("POST", path, json=body))["state"] == "deleted"


async def test_deleting_another_users_comment_returns_403(asker, comment):
    assert_error(await asker.delete(f"/comments/{comment['id']}"), 403, "forbidden")


async def test_hidden_comment_is_readable_only_by_its_author(ana, bob, dilemma, comment, moderate):
    await moderate(hide_comment, comment)

    [own_comment] = await list_comments(ana, dilemma)
    assert (own_comment["state"], own_comment["text"]) == ("hidden", "Tea")
    assert await list_comments(bob, dilemma) == []
    assert await get_comment_count(bob, dilemma) == 0


async def test_restored_comment_is_listed_and_counted_again(bob, dilemma, comment, moderate):
    for action in (hide_comment, hide_comment, restore_comment, restore_comment):
        await moderate(action, comment)

    assert await list_comment_texts(bob, dilemma) == ["Tea"]
    assert await get_comment_count(bob, dilemma) == 1


async def test_comment_deleted_while_hidden_stays_deleted(ana, dilemma, comment, moderate):
    await moderate(hide_comment, comment)
    await delete_comment(ana, comment)

    await moderate(restore_comment, comment)

    assert await list_comments(ana, dilemma) == []
    assert await get_comment_count(ana, dilemma) == 0


async def test_suspended_authors_comment_becomes_a_placeholder(ana, bob, dilemma, comment, context):
    await post_comment(bob, dilemma, parent=comment)

    await context.execute(update(User).filter_by(id=ana.uuid).values(status=UserStatus.SUSPENDED))

    [thread] = await list_comments(bob, dilemma)
    assert (thread["state"], thread["author"], thread["text"]) == ("hidden", None, "")


async def test_repeated_erasure_undoes_comments_likes_follows_and_blocks(
    create_user, asker, ana, bob, dilemma, comment, context
):
    await post_comment(ana, dilemma, "Coffee")
    await like_comment(bob, comment)
    for _ in range(2):
        await post_comment(bob, dilemma, "@ana why?", parent=comment)
    await follow_user(bob, ana)
    await follow_user(ana, bob)
    await block_user(bob, await create_user())
    await block_user(await create_user(), bob)

    for _ in range(2):
        async with context.begin() as transaction:
            await erase_social_activity(transaction, bob.uuid)

    threads = await list_comments(ana, dilemma)
    assert [(item["text"], item["likeCount"], item["replyCount"]) for item in threads] == [
        ("Coffee", 0, 0),
        ("Tea", 0, 2),
    ]
    profile = await get_profile(ana)
    assert (profile["aura"], profile["followerCount"], profile["followingCount"]) == (0, 0, 0)
    assert (await get_aura(asker), await get_comment_count(ana, dilemma)) == (2, 2)
    texts = await context.execute(select(Comment.text).filter_by(author_id=bob.uuid))
    assert set(texts.scalars()) == {""}
    assert (await context.execute(select(Block))).all() == []
