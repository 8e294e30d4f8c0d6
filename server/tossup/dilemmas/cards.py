"""The one statement shape through which every route reads dilemmas for a viewer."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, null, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import NOW, VIEWER_ID, is_dilemma_visible
from tossup.core.context import Context
from tossup.core.errors import ForbiddenError
from tossup.core.sql import build_json_object, inline_constant
from tossup.dilemmas.errors import DilemmaNotFoundError
from tossup.dilemmas.results import build_results, parse_option_counts
from tossup.dilemmas.schemas import DilemmaCard
from tossup.media.queries import build_dilemma_media_json
from tossup.models.dilemmas import Dilemma, DilemmaState, Option, Save, Vote
from tossup.models.users import User
from tossup.users.summaries import build_summary_json


def has_state(state: DilemmaState) -> ColumnElement[bool]:
    return col(Dilemma.state) == inline_constant(state)


HAS_DILEMMA_ID = col(Dilemma.id) == bindparam("target_dilemma_id")
IS_OPEN = and_(has_state(DilemmaState.OPEN), col(Dilemma.closes_at) > NOW)
IS_DUE = and_(has_state(DilemmaState.OPEN), col(Dilemma.closes_at) <= NOW)
IS_OWN = col(Dilemma.author_id) == VIEWER_ID
IS_READABLE = or_(is_dilemma_visible(Dilemma, User), and_(IS_OWN, has_state(DilemmaState.HIDDEN)))

CURRENT_STATE = case(
    (IS_DUE, inline_constant(DilemmaState.CLOSED)), else_=col(Dilemma.state)
).label("state")
OUTCOME_JSON = case(
    (col(Dilemma.outcome_option_id).is_(None), null()),
    else_=build_json_object(option_id=Dilemma.outcome_option_id, note=Dilemma.outcome_note),
).label("outcome")

_option_json = build_json_object(
    id=Option.id, label=Option.label, media_id=Option.media_id, vote_count=Option.vote_count
)
OPTIONS_JSON = (
    select(func.json_agg(aggregate_order_by(_option_json, col(Option.position))))
    .where(col(Option.dilemma_id) == Dilemma.id)
    .correlate(Dilemma)
    .label("options")
)


def select_chosen_option(user_id: Any) -> ColumnElement[Any]:
    """Select the option for which `user_id` voted on the row's dilemma, or null."""
    vote = aliased(Vote)
    return (
        select(col(vote.option_id))
        .where(col(vote.dilemma_id) == Dilemma.id, col(vote.user_id) == user_id)
        .correlate_except(vote)
        .scalar_subquery()
    )


_save = aliased(Save)
# For EXISTS, PostgreSQL may read all of the viewer's saves. A scalar subquery reads one.
_saver_id = select(col(_save.user_id)).where(
    col(_save.dilemma_id) == Dilemma.id, col(_save.user_id) == VIEWER_ID
)

SELECT_CARDS = select(
    col(Dilemma.id),
    build_summary_json(User).label("author"),
    col(Dilemma.text),
    col(Dilemma.tags),
    build_dilemma_media_json(col(Dilemma.id)).label("media"),
    OPTIONS_JSON,
    col(Dilemma.visibility),
    CURRENT_STATE,
    col(Dilemma.duration_hours),
    col(Dilemma.created_at),
    col(Dilemma.closes_at),
    col(Dilemma.vote_count),
    col(Dilemma.comment_count),
    IS_OWN.label("is_own"),
    select_chosen_option(VIEWER_ID).label("viewer_option_id"),
    _saver_id.scalar_subquery().is_not(None).label("is_saved"),
    OUTCOME_JSON,
).join_from(Dilemma, User, col(User.id) == Dilemma.author_id)
"""Takes the parameters `viewer_id` and `now`, and has no visibility condition."""

_SELECT_READABLE_CARD = SELECT_CARDS.where(HAS_DILEMMA_ID, IS_READABLE)


def may_see_results(state: str, viewer: Any) -> bool:
    """`viewer` is a row with the columns `is_own` and `viewer_option_id`."""
    return state == DilemmaState.CLOSED or viewer.is_own or viewer.viewer_option_id is not None


def build_card(row: Any) -> DilemmaCard:
    results = None
    if may_see_results(row.state, row):
        results = build_results(parse_option_counts(row.options), row.viewer_option_id)
    return DilemmaCard.model_validate({**row._asdict(), "results": results})


async def get_card(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> DilemmaCard:
    """Load a dilemma that the viewer may read, which includes their own hidden one."""
    parameters = {"viewer_id": viewer_id, "now": context.now, "target_dilemma_id": dilemma_id}
    row = (await context.execute(_SELECT_READABLE_CARD, parameters)).first()
    if row is None:
        raise DilemmaNotFoundError(dilemma_id)
    return build_card(row)


async def get_own_card(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> DilemmaCard:
    card = await get_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    if card.author.id != viewer_id:
        raise ForbiddenError("Only the author of the dilemma may perform this action")
    return card
