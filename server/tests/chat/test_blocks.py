import pytest

from tests.support.api_user import assert_error
from tests.support.chat import (
    get_conversation,
    list_conversation_ids,
    list_messages,
    mark_read,
    send_message,
    set_reaction,
)
from tests.support.database import suspend_user
from tests.support.social import block_user


@pytest.fixture(params=["ben blocks cyrus", "cyrus blocks ben"])
async def block(request, ben, cyrus, group):
    await (
        block_user(ben, cyrus) if request.param == "ben blocks cyrus" else block_user(cyrus, ben)
    )


async def test_chat_cannot_be_opened_across_a_block(ben, cyrus, block):
    response = await ben.post("/conversations", json={"memberIds": [cyrus.id]})

    assert_error(response, 404, "not_found")


async def test_group_message_is_a_placeholder_across_a_block(
    ben, group, block, ana_socket, ben_socket, cyrus_socket
):
    await send_message(cyrus_socket, group, "Secret")

    [message] = await list_messages(ben, group)
    assert (message["status"], message["body"], message["sender"]) == ("unavailable", "", None)
    assert await ben_socket.wait_for_event("message:new") == message
    assert (await ana_socket.wait_for_event("message:new"))["body"] == "Secret"


async def test_blocked_user_appears_in_no_response_or_event(
    ben, cyrus, group, block, ana_socket, ben_socket, connect_socket
):
    cyrus_socket = await connect_socket(cyrus)
    original = await send_message(cyrus_socket, group, "Secret")
    reply = await send_message(ana_socket, group, quotedId=original["id"])
    await set_reaction(cyrus_socket, reply, "😂")
    await set_reaction(ana_socket, reply, "👍")
    await cyrus_socket.request("typing", {"conversationId": group["id"]})
    await mark_read(cyrus, reply)

    await ben_socket.flush()
    responses = [
        await ben.list_items("/conversations"),
        await ben.list_items("/notifications"),
        await list_messages(ben, group),
    ]
    for text in (cyrus.id, cyrus.handle, "Secret", "😂"):
        assert text not in str([responses, ben_socket.events])
    assert len(ben_socket.get_payloads("reaction:changed")) == 1


async def test_blocked_messages_are_not_unread(ben, group, block, cyrus_socket):
    await send_message(cyrus_socket, group)

    assert (await get_conversation(ben, group))["unreadCount"] == 0


async def test_blocked_owner_is_not_named(ana, ben, group):
    await block_user(ben, ana)

    conversation = await get_conversation(ben, group)

    assert (conversation["ownerId"], conversation["memberCount"]) == (None, 3)


async def test_unblocking_restores_the_direct_conversation(ana, ben, chat):
    await block_user(ana, ben)

    await ana.call("DELETE", f"/users/{ben.handle}/block")

    assert await list_conversation_ids(ben) == [chat["id"]]


async def test_suspended_users_messages_are_hidden(ana, ben, chat, group, ben_socket, context):
    await send_message(ben_socket, group)

    await suspend_user(context, ben)

    assert await list_conversation_ids(ana) == [group["id"]]
    assert (await list_messages(ana, group))[0]["status"] == "unavailable"
