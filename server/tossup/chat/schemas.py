from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

import regex
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tossup.core.pagination import PAGE_SIZE, Page
from tossup.core.schemas import AS_LINE, AS_TEXT, Schema
from tossup.media.schemas import MediaItem
from tossup.models.chat import ConversationKind, MembershipState
from tossup.users.summaries import UserSummary

MAX_GROUP_SIZE = 32

_GRAPHEME = regex.compile(r"\X")
_EMOJI_START = regex.compile(r"\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|.\uFE0F?\u20E3")


def _validate_emoji(value: str) -> str:
    if not (_GRAPHEME.fullmatch(value) and _EMOJI_START.match(value)):
        raise PydanticCustomError("invalid_emoji", "Value must be exactly one emoji")
    return value


Counter = Annotated[int, Field(ge=0, lt=2**31 - 1)]
"""A message sequence or a conversation version."""
GroupName = Annotated[str, Field(min_length=1, max_length=50), AS_LINE]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_SIZE - 1)]
Emoji = Annotated[str, Field(max_length=16), AS_LINE, AfterValidator(_validate_emoji)]


class MessageStatus(StrEnum):
    VISIBLE = auto()
    DELETED = auto()
    HIDDEN = auto()
    UNAVAILABLE = auto()


class MessageSummary(Schema):
    """A message as a quote or preview. Only a `visible` message has content.

    `hidden` means hidden by a moderator. `unavailable` means that the sender is blocked or
    suspended, or that the message is older than the viewer's membership.
    """

    id: UUID
    sequence: int
    status: MessageStatus
    deleted_for_all: bool
    sender: UserSummary | None
    body: str
    media: MediaItem | None
    dilemma_id: UUID | None
    created_at: datetime


class MessageReaction(Schema):
    user_id: UUID
    emoji: str


class Message(MessageSummary):
    conversation_id: UUID
    version: int = Field(description="Of two copies of a message, the higher version is newer.")
    idempotency_key: UUID | None
    share_id: UUID | None = Field(description="The sender's share link of `dilemmaId`.")
    quote: MessageSummary | None
    reactions: list[MessageReaction]


class MessageRange(Schema):
    """At most one of `cursor`, `before`, `after` and `around`. Without any: the newest messages."""

    cursor: Annotated[str, Field(max_length=500)] | None = None
    before: Counter | None = None
    after: Counter | None = None
    around: Counter | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = PAGE_SIZE


class MessagePage(Page[Message]):
    has_newer: bool
    version: int = Field(description="The `afterVersion` that returns every later change.")


class MessageChanges(Schema):
    items: list[Message]
    version: int
    is_complete: bool = Field(description="If false, too much changed: reload the messages.")


class Member(UserSummary):
    online: bool
    has_accepted: bool
    last_read_sequence: int | None


class ConversationDetail(Schema):
    id: UUID
    kind: ConversationKind
    name: str | None
    owner_id: UUID | None
    state: MembershipState = Field(description="The state of the viewer's membership.")
    members: list[Member] = Field(description="Includes the viewer, and no blocked user.")
    member_count: int
    last_message: MessageSummary | None
    last_read_sequence: int
    unread_count: int = Field(description="At most 100.")
    last_activity_at: datetime
    version: int = Field(description="Rises with each message and each change to one.")


class ConversationCounts(Schema):
    unread_count: int
    request_count: int


class ConversationCreate(Schema):
    member_ids: MemberIds
    name: GroupName | None = None


class ConversationUpdate(Schema):
    name: GroupName


class MembersAdd(Schema):
    member_ids: MemberIds


class ReadPositionUpdate(Schema):
    sequence: Counter


class MessageSend(Schema):
    conversation_id: UUID
    idempotency_key: UUID
    body: Annotated[str, Field(max_length=2000), AS_TEXT] = ""
    quoted_id: UUID | None = None
    dilemma_id: UUID | None = None
    media_id: UUID | None = None


class MessageDelete(Schema):
    message_id: UUID


class ReactionSet(Schema):
    message_id: UUID
    emoji: Emoji | None


class TypingSend(Schema):
    conversation_id: UUID


class PresencePing(Schema):
    pass
