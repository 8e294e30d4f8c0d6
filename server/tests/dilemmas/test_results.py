import math
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tossup.dilemmas.results import build_results, calculate_percentages, calculate_significance

vote_counts = st.lists(
    st.integers(0, 30) | st.integers(0, 1_000_000), min_size=2, max_size=5
).filter(any)


@pytest.mark.parametrize(
    ("counts", "expected"),
    [
        ([0, 0], [0, 0]),
        ([1, 1, 1], [34, 33, 33]),
        ([1, 7], [13, 87]),
        ([4, 4, 6], [29, 29, 42]),
        ([23, 22, 9, 9, 9], [32, 31, 13, 12, 12]),
        ([3, 3, 1, 1], [38, 38, 12, 12]),
    ],
)
def test_percentages(counts, expected):
    assert calculate_percentages(counts) == expected


@given(vote_counts)
def test_percentages_sum_to_100(counts):
    assert sum(calculate_percentages(counts)) == 100


@given(vote_counts)
def test_more_votes_never_show_a_lower_percentage(counts):
    pairs = list(zip(counts, calculate_percentages(counts), strict=True))

    for count, percent in pairs:
        assert all(percent >= other for other_count, other in pairs if other_count < count)


@given(vote_counts)
def test_percentages_stay_near_the_exact_share(counts):
    for count, percent in zip(counts, calculate_percentages(counts), strict=True):
        assert abs(percent - 100 * count / sum(counts)) <= 2
        assert count > 0 or percent == 0


@pytest.mark.parametrize(
    ("counts", "expected"),
    [
        ([9, 0], "insufficient_votes"),
        ([9, 1], "strong"),
        ([60, 40], "strong"),
        ([8, 2], "weak"),
        ([45, 55], "weak"),
        ([12, 8], "none"),
        ([1, 20, 1, 20], "none"),
    ],
)
def test_significance(counts, expected):
    assert calculate_significance(counts) == expected


@given(vote_counts.filter(lambda counts: sum(counts) >= 10))
def test_significance_follows_the_z_score(counts):
    *_, second, first = sorted(counts)
    z_score = (first - second) / math.sqrt(first + second)

    expected = "strong" if z_score >= 2 else "weak" if z_score >= 1 else "none"
    assert calculate_significance(counts) == expected


@pytest.mark.parametrize(
    ("counts", "expected"),
    [
        ([3, 2, 2], "majority"),
        ([2, 3, 0], "minority"),
        ([3, 3, 1], "tied"),
        ([1, 3, 3], "minority"),
    ],
)
def test_agreement_of_a_voter_for_the_first_option(counts, expected):
    counts_by_option = {uuid4(): count for count in counts}

    assert (
        build_results(counts_by_option, next(iter(counts_by_option))).viewer_agreement == expected
    )


def test_no_option_leads_without_votes():
    results = build_results({uuid4(): 0, uuid4(): 0}, None)

    assert (results.leading_option_ids, results.viewer_agreement) == ([], None)
