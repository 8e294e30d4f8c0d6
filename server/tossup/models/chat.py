from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from tossup.models.base import create_enum_type


class ConversationKind(StrEnum):
    DIRECT = auto()
    GROUP = auto()


class MembershipState(StrEnum):
    REQUEST = auto()
    ACTIVE = auto()
    LEFT = auto()


class Conversation(SQLModel, table=True):
    """A command that changes the messages or members locks this row first."""

    __tablename__ = "conversations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ConversationKind = Field(sa_type=create_enum_type(ConversationKind))
    name: str | None = None
    owner_id: UUID | None = Field(default=None, foreign_key="users.id")
    direct_key: str | None = Field(default=None, unique=True)
    """The two user ids of a direct conversation, sorted and joined by a colon."""
    last_sequence: int = 0
    """The number of messages."""
    last_version: int = 0
    """The number of messages and of changes to them."""
    created_at: datetime


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (Index(None, "user_id", "state", "last_activity_at", "conversation_id"),)

    conversation_id: UUID = Field(foreign_key="conversations.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    peer_id: UUID | None = Field(default=None, foreign_key="users.id")
    """The other user of a direct conversation."""
    state: MembershipState = Field(sa_type=create_enum_type(MembershipState))
    joined_sequence: int = 0
    """The user sees only messages with a higher sequence."""
    last_read_sequence: int = 0
    joined_at: datetime
    last_activity_at: datetime | None = None
    """The sort key of the user's list. While it is null, the conversation is not listed."""


class ChatMessage(SQLModel, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "idempotency_key"),
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "conversation_id", "version"),
        Index(None, "media_id", postgresql_where=text("media_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversations.id")
    sequence: int
    """The position in the conversation, from 1 and without gaps."""
    version: int
    """The conversation's `last_version` at the latest change to this message or its reactions."""
    sender_id: UUID = Field(foreign_key="users.id")
    idempotency_key: UUID
    body: str = ""
    quoted_id: UUID | None = Field(default=None, foreign_key="messages.id")
    dilemma_id: UUID | None = Field(default=None, foreign_key="dilemmas.id")
    share_id: UUID | None = Field(default=None, foreign_key="share_links.id")
    media_id: UUID | None = Field(default=None, foreign_key="media.id", ondelete="SET NULL")
    deleted_for_all: bool = False
    is_hidden: bool = False
    created_at: datetime


class Reaction(SQLModel, table=True):
    __tablename__ = "reactions"

    message_id: UUID = Field(foreign_key="messages.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    emoji: str
    created_at: datetime


class Presence(SQLModel, table=True):
    """Exists from a user's first ping until the minute job finds it expired."""

    __tablename__ = "presences"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    last_seen_at: datetime
