"""Read positions and typing. Others learn of neither until the viewer accepts the request."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import col

from tossup.chat.access import IS_VIEWER_MEMBERSHIP, Access, build_access_parameters, get_access
from tossup.chat.delivery import list_audience_ids
from tossup.chat.events import CONVERSATION_READ, TYPING, ReadPosition, TypingActivity
from tossup.core.context import Context
from tossup.models.chat import Membership, MembershipState
from tossup.models.notifications import NotificationKind
from tossup.notifications.service import mark_group_read


async def _list_observer_ids(
    context: Context, viewer_id: UUID, conversation_id: UUID, access: Access
) -> list[UUID]:
    if access.state is not MembershipState.ACTIVE:
        return []
    return await list_audience_ids(context, viewer_id=viewer_id, conversation_id=conversation_id)


async def mark_read(
    context: Context, *, viewer_id: UUID, conversation_id: UUID, sequence: int
) -> None:
    """Advance the viewer's read position to `sequence`. It never moves back."""
    access = await get_access(context, viewer_id=viewer_id, conversation_id=conversation_id)
    sequence = min(sequence, access.last_sequence)
    result = await context.execute(
        update(Membership)
        .where(IS_VIEWER_MEMBERSHIP, col(Membership.last_read_sequence) < sequence)
        .values(last_read_sequence=sequence),
        build_access_parameters(viewer_id, conversation_id),
    )
    if sequence == access.last_sequence:
        await mark_group_read(
            context, user_id=viewer_id, kind=NotificationKind.MESSAGE, ref_id=conversation_id
        )
    if result.rowcount:
        await context.runtime.sockets.emit_to_users(
            CONVERSATION_READ,
            ReadPosition(conversation_id=conversation_id, user_id=viewer_id, sequence=sequence),
            [viewer_id, *await _list_observer_ids(context, viewer_id, conversation_id, access)],
        )


async def announce_typing(context: Context, *, viewer_id: UUID, conversation_id: UUID) -> None:
    access = await get_access(context, viewer_id=viewer_id, conversation_id=conversation_id)
    await context.runtime.sockets.emit_to_users(
        TYPING,
        TypingActivity(conversation_id=conversation_id, user_id=viewer_id),
        await _list_observer_ids(context, viewer_id, conversation_id, access),
    )
