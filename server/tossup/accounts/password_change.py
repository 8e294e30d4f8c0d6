"""Replacement of a user's password."""

from uuid import UUID

import limits
from sqlalchemy import delete, select, update
from sqlmodel import col

from tossup.access.predicates import is_user_active
from tossup.accounts.emails import build_password_changed_email
from tossup.accounts.schemas import PasswordChangeRequest
from tossup.auth.passwords import hash_password, verify_password
from tossup.auth.sessions import Viewer, revoke_user_sessions
from tossup.core.context import Context, Transaction
from tossup.core.errors import create_field_error
from tossup.core.mail import Email
from tossup.core.rate_limits import RateLimit
from tossup.models.accounts import PasswordReset
from tossup.models.users import User

PASSWORD_CHANGE_LIMIT = RateLimit("password_changes", limits.parse("10 per 15 minutes"))


async def change_password(context: Context, viewer: Viewer, body: PasswordChangeRequest) -> Email:
    """Return the notice to send to the user."""
    await context.runtime.rate_limiter.consume(PASSWORD_CHANGE_LIMIT, viewer.id)
    incorrect_password_error = create_field_error(
        "currentPassword", "incorrect_password", "does not match the account's password"
    )
    select_hash = select(col(User.password_hash)).where(
        col(User.id) == viewer.id, is_user_active(User)
    )
    verified_hash = (await context.execute(select_hash)).scalar()
    if not await verify_password(body.current_password, verified_hash):
        raise incorrect_password_error
    password_hash = await hash_password(body.new_password)

    async with context.begin() as transaction:
        # A reset that commits during the hashing above must not be overwritten.
        result = await transaction.execute(select_hash.with_for_update(key_share=True))
        if result.scalar() != verified_hash:
            raise incorrect_password_error
        return await store_password(
            transaction, viewer.id, password_hash, current_session_id=viewer.session_id
        )


async def store_password(
    transaction: Transaction,
    user_id: UUID,
    password_hash: str,
    *,
    current_session_id: UUID | None = None,
) -> Email:
    """Revoke the other sessions and any reset code. Return the notice to send to the user."""
    result = await transaction.execute(
        update(User)
        .where(col(User.id) == user_id)
        .values(password_hash=password_hash)
        .returning(col(User.email), col(User.locale))
    )
    user = result.one()
    await transaction.execute(delete(PasswordReset).where(col(PasswordReset.user_id) == user_id))
    await revoke_user_sessions(transaction, user_id, except_session_id=current_session_id)
    return build_password_changed_email(
        user.email, user.locale, support_email=transaction.runtime.settings.support_email
    )
