from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Index, String, func, literal_column, text
from sqlmodel import Field, SQLModel, col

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
    __table_args__ = (
        # With a plain unique constraint, erasing `email` would take a FOR UPDATE lock. That lock
        # waits for every foreign key check on the user, which breaks the lock order.
        Index("uq_users_email", "email", unique=True, postgresql_where=text("email IS NOT NULL")),
        Index("uq_users_handle", text("lower(handle)"), unique=True),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None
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


def _remove_matches(value: Any, pattern: str) -> ColumnElement[str]:
    # PostgreSQL uses an expression index only if the statement spells out the same constants.
    constants = (literal_column(f"'{part}'::text", String) for part in (pattern, "", "g"))
    return func.regexp_replace(value, *constants, type_=String)


def build_search_term(value: Any) -> ColumnElement[str]:
    """Convert `value` to lower case without accents. Terms compare by code point."""
    # ICU knows the letter case of every script, whatever the database's locale. The result
    # inherits "C" from here, because Alembic does not reflect a collation on the outermost call.
    lower_case_value = func.lower(value.collate("und-x-icu"), type_=String).collate("C")
    decomposed_value = func.normalize(lower_case_value, literal_column("NFKD"))
    return _remove_matches(decomposed_value, r"[\u0300-\u036f]")


USER_SEARCH_TERMS = {
    "handle": build_search_term(col(User.handle)),
    "name": build_search_term(col(User.display_name)),
    "second_name": build_search_term(_remove_matches(col(User.display_name), "^[^ ]* ?")),
    "last_name": build_search_term(_remove_matches(col(User.display_name), "^.* ")),
}
"""A search matches the start of one of these indexed terms. The best kind of match is first."""

for _name, _term in USER_SEARCH_TERMS.items():
    Index(f"ix_users_search_{_name}", _term, col(User.id))
