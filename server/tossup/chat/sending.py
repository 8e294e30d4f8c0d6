"""Sending of a message."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any
from uuid import UUID, uuid4

import limits
from sqlalchemy import String, Uuid, and_, bindparam, case, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import NOW, VIEWER_ID
from tossup.chat.access import (
    CONVERSATION_ID,
    IS_VIEWER_MEMBERSHIP,
    LOCK_ACCESS,
    Access,
    build_access_parameters,
    has_state,
)
from tossup.chat.delivery import announce_conversation_change, emit_message
from tossup.chat.errors import ConversationNotFoundError, RecipientDeletedError
from tossup.chat.events import MESSAGE_NEW
from tossup.chat.memberships import build_invitation_state
from tossup.chat.message_json import is_after_joining
from tossup.chat.message_queries import MESSAGE_ID, get_message
from tossup.chat.schemas import Message, MessageSend
from tossup.core.context import Context, Transaction
from tossup.core.errors import create_field_error
from tossup.core.rate_limits import RateLimit
from tossup.core.sql import inline_constant, inline_integer
from tossup.dilemmas.share_links import get_or_create_share_link
from tossup.media.attachments import attach_to_message
from tossup.models.chat import ChatMessage, Conversation, Membership, MembershipState
from tossup.models.notifications import NotificationKind
from tossup.models.users import User, UserStatus
from tossup.notifications.service import notify_users

MESSAGE_LIMIT = RateLimit("messages", limits.parse("60/minute"))


_ONE = inline_integer(1)
_IDEMPOTENCY_KEY = bindparam("message_key", type_=Uuid)
_QUOTED_ID = bindparam("message_quoted_id", type_=Uuid)

_SELECT_EXISTING_ID = select(col(ChatMessage.id)).where(
    col(ChatMessage.sender_id) == VIEWER_ID, col(ChatMessage.idempotency_key) == _IDEMPOTENCY_KEY
)
_LOCK_FOR_SENDING = LOCK_ACCESS.add_columns(
    _SELECT_EXISTING_ID.scalar_subquery().label("existing_id"),
    select(col(User.status))
    .where(col(User.id) == col(Membership.peer_id))
    .scalar_subquery()
    .label("peer_status"),
    select(col(ChatMessage.id))
    .where(
        col(ChatMessage.id) == _QUOTED_ID,
        col(ChatMessage.conversation_id) == CONVERSATION_ID,
        is_after_joining(ChatMessage),
    )
    .exists()
    .label("is_quote_valid"),
)


def _build_store_statement() -> Any:
    """Insert the message, and update the conversation and its memberships.

    The statement returns the memberships. It returns no row if the idempotency key is taken, or
    if the sender left while the transaction waited for the conversation's lock.
    """
    values = {
        "id": MESSAGE_ID,
        "conversation_id": col(Conversation.id),
        "sequence": col(Conversation.last_sequence) + _ONE,
        "version": col(Conversation.last_version) + _ONE,
        "sender_id": VIEWER_ID,
        "idempotency_key": _IDEMPOTENCY_KEY,
        "body": bindparam("message_body", type_=String),
        "quoted_id": _QUOTED_ID,
        "dilemma_id": bindparam("message_dilemma_id", type_=Uuid),
        "share_id": bindparam("message_share_id", type_=Uuid),
        "media_id": bindparam("message_media_id", type_=Uuid),
        "deleted_for_all": literal_column("false"),
        "is_hidden": literal_column("false"),
        "created_at": NOW,
    }
    source = (
        select(*values.values())
        .join_from(Membership, Conversation)
        .where(IS_VIEWER_MEMBERSHIP, ~has_state(Membership, MembershipState.LEFT))
    )
    message = (
        insert(ChatMessage)
        .from_select(list(values), source)
        .on_conflict_do_nothing(index_elements=["sender_id", "idempotency_key"])
        .returning(
            col(ChatMessage.conversation_id), col(ChatMessage.sequence), col(ChatMessage.version)
        )
        .cte("new_message")
    )
    conversation = (
        update(Conversation)
        .where(col(Conversation.id) == message.c.conversation_id)
        .values(last_sequence=message.c.sequence, last_version=message.c.version)
        .returning(col(Conversation.id), col(Conversation.last_sequence))
        .cte("updated_conversation")
    )

    member = aliased(Membership)
    is_sender = col(member.user_id) == VIEWER_ID
    is_unlisted_peer = and_(
        col(member.peer_id).is_not(None), col(member.last_activity_at).is_(None)
    )
    has_read_all = col(member.last_read_sequence) + _ONE == conversation.c.last_sequence
    return (
        update(member)
        .where(
            col(member.conversation_id) == conversation.c.id,
            is_unlisted_peer | ~has_state(member, MembershipState.LEFT),
        )
        .values(
            last_activity_at=NOW,
            state=case(
                (is_sender, inline_constant(MembershipState.ACTIVE)),
                (is_unlisted_peer, build_invitation_state(col(member.user_id))),
                else_=col(member.state),
            ),
            last_read_sequence=case(
                (is_sender & has_read_all, conversation.c.last_sequence),
                else_=col(member.last_read_sequence),
            ),
        )
        .returning(col(member.user_id), col(member.state))
    )


_STORE_MESSAGE = _build_store_statement()


async def send_message(context: Context, *, sender_id: UUID, draft: MessageSend) -> Message:
    """Store and deliver `draft`, or return the message that has its idempotency key."""
    if not (draft.body or draft.media_id or draft.dilemma_id):
        raise create_field_error(
            "body", "string_too_short", "must not be empty without mediaId or dilemmaId"
        )
    views_by_user_id: dict[UUID, Message] = {}

    async def deliver(message_id: UUID) -> None:
        views_by_user_id.update(await emit_message(context, MESSAGE_NEW, message_id))

    async with context.begin() as transaction:
        message_id = await _store_message(transaction, sender_id, draft, deliver)
    return views_by_user_id.get(sender_id) or await get_message(
        context, viewer_id=sender_id, message_id=message_id
    )


async def _store_message(
    transaction: Transaction,
    sender_id: UUID,
    draft: MessageSend,
    deliver: Callable[[UUID], Awaitable[None]],
) -> UUID:
    conversation_id = draft.conversation_id
    parameters = build_access_parameters(sender_id, conversation_id) | {
        _IDEMPOTENCY_KEY.key: draft.idempotency_key,
        _QUOTED_ID.key: draft.quoted_id,
    }
    access = (await transaction.execute(_LOCK_FOR_SENDING, parameters)).first()
    if access is None:
        raise ConversationNotFoundError(conversation_id)
    if access.existing_id:
        return UUID(str(access.existing_id))
    _validate_draft(draft, access)

    message_id = uuid4()
    content = await _prepare_content(transaction, sender_id, draft)
    result = await transaction.execute(
        _STORE_MESSAGE, parameters | content | {MESSAGE_ID.key: message_id, "now": transaction.now}
    )
    members = result.all()
    if not members:
        existing_id: UUID | None = (
            await transaction.execute(_SELECT_EXISTING_ID, parameters)
        ).scalar()
        if existing_id is None:
            raise ConversationNotFoundError(conversation_id)
        return existing_id

    await transaction.runtime.rate_limiter.consume(MESSAGE_LIMIT, sender_id)
    transaction.after_commit(partial(deliver, message_id))
    if access.state is MembershipState.REQUEST:
        await announce_conversation_change(transaction, conversation_id)
    await notify_users(
        transaction,
        user_ids=[
            member.user_id
            for member in members
            if member.state is MembershipState.ACTIVE and member.user_id != sender_id
        ],
        kind=NotificationKind.MESSAGE,
        ref_id=conversation_id,
        actor_id=sender_id,
    )
    return message_id


def _validate_draft(draft: MessageSend, access: Access) -> None:
    if access.peer_status is UserStatus.DELETED:
        raise RecipientDeletedError
    if draft.quoted_id and not access.is_quote_valid:
        raise create_field_error(
            "quotedId", "invalid_quote", "must be a message of the same conversation"
        )


async def _prepare_content(
    transaction: Transaction, sender_id: UUID, draft: MessageSend
) -> dict[str, Any]:
    """Attach the media and create the share link. Return the parameters of `_STORE_MESSAGE`."""
    share_id = None
    if draft.dilemma_id:
        share_id = await get_or_create_share_link(
            transaction, sharer_id=sender_id, dilemma_id=draft.dilemma_id
        )
    if draft.media_id:
        await attach_to_message(transaction, user_id=sender_id, media_id=draft.media_id)
    return {
        "message_body": draft.body,
        "message_dilemma_id": draft.dilemma_id,
        "message_share_id": share_id,
        "message_media_id": draft.media_id,
    }
