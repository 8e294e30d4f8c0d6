from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from tossup.models.base import UUID_ARRAY, create_enum_type


class CommentState(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    DELETED = auto()


class Comment(SQLModel, table=True):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(
            None,
            "dilemma_id",
            "sort_key",
            "created_at",
            "id",
            postgresql_where=text("parent_id IS NULL"),
        ),
        Index(
            None, "parent_id", "created_at", "id", postgresql_where=text("parent_id IS NOT NULL")
        ),
        Index(None, "dilemma_id", "created_at"),
        Index(None, "author_id", "dilemma_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    author_id: UUID = Field(foreign_key="users.id")
    parent_id: UUID | None = Field(default=None, foreign_key="comments.id")
    idempotency_key: UUID
    text: str
    mentions: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
    like_count: int = 0
    sort_key: int = Field(sa_type=BigInteger)
    """Orders comments as their score does. See `tossup.comments.ranking`."""
    has_earned_aura: bool = False
    """This comment earned the dilemma's author Aura, which deleting it reverses."""
    is_deleted_with_account: bool = Field(
        default=False, sa_column_kwargs={"server_default": "false"}
    )
    """The comment was visible when its author's account was deleted, and stays listed."""
    state: CommentState = Field(
        default=CommentState.VISIBLE, sa_type=create_enum_type(CommentState)
    )
    created_at: datetime


class CommentLike(SQLModel, table=True):
    __tablename__ = "comment_likes"

    comment_id: UUID = Field(foreign_key="comments.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime


class CommentScoreChange(SQLModel, table=True):
    """One change to a `sort_key`. Within a dilemma, rows commit in the order of their `id`."""

    __tablename__ = "comment_score_changes"
    __table_args__ = (Index(None, "dilemma_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    comment_id: UUID = Field(foreign_key="comments.id", index=True)
    sort_key_delta: int = Field(sa_type=BigInteger)
