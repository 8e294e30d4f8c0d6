import asyncio
from collections import Counter

import pytest
from sqlalchemy import func, select

from tests.support.accounts import get_aura
from tests.support.dilemmas import (
    cast_vote,
    close_dilemma,
    create_dilemma,
    create_share_link,
    get_dilemma,
    get_vote_counts,
    request_vote,
)
from tossup.dilemmas.voting import VoteBatcher
from tossup.models.aura import AuraEvent
from tossup.models.dilemmas import Vote


@pytest.fixture(params=["one process", "many processes"], autouse=True)
def process_model(request, runtime, monkeypatch):
    """With a batcher per request, only the database orders the votes, as between processes."""
    if request.param == "many processes":
        get_component = runtime.get_component
        monkeypatch.setattr(
            runtime,
            "get_component",
            lambda create: create(runtime) if create is VoteBatcher else get_component(create),
        )


async def test_200_concurrent_votes_with_repeats_are_counted_exactly(
    author, create_user, dilemma, context
):
    voters = [await create_user() for _ in range(80)]

    responses = await asyncio.gather(
        *(request_vote(voters[index * 2 // 5], dilemma, index % 2) for index in range(200))
    )

    votes = (await context.execute(select(Vote.option_id, Vote.sequence_number))).all()
    stored_counts = Counter(str(vote.option_id) for vote in votes)
    card = await get_dilemma(author, dilemma)
    assert {response.status_code for response in responses} == {200, 409}
    assert get_vote_counts(card) == [stored_counts[option["id"]] for option in card["options"]]
    assert sorted(vote.sequence_number for vote in votes) == list(range(1, 81))
    assert (card["voteCount"], await get_aura(author)) == (80, 80)


async def test_votes_concurrent_with_closing_are_counted_or_refused(author, create_user, dilemma):
    voters = [await create_user() for _ in range(30)]

    async def vote_in_turn(group):
        return [(await request_vote(voter, dilemma)).status_code for voter in group]

    closed_card, *status_lists = await asyncio.gather(
        close_dilemma(author, dilemma), *(vote_in_turn(voters[start::10]) for start in range(10))
    )

    statuses = Counter(status for status_list in status_lists for status in status_list)
    assert set(statuses) <= {200, 403}
    assert statuses[200] == closed_card["voteCount"]
    assert await get_dilemma(author, dilemma) == closed_card


async def test_votes_through_crossed_share_links_lose_no_point(create_user, context):
    ana, bo = await create_user("ana"), await create_user("ben")
    anas_dilemma, bos_dilemma = await create_dilemma(ana), await create_dilemma(bo)
    links = [
        (anas_dilemma, await create_share_link(bo, anas_dilemma)),
        (bos_dilemma, await create_share_link(ana, bos_dilemma)),
    ]
    voters = [await create_user() for _ in range(25)]

    await asyncio.gather(
        *(
            cast_vote(voter, dilemma, share_id=link["id"])
            for voter in voters
            for dilemma, link in links
        ),
        cast_vote(ana, bos_dilemma),
        cast_vote(bo, anas_dilemma),
    )

    expected_aura = 25 * (1 + 3) + 1
    assert (await get_aura(ana), await get_aura(bo)) == (expected_aura, expected_aura)
    assert (await context.execute(select(func.sum(AuraEvent.points)))).scalar() == 2 * expected_aura
