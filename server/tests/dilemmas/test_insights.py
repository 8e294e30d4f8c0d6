from datetime import timedelta

import pytest

from tests.support.dilemmas import cast_vote, close_dilemma, create_dilemma
from tossup.models.users import Gender


async def get_insights(author, dilemma):
    return await author.call("GET", f"/dilemmas/{dilemma['id']}/insights")


@pytest.fixture
def add_votes(create_user, dilemma, context):
    async def add(count, gender=Gender.WOMAN, age=20):
        birth_date = context.now.date() - timedelta(days=365 * age + 180)
        voters = [await create_user(gender=gender, birth_date=birth_date) for _ in range(count)]
        for voter in voters:
            await cast_vote(voter, dilemma)
        return voters

    return add


async def test_insights_without_votes(author, dilemma):
    assert await get_insights(author, dilemma) == {
        "voteCount": 0,
        "medianSecondsToVote": None,
        "votesPerHour": [{"hour": 0, "voteCount": 0}],
        "histogram": {"bucketMinutes": 5, "voteCounts": [0] * 12},
        "demographics": None,
        "eligibleVoteCount": 0,
        "requiredVoteCount": 20,
    }


async def test_timing(author, dilemma, add_votes, clock):
    for minutes in (10, 40, 130):
        clock.offset = timedelta(minutes=minutes)
        await add_votes(1)

    insights = await get_insights(author, dilemma)

    assert insights["medianSecondsToVote"] // 60 == 40
    assert [item["voteCount"] for item in insights["votesPerHour"]] == [2, 0, 1]
    assert insights["histogram"] == {
        "bucketMinutes": 15,
        "voteCounts": [1, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0],
    }


@pytest.mark.parametrize(
    ("duration_hours", "bucket_minutes", "bucket_count"),
    [(1, 5, 12), (6, 30, 12), (24, 120, 12), (72, 360, 12), (168, 720, 14)],
)
async def test_histogram_of_each_duration_includes_the_last_minute(
    author, viewer, clock, duration_hours, bucket_minutes, bucket_count
):
    dilemma = await create_dilemma(author, durationHours=duration_hours)
    clock.offset = timedelta(hours=duration_hours, minutes=-1)
    await cast_vote(viewer, dilemma)
    clock.advance(timedelta(days=30))

    insights = await get_insights(author, dilemma)

    assert len(insights["votesPerHour"]) == duration_hours
    assert insights["histogram"] == {
        "bucketMinutes": bucket_minutes,
        "voteCounts": [0] * (bucket_count - 1) + [1],
    }


async def test_timing_ends_at_an_early_close(author, dilemma, clock):
    clock.offset = timedelta(minutes=90)
    await close_dilemma(author, dilemma)
    clock.advance(timedelta(hours=10))

    assert len((await get_insights(author, dilemma))["votesPerHour"]) == 2


async def test_demographics_appear_with_the_20th_eligible_vote(author, dilemma, add_votes):
    await add_votes(12, Gender.WOMAN, age=20)
    await add_votes(2, Gender.UNDISCLOSED, age=80)
    await add_votes(7, Gender.MAN, age=30)
    insights = await get_insights(author, dilemma)
    assert (insights["demographics"], insights["eligibleVoteCount"]) == (None, 19)

    await add_votes(1, Gender.MAN, age=40)

    assert (await get_insights(author, dilemma))["demographics"] == {
        "womenPercent": 60,
        "menPercent": 40,
        "averageAge": 25,
        "sampleSize": 20,
    }


async def test_demographics_change_only_every_10_votes(author, dilemma, add_votes, clock):
    clock.offset = timedelta(hours=2)
    await add_votes(20, Gender.WOMAN)
    first_insights = await get_insights(author, dilemma)

    # These votes commit later but carry an earlier time, as a slow request's vote does.
    clock.offset = timedelta(hours=1)
    await add_votes(9, Gender.MAN)
    insights = await get_insights(author, dilemma)
    assert insights["demographics"] == first_insights["demographics"]
    assert insights["eligibleVoteCount"] == 20

    await add_votes(1, Gender.MAN)
    assert (await get_insights(author, dilemma))["demographics"]["menPercent"] == 33


async def test_demographics_are_those_at_the_time_of_voting(author, dilemma, add_votes):
    voters = await add_votes(20, Gender.WOMAN)

    await voters[0].call("PATCH", "/account", json={"gender": "man"})

    assert (await get_insights(author, dilemma))["demographics"]["womenPercent"] == 100
