"""Counts attempts by the entered name and the client address together, across all workers.

The account is never looked up, so a 429 reveals neither that it exists nor its email address.
"""

import math
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from sqlalchemy import LargeBinary, Text, bindparam, case, delete, func
from sqlalchemy.dialects.postgresql import insert

from slotline.core.database import Transaction
from slotline.core.errors import RateLimitError
from slotline.domains.accounts.fields import normalize_identifier
from slotline.domains.context import AppContext
from slotline.models.accounts import PasswordAttemptRow, ThrottledAction

ATTEMPT_WINDOW = timedelta(minutes=15)

_MESSAGE_BY_ACTION: dict[ThrottledAction, str] = {
    "check_password": "Too many incorrect passwords for this name from this address",
    "request_reset": "Too many password resets were requested from this address",
}

# PostgreSQL's lower(), because it also decides which spellings match an account.
_USERNAME_HASH = func.sha256(
    func.convert_to(func.lower(bindparam("username", type_=Text)), "UTF8"), type_=LargeBinary
)
_IS_EXPIRED = PasswordAttemptRow.expires_at <= bindparam("now")
_INSERT = insert(PasswordAttemptRow).values(
    username_hash=_USERNAME_HASH,
    client_address=bindparam("address"),
    action=bindparam("action_name"),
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
    transaction: Transaction,
    action: ThrottledAction,
    name: str,
    client_address: str,
    *,
    now: datetime,
    max_count: int,
) -> None:
    """Count an attempt, or raise rate_limited."""
    parameters = {
        "action_name": action,
        "username": normalize_identifier(name),
        "address": client_address,
        "now": now,
        "window_end": now + ATTEMPT_WINDOW,
    }
    attempt_count, expires_at = (await transaction.execute(_COUNT_ATTEMPT, parameters)).one()
    if attempt_count > max_count:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitError(
            _MESSAGE_BY_ACTION[action], retry_after_seconds, reason="too_many_attempts"
        )


async def clear_attempts(
    transaction: Transaction, name: str, client_address: str | None = None
) -> None:
    """Reset the count of `name` at `client_address`, by default at every address."""
    statement = _DELETE_BY_USERNAME
    if client_address is not None:
        statement = statement.where(PasswordAttemptRow.client_address == client_address)
    await transaction.execute(statement, {"username": normalize_identifier(name)})


async def run_throttled_check(
    app: AppContext,
    client_address: str,
    name: str,
    check: Callable[[], Awaitable[bool]],
    *,
    limit_multiplier: int = 1,
) -> bool:
    """Return the result of a password `check`, or raise rate_limited after too many failures."""
    # The attempt is counted first, so that concurrent guesses cannot exceed the limit.
    async with app.database.begin() as transaction:
        await record_attempt(
            transaction,
            "check_password",
            name,
            client_address,
            now=app.clock(),
            max_count=app.settings.max_password_failures * limit_multiplier,
        )
    if not await check():
        return False
    async with app.database.begin() as transaction:
        await clear_attempts(transaction, name, client_address)
    return True
