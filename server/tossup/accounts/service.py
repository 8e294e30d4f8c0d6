"""The signed-in user's own account."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlmodel import col

from tossup.accounts.schemas import Account, AccountStatus, AccountUpdate
from tossup.auth.deletion_lock import lock_against_deletion
from tossup.chat.presence import announce_presence_setting
from tossup.core.context import Context, Transaction
from tossup.core.errors import UnauthenticatedError
from tossup.media.attachments import set_avatar
from tossup.models.users import User, UserStatus
from tossup.users.ranks import build_rank_column

_SELECT_ACCOUNT = select(User, build_rank_column(col(User.aura)).label("rank")).where(
    col(User.id) == bindparam("user_id"), col(User.status) != UserStatus.DELETED
)


async def get_account(context: Context, user_id: UUID) -> Account:
    return Account.model_validate(await _load_account_fields(context, user_id))


async def get_account_status(context: Context, user_id: UUID) -> AccountStatus:
    return AccountStatus.model_validate(await _load_account_fields(context, user_id))


async def update_account(transaction: Transaction, user_id: UUID, body: AccountUpdate) -> None:
    await lock_against_deletion(transaction, user_id)
    changes = body.model_dump(
        mode="json", exclude={"avatar_media_id"}, exclude_none=True, by_alias=False
    )
    if changes:
        await transaction.execute(update(User).where(col(User.id) == user_id).values(changes))
    if "avatar_media_id" in body.model_fields_set:
        await set_avatar(transaction, user_id=user_id, media_id=body.avatar_media_id)
    if body.show_online is not None:
        await announce_presence_setting(transaction, user_id)


async def _load_account_fields(context: Context, user_id: UUID) -> dict[str, Any]:
    row = (await context.execute(_SELECT_ACCOUNT, {"user_id": user_id})).mappings().first()
    if row is None:
        raise UnauthenticatedError
    return {**row, "support_email": context.runtime.settings.support_email}
