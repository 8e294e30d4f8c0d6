"""The seven ranks, which follow from a user's total Aura."""

from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ColumnElement, case

from tossup.core.sql import inline_constant, inline_integer


class Rank(StrEnum):
    UNKNOWN = auto()
    NOTICED = auto()
    KNOWN = auto()
    RESPECTED = auto()
    INFLUENTIAL = auto()
    LEGENDARY = auto()
    MYTHIC = auto()


RANK_THRESHOLDS = {
    Rank.UNKNOWN: 0,
    Rank.NOTICED: 50,
    Rank.KNOWN: 250,
    Rank.RESPECTED: 1_000,
    Rank.INFLUENTIAL: 5_000,
    Rank.LEGENDARY: 20_000,
    Rank.MYTHIC: 75_000,
}


def build_rank_column(aura_column: Any) -> ColumnElement[str]:
    return case(
        *(
            (aura_column >= inline_integer(threshold), inline_constant(rank))
            for rank, threshold in reversed(RANK_THRESHOLDS.items())
        ),
    )
