"""Ordering of a user's own writes against the deletion of their account.

A transaction takes this advisory lock before any row lock.
"""

from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.errors import UnauthenticatedError
from tossup.models.users import User, UserStatus

_LOCK_KEY = bindparam("lock_key", type_=BigInteger)
_LOCK_SHARED = select(func.pg_advisory_xact_lock_shared(_LOCK_KEY))
_LOCK_EXCLUSIVE = select(func.pg_advisory_xact_lock(_LOCK_KEY))
_SELECT_STATUS = select(col(User.status)).where(col(User.id) == bindparam("user_id"))


def _build_lock_parameters(user_id: UUID) -> dict[str, int]:
    return {"lock_key": int.from_bytes(user_id.bytes[:8], signed=True)}


async def lock_against_deletion(transaction: Transaction, user_id: UUID) -> None:
    """Delay a deletion until the commit, or raise `UnauthenticatedError` if it came first."""
    await transaction.execute(_LOCK_SHARED, _build_lock_parameters(user_id))
    status = (await transaction.execute(_SELECT_STATUS, {"user_id": user_id})).scalar_one()
    if status is UserStatus.DELETED:
        raise UnauthenticatedError


async def lock_for_deletion(transaction: Transaction, user_id: UUID) -> None:
    """Wait for every transaction that has called `lock_against_deletion`."""
    await transaction.execute(_LOCK_EXCLUSIVE, _build_lock_parameters(user_id))
