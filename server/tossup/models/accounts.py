from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class PasswordReset(SQLModel, table=True):
    """A user's one valid reset code. A new code replaces the row."""

    __tablename__ = "password_resets"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    code_digest: str
    attempt_count: int = 0
    expires_at: datetime = Field(index=True)


class PendingErasure(SQLModel, table=True):
    """A deleted account whose content the minute job has yet to erase a second time."""

    __tablename__ = "pending_erasures"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    due_at: datetime
