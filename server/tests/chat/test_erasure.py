import pytest
from sqlalchemy import select, update

from tests.support.chat import (
    get_conversation,
    get_error_code,
    list_conversation_ids,
    list_messages,
    request_send,
    send_message,
    set_reaction,
    start_chat,
)
from tests.support.database import run_command
from tossup.chat.erasure import erase_user_from_chats
from tossup.models.chat import ChatMessage, Reaction
from tossup.models.users import User, UserStatus


@pytest.fixture
def erase_user(context):
    async def erase(user):
        values = {"status": UserStatus.DELETED, "handle": None}
        await context.execute(update(User).where(User.id == user.uuid).values(values))
        for _ in range(2):
            await run_command(context, erase_user_from_chats, user.id)

    return erase


async def test_messages_become_placeholders(ana, ben, chat, ana_socket, erase_user, context):
    await send_message(ana_socket, chat, "Secret")

    await erase_user(ana)

    [message] = await list_messages(ben, chat)
    assert (message["deletedForAll"], message["sender"]) == (True, None)
    assert (await context.execute(select(ChatMessage.body))).scalar_one() == ""


async def test_erased_reaction_is_in_the_changes(
    ana, ben, chat, ana_socket, ben_socket, erase_user, context
):
    message = await set_reaction(ana_socket, await send_message(ben_socket, chat), "😂")

    await erase_user(ana)

    path = f"/conversations/{chat['id']}/message-changes?afterVersion={message['version']}"
    assert [item["reactions"] for item in (await ben.call("GET", path))["items"]] == [[]]
    assert (await context.execute(select(Reaction))).all() == []


async def test_group_gets_a_new_owner(ana, ben, cyrus, group, erase_user):
    await erase_user(ana)

    conversation = await get_conversation(ben, group)

    assert conversation["ownerId"] in (ben.id, cyrus.id)
    assert conversation["memberCount"] == 2


async def test_open_request_disappears(ana, ben, ana_socket, erase_user):
    await send_message(ana_socket, await start_chat(ana, ben))

    await erase_user(ana)

    assert await list_conversation_ids(ben, "request") == []


async def test_deleted_user_cannot_be_messaged(ana, chat, ben_socket, erase_user):
    await erase_user(ana)

    assert get_error_code(await request_send(ben_socket, chat)) == "recipient_deleted"
