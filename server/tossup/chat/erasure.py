"""Removal of a deleted account from every chat."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlmodel import col

from tossup.chat.access import has_state
from tossup.chat.delivery import announce_conversation_change
from tossup.chat.memberships import end_memberships
from tossup.chat.message_changes import ERASED_CONTENT
from tossup.core.context import Transaction
from tossup.core.sql import is_any_of
from tossup.models.chat import (
    ChatMessage,
    Conversation,
    Membership,
    MembershipState,
    Presence,
    Reaction,
)


async def erase_user_from_chats(transaction: Transaction, user_id: UUID) -> None:
    """Turn the user's messages into placeholders, and remove their reactions and memberships.

    Idempotent. Call it before locking any other row. The caller deletes the user's files.
    """
    is_user_conversation = col(Conversation.id).in_(
        select(col(Membership.conversation_id)).where(col(Membership.user_id) == user_id)
    )
    result = await transaction.execute(
        select(col(Conversation.id))
        .where(is_user_conversation)
        .order_by(col(Conversation.id))
        .with_for_update(key_share=True)
    )
    conversation_ids = list(result.scalars())
    await transaction.execute(
        update(Conversation)
        .where(is_user_conversation)
        .values(last_version=col(Conversation.last_version) + 1)
    )
    await _erase_messages_and_reactions(transaction, user_id)

    # An unanswered request from the user has nothing left to accept.
    result = await transaction.execute(
        select(col(Membership.conversation_id), col(Membership.user_id)).where(
            is_any_of(col(Membership.conversation_id), conversation_ids),
            col(Membership.peer_id) == user_id,
            has_state(Membership, MembershipState.REQUEST),
        )
    )
    recipient_ids = {row.conversation_id: [row.user_id] for row in result}
    for conversation_id in conversation_ids:
        user_ids = [user_id, *recipient_ids.get(conversation_id, [])]
        await end_memberships(transaction, conversation_id, user_ids)
        await announce_conversation_change(transaction, conversation_id)
    await transaction.execute(delete(Presence).where(col(Presence.user_id) == user_id))


async def _erase_messages_and_reactions(transaction: Transaction, user_id: UUID) -> None:
    """The changed messages get a new version, so that other members' apps drop their copies."""
    is_sent = col(ChatMessage.sender_id) == user_id
    is_user_reaction = col(Reaction.user_id) == user_id
    update_version = (
        update(ChatMessage)
        .where(col(ChatMessage.conversation_id) == col(Conversation.id))
        .values(version=col(Conversation.last_version))
    )
    await transaction.execute(update_version.where(is_sent).values(ERASED_CONTENT))
    await transaction.execute(
        update_version.where(
            col(ChatMessage.id).in_(select(col(Reaction.message_id)).where(is_user_reaction))
        )
    )
    is_received = col(Reaction.message_id).in_(select(col(ChatMessage.id)).where(is_sent))
    for condition in (is_user_reaction, is_received):
        await transaction.execute(delete(Reaction).where(condition))
