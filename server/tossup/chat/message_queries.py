"""Reading of messages: one, a page, or those that changed."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Integer, Uuid, bindparam, select
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID
from tossup.chat.access import (
    IS_VIEWER_MEMBERSHIP,
    build_access_parameters,
    get_access,
    grants_access,
)
from tossup.chat.errors import MessageNotFoundError
from tossup.chat.message_json import build_message_json, is_after_joining
from tossup.chat.schemas import (
    Counter,
    Message,
    MessageChanges,
    MessagePage,
    MessageRange,
    MessageStatus,
)
from tossup.core.context import Context
from tossup.core.errors import create_field_error
from tossup.core.pagination import CursorCodec
from tossup.core.sql import inline_integer
from tossup.models.chat import ChatMessage, Membership

MAX_CHANGE_COUNT = 100
MESSAGE_ID = bindparam("target_message_id", type_=Uuid)

_SEQUENCE_CURSOR = CursorCodec[int](TypeAdapter(Counter))

SELECT_MESSAGES = (
    select(build_message_json(ChatMessage))
    .join_from(
        ChatMessage, Membership, col(Membership.conversation_id) == col(ChatMessage.conversation_id)
    )
    .where(is_after_joining(ChatMessage))
)
"""One row for each message and each member who joined before it."""

_SELECT_MESSAGE = SELECT_MESSAGES.where(
    col(ChatMessage.id) == MESSAGE_ID,
    col(Membership.user_id) == VIEWER_ID,
    grants_access(Membership),
)
_SELECT_SEQUENCE_RANGE = SELECT_MESSAGES.where(
    IS_VIEWER_MEMBERSHIP,
    col(ChatMessage.sequence).between(
        bindparam("first_sequence", type_=Integer), bindparam("last_sequence", type_=Integer)
    ),
).order_by(col(ChatMessage.sequence).desc())
_SELECT_CHANGES = (
    SELECT_MESSAGES.where(
        IS_VIEWER_MEMBERSHIP, col(ChatMessage.version) > bindparam("after_version", type_=Integer)
    )
    .order_by(col(ChatMessage.version))
    .limit(inline_integer(MAX_CHANGE_COUNT + 1))
)


async def get_message(context: Context, *, viewer_id: UUID, message_id: UUID) -> Message:
    """Return the message, or its placeholder."""
    parameters = {"viewer_id": viewer_id, MESSAGE_ID.key: message_id}
    message: Any = (await context.execute(_SELECT_MESSAGE, parameters)).scalar()
    if message is None:
        raise MessageNotFoundError(message_id)
    return Message.model_validate(message)


async def get_readable_message(context: Context, *, viewer_id: UUID, message_id: UUID) -> Message:
    """Return the message, provided that the viewer sees its content."""
    message = await get_message(context, viewer_id=viewer_id, message_id=message_id)
    if message.status is not MessageStatus.VISIBLE:
        raise MessageNotFoundError(message_id)
    return message


def _calculate_bounds(message_range: MessageRange, *, oldest: int, newest: int) -> tuple[int, int]:
    """Return the first and last sequence of the page, within `oldest` and `newest`."""
    cursor, limit = message_range.cursor, message_range.limit
    before, after, around = message_range.before, message_range.after, message_range.around
    if sum(position is not None for position in (cursor, before, after, around)) > 1:
        raise create_field_error(
            "cursor", "conflicting_fields", "only one of cursor, before, after, around may be set"
        )
    if cursor:
        before = _SEQUENCE_CURSOR.decode(cursor)

    if after is not None:
        first = max(after + 1, oldest)
        return first, min(first + limit - 1, newest)
    last = newest
    if before is not None:
        last = min(before - 1, newest)
    if around is not None:
        last = min(around + limit // 2, newest)
    return max(last - limit + 1, oldest), last


async def list_messages(
    context: Context, *, viewer_id: UUID, conversation_id: UUID, message_range: MessageRange
) -> MessagePage:
    """Return a page, newest first."""
    access = await get_access(context, viewer_id=viewer_id, conversation_id=conversation_id)
    oldest = access.joined_sequence + 1
    first, last = _calculate_bounds(message_range, oldest=oldest, newest=access.last_sequence)
    result = await context.execute(
        _SELECT_SEQUENCE_RANGE,
        build_access_parameters(viewer_id, conversation_id)
        | {"first_sequence": first, "last_sequence": last},
    )
    items = [Message.model_validate(message) for message in result.scalars()]
    return MessagePage(
        items=items,
        next_cursor=_SEQUENCE_CURSOR.encode(first) if items and first > oldest else None,
        has_newer=last < access.last_sequence,
        version=access.last_version,
    )


async def list_message_changes(
    context: Context, *, viewer_id: UUID, conversation_id: UUID, after_version: int
) -> MessageChanges:
    """Return the messages that were sent, deleted, hidden or reacted to after `after_version`."""
    access = await get_access(context, viewer_id=viewer_id, conversation_id=conversation_id)
    result = await context.execute(
        _SELECT_CHANGES,
        build_access_parameters(viewer_id, conversation_id) | {"after_version": after_version},
    )
    items = [Message.model_validate(message) for message in result.scalars()]
    is_complete = len(items) <= MAX_CHANGE_COUNT
    return MessageChanges(
        items=items if is_complete else [], version=access.last_version, is_complete=is_complete
    )
