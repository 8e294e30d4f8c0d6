from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from tossup.models.base import UUID_ARRAY, create_enum_type


class CommentState(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    DELETED = auto()


class Comment(SQLModel, table=True):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("author_id", "idempotency_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    author_id: UUID = Field(foreign_key="users.id")
    parent_id: UUID | None = Field(default=None, foreign_key="comments.id")
    idempotency_key: UUID
    text: str
    mentions: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
    like_count: int = 0
    state: CommentState = Field(
        default=CommentState.VISIBLE, sa_type=create_enum_type(CommentState)
    )
    created_at: datetime


class CommentLike(SQLModel, table=True):
    __tablename__ = "comment_likes"

    comment_id: UUID = Field(foreign_key="comments.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime
