"""The moderation queue. It ignores blocks, or an author could evade a moderator with one."""

from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    Integer,
    Uuid,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID
from tossup.core.context import Context
from tossup.core.pagination import PAGE_SIZE, CursorCodec, Page, build_page
from tossup.core.sql import AnySelect, build_json_object, inline_constant, inline_integer
from tossup.models.moderation import ActionKind, ModerationAction, ModerationCase, Report
from tossup.models.users import User
from tossup.moderation.cases import IS_REPORT_OPEN, IS_UNDERAGE_REPORT
from tossup.moderation.schemas import QueueItem

MAX_REPORTS_PER_ITEM = 20
_MAX_INTEGER = 2**31 - 1

_CURSOR = CursorCodec[tuple[bool, int, datetime, UUID]](
    TypeAdapter(tuple[bool, Annotated[int, Field(ge=0, le=_MAX_INTEGER)], AwareDatetime, UUID])
)
_FIRST_PAGE_KEY = (True, _MAX_INTEGER, datetime(1970, 1, 1, tzinfo=UTC), UUID(int=0))

# Negation makes every part ascending, so that one row comparison can use the queue's index.
_SORT_KEY = (
    ~col(ModerationCase.is_underage),
    -col(ModerationCase.reporter_count),
    col(ModerationCase.opened_at),
    col(ModerationCase.id),
)


def _is_case_open(case: type[ModerationCase]) -> ColumnElement[bool]:
    return col(case.reporter_count) > inline_integer(0)


_IS_IN_VIEWER_QUEUE = _is_case_open(ModerationCase) & (col(ModerationCase.author_id) != VIEWER_ID)


def _select_open_reports(*columns: Any) -> AnySelect:
    return (
        select(*columns)
        .where(col(Report.case_id) == ModerationCase.id, IS_REPORT_OPEN)
        .correlate(ModerationCase)
    )


def _build_json_array(statement: AnySelect) -> ColumnElement[Any]:
    """Collect the one column of `statement`, in its order."""
    return func.to_json(func.array(statement.scalar_subquery()))


def _build_author_history() -> ColumnElement[Any]:
    other_case = aliased(ModerationCase)
    has_same_author = col(other_case.author_id) == User.id

    def count_actions(kind: ActionKind) -> ColumnElement[int]:
        return (
            select(func.count())
            .join_from(ModerationAction, other_case)
            .where(
                has_same_author,
                col(ModerationAction.kind) == inline_constant(kind),
                col(ModerationAction.undone_at).is_(None),
            )
            .scalar_subquery()
        )

    other_open_count = select(func.count()).where(
        has_same_author, _is_case_open(other_case), col(other_case.id) != ModerationCase.id
    )
    return build_json_object(
        user_id=User.id,
        status=User.status,
        joined_at=User.created_at,
        other_open_count=other_open_count.scalar_subquery(),
        dismissed_count=count_actions(ActionKind.DISMISS),
        hidden_count=count_actions(ActionKind.HIDE),
        suspended_count=count_actions(ActionKind.SUSPEND),
    )


_PREVIEW = (
    _select_open_reports(Report.snapshot).order_by(col(Report.created_at)).limit(inline_integer(1))
)
_REASON_COUNTS = (
    _select_open_reports(build_json_object(reason=Report.reason, count=func.count()))
    .group_by(col(Report.reason))
    .order_by(func.count().desc(), col(Report.reason))
)
_REPORTS = (
    _select_open_reports(
        build_json_object(
            id=Report.id,
            reason=Report.reason,
            note=Report.note,
            created_at=Report.created_at,
            snapshot=Report.snapshot,
        )
    )
    .order_by(IS_UNDERAGE_REPORT.desc(), col(Report.note).is_(None), col(Report.created_at))
    .limit(inline_integer(MAX_REPORTS_PER_ITEM))
)

_SELECT_PAGE = (
    select(
        ModerationCase,
        _PREVIEW.scalar_subquery().label("preview"),
        _build_json_array(_REASON_COUNTS).label("reason_counts"),
        _build_json_array(_REPORTS).label("reports"),
        _build_author_history().label("author_history"),
    )
    .join_from(ModerationCase, User)
    .where(
        _IS_IN_VIEWER_QUEUE,
        tuple_(*_SORT_KEY)
        > tuple_(
            bindparam("cursor_is_not_underage", type_=Boolean),
            bindparam("cursor_negated_count", type_=Integer),
            bindparam("cursor_time", type_=DateTime(timezone=True)),
            bindparam("cursor_id", type_=Uuid),
        ),
    )
    .order_by(*_SORT_KEY)
    .limit(inline_integer(PAGE_SIZE + 1))
)
_COUNT_ITEMS = select(func.count()).where(_IS_IN_VIEWER_QUEUE)


async def list_queue(
    context: Context, *, moderator_id: UUID, cursor: str | None
) -> Page[QueueItem]:
    is_underage, reporter_count, opened_at, case_id = (
        _CURSOR.decode(cursor) if cursor else _FIRST_PAGE_KEY
    )
    parameters = {
        "viewer_id": moderator_id,
        "cursor_is_not_underage": not is_underage,
        "cursor_negated_count": -reporter_count,
        "cursor_time": opened_at,
        "cursor_id": case_id,
    }
    rows = (await context.execute(_SELECT_PAGE, parameters)).all()
    return build_page(rows, build_item=_build_item, build_cursor=_build_cursor)


async def count_queue_items(context: Context, *, moderator_id: UUID) -> int:
    return int((await context.execute(_COUNT_ITEMS, {"viewer_id": moderator_id})).scalar_one())


def _build_item(row: Any) -> QueueItem:
    reports = [
        report
        | {"changed_preview": None if report["snapshot"] == row.preview else report["snapshot"]}
        for report in row.reports
    ]
    return QueueItem.model_validate(row._asdict() | {"reports": reports})


def _build_cursor(row: Any) -> str:
    return _CURSOR.encode((row.is_underage, row.reporter_count, row.opened_at, row.id))
