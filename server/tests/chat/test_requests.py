import asyncio

from tests.support.api_user import assert_error
from tests.support.chat import (
    accept_request,
    get_error_code,
    get_member,
    list_conversation_ids,
    list_messages,
    mark_read,
    send_message,
    start_chat,
)
from tests.support.social import follow_user


async def test_message_from_an_unfollowed_user_is_a_request(ana, ben, ana_socket):
    request = await start_chat(ana, ben)

    await send_message(ana_socket, request)

    assert await list_conversation_ids(ben, "request") == [request["id"]]
    assert await list_conversation_ids(ben) == []
    assert await ben.call("GET", "/conversations/counts") == {"unreadCount": 0, "requestCount": 1}


async def test_message_from_a_followed_user_is_no_request(ana, ben, ana_socket):
    chat = await start_chat(ana, ben)
    await follow_user(ben, ana)

    await send_message(ana_socket, chat)

    assert await list_conversation_ids(ben) == [chat["id"]]


async def test_recipient_sees_nothing_before_the_first_message(ana, ben):
    await start_chat(ana, ben)

    assert await list_conversation_ids(ben, "request") == []
    assert (await ben.call("GET", "/conversations/counts"))["requestCount"] == 0


async def test_accepting_moves_a_request_to_the_main_list(ana, ben, ana_socket):
    request = await start_chat(ana, ben)
    await send_message(ana_socket, request)

    await accept_request(ben, request)

    assert await list_conversation_ids(ben) == [request["id"]]
    assert await list_conversation_ids(ben, "request") == []
    assert await ana_socket.wait_for_event("conversation:changed") == {
        "conversationId": request["id"]
    }


async def test_replying_accepts_a_request(ana, ben, ana_socket, ben_socket):
    request = await start_chat(ana, ben)
    await send_message(ana_socket, request)

    await send_message(ben_socket, request)

    assert await list_conversation_ids(ben) == [request["id"]]


async def test_opening_the_chat_from_a_profile_does_not_accept(ana, ben, ana_socket):
    await send_message(ana_socket, await start_chat(ana, ben))

    assert (await start_chat(ben, ana))["state"] == "request"


async def test_sender_sees_no_read_state_typing_or_presence(ana, ben, ana_socket, connect_socket):
    request = await start_chat(ana, ben)
    message = await send_message(ana_socket, request)

    ben_socket = await connect_socket(ben)
    await mark_read(ben, message)
    await ben_socket.request("typing", {"conversationId": request["id"]})

    await ana_socket.flush()
    member = await get_member(ana, request, ben)
    assert (member["lastReadSequence"], member["online"]) == (None, False)
    assert [name for name, _payload in ana_socket.events] == ["message:new"]


async def test_request_takes_no_reaction(ana, ben, ana_socket, ben_socket):
    message = await send_message(ana_socket, await start_chat(ana, ben))

    result = await ben_socket.request("reaction:set", {"messageId": message["id"], "emoji": "😂"})

    assert get_error_code(result) == "forbidden"


async def test_request_causes_no_notification(ana, ben, ana_socket):
    await send_message(ana_socket, await start_chat(ana, ben))

    assert await ben.list_items("/notifications") == []


async def test_sender_cannot_tell_that_a_request_was_deleted(ana, ben, ana_socket):
    request = await start_chat(ana, ben)
    await send_message(ana_socket, request)
    conversations = await ana.list_items("/conversations")
    await ana_socket.flush()
    ana_socket.events.clear()

    await ben.call("DELETE", f"/conversations/{request['id']}")

    await ana_socket.flush()
    assert await list_conversation_ids(ben, "request") == []
    assert (await ana.list_items("/conversations"), ana_socket.events) == (conversations, [])


async def test_message_after_deletion_opens_a_new_request(ana, ben, ana_socket):
    request = await start_chat(ana, ben)
    await send_message(ana_socket, request, "First")
    await ben.call("DELETE", f"/conversations/{request['id']}")

    await send_message(ana_socket, request, "Second")

    assert await list_conversation_ids(ben, "request") == [request["id"]]
    assert [message["body"] for message in await list_messages(ben, request)] == ["Second"]


async def test_pair_has_one_conversation_under_concurrency(ana, ben):
    chats = await asyncio.gather(start_chat(ana, ben), start_chat(ben, ana), start_chat(ana, ben))

    assert len({chat["id"] for chat in chats}) == 1


async def test_chat_with_oneself_is_refused(ana):
    response = await ana.post("/conversations", json={"memberIds": [ana.id]})

    assert response.json()["fields"] == {"memberIds": "contains_self"}


async def test_conversation_51_in_a_day_is_refused_but_reopening_is_not(ana, create_user):
    users = [await create_user() for _ in range(51)]
    chats = [await start_chat(ana, user) for user in users[:50]]

    response = await ana.post("/conversations", json={"memberIds": [users[50].id]})

    assert_error(response, 429, "rate_limited")
    assert (await start_chat(ana, users[0]))["id"] == chats[0]["id"]
