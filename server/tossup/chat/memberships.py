"""Joining and leaving. The caller holds the conversation's lock."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_active
from tossup.chat.access import has_state
from tossup.chat.delivery import emit_conversation_change
from tossup.core.context import Transaction
from tossup.core.sql import inline_constant, inline_integer
from tossup.models.chat import Conversation, Membership, MembershipState
from tossup.models.notifications import NotificationKind
from tossup.models.users import User
from tossup.notifications.service import delete_group
from tossup.users.profiles import is_following


def build_invitation_state(invitee_id: Any) -> ColumnElement[str]:
    """A conversation from the viewer is a request, unless the invitee follows the viewer."""
    return case(
        (is_following(invitee_id, VIEWER_ID), inline_constant(MembershipState.ACTIVE)),
        else_=inline_constant(MembershipState.REQUEST),
    )


async def get_invitation_states(
    transaction: Transaction, *, inviter_id: UUID, invitee_ids: Collection[UUID]
) -> dict[UUID, MembershipState]:
    result = await transaction.execute(
        select(col(User.id), build_invitation_state(col(User.id))).where(
            col(User.id).in_(invitee_ids)
        ),
        {"viewer_id": inviter_id},
    )
    return {user_id: MembershipState(state) for user_id, state in result}


async def save_memberships(transaction: Transaction, memberships: list[Membership]) -> None:
    """Insert `memberships`. Each replaces the row of a user who has left."""
    statement = insert(Membership).values([membership.model_dump() for membership in memberships])
    await transaction.execute(
        statement.on_conflict_do_update(
            index_elements=["conversation_id", "user_id"], set_=dict(statement.excluded)
        )
    )


async def list_member_ids(transaction: Transaction, conversation_id: UUID) -> set[UUID]:
    result = await transaction.execute(
        select(col(Membership.user_id)).where(
            col(Membership.conversation_id) == conversation_id,
            ~has_state(Membership, MembershipState.LEFT),
        )
    )
    return set(result.scalars())


async def end_memberships(
    transaction: Transaction, conversation_id: UUID, user_ids: Collection[UUID]
) -> None:
    """Remove `user_ids`, who lose the messages so far, tell them, and replace a removed owner."""
    is_conversation = col(Conversation.id) == conversation_id
    last_sequence = select(col(Conversation.last_sequence)).where(is_conversation).scalar_subquery()
    await transaction.execute(
        update(Membership)
        .where(
            col(Membership.conversation_id) == conversation_id,
            col(Membership.user_id).in_(user_ids),
        )
        .values(
            state=MembershipState.LEFT,
            joined_sequence=last_sequence,
            last_read_sequence=last_sequence,
            last_activity_at=None,
        )
    )
    successor_id = (
        select(col(Membership.user_id))
        .join_from(Membership, User, col(User.id) == col(Membership.user_id))
        .where(
            col(Membership.conversation_id) == conversation_id,
            ~has_state(Membership, MembershipState.LEFT),
        )
        .order_by(
            is_user_active(User).desc(),
            has_state(Membership, MembershipState.ACTIVE).desc(),
            col(Membership.joined_at),
            col(Membership.user_id),
        )
        .limit(inline_integer(1))
        .scalar_subquery()
    )
    await transaction.execute(
        update(Conversation)
        .where(is_conversation, col(Conversation.owner_id).in_(user_ids))
        .values(owner_id=successor_id)
    )
    await delete_group(
        transaction, user_ids=list(user_ids), kind=NotificationKind.MESSAGE, ref_id=conversation_id
    )
    emit_conversation_change(transaction, conversation_id, user_ids)
