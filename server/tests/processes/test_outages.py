"""Clients keep sending while parts of the deployment fail.

POSTGRESQL_RESTART_COMMAND restarts the database server. Without it the test only severs the
API processes' connections, because other tests share that server.
"""

import asyncio
import itertools
import os
from contextlib import suppress
from uuid import uuid4

import httpx
from redis import Redis
from socketio.exceptions import SocketIOError
from sqlalchemy import text

from tests.support.chat import create_direct_chat, list_messages, send_message
from tests.support.dilemmas import create_dilemma, get_dilemma, get_vote_counts
from tests.support.sockets import RecordingSocket, wait_until

RETRY_DELAY_SECONDS = 0.1
SENDER_COUNT = 6
VOTER_COUNT = 60
MESSAGES_PER_PHASE = 8


async def send_messages(user, conversation, url, acknowledged_bodies, permits):
    """Send one numbered message per permit, and retry it until it is acknowledged."""
    socket = RecordingSocket()
    try:
        for number in itertools.count():
            await permits.acquire()
            payload = {
                "conversationId": conversation["id"],
                "body": str(number),
                "idempotencyKey": str(uuid4()),
            }
            while True:
                with suppress(SocketIOError, TimeoutError):
                    if not socket.connected:
                        await socket.disconnect()
                        socket = RecordingSocket()
                        await socket.open(url, user.token)
                    if "data" in await socket.call("message:send", payload, timeout=2):
                        break
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            acknowledged_bodies.append(payload["body"])
    finally:
        await socket.disconnect()


async def send_vote(user, dilemma, url, acknowledged_voters, permits):
    await permits.acquire()
    body = {"optionId": dilemma["options"][0]["id"]}
    async with user.open_network_client(url) as client:
        while True:
            with suppress(httpx.TransportError):
                if (await client.post(f"/dilemmas/{dilemma['id']}/vote", json=body)).is_success:
                    break
            await asyncio.sleep(RETRY_DELAY_SECONDS)
    acknowledged_voters.append(user)


async def interrupt_postgresql(context):
    if command := os.environ.get("POSTGRESQL_RESTART_COMMAND"):
        assert await (await asyncio.create_subprocess_shell(command)).wait() == 0
    else:
        await context.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )
    await context.runtime.database.close()


async def test_acknowledged_votes_and_messages_survive_outages(cluster, create_user, context):
    recipient = await create_user()
    dilemma = await create_dilemma(recipient)
    urls = itertools.cycle([cluster.first_api.url, cluster.second_api.url])
    senders = [await create_user() for _ in range(SENDER_COUNT)]
    conversations = [await create_direct_chat(sender, recipient) for sender in senders]
    voters = [await create_user() for _ in range(VOTER_COUNT)]
    bodies_by_sender, acknowledged_voters = [[] for _ in senders], []
    vote_permits = asyncio.Semaphore(0)
    message_permits = [asyncio.Semaphore(0) for _ in senders]
    outages = (
        cluster.first_api.restart,
        cluster.redis.restart,
        lambda: interrupt_postgresql(context),
    )

    async def run_phase(start_outage):
        """Start the outage in the middle of a burst, and wait for the whole burst."""
        vote_total = len(acknowledged_voters) + VOTER_COUNT // len(outages)
        previous_message_total = len(bodies_by_sender[0])
        message_total = previous_message_total + MESSAGES_PER_PHASE
        for _ in range(VOTER_COUNT // len(outages)):
            vote_permits.release()
        for permits in message_permits * MESSAGES_PER_PHASE:
            permits.release()
        await wait_until(lambda: len(bodies_by_sender[0]) > previous_message_total)
        await start_outage()
        await wait_until(lambda: len(acknowledged_voters) == vote_total)
        await wait_until(lambda: all(len(bodies) == message_total for bodies in bodies_by_sender))

    clients = [
        *(
            send_vote(user, dilemma, next(urls), acknowledged_voters, vote_permits)
            for user in voters
        ),
        *map(send_messages, senders, conversations, urls, bodies_by_sender, message_permits),
    ]
    tasks = [asyncio.create_task(client) for client in clients]
    try:
        for outage in outages:
            await run_phase(outage)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    assert get_vote_counts(await get_dilemma(recipient, dilemma)) == [VOTER_COUNT, 0]
    for conversation, acknowledged_bodies in zip(conversations, bodies_by_sender, strict=True):
        messages = await list_messages(recipient, conversation)
        assert [message["body"] for message in reversed(messages)] == acknowledged_bodies


async def test_delivery_across_processes_resumes_after_a_redis_restart(
    cluster, create_user, connect_socket
):
    sender, recipient = await create_user(), await create_user()
    conversation = await create_direct_chat(sender, recipient)
    sender_socket = await connect_socket(sender, cluster.first_api.url)
    recipient_socket = await connect_socket(recipient, cluster.second_api.url)

    await cluster.redis.restart()
    with Redis.from_url(cluster.redis_url) as redis:
        await wait_until(lambda: redis.pubsub_numsub("socketio")[0][1] == 2)
    await send_message(sender_socket, conversation, "After")

    assert (await recipient_socket.wait_for_event("message:new"))["body"] == "After"
