"""The ranking of users by Aura."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Executable, bindparam, case, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_active, is_user_visible
from tossup.aura.schemas import Ladder, LadderEntry, LadderPeriod
from tossup.aura.weeks import get_week_start
from tossup.core.context import Context
from tossup.core.errors import UnauthenticatedError
from tossup.core.sql import inline_integer
from tossup.models.users import User, UserStatus
from tossup.users.summaries import build_summary_json

LADDER_SIZE = 100

_WEEK_START = bindparam("week_start", type_=Date)

ScoreBuilder = Callable[[type[User]], Any]

_SCORE_BUILDERS: dict[LadderPeriod, ScoreBuilder] = {
    LadderPeriod.ALL_TIME: lambda user: col(user.aura),
    LadderPeriod.WEEK: lambda user: case(
        (col(user.week_start) == _WEEK_START, user.week_aura), else_=0
    ),
}


def _select_top_entries(build_score: ScoreBuilder) -> Executable:
    """Positions are assigned before blocked users are left out, so they stay the same for all."""
    score = build_score(User)
    top = (
        select(col(User.id), score.label("aura"))
        .where(is_user_active(User), score > 0)
        .order_by(score.desc(), col(User.id))
        .limit(inline_integer(LADDER_SIZE))
        .subquery()
    )
    ranked = select(top, func.rank().over(order_by=top.c.aura.desc()).label("position")).subquery()
    return (
        select(ranked.c.position, ranked.c.aura, build_summary_json(User).label("user"))
        .join_from(ranked, User, col(User.id) == ranked.c.id)
        .where(is_user_visible(User))
        .order_by(ranked.c.position, ranked.c.id)
    )


def _select_viewer_entry(build_score: ScoreBuilder) -> Executable:
    other = aliased(User)
    position = select(func.count() + 1).where(
        is_user_active(other), build_score(other) > build_score(User)
    )
    return select(
        position.scalar_subquery().label("position"),
        build_score(User).label("aura"),
        build_summary_json(User).label("user"),
    ).where(col(User.id) == VIEWER_ID, col(User.status) != UserStatus.DELETED)


_STATEMENTS_BY_PERIOD = {
    period: (_select_top_entries(build_score), _select_viewer_entry(build_score))
    for period, build_score in _SCORE_BUILDERS.items()
}


async def get_ladder(context: Context, *, viewer_id: UUID, period: LadderPeriod) -> Ladder:
    select_top_entries, select_viewer_entry = _STATEMENTS_BY_PERIOD[period]
    parameters = {"viewer_id": viewer_id, "week_start": get_week_start(context.now)}
    top_rows = await context.execute(select_top_entries, parameters)
    viewer_row = (await context.execute(select_viewer_entry, parameters)).first()
    if viewer_row is None:
        raise UnauthenticatedError
    return Ladder(
        items=[LadderEntry.model_validate(row) for row in top_rows],
        viewer_entry=LadderEntry.model_validate(viewer_row),
    )
