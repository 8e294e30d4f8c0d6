import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.database import run_command
from tests.support.dilemmas import cast_vote, create_dilemma, get_vote_counts, set_outcome
from tests.support.social import block_user
from tossup.dilemmas import live_results
from tossup.dilemmas.live_results import ResultsPublisher
from tossup.dilemmas.removal import set_dilemma_hidden

EVENT = "results:changed"


@pytest.fixture
def subscribe(connect_socket):
    async def connect_and_subscribe(user, dilemma):
        socket = await connect_socket(user)
        assert "data" in await socket.request("results:subscribe", {"dilemmaId": dilemma["id"]})
        return socket

    return connect_and_subscribe


@pytest.fixture
async def poll(runtime, monkeypatch):
    """Replace the timer: each call is one poll, and returns the updates that a socket got."""
    publisher = runtime.get_component(ResultsPublisher)
    monkeypatch.setattr(publisher, "_poll_task", asyncio.Future())

    async def publish_and_collect(*sockets):
        await publisher.publish_changes()
        update_lists = []
        for socket in sockets:
            await socket.flush()
            update_lists.append(socket.get_payloads(EVENT))
            socket.events.clear()
        return update_lists

    return publish_and_collect


async def test_vote_reaches_a_subscriber_by_itself(author, viewer, dilemma, subscribe):
    socket = await subscribe(author, dilemma)

    await cast_vote(viewer, dilemma, 1)

    update = await socket.wait_for_event(EVENT)
    assert (update["dilemmaId"], update["voteCount"]) == (dilemma["id"], 1)
    assert get_vote_counts(update) == [0, 1]


async def test_acknowledgement_holds_only_what_the_viewer_may_see(
    author, viewer, dilemma, connect_socket
):
    payload = {"dilemmaId": dilemma["id"]}

    authors_reply = await (await connect_socket(author)).request("results:subscribe", payload)
    viewers_reply = await (await connect_socket(viewer)).request("results:subscribe", payload)

    assert get_vote_counts(authors_reply["data"]) == [0, 0]
    assert viewers_reply["data"]["results"] is None


async def test_votes_between_polls_cause_one_update(author, create_user, dilemma, subscribe, poll):
    socket = await subscribe(author, dilemma)
    for _ in range(5):
        await cast_vote(await create_user(), dilemma)

    [updates] = await poll(socket)

    assert [update["voteCount"] for update in updates] == [5]
    assert await poll(socket) == [[]]


async def test_updates_start_once_the_subscriber_has_voted(
    viewer, create_user, dilemma, subscribe, poll
):
    socket = await subscribe(viewer, dilemma)
    await cast_vote(await create_user(), dilemma)
    assert await poll(socket) == [[]]

    await cast_vote(viewer, dilemma)

    [[update]] = await poll(socket)
    assert get_vote_counts(update) == [2, 0]


async def test_each_voter_gets_their_own_agreement(create_user, dilemma, subscribe, poll):
    voters = [await create_user() for _ in range(3)]
    sockets = [await subscribe(voter, dilemma) for voter in voters]
    for voter, option_index in zip(voters, (0, 0, 1), strict=True):
        await cast_vote(voter, dilemma, option_index)

    agreements = [update["results"]["viewerAgreement"] for [update] in await poll(*sockets)]

    assert agreements == ["majority", "majority", "minority"]


async def test_deadline_and_outcome_reach_a_subscriber_who_did_not_vote(
    author, viewer, dilemma, subscribe, poll, clock
):
    socket = await subscribe(viewer, dilemma)

    clock.advance(timedelta(hours=24))
    [[closing_update]] = await poll(socket)
    await set_outcome(author, dilemma, note="Done")
    [[outcome_update]] = await poll(socket)

    assert (closing_update["state"], get_vote_counts(closing_update)) == ("closed", [0, 0])
    assert outcome_update["outcome"]["note"] == "Done"


@pytest.mark.parametrize("is_author_blocking", [True, False])
async def test_block_ends_updates(
    author, viewer, create_user, dilemma, subscribe, poll, is_author_blocking
):
    await cast_vote(viewer, dilemma)
    socket = await subscribe(viewer, dilemma)

    await (block_user(author, viewer) if is_author_blocking else block_user(viewer, author))
    await cast_vote(await create_user(), dilemma)

    assert await poll(socket) == [[]]
    reply = await socket.request("results:subscribe", {"dilemmaId": dilemma["id"]})
    assert reply["error"]["code"] == "not_found"


async def test_hiding_ends_updates(viewer, dilemma, subscribe, poll, context):
    socket = await subscribe(viewer, dilemma)
    await cast_vote(viewer, dilemma)

    await run_command(context, set_dilemma_hidden, dilemma["id"], is_hidden=True)

    assert await poll(socket) == [[]]


async def test_unsubscribing_ends_updates(author, viewer, dilemma, subscribe, poll):
    socket = await subscribe(author, dilemma)

    await socket.request("results:unsubscribe", {"dilemmaId": dilemma["id"]})
    await cast_vote(viewer, dilemma)

    assert await poll(socket) == [[]]


async def test_subscription_beyond_the_limit_replaces_the_oldest(
    author, viewer, dilemma, subscribe, poll, monkeypatch
):
    monkeypatch.setattr(live_results, "MAX_SUBSCRIPTIONS_PER_SOCKET", 1)
    newer_dilemma = await create_dilemma(author)
    socket = await subscribe(author, dilemma)

    await socket.request("results:subscribe", {"dilemmaId": newer_dilemma["id"]})
    await cast_vote(viewer, dilemma)
    await cast_vote(viewer, newer_dilemma)

    [updates] = await poll(socket)
    assert [update["dilemmaId"] for update in updates] == [newer_dilemma["id"]]


@pytest.mark.parametrize(
    ("dilemma_id", "expected_code"),
    [(str(uuid4()), "not_found"), ("7", "validation_failed")],
    ids=["unknown", "malformed"],
)
async def test_invalid_subscription_gets_an_error(
    viewer, connect_socket, dilemma_id, expected_code
):
    socket = await connect_socket(viewer)

    reply = await socket.request("results:subscribe", {"dilemmaId": dilemma_id})

    assert reply["error"]["code"] == expected_code
