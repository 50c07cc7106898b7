"""Password hashing. bcrypt_sha256 uses the whole password; plain bcrypt stops at 72 bytes."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

_ONE_TIME_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

_crypt_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__min_rounds=12)
# A generated password has 79 random bits, which no attacker can search even at the lowest cost.
# At the full cost, importing 2,000 users would take ten minutes.
_one_time_crypt_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=4)
# One thread for each worker process, so that a burst of sign-ins leaves CPU for requests.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_crypt_context.hash, password))


def generate_one_time_password() -> tuple[str, str]:
    """Return a random password and its hash."""
    groups = ("".join(secrets.choice(_ONE_TIME_ALPHABET) for _ in range(4)) for _ in range(4))
    password = "-".join(groups)
    return password, _one_time_crypt_context.hash(password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing or malformed hash fails, and takes as long as a real one."""
    return await asyncio.wrap_future(_executor.submit(_verify_hash, password, password_hash))


def _verify_hash(password: str, password_hash: str | None) -> bool:
    try:
        is_correct = bool(_crypt_context.verify(password, password_hash))
    except ValueError:
        _crypt_context.dummy_verify()
        return False
    if not is_correct and password_hash and _crypt_context.needs_update(password_hash):
        # A quick failure on a low-cost hash would reveal that the username exists.
        _crypt_context.dummy_verify()
    return is_correct
