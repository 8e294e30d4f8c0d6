from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from tossup.models.base import STRING_ARRAY, create_enum_type


class Gender(StrEnum):
    WOMAN = auto()
    MAN = auto()
    UNDISCLOSED = auto()


class Role(StrEnum):
    USER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class Locale(StrEnum):
    EN = auto()
    ES = auto()


class User(SQLModel, table=True):
    """A deleted account keeps its row, with every personal column null or empty."""

    __tablename__ = "users"
    __table_args__ = (Index("uq_users_handle", text("lower(handle)"), unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(unique=True)
    """In lower case."""
    password_hash: str | None
    handle: str | None
    display_name: str
    bio: str = ""
    avatar_url: str | None = None
    birth_date: date | None
    gender: Gender = Field(sa_type=create_enum_type(Gender))
    locale: Locale = Field(default=Locale.EN, sa_type=create_enum_type(Locale))
    show_online: bool = True
    muted_notification_kinds: list[str] = Field(default_factory=list, sa_type=STRING_ARRAY)
    role: Role = Field(default=Role.USER, sa_type=create_enum_type(Role))
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_type=create_enum_type(UserStatus))
    suspension_reason: str | None = None
    created_at: datetime

    # These counters have no index, so that PostgreSQL updates them without touching any index.
    follower_count: int = 0
    following_count: int = 0
    aura: int = 0
    week_aura: int = 0
    """The sum of the ledger entries in the week that starts on `week_start`."""
    week_start: date | None = None
