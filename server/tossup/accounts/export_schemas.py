from datetime import datetime
from uuid import UUID

from tossup.accounts.schemas import Account
from tossup.core.schemas import Schema
from tossup.media.schemas import MediaItem
from tossup.models.aura import AuraKind
from tossup.models.chat import ConversationKind
from tossup.models.dilemmas import DilemmaState, Visibility
from tossup.models.moderation import ReportReason, TargetKind


class ExportedRecord(Schema):
    created_at: datetime


class ExportedOption(Schema):
    id: UUID
    label: str
    vote_count: int


class ExportedDilemma(ExportedRecord):
    id: UUID
    text: str
    tags: list[str]
    options: list[ExportedOption]
    visibility: Visibility
    state: DilemmaState
    closes_at: datetime
    outcome_option_id: UUID | None
    outcome_note: str | None


class ExportedVote(ExportedRecord):
    dilemma_id: UUID
    option_id: UUID
    option_label: str | None
    """Null if the user may no longer see the dilemma."""


class ExportedDilemmaReference(ExportedRecord):
    dilemma_id: UUID


class ExportedComment(ExportedRecord):
    id: UUID
    dilemma_id: UUID
    parent_id: UUID | None
    text: str


class ExportedLike(ExportedRecord):
    comment_id: UUID


class ExportedRelationship(ExportedRecord):
    handle: str


class ExportedConversation(ExportedRecord):
    id: UUID
    kind: ConversationKind
    name: str | None


class ExportedMessage(ExportedRecord):
    id: UUID
    conversation_id: UUID
    body: str
    dilemma_id: UUID | None
    media_id: UUID | None


class ExportedReaction(ExportedRecord):
    message_id: UUID
    emoji: str


class ExportedUpload(ExportedRecord, MediaItem):
    dilemma_id: UUID | None


class ExportedAuraEvent(ExportedRecord):
    kind: AuraKind
    points: int


class ExportedReport(ExportedRecord):
    target_kind: TargetKind
    target_id: UUID
    reason: ReportReason
    note: str | None


class AccountExport(Schema):
    """What the user wrote and did, oldest first. It holds no one else's messages or votes."""

    exported_at: datetime
    account: Account
    dilemmas: list[ExportedDilemma]
    votes: list[ExportedVote]
    saves: list[ExportedDilemmaReference]
    share_links: list[ExportedDilemmaReference]
    comments: list[ExportedComment]
    likes: list[ExportedLike]
    following: list[ExportedRelationship]
    followers: list[ExportedRelationship]
    blocked_users: list[ExportedRelationship]
    conversations: list[ExportedConversation]
    messages: list[ExportedMessage]
    reactions: list[ExportedReaction]
    uploads: list[ExportedUpload]
    aura_events: list[ExportedAuraEvent]
    reports: list[ExportedReport]
    sessions: list[ExportedRecord]
