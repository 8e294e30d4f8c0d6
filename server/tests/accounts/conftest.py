from dataclasses import dataclass

import pytest

from tests.support.accounts import request_reset
from tests.support.api_user import ApiUser
from tests.support.chat import create_direct_chat, send_message
from tests.support.dilemmas import cast_vote, close_dilemma, create_dilemma, create_share_link
from tests.support.media import upload_photo
from tests.support.moderation import report_target
from tests.support.notifications import register_push_token
from tests.support.social import block_user, follow_user, like_comment, post_comment


@dataclass
class Activity:
    """`user` has used every feature. Everything that `user` typed contains "zebra"."""

    user: ApiUser
    friend: ApiUser
    friend_dilemma: dict
    conversation: dict


@pytest.fixture
async def activity(client, create_user, connect_socket):
    user = await create_user("zebra_handle", display_name="Zebra Name", bio="Zebra bio")
    friend = await create_user("friend")
    await user.call("PATCH", "/account", json={"avatarMediaId": (await upload_photo(user))["id"]})
    await register_push_token(user, "zebra")
    await upload_photo(user)
    await request_reset(client, user.email)
    await block_user(user, await create_user("blocked"))
    await block_user(await create_user("blocker"), user)
    await report_target(user, "user", friend.id, note="Zebra report")

    conversation = await create_direct_chat(user, friend)
    await follow_user(user, friend)
    await follow_user(friend, user)
    socket = await connect_socket(user)
    await send_message(
        socket, conversation, "Zebra message", mediaId=(await upload_photo(user))["id"]
    )
    reply = await send_message(await connect_socket(friend), conversation, "Friend's message")
    await socket.request("reaction:set", {"messageId": reply["id"], "emoji": "👍"})

    await post_own_dilemma(user, friend)
    friend_dilemma = await interact_with_dilemma(user, friend)
    return Activity(user, friend, friend_dilemma, conversation)


async def post_own_dilemma(user, friend):
    dilemma = await create_dilemma(
        user,
        options=("Zebra one", "Zebra two"),
        text="Zebra dilemma",
        tags=["zebra"],
        mediaIds=[(await upload_photo(user))["id"]],
    )
    await cast_vote(friend, dilemma)
    await post_comment(user, dilemma, "Zebra comment on own dilemma")
    await close_dilemma(user, dilemma)
    outcome = {"optionId": dilemma["options"][0]["id"], "note": "Zebra outcome"}
    await user.call("PUT", f"/dilemmas/{dilemma['id']}/outcome", json=outcome)


async def interact_with_dilemma(user, friend):
    dilemma = await create_dilemma(friend)
    await cast_vote(user, dilemma)
    await create_share_link(user, dilemma)
    await user.call("PUT", f"/dilemmas/{dilemma['id']}/save")
    comment = await post_comment(user, dilemma, "Zebra comment")
    await like_comment(user, await post_comment(friend, dilemma, "Friend's reply", parent=comment))
    return dilemma
