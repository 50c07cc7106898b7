"""Counts failed password checks by username and client address together, across all workers.

A username that does not exist is counted like any other, so a refusal reveals nothing.
"""

import math
from datetime import datetime, timedelta

from sqlalchemy import LargeBinary, Text, bindparam, case, delete, func
from sqlalchemy.dialects.postgresql import insert

from slotline.core.database import Transaction
from slotline.core.errors import RateLimitError
from slotline.models.accounts import PasswordAttemptRow

ATTEMPT_WINDOW = timedelta(minutes=15)

# PostgreSQL's lower(), because it also decides which spellings match an account.
_USERNAME_HASH = func.sha256(
    func.convert_to(func.lower(bindparam("username", type_=Text)), "UTF8"), type_=LargeBinary
)
_IS_EXPIRED = PasswordAttemptRow.expires_at <= bindparam("now")
_INSERT = insert(PasswordAttemptRow).values(
    username_hash=_USERNAME_HASH,
    client_address=bindparam("address"),
    attempt_count=1,
    expires_at=bindparam("window_end"),
)
_COUNT_ATTEMPT = _INSERT.on_conflict_do_update(
    index_elements=list(PasswordAttemptRow.__table__.primary_key),
    set_={
        "attempt_count": case((_IS_EXPIRED, 1), else_=PasswordAttemptRow.attempt_count + 1),
        "expires_at": case(
            (_IS_EXPIRED, _INSERT.excluded.expires_at), else_=PasswordAttemptRow.expires_at
        ),
    },
).returning(PasswordAttemptRow.attempt_count, PasswordAttemptRow.expires_at)
_DELETE_BY_USERNAME = delete(PasswordAttemptRow).where(
    PasswordAttemptRow.username_hash == _USERNAME_HASH
)


async def record_attempt(
    connection: Transaction,
    username: str,
    client_address: str,
    *,
    now: datetime,
    max_failure_count: int,
) -> None:
    """Count an attempt, or raise rate_limited.

    Call it before checking the password, so that concurrent guesses cannot exceed the limit.
    """
    parameters = {
        "username": username,
        "address": client_address,
        "now": now,
        "window_end": now + ATTEMPT_WINDOW,
    }
    attempt_count, expires_at = (await connection.execute(_COUNT_ATTEMPT, parameters)).one()
    if attempt_count > max_failure_count:
        raise RateLimitError(
            "Too many incorrect passwords for this account from this address",
            math.ceil((expires_at - now).total_seconds()),
        )


async def clear_attempts(
    connection: Transaction, username: str, client_address: str | None = None
) -> None:
    """Reset the count at `client_address`, by default at every address."""
    statement = _DELETE_BY_USERNAME
    if client_address is not None:
        statement = statement.where(PasswordAttemptRow.client_address == client_address)
    await connection.execute(statement, {"username": username})
