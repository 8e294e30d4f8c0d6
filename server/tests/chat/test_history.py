import pytest

from tests.support.api_user import assert_error
from tests.support.chat import (
    create_direct_chat,
    delete_message,
    list_conversation_ids,
    list_messages,
    send_message,
    set_reaction,
)
from tossup.chat import message_queries


async def get_page(user, conversation, **params):
    return await user.call("GET", f"/conversations/{conversation['id']}/messages", params=params)


async def get_changes(user, conversation, version):
    path = f"/conversations/{conversation['id']}/message-changes"
    return await user.call("GET", path, params={"afterVersion": version})


async def test_cursor_pages_through_every_message(ben, chat, ana_socket):
    messages = [await send_message(ana_socket, chat) for _ in range(41)]

    listed = await list_messages(ben, chat)

    assert [message["id"] for message in listed] == [message["id"] for message in messages[::-1]]


@pytest.mark.parametrize(
    ("position", "expected_sequences", "has_older", "has_newer"),
    [
        ({}, [9, 8, 7], True, False),
        ({"before": 5}, [4, 3, 2], True, True),
        ({"before": 3}, [2, 1], False, True),
        ({"after": 2}, [5, 4, 3], True, True),
        ({"after": 7}, [9, 8], True, False),
        ({"around": 5}, [6, 5, 4], True, True),
        ({"around": 1}, [2, 1], False, True),
        ({"around": 9}, [9, 8, 7], True, False),
    ],
)
async def test_page_at_a_position(
    ben, chat, ana_socket, position, expected_sequences, has_older, has_newer
):
    for _ in range(9):
        await send_message(ana_socket, chat)

    page = await get_page(ben, chat, limit=3, **position)

    assert [message["sequence"] for message in page["items"]] == expected_sequences
    assert (page["nextCursor"] is not None, page["hasNewer"]) == (has_older, has_newer)


async def test_two_positions_are_refused(ben, chat):
    response = await ben.get(f"/conversations/{chat['id']}/messages?before=2&after=1")

    assert_error(response, 422, "validation_failed")


async def test_changes_hold_new_messages_deletions_and_reactions(ben, chat, ana_socket):
    _unchanged, deleted, reacted = [await send_message(ana_socket, chat) for _ in range(3)]
    version = (await get_page(ben, chat))["version"]
    await delete_message(ana_socket, deleted)
    await set_reaction(ana_socket, reacted, "😂")
    await send_message(ana_socket, chat, "New")

    changes = await get_changes(ben, chat, version)

    assert [
        (message["sequence"], message["body"], len(message["reactions"]))
        for message in changes["items"]
    ] == [(2, "", 0), (3, "Hello", 1), (4, "New", 0)]
    assert (await get_changes(ben, chat, changes["version"]))["items"] == []


async def test_listed_version_rises_with_a_deletion(ben, chat, ana_socket):
    deleted = await delete_message(ana_socket, await send_message(ana_socket, chat))

    [conversation] = await ben.list_items("/conversations")

    assert conversation["version"] == deleted["version"] == 2


async def test_too_many_changes_are_reported_as_incomplete(ben, chat, ana_socket, monkeypatch):
    monkeypatch.setattr(message_queries, "MAX_CHANGE_COUNT", 1)
    await send_message(ana_socket, chat)
    await send_message(ana_socket, chat)

    assert await get_changes(ben, chat, 0) == {"items": [], "version": 2, "isComplete": False}


async def test_conversations_are_listed_by_latest_message(ana, cyrus, chat, ana_socket):
    other_chat = await create_direct_chat(ana, cyrus)
    await send_message(ana_socket, other_chat)
    await send_message(ana_socket, chat, "Latest")

    conversations = await ana.list_items("/conversations")

    assert [item["id"] for item in conversations] == [chat["id"], other_chat["id"]]
    assert conversations[0]["lastMessage"]["body"] == "Latest"


async def test_conversation_list_pages_with_a_constant_query_count(
    ana, create_user, record_queries
):
    chats = [await create_direct_chat(ana, await create_user()) for _ in range(22)]

    with record_queries() as statements:
        conversation_ids = await list_conversation_ids(ana)

    assert conversation_ids == [chat["id"] for chat in chats[::-1]]
    assert len(statements) == 4


@pytest.mark.parametrize("path", ["messages", "message-changes?afterVersion=0"])
async def test_message_lists_have_a_constant_query_count(
    ben, chat, ana_socket, record_queries, runtime, path
):
    first = await send_message(ana_socket, chat)
    for _ in range(5):
        await set_reaction(
            ana_socket, await send_message(ana_socket, chat, quotedId=first["id"]), "👍"
        )
    await runtime.wait_for_background_tasks()

    with record_queries() as statements:
        page = await ben.call("GET", f"/conversations/{chat['id']}/{path}")

    assert (len(page["items"]), len(statements)) == (6, 3)
