"""Lists of followers, followed users and blocked users, most recent first."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.core.context import Context
from tossup.core.pagination import (
    Page,
    load_newest_first_page,
    paginate_newest_first,
)
from tossup.core.sql import AnySelect
from tossup.models.relationships import Block, Follow
from tossup.models.users import User
from tossup.users.profiles import LIST_ITEM_COLUMNS
from tossup.users.schemas import UserListItem
from tossup.users.search import MATCHES_QUERY
from tossup.users.summaries import UserSummary, build_summary_columns


def _select_follows(owner_id: Any, listed_id: Any) -> AnySelect:
    statement = (
        select(*LIST_ITEM_COLUMNS)
        .join_from(Follow, User, col(User.id) == listed_id)
        .where(owner_id == bindparam("user_id"), is_user_visible(User))
    )
    return paginate_newest_first(statement, col(Follow.created_at), listed_id)


_SELECT_FOLLOWERS = _select_follows(col(Follow.followee_id), col(Follow.follower_id))
_SELECT_FOLLOWING = _select_follows(col(Follow.follower_id), col(Follow.followee_id))
_SELECT_MATCHING_FOLLOWING = _SELECT_FOLLOWING.where(MATCHES_QUERY)
_SELECT_BLOCKED_USERS = paginate_newest_first(
    select(*build_summary_columns(User))
    .join_from(Block, User, col(User.id) == col(Block.blocked_id))
    .where(col(Block.blocker_id) == VIEWER_ID, col(User.handle).is_not(None)),
    col(Block.created_at),
    col(Block.blocked_id),
)


async def list_followers(
    context: Context, *, viewer_id: UUID, user_id: UUID, cursor: str | None
) -> Page[UserListItem]:
    return await _list_users(
        context, _SELECT_FOLLOWERS, cursor, viewer_id=viewer_id, user_id=user_id
    )


async def list_following(
    context: Context, *, viewer_id: UUID, user_id: UUID, cursor: str | None, query: str = ""
) -> Page[UserListItem]:
    statement = _SELECT_MATCHING_FOLLOWING if query else _SELECT_FOLLOWING
    return await _list_users(
        context, statement, cursor, viewer_id=viewer_id, user_id=user_id, query=query
    )


async def list_blocked_users(
    context: Context, *, viewer_id: UUID, cursor: str | None
) -> Page[UserSummary]:
    return await load_newest_first_page(
        context,
        _SELECT_BLOCKED_USERS,
        {"viewer_id": viewer_id},
        cursor=cursor,
        build_item=UserSummary.model_validate,
    )


async def _list_users(
    context: Context, statement: AnySelect, cursor: str | None, **parameters: object
) -> Page[UserListItem]:
    return await load_newest_first_page(
        context, statement, parameters, cursor=cursor, build_item=UserListItem.model_validate
    )
