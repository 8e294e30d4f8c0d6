"""The seven ranks, which follow from a user's total Aura."""

from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ColumnElement, case, literal_column

from tossup.core.sql import inline_constant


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
            (aura_column >= literal_column(str(threshold)), inline_constant(rank))
            for rank, threshold in reversed(RANK_THRESHOLDS.items())
        ),
    )
