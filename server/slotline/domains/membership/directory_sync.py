"""Deactivates the users whom the directory has removed or disabled, and updates the others."""

import logging
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select, update

from slotline.domains.accounts.directory_users import convert_entry, copy_entry_fields
from slotline.domains.accounts.queries import list_users, lock_users
from slotline.domains.accounts.schemas import User, UserFields
from slotline.domains.activity.service import record_activity
from slotline.domains.context import AppContext, OperatorContext
from slotline.domains.directory.client import DirectoryUnavailableError, has_entries, list_entries
from slotline.domains.directory.entries import DirectoryEntry
from slotline.domains.membership.deactivation import deactivate_users
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids

logger = logging.getLogger(__name__)

_IS_LINKED = UserRow.active & UserRow.directory_id.is_not(None)


async def sync_directory(app: AppContext) -> None:
    if not app.settings.directory_enabled:
        return
    async with app.database.connect() as connection:
        result = await connection.execute(
            select(UserRow.directory_id, UserRow.id).where(_IS_LINKED)
        )
    user_id_by_entry_id = {row.directory_id: row.id for row in result}
    try:
        entries = await _load_entries(app, list(user_id_by_entry_id))
    except DirectoryUnavailableError as error:
        logger.warning("The directory was not synchronised: %s", error.cause_text)
        return
    enabled = {user_id_by_entry_id[entry.id]: entry for entry in entries if not entry.is_disabled}
    await _deactivate_removed_users(app, set(user_id_by_entry_id.values()) - enabled.keys())
    await _update_enabled_users(app, enabled)


async def _load_entries(app: AppContext, entry_ids: list[UUID]) -> list[DirectoryEntry]:
    entries = await list_entries(app.settings, entry_ids, app.clock())
    # A directory without anybody in it is misconfigured, or its service account lost its rights.
    if not entries and not await has_entries(app.settings, app.clock()):
        raise DirectoryUnavailableError("no entry matches the user filter")
    return entries


async def _deactivate_removed_users(app: AppContext, user_ids: Collection[int]) -> None:
    async with app.database.begin() as transaction:
        context = OperatorContext(transaction, app.clock(), app.settings)
        # The operator may have changed an account while the directory was read.
        users = await list_users(transaction, filter_by_ids(UserRow.id, user_ids), _IS_LINKED)
        await deactivate_users(context, [user.id for user in users], by_directory=True)
        for user in users:
            details = {"is_directory_user": True}
            await record_activity(
                context, "user.deactivate", user.username, subject_id=user.id, details=details
            )


async def _update_enabled_users(
    app: AppContext, entry_by_user_id: Mapping[int, DirectoryEntry]
) -> None:
    is_enabled = filter_by_ids(UserRow.id, entry_by_user_id.keys())
    async with app.database.begin() as transaction:
        users = await list_users(transaction, is_enabled)
        await lock_users(transaction, entry_by_user_id.keys())
        await transaction.execute(
            update(UserRow).where(is_enabled).values(directory_checked_at=app.clock())
        )
    for user in users:
        entry = entry_by_user_id[user.id]
        fields = convert_entry(entry)
        if fields is not None and _has_changes(user, fields):
            async with app.database.begin() as transaction:
                await copy_entry_fields(transaction, entry, fields)


def _has_changes(user: User, fields: UserFields) -> bool:
    return (
        fields.username != user.username
        or fields.display_name != user.display_name
        or fields.email not in (None, user.email)
    )
