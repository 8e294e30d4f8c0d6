from tests.support.chat import get_conversation, get_member, mark_read, send_message


async def test_unread_counts_leave_out_own_messages(ben, chat, group, ana_socket, ben_socket):
    await send_message(ana_socket, chat)
    await send_message(ben_socket, chat)
    await send_message(ana_socket, chat)
    await send_message(ana_socket, group)

    assert (await get_conversation(ben, chat))["unreadCount"] == 2
    assert (await ben.call("GET", "/conversations/counts"))["unreadCount"] == 3


async def test_reading_clears_the_count_and_notification(ben, chat, ana_socket):
    await mark_read(ben, await send_message(ana_socket, chat))

    assert (await get_conversation(ben, chat))["unreadCount"] == 0
    assert (await ben.list_items("/notifications"))[0]["read"]


async def test_sender_learns_the_read_position(ana, ben, chat, ana_socket):
    await mark_read(ben, await send_message(ana_socket, chat))

    event = await ana_socket.wait_for_event("conversation:read")

    assert event == {"conversationId": chat["id"], "userId": ben.id, "sequence": 1}
    assert (await get_member(ana, chat, ben))["lastReadSequence"] == 1


async def test_read_position_never_moves_back(ben, chat, ana_socket):
    first, second = await send_message(ana_socket, chat), await send_message(ana_socket, chat)
    await mark_read(ben, second)

    await mark_read(ben, first)

    assert (await get_conversation(ben, chat))["lastReadSequence"] == 2


async def test_future_message_cannot_be_marked_read(ben, chat, ana_socket):
    await mark_read(ben, {"conversationId": chat["id"], "sequence": 50})

    await send_message(ana_socket, chat)

    assert (await get_conversation(ben, chat))["unreadCount"] == 1


async def test_typing_reaches_only_the_others(ana, chat, ana_socket, ben_socket):
    await ana_socket.request("typing", {"conversationId": chat["id"]})

    assert await ben_socket.wait_for_event("typing") == {
        "conversationId": chat["id"],
        "userId": ana.id,
    }
    assert ana_socket.get_payloads("typing") == []
