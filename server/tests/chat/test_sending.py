import asyncio
from uuid import uuid4

import pytest

from tests.support.chat import (
    create_direct_chat,
    create_group,
    delete_message,
    get_error_code,
    list_messages,
    request_send,
    send_message,
)
from tests.support.dilemmas import cast_vote, create_dilemma
from tests.support.media import upload_gif, upload_photo
from tests.support.social import block_user


async def test_message_reaches_the_recipient(ana, chat, ana_socket, ben_socket):
    message = await send_message(ana_socket, chat, "  See you at eight ")

    received = await ben_socket.wait_for_event("message:new")

    assert (message["body"], message["sender"]["id"]) == ("See you at eight", ana.id)
    assert received == message | {"idempotencyKey": None}


async def test_message_reaches_the_senders_other_device(ana, chat, ana_socket, connect_socket):
    other_device = await connect_socket(ana)

    message = await send_message(ana_socket, chat)

    assert await other_device.wait_for_event("message:new") == message


async def test_concurrent_messages_get_consecutive_sequences(ben, chat, ana_socket, ben_socket):
    await asyncio.gather(
        *(send_message(socket, chat) for _ in range(10) for socket in (ana_socket, ben_socket))
    )

    sequences = [message["sequence"] for message in await list_messages(ben, chat)]
    assert sequences == list(range(20, 0, -1))


async def test_unacknowledged_messages_of_one_socket_keep_their_order(ben, chat, ana_socket):
    bodies = [str(index) for index in range(10)]

    await asyncio.gather(*(send_message(ana_socket, chat, body) for body in bodies))

    assert [message["body"] for message in await list_messages(ben, chat)] == bodies[::-1]


async def test_repeated_key_is_stored_and_delivered_once(ben, chat, ana_socket, ben_socket):
    key = str(uuid4())
    message = await send_message(ana_socket, chat, idempotencyKey=key)

    assert await send_message(ana_socket, chat, idempotencyKey=key) == message
    await ben_socket.flush()
    assert len(ben_socket.get_payloads("message:new")) == 1
    assert len(await list_messages(ben, chat)) == 1


async def test_concurrent_sends_with_one_key_store_one_message(ana, chat, connect_socket):
    sockets = [await connect_socket(ana) for _ in range(4)]
    key = str(uuid4())

    messages = await asyncio.gather(
        *(send_message(socket, chat, idempotencyKey=key) for socket in sockets)
    )

    assert {message["sequence"] for message in messages} == {1}
    assert (await send_message(sockets[0], chat))["sequence"] == 2


async def test_repeated_key_returns_the_deleted_state(ana, chat, ana_socket):
    fields = {"idempotencyKey": str(uuid4()), "mediaId": (await upload_photo(ana))["id"]}
    await delete_message(ana_socket, await send_message(ana_socket, chat, **fields))

    assert (await send_message(ana_socket, chat, **fields))["deletedForAll"]


async def test_message_61_in_a_minute_is_refused_but_a_retry_is_not(ben, chat, ana_socket):
    messages = [await send_message(ana_socket, chat) for _ in range(60)]

    error = (await request_send(ana_socket, chat))["error"]
    retried = await send_message(ana_socket, chat, idempotencyKey=messages[0]["idempotencyKey"])

    assert (error["code"], error["limit"]) == ("rate_limited", "messages")
    assert error["retryAfterSeconds"] > 0
    assert retried == messages[0]
    assert len(await list_messages(ben, chat)) == 60


@pytest.mark.parametrize("body", ["", " \n ", "a\0b", "x" * 2001, 5])
async def test_invalid_body_is_refused_by_name(chat, ana_socket, body):
    error = (await request_send(ana_socket, chat, body))["error"]

    assert (error["code"], list(error["fields"])) == ("validation_failed", ["body"])


async def test_body_length_counts_code_points(chat, ana_socket):
    assert (await send_message(ana_socket, chat, "😀" * 2000))["body"] == "😀" * 2000


async def test_malformed_events_leave_the_socket_usable(chat, ana_socket):
    for event in ("message:send", "message:delete", "reaction:set", "typing"):
        for payload in (None, "text", [1], {"conversationId": 1, "messageId": "x"}):
            assert get_error_code(await ana_socket.request(event, payload)) == "validation_failed"

    assert (await send_message(ana_socket, chat))["sequence"] == 1


async def test_reply_embeds_the_quoted_message(ana, chat, ana_socket, ben_socket):
    original = await send_message(ana_socket, chat, "Navy")

    quote = (await send_message(ben_socket, chat, quotedId=original["id"]))["quote"]

    assert (quote["body"], quote["sequence"], quote["sender"]["id"]) == ("Navy", 1, ana.id)


async def test_quote_from_another_conversation_is_refused(ana, cyrus, chat, ana_socket):
    foreign_message = await send_message(ana_socket, await create_direct_chat(ana, cyrus))

    acknowledgement = await request_send(ana_socket, chat, quotedId=foreign_message["id"])

    assert acknowledgement["error"]["fields"] == {"quotedId": "invalid_quote"}


async def test_message_can_be_a_gif_without_text(ana, chat, ana_socket):
    gif = await upload_gif(ana)

    assert (await send_message(ana_socket, chat, "", mediaId=gif["id"]))["media"] == gif


async def test_upload_of_another_user_is_refused(ben, chat, ana_socket):
    photo = await upload_photo(ben)

    acknowledgement = await request_send(ana_socket, chat, mediaId=photo["id"])

    assert get_error_code(acknowledgement) == "media_not_found"


async def test_vote_on_a_sent_dilemma_earns_share_points(ana, ben, cyrus, chat, ana_socket):
    dilemma = await create_dilemma(cyrus)
    message = await send_message(ana_socket, chat, "", dilemmaId=dilemma["id"])

    await cast_vote(ben, dilemma, share_id=message["shareId"])

    assert message["dilemmaId"] == dilemma["id"]
    assert (await ana.call("GET", "/account"))["aura"] == 3


async def test_dilemma_across_a_block_cannot_be_sent(ana, cyrus, chat, ana_socket):
    dilemma = await create_dilemma(cyrus)
    await block_user(cyrus, ana)

    acknowledgement = await request_send(ana_socket, chat, dilemmaId=dilemma["id"])

    assert get_error_code(acknowledgement) == "not_found"


async def test_messages_share_one_notification(ben, chat, ana_socket):
    await send_message(ana_socket, chat)
    await send_message(ana_socket, chat)

    [notification] = await ben.list_items("/notifications")
    assert (notification["kind"], notification["refId"]) == ("message", chat["id"])


async def test_group_of_32_takes_as_many_statements_as_a_direct_chat(
    ana, chat, ana_socket, create_user, record_queries, runtime
):
    large_group = await create_group(ana, *[await create_user() for _ in range(31)])
    statement_counts = []
    for conversation in (chat, large_group):
        await runtime.wait_for_background_tasks()
        with record_queries() as statements:
            await send_message(ana_socket, conversation)
            await runtime.wait_for_background_tasks()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1] <= 6
