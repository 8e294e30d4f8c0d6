from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from tossup.models.base import STRING_ARRAY, create_enum_type
from tossup.models.users import Gender


class DilemmaState(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    HIDDEN = auto()
    DELETED = auto()


class Visibility(StrEnum):
    PUBLIC = auto()
    UNLISTED = auto()


class Dilemma(SQLModel, table=True):
    __tablename__ = "dilemmas"
    __table_args__ = (UniqueConstraint("author_id", "idempotency_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id")
    idempotency_key: UUID
    text: str
    tags: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    duration_hours: int
    visibility: Visibility = Field(default=Visibility.PUBLIC, sa_type=create_enum_type(Visibility))
    state: DilemmaState = Field(default=DilemmaState.OPEN, sa_type=create_enum_type(DilemmaState))
    vote_count: int = 0
    comment_count: int = 0
    created_at: datetime
    closes_at: datetime


class Option(SQLModel, table=True):
    __tablename__ = "options"
    __table_args__ = (UniqueConstraint("dilemma_id", "position"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    position: int
    label: str
    media_id: UUID | None = Field(default=None, foreign_key="media.id", ondelete="SET NULL")
    vote_count: int = 0


class Vote(SQLModel, table=True):
    __tablename__ = "votes"

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    option_id: UUID = Field(foreign_key="options.id")
    via_share_id: UUID | None = Field(default=None, foreign_key="share_links.id")
    seconds_after_post: int
    voter_age: int
    voter_gender: Gender = Field(sa_type=create_enum_type(Gender))
    created_at: datetime


class ShareLink(SQLModel, table=True):
    __tablename__ = "share_links"
    __table_args__ = (UniqueConstraint("dilemma_id", "sharer_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    dilemma_id: UUID = Field(foreign_key="dilemmas.id")
    sharer_id: UUID = Field(foreign_key="users.id")
    created_at: datetime


class Save(SQLModel, table=True):
    __tablename__ = "saves"

    dilemma_id: UUID = Field(foreign_key="dilemmas.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime
