from uuid import UUID

import pytest

from tests.support.chat import (
    delete_message,
    get_conversation,
    get_error_code,
    list_messages,
    send_message,
    set_reaction,
)
from tests.support.database import run_command
from tests.support.media import list_media_files, upload_photo
from tossup.chat.message_changes import set_message_hidden
from tossup.chat.message_queries import get_readable_message
from tossup.core.errors import NotFoundError


async def test_deletion_reaches_every_member(group, ana_socket, ben_socket, cyrus_socket):
    message = await send_message(ana_socket, group)

    await delete_message(ana_socket, message)

    for socket in (ana_socket, ben_socket, cyrus_socket):
        event = await socket.wait_for_event("message:deleted")
        assert (event["id"], event["deletedForAll"], event["body"]) == (message["id"], True, "")


async def test_deletion_removes_the_text_from_quotes(ben, chat, ana_socket, ben_socket):
    original = await send_message(ana_socket, chat, "Secret")
    await send_message(ben_socket, chat, quotedId=original["id"])

    await delete_message(ana_socket, original)

    messages = await list_messages(ben, chat)
    assert messages[0]["quote"]["status"] == "deleted"
    assert "Secret" not in str(messages)


async def test_deletion_removes_the_preview_and_unread_count(ben, chat, ana_socket):
    await delete_message(ana_socket, await send_message(ana_socket, chat, "Secret"))

    conversation = await get_conversation(ben, chat)

    assert (conversation["lastMessage"]["body"], conversation["unreadCount"]) == ("", 0)


async def test_deletion_removes_the_file(ana, chat, ana_socket, client, runtime):
    photo = await upload_photo(ana)

    await delete_message(ana_socket, await send_message(ana_socket, chat, mediaId=photo["id"]))

    assert (await client.get(photo["url"])).status_code == 404
    assert list_media_files(runtime) == []


async def test_repeated_deletion_changes_nothing(chat, ana_socket):
    deleted = await delete_message(ana_socket, await send_message(ana_socket, chat))

    assert await delete_message(ana_socket, deleted) == deleted


async def test_group_owner_cannot_delete_a_members_message(group, ana_socket, ben_socket):
    message = await send_message(ben_socket, group)

    acknowledgement = await ana_socket.request("message:delete", {"messageId": message["id"]})

    assert get_error_code(acknowledgement) == "forbidden"


async def test_reaction_reaches_the_other_member(ben, chat, ana_socket, ben_socket):
    await set_reaction(ben_socket, await send_message(ana_socket, chat), "😂")

    event = await ana_socket.wait_for_event("reaction:changed")

    assert event["reactions"] == [{"userId": ben.id, "emoji": "😂"}]


@pytest.mark.parametrize("emoji", ["❤️", "👍🏽", "👩‍👩‍👧", "🇵🇹", "1️⃣", "😂"])
async def test_second_reaction_replaces_the_first(ana, chat, ana_socket, emoji):
    message = await set_reaction(ana_socket, await send_message(ana_socket, chat), "😂")

    message = await set_reaction(ana_socket, message, emoji)

    assert message["reactions"] == [{"userId": ana.id, "emoji": emoji}]


async def test_null_removes_the_reaction(chat, ana_socket):
    message = await set_reaction(ana_socket, await send_message(ana_socket, chat), "😂")

    assert (await set_reaction(ana_socket, message, None))["reactions"] == []


@pytest.mark.parametrize("emoji", ["", "a", "😂😂", "<b>"])
async def test_reaction_must_be_one_emoji(chat, ana_socket, emoji):
    message = await send_message(ana_socket, chat)

    result = await ana_socket.request("reaction:set", {"messageId": message["id"], "emoji": emoji})

    assert result["error"]["fields"] == {"emoji": "invalid_emoji"}


async def test_deleted_message_takes_no_reaction(chat, ana_socket):
    message = await delete_message(ana_socket, await send_message(ana_socket, chat))

    result = await ana_socket.request("reaction:set", {"messageId": message["id"], "emoji": "😂"})

    assert get_error_code(result) == "not_found"


async def test_hidden_message_loses_its_content(ana, ben, chat, ana_socket, context):
    photo = await upload_photo(ana)
    message = await send_message(ana_socket, chat, mediaId=photo["id"])

    await run_command(context, set_message_hidden, message["id"], is_hidden=True)

    event = await ana_socket.wait_for_event("message:deleted")
    assert (event["status"], event["body"], event["media"]) == ("hidden", "", None)
    assert (await ben.get(photo["url"])).status_code == 404
    with pytest.raises(NotFoundError):
        await get_readable_message(context, viewer_id=ben.uuid, message_id=UUID(message["id"]))


async def test_restored_message_regains_its_content(ana, chat, ana_socket, ben_socket, context):
    photo = await upload_photo(ana)
    message = await send_message(ana_socket, chat, mediaId=photo["id"])
    await run_command(context, set_message_hidden, message["id"], is_hidden=True)

    await run_command(context, set_message_hidden, message["id"], is_hidden=False)

    event = await ben_socket.wait_for_event("message:restored")
    assert (event["body"], event["media"]) == ("Hello", photo)


async def test_restoring_keeps_a_deleted_message_deleted(ben, chat, ana_socket, context):
    message = await send_message(ana_socket, chat)
    await run_command(context, set_message_hidden, message["id"], is_hidden=True)
    await delete_message(ana_socket, message)

    await run_command(context, set_message_hidden, message["id"], is_hidden=False)

    assert (await list_messages(ben, chat))[0]["status"] == "deleted"
