from datetime import timedelta

from tests.support.accounts import update_account
from tests.support.chat import get_member


async def is_online(viewer, conversation, member):
    return (await get_member(viewer, conversation, member))["online"]


async def list_presence_events(socket):
    await socket.flush()
    return [(event["userId"], event["online"]) for event in socket.get_payloads("presence:changed")]


async def test_connecting_is_announced_once(ana, ben, chat, ana_socket, connect_socket):
    assert not await is_online(ana, chat, ben)

    await (await connect_socket(ben)).request("presence:ping")

    assert await is_online(ana, chat, ben)
    assert await list_presence_events(ana_socket) == [(ben.id, True)]


async def test_presence_ends_two_minutes_after_the_last_ping(ana, ben, chat, ben_socket, clock):
    clock.advance(timedelta(seconds=100))
    await ben_socket.request("presence:ping")
    clock.advance(timedelta(seconds=100))
    assert await is_online(ana, chat, ben)

    clock.advance(timedelta(seconds=21))

    assert not await is_online(ana, chat, ben)


async def test_minute_job_announces_expiry_once(
    ben, chat, ben_socket, ana_socket, clock, run_minute_jobs
):
    clock.advance(timedelta(seconds=121))

    await run_minute_jobs()
    await run_minute_jobs()

    assert await list_presence_events(ana_socket) == [(ben.id, False)]


async def test_switch_acts_at_once(ana, ben, chat, ben_socket, ana_socket):
    await update_account(ben, showOnline=False)
    assert not await is_online(ana, chat, ben)

    await update_account(ben, showOnline=True)

    assert await list_presence_events(ana_socket) == [(ben.id, False), (ben.id, True)]


async def test_user_with_the_switch_off_is_never_announced(
    ben, chat, ana_socket, connect_socket, clock, run_minute_jobs
):
    await update_account(ben, showOnline=False)
    await connect_socket(ben)
    clock.advance(timedelta(seconds=121))
    await run_minute_jobs()

    assert await list_presence_events(ana_socket) == []


async def test_user_with_the_switch_off_sees_nobody(ana, ben, chat, ana_socket, connect_socket):
    await update_account(ana, showOnline=False)

    await connect_socket(ben)

    assert not await is_online(ana, chat, ben)
    assert await list_presence_events(ana_socket) == []


async def test_stranger_receives_no_presence(ben, chat, cyrus_socket, connect_socket):
    await connect_socket(ben)

    assert await list_presence_events(cyrus_socket) == []
