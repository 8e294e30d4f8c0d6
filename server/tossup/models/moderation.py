from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from tossup.models.base import create_enum_type


class TargetKind(StrEnum):
    DILEMMA = auto()
    COMMENT = auto()
    USER = auto()
    MESSAGE = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    NUDITY = auto()
    UNDERAGE = auto()
    OTHER = auto()


class ReportState(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    ACTIONED = auto()


class ActionKind(StrEnum):
    DISMISS = auto()
    HIDE = auto()
    SUSPEND = auto()


class ModerationCase(SQLModel, table=True):
    """Groups the reports on one target. Every change to them first locks this row."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        UniqueConstraint("target_id", "target_kind"),
        Index(
            "ix_moderation_cases_queue",
            text("(NOT is_underage)"),
            text("(- reporter_count)"),
            "opened_at",
            "id",
            postgresql_where=text("reporter_count > 0"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    target_kind: TargetKind = Field(sa_type=create_enum_type(TargetKind))
    target_id: UUID
    author_id: UUID = Field(foreign_key="users.id", index=True)
    """The author of the content, or the reported user."""

    # These columns summarize the open reports, and are the sort key of the queue.
    is_underage: bool = False
    reporter_count: int = 0
    opened_at: datetime | None = None


class ModerationAction(SQLModel, table=True):
    """One entry of the audit log."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    case_id: UUID = Field(foreign_key="moderation_cases.id", index=True)
    moderator_id: UUID = Field(foreign_key="users.id")
    kind: ActionKind = Field(sa_type=create_enum_type(ActionKind))
    reason: str | None
    created_at: datetime
    undone_by_id: UUID | None = Field(default=None, foreign_key="users.id")
    undone_at: datetime | None = None


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "case_id", "state", "created_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    case_id: UUID = Field(foreign_key="moderation_cases.id")
    reporter_id: UUID = Field(foreign_key="users.id", index=True)
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    note: str | None
    snapshot: dict[str, Any] = Field(sa_type=JSONB)
    """The target as the reporter saw it, in the form of `TargetSnapshot`."""
    state: ReportState = Field(default=ReportState.OPEN, sa_type=create_enum_type(ReportState))
    action_id: UUID | None = Field(default=None, foreign_key="moderation_actions.id", index=True)
    created_at: datetime
    resolved_at: datetime | None = Field(default=None, index=True)
