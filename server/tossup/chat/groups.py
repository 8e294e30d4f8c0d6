"""The commands of a group's owner."""

from uuid import UUID

from sqlalchemy import select, update
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.chat.access import Access, lock_conversation
from tossup.chat.delivery import announce_conversation_change
from tossup.chat.errors import GroupFullError, MemberNotFollowedError
from tossup.chat.memberships import (
    end_memberships,
    get_invitation_states,
    list_member_ids,
    save_memberships,
)
from tossup.chat.schemas import MAX_GROUP_SIZE
from tossup.core.context import Transaction
from tossup.core.errors import ForbiddenError, NotFoundError
from tossup.models.chat import Conversation, ConversationKind, Membership, MembershipState
from tossup.models.users import User
from tossup.users.profiles import is_following


async def create_group(
    transaction: Transaction, *, owner_id: UUID, name: str, member_ids: set[UUID]
) -> UUID:
    group = Conversation(
        kind=ConversationKind.GROUP, name=name, owner_id=owner_id, created_at=transaction.now
    )
    states = await _get_invitable_states(transaction, owner_id, member_ids)
    await transaction.add(group)
    await _insert_members(
        transaction, group.id, states | {owner_id: MembershipState.ACTIVE}, joined_sequence=0
    )
    return group.id


async def rename_group(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID, name: str
) -> None:
    await _lock_owned_group(transaction, viewer_id, conversation_id)
    await transaction.execute(
        update(Conversation).where(col(Conversation.id) == conversation_id).values(name=name)
    )
    await announce_conversation_change(transaction, conversation_id)


async def add_members(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID, member_ids: list[UUID]
) -> None:
    """Add those of `member_ids` who are not members yet."""
    access = await _lock_owned_group(transaction, viewer_id, conversation_id)
    current_ids = await list_member_ids(transaction, conversation_id)
    new_ids = set(member_ids) - current_ids
    if len(current_ids) + len(new_ids) > MAX_GROUP_SIZE:
        raise GroupFullError
    if new_ids:
        states = await _get_invitable_states(transaction, viewer_id, new_ids)
        await _insert_members(
            transaction, conversation_id, states, joined_sequence=access.last_sequence
        )


async def remove_member(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID, member_id: UUID
) -> None:
    await _lock_owned_group(transaction, viewer_id, conversation_id)
    if member_id not in await list_member_ids(transaction, conversation_id):
        raise NotFoundError(f"The group has no member with the id {member_id}")
    await end_memberships(transaction, conversation_id, [member_id])
    await announce_conversation_change(transaction, conversation_id)


async def remove_hidden_members(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID
) -> None:
    """Remove the blocked and suspended members, whose ids the owner is not given."""
    await _lock_owned_group(transaction, viewer_id, conversation_id)
    member_ids = await list_member_ids(transaction, conversation_id)
    result = await transaction.execute(
        select(col(User.id)).where(col(User.id).in_(member_ids), ~is_user_visible(User)),
        {"viewer_id": viewer_id},
    )
    await end_memberships(transaction, conversation_id, list(result.scalars()))
    await announce_conversation_change(transaction, conversation_id)


async def _lock_owned_group(
    transaction: Transaction, viewer_id: UUID, conversation_id: UUID
) -> Access:
    access = await lock_conversation(
        transaction, viewer_id=viewer_id, conversation_id=conversation_id
    )
    if access.owner_id != viewer_id:
        raise ForbiddenError("Only the owner of a group may change its name or members")
    return access


async def _get_invitable_states(
    transaction: Transaction, owner_id: UUID, invitee_ids: set[UUID]
) -> dict[UUID, MembershipState]:
    """Return the initial state of each invitee, all of whom the owner must see and follow."""
    result = await transaction.execute(
        select(is_following(VIEWER_ID, col(User.id)))
        .select_from(User)
        .where(col(User.id).in_(invitee_ids), is_user_visible(User)),
        {"viewer_id": owner_id},
    )
    follow_flags = list(result.scalars())
    if len(follow_flags) < len(invitee_ids):
        raise NotFoundError("memberIds must list only visible users")
    if not all(follow_flags):
        raise MemberNotFollowedError
    return await get_invitation_states(transaction, inviter_id=owner_id, invitee_ids=invitee_ids)


async def _insert_members(
    transaction: Transaction,
    conversation_id: UUID,
    states_by_user_id: dict[UUID, MembershipState],
    *,
    joined_sequence: int,
) -> None:
    memberships = [
        Membership(
            conversation_id=conversation_id,
            user_id=user_id,
            state=state,
            joined_sequence=joined_sequence,
            last_read_sequence=joined_sequence,
            joined_at=transaction.now,
            last_activity_at=transaction.now,
        )
        for user_id, state in states_by_user_id.items()
    ]
    await save_memberships(transaction, memberships)
    await announce_conversation_change(transaction, conversation_id)
