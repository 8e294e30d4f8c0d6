"""Follows, with their counters, Aura and notifications.

Every change to follows or blocks first locks the users involved. Two changes to one pair
therefore run one after the other, and the second sees the first.
"""

from collections import Counter
from uuid import UUID

import limits
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Uuid,
    and_,
    bindparam,
    delete,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import VIEWER_ID, is_user_visible
from tossup.aura.ledger import AuraAward, award_aura, reverse_aura
from tossup.core.context import Transaction
from tossup.core.errors import NotFoundError
from tossup.core.rate_limits import RateLimit
from tossup.models.aura import AuraKind
from tossup.models.base import UUID_ARRAY
from tossup.models.notifications import NotificationKind
from tossup.models.relationships import Follow
from tossup.models.users import User
from tossup.notifications.service import notify_users
from tossup.relationships.errors import OwnAccountError
from tossup.users.locks import lock_users

FOLLOW_LIMIT = RateLimit("follows", limits.parse("500/day"))

_COUNT_VISIBLE_PAIR = select(func.count()).where(
    col(User.id).in_([VIEWER_ID, bindparam("followee_id", type_=Uuid)]), is_user_visible(User)
)
_INSERT_FOLLOW = insert(Follow).on_conflict_do_nothing().returning(col(Follow.followee_id))

_DELTAS = (
    func.unnest(
        bindparam("user_ids", type_=UUID_ARRAY),
        bindparam("follower_deltas", type_=ARRAY(Integer)),
        bindparam("following_deltas", type_=ARRAY(Integer)),
    )
    .table_valued("user_id", "follower_delta", "following_delta")
    .render_derived()
)
_UPDATE_COUNTERS = (
    update(User)
    .where(col(User.id) == _DELTAS.c.user_id)
    .values(
        follower_count=col(User.follower_count) + _DELTAS.c.follower_delta,
        following_count=col(User.following_count) + _DELTAS.c.following_delta,
    )
)


async def follow_user(transaction: Transaction, *, follower_id: UUID, followee_id: UUID) -> None:
    if follower_id == followee_id:
        raise OwnAccountError
    await lock_users(transaction, follower_id, followee_id)
    pair = {"viewer_id": follower_id, "followee_id": followee_id}
    if (await transaction.execute(_COUNT_VISIBLE_PAIR, pair)).scalar_one() < len(pair):
        raise NotFoundError

    follow = Follow(follower_id=follower_id, followee_id=followee_id, created_at=transaction.now)
    if (await transaction.execute(_INSERT_FOLLOW, follow.model_dump())).first() is None:
        return
    await transaction.runtime.rate_limiter.consume(FOLLOW_LIMIT, follower_id)
    await _update_counters(transaction, [(follower_id, followee_id)], delta=1)
    if await award_aura(transaction, _build_award(follower_id, followee_id)):
        await notify_users(
            transaction,
            user_ids=[followee_id],
            kind=NotificationKind.FOLLOW,
            ref_id=followee_id,
            actor_id=follower_id,
        )


async def unfollow_user(transaction: Transaction, *, follower_id: UUID, followee_id: UUID) -> None:
    await lock_users(transaction, follower_id, followee_id)
    await remove_follows(
        transaction,
        and_(col(Follow.follower_id) == follower_id, col(Follow.followee_id) == followee_id),
    )


async def remove_follows(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Undo the follows that match `condition`. The caller has locked their users."""
    result = await transaction.execute(
        delete(Follow).where(condition).returning(col(Follow.follower_id), col(Follow.followee_id))
    )
    pairs = [(row.follower_id, row.followee_id) for row in result]
    if pairs:
        await _update_counters(transaction, pairs, delta=-1)
        await reverse_aura(transaction, *(_build_award(*pair) for pair in pairs))


def _build_award(follower_id: UUID, followee_id: UUID) -> AuraAward:
    return AuraAward(
        user_id=followee_id,
        kind=AuraKind.FOLLOW_RECEIVED,
        source_id=followee_id,
        actor_id=follower_id,
    )


async def _update_counters(
    transaction: Transaction, pairs: list[tuple[UUID, UUID]], *, delta: int
) -> None:
    """Add `delta` to both counters of each (follower id, followee id) pair."""
    following_counts = Counter(follower_id for follower_id, _ in pairs)
    follower_counts = Counter(followee_id for _, followee_id in pairs)
    user_ids = list(following_counts | follower_counts)
    parameters = {
        "user_ids": user_ids,
        "follower_deltas": [delta * follower_counts[user_id] for user_id in user_ids],
        "following_deltas": [delta * following_counts[user_id] for user_id in user_ids],
    }
    await transaction.execute(_UPDATE_COUNTERS, parameters)
