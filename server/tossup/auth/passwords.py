"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_crypt_context = CryptContext(schemes=["argon2"])
# Each hash occupies 64 MB, so the worker count bounds the memory that a burst of sign-ins takes.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _crypt_context.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails after the same delay, which hides unknown accounts."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _crypt_context.verify, _normalize_password(password), password_hash
    )
