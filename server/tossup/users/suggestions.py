"""People whom the viewer may want to follow."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.core.context import Context
from tossup.core.pagination import PAGE_SIZE, Page
from tossup.core.sql import inline_constant, inline_integer
from tossup.models.dilemmas import Dilemma, DilemmaState, Visibility
from tossup.models.relationships import Follow
from tossup.models.users import User
from tossup.users.profiles import LIST_ITEM_COLUMNS, is_following
from tossup.users.schemas import UserListItem

# Candidates come from samples of fixed size, so the cost does not depend on the number of users.
_FOLLOW_SAMPLE_SIZE = 15
_DILEMMA_SAMPLE_SIZE = 100


def _select_recent_followees(follower_id: Any) -> Select[UUID]:
    follow = aliased(Follow)
    return (
        select(col(follow.followee_id))
        .where(col(follow.follower_id) == follower_id)
        .order_by(col(follow.created_at).desc())
        .limit(inline_integer(_FOLLOW_SAMPLE_SIZE))
    )


_FOLLOWEES = _select_recent_followees(VIEWER_ID).subquery()
_INDIRECT_FOLLOWEES = _select_recent_followees(_FOLLOWEES.c.followee_id).lateral()
_CANDIDATES = union_all(
    select(
        _INDIRECT_FOLLOWEES.c.followee_id.label("user_id"),
        inline_integer(1).label("mutual_count"),
    ).select_from(_FOLLOWEES.join(_INDIRECT_FOLLOWEES, true())),
    select(col(Dilemma.author_id), inline_integer(0))
    .where(
        col(Dilemma.state) == inline_constant(DilemmaState.OPEN),
        col(Dilemma.visibility) == inline_constant(Visibility.PUBLIC),
    )
    .order_by(col(Dilemma.created_at).desc())
    .limit(inline_integer(_DILEMMA_SAMPLE_SIZE)),
).subquery()

_SELECT_SUGGESTIONS = (
    select(*LIST_ITEM_COLUMNS)
    .join_from(_CANDIDATES, User, col(User.id) == _CANDIDATES.c.user_id)
    .where(col(User.id) != VIEWER_ID, is_user_visible(User), ~is_following(VIEWER_ID, col(User.id)))
    .group_by(col(User.id))
    .order_by(func.sum(_CANDIDATES.c.mutual_count).desc(), col(User.aura).desc(), col(User.id))
    .limit(inline_integer(PAGE_SIZE))
)


async def list_suggested_users(context: Context, viewer_id: UUID) -> Page[UserListItem]:
    """List the people whom the viewer's followees follow, then the authors of open dilemmas."""
    rows = await context.execute(_SELECT_SUGGESTIONS, {"viewer_id": viewer_id})
    return Page(items=[UserListItem.model_validate(row) for row in rows], next_cursor=None)
