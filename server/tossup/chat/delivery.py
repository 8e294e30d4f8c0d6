"""Delivery of socket events to the members of a conversation."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, cast, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_blocked_between, is_blocked_for_viewer
from tossup.chat.access import CONVERSATION_ID, build_access_parameters, grants_access, has_state
from tossup.chat.events import CONVERSATION_CHANGED, ConversationChange
from tossup.chat.message_queries import MESSAGE_ID, SELECT_MESSAGES
from tossup.chat.schemas import Message
from tossup.core.context import Context, Transaction
from tossup.core.socket import ServerEvent
from tossup.models.chat import ChatMessage, Membership, MembershipState

_ACTOR_ID = bindparam("actor_id", type_=Uuid)

_message_views = (
    SELECT_MESSAGES.with_only_columns(
        cast(SELECT_MESSAGES.selected_columns[0], Text).label("json"), col(Membership.user_id)
    )
    .where(
        col(ChatMessage.id) == MESSAGE_ID,
        grants_access(Membership),
        ~is_blocked_between(col(Membership.user_id), _ACTOR_ID),
    )
    .subquery()
)
# Most members see the same JSON, which is then parsed and emitted once.
_SELECT_MESSAGE_VIEWS = select(
    _message_views.c.json, func.array_agg(_message_views.c.user_id)
).group_by(_message_views.c.json)

_member = aliased(Membership)
_SELECT_AUDIENCE = select(col(_member.user_id)).where(
    col(_member.conversation_id) == CONVERSATION_ID,
    ~has_state(_member, MembershipState.LEFT),
    col(_member.last_activity_at).is_not(None),
    col(_member.user_id) != VIEWER_ID,
    ~is_blocked_for_viewer(col(_member.user_id)),
)
_SELECT_MEMBER_IDS = select(col(Membership.user_id)).where(
    col(Membership.conversation_id) == CONVERSATION_ID,
    grants_access(Membership),
    col(Membership.last_activity_at).is_not(None),
)


async def emit_message(
    context: Context, event: ServerEvent[Message], message_id: UUID, *, actor_id: UUID | None = None
) -> dict[UUID, Message]:
    """Send each member their view of the message, and return the views by user id.

    Members with a block between them and `actor_id` receive nothing.
    """
    parameters = {MESSAGE_ID.key: message_id, _ACTOR_ID.key: actor_id}
    views_by_user_id: dict[UUID, Message] = {}
    for json, user_ids in await context.execute(_SELECT_MESSAGE_VIEWS, parameters):
        message = Message.model_validate_json(json)
        await context.runtime.sockets.emit_to_users(event, message, user_ids)
        views_by_user_id |= dict.fromkeys(user_ids, message)
    return views_by_user_id


async def list_audience_ids(
    context: Context, *, viewer_id: UUID, conversation_id: UUID
) -> list[UUID]:
    """Return the other members who may learn that the viewer is typing or has read a message."""
    parameters = build_access_parameters(viewer_id, conversation_id)
    return list((await context.execute(_SELECT_AUDIENCE, parameters)).scalars())


def emit_conversation_change(
    transaction: Transaction, conversation_id: UUID | None, user_ids: Iterable[UUID]
) -> None:
    """After the commit, tell `user_ids` to reload the conversation, or all of theirs for None."""
    change = ConversationChange(conversation_id=conversation_id)
    transaction.after_commit(
        partial(transaction.runtime.sockets.emit_to_users, CONVERSATION_CHANGED, change, user_ids)
    )


async def announce_conversation_change(transaction: Transaction, conversation_id: UUID) -> None:
    """After the commit, tell the current members to reload the conversation."""
    result = await transaction.execute(_SELECT_MEMBER_IDS, {CONVERSATION_ID.key: conversation_id})
    emit_conversation_change(transaction, conversation_id, list(result.scalars()))
