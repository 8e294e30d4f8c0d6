import pytest

from tests.support.api_user import assert_error
from tests.support.chat import (
    add_member,
    create_group,
    get_conversation,
    get_error_code,
    list_conversation_ids,
    list_messages,
    request_send,
    send_message,
    start_chat,
)
from tests.support.social import block_user, follow_user


async def test_group_needs_a_name(ana, ben, cyrus):
    response = await ana.post("/conversations", json={"memberIds": [ben.id, cyrus.id]})

    assert response.json()["fields"] == {"name": "missing"}


async def test_owner_must_follow_every_member(ana, ben, cyrus):
    await follow_user(ana, ben)

    response = await ana.post("/conversations", json={"memberIds": [ben.id, cyrus.id], "name": "A"})

    assert_error(response, 403, "member_not_followed")


async def test_blocked_user_cannot_be_added(ana, group, create_user):
    dana = await create_user()
    await block_user(dana, ana)

    response = await ana.post(
        f"/conversations/{group['id']}/members", json={"memberIds": [dana.id]}
    )

    assert_error(response, 404, "not_found")


async def test_invitation_is_a_request_unless_the_member_follows_the_owner(ana, ben, cyrus):
    for follower, followee in ((ana, ben), (ana, cyrus), (ben, ana)):
        await follow_user(follower, followee)

    group = await start_chat(ana, ben, cyrus, name="Crew")

    assert await list_conversation_ids(ben) == [group["id"]]
    assert await list_conversation_ids(cyrus, "request") == [group["id"]]


async def test_member_33_is_refused(ana, ben, create_user):
    group = await create_group(ana, *[await create_user() for _ in range(31)])
    await follow_user(ana, ben)

    response = await ana.post(f"/conversations/{group['id']}/members", json={"memberIds": [ben.id]})

    assert_error(response, 422, "group_full")


async def test_rename_reaches_the_members(ana, ben, group, ben_socket):
    await ana.call("PATCH", f"/conversations/{group['id']}", json={"name": " Road  trip "})

    assert await ben_socket.wait_for_event("conversation:changed") == {
        "conversationId": group["id"]
    }
    assert (await get_conversation(ben, group))["name"] == "Road trip"


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", ""), ("POST", "/members"), ("DELETE", "/members/{}"), ("DELETE", "/hidden-members")],
)
async def test_only_the_owner_manages_a_group(ben, cyrus, group, method, path):
    response = await ben.request(
        method,
        f"/conversations/{group['id']}{path.format(cyrus.id)}",
        json={"name": "Mine", "memberIds": [cyrus.id]},
    )

    assert_error(response, 403, "forbidden")


async def test_direct_conversation_cannot_be_renamed(ana, chat):
    response = await ana.patch(f"/conversations/{chat['id']}", json={"name": "Mine"})

    assert_error(response, 403, "forbidden")


async def test_new_member_sees_a_placeholder_for_an_earlier_quote(
    ana, group, ana_socket, create_user, connect_socket
):
    earlier = await send_message(ana_socket, group, "Secret")
    dana = await create_user()
    await add_member(ana, group, dana)
    dana_socket = await connect_socket(dana)

    await send_message(ana_socket, group, quotedId=earlier["id"])

    [message] = await list_messages(dana, group)
    assert await dana_socket.wait_for_event("message:new") == message
    quote = message["quote"]
    assert (quote["status"], quote["body"], quote["sender"]) == ("unavailable", "", None)


async def test_new_member_cannot_reach_an_earlier_message(
    ana, group, ana_socket, create_user, connect_socket
):
    earlier = await send_message(ana_socket, group)
    dana = await create_user()
    await add_member(ana, group, dana)

    acknowledgement = await request_send(await connect_socket(dana), group, quotedId=earlier["id"])

    conversation = await get_conversation(dana, group)
    assert (conversation["lastMessage"], conversation["unreadCount"]) == (None, 0)
    assert get_error_code(acknowledgement) == "validation_failed"


async def test_returning_member_sees_nothing_from_their_absence(ana, ben, group, ana_socket):
    await ben.call("DELETE", f"/conversations/{group['id']}")
    await send_message(ana_socket, group)

    await add_member(ana, group, ben)

    assert await list_messages(ben, group) == []


async def test_adding_a_current_member_keeps_their_history(ana, ben, group, ana_socket):
    await send_message(ana_socket, group)

    await add_member(ana, group, ben)

    assert len(await list_messages(ben, group)) == 1


async def test_removed_member_is_told(ana, ben, group, ben_socket):
    await ana.call("DELETE", f"/conversations/{group['id']}/members/{ben.id}")

    assert await ben_socket.wait_for_event("conversation:changed")
    assert (await get_conversation(ana, group))["memberCount"] == 2


async def test_removing_a_non_member_returns_404(ana, group, create_user):
    response = await ana.delete(f"/conversations/{group['id']}/members/{(await create_user()).id}")

    assert_error(response, 404, "not_found")


async def test_longest_standing_active_member_succeeds_the_owner(ana, ben, cyrus, create_user):
    dana, eli = await create_user(), await create_user()
    await follow_user(ana, ben)
    await follow_user(ana, cyrus)
    group = await start_chat(ana, ben, cyrus, name="Crew")
    await add_member(ana, group, dana)
    await add_member(ana, group, eli)

    await ana.call("DELETE", f"/conversations/{group['id']}")

    assert (await get_conversation(eli, group))["ownerId"] == dana.id


async def test_owner_can_remove_a_member_whom_a_block_hides(ana, ben, cyrus, group):
    await block_user(ana, ben)

    await ana.call("DELETE", f"/conversations/{group['id']}/hidden-members")

    members = (await get_conversation(cyrus, group))["members"]
    assert {member["id"] for member in members} == {ana.id, cyrus.id}
