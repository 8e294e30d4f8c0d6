"""Signed bearer tokens, each of which names one stored session."""

from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from tossup.core.errors import UnauthenticatedError
from tossup.core.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
_ALGORITHM = "HS256"


def encode_token(settings: Settings, session_id: UUID) -> str:
    # python-jose compares `exp` with the system time, not with the injected clock.
    claims = {"sid": str(session_id), "exp": datetime.now(UTC) + SESSION_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the session id. The caller checks the stored session's expiry."""
    return _verify_signature(token, settings.secret_key.get_secret_value())


@lru_cache(maxsize=10_000)
def _verify_signature(token: str, secret_key: str) -> UUID:
    try:
        claims = jwt.decode(token, secret_key, [_ALGORITHM], options={"require_exp": True})
    except (JWTError, UnicodeError):
        raise UnauthenticatedError from None
    return UUID(claims["sid"])
