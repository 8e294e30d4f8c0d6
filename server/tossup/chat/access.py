"""Who may open a conversation, and whom a member sees in it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, and_, bindparam, exists, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_blocked_between, is_user_active
from tossup.chat.errors import ConversationNotFoundError
from tossup.core.context import Context, Transaction
from tossup.core.sql import inline_constant
from tossup.models.chat import Conversation, Membership, MembershipState
from tossup.models.users import User, UserStatus

CONVERSATION_ID = bindparam("target_conversation_id", type_=Uuid)


def has_state(membership: type[Membership], state: MembershipState) -> ColumnElement[bool]:
    return col(membership.state) == inline_constant(state)


def is_visible_to_member(user: type[User], membership: type[Membership]) -> ColumnElement[bool]:
    """`is_user_visible` with the member as the viewer, so one statement serves all members."""
    is_blocked = is_blocked_between(col(membership.user_id), col(user.id))
    return and_(is_user_active(user), ~is_blocked.correlate(user, membership))


def grants_access(membership: type[Membership]) -> ColumnElement[bool]:
    """A direct conversation is inaccessible across a block, and while the peer is suspended."""
    peer = aliased(User)
    is_peer_acceptable = exists().where(
        col(peer.id) == col(membership.peer_id),
        or_(
            col(peer.status) == inline_constant(UserStatus.DELETED),
            is_visible_to_member(peer, membership),
        ),
    )
    return and_(
        ~has_state(membership, MembershipState.LEFT),
        or_(col(membership.peer_id).is_(None), is_peer_acceptable.correlate(membership)),
    )


IS_VIEWER_MEMBERSHIP = and_(
    col(Membership.conversation_id) == CONVERSATION_ID, col(Membership.user_id) == VIEWER_ID
)

SELECT_ACCESS = (
    select(
        col(Conversation.kind),
        col(Conversation.owner_id),
        col(Conversation.last_sequence),
        col(Conversation.last_version),
        col(Membership.state),
        col(Membership.peer_id),
        col(Membership.joined_sequence),
    )
    .join_from(Membership, Conversation)
    .where(IS_VIEWER_MEMBERSHIP, grants_access(Membership))
)
LOCK_ACCESS = SELECT_ACCESS.with_for_update(key_share=True, of=Conversation)

Access = Row[*tuple[Any, ...]]
"""A row of `SELECT_ACCESS`."""


def build_access_parameters(viewer_id: UUID, conversation_id: UUID) -> dict[str, Any]:
    return {"viewer_id": viewer_id, CONVERSATION_ID.key: conversation_id}


async def get_access(context: Context, *, viewer_id: UUID, conversation_id: UUID) -> Access:
    parameters = build_access_parameters(viewer_id, conversation_id)
    access = (await context.execute(SELECT_ACCESS, parameters)).first()
    if access is None:
        raise ConversationNotFoundError(conversation_id)
    return access


async def lock_conversation(
    transaction: Transaction, *, viewer_id: UUID, conversation_id: UUID
) -> Access:
    await transaction.execute(LOCK_ACCESS, build_access_parameters(viewer_id, conversation_id))
    # A statement that waited for the lock still reads the membership from before the wait.
    return await get_access(transaction, viewer_id=viewer_id, conversation_id=conversation_id)
