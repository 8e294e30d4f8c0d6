from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from tests.support.accounts import get_aura
from tests.support.api_user import assert_error
from tests.support.dilemmas import (
    cast_vote,
    close_dilemma,
    create_dilemma,
    create_share_link,
    get_dilemma,
    get_vote_counts,
    request_vote,
)
from tests.support.notifications import list_notifications
from tossup.dilemmas import voting
from tossup.models.dilemmas import Vote


async def test_results_are_absent_before_voting(viewer, create_user, dilemma):
    await cast_vote(await create_user(), dilemma)

    card = await get_dilemma(viewer, dilemma)

    assert (card["voteCount"], card["results"], card["viewerOptionId"]) == (1, None, None)
    assert set(card["options"][0]) == {"id", "label", "mediaId"}


async def test_vote_reveals_results(viewer, dilemma):
    first_id, second_id = (option["id"] for option in dilemma["options"])

    card = await cast_vote(viewer, dilemma, 1)

    assert (card["voteCount"], card["viewerOptionId"]) == (1, second_id)
    assert card["results"] == {
        "options": [
            {"id": first_id, "voteCount": 0, "percent": 0},
            {"id": second_id, "voteCount": 1, "percent": 100},
        ],
        "significance": "insufficient_votes",
        "leadingOptionIds": [second_id],
        "viewerAgreement": "majority",
    }


async def test_author_sees_results_without_voting(author, viewer, dilemma):
    await cast_vote(viewer, dilemma)

    assert get_vote_counts(await get_dilemma(author, dilemma)) == [1, 0]


async def test_repeated_vote_changes_nothing(author, viewer, dilemma):
    first_card = await cast_vote(viewer, dilemma)

    assert await cast_vote(viewer, dilemma) == first_card
    assert await get_aura(author) == 1


async def test_repeated_vote_succeeds_after_closing(author, viewer, dilemma):
    await cast_vote(viewer, dilemma)
    await close_dilemma(author, dilemma)

    assert (await cast_vote(viewer, dilemma))["voteCount"] == 1


async def test_vote_for_another_option_returns_409(viewer, dilemma):
    await cast_vote(viewer, dilemma, 0)

    assert_error(await request_vote(viewer, dilemma, 1), 409, "already_voted")
    assert get_vote_counts(await get_dilemma(viewer, dilemma)) == [1, 0]


async def test_vote_on_own_dilemma_returns_403(author, dilemma):
    assert_error(await request_vote(author, dilemma), 403, "own_dilemma")
    assert (await get_dilemma(author, dilemma))["voteCount"] == 0


async def test_vote_after_deadline_returns_403_before_the_job_runs(viewer, dilemma, clock):
    clock.advance(timedelta(hours=24))

    response = await request_vote(viewer, dilemma)

    assert response.status_code == 403
    assert response.json() == {"code": "voting_ended", "message": "Voting has ended"}


async def test_vote_for_option_of_another_dilemma_returns_422(author, viewer, dilemma):
    other_dilemma = await create_dilemma(author)

    response = await request_vote(viewer, {**other_dilemma, "id": dilemma["id"]})

    assert response.json()["fields"] == {"optionId": "unknown_option"}
    assert get_vote_counts(await get_dilemma(author, other_dilemma)) == [0, 0]


async def test_vote_on_unknown_dilemma_returns_404(viewer, dilemma):
    assert_error(await request_vote(viewer, {**dilemma, "id": str(uuid4())}), 404, "not_found")


async def test_vote_stores_seconds_after_post(viewer, dilemma, clock, context):
    clock.advance(timedelta(hours=2))

    await cast_vote(viewer, dilemma)

    seconds = (await context.execute(select(Vote.seconds_after_post))).scalar_one()
    assert seconds // 3600 == 2


async def test_failed_transaction_stores_nothing_and_can_be_retried(viewer, dilemma, monkeypatch):
    store_votes = voting.store_votes

    async def store_and_fail(*arguments):
        await store_votes(*arguments)
        raise voting.ServiceUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(voting, "store_votes", store_and_fail)
        assert_error(await request_vote(viewer, dilemma), 503, "service_unavailable")

    assert (await get_dilemma(viewer, dilemma))["voteCount"] == 0
    assert (await cast_vote(viewer, dilemma))["voteCount"] == 1


async def test_votes_share_one_anonymous_notification(author, create_user, dilemma):
    for _ in range(3):
        await cast_vote(await create_user(), dilemma)

    [notification] = await list_notifications(author, "vote")

    assert (notification["count"], notification["actor"]) == (3, None)


async def test_vote_through_link_credits_sharer_and_author(author, viewer, create_user, dilemma):
    sharer = await create_user()
    link = await create_share_link(sharer, dilemma)

    await cast_vote(viewer, dilemma, share_id=link["id"])
    await cast_vote(viewer, dilemma, share_id=link["id"])

    assert (await get_aura(sharer), await get_aura(author)) == (3, 1)


async def test_vote_through_authors_link_credits_both_kinds(author, viewer, dilemma):
    link = await create_share_link(author, dilemma)

    await cast_vote(viewer, dilemma, share_id=link["id"])

    assert await get_aura(author) == 4


async def test_vote_through_own_link_earns_no_share_points(viewer, dilemma):
    link = await create_share_link(viewer, dilemma)

    await cast_vote(viewer, dilemma, share_id=link["id"])

    assert await get_aura(viewer) == 0


async def test_link_to_another_dilemma_earns_no_share_points(author, viewer, create_user, dilemma):
    sharer = await create_user()
    link = await create_share_link(sharer, await create_dilemma(author))

    await cast_vote(viewer, dilemma, share_id=link["id"])

    assert await get_aura(sharer) == 0


async def test_vote_with_unknown_share_id_counts(viewer, dilemma):
    assert (await cast_vote(viewer, dilemma, share_id=str(uuid4())))["voteCount"] == 1
