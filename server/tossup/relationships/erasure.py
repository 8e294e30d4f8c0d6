"""Removal of a deleted account's follows and blocks."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.models.relationships import Block, Follow
from tossup.relationships.follows import remove_follows
from tossup.users.locks import lock_users


async def erase_relationships(
    transaction: Transaction, user_id: UUID, *, other_lock_ids: Iterable[UUID]
) -> None:
    """Undo every follow and block of `user_id`, in both directions.

    `other_lock_ids` are the users that the caller updates afterwards. Locking all users in one
    statement keeps the lock order.
    """
    is_involved = (col(Follow.follower_id) == user_id) | (col(Follow.followee_id) == user_id)
    follows = await transaction.execute(
        select(col(Follow.follower_id), col(Follow.followee_id)).where(is_involved)
    )
    related_ids = {related_id for follow in follows for related_id in follow}
    await lock_users(transaction, user_id, *related_ids, *other_lock_ids)
    await remove_follows(transaction, is_involved)
    await transaction.execute(
        delete(Block).where((col(Block.blocker_id) == user_id) | (col(Block.blocked_id) == user_id))
    )
