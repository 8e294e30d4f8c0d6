"""Starting, accepting and leaving a conversation."""

from uuid import UUID

import limits
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import is_user_visible
from tossup.auth.deletion_lock import lock_against_deletion
from tossup.chat.access import IS_VIEWER_MEMBERSHIP, build_access_parameters, lock_conversation
from tossup.chat.delivery import announce_conversation_change
from tossup.chat.groups import create_group
from tossup.chat.memberships import end_memberships, get_invitation_states
from tossup.chat.schemas import ConversationCreate
from tossup.core.context import Transaction
from tossup.core.errors import NotFoundError, create_field_error
from tossup.core.rate_limits import RateLimit
from tossup.models.chat import Conversation, ConversationKind, Membership, MembershipState
from tossup.models.users import User

CONVERSATION_LIMIT = RateLimit("conversations", limits.parse("50/day"))


async def start_conversation(
    transaction: Transaction, *, viewer_id: UUID, body: ConversationCreate
) -> UUID:
    """Create a group, or open the one direct conversation with a single other member."""
    await lock_against_deletion(transaction, viewer_id)
    member_ids = set(body.member_ids)
    if viewer_id in member_ids:
        raise create_field_error("memberIds", "contains_self", "must list only other users")
    if len(member_ids) == 1:
        return await _open_direct_conversation(transaction, viewer_id, member_ids.pop())
    if body.name is None:
        raise create_field_error("name", "missing", "is required for a group")

    conversation_id = await create_group(
        transaction, owner_id=viewer_id, name=body.name, member_ids=member_ids
    )
    await transaction.runtime.rate_limiter.consume(CONVERSATION_LIMIT, viewer_id)
    return conversation_id


async def _open_direct_conversation(
    transaction: Transaction, viewer_id: UUID, peer_id: UUID
) -> UUID:
    select_peer = select(col(User.id)).where(col(User.id) == peer_id, is_user_visible(User))
    if (await transaction.execute(select_peer, {"viewer_id": viewer_id})).first() is None:
        raise NotFoundError(f"No visible user has the id {peer_id}")

    candidate = Conversation(
        kind=ConversationKind.DIRECT,
        direct_key=":".join(sorted([str(viewer_id), str(peer_id)])),
        created_at=transaction.now,
    )
    # The update changes nothing; it locks and returns the existing row.
    result = await transaction.execute(
        insert(Conversation)
        .values(candidate.model_dump())
        .on_conflict_do_update(index_elements=["direct_key"], set_={"kind": candidate.kind})
        .returning(col(Conversation.id))
    )
    conversation_id: UUID = result.scalar_one()

    if conversation_id == candidate.id:
        await transaction.runtime.rate_limiter.consume(CONVERSATION_LIMIT, viewer_id)
        states = await get_invitation_states(
            transaction, inviter_id=viewer_id, invitee_ids=[peer_id]
        )
        await transaction.add(
            *(
                Membership(
                    conversation_id=conversation_id,
                    user_id=user_id,
                    peer_id=other_id,
                    state=states.get(user_id, MembershipState.ACTIVE),
                    joined_at=transaction.now,
                )
                for user_id, other_id in ((viewer_id, peer_id), (peer_id, viewer_id))
            )
        )
    # The peer's list shows the conversation from its first message. A listed request stays one.
    await transaction.execute(
        update(Membership)
        .where(IS_VIEWER_MEMBERSHIP, col(Membership.last_activity_at).is_(None))
        .values(state=MembershipState.ACTIVE, last_activity_at=transaction.now),
        build_access_parameters(viewer_id, conversation_id),
    )
    return conversation_id


async def accept_request(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID
) -> None:
    access = await lock_conversation(
        transaction, viewer_id=viewer_id, conversation_id=conversation_id
    )
    if access.state is MembershipState.REQUEST:
        await transaction.execute(
            update(Membership)
            .where(IS_VIEWER_MEMBERSHIP)
            .values(state=MembershipState.ACTIVE, last_activity_at=transaction.now),
            build_access_parameters(viewer_id, conversation_id),
        )
        await announce_conversation_change(transaction, conversation_id)


async def leave_conversation(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID
) -> None:
    """Leave a group, or delete a direct conversation or request for the viewer alone."""
    access = await lock_conversation(
        transaction, viewer_id=viewer_id, conversation_id=conversation_id
    )
    await end_memberships(transaction, conversation_id, [viewer_id])
    if access.kind is ConversationKind.GROUP:
        await announce_conversation_change(transaction, conversation_id)
