from datetime import timedelta

import pytest
from celery import Celery

from tests.support.chat import create_direct_chat, send_message
from tests.support.dilemmas import build_dilemma_body, create_dilemma
from tests.support.moderation import report_target
from tests.support.sockets import wait_until
from tossup.features import MINUTE_JOBS
from tossup.models.users import Role


@pytest.fixture
async def users(create_user):
    return await create_user(), await create_user()


async def test_message_crosses_processes(cluster, users, connect_socket):
    conversation = await create_direct_chat(*users)
    sender_socket = await connect_socket(users[0], cluster.first_api.url)
    recipient_socket = await connect_socket(users[1], cluster.second_api.url)

    await send_message(sender_socket, conversation, "Across")

    assert (await recipient_socket.wait_for_event("message:new"))["body"] == "Across"


async def test_presence_crosses_processes(cluster, users, connect_socket):
    await create_direct_chat(*users)
    observer_socket = await connect_socket(users[0], cluster.first_api.url)

    await connect_socket(users[1], cluster.second_api.url)

    change = await observer_socket.wait_for_event("presence:changed")
    assert (change["userId"], change["online"]) == (users[1].id, True)


async def test_worker_sends_the_closing_notification(cluster, users, connect_socket, clock):
    socket = await connect_socket(users[0], cluster.first_api.url)
    clock.advance(-timedelta(minutes=61))
    dilemma = await create_dilemma(users[0], durationHours=1)

    with Celery(broker=cluster.redis_url) as celery:
        for job in MINUTE_JOBS:
            celery.send_task("run_job", [job.__name__])

    notification = await socket.wait_for_event("notification:new")
    assert (notification["kind"], notification["dilemmaId"]) == ("dilemma_closed", dilemma["id"])


async def test_suspension_closes_a_socket_of_another_process(
    cluster, users, create_user, connect_socket
):
    reporter, offender = users
    moderator = await create_user(role=Role.MODERATOR)
    socket = await connect_socket(offender, cluster.second_api.url)
    await report_target(reporter, "user", offender.id)

    async with moderator.open_network_client(cluster.first_api.url) as client:
        body = {
            "targetKind": "user",
            "targetId": offender.id,
            "action": "suspend",
            "reason": "Spam",
        }
        (await client.post("/moderation/actions", json=body)).raise_for_status()

    assert await wait_until(lambda: not socket.connected)


async def test_processes_share_a_rate_limit(cluster, users):
    statuses = []
    for api in (cluster.first_api, cluster.second_api):
        async with users[0].open_network_client(api.url) as client:
            for _ in range(11):
                response = await client.post("/dilemmas", json=build_dilemma_body())
                statuses.append(response.status_code)

    assert statuses == [201] * 20 + [429] * 2
