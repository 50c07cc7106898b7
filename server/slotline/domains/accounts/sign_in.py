"""Verifies a username and password, for the API and the console.

Hashing takes far longer than a query, so no connection is held while it runs.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, select

from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.accounts.passwords import verify_password
from slotline.domains.accounts.queries import filter_by_username_or_email
from slotline.domains.accounts.schemas import LoginRequest, Session
from slotline.domains.accounts.sessions import create_session
from slotline.domains.accounts.throttle import run_throttled_check
from slotline.domains.context import AppContext
from slotline.models.accounts import Language, UserRow


class VerifiedUser(NamedTuple):
    id: int
    is_operator: bool
    must_change_password: bool
    language: Language


async def log_in(app: AppContext, client_address: str, request: LoginRequest) -> Session:
    async with begin_sign_in(app, client_address, request) as (transaction, user):
        return await create_session(transaction, user.id, now=app.clock(), settings=app.settings)


@asynccontextmanager
async def begin_sign_in(
    app: AppContext, client_address: str, request: LoginRequest
) -> AsyncIterator[tuple[Transaction, VerifiedUser]]:
    """Yield the transaction in which to create the user's session, or raise invalid_credentials.

    The user's row is locked, so a concurrent revocation cannot miss that session.
    """
    is_verified_user = await _verify_credentials(app, client_address, request)
    statement = (
        select(UserRow.id, UserRow.is_operator, UserRow.must_change_password, UserRow.language)
        .where(is_verified_user, UserRow.active)
        .with_for_update(read=True)
    )
    async with app.database.begin() as transaction:
        row = (await transaction.execute(statement)).first()
        if row is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        yield transaction, VerifiedUser(*row)


async def _verify_credentials(
    app: AppContext, client_address: str, request: LoginRequest
) -> ColumnElement[bool]:
    """Return a condition that matches the user for as long as the verified password is theirs."""
    statement = select(
        UserRow.id, UserRow.username, UserRow.password_hash, UserRow.is_directory_user
    ).where(filter_by_username_or_email(request.username), UserRow.active)
    async with app.password_queue.acquire_slot(client_address):
        async with app.database.connect() as connection:
            user = (await connection.execute(statement)).first()
        # Without a local password the check fails, and takes as long as with one.
        check = partial(verify_password, request.password, user.password_hash if user else None)
        is_correct = await run_throttled_check(app, client_address, request.username, check)
    if user and is_correct:
        return and_(UserRow.id == user.id, UserRow.password_hash == user.password_hash)
    # Outside the queue, so that a slow directory delays no correct local password.
    if app.settings.directory_enabled:
        # Imported here, because the LDAP library would add to the memory of every idle worker.
        from slotline.domains.accounts.directory_users import find_user_entry, verify_directory_user

        # Also for a local account, so that an outage answers every wrong password with 503.
        entry = await find_user_entry(app, request.username, user.username if user else None)
        if entry and (user is None or user.is_directory_user):
            await verify_directory_user(app, client_address, request, entry)
            return UserRow.directory_id == entry.id
    raise ApiError(ErrorCode.INVALID_CREDENTIALS)
