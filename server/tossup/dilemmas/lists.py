"""Feeds, search and the other lists of dilemmas."""

from typing import Any
from uuid import UUID

from sqlalchemy import String, bindparam, func, or_, select
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_dilemma_listed
from tossup.core.context import Context
from tossup.core.pagination import (
    Page,
    load_newest_first_page,
    paginate_newest_first,
)
from tossup.core.sql import AnySelect, inline_integer
from tossup.dilemmas.cards import (
    IS_OPEN,
    IS_OWN,
    IS_READABLE,
    SELECT_CARDS,
    build_card,
    select_chosen_option,
)
from tossup.dilemmas.results import MIN_VOTES_FOR_VERDICT
from tossup.dilemmas.schemas import DilemmaCard, FeedTab, PopularTag, PopularTags
from tossup.models.dilemmas import Dilemma, DilemmaTag, Save, Vote
from tossup.models.relationships import Follow
from tossup.models.users import User
from tossup.users.handles import get_visible_user_id

NEEDS_VOTES_COUNT = 10
POPULAR_TAG_COUNT = 12
POPULAR_TAG_SAMPLE_SIZE = 300

_IS_LISTED = is_dilemma_listed(Dilemma, User)


def _paginate_by_creation(*conditions: Any) -> AnySelect:
    return paginate_newest_first(
        SELECT_CARDS.where(*conditions), col(Dilemma.created_at), col(Dilemma.id)
    )


def _paginate_through(table: Any, *conditions: Any) -> AnySelect:
    """Page the dilemmas that rows of `table` refer to, by the creation time of those rows."""
    statement = SELECT_CARDS.join(table, table.dilemma_id == Dilemma.id).where(*conditions)
    return paginate_newest_first(statement, table.created_at, table.dilemma_id)


_followee_ids = select(col(Follow.followee_id)).where(col(Follow.follower_id) == VIEWER_ID)
_SELECT_FEED_BY_TAB = {
    FeedTab.FOR_YOU: _paginate_by_creation(IS_OPEN, _IS_LISTED),
    FeedTab.FOLLOWING: _paginate_by_creation(
        IS_OPEN, _IS_LISTED, col(Dilemma.author_id).in_(_followee_ids)
    ),
}
_SELECT_BY_AUTHOR = _paginate_by_creation(
    col(Dilemma.author_id) == bindparam("author_id"), or_(_IS_LISTED, IS_OWN & IS_READABLE)
)
_SELECT_BY_TAG = _paginate_through(DilemmaTag, col(DilemmaTag.tag) == bindparam("tag"), _IS_LISTED)
_SELECT_SAVED = _paginate_through(Save, col(Save.user_id) == VIEWER_ID, IS_READABLE)
_SELECT_VOTED = _paginate_through(Vote, col(Vote.user_id) == VIEWER_ID, IS_READABLE)
_SELECT_NEEDING_VOTES = (
    SELECT_CARDS.where(
        IS_OPEN,
        _IS_LISTED,
        ~IS_OWN,
        col(Dilemma.vote_count) < inline_integer(MIN_VOTES_FOR_VERDICT),
        select_chosen_option(VIEWER_ID).is_(None),
    )
    .order_by(col(Dilemma.closes_at))
    .limit(inline_integer(NEEDS_VOTES_COUNT))
)

_recent_dilemmas = (
    select(col(Dilemma.tags))
    .join(User, col(User.id) == Dilemma.author_id)
    .where(_IS_LISTED)
    .order_by(col(Dilemma.created_at).desc())
    .limit(inline_integer(POPULAR_TAG_SAMPLE_SIZE))
    .subquery()
)
_recent_tags = select(func.unnest(_recent_dilemmas.c.tags).label("tag")).subquery()
_SELECT_POPULAR_TAGS = (
    select(_recent_tags.c.tag, func.count().label("dilemma_count"))
    .where(func.starts_with(_recent_tags.c.tag, bindparam("prefix", type_=String)))
    .group_by(_recent_tags.c.tag)
    .order_by(func.count().desc(), _recent_tags.c.tag)
    .limit(inline_integer(POPULAR_TAG_COUNT))
)


async def _load_page(
    context: Context,
    statement: AnySelect,
    viewer_id: UUID,
    cursor: str | None,
    **parameters: Any,
) -> Page[DilemmaCard]:
    parameters |= {"viewer_id": viewer_id, "now": context.now}
    return await load_newest_first_page(
        context, statement, parameters, cursor=cursor, build_item=build_card
    )


async def list_feed(
    context: Context, *, viewer_id: UUID, tab: FeedTab, cursor: str | None
) -> Page[DilemmaCard]:
    return await _load_page(context, _SELECT_FEED_BY_TAB[tab], viewer_id, cursor)


async def list_by_author(
    context: Context, *, viewer_id: UUID, handle: str, cursor: str | None
) -> Page[DilemmaCard]:
    author_id = await get_visible_user_id(context, viewer_id=viewer_id, handle=handle)
    return await _load_page(context, _SELECT_BY_AUTHOR, viewer_id, cursor, author_id=author_id)


async def list_by_tag(
    context: Context, *, viewer_id: UUID, tag: str, cursor: str | None
) -> Page[DilemmaCard]:
    return await _load_page(context, _SELECT_BY_TAG, viewer_id, cursor, tag=tag)


async def list_saved(context: Context, *, viewer_id: UUID, cursor: str | None) -> Page[DilemmaCard]:
    return await _load_page(context, _SELECT_SAVED, viewer_id, cursor)


async def list_voted(context: Context, *, viewer_id: UUID, cursor: str | None) -> Page[DilemmaCard]:
    return await _load_page(context, _SELECT_VOTED, viewer_id, cursor)


async def list_needing_votes(context: Context, *, viewer_id: UUID) -> Page[DilemmaCard]:
    parameters = {"viewer_id": viewer_id, "now": context.now}
    result = await context.execute(_SELECT_NEEDING_VOTES, parameters)
    return Page(items=[build_card(row) for row in result], next_cursor=None)


async def list_popular_tags(context: Context, *, viewer_id: UUID, prefix: str) -> PopularTags:
    """Count the tags of the newest listed dilemmas, so that the cost does not grow with data."""
    result = await context.execute(_SELECT_POPULAR_TAGS, {"viewer_id": viewer_id, "prefix": prefix})
    return PopularTags(items=[PopularTag.model_validate(row) for row in result])
