from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from tossup.models.base import create_enum_type


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    GIF = auto()


class MediaUsage(StrEnum):
    UNATTACHED = auto()
    DILEMMA = auto()
    MESSAGE = auto()
    AVATAR = auto()


class Media(SQLModel, table=True):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unattached", "created_at", postgresql_where=text("usage = 'unattached'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    """Random, which makes the URLs that contain it unguessable."""
    uploader_id: UUID = Field(foreign_key="users.id", index=True)
    kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    usage: MediaUsage = Field(default=MediaUsage.UNATTACHED, sa_type=create_enum_type(MediaUsage))
    dilemma_id: UUID | None = Field(default=None, foreign_key="dilemmas.id", index=True)
    position: int = 0
    url: str
    thumbnail_url: str
    width: int
    height: int
    duration_sec: float | None = None
    is_hidden: bool = False
    created_at: datetime
