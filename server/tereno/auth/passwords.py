"""Password hashing, in a thread because bcrypt would block the event loop."""

import asyncio
from functools import cache

from passlib.context import CryptContext

from tereno.core.settings import Settings


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores all bytes after the 72nd, so it only verifies the main system's hashes.
    return CryptContext(["bcrypt_sha256", "bcrypt"], bcrypt_sha256__rounds=rounds)


async def hash_password(settings: Settings, password: str) -> str:
    return await asyncio.to_thread(get_crypt_context(settings.bcrypt_rounds).hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails after the usual delay, so timing reveals no logins."""
    context = get_crypt_context(settings.bcrypt_rounds)
    return await asyncio.to_thread(context.verify, password, password_hash)
