"""Percentages and the verdict, calculated from vote counts."""

from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from tossup.core.schemas import Schema

MIN_VOTES_FOR_VERDICT = 10


class Significance(StrEnum):
    INSUFFICIENT_VOTES = auto()
    NONE = auto()
    WEAK = auto()
    STRONG = auto()


class Agreement(StrEnum):
    """Whether the viewer's option leads alone, trails, or shares the lead."""

    MAJORITY = auto()
    MINORITY = auto()
    TIED = auto()


class OptionResult(Schema):
    id: UUID
    vote_count: int
    percent: int


class Results(Schema):
    options: list[OptionResult]
    significance: Significance
    leading_option_ids: list[UUID]
    """Empty when there are no votes."""
    viewer_agreement: Agreement | None


def divide_rounding_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_percentages(counts: Sequence[int]) -> list[int]:
    """Round half up, and add the remainder to the first of the highest counts.

    Where that would put it below another option, use the largest remainder method.
    """
    total = sum(counts)
    if total == 0:
        return [0] * len(counts)
    percentages = [divide_rounding_half_up(100 * count, total) for count in counts]
    leader_index = counts.index(max(counts))
    percentages[leader_index] += 100 - sum(percentages)
    if percentages[leader_index] < max(percentages):
        return _apportion_by_largest_remainder(counts, total)
    return percentages


def _apportion_by_largest_remainder(counts: Sequence[int], total: int) -> list[int]:
    percentages = [100 * count // total for count in counts]
    indexes_by_priority = sorted(
        range(len(counts)), key=lambda index: (-(100 * counts[index] % total), -counts[index])
    )
    for index in indexes_by_priority[: 100 - sum(percentages)]:
        percentages[index] += 1
    return percentages


def calculate_significance(counts: Sequence[int]) -> Significance:
    """Classify z = (a - b) / sqrt(a + b) of the two highest counts, squared to stay exact."""
    if sum(counts) < MIN_VOTES_FOR_VERDICT:
        return Significance.INSUFFICIENT_VOTES
    first, second = sorted(counts, reverse=True)[:2]
    squared_lead = (first - second) ** 2
    if squared_lead >= 4 * (first + second):
        return Significance.STRONG
    return Significance.WEAK if squared_lead >= first + second else Significance.NONE


def parse_option_counts(options: Sequence[Mapping[str, Any]]) -> dict[UUID, int]:
    """Convert the `options` JSON column of a dilemma to its vote counts by option id."""
    return {UUID(option["id"]): option["vote_count"] for option in options}


def find_leading_options(counts_by_option: Mapping[UUID, int]) -> list[UUID]:
    highest_count = max(counts_by_option.values())
    return [
        option_id for option_id, count in counts_by_option.items() if 0 < count == highest_count
    ]


def build_results(counts_by_option: Mapping[UUID, int], viewer_option_id: UUID | None) -> Results:
    """`counts_by_option` is in the options' display order."""
    counts = list(counts_by_option.values())
    leading_option_ids = find_leading_options(counts_by_option)
    return Results(
        options=[
            OptionResult(id=option_id, vote_count=count, percent=percent)
            for option_id, count, percent in zip(
                counts_by_option, counts, calculate_percentages(counts), strict=True
            )
        ],
        significance=calculate_significance(counts),
        leading_option_ids=leading_option_ids,
        viewer_agreement=_classify_agreement(viewer_option_id, leading_option_ids),
    )


def _classify_agreement(option_id: UUID | None, leading_option_ids: list[UUID]) -> Agreement | None:
    if option_id is None:
        return None
    if option_id not in leading_option_ids:
        return Agreement.MINORITY
    return Agreement.MAJORITY if len(leading_option_ids) == 1 else Agreement.TIED
