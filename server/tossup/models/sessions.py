from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from tossup.models.base import STRING_ARRAY


class AuthSession(SQLModel, table=True):
    """One signed-in device. Revocation deletes the row, and with it the push token."""

    __tablename__ = "sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    socket_ids: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    push_token: str | None = Field(default=None, unique=True)
    push_platform: str | None = None
    created_at: datetime
    expires_at: datetime = Field(index=True)
