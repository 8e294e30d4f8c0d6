"""The socket events that the server sends about chats."""

from uuid import UUID

from pydantic import Field

from tossup.chat.schemas import Message
from tossup.core.schemas import Schema
from tossup.core.socket import ServerEvent


class ConversationChange(Schema):
    conversation_id: UUID | None = Field(description="Null stands for every conversation.")


class ReadPosition(Schema):
    conversation_id: UUID
    user_id: UUID
    sequence: int


class TypingActivity(Schema):
    conversation_id: UUID
    user_id: UUID


class PresenceChange(Schema):
    user_id: UUID
    online: bool


MESSAGE_NEW = ServerEvent("message:new", Message)
MESSAGE_DELETED = ServerEvent("message:deleted", Message)
MESSAGE_RESTORED = ServerEvent("message:restored", Message)
REACTION_CHANGED = ServerEvent("reaction:changed", Message)
CONVERSATION_CHANGED = ServerEvent("conversation:changed", ConversationChange)
CONVERSATION_READ = ServerEvent("conversation:read", ReadPosition)
TYPING = ServerEvent("typing", TypingActivity)
PRESENCE_CHANGED = ServerEvent("presence:changed", PresenceChange)
