"""Changes to a stored message: deletion, reactions and moderation."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlmodel import col

from tossup.chat.access import get_access
from tossup.chat.delivery import emit_message
from tossup.chat.errors import MessageNotFoundError
from tossup.chat.events import MESSAGE_DELETED, MESSAGE_RESTORED, REACTION_CHANGED
from tossup.chat.message_queries import get_message, get_readable_message
from tossup.chat.schemas import Message, MessageStatus
from tossup.core.context import Context, Transaction
from tossup.core.errors import ForbiddenError
from tossup.core.socket import ServerEvent
from tossup.media.lifecycle import delete_media, match_id, set_media_hidden
from tossup.models.chat import ChatMessage, Conversation, MembershipState, Reaction

ERASED_CONTENT: dict[str, Any] = {
    "deleted_for_all": True,
    "body": "",
    "quoted_id": None,
    "dilemma_id": None,
    "share_id": None,
    "media_id": None,
}


async def _lock_message(transaction: Transaction, message_id: UUID) -> None:
    """Lock the message's conversation, so that later statements read its current state."""
    await transaction.execute(
        select(col(Conversation.id))
        .join_from(ChatMessage, Conversation)
        .where(col(ChatMessage.id) == message_id)
        .with_for_update(key_share=True, of=Conversation)
    )


async def _save_change(
    transaction: Transaction,
    message_id: UUID,
    *,
    values: dict[str, Any],
    event: ServerEvent[Message],
    actor_id: UUID | None,
) -> None:
    """Write `values` with a new version, and emit `event` after the commit."""
    is_target = col(ChatMessage.id) == message_id
    conversation = (
        update(Conversation)
        .where(col(Conversation.id) == col(ChatMessage.conversation_id), is_target)
        .values(last_version=col(Conversation.last_version) + 1)
        .returning(col(Conversation.last_version))
    )
    version: int = (await transaction.execute(conversation)).scalar_one()
    await transaction.execute(
        update(ChatMessage).where(is_target).values(version=version, **values)
    )
    context = Context(transaction.runtime, transaction.now)
    transaction.after_commit(partial(emit_message, context, event, message_id, actor_id=actor_id))


async def _get_stored_message(transaction: Transaction, message_id: UUID) -> Any:
    statement = select(col(ChatMessage.media_id), col(ChatMessage.deleted_for_all)).where(
        col(ChatMessage.id) == message_id
    )
    return (await transaction.execute(statement)).one()


async def delete_message(transaction: Transaction, *, viewer_id: UUID, message_id: UUID) -> None:
    """Delete the viewer's own message for everyone."""
    await _lock_message(transaction, message_id)
    message = await get_message(transaction, viewer_id=viewer_id, message_id=message_id)
    if message.status is MessageStatus.UNAVAILABLE:
        raise MessageNotFoundError(message_id)
    if message.sender is None or message.sender.id != viewer_id:
        raise ForbiddenError("Only its sender may delete a message")
    if message.deleted_for_all:
        return

    stored_message = await _get_stored_message(transaction, message_id)
    await _save_change(
        transaction, message_id, values=ERASED_CONTENT, event=MESSAGE_DELETED, actor_id=viewer_id
    )
    await transaction.execute(delete(Reaction).where(col(Reaction.message_id) == message_id))
    await delete_media(transaction, match_id(stored_message.media_id))


async def set_reaction(
    transaction: Transaction, *, viewer_id: UUID, message_id: UUID, emoji: str | None
) -> None:
    """Replace the viewer's reaction. An `emoji` of None removes it."""
    await _lock_message(transaction, message_id)
    message = await get_readable_message(transaction, viewer_id=viewer_id, message_id=message_id)
    access = await get_access(
        transaction, viewer_id=viewer_id, conversation_id=message.conversation_id
    )
    if access.state is not MembershipState.ACTIVE:
        raise ForbiddenError("The request must be accepted before reacting to a message")
    emojis_by_user_id = {reaction.user_id: reaction.emoji for reaction in message.reactions}
    if emojis_by_user_id.get(viewer_id) == emoji:
        return

    await transaction.execute(
        delete(Reaction).where(
            col(Reaction.message_id) == message_id, col(Reaction.user_id) == viewer_id
        )
    )
    if emoji is not None:
        await transaction.add(
            Reaction(
                message_id=message_id, user_id=viewer_id, emoji=emoji, created_at=transaction.now
            )
        )
    await _save_change(
        transaction, message_id, values={}, event=REACTION_CHANGED, actor_id=viewer_id
    )


async def set_message_hidden(
    transaction: Transaction, message_id: UUID, *, is_hidden: bool
) -> None:
    """Hide or restore a message and its file. A deleted message stays as it is."""
    await _lock_message(transaction, message_id)
    stored_message = await _get_stored_message(transaction, message_id)
    if stored_message.deleted_for_all:
        return
    await _save_change(
        transaction,
        message_id,
        values={"is_hidden": is_hidden},
        event=MESSAGE_DELETED if is_hidden else MESSAGE_RESTORED,
        actor_id=None,
    )
    await set_media_hidden(transaction, match_id(stored_message.media_id), is_hidden=is_hidden)
