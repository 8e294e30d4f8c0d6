"""The handle format, and lookup by handle in any letter case."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field
from sqlalchemy import ColumnElement, String, bindparam, func, select
from sqlmodel import col

from tossup.access.predicates import is_user_visible
from tossup.core.context import Context
from tossup.core.schemas import normalize_line
from tossup.models.users import User
from tossup.users.errors import UserNotFoundError


def _normalize_handle(value: Any) -> Any:
    text = normalize_line(value)
    return text.removeprefix("@") if isinstance(text, str) else text


Handle = Annotated[
    str,
    Field(min_length=3, max_length=20, pattern=r"^[A-Za-z0-9_]+$"),
    BeforeValidator(_normalize_handle),
]
HandleLookup = Annotated[str, Field(max_length=100), BeforeValidator(_normalize_handle)]
"""A handle to look up. One that breaks the format matches no user."""

HAS_HANDLE: ColumnElement[bool] = func.lower(User.handle) == func.lower(
    bindparam("handle", type_=String)
)

_SELECT_VISIBLE_USER_ID = select(col(User.id)).where(HAS_HANDLE, is_user_visible(User))


async def get_visible_user_id(context: Context, *, viewer_id: UUID, handle: str) -> UUID:
    parameters = {"viewer_id": viewer_id, "handle": handle}
    user_id: UUID | None = (await context.execute(_SELECT_VISIBLE_USER_ID, parameters)).scalar()
    if user_id is None:
        raise UserNotFoundError(handle)
    return user_id
