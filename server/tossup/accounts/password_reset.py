"""Password reset by an emailed code. No response shows whether an email has an account."""

import hmac
import secrets
from datetime import timedelta

import limits
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.accounts.emails import build_reset_code_email
from tossup.accounts.password_change import store_password
from tossup.accounts.schemas import RESET_CODE_LENGTH, PasswordResetConfirmation
from tossup.auth.passwords import hash_password
from tossup.auth.schemas import SessionToken
from tossup.auth.sessions import create_session
from tossup.core.context import Context
from tossup.core.errors import create_field_error
from tossup.core.mail import Email
from tossup.core.rate_limits import RateLimit
from tossup.models.accounts import PasswordReset
from tossup.models.users import User

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS = 5
HOURLY_CODE_LIMIT = RateLimit("reset_codes", limits.parse("3/hour"))
DAILY_CODE_LIMIT = RateLimit("reset_codes", limits.parse("10/day"))


async def issue_reset_code(context: Context, email: str) -> Email | None:
    """Replace the account's code and return the email with it, or None without an account."""
    rate_limiter = context.runtime.rate_limiter
    await rate_limiter.check(DAILY_CODE_LIMIT, email)
    await rate_limiter.consume(HOURLY_CODE_LIMIT, email)
    await rate_limiter.consume(DAILY_CODE_LIMIT, email)

    result = await context.execute(
        select(col(User.id), col(User.locale)).where(col(User.email) == email)
    )
    user = result.first()
    if user is None:
        return None

    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    reset = PasswordReset(
        user_id=user.id,
        code_digest=_calculate_digest(context, email=email, code=code),
        expires_at=context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    ).model_dump()
    await context.execute(
        insert(PasswordReset)
        .values(reset)
        .on_conflict_do_update(index_elements=["user_id"], set_=reset)
    )
    return build_reset_code_email(email, user.locale, code=code, minutes=CODE_LIFETIME_MINUTES)


async def reset_password(
    context: Context, body: PasswordResetConfirmation
) -> tuple[SessionToken, Email]:
    """Return the token of a new session, and the notice to send to the user."""
    invalid_code_error = create_field_error(
        "code", "invalid_code", f"is wrong, expired, used, or past its {MAX_ATTEMPTS} attempts"
    )
    code_digest = _calculate_digest(context, email=body.email, code=body.code)
    if not hmac.compare_digest(code_digest, await _consume_attempt(context, body.email)):
        raise invalid_code_error
    password_hash = await hash_password(body.new_password)

    async with context.begin() as transaction:
        result = await transaction.execute(
            select(col(User.id))
            .where(col(User.email) == body.email)
            .with_for_update(key_share=True)
        )
        # Of concurrent requests with one code, only the first deletes the row.
        result = await transaction.execute(
            delete(PasswordReset)
            .where(
                col(PasswordReset.user_id) == result.scalar(),
                col(PasswordReset.code_digest) == code_digest,
            )
            .returning(col(PasswordReset.user_id))
        )
        user_id = result.scalar()
        if user_id is None:
            raise invalid_code_error
        notice = await store_password(transaction, user_id, password_hash)
        return await create_session(transaction, user_id), notice


async def purge_expired_reset_codes(context: Context) -> None:
    await context.execute(delete(PasswordReset).where(col(PasswordReset.expires_at) <= context.now))


async def _consume_attempt(context: Context, email: str) -> str:
    """Return the digest of the valid code, or "". It commits, so a failed attempt counts."""
    result = await context.execute(
        update(PasswordReset)
        .where(
            col(PasswordReset.user_id) == User.id,
            col(User.email) == email,
            col(PasswordReset.expires_at) > context.now,
            col(PasswordReset.attempt_count) < MAX_ATTEMPTS,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(col(PasswordReset.code_digest))
    )
    return result.scalar() or ""


def _calculate_digest(context: Context, *, email: str, code: str) -> str:
    """The digest is keyed, because a plain hash of six digits can be reversed by enumeration."""
    key = context.runtime.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"password-reset:{email}:{code}".encode(), "sha256").hexdigest()
