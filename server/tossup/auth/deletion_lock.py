"""Ordering of a user's own write against the deletion of their account."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.errors import UnauthenticatedError
from tossup.models.users import User, UserStatus

# FOR KEY SHARE conflicts with the deletion, which changes the unique `email`. It does not
# conflict with updates of counters, so it has no position in the lock order.
_LOCK_USER = (
    select(col(User.status))
    .where(col(User.id) == bindparam("user_id"))
    .with_for_update(read=True, key_share=True)
)


async def lock_against_deletion(transaction: Transaction, user_id: UUID) -> None:
    """Delay a deletion until the commit, or raise `UnauthenticatedError` if it came first."""
    status = (await transaction.execute(_LOCK_USER, {"user_id": user_id})).scalar_one()
    if status is UserStatus.DELETED:
        raise UnauthenticatedError
