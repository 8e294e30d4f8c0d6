from datetime import timedelta

import pytest

from tests.support.dilemmas import (
    cast_vote,
    close_dilemma,
    create_dilemma,
    get_dilemma,
    list_ids,
    save_dilemma,
    set_outcome,
)
from tests.support.media import upload_photo
from tests.support.social import follow_user

PAGED_PATHS = [
    "/feed?tab=for_you",
    "/feed?tab=following",
    "/users/author/dilemmas",
    "/search/dilemmas?tag=tea",
    "/saved",
    "/my-votes",
]


async def create_listed_dilemma(author, viewer, **fields):
    """Create a dilemma that the viewer has saved and voted on."""
    dilemma = await create_dilemma(author, tags=["tea"], **fields)
    await save_dilemma(viewer, dilemma)
    await cast_vote(viewer, dilemma)
    return dilemma


async def test_every_list_pages_newest_first(author, viewer, runtime):
    await follow_user(viewer, author)
    expected_ids = []
    for _ in range(23):
        expected_ids.insert(0, (await create_listed_dilemma(author, viewer))["id"])
        runtime.rate_limiter.reset()

    for path in PAGED_PATHS:
        assert len((await viewer.call("GET", path))["items"]) == 20, path
        assert await list_ids(viewer, path) == expected_ids, path


@pytest.mark.parametrize("path", [*PAGED_PATHS, "/feed/needs-votes", "/tags/popular"])
async def test_query_count_does_not_grow_with_rows(author, viewer, record_queries, path):
    await follow_user(viewer, author)
    query_counts, item_counts = [], []
    for tag in ("first", "second", "third"):
        await create_listed_dilemma(author, viewer, mediaIds=[(await upload_photo(author))["id"]])
        await create_dilemma(author, tags=[tag])
        with record_queries() as statements:
            item_counts.append(len((await viewer.call("GET", path))["items"]))
        query_counts.append(len(statements))

    assert item_counts[0] < item_counts[-1]
    assert query_counts[0] == query_counts[-1] <= 3


async def test_dilemma_past_its_deadline_leaves_only_the_feeds(author, viewer, clock):
    await follow_user(viewer, author)
    dilemma = await create_listed_dilemma(author, viewer, durationHours=1)

    clock.advance(timedelta(minutes=61))

    for path in PAGED_PATHS:
        expected_ids = [] if path.startswith("/feed") else [dilemma["id"]]
        assert await list_ids(viewer, path) == expected_ids, path


async def test_following_feed_holds_only_followed_authors(author, viewer, create_user, dilemma):
    await create_dilemma(await create_user())
    await follow_user(viewer, author)

    assert await list_ids(viewer, "/feed?tab=following") == [dilemma["id"]]


async def test_unlisted_dilemma_is_in_no_public_list(author, viewer):
    await follow_user(viewer, author)
    await create_dilemma(author, tags=["tea"], visibility="unlisted")

    for path in [*PAGED_PATHS, "/feed/needs-votes", "/tags/popular"]:
        assert (await viewer.call("GET", path))["items"] == [], path


async def test_unlisted_dilemma_is_on_its_authors_own_profile(author):
    dilemma = await create_dilemma(author, visibility="unlisted")

    assert await list_ids(author, "/users/AUTHOR/dilemmas") == [dilemma["id"]]


async def test_unlisted_dilemma_is_open_to_anyone_with_its_id(author, viewer):
    dilemma = await create_listed_dilemma(author, viewer, visibility="unlisted")

    assert (
        await list_ids(viewer, "/saved") == await list_ids(viewer, "/my-votes") == [dilemma["id"]]
    )


async def test_needs_votes_is_ordered_by_deadline(author, viewer):
    dilemmas = [await create_dilemma(author, durationHours=hours) for hours in (6, 1, 72)]

    expected_ids = [dilemmas[index]["id"] for index in (1, 0, 2)]
    assert await list_ids(viewer, "/feed/needs-votes") == expected_ids


async def test_needs_votes_omits_own_voted_and_closed_dilemmas(author, viewer):
    await create_dilemma(viewer)
    await cast_vote(viewer, await create_dilemma(author))
    await close_dilemma(author, await create_dilemma(author))

    assert await list_ids(viewer, "/feed/needs-votes") == []


async def test_tenth_vote_removes_a_dilemma_from_needs_votes(viewer, create_user, dilemma):
    for _ in range(9):
        await cast_vote(await create_user(), dilemma)
    assert await list_ids(viewer, "/feed/needs-votes") == [dilemma["id"]]

    await cast_vote(await create_user(), dilemma)

    assert await list_ids(viewer, "/feed/needs-votes") == []


async def test_my_votes_shows_the_choice_and_the_outcome(author, viewer, dilemma):
    await cast_vote(viewer, dilemma, 0)
    await close_dilemma(author, dilemma)
    await set_outcome(author, dilemma, 1)

    [card] = await viewer.list_items("/my-votes")

    option_ids = [option["id"] for option in dilemma["options"]]
    assert [card["viewerOptionId"], card["outcome"]["optionId"]] == option_ids
    assert await author.list_items("/my-votes") == []


async def test_saving_twice_keeps_one_private_save(author, viewer, dilemma):
    await save_dilemma(viewer, dilemma)
    await save_dilemma(viewer, dilemma)

    assert [card["isSaved"] for card in await viewer.list_items("/saved")] == [True]
    assert not (await get_dilemma(author, dilemma))["isSaved"]


async def test_unsaving_removes_only_the_viewers_save(author, viewer, dilemma):
    await save_dilemma(author, dilemma)
    await save_dilemma(viewer, dilemma)

    for _ in range(2):
        await viewer.call("DELETE", f"/dilemmas/{dilemma['id']}/save")

    assert await list_ids(viewer, "/saved") == []
    assert await list_ids(author, "/saved") == [dilemma["id"]]
