"""Timing and demographics of a dilemma's votes, for its author."""

import math
from collections import Counter
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from tossup.core.context import Context
from tossup.core.sql import inline_constant, inline_integer
from tossup.dilemmas.cards import get_own_card
from tossup.dilemmas.insights_schemas import Demographics, Histogram, HourlyVotes, Insights
from tossup.dilemmas.results import calculate_percentages, divide_rounding_half_up
from tossup.models.dilemmas import Vote
from tossup.models.users import Gender

MIN_SAMPLE_SIZE = 20
SAMPLE_SIZE_STEP = 10
BUCKET_MINUTES = (5, 15, 30, 60, 120, 180, 360, 720)
MIN_BUCKET_COUNT = 12
MAX_BUCKET_COUNT = 14


_IS_ON_DILEMMA = col(Vote.dilemma_id) == bindparam("dilemma_id")
_IS_ELIGIBLE = col(Vote.voter_gender) != inline_constant(Gender.UNDISCLOSED)

_SELECT_SUMMARY = select(
    func.percentile_cont(0.5).within_group(col(Vote.seconds_after_post)).label("median_seconds"),
    func.count().filter(_IS_ELIGIBLE).label("eligible_count"),
).where(_IS_ON_DILEMMA)

_bucket_index = col(Vote.seconds_after_post).op("/")(inline_integer(60 * BUCKET_MINUTES[0]))
_SELECT_BUCKETS = select(_bucket_index, func.count()).where(_IS_ON_DILEMMA).group_by(_bucket_index)

_sample = (
    select(col(Vote.voter_gender), col(Vote.voter_age))
    .where(_IS_ON_DILEMMA, _IS_ELIGIBLE)
    .order_by(col(Vote.sequence_number))
    .limit(bindparam("sample_size"))
    .subquery()
)
_SELECT_SAMPLE_TOTALS = select(
    func.count().filter(_sample.c.voter_gender == inline_constant(Gender.WOMAN)),
    func.sum(_sample.c.voter_age),
)


async def get_insights(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> Insights:
    card = await get_own_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    parameters = {"dilemma_id": dilemma_id}
    summary = (await context.execute(_SELECT_SUMMARY, parameters)).one()
    counts_by_minute = {
        bucket_index * BUCKET_MINUTES[0]: vote_count
        for bucket_index, vote_count in await context.execute(_SELECT_BUCKETS, parameters)
    }
    elapsed_seconds = (min(context.now, card.closes_at) - card.created_at).total_seconds()
    elapsed_minutes = max(math.ceil(elapsed_seconds / 60), max(counts_by_minute, default=0) + 1)

    hourly_counts = _sum_into_buckets(counts_by_minute, 60, math.ceil(elapsed_minutes / 60))
    return Insights(
        vote_count=sum(hourly_counts),
        median_seconds_to_vote=summary.median_seconds and round(summary.median_seconds),
        votes_per_hour=[
            HourlyVotes(hour=hour, vote_count=count) for hour, count in enumerate(hourly_counts)
        ],
        histogram=_build_histogram(counts_by_minute, elapsed_minutes),
        demographics=await _load_demographics(context, parameters, summary.eligible_count),
        eligible_vote_count=min(summary.eligible_count, MIN_SAMPLE_SIZE),
        required_vote_count=MIN_SAMPLE_SIZE,
    )


def _sum_into_buckets(
    counts_by_minute: Mapping[int, int], bucket_minutes: int, bucket_count: int
) -> list[int]:
    counts_by_bucket: Counter[int] = Counter()
    for minute, count in counts_by_minute.items():
        counts_by_bucket[minute // bucket_minutes] += count
    return [counts_by_bucket[index] for index in range(bucket_count)]


def _build_histogram(counts_by_minute: Mapping[int, int], elapsed_minutes: int) -> Histogram:
    bucket_minutes = next(
        minutes for minutes in BUCKET_MINUTES if elapsed_minutes <= minutes * MAX_BUCKET_COUNT
    )
    bucket_count = max(MIN_BUCKET_COUNT, math.ceil(elapsed_minutes / bucket_minutes))
    return Histogram(
        bucket_minutes=bucket_minutes,
        vote_counts=_sum_into_buckets(counts_by_minute, bucket_minutes, bucket_count),
    )


async def _load_demographics(
    context: Context, parameters: Mapping[str, Any], eligible_count: int
) -> Demographics | None:
    sample_size = eligible_count - eligible_count % SAMPLE_SIZE_STEP
    if sample_size < MIN_SAMPLE_SIZE:
        return None
    result = await context.execute(
        _SELECT_SAMPLE_TOTALS, {**parameters, "sample_size": sample_size}
    )
    women_count, age_sum = result.one()
    women_percent, men_percent = calculate_percentages([women_count, sample_size - women_count])
    return Demographics(
        women_percent=women_percent,
        men_percent=men_percent,
        average_age=divide_rounding_half_up(age_sum, sample_size),
        sample_size=sample_size,
    )
