"""The order of top-level comments.

score = likes + 0.5 * replies - 0.1 * age in hours

All comments age at the same rate, so time alone never changes their order: a like is worth being
10 hours newer, and a reply 5. `Comment.sort_key` is the creation time plus that bonus, in
microseconds, and an index serves it.

Likes and replies do change the order. Each change is logged, and a cursor names the last change
that its first page saw, so that every later page uses the order of that moment.
"""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import (
    BigInteger,
    DateTime,
    Subquery,
    Uuid,
    bindparam,
    cast,
    func,
    insert,
    literal,
    select,
    tuple_,
    union_all,
    update,
)
from sqlmodel import col

from tossup.comments.visibility import IS_THREAD_LISTED
from tossup.core.context import Transaction
from tossup.core.pagination import PAGE_SIZE, CursorCodec
from tossup.core.sql import AnySelect, inline_integer, is_any_of
from tossup.models.comments import Comment, CommentScoreChange
from tossup.models.users import User

_KEY_UNIT = timedelta(microseconds=1)
LIKE_WEIGHT = timedelta(hours=10) // _KEY_UNIT
REPLY_WEIGHT = timedelta(hours=5) // _KEY_UNIT

_MAX_BIGINT = 2**63 - 1
_BigInt = Annotated[int, Field(ge=0, le=_MAX_BIGINT)]


class RankCursor(NamedTuple):
    last_change_id: _BigInt
    cursor_sort_key: _BigInt
    cursor_time: AwareDatetime
    cursor_id: UUID


_CURSOR = CursorCodec(TypeAdapter(RankCursor))
_FIRST_PAGE_CURSOR = RankCursor(
    _MAX_BIGINT, _MAX_BIGINT, datetime.fromtimestamp(0, UTC), UUID(int=0)
)


def parse_rank_cursor(cursor: str | None) -> dict[str, Any]:
    return (_CURSOR.decode(cursor) if cursor else _FIRST_PAGE_CURSOR)._asdict()


def build_rank_cursor(row: Any) -> str:
    return _CURSOR.encode(RankCursor(row.last_change_id, row.page_sort_key, row.created_at, row.id))


def calculate_initial_sort_key(created_at: datetime) -> int:
    return (created_at - datetime.fromtimestamp(0, UTC)) // _KEY_UNIT


_DILEMMA_ID = bindparam("dilemma_id", type_=Uuid)
_LAST_CHANGE_ID = bindparam("last_change_id", type_=BigInteger)


def _select_after_cursor(sort_key: Any) -> AnySelect:
    key_columns = (sort_key, col(Comment.created_at), col(Comment.id))
    cursor_key = tuple_(
        bindparam("cursor_sort_key", type_=BigInteger),
        bindparam("cursor_time", type_=DateTime(timezone=True)),
        bindparam("cursor_id", type_=Uuid),
    )
    return (
        select(col(Comment.id), col(Comment.created_at), sort_key.label("page_sort_key"))
        .join_from(Comment, User, col(User.id) == col(Comment.author_id))
        .where(
            col(Comment.parent_id).is_(None), tuple_(*key_columns) < cursor_key, IS_THREAD_LISTED
        )
        .order_by(*(column.desc() for column in key_columns))
        .limit(inline_integer(PAGE_SIZE + 1))
    )


def select_ranked_page() -> Subquery:
    """Select `id`, `created_at`, `page_sort_key` and `last_change_id` of one page's comments.

    The parameters are `viewer_id`, `dilemma_id` and those of `parse_rank_cursor`.
    """
    is_in_dilemma = col(CommentScoreChange.dilemma_id) == _DILEMMA_ID
    later_changes = (
        select(
            col(CommentScoreChange.comment_id),
            cast(func.sum(CommentScoreChange.sort_key_delta), BigInteger).label("delta"),
        )
        .where(is_in_dilemma, col(CommentScoreChange.id) > _LAST_CHANGE_ID)
        .group_by(col(CommentScoreChange.comment_id))
        .cte("later_changes")
    )
    unchanged_comments = _select_after_cursor(col(Comment.sort_key)).where(
        col(Comment.dilemma_id) == _DILEMMA_ID,
        col(Comment.id).not_in(select(later_changes.c.comment_id)),
    )
    changed_comments = _select_after_cursor(col(Comment.sort_key) - later_changes.c.delta).join(
        later_changes, later_changes.c.comment_id == col(Comment.id)
    )
    candidates = union_all(unchanged_comments, changed_comments).subquery()
    latest_change_id = (
        select(func.coalesce(func.max(CommentScoreChange.id), 0))
        .where(is_in_dilemma)
        .scalar_subquery()
    )
    return (
        select(candidates, func.least(_LAST_CHANGE_ID, latest_change_id).label("last_change_id"))
        .order_by(
            candidates.c.page_sort_key.desc(),
            candidates.c.created_at.desc(),
            candidates.c.id.desc(),
        )
        .limit(inline_integer(PAGE_SIZE + 1))
        .subquery("page")
    )


async def change_scores(
    transaction: Transaction, comment_ids: Iterable[UUID], *, actor_id: UUID, delta: int
) -> None:
    """Add `delta` to the sort keys of `comment_ids`, except for replies and the actor's own.

    The caller has locked the comments' dilemmas.
    """
    changed_comments = (
        update(Comment)
        .where(
            is_any_of(col(Comment.id), comment_ids),
            col(Comment.parent_id).is_(None),
            col(Comment.author_id) != actor_id,
        )
        .values(sort_key=col(Comment.sort_key) + delta)
        .returning(col(Comment.dilemma_id), col(Comment.id))
        .cte("changed_comments")
    )
    await transaction.execute(
        insert(CommentScoreChange).from_select(
            ["dilemma_id", "comment_id", "sort_key_delta"],
            select(changed_comments, literal(delta, BigInteger)),
        )
    )
