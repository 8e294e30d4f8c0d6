from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tossup.auth.dependencies import ViewerDep
from tossup.chat import activity, conversation_queries, conversations, groups, message_queries
from tossup.chat.schemas import (
    ConversationCounts,
    ConversationCreate,
    ConversationDetail,
    ConversationUpdate,
    Counter,
    MembersAdd,
    MessageChanges,
    MessagePage,
    MessageRange,
    ReadPositionUpdate,
)
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.core.schemas import PathId
from tossup.models.chat import MembershipState

router = APIRouter(prefix="/conversations", tags=["chat"])


@router.get("", operation_id="listConversations")
async def list_conversations(
    viewer: ViewerDep,
    context: ContextDep,
    state: Literal["active", "request"] = "active",
    cursor: CursorQuery = None,
) -> Page[ConversationDetail]:
    return await conversation_queries.list_conversations(
        context, viewer_id=viewer.id, state=MembershipState(state), cursor=cursor
    )


@router.post("", operation_id="createConversation", status_code=201)
async def create_conversation(
    body: ConversationCreate, viewer: ViewerDep, context: ContextDep
) -> ConversationDetail:
    """One member opens the pair's direct conversation; more create a group, which needs `name`."""
    async with context.begin() as transaction:
        conversation_id = await conversations.start_conversation(
            transaction, viewer_id=viewer.id, body=body
        )
    return await get_conversation(conversation_id, viewer, context)


@router.get("/counts", operation_id="getConversationCounts")
async def get_conversation_counts(viewer: ViewerDep, context: ContextDep) -> ConversationCounts:
    return await conversation_queries.get_conversation_counts(context, viewer.id)


@router.get("/{id}", operation_id="getConversation")
async def get_conversation(
    conversation_id: PathId, viewer: ViewerDep, context: ContextDep
) -> ConversationDetail:
    return await conversation_queries.get_conversation(
        context, viewer_id=viewer.id, conversation_id=conversation_id
    )


@router.patch("/{id}", operation_id="renameGroup")
async def rename_group(
    conversation_id: PathId,
    body: ConversationUpdate,
    viewer: ViewerDep,
    context: ContextDep,
) -> ConversationDetail:
    async with context.begin() as transaction:
        await groups.rename_group(
            transaction, viewer_id=viewer.id, conversation_id=conversation_id, name=body.name
        )
    return await get_conversation(conversation_id, viewer, context)


@router.delete("/{id}", operation_id="leaveConversation", status_code=204)
async def leave_conversation(
    conversation_id: PathId, viewer: ViewerDep, context: ContextDep
) -> None:
    """Leave a group, or delete a request or direct conversation for the signed-in user alone."""
    async with context.begin() as transaction:
        await conversations.leave_conversation(
            transaction, viewer_id=viewer.id, conversation_id=conversation_id
        )


@router.post("/{id}/accept", operation_id="acceptRequest")
async def accept_request(
    conversation_id: PathId, viewer: ViewerDep, context: ContextDep
) -> ConversationDetail:
    async with context.begin() as transaction:
        await conversations.accept_request(
            transaction, viewer_id=viewer.id, conversation_id=conversation_id
        )
    return await get_conversation(conversation_id, viewer, context)


@router.put("/{id}/read", operation_id="markConversationRead", status_code=204)
async def mark_conversation_read(
    conversation_id: PathId,
    body: ReadPositionUpdate,
    viewer: ViewerDep,
    context: ContextDep,
) -> None:
    await activity.mark_read(
        context, viewer_id=viewer.id, conversation_id=conversation_id, sequence=body.sequence
    )


@router.post("/{id}/members", operation_id="addMembers")
async def add_members(
    conversation_id: PathId, body: MembersAdd, viewer: ViewerDep, context: ContextDep
) -> ConversationDetail:
    async with context.begin() as transaction:
        await groups.add_members(
            transaction,
            viewer_id=viewer.id,
            conversation_id=conversation_id,
            member_ids=body.member_ids,
        )
    return await get_conversation(conversation_id, viewer, context)


@router.delete("/{id}/members/{userId}", operation_id="removeMember", status_code=204)
async def remove_member(
    conversation_id: PathId,
    member_id: Annotated[UUID, Path(alias="userId")],
    viewer: ViewerDep,
    context: ContextDep,
) -> None:
    async with context.begin() as transaction:
        await groups.remove_member(
            transaction, viewer_id=viewer.id, conversation_id=conversation_id, member_id=member_id
        )


@router.delete("/{id}/hidden-members", operation_id="removeHiddenMembers", status_code=204)
async def remove_hidden_members(
    conversation_id: PathId, viewer: ViewerDep, context: ContextDep
) -> None:
    """Remove the members whom `members` leaves out because of a block or suspension."""
    async with context.begin() as transaction:
        await groups.remove_hidden_members(
            transaction, viewer_id=viewer.id, conversation_id=conversation_id
        )


@router.get("/{id}/messages", operation_id="listMessages")
async def list_messages(
    conversation_id: PathId,
    message_range: Annotated[MessageRange, Query()],
    viewer: ViewerDep,
    context: ContextDep,
) -> MessagePage:
    """Newest first. `before`, `after` and `around` take a message's `sequence`."""
    return await message_queries.list_messages(
        context, viewer_id=viewer.id, conversation_id=conversation_id, message_range=message_range
    )


@router.get("/{id}/message-changes", operation_id="listMessageChanges")
async def list_message_changes(
    conversation_id: PathId,
    after_version: Annotated[Counter, Query(alias="afterVersion")],
    viewer: ViewerDep,
    context: ContextDep,
) -> MessageChanges:
    """The messages that were sent, deleted, hidden or reacted to since `afterVersion`."""
    return await message_queries.list_message_changes(
        context, viewer_id=viewer.id, conversation_id=conversation_id, after_version=after_version
    )
