from uuid import UUID

from tossup.chat.schemas import MAX_GROUP_SIZE
from tossup.core.errors import ApiError, NotFoundError


class ConversationNotFoundError(NotFoundError):
    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(f"The signed-in user has no conversation with the id {conversation_id}")


class MessageNotFoundError(NotFoundError):
    def __init__(self, message_id: UUID) -> None:
        super().__init__(f"The signed-in user cannot read a message with the id {message_id}")


class MemberNotFollowedError(ApiError):
    status = 403
    code = "member_not_followed"
    default_message = "The owner must follow every user in memberIds"


class GroupFullError(ApiError):
    status = 422
    code = "group_full"
    default_message = f"A group has at most {MAX_GROUP_SIZE} members"


class RecipientDeletedError(ApiError):
    status = 403
    code = "recipient_deleted"
    default_message = "The other user of this conversation has deleted their account"
