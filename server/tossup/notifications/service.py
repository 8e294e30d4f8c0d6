"""Creation, grouping and removal of notifications."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    String,
    Uuid,
    all_,
    any_,
    bindparam,
    case,
    delete,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import NOW, is_blocked_between, is_user_active
from tossup.core.context import Context, Transaction
from tossup.models.base import UUID_ARRAY
from tossup.models.dilemmas import Dilemma
from tossup.models.notifications import Notification, NotificationKind
from tossup.models.users import User
from tossup.notifications.delivery import deliver_notifications
from tossup.users.ranks import Rank

_GROUPED_KINDS = {
    NotificationKind.VOTE,
    NotificationKind.LIKE,
    NotificationKind.FOLLOW,
    NotificationKind.MESSAGE,
}

_parameters: dict[str, BindParameter[Any]] = {
    "kind": bindparam("new_kind", type_=String),
    "ref_id": bindparam("new_ref_id", type_=Uuid),
    "actor_id": bindparam("new_actor_id", type_=Uuid),
    "dilemma_id": bindparam("new_dilemma_id", type_=Uuid),
    "comment_id": bindparam("new_comment_id", type_=Uuid),
    "option_id": bindparam("new_option_id", type_=Uuid),
    "rank": bindparam("new_rank", type_=String),
}
_dilemma_author_id = select(col(Dilemma.author_id)).where(
    col(Dilemma.id) == _parameters["dilemma_id"]
)
_select_new_rows = (
    select(func.gen_random_uuid(), col(User.id), NOW, *_parameters.values())
    .where(
        col(User.id) == any_(bindparam("user_ids", type_=UUID_ARRAY)),
        col(User.id).is_distinct_from(_parameters["actor_id"]),
        is_user_active(User),
        _parameters["kind"] != all_(col(User.muted_notification_kinds)),
        ~is_blocked_between(User.id, _parameters["actor_id"]),
        ~is_blocked_between(User.id, _dilemma_author_id.scalar_subquery()),
    )
    .order_by(col(User.id))
)
_insert = insert(Notification).from_select(
    ["id", "user_id", "updated_at", *_parameters], _select_new_rows
)
_RETURNED_COLUMNS = (col(Notification.id), col(Notification.event_count))
_GROUP_KEY = ["user_id", "kind", "ref_id"]
_INSERT_ONCE = _insert.on_conflict_do_nothing(index_elements=_GROUP_KEY).returning(
    *_RETURNED_COLUMNS
)
# SQLAlchemy does not correlate a subquery of ON CONFLICT with the existing row.
_group_user_id = literal_column("notifications.user_id", Uuid)
_group_actor_id = literal_column("notifications.actor_id", Uuid)
_group_actor = aliased(User)
_is_group_actor_hidden = (
    select(~is_user_active(_group_actor) | is_blocked_between(_group_user_id, _group_actor_id))
    .where(col(_group_actor.id) == _group_actor_id)
    .scalar_subquery()
)
_INSERT_OR_REGROUP = _insert.on_conflict_do_update(
    index_elements=_GROUP_KEY,
    set_={
        "actor_id": _insert.excluded.actor_id,
        "updated_at": _insert.excluded.updated_at,
        "is_read": False,
        # A row with a hidden actor is not listed, so its recipient cannot have marked it read.
        "event_count": case(
            (col(Notification.is_read) | _is_group_actor_hidden, 1),
            else_=Notification.event_count + 1,
        ),
    },
).returning(*_RETURNED_COLUMNS)


async def notify_users(
    transaction: Transaction,
    *,
    user_ids: Sequence[UUID],
    kind: NotificationKind,
    ref_id: UUID,
    actor_id: UUID | None = None,
    dilemma_id: UUID | None = None,
    comment_id: UUID | None = None,
    option_id: UUID | None = None,
    rank: Rank | None = None,
) -> None:
    """Store a notification for each user, and deliver it after the commit.

    The actor, users across a block and users who switched `kind` off are left out. A repeated
    `ref_id` updates the row of a grouped kind, and changes nothing for any other kind.
    """
    result = await transaction.execute(
        _INSERT_OR_REGROUP if kind in _GROUPED_KINDS else _INSERT_ONCE,
        {
            "user_ids": list(set(user_ids)),
            "now": transaction.now,
            "new_kind": kind.value,
            "new_ref_id": ref_id,
            "new_actor_id": actor_id,
            "new_dilemma_id": dilemma_id,
            "new_comment_id": comment_id,
            "new_option_id": option_id,
            "new_rank": rank and rank.value,
        },
    )
    # An unread group grows silently, so that 500 votes cause one alert. Every message alerts.
    notification_ids = [
        row.id for row in result if row.event_count == 1 or kind is NotificationKind.MESSAGE
    ]
    if notification_ids:
        transaction.after_commit(
            partial(deliver_notifications, transaction.runtime, notification_ids)
        )


async def mark_notifications_read(context: Context, *, user_id: UUID, until: datetime) -> None:
    await _mark_read(context, user_id, col(Notification.updated_at) <= until)


async def mark_group_read(
    context: Context, *, user_id: UUID, kind: NotificationKind, ref_id: UUID
) -> None:
    await _mark_read(
        context, user_id, col(Notification.kind) == kind, col(Notification.ref_id) == ref_id
    )


async def delete_group(
    context: Context, *, user_ids: Sequence[UUID], kind: NotificationKind, ref_id: UUID
) -> None:
    await context.execute(
        delete(Notification).where(
            col(Notification.user_id).in_(user_ids),
            col(Notification.kind) == kind,
            col(Notification.ref_id) == ref_id,
        )
    )


async def _mark_read(context: Context, user_id: UUID, *conditions: Any) -> None:
    await context.execute(
        update(Notification)
        .where(col(Notification.user_id) == user_id, ~col(Notification.is_read), *conditions)
        .values(is_read=True)
    )
