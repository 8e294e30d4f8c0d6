"""Sign-in by email and password."""

import limits
from sqlalchemy import select
from sqlmodel import col

from tossup.auth.errors import InvalidCredentialsError
from tossup.auth.passwords import verify_password
from tossup.auth.schemas import SessionToken
from tossup.auth.sessions import create_session
from tossup.core.context import Context
from tossup.core.rate_limits import RateLimit
from tossup.models.users import User

FAILED_SIGN_IN_LIMIT = RateLimit("failed_sign_ins", limits.parse("10 per 15 minutes"))


async def sign_in(context: Context, *, email: str, password: str) -> SessionToken:
    """Return a new token. A suspended user gets one too, to export or delete the account."""
    rate_limiter = context.runtime.rate_limiter
    await rate_limiter.check(FAILED_SIGN_IN_LIMIT, email)

    select_user = select(col(User.id), col(User.password_hash)).where(col(User.email) == email)
    user = (await context.execute(select_user)).first()
    is_match = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_match:
        await rate_limiter.consume(FAILED_SIGN_IN_LIMIT, email)
        raise InvalidCredentialsError
    # Concurrent attempts all pass the first check, before any of them has failed.
    await rate_limiter.check(FAILED_SIGN_IN_LIMIT, email)

    async with context.begin() as transaction:
        # A password change during verification must not leave a session of the old password.
        current_user = (await transaction.execute(select_user.with_for_update(read=True))).first()
        if current_user != user:
            raise InvalidCredentialsError
        return await create_session(transaction, user.id)
