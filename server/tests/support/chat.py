"""Steps that chat tests share."""

from uuid import uuid4

from tests.support.social import follow_user


async def start_chat(user, *others, **fields):
    member_ids = [other.id for other in others]
    return await user.call("POST", "/conversations", json={"memberIds": member_ids, **fields})


async def accept_request(user, conversation):
    return await user.call("POST", f"/conversations/{conversation['id']}/accept")


async def create_direct_chat(user, other):
    """Return a conversation that `other` has accepted."""
    conversation = await start_chat(user, other)
    await accept_request(other, conversation)
    return conversation


async def create_group(owner, *members, name="Weekend crew"):
    """Return a group that every member has accepted."""
    for member in members:
        await follow_user(owner, member)
    group = await start_chat(owner, *members, name=name)
    for member in members:
        await accept_request(member, group)
    return group


async def add_member(owner, group, member):
    await follow_user(owner, member)
    path = f"/conversations/{group['id']}/members"
    await owner.call("POST", path, json={"memberIds": [member.id]})
    await accept_request(member, group)


async def get_conversation(user, conversation):
    return await user.call("GET", f"/conversations/{conversation['id']}")


async def get_member(user, conversation, member):
    members = (await get_conversation(user, conversation))["members"]
    return next(candidate for candidate in members if candidate["id"] == member.id)


async def list_conversation_ids(user, state="active"):
    return [item["id"] for item in await user.list_items("/conversations", state=state)]


async def list_messages(user, conversation):
    """Return every message, newest first."""
    return await user.list_items(f"/conversations/{conversation['id']}/messages")


async def mark_read(user, message):
    path = f"/conversations/{message['conversationId']}/read"
    await user.call("PUT", path, json={"sequence": message["sequence"]})


async def request_send(socket, conversation, body="Hello", **fields):
    """Return the acknowledgement of `message:send`."""
    payload = {"conversationId": conversation["id"], "body": body, "idempotencyKey": str(uuid4())}
    return await socket.request("message:send", payload | fields)


def get_data(acknowledgement):
    assert "data" in acknowledgement, acknowledgement
    return acknowledgement["data"]


def get_error_code(acknowledgement):
    assert "error" in acknowledgement, acknowledgement
    return acknowledgement["error"]["code"]


async def send_message(socket, conversation, body="Hello", **fields):
    return get_data(await request_send(socket, conversation, body, **fields))


async def delete_message(socket, message):
    return get_data(await socket.request("message:delete", {"messageId": message["id"]}))


async def set_reaction(socket, message, emoji):
    payload = {"messageId": message["id"], "emoji": emoji}
    return get_data(await socket.request("reaction:set", payload))
