"""Online status. It is stored in PostgreSQL, so every process reports the same."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    any_,
    bindparam,
    delete,
    exists,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import NOW, VIEWER_ID
from tossup.chat.access import has_state, is_visible_to_member
from tossup.chat.delivery import emit_conversation_change
from tossup.chat.events import (
    PRESENCE_CHANGED,
    PresenceChange,
)
from tossup.core.context import Context, Transaction
from tossup.models.base import UUID_ARRAY
from tossup.models.chat import Membership, MembershipState, Presence
from tossup.models.sessions import AuthSession
from tossup.models.users import User

PRESENCE_TIMEOUT = timedelta(minutes=2)

_IS_RECENT = col(Presence.last_seen_at) > NOW - PRESENCE_TIMEOUT


def is_shown_online(user: type[User]) -> ColumnElement[bool]:
    """`user` was seen recently, and both `user` and the viewer show their presence."""
    viewer = aliased(User)
    return and_(
        col(user.show_online),
        select(col(viewer.show_online)).where(col(viewer.id) == VIEWER_ID).scalar_subquery(),
        exists().where(col(Presence.user_id) == col(user.id), _IS_RECENT),
    )


_subject, _observer = aliased(User), aliased(User)
_subject_membership = aliased(Membership)
_SELECT_OBSERVERS = (
    select(col(_subject.id), func.array_agg(col(_observer.id).distinct()))
    .select_from(_subject)
    .join(_subject_membership, col(_subject_membership.user_id) == col(_subject.id))
    .join(Membership, col(Membership.conversation_id) == col(_subject_membership.conversation_id))
    .join(_observer, col(_observer.id) == col(Membership.user_id))
    .where(
        col(_subject.id) == any_(bindparam("subject_ids", type_=UUID_ARRAY)),
        col(_subject.show_online) == bindparam("show_online"),
        has_state(_subject_membership, MembershipState.ACTIVE),
        col(Membership.last_activity_at).is_not(None),
        col(_observer.id) != col(_subject.id),
        col(_observer.show_online),
        is_visible_to_member(_subject, Membership),
        exists().where(
            col(AuthSession.user_id) == col(_observer.id),
            func.cardinality(col(AuthSession.socket_ids)) > 0,
        ),
    )
    .group_by(col(_subject.id))
)
_REFRESH_PRESENCE = (
    update(Presence).where(col(Presence.user_id) == VIEWER_ID, _IS_RECENT).values(last_seen_at=NOW)
)
_INSERT_PRESENCE = (
    insert(Presence)
    .values(user_id=VIEWER_ID, last_seen_at=NOW)
    .on_conflict_do_update(index_elements=["user_id"], set_={"last_seen_at": NOW})
)


async def _emit_presence(
    context: Context, user_ids: list[UUID], *, online: bool, show_online: bool = True
) -> None:
    """Tell the connected chat partners of those `user_ids` whose setting is `show_online`."""
    parameters = {"subject_ids": user_ids, "show_online": show_online}
    for user_id, observer_ids in await context.execute(_SELECT_OBSERVERS, parameters):
        await context.runtime.sockets.emit_to_users(
            PRESENCE_CHANGED, PresenceChange(user_id=user_id, online=online), observer_ids
        )


async def record_presence(context: Context, user_id: UUID) -> None:
    parameters = {"viewer_id": user_id, "now": context.now}
    was_online = (await context.execute(_REFRESH_PRESENCE, parameters)).rowcount > 0
    if not was_online:
        await context.execute(_INSERT_PRESENCE, parameters)
        await _emit_presence(context, [user_id], online=True)


async def expire_presences(context: Context) -> None:
    result = await context.execute(
        delete(Presence).where(~_IS_RECENT).returning(col(Presence.user_id)),
        {"now": context.now},
    )
    await _emit_presence(context, list(result.scalars()), online=False)


async def announce_presence_setting(transaction: Transaction, user_id: UUID) -> None:
    """Apply the current `show_online` of `user_id` to open apps, after the commit."""
    context = Context(transaction.runtime, transaction.now)
    result = await transaction.execute(
        select(col(User.show_online))
        .join_from(User, Presence)
        .where(col(User.id) == user_id, _IS_RECENT),
        {"now": transaction.now},
    )
    show_online: bool | None = result.scalar()
    if show_online is not None:
        transaction.after_commit(
            partial(_emit_presence, context, [user_id], online=show_online, show_online=show_online)
        )
    emit_conversation_change(transaction, None, [user_id])
