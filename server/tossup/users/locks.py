from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.models.base import UUID_ARRAY
from tossup.models.users import User

# FOR NO KEY UPDATE does not conflict with the locks that foreign key checks take.
_LOCK_USERS = (
    select(col(User.id))
    .where(col(User.id) == any_(bindparam("user_ids", type_=UUID_ARRAY)))
    .order_by(col(User.id))
    .with_for_update(key_share=True)
)


async def lock_users(transaction: Transaction, *user_ids: UUID) -> None:
    """Lock the rows by ascending id, the one order that prevents deadlocks."""
    await transaction.execute(_LOCK_USERS, {"user_ids": list(user_ids)})
