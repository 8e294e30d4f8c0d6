from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tossup.core.schemas import AS_TEXT, Schema
from tossup.media.schemas import MediaItem
from tossup.models.moderation import ActionKind, ReportReason, TargetKind
from tossup.models.users import UserStatus

Explanation = Annotated[str, Field(max_length=500), AS_TEXT]


class Target(Schema):
    target_kind: TargetKind
    target_id: UUID


class ReportRequest(Target):
    reason: ReportReason
    note: Explanation | None = None


class ReportReceipt(Schema):
    id: UUID


class ActionRequest(Target):
    action: ActionKind
    reason: Explanation | None = None
    """Required for `suspend`, and shown to the suspended user."""


class TargetSnapshot(Schema):
    """A target at the time of a report. The media URLs require a moderator's token."""

    author_handle: str
    author_display_name: str
    text: str
    """The text of the content, or the bio of a user."""
    media: list[MediaItem] = Field(default_factory=list)
    options: list[str] = Field(default_factory=list)
    tags: list[str] = Field(default_factory=list)
    outcome_note: str | None = None
    dilemma_text: str | None = None
    """The dilemma that a comment belongs to, or that a message shares."""


class QueueReport(Schema):
    """It names no reporter."""

    id: UUID
    reason: ReportReason
    note: str | None
    created_at: datetime
    changed_preview: TargetSnapshot | None
    """What this reporter saw, if it differs from the item's `preview`."""


class ReasonCount(Schema):
    reason: ReportReason
    count: int


class AuthorHistory(Schema):
    """The counts leave out undone actions."""

    user_id: UUID
    status: UserStatus
    joined_at: datetime
    other_open_count: int
    """The author's other targets in the queue."""
    dismissed_count: int
    hidden_count: int
    suspended_count: int


class QueueItem(Target):
    id: UUID
    is_underage: bool
    reporter_count: int
    opened_at: datetime
    preview: TargetSnapshot
    """The snapshot of the oldest open report."""
    reason_counts: list[ReasonCount]
    reports: list[QueueReport]
    """Up to 20: underage reports first, then those with a note, then the oldest."""
    author_history: AuthorHistory


class QueueCount(Schema):
    count: int


class LogEntry(Target):
    id: UUID
    action: ActionKind
    reason: str | None
    preview: TargetSnapshot | None
    """Null once the target's reports have been purged."""
    moderator_handle: str | None
    """Null for a deleted account."""
    created_at: datetime
    undone_by_handle: str | None
    undone_at: datetime | None
