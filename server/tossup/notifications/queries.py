"""Reads of notifications, joined with the current state of what they refer to."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, case, func, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import (
    VIEWER_ID,
    is_comment_published,
    is_dilemma_visible,
    is_user_active,
    is_user_visible,
)
from tossup.core.context import Context
from tossup.core.pagination import (
    Page,
    load_newest_first_page,
    paginate_newest_first,
)
from tossup.core.sql import AnySelect, build_json_object, inline_constant, inline_integer
from tossup.models.base import UUID_ARRAY
from tossup.models.comments import Comment
from tossup.models.dilemmas import Dilemma, Option
from tossup.models.notifications import Notification, NotificationKind
from tossup.models.sessions import AuthSession
from tossup.models.users import User
from tossup.notifications.schemas import NotificationPublic
from tossup.users.summaries import build_summary_json

MAX_UNREAD_COUNT = 100

_actor = aliased(User)
_dilemma_author = aliased(User)
_recipient = aliased(User)

_is_vote = col(Notification.kind) == inline_constant(NotificationKind.VOTE)
_is_outcome = col(Notification.kind) == inline_constant(NotificationKind.OUTCOME)
# The author can correct an outcome after its notifications were sent.
_option_id = case((_is_outcome, Dilemma.outcome_option_id), else_=Notification.option_id)

_SELECT_NOTIFICATIONS: AnySelect = (
    select(
        col(Notification.id),
        col(Notification.user_id),
        col(Notification.kind),
        col(Notification.ref_id),
        case((col(_actor.id).is_not(None), build_summary_json(_actor))).label("actor"),
        case((_is_vote, Dilemma.vote_count), else_=Notification.event_count).label("count"),
        col(Notification.dilemma_id),
        col(Dilemma.text).label("dilemma_text"),
        col(Dilemma.author_id).is_not_distinct_from(Notification.user_id).label("is_own_dilemma"),
        col(Notification.comment_id),
        col(Comment.text).label("comment_text"),
        col(Comment.parent_id).is_not(None).label("is_reply"),
        col(Option.label).label("option_label"),
        col(Notification.rank),
        col(Notification.is_read).label("read"),
        col(Notification.updated_at),
    )
    .select_from(Notification)
    .outerjoin(_actor, col(_actor.id) == Notification.actor_id)
    .outerjoin(Dilemma, col(Dilemma.id) == Notification.dilemma_id)
    .outerjoin(_dilemma_author, col(_dilemma_author.id) == Dilemma.author_id)
    .outerjoin(Comment, col(Comment.id) == Notification.comment_id)
    .outerjoin(Option, col(Option.id) == _option_id)
)

_IS_VISIBLE = and_(
    col(Notification.user_id) == VIEWER_ID,
    or_(col(Notification.actor_id).is_(None), is_user_visible(_actor)),
    or_(col(Notification.dilemma_id).is_(None), is_dilemma_visible(Dilemma, _dilemma_author)),
    or_(col(Notification.comment_id).is_(None), is_comment_published(Comment)),
)

_SELECT_PAGE = paginate_newest_first(
    _SELECT_NOTIFICATIONS.where(_IS_VISIBLE), Notification.updated_at, Notification.id
)

_COUNT_UNREAD = select(func.count()).select_from(
    _SELECT_NOTIFICATIONS.with_only_columns(col(Notification.id))
    .where(_IS_VISIBLE, ~col(Notification.is_read))
    .limit(inline_integer(MAX_UNREAD_COUNT))
    .subquery()
)

_push_tokens = select(
    func.json_agg(
        build_json_object(value=AuthSession.push_token, platform=AuthSession.push_platform)
    )
).where(col(AuthSession.user_id) == Notification.user_id, col(AuthSession.push_token).is_not(None))

_SELECT_DELIVERIES = (
    _SELECT_NOTIFICATIONS.join(_recipient, col(_recipient.id) == Notification.user_id)
    .add_columns(col(_recipient.locale), _push_tokens.scalar_subquery().label("push_tokens"))
    .where(col(Notification.id) == any_(bindparam("notification_ids", type_=UUID_ARRAY)))
    # The actor can be deleted between the commit and the delivery.
    .where(or_(col(Notification.actor_id).is_(None), is_user_active(_actor)))
)


def build_notification(row: Any) -> NotificationPublic:
    return NotificationPublic.model_validate(row._asdict())


async def list_notifications(
    context: Context, *, viewer_id: UUID, cursor: str | None
) -> Page[NotificationPublic]:
    return await load_newest_first_page(
        context,
        _SELECT_PAGE,
        {"viewer_id": viewer_id},
        cursor=cursor,
        build_item=build_notification,
    )


async def count_unread_notifications(context: Context, *, viewer_id: UUID) -> int:
    return int((await context.execute(_COUNT_UNREAD, {"viewer_id": viewer_id})).scalar_one())


async def load_deliveries(context: Context, notification_ids: list[UUID]) -> list[Any]:
    """Return notification rows with the recipient's `user_id`, `locale` and `push_tokens`."""
    return list(await context.execute(_SELECT_DELIVERIES, {"notification_ids": notification_ids}))
