"""People without access receive nothing and can do nothing."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.support.chat import (
    delete_message,
    get_error_code,
    list_conversation_ids,
    mark_read,
    request_send,
    send_message,
    set_reaction,
)
from tests.support.social import block_user
from tests.support.sockets import wait_until


@pytest.fixture(params=["non_member", "removed", "left", "blocked", "blocker"])
async def outsider(request, ana, ben, chat, group, ana_socket, create_user, connect_socket):
    """A user without access to a conversation of `ana`, on a socket that was opened earlier."""
    kind = request.param
    conversation = chat if kind in ("blocked", "blocker") else group
    user = await create_user() if kind == "non_member" else ben
    socket = await connect_socket(user)
    message = await send_message(ana_socket if kind == "non_member" else socket, conversation)
    match kind:
        case "removed":
            await ana.call("DELETE", f"/conversations/{group['id']}/members/{ben.id}")
        case "left":
            await ben.call("DELETE", f"/conversations/{group['id']}")
        case "blocked":
            await block_user(ana, ben)
        case "blocker":
            await block_user(ben, ana)
    await socket.flush()
    socket.events.clear()
    return SimpleNamespace(user=user, socket=socket, conversation=conversation, message=message)


async def test_every_route_returns_404(ana, outsider):
    body = {"name": "Mine", "memberIds": [ana.id], "sequence": 1}
    routes = [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/accept"),
        ("PUT", "/read"),
        ("POST", "/members"),
        ("DELETE", f"/members/{ana.id}"),
        ("DELETE", "/hidden-members"),
        ("GET", "/messages"),
        ("GET", "/message-changes?afterVersion=0"),
    ]
    conversation_id = outsider.conversation["id"]

    for method, path in routes:
        url = f"/conversations/{conversation_id}{path}"
        assert (await outsider.user.request(method, url, json=body)).status_code == 404, url
    assert conversation_id not in await list_conversation_ids(outsider.user)


async def test_every_event_is_refused(outsider):
    payload = {
        "conversationId": outsider.conversation["id"],
        "messageId": outsider.message["id"],
        "idempotencyKey": str(uuid4()),
        "body": "Hello",
        "emoji": "😂",
    }

    for event in ("message:send", "message:delete", "reaction:set", "typing"):
        assert get_error_code(await outsider.socket.request(event, payload)) == "not_found", event


@pytest.mark.parametrize("outsider", ["non_member", "removed", "left"], indirect=True)
async def test_group_activity_is_not_delivered(ana, group, cyrus_socket, ana_socket, outsider):
    message = await send_message(cyrus_socket, group)
    await set_reaction(ana_socket, message, "😂")
    await ana_socket.request("typing", {"conversationId": group["id"]})
    await mark_read(ana, message)
    await delete_message(cyrus_socket, message)
    await ana.call("PATCH", f"/conversations/{group['id']}", json={"name": "New"})

    await outsider.socket.flush()
    assert outsider.socket.events == []


async def test_revoked_session_receives_and_reads_nothing(ben, chat, ana_socket, ben_socket):
    await ben.call("POST", "/auth/signout")
    await wait_until(lambda: not ben_socket.connected)

    await send_message(ana_socket, chat)

    assert ben_socket.get_payloads("message:new") == []
    assert (await ben.get(f"/conversations/{chat['id']}/messages")).status_code == 401


async def test_expired_session_cannot_send(ana, chat, ana_socket, clock):
    clock.advance(timedelta(days=91))

    assert get_error_code(await request_send(ana_socket, chat)) == "unauthenticated"
