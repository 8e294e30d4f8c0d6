"""Comments, threads and replies as the viewer sees them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import (
    DateTime,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.comments.ranking import build_rank_cursor, parse_rank_cursor, select_ranked_page
from tossup.comments.schemas import CommentThread, CommentView, CommentWithThread
from tossup.comments.visibility import (
    IS_LISTED,
    IS_READABLE,
    REPLY_COUNT,
    get_accessible_comment,
)
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.core.pagination import PAGE_SIZE, CursorCodec, Page, build_page
from tossup.core.sql import AnySelect, inline_integer
from tossup.dilemmas.visibility import check_dilemma_visible
from tossup.models.base import UUID_ARRAY
from tossup.models.comments import Comment, CommentLike, CommentState
from tossup.models.users import User
from tossup.users.summaries import build_summary_json

PREVIEW_REPLY_COUNT = 3

_REPLY_CURSOR = CursorCodec[tuple[datetime, UUID]](TypeAdapter(tuple[AwareDatetime, UUID]))
_FIRST_REPLY_KEY = (datetime.fromtimestamp(0, UTC), UUID(int=0))

_MENTIONED_USER = aliased(User)
_SELECT_COMMENTS = select(
    col(Comment.id),
    col(Comment.dilemma_id),
    col(Comment.parent_id),
    col(Comment.state),
    col(Comment.text),
    col(Comment.like_count),
    col(Comment.created_at),
    IS_READABLE.label("is_readable"),
    build_summary_json(User).label("author"),
    select(func.json_agg(build_summary_json(_MENTIONED_USER)))
    .where(col(_MENTIONED_USER.id) == any_(col(Comment.mentions)), is_user_visible(_MENTIONED_USER))
    .label("mentions"),
    select(true())
    .where(col(CommentLike.comment_id) == col(Comment.id), col(CommentLike.user_id) == VIEWER_ID)
    .scalar_subquery()
    .is_not(None)
    .label("is_liked"),
).join_from(Comment, User, col(User.id) == col(Comment.author_id))

_SELECT_COMMENT = _SELECT_COMMENTS.where(col(Comment.id) == bindparam("comment_id"))
_SELECT_THREAD = _SELECT_COMMENT.add_columns(REPLY_COUNT.label("reply_count"))

_PAGE = select_ranked_page()
_SELECT_THREADS = (
    _SELECT_COMMENTS.add_columns(
        REPLY_COUNT.label("reply_count"), _PAGE.c.page_sort_key, _PAGE.c.last_change_id
    )
    .join(_PAGE, _PAGE.c.id == col(Comment.id))
    .order_by(_PAGE.c.page_sort_key.desc(), _PAGE.c.created_at.desc(), _PAGE.c.id.desc())
)


def _select_replies(parent_id: Any, row_count: int) -> AnySelect:
    return (
        _SELECT_COMMENTS.where(col(Comment.parent_id) == parent_id, IS_LISTED)
        .order_by(col(Comment.created_at), col(Comment.id))
        .limit(inline_integer(row_count))
    )


_SELECT_REPLIES = _select_replies(bindparam("comment_id"), PAGE_SIZE + 1).where(
    tuple_(col(Comment.created_at), col(Comment.id))
    > tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
)

_PARENTS = (
    func.unnest(bindparam("parent_ids", type_=UUID_ARRAY)).table_valued("id").render_derived()
)
_PREVIEWS = _select_replies(_PARENTS.c.id, PREVIEW_REPLY_COUNT).lateral()
_SELECT_REPLY_PREVIEWS = (
    select(_PREVIEWS)
    .select_from(_PARENTS.join(_PREVIEWS, true()))
    .order_by(_PREVIEWS.c.created_at, _PREVIEWS.c.id)
)


async def list_threads(
    context: Context, *, viewer_id: UUID, dilemma_id: UUID, cursor: str | None
) -> Page[CommentThread]:
    parameters = {"viewer_id": viewer_id, "dilemma_id": dilemma_id, **parse_rank_cursor(cursor)}
    await check_dilemma_visible(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    rows = (await context.execute(_SELECT_THREADS, parameters)).all()
    previews = await _load_reply_previews(context, viewer_id, rows)
    return build_page(
        rows,
        build_item=lambda row: _build_thread(row, previews[row.id]),
        build_cursor=build_rank_cursor,
    )


async def list_replies(
    context: Context, *, viewer_id: UUID, comment_id: UUID, cursor: str | None
) -> Page[CommentView]:
    cursor_time, cursor_id = _REPLY_CURSOR.decode(cursor) if cursor else _FIRST_REPLY_KEY
    await get_accessible_comment(context, viewer_id=viewer_id, comment_id=comment_id)
    parameters = {
        "viewer_id": viewer_id,
        "comment_id": comment_id,
        "cursor_time": cursor_time,
        "cursor_id": cursor_id,
    }
    rows = (await context.execute(_SELECT_REPLIES, parameters)).all()
    return build_page(rows, build_item=_build_comment, build_cursor=_build_reply_cursor)


async def get_comment(context: Context, *, viewer_id: UUID, comment_id: UUID) -> CommentView:
    """Return a comment to which the caller has checked the viewer's access."""
    parameters = {"viewer_id": viewer_id, "comment_id": comment_id}
    return _build_comment((await context.execute(_SELECT_COMMENT, parameters)).one())


async def get_comment_with_thread(
    context: Context, *, viewer_id: UUID, comment_id: UUID
) -> CommentWithThread:
    comment = await get_accessible_comment(context, viewer_id=viewer_id, comment_id=comment_id)
    if not comment.is_readable:
        raise NotFoundError
    parameters = {"viewer_id": viewer_id, "comment_id": comment.thread_id}
    row = (await context.execute(_SELECT_THREAD, parameters)).one()
    previews = await _load_reply_previews(context, viewer_id, [row])
    return CommentWithThread(
        comment=await get_comment(context, viewer_id=viewer_id, comment_id=comment_id),
        thread=_build_thread(row, previews[row.id]),
    )


async def _load_reply_previews(
    context: Context, viewer_id: UUID, thread_rows: Sequence[Any]
) -> defaultdict[UUID, list[Any]]:
    parent_ids = [row.id for row in thread_rows if row.reply_count]
    parameters = {"viewer_id": viewer_id, "parent_ids": parent_ids}
    rows_by_parent_id = defaultdict(list)
    for row in await context.execute(_SELECT_REPLY_PREVIEWS, parameters):
        rows_by_parent_id[row.parent_id].append(row)
    return rows_by_parent_id


def _get_view_fields(row: Any) -> dict[str, Any]:
    if row.is_readable:
        return {**row._mapping, "mentions": row.mentions or []}
    return {
        **row._mapping,
        # The comment of a suspended author is stored as visible.
        "state": CommentState.DELETED if row.state is CommentState.DELETED else CommentState.HIDDEN,
        "author": None,
        "text": "",
        "mentions": [],
        "like_count": 0,
        "is_liked": False,
    }


def _build_comment(row: Any) -> CommentView:
    return CommentView(**_get_view_fields(row))


def _build_thread(row: Any, reply_rows: list[Any]) -> CommentThread:
    has_more_replies = row.reply_count > len(reply_rows) == PREVIEW_REPLY_COUNT
    return CommentThread(
        **_get_view_fields(row),
        replies=[_build_comment(reply_row) for reply_row in reply_rows],
        replies_cursor=_build_reply_cursor(reply_rows[-1]) if has_more_replies else None,
    )


def _build_reply_cursor(row: Any) -> str:
    return _REPLY_CURSOR.encode((row.created_at, row.id))
