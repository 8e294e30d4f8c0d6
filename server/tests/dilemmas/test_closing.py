import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.api_user import assert_error
from tests.support.dilemmas import (
    cast_vote,
    close_dilemma,
    create_dilemma,
    get_dilemma,
    get_vote_counts,
    request_vote,
    save_dilemma,
    set_outcome,
)
from tests.support.notifications import list_notifications
from tests.support.social import block_user
from tossup.core.context import Context
from tossup.dilemmas import closing, fan_out
from tossup.models.dilemmas import Dilemma
from tossup.models.notifications import Notification


async def count_notifications(context, dilemma):
    statement = select(func.count()).where(
        Notification.ref_id == dilemma["id"], Notification.kind == "dilemma_closed"
    )
    return (await context.execute(statement)).scalar()


@pytest.fixture
async def popular_dilemma(author, create_user, monkeypatch):
    """Its seven voters need four batches."""
    monkeypatch.setattr(fan_out, "BATCH_SIZE", 2)
    dilemma = await create_dilemma(author, durationHours=1)
    for _ in range(7):
        await cast_vote(await create_user(), dilemma)
    return dilemma


async def test_dilemma_reads_as_closed_and_shows_results_at_its_deadline(viewer, dilemma, clock):
    clock.advance(timedelta(hours=24))

    card = await get_dilemma(viewer, dilemma)

    assert (card["state"], get_vote_counts(card)) == ("closed", [0, 0])


async def test_job_closes_every_due_dilemma(author, clock, context, run_minute_jobs, monkeypatch):
    monkeypatch.setattr(closing, "CLOSING_BATCH_SIZE", 2)
    for hours in (1, 1, 1, 6):
        await create_dilemma(author, durationHours=hours)
    clock.advance(timedelta(minutes=61))

    await run_minute_jobs()

    states = await context.execute(select(Dilemma.state).order_by(Dilemma.closes_at))
    assert list(states.scalars()) == ["closed", "closed", "closed", "open"]


async def test_closing_early_ends_voting(author, viewer, dilemma):
    card = await close_dilemma(author, dilemma)

    assert card["state"] == "closed"
    assert card["closesAt"] < dilemma["closesAt"]
    assert_error(await request_vote(viewer, dilemma), 403, "voting_ended")
    assert await close_dilemma(author, dilemma) == card


async def test_closing_after_the_deadline_keeps_the_deadline(author, dilemma, clock):
    clock.advance(timedelta(hours=25))

    assert (await close_dilemma(author, dilemma))["closesAt"] == dilemma["closesAt"]


async def test_author_voters_and_savers_get_the_result_once(
    author, viewer, create_user, dilemma, clock, run_minute_jobs
):
    saver, bystander = await create_user(), await create_user()
    await cast_vote(viewer, dilemma, 1)
    for user in (author, viewer, saver):
        await save_dilemma(user, dilemma)
    clock.advance(timedelta(hours=24))

    await asyncio.gather(run_minute_jobs(), run_minute_jobs())
    await run_minute_jobs()

    for user in (author, viewer, saver):
        notifications = await list_notifications(user, "dilemma_closed")
        assert [item["optionLabel"] for item in notifications] == ["Coffee"]
    assert await list_notifications(bystander, "dilemma_closed") == []


async def test_tie_is_announced_without_a_winner(author, create_user, dilemma, runtime):
    for option_index in (0, 1):
        await cast_vote(await create_user(), dilemma, option_index)

    await close_dilemma(author, dilemma)
    await runtime.wait_for_background_tasks()

    [notification] = await list_notifications(author, "dilemma_closed")
    assert notification["optionLabel"] is None


async def test_blocked_voter_is_not_notified(author, viewer, dilemma, context, runtime):
    await cast_vote(viewer, dilemma)
    await block_user(author, viewer)

    await close_dilemma(author, dilemma)
    await runtime.wait_for_background_tasks()

    assert await count_notifications(context, dilemma) == 1


async def test_large_fan_out_does_not_delay_another_dilemma(
    author, popular_dilemma, dilemma, context, monkeypatch
):
    monkeypatch.setattr(closing, "start_pending_fan_outs", lambda _context: None)
    await close_dilemma(author, popular_dilemma)
    await fan_out.send_next_batch(context)

    await close_dilemma(author, dilemma)
    await fan_out.send_next_batch(context)

    assert await count_notifications(context, dilemma) == 1
    assert await count_notifications(context, popular_dilemma) == 3


async def test_interrupted_fan_out_resumes(popular_dilemma, runtime, clock, context, monkeypatch):
    notify_users = fan_out.notify_users

    async def crash_after_first_batch(transaction, **fields):
        await notify_users(transaction, **fields)
        if await count_notifications(context, popular_dilemma):
            raise ConnectionError

    async def run_closing_job():
        await closing.close_due_dilemmas(Context(runtime))
        await runtime.wait_for_background_tasks()

    clock.advance(timedelta(hours=1))
    with monkeypatch.context() as patch:
        patch.setattr(fan_out, "notify_users", crash_after_first_batch)
        await run_closing_job()
    assert await count_notifications(context, popular_dilemma) == 3

    await run_closing_job()

    assert await count_notifications(context, popular_dilemma) == 8


async def test_outcome_is_shown_to_everyone(author, viewer, dilemma, clock):
    clock.advance(timedelta(hours=24))

    await set_outcome(author, dilemma, 1, note=" Needed the caffeine ")

    assert (await get_dilemma(viewer, dilemma))["outcome"] == {
        "optionId": dilemma["options"][1]["id"],
        "note": "Needed the caffeine",
    }


async def test_blank_outcome_note_is_null(author, dilemma):
    await close_dilemma(author, dilemma)

    assert (await set_outcome(author, dilemma, note="  "))["outcome"]["note"] is None


async def test_outcome_before_closing_returns_409(author, dilemma):
    body = {"optionId": dilemma["options"][0]["id"]}

    response = await author.put(f"/dilemmas/{dilemma['id']}/outcome", json=body)

    assert_error(response, 409, "voting_open")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"note": "a" * 281}, {"note": "string_too_long"}),
        ({"note": "a\0"}, {"note": "invalid_character"}),
        ({"optionId": str(uuid4())}, {"optionId": "unknown_option"}),
    ],
    ids=["long note", "NUL", "unknown option"],
)
async def test_invalid_outcome_returns_422(author, dilemma, fields, expected):
    await close_dilemma(author, dilemma)
    body = {"optionId": dilemma["options"][0]["id"], **fields}

    response = await author.put(f"/dilemmas/{dilemma['id']}/outcome", json=body)

    assert response.json()["fields"] == expected


async def test_voters_and_savers_hear_of_the_outcome_once(
    author, viewer, create_user, dilemma, runtime
):
    saver = await create_user()
    await cast_vote(viewer, dilemma)
    await save_dilemma(saver, dilemma)
    await close_dilemma(author, dilemma)

    for note in ("First", "Edited"):
        await set_outcome(author, dilemma, 1, note=note)
        await runtime.wait_for_background_tasks()

    for user in (viewer, saver):
        [notification] = await list_notifications(user, "outcome")
        assert (notification["actor"]["id"], notification["optionLabel"]) == (author.id, "Coffee")
    assert await list_notifications(author, "outcome") == []
