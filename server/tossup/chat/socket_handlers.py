"""The socket events that clients send."""

from tossup.chat import activity, message_changes, presence, sending
from tossup.chat.message_queries import get_message
from tossup.chat.schemas import (
    Message,
    MessageDelete,
    MessageSend,
    PresencePing,
    ReactionSet,
    TypingSend,
)
from tossup.core.context import Context
from tossup.core.feature import SocketClient


async def send_message(context: Context, client: SocketClient, payload: MessageSend) -> Message:
    return await sending.send_message(context, sender_id=client.user_id, draft=payload)


async def delete_message(context: Context, client: SocketClient, payload: MessageDelete) -> Message:
    async with context.begin() as transaction:
        await message_changes.delete_message(
            transaction, viewer_id=client.user_id, message_id=payload.message_id
        )
    return await get_message(context, viewer_id=client.user_id, message_id=payload.message_id)


async def set_reaction(context: Context, client: SocketClient, payload: ReactionSet) -> Message:
    async with context.begin() as transaction:
        await message_changes.set_reaction(
            transaction,
            viewer_id=client.user_id,
            message_id=payload.message_id,
            emoji=payload.emoji,
        )
    return await get_message(context, viewer_id=client.user_id, message_id=payload.message_id)


async def announce_typing(context: Context, client: SocketClient, payload: TypingSend) -> None:
    await activity.announce_typing(
        context, viewer_id=client.user_id, conversation_id=payload.conversation_id
    )


async def record_presence(
    context: Context, client: SocketClient, _payload: PresencePing | None = None
) -> None:
    await presence.record_presence(context, client.user_id)
