"""The visibility rules that every read applies.

Statements that use these predicates are executed with a `viewer_id` parameter. Each function
accepts a table class or an `aliased` copy of it.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.core.sql import inline_constant
from tossup.models.comments import Comment, CommentState
from tossup.models.dilemmas import Dilemma, DilemmaState, Visibility
from tossup.models.relationships import Block
from tossup.models.users import User, UserStatus

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))


def is_blocked_between(first_user_id: Any, second_user_id: Any) -> ColumnElement[bool]:
    """Either user has blocked the other."""
    block = aliased(Block)
    return (
        exists()
        .where(
            or_(
                and_(
                    col(block.blocker_id) == first_user_id, col(block.blocked_id) == second_user_id
                ),
                and_(
                    col(block.blocker_id) == second_user_id, col(block.blocked_id) == first_user_id
                ),
            )
        )
        .correlate_except(block)
    )


def is_blocked_for_viewer(user_id: Any) -> ColumnElement[bool]:
    """`is_blocked_between` for the viewer, whose blocks PostgreSQL reads once per statement."""
    block = aliased(Block)
    blocked_user_ids = union_all(
        select(col(block.blocked_id)).where(col(block.blocker_id) == VIEWER_ID),
        select(col(block.blocker_id)).where(col(block.blocked_id) == VIEWER_ID),
    )
    return user_id.in_(blocked_user_ids)  # type: ignore[no-any-return]


def is_user_active(user: type[User]) -> ColumnElement[bool]:
    return col(user.status) == inline_constant(UserStatus.ACTIVE)


def is_user_visible(user: type[User]) -> ColumnElement[bool]:
    return and_(is_user_active(user), ~is_blocked_for_viewer(col(user.id)))


def is_dilemma_published(dilemma: type[Dilemma]) -> ColumnElement[bool]:
    """Neither hidden nor deleted."""
    return col(dilemma.state).in_(
        [inline_constant(DilemmaState.OPEN), inline_constant(DilemmaState.CLOSED)]
    )


def is_dilemma_visible(dilemma: type[Dilemma], author: type[User]) -> ColumnElement[bool]:
    """The viewer may open and act on `dilemma`. The statement joins its `author`."""
    return and_(is_dilemma_published(dilemma), is_user_visible(author))


def is_dilemma_listed(dilemma: type[Dilemma], author: type[User]) -> ColumnElement[bool]:
    """`dilemma` may appear in the viewer's feeds and search results."""
    is_public = col(dilemma.visibility) == inline_constant(Visibility.PUBLIC)
    return and_(is_public, is_dilemma_visible(dilemma, author))


def is_comment_published(comment: type[Comment]) -> ColumnElement[bool]:
    """Neither hidden nor deleted."""
    return col(comment.state) == inline_constant(CommentState.VISIBLE)


def is_comment_visible(comment: type[Comment], author: type[User]) -> ColumnElement[bool]:
    """The viewer may read `comment`, provided that its dilemma is visible."""
    return and_(is_comment_published(comment), is_user_visible(author))
