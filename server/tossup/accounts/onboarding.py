"""Account creation."""

from datetime import date

import limits
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from tossup.accounts.errors import EmailTakenError, HandleTakenError, UnderageError
from tossup.accounts.schemas import OnboardingRequest
from tossup.auth.passwords import hash_password
from tossup.auth.schemas import SessionToken
from tossup.auth.sessions import create_session
from tossup.core.context import Context
from tossup.core.errors import create_field_error
from tossup.core.rate_limits import RateLimit
from tossup.core.sql import get_constraint_name
from tossup.models.users import User
from tossup.users.ages import calculate_age
from tossup.users.handles import HAS_HANDLE

MINIMUM_AGE = 16
MAXIMUM_AGE = 120

_ERRORS_BY_CONSTRAINT = {"uq_users_handle": HandleTakenError, "uq_users_email": EmailTakenError}


async def is_handle_available(context: Context, handle: str) -> bool:
    result = await context.execute(select(~exists().where(HAS_HANDLE)), {"handle": handle})
    return bool(result.scalar_one())


async def create_account(
    context: Context, body: OnboardingRequest, *, client_address: str
) -> SessionToken:
    _check_birth_date(body.birth_date, today=context.now.date())
    quota = limits.RateLimitItemPerHour(context.runtime.settings.signups_per_hour)
    await context.runtime.rate_limiter.consume(RateLimit("sign_ups", quota), client_address)

    user = User(
        **body.model_dump(exclude={"password"}, by_alias=False),
        password_hash=await hash_password(body.password),
        created_at=context.now,
    )
    try:
        async with context.begin() as transaction:
            await transaction.add(user)
            return await create_session(transaction, user.id)
    except IntegrityError as error:
        raise _ERRORS_BY_CONSTRAINT[str(get_constraint_name(error))] from None


def _check_birth_date(birth_date: date, *, today: date) -> None:
    age = calculate_age(birth_date, today)
    if not 0 <= age <= MAXIMUM_AGE:
        raise create_field_error(
            "birthDate", "date_out_of_range", f"must be within the past {MAXIMUM_AGE} years"
        )
    if age < MINIMUM_AGE:
        raise UnderageError
