from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tossup.core.schemas import AS_TEXT, Schema
from tossup.models.comments import CommentState
from tossup.users.summaries import UserSummary

MAX_TEXT_LENGTH = 500
MAX_REPLY_COUNT = 100


class CommentCreate(Schema):
    text: Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), AS_TEXT]
    parent_id: UUID | None = None
    """The comment or reply that this one answers."""
    idempotency_key: UUID


class CommentView(Schema):
    """A comment that the viewer may not read is a placeholder: no author, text or likes."""

    id: UUID
    dilemma_id: UUID
    parent_id: UUID | None
    """The top-level comment of a reply."""
    state: CommentState
    author: UserSummary | None
    text: str
    mentions: list[UserSummary]
    like_count: int
    is_liked: bool
    created_at: datetime


class CommentThread(CommentView):
    """A top-level comment and its first replies."""

    reply_count: int = Field(description=f"At most {MAX_REPLY_COUNT}.")
    replies: list[CommentView]
    replies_cursor: str | None
    """The `cursor` of the replies after those in `replies`."""


class CommentWithThread(Schema):
    comment: CommentView
    thread: CommentThread
