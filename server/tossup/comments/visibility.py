"""Which comments the viewer gets. Statements join `Comment` to its author as `User`."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    bindparam,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import (
    VIEWER_ID,
    is_blocked_for_viewer,
    is_comment_visible,
    is_dilemma_visible,
)
from tossup.comments.schemas import MAX_REPLY_COUNT
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.core.sql import AnySelect, inline_constant, inline_integer
from tossup.models.comments import Comment, CommentState
from tossup.models.dilemmas import Dilemma
from tossup.models.users import User


def _is_readable(comment: type[Comment], author: type[User]) -> ColumnElement[bool]:
    is_own_hidden_comment = and_(
        col(comment.author_id) == VIEWER_ID,
        col(comment.state) == inline_constant(CommentState.HIDDEN),
    )
    return or_(is_comment_visible(comment, author), is_own_hidden_comment)


def _is_listed(comment: type[Comment], author: type[User]) -> ColumnElement[bool]:
    return or_(_is_readable(comment, author), col(comment.is_deleted_with_account))


def _select_listed_replies(row_count: int) -> Select[bool]:
    """Select one row per reply to the enclosing statement's comment, up to `row_count`."""
    reply, reply_author = aliased(Comment), aliased(User)
    return (
        select(true())
        .join_from(reply, reply_author, col(reply_author.id) == col(reply.author_id))
        .where(col(reply.parent_id) == col(Comment.id), _is_listed(reply, reply_author))
        .correlate(Comment)
        .limit(inline_integer(row_count))
    )


IS_READABLE = _is_readable(Comment, User)
"""The viewer gets the text: the comment is visible, or it is their own hidden one."""

IS_LISTED = _is_listed(Comment, User)
"""The comment is readable, or it is the placeholder that a deleted account leaves."""

REPLY_COUNT = (
    select(func.count())
    .select_from(_select_listed_replies(MAX_REPLY_COUNT).subquery())
    .scalar_subquery()
)

IS_THREAD_LISTED = and_(
    ~is_blocked_for_viewer(col(Comment.author_id)),
    or_(IS_LISTED, _select_listed_replies(1).scalar_subquery()),
)
"""Any other comment stays as a placeholder for its replies. A block removes the thread."""

_DILEMMA_AUTHOR = aliased(User)
_PARENT = aliased(Comment)
_THREAD_AUTHOR_ID = func.coalesce(col(_PARENT.author_id), col(Comment.author_id))


_SELECT_ACCESSIBLE_COMMENT: AnySelect = (
    select(
        col(Comment.id),
        col(Comment.dilemma_id),
        col(Comment.author_id),
        col(Comment.parent_id),
        col(User.handle).label("author_handle"),
        func.coalesce(col(Comment.parent_id), col(Comment.id)).label("thread_id"),
        _THREAD_AUTHOR_ID.label("thread_author_id"),
        is_comment_visible(Comment, User).label("is_visible"),
        IS_READABLE.label("is_readable"),
    )
    .join_from(Comment, User, col(User.id) == col(Comment.author_id))
    .join(Dilemma, col(Dilemma.id) == col(Comment.dilemma_id))
    .join(_DILEMMA_AUTHOR, col(_DILEMMA_AUTHOR.id) == col(Dilemma.author_id))
    .outerjoin(_PARENT, col(_PARENT.id) == col(Comment.parent_id))
    .where(
        col(Comment.id) == bindparam("comment_id"),
        is_dilemma_visible(Dilemma, _DILEMMA_AUTHOR),
        ~is_blocked_for_viewer(col(Comment.author_id)),
        ~is_blocked_for_viewer(_THREAD_AUTHOR_ID),
    )
)


async def get_accessible_comment(context: Context, *, viewer_id: UUID, comment_id: UUID) -> Any:
    """Return a comment in any state, if its dilemma is visible and no block covers its thread."""
    parameters = {"viewer_id": viewer_id, "comment_id": comment_id}
    comment = (await context.execute(_SELECT_ACCESSIBLE_COMMENT, parameters)).first()
    if comment is None:
        raise NotFoundError
    return comment


async def get_visible_comment(context: Context, *, viewer_id: UUID, comment_id: UUID) -> Any:
    """Return a comment that the viewer may like or reply to."""
    comment = await get_accessible_comment(context, viewer_id=viewer_id, comment_id=comment_id)
    if not comment.is_visible:
        raise NotFoundError
    return comment
