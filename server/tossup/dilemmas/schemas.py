from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from tossup.core.schemas import AS_LINE, AS_TEXT, Schema
from tossup.dilemmas.results import Results
from tossup.dilemmas.tags import Tag, normalize_tag
from tossup.media.limits import MAX_MEDIA_PER_DILEMMA
from tossup.media.schemas import MediaItem
from tossup.models.dilemmas import DilemmaState, Visibility
from tossup.users.summaries import UserSummary


class FeedTab(StrEnum):
    FOR_YOU = auto()
    FOLLOWING = auto()


class OptionCreate(Schema):
    label: Annotated[str, Field(min_length=1, max_length=80), AS_LINE]
    media_id: UUID | None = None


class DilemmaCreate(Schema):
    text: Annotated[str, Field(min_length=1, max_length=500), AS_TEXT]
    tags: list[Tag] = Field(default=[], max_length=5)
    options: list[OptionCreate] = Field(min_length=2, max_length=5)
    duration_hours: Literal[1, 6, 24, 72, 168]
    media_ids: list[UUID] = Field(default=[], max_length=MAX_MEDIA_PER_DILEMMA)
    """Pictures of options may be omitted here. They count towards the limit."""
    visibility: Visibility = Visibility.PUBLIC
    idempotency_key: UUID

    @field_validator("tags", mode="before")
    @classmethod
    def _remove_duplicate_tags(cls, tags: Any) -> Any:
        if isinstance(tags, list) and all(isinstance(tag, str) for tag in tags):
            return list(dict.fromkeys(map(normalize_tag, tags)))
        return tags

    @field_validator("options")
    @classmethod
    def _reject_duplicate_labels(cls, options: list[OptionCreate]) -> list[OptionCreate]:
        if len({option.label.lower() for option in options}) < len(options):
            raise PydanticCustomError(
                "duplicate_options", "Labels must differ in more than letter case"
            )
        return options


class VoteCreate(Schema):
    option_id: UUID
    share_id: UUID | None = None
    """Ignored unless it is another user's link to this dilemma."""


class OutcomeUpdate(Schema):
    option_id: UUID
    note: Annotated[str, Field(max_length=280), AS_TEXT] | None = None


class DilemmaOption(Schema):
    id: UUID
    label: str
    media_id: UUID | None
    """The option's picture, which is an item of the dilemma's `media`."""


class Outcome(Schema):
    option_id: UUID
    note: str | None


class DilemmaCard(Schema):
    """A dilemma as one viewer sees it."""

    id: UUID
    author: UserSummary
    text: str
    tags: list[str]
    media: list[MediaItem]
    options: list[DilemmaOption]
    visibility: Visibility
    state: DilemmaState
    duration_hours: int
    created_at: datetime
    closes_at: datetime
    vote_count: int
    comment_count: int
    viewer_option_id: UUID | None
    is_saved: bool
    outcome: Outcome | None
    results: Results | None
    """Null until the viewer has voted, is the author, or the dilemma has closed."""

    def has_option(self, option_id: UUID) -> bool:
        return any(option.id == option_id for option in self.options)


class PopularTag(Schema):
    tag: str
    dilemma_count: int


class PopularTags(Schema):
    items: list[PopularTag]


class ShareLinkDetails(Schema):
    id: UUID
    url: str
    dilemma_id: UUID


class ResultsSubscription(Schema):
    dilemma_id: UUID


class ResultsUpdate(Schema):
    dilemma_id: UUID
    state: DilemmaState
    closes_at: datetime
    vote_count: int
    outcome: Outcome | None
    results: Results | None
