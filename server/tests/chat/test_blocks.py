import pytest
from sqlalchemy import update

from tests.support.api_user import assert_error
from tests.support.chat import (
    get_conversation,
    list_conversation_ids,
    list_messages,
    mark_read,
    send_message,
    set_reaction,
)
from tests.support.social import block_user
from tossup.models.users import User, UserStatus


@pytest.fixture(params=["ben blocks cy", "cy blocks ben"])
async def block(request, ben, cy, group):
    await (block_user(ben, cy) if request.param == "ben blocks cy" else block_user(cy, ben))


async def test_chat_cannot_be_opened_across_a_block(ben, cy, block):
    response = await ben.post("/conversations", json={"memberIds": [cy.id]})

    assert_error(response, 404, "not_found")


async def test_group_message_is_a_placeholder_across_a_block(
    ben, group, block, ana_socket, ben_socket, cy_socket
):
    await send_message(cy_socket, group, "Secret")

    [message] = await list_messages(ben, group)
    assert (message["status"], message["body"], message["sender"]) == ("unavailable", "", None)
    assert await ben_socket.wait_for_event("message:new") == message
    assert (await ana_socket.wait_for_event("message:new"))["body"] == "Secret"


async def test_blocked_user_appears_in_no_response_or_event(
    ben, cy, group, block, ana_socket, ben_socket, connect_socket
):
    cy_socket = await connect_socket(cy)
    original = await send_message(cy_socket, group, "Secret")
    reply = await send_message(ana_socket, group, quotedId=original["id"])
    await set_reaction(cy_socket, reply, "😂")
    await set_reaction(ana_socket, reply, "👍")
    await cy_socket.request("typing", {"conversationId": group["id"]})
    await mark_read(cy, reply)

    await ben_socket.flush()
    responses = [
        await ben.list_items("/conversations"),
        await ben.list_items("/notifications"),
        await list_messages(ben, group),
    ]
    for text in (cy.id, cy.handle, "Secret", "😂"):
        assert text not in str([responses, ben_socket.events])
    assert len(ben_socket.get_payloads("reaction:changed")) == 1


async def test_blocked_messages_are_not_unread(ben, group, block, cy_socket):
    await send_message(cy_socket, group)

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

    await context.execute(
        update(User).where(User.id == ben.uuid).values(status=UserStatus.SUSPENDED)
    )

    assert await list_conversation_ids(ana) == [group["id"]]
    assert (await list_messages(ana, group))[0]["status"] == "unavailable"
