"""Reading of conversations and their counts."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.chat.access import (
    IS_VIEWER_MEMBERSHIP,
    build_access_parameters,
    grants_access,
    has_state,
)
from tossup.chat.errors import ConversationNotFoundError
from tossup.chat.message_json import build_message_summary_json, is_after_joining
from tossup.chat.presence import is_shown_online
from tossup.chat.schemas import ConversationCounts, ConversationDetail
from tossup.core.context import Context
from tossup.core.pagination import (
    Page,
    load_newest_first_page,
    paginate_newest_first,
)
from tossup.core.sql import EMPTY_JSON_ARRAY, AnySelect, inline_integer
from tossup.models.chat import ChatMessage, Conversation, Membership, MembershipState
from tossup.models.users import User
from tossup.users.summaries import build_summary_json

MAX_UNREAD_COUNT = 100


def _build_unread_count() -> ColumnElement[int]:
    sender = aliased(User)
    unread_messages = (
        select(col(ChatMessage.id))
        .where(
            col(ChatMessage.conversation_id) == col(Membership.conversation_id),
            col(ChatMessage.sequence) > col(Membership.last_read_sequence),
            col(ChatMessage.sender_id) != VIEWER_ID,
            ~col(ChatMessage.deleted_for_all),
            ~col(ChatMessage.is_hidden),
            select(is_user_visible(sender))
            .where(col(sender.id) == col(ChatMessage.sender_id))
            .scalar_subquery(),
        )
        .correlate(Membership)
        .limit(inline_integer(MAX_UNREAD_COUNT))
        .lateral()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def _build_member_columns() -> list[ColumnElement[Any]]:
    member, user = aliased(Membership), aliased(User)
    has_accepted = has_state(member, MembershipState.ACTIVE)
    member_json = build_summary_json(
        user,
        online=has_accepted & is_shown_online(user),
        has_accepted=has_accepted,
        last_read_sequence=case((has_accepted, col(member.last_read_sequence))),
    )
    # A user who deleted a direct conversation is still its member to the other user.
    is_member = (col(member.conversation_id) == col(Conversation.id)) & (
        col(member.peer_id).is_not(None) | ~has_state(member, MembershipState.LEFT)
    )
    members = (
        select(func.json_agg(aggregate_order_by(member_json, col(member.joined_at), col(user.id))))
        .join_from(member, user, col(user.id) == col(member.user_id))
        .where(is_member, is_user_visible(user))
    )
    return [
        func.coalesce(members.scalar_subquery(), EMPTY_JSON_ARRAY).label("members"),
        select(func.count()).select_from(member).where(is_member).label("member_count"),
    ]


_owner = aliased(User)
_SELECT_CONVERSATIONS: AnySelect = (
    select(
        col(Conversation.id),
        col(Conversation.kind),
        col(Conversation.name),
        col(Conversation.last_version).label("version"),
        select(col(_owner.id))
        .where(col(_owner.id) == col(Conversation.owner_id), is_user_visible(_owner))
        .label("owner_id"),
        col(Membership.state),
        col(Membership.last_read_sequence),
        func.coalesce(col(Membership.last_activity_at), col(Membership.joined_at)).label(
            "last_activity_at"
        ),
        *_build_member_columns(),
        select(build_message_summary_json(ChatMessage))
        .select_from(ChatMessage)
        .where(
            col(ChatMessage.conversation_id) == col(Conversation.id),
            col(ChatMessage.sequence) == col(Conversation.last_sequence),
            is_after_joining(ChatMessage),
        )
        .correlate(Conversation, Membership)
        .label("last_message"),
        _build_unread_count().label("unread_count"),
    )
    .join_from(Membership, Conversation)
    .where(grants_access(Membership))
)
_SELECT_CONVERSATION = _SELECT_CONVERSATIONS.where(IS_VIEWER_MEMBERSHIP)
_SELECT_PAGE = paginate_newest_first(
    _SELECT_CONVERSATIONS.where(
        col(Membership.user_id) == VIEWER_ID, col(Membership.state) == bindparam("state")
    ),
    col(Membership.last_activity_at),
    col(Membership.conversation_id),
)

_SELECT_LISTED = (
    select()
    .select_from(Membership)
    .where(
        col(Membership.user_id) == VIEWER_ID,
        col(Membership.last_activity_at).is_not(None),
        grants_access(Membership),
    )
)
_SELECT_COUNTS = select(
    _SELECT_LISTED.add_columns(func.coalesce(func.sum(_build_unread_count()), 0))
    .join(Conversation)
    .where(
        has_state(Membership, MembershipState.ACTIVE),
        col(Conversation.last_sequence) > col(Membership.last_read_sequence),
    )
    .label("unread_count"),
    _SELECT_LISTED.add_columns(func.count())
    .where(has_state(Membership, MembershipState.REQUEST))
    .label("request_count"),
)


async def get_conversation(
    context: Context, *, viewer_id: UUID, conversation_id: UUID
) -> ConversationDetail:
    parameters = build_access_parameters(viewer_id, conversation_id) | {"now": context.now}
    row = (await context.execute(_SELECT_CONVERSATION, parameters)).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return ConversationDetail.model_validate(row)


async def list_conversations(
    context: Context, *, viewer_id: UUID, state: MembershipState, cursor: str | None
) -> Page[ConversationDetail]:
    parameters = {"viewer_id": viewer_id, "now": context.now, "state": state}
    return await load_newest_first_page(
        context,
        _SELECT_PAGE,
        parameters,
        cursor=cursor,
        build_item=ConversationDetail.model_validate,
    )


async def get_conversation_counts(context: Context, viewer_id: UUID) -> ConversationCounts:
    result = await context.execute(_SELECT_COUNTS, {"viewer_id": viewer_id})
    return ConversationCounts.model_validate(result.one())
