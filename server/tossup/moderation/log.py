"""The audit log of moderators' actions."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID
from tossup.core.context import Context
from tossup.core.pagination import (
    Page,
    load_newest_first_page,
    paginate_newest_first,
)
from tossup.core.sql import AnySelect, inline_integer
from tossup.models.moderation import ModerationAction, ModerationCase, Report
from tossup.models.users import User
from tossup.moderation.schemas import LogEntry

_moderator, _undoer = aliased(User), aliased(User)

# An undone action has no reports of its own, so the case's other reports serve as its preview.
_PREVIEW = (
    select(col(Report.snapshot))
    .where(
        col(Report.case_id) == ModerationCase.id,
        col(Report.created_at) <= ModerationAction.created_at,
    )
    .order_by(col(Report.action_id).is_distinct_from(ModerationAction.id), col(Report.created_at))
    .limit(inline_integer(1))
)

_SELECT_ENTRIES: AnySelect = (
    select(
        col(ModerationAction.id),
        col(ModerationAction.kind).label("action"),
        col(ModerationAction.reason),
        col(ModerationAction.created_at),
        col(ModerationAction.undone_at),
        col(ModerationCase.target_kind),
        col(ModerationCase.target_id),
        _PREVIEW.scalar_subquery().label("preview"),
        col(_moderator.handle).label("moderator_handle"),
        col(_undoer.handle).label("undone_by_handle"),
    )
    .join_from(ModerationAction, ModerationCase)
    .join(_moderator, col(_moderator.id) == ModerationAction.moderator_id)
    .outerjoin(_undoer, col(_undoer.id) == ModerationAction.undone_by_id)
)
_SELECT_ENTRY = _SELECT_ENTRIES.where(col(ModerationAction.id) == bindparam("action_id"))
_SELECT_PAGE = paginate_newest_first(
    # A reported message would show a moderator which of their own contacts reported it.
    _SELECT_ENTRIES.where(col(ModerationCase.author_id) != VIEWER_ID),
    col(ModerationAction.created_at),
    col(ModerationAction.id),
)


async def get_log_entry(context: Context, action_id: UUID) -> LogEntry:
    result = await context.execute(_SELECT_ENTRY, {"action_id": action_id})
    return LogEntry.model_validate(result.one())


async def list_log(context: Context, *, moderator_id: UUID, cursor: str | None) -> Page[LogEntry]:
    return await load_newest_first_page(
        context,
        _SELECT_PAGE,
        {"viewer_id": moderator_id},
        cursor=cursor,
        build_item=LogEntry.model_validate,
    )
