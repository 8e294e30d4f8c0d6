"""Prefix search over handles and display names."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    String,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlmodel import col

from tossup.access.predicates import is_user_visible
from tossup.core.context import Context
from tossup.core.pagination import PAGE_SIZE, CursorCodec, Page, build_page
from tossup.core.sql import AnySelect, inline_integer
from tossup.models.users import USER_SEARCH_TERMS, User, build_search_term
from tossup.users.profiles import LIST_ITEM_COLUMNS
from tossup.users.schemas import UserListItem

_TERMS = list(USER_SEARCH_TERMS.values())
_PREFIX = build_search_term(bindparam("query", type_=String))
_PREFIX_UPPER_BOUND = _PREFIX.concat(literal_column("chr(1114111)", String))
_ROW_LIMIT = inline_integer(PAGE_SIZE + 1)

_TermIndex = Annotated[int, Field(ge=0, lt=len(_TERMS))]
_Term = Annotated[str, Field(pattern=r"^[^\x00]*$")]
_CURSOR = CursorCodec[tuple[int, str, UUID]](TypeAdapter(tuple[_TermIndex, _Term, UUID]))
_FIRST_PAGE_KEY = (-1, "", UUID(int=0))


def _has_prefix(term: ColumnElement[str]) -> ColumnElement[bool]:
    # Unlike LIKE, a range has no wildcards, and a prepared statement can read it from an index.
    return and_(term >= _PREFIX, term < _PREFIX_UPPER_BOUND)


MATCHES_QUERY = or_(*(func.starts_with(term, _PREFIX) for term in _TERMS)).is_(True)
"""The user matches the statement's `query` parameter. Every user matches an empty one.

This filters a short list of users. `IS TRUE` keeps the planner from starting at the search
indexes, where a short prefix matches a large share of all users.
"""


def _select_matches(term_index: int) -> AnySelect:
    """Select the users after the cursor whose first matching term is `_TERMS[term_index]`."""
    term = _TERMS[term_index]
    index_column = inline_integer(term_index)
    cursor_index = bindparam("cursor_index", type_=Integer)
    cursor_term = case(
        (cursor_index == index_column, bindparam("cursor_term", type_=String)), else_=_PREFIX
    )
    return (
        select(*LIST_ITEM_COLUMNS, index_column.label("term_index"), term.label("term"))
        .where(
            cursor_index <= index_column,
            tuple_(term, col(User.id)) > tuple_(cursor_term, bindparam("cursor_id", type_=Uuid)),
            _has_prefix(term),
            *(~_has_prefix(earlier_term) for earlier_term in _TERMS[:term_index]),
            is_user_visible(User),
        )
        .order_by(term, col(User.id))
        .limit(_ROW_LIMIT)
    )


# PostgreSQL appends limited subqueries in order, and skips the rest once the page is full.
_SELECT_USERS = union_all(*map(_select_matches, range(len(_TERMS)))).limit(_ROW_LIMIT)


async def search_users(
    context: Context, *, viewer_id: UUID, query: str, cursor: str | None
) -> Page[UserListItem]:
    """List handle matches, then name matches, each in alphabetical order."""
    cursor_index, cursor_term, cursor_id = _CURSOR.decode(cursor) if cursor else _FIRST_PAGE_KEY
    if not query:
        return Page(items=[], next_cursor=None)
    parameters = {
        "viewer_id": viewer_id,
        "query": query,
        "cursor_index": cursor_index,
        "cursor_term": cursor_term,
        "cursor_id": cursor_id,
    }
    return build_page(
        (await context.execute(_SELECT_USERS, parameters)).all(),
        build_item=UserListItem.model_validate,
        build_cursor=lambda row: _CURSOR.encode((row.term_index, row.term, row.id)),
    )


def select_handle_matches(row_count: int) -> Select[UUID]:
    """Select the ids of the first users whose handle starts with the `query` parameter."""
    handle_term = USER_SEARCH_TERMS["handle"]
    return (
        select(col(User.id))
        .where(_has_prefix(handle_term))
        .order_by(handle_term)
        .limit(inline_integer(row_count))
    )
