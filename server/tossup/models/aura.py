from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from tossup.models.base import create_enum_type


class AuraKind(StrEnum):
    VOTE_RECEIVED = auto()
    COMMENT_RECEIVED = auto()
    LIKE_RECEIVED = auto()
    FOLLOW_RECEIVED = auto()
    SHARE_VOTE = auto()


class AuraEvent(SQLModel, table=True):
    """One entry of the append-only ledger. An undone action adds a negative entry."""

    __tablename__ = "aura_events"
    __table_args__ = (
        Index(None, "actor_id", "source_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    kind: AuraKind = Field(sa_type=create_enum_type(AuraKind))
    points: int
    source_id: UUID
    """The dilemma of a vote or comment, the comment of a like, or the followed user."""
    actor_id: UUID | None = Field(default=None, foreign_key="users.id")
    """Null for votes, which are secret."""
    created_at: datetime
