from enum import StrEnum, auto

from pydantic import Field

from tossup.core.schemas import Schema
from tossup.models.aura import AuraKind
from tossup.users.ranks import Rank
from tossup.users.summaries import UserSummary


class LadderPeriod(StrEnum):
    WEEK = auto()
    ALL_TIME = auto()


class LadderEntry(Schema):
    position: int = Field(description="Equal Aura shares a position")
    aura: int = Field(description="The Aura of the requested period")
    user: UserSummary


class Ladder(Schema):
    items: list[LadderEntry] = Field(description="The top 100 among users with positive Aura")
    viewer_entry: LadderEntry


class AuraSource(Schema):
    kind: AuraKind
    points: int


class RankThreshold(Schema):
    rank: Rank
    minimum_aura: int


class AuraRules(Schema):
    sources: list[AuraSource]
    ranks: list[RankThreshold] = Field(description="Lowest first")
