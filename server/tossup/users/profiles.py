"""A user as the viewer sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.core.context import Context
from tossup.models.relationships import Follow
from tossup.models.users import User
from tossup.users.errors import UserNotFoundError
from tossup.users.handles import HAS_HANDLE
from tossup.users.schemas import Profile
from tossup.users.summaries import build_summary_columns


def is_following(follower_id: Any, followee_id: Any) -> ColumnElement[bool]:
    # A scalar subquery is one index lookup per row. EXISTS may read all of a user's follows.
    follow = aliased(Follow)
    return (
        select(true())
        .where(col(follow.follower_id) == follower_id, col(follow.followee_id) == followee_id)
        .correlate_except(follow)
        .scalar_subquery()
        .is_not(None)
    )


LIST_ITEM_COLUMNS = (
    *build_summary_columns(User),
    is_following(VIEWER_ID, col(User.id)).label("is_following"),
)
"""The fields of `UserListItem`."""

_SELECT_PROFILE = select(
    *LIST_ITEM_COLUMNS,
    col(User.bio),
    col(User.aura),
    col(User.follower_count),
    col(User.following_count),
    is_following(col(User.id), VIEWER_ID).label("is_followed_by"),
).where(HAS_HANDLE, is_user_visible(User))


async def get_profile(context: Context, *, viewer_id: UUID, handle: str) -> Profile:
    parameters = {"viewer_id": viewer_id, "handle": handle}
    row = (await context.execute(_SELECT_PROFILE, parameters)).first()
    if row is None:
        raise UserNotFoundError(handle)
    return Profile.model_validate(row)
