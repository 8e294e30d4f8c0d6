"""Keyset pagination.

A list statement orders by a unique key, keeps the rows after the cursor's key, and selects
`PAGE_SIZE + 1` rows; the extra row only shows that another page exists.
"""

import base64
from collections.abc import Callable, Mapping, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, Row, Uuid, bindparam, tuple_

from tossup.core.context import Context
from tossup.core.errors import create_field_error
from tossup.core.schemas import Schema
from tossup.core.sql import AnySelect, inline_integer

PAGE_SIZE = 20

ItemT = TypeVar("ItemT", bound=Schema)
KeyT = TypeVar("KeyT")

CursorQuery = Annotated[
    str | None, Query(max_length=500, description="`nextCursor` of the previous page")
]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class CursorCodec(Generic[KeyT]):
    """Converts between a sort key and its opaque cursor."""

    def __init__(self, key_adapter: TypeAdapter[KeyT]) -> None:
        self._key_adapter = key_adapter

    def encode(self, key: KeyT) -> str:
        return base64.urlsafe_b64encode(self._key_adapter.dump_json(key)).decode()

    def decode(self, cursor: str) -> KeyT:
        try:
            return self._key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError:
            raise create_field_error(
                "cursor", "invalid_cursor", "must be the nextCursor of a previous page"
            ) from None


def build_page(
    rows: Sequence[Row[*tuple[Any, ...]]],
    *,
    build_item: Callable[[Any], ItemT],
    build_cursor: Callable[[Any], str],
) -> Page[ItemT]:
    """Build a page from up to `PAGE_SIZE + 1` rows."""
    return Page(
        items=[build_item(row) for row in rows[:PAGE_SIZE]],
        next_cursor=build_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None,
    )


_TIME_CURSOR = CursorCodec[tuple[datetime, UUID]](TypeAdapter(tuple[AwareDatetime, UUID]))
_FIRST_PAGE_KEY = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


def paginate_newest_first(statement: AnySelect, time_column: Any, id_column: Any) -> AnySelect:
    """Page `statement` by descending time and id, for `load_newest_first_page`."""
    cursor_key = tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )
    return (
        statement.add_columns(time_column.label("page_time"), id_column.label("page_id"))
        .where(tuple_(time_column, id_column) < cursor_key)
        .order_by(time_column.desc(), id_column.desc())
        .limit(inline_integer(PAGE_SIZE + 1))
    )


async def load_newest_first_page(
    context: Context,
    statement: AnySelect,
    parameters: Mapping[str, Any],
    *,
    cursor: str | None,
    build_item: Callable[[Any], ItemT],
) -> Page[ItemT]:
    """Execute a statement of `paginate_newest_first`."""
    cursor_time, cursor_id = _TIME_CURSOR.decode(cursor) if cursor else _FIRST_PAGE_KEY
    result = await context.execute(
        statement, {**parameters, "cursor_time": cursor_time, "cursor_id": cursor_id}
    )
    return build_page(
        result.all(),
        build_item=build_item,
        build_cursor=lambda row: _TIME_CURSOR.encode((row.page_time, row.page_id)),
    )
