from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from tossup.models.base import STRING_ARRAY, create_enum_type
from tossup.models.notifications import NotificationKind
from tossup.models.users import Gender

_IS_OPEN = text("state = 'open'")


class DilemmaState(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    HIDDEN = auto()
    DELETED = auto()


class Visibility(StrEnum):
    PUBLIC = auto()
    UNLISTED = auto()


class Dilemma(SQLModel, table=True):
    """A deleted dilemma keeps its row, without text, so that its votes and Aura stay valid."""

    __tablename__ = "dilemmas"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "created_at"),
        Index("ix_dilemmas_open_by_time", "created_at", "id", postgresql_where=_IS_OPEN),
        Index("ix_dilemmas_open_by_author", "author_id", postgresql_where=_IS_OPEN),
        Index("ix_dilemmas_open_by_deadline", "closes_at", postgresql_where=_IS_OPEN),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id")
    idempotency_key: UUID
    text: str
    tags: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    duration_hours: int
    visibility: Visibility = Field(default=Visibility.PUBLIC, sa_type=create_enum_type(Visibility))
    state: DilemmaState = Field(default=DilemmaState.OPEN, sa_type=create_enum_type(DilemmaState))
    """Stays `open` after `closes_at` until the minute job runs."""
    outcome_option_id: UUID | None = None
    outcome_note: str | None = None
    created_at: datetime
    closes_at: datetime

    # These counters have no index, so that PostgreSQL updates them without touching any index.
    vote_count: int = 0
    comment_count: int = 0


class DilemmaTag(SQLModel, table=True):
    """The search index: a public dilemma's tags, in an order that serves keyset pagination."""

    __tablename__ = "dilemma_tags"
    __table_args__ = (Index(None, "tag", "created_at", "dilemma_id"),)

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    tag: str = Field(primary_key=True)
    created_at: datetime


class Option(SQLModel, table=True):
    __tablename__ = "options"
    __table_args__ = (
        UniqueConstraint("dilemma_id", "position"),
        Index(None, "media_id", postgresql_where=text("media_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    position: int
    label: str
    media_id: UUID | None = Field(default=None, foreign_key="media.id", ondelete="SET NULL")
    vote_count: int = 0


class Vote(SQLModel, table=True):
    __tablename__ = "votes"
    __table_args__ = (
        Index(None, "user_id", "created_at", "dilemma_id"),
        Index(
            "ix_votes_insights",
            "dilemma_id",
            "sequence_number",
            postgresql_include=["seconds_after_post", "voter_age", "voter_gender"],
        ),
    )

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    option_id: UUID = Field(foreign_key="options.id")
    via_share_id: UUID | None = Field(default=None, foreign_key="share_links.id")
    sequence_number: int = 0
    """Increases in commit order within one dilemma, which `created_at` does not guarantee."""
    seconds_after_post: int
    voter_age: int
    voter_gender: Gender = Field(sa_type=create_enum_type(Gender))
    created_at: datetime


class ShareLink(SQLModel, table=True):
    __tablename__ = "share_links"
    __table_args__ = (UniqueConstraint("sharer_id", "dilemma_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    sharer_id: UUID = Field(foreign_key="users.id")
    created_at: datetime


class Save(SQLModel, table=True):
    __tablename__ = "saves"
    __table_args__ = (Index(None, "user_id", "created_at", "dilemma_id"),)

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime


class FanOut(SQLModel, table=True):
    """The progress of sending one kind of notification to a dilemma's voters and savers."""

    __tablename__ = "fan_outs"
    __table_args__ = (
        Index("ix_fan_outs_pending", "batch_count", postgresql_where=text("NOT is_complete")),
    )

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    kind: NotificationKind = Field(primary_key=True, sa_type=create_enum_type(NotificationKind))
    last_user_id: UUID = UUID(int=0)
    """Recipients are notified in ascending order of id."""
    batch_count: int = 0
    is_complete: bool = False
