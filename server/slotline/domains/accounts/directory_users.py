"""Accounts whose password the directory checks."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial

from pydantic import ValidationError
from sqlalchemy import case, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode, RateLimitError
from slotline.core.operator_lookup import filter_by_name
from slotline.domains.accounts.fields import is_email_address, normalize_identifier
from slotline.domains.accounts.schemas import LoginRequest, UserFields
from slotline.domains.accounts.throttle import clear_attempts, run_throttled_check
from slotline.domains.context import AppContext
from slotline.domains.directory.client import (
    DirectoryUnavailableError,
    find_entry,
    verify_entry_password,
)
from slotline.domains.directory.entries import DirectoryEntry
from slotline.models.accounts import MAX_DISPLAY_NAME_LENGTH, UserRow

logger = logging.getLogger(__name__)

# A person has a count for their username and one for their email address.
NAMES_PER_ENTRY = 2


async def find_user_entry(
    app: AppContext, entered_name: str, account_username: str | None
) -> DirectoryEntry | None:
    """Search for `entered_name`, and then for the username of the account that it matches."""
    names = filter(None, [normalize_identifier(entered_name), account_username])
    with _log_outage():
        for name in dict.fromkeys(names):
            if entry := await find_entry(app.settings, name, app.clock()):
                return entry
    return None


async def verify_directory_user(
    app: AppContext, client_address: str, request: LoginRequest, entry: DirectoryEntry
) -> None:
    """Create or update the account of `entry`, or raise invalid_credentials."""
    is_correct = await _check_password(app, client_address, entry, request.password)
    fields = convert_entry(entry) if is_correct else None
    if fields is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    async with app.database.begin() as transaction:
        await _link_account(transaction, entry, fields)
        await copy_entry_fields(transaction, entry, fields)
        await transaction.execute(
            update(UserRow)
            .where(UserRow.directory_id == entry.id)
            .values(
                active=UserRow.active | UserRow.is_deactivated_by_directory,
                is_deactivated_by_directory=False,
                directory_checked_at=app.clock(),
            )
        )
        await clear_attempts(transaction, request.username, client_address)


def convert_entry(entry: DirectoryEntry) -> UserFields | None:
    """Return None if the entry's username or name is not valid here."""
    try:
        return UserFields(
            username=entry.username,
            display_name=" ".join(entry.display_name.split())[:MAX_DISPLAY_NAME_LENGTH],
            email=entry.email if is_email_address(entry.email) else None,
        )
    except ValidationError as error:
        logger.warning("The directory entry %r is invalid: %s", entry.dn, error)
        return None


async def copy_entry_fields(
    transaction: Transaction, entry: DirectoryEntry, fields: UserFields
) -> None:
    """Copy the name, the email address if there is one, and the username unless it is taken."""
    other_user = aliased(UserRow)
    is_taken = exists().where(filter_by_name(other_user.username, fields.username))
    await transaction.execute(
        update(UserRow)
        .where(UserRow.directory_id == entry.id)
        .values(
            username=case((is_taken, UserRow.username), else_=fields.username),
            display_name=fields.display_name,
            email=fields.email or UserRow.email,
        )
    )


async def _check_password(
    app: AppContext, client_address: str, entry: DirectoryEntry, password: str
) -> bool:
    """Count failures by `entry` too, because the directory matches many spellings of a name."""
    check = partial(verify_entry_password, app.settings, entry, password)
    try:
        with _log_outage():
            return await run_throttled_check(
                app, client_address, str(entry.id), check, limit_multiplier=NAMES_PER_ENTRY
            )
    except RateLimitError:
        # A 429 would reveal that the spellings belong to an entry.
        return False


@contextmanager
def _log_outage() -> Iterator[None]:
    try:
        yield
    except DirectoryUnavailableError as error:
        logger.warning("The directory is unavailable: %s", error.cause_text)
        raise


async def _link_account(
    transaction: Transaction, entry: DirectoryEntry, fields: UserFields
) -> None:
    """Give the entry the account that the operator prepared for it, or else a new one."""
    has_account = select(exists().where(UserRow.directory_id == entry.id))
    if await transaction.scalar(has_account):
        return
    await transaction.execute(
        update(UserRow)
        .where(
            filter_by_name(UserRow.username, fields.username),
            UserRow.is_directory_user,
            UserRow.directory_id.is_(None),
        )
        .values(directory_id=entry.id)
    )
    await transaction.execute(
        insert(UserRow)
        .values(**dict(fields), is_directory_user=True, directory_id=entry.id)
        .on_conflict_do_nothing()
    )
    if not await transaction.scalar(has_account):
        logger.warning("%r cannot sign in: another account has its username", entry.dn)
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
