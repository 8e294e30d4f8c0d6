"""The signed-in user's own account."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlmodel import col

from tossup.accounts.schemas import Account, AccountUpdate
from tossup.core.context import Context, Transaction
from tossup.models.users import User
from tossup.users.ranks import build_rank_column

_SELECT_ACCOUNT = select(User, build_rank_column(col(User.aura)).label("rank")).where(
    col(User.id) == bindparam("user_id")
)


async def get_account(context: Context, user_id: UUID) -> Account:
    row = (await context.execute(_SELECT_ACCOUNT, {"user_id": user_id})).mappings().one()
    return Account.model_validate({**row, "support_email": context.runtime.settings.support_email})


async def update_account(transaction: Transaction, user_id: UUID, body: AccountUpdate) -> None:
    changes = body.model_dump(mode="json", exclude_none=True, by_alias=False)
    if changes:
        await transaction.execute(update(User).where(col(User.id) == user_id).values(changes))
