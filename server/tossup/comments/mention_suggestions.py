"""Suggestions for an @handle that is being typed."""

from uuid import UUID

from sqlalchemy import String, bindparam, func, select, union_all
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.core.context import Context
from tossup.core.pagination import Page
from tossup.core.sql import inline_constant, inline_integer
from tossup.dilemmas.visibility import check_dilemma_visible
from tossup.models.comments import Comment, CommentState
from tossup.models.dilemmas import Dilemma
from tossup.models.relationships import Follow
from tossup.models.users import User
from tossup.users.search import MATCHES_QUERY, select_handle_matches
from tossup.users.summaries import UserSummary, build_summary_columns

SUGGESTION_COUNT = 8
_CANDIDATE_SAMPLE_SIZE = 200

# Voters are never candidates, because a suggestion would reveal who voted.
_IN_THREAD, _FOLLOWED, _OTHER = (inline_integer(tier) for tier in range(3))
_CANDIDATES = union_all(
    select(col(Dilemma.author_id).label("user_id"), _IN_THREAD.label("tier")).where(
        col(Dilemma.id) == bindparam("dilemma_id")
    ),
    select(col(Comment.author_id), _IN_THREAD)
    .where(
        col(Comment.dilemma_id) == bindparam("dilemma_id"),
        col(Comment.state) == inline_constant(CommentState.VISIBLE),
    )
    .order_by(col(Comment.created_at).desc())
    .limit(inline_integer(_CANDIDATE_SAMPLE_SIZE)),
    select(col(Follow.followee_id), _FOLLOWED)
    .where(col(Follow.follower_id) == VIEWER_ID)
    .order_by(col(Follow.created_at).desc())
    .limit(inline_integer(_CANDIDATE_SAMPLE_SIZE)),
    select_handle_matches(2 * SUGGESTION_COUNT)
    .add_columns(_OTHER)
    .where(bindparam("query", type_=String) != ""),
).subquery()

_SELECT_SUGGESTIONS = (
    select(*build_summary_columns(User))
    .join_from(_CANDIDATES, User, col(User.id) == _CANDIDATES.c.user_id)
    .where(col(User.id) != VIEWER_ID, is_user_visible(User), MATCHES_QUERY)
    .group_by(col(User.id))
    .order_by(func.min(_CANDIDATES.c.tier), func.lower(User.handle))
    .limit(inline_integer(SUGGESTION_COUNT))
)


async def list_mention_suggestions(
    context: Context, *, viewer_id: UUID, dilemma_id: UUID, query: str
) -> Page[UserSummary]:
    """List the dilemma's author and commenters, then followed users, then anyone by handle."""
    await check_dilemma_visible(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    parameters = {"viewer_id": viewer_id, "dilemma_id": dilemma_id, "query": query}
    rows = await context.execute(_SELECT_SUGGESTIONS, parameters)
    return Page(items=[UserSummary.model_validate(row) for row in rows], next_cursor=None)
