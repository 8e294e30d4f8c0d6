from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from tossup.models.base import create_enum_type


class NotificationKind(StrEnum):
    VOTE = auto()
    COMMENT = auto()
    MENTION = auto()
    FOLLOW = auto()
    LIKE = auto()
    MESSAGE = auto()
    RANK_UP = auto()
    DILEMMA_CLOSED = auto()
    OUTCOME = auto()


class Notification(SQLModel, table=True):
    """Holds references and no text, so deleted or hidden content leaves no copy here."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "kind", "ref_id"),
        Index(None, "user_id", "updated_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    ref_id: UUID
    """Events with the same recipient, `kind` and `ref_id` share one row."""
    actor_id: UUID | None = Field(default=None, foreign_key="users.id")
    """The actor of the latest event. Null for votes, which are secret."""
    dilemma_id: UUID | None = Field(default=None, foreign_key="dilemmas.id")
    comment_id: UUID | None = Field(default=None, foreign_key="comments.id")
    option_id: UUID | None = None
    rank: str | None = None
    event_count: int = 1
    """The number of events since the row was last read."""
    is_read: bool = False
    updated_at: datetime
