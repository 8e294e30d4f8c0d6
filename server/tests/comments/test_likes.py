import asyncio

import pytest

from tests.support.accounts import get_aura
from tests.support.api_user import assert_error
from tests.support.social import (
    delete_comment,
    like_comment,
    list_comments,
    post_comment,
    unlike_comment,
)


@pytest.fixture
async def comment(ana, dilemma):
    return await post_comment(ana, dilemma)


async def test_concurrent_likes_count_once_per_user(create_user, ana, dilemma, comment):
    users = [await create_user() for _ in range(6)]

    await asyncio.gather(*(like_comment(user, comment) for user in users * 2))

    [thread] = await list_comments(ana, dilemma)
    assert (thread["likeCount"], thread["isLiked"]) == (6, False)
    assert await get_aura(ana) == 6


async def test_repeated_unlike_reverses_the_like_once(ana, ben, comment):
    assert (await like_comment(ben, comment))["isLiked"]

    await unlike_comment(ben, comment)
    result = await unlike_comment(ben, comment)

    assert (result["likeCount"], result["isLiked"]) == (0, False)
    assert await get_aura(ana) == 0


async def test_like_loop_gains_nothing_and_notifies_once(ana, ben, comment, connect_socket):
    socket = await connect_socket(ana)

    for _ in range(3):
        await like_comment(ben, comment)
        await unlike_comment(ben, comment)
    await like_comment(ben, comment)

    await socket.flush()
    assert len(socket.get_payloads("notification:new")) == 1
    assert await get_aura(ana) == 1


async def test_own_like_is_counted_and_earns_nothing(ana, comment):
    assert (await like_comment(ana, comment))["likeCount"] == 1
    assert await get_aura(ana) == 0


async def test_liking_a_deleted_comment_returns_404(ana, ben, comment):
    await delete_comment(ana, comment)

    assert_error(await ben.put(f"/comments/{comment['id']}/like"), 404, "not_found")
