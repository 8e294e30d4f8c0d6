"""The short form of a user that other resources embed."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from tossup.core.schemas import Schema
from tossup.core.sql import build_json_object
from tossup.models.users import User
from tossup.users.ranks import Rank, build_rank_column


class UserSummary(Schema):
    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None
    rank: Rank


def build_summary_columns(user: type[User]) -> list[ColumnElement[Any]]:
    """Select the fields of `UserSummary` as columns."""
    return [
        col(user.id).label("id"),
        col(user.handle).label("handle"),
        col(user.display_name).label("display_name"),
        col(user.avatar_url).label("avatar_url"),
        build_rank_column(col(user.aura)).label("rank"),
    ]


def build_summary_json(user: type[User], **extra_columns: Any) -> ColumnElement[Any]:
    """Select the fields of `UserSummary`, and `extra_columns`, as one JSON column."""
    columns = {column.name: column for column in build_summary_columns(user)}
    return build_json_object(**columns, **extra_columns)
