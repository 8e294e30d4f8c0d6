from tossup.core.schemas import Schema


class HourlyVotes(Schema):
    hour: int
    """Whole hours after posting."""
    vote_count: int


class Histogram(Schema):
    """Votes since posting, in buckets whose length suits the time that voting has run."""

    bucket_minutes: int
    vote_counts: list[int]


class Demographics(Schema):
    """Covers the first `sampleSize` eligible votes, so that a change reveals no single voter."""

    women_percent: int
    men_percent: int
    average_age: int
    sample_size: int


class Insights(Schema):
    vote_count: int
    median_seconds_to_vote: int | None
    votes_per_hour: list[HourlyVotes]
    histogram: Histogram
    demographics: Demographics | None
    eligible_vote_count: int
    """Votes from people who gave their gender, counted up to `requiredVoteCount`."""
    required_vote_count: int
