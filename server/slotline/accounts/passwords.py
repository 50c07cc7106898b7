"""Password hashing. bcrypt_sha256 uses the whole password; plain bcrypt stops at 72 bytes."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

_crypt_context = CryptContext(schemes=["bcrypt_sha256"])
# One thread for each worker process: a burst of sign-ins queues here and leaves CPU for requests.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_crypt_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing or malformed hash fails, and takes as long as a real one."""
    return await asyncio.wrap_future(_executor.submit(_verify_hash, password, password_hash))


def _verify_hash(password: str, password_hash: str | None) -> bool:
    try:
        return bool(_crypt_context.verify(password, password_hash))
    except ValueError:
        _crypt_context.dummy_verify()
        return False
