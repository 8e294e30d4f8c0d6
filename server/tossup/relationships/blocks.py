"""Blocking and unblocking. `tossup.access.predicates` applies blocks to every read."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import is_user_visible
from tossup.core.context import Context, Transaction
from tossup.models.relationships import Block, Follow
from tossup.models.users import User
from tossup.relationships.errors import OwnAccountError
from tossup.relationships.follows import remove_follows
from tossup.relationships.schemas import BlockStatus
from tossup.users.errors import UserNotFoundError
from tossup.users.handles import HAS_HANDLE
from tossup.users.locks import lock_users
from tossup.users.summaries import build_summary_columns

_SELECT_USER = select(
    *build_summary_columns(User), is_user_visible(User).label("is_visible")
).where(HAS_HANDLE)


async def block_user(transaction: Transaction, *, blocker_id: UUID, handle: str) -> BlockStatus:
    """Block anyone, visible or not, so that nobody can avoid a block by blocking first."""
    user = await _get_user(transaction, viewer_id=blocker_id, handle=handle)
    if user.id == blocker_id:
        raise OwnAccountError
    user_ids = (blocker_id, user.id)
    await lock_users(transaction, *user_ids)
    await transaction.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=user.id, created_at=transaction.now)
        .on_conflict_do_nothing()
    )
    await remove_follows(
        transaction, col(Follow.follower_id).in_(user_ids) & col(Follow.followee_id).in_(user_ids)
    )
    return BlockStatus(**user._asdict(), is_blocked=True)


async def unblock_user(transaction: Transaction, *, blocker_id: UUID, handle: str) -> BlockStatus:
    user = await _get_user(transaction, viewer_id=blocker_id, handle=handle)
    deletion = await transaction.execute(
        delete(Block).where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == user.id)
    )
    if not deletion.rowcount and not user.is_visible:
        raise UserNotFoundError(handle)
    return BlockStatus(**user._asdict(), is_blocked=False)


async def _get_user(context: Context, *, viewer_id: UUID, handle: str) -> Row[*tuple[Any, ...]]:
    user = (await context.execute(_SELECT_USER, {"viewer_id": viewer_id, "handle": handle})).first()
    if user is None:
        raise UserNotFoundError(handle)
    return user
