"""Replaces a password or the sign-in method, and signs a user out."""

from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import update

from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.passwords import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    generate_one_time_password,
    hash_password,
)
from slotline.domains.accounts.queries import get_user, list_users
from slotline.domains.accounts.revocation import revoke_access, revoke_password_links
from slotline.domains.accounts.schemas import User
from slotline.domains.accounts.throttle import clear_attempts
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids


class Credential(NamedTuple):
    password_hash: str
    # Set when the password was generated; the user must replace it at the first sign-in.
    one_time_password: str | None = None

    def build_columns(self) -> dict[str, Any]:
        return {
            "password_hash": self.password_hash,
            "must_change_password": self.one_time_password is not None,
        }


async def create_credential(password: str | None) -> Credential:
    """Hash `password`, or generate a one-time password if it is None."""
    if password is None:
        one_time_password, password_hash = generate_one_time_password()
        return Credential(password_hash, one_time_password)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        is_short = len(password) < MIN_PASSWORD_LENGTH
        raise InvalidFieldError(
            "password",
            FieldErrorCode.TOO_SHORT if is_short else FieldErrorCode.TOO_LONG,
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
            {"minLength": MIN_PASSWORD_LENGTH, "maxLength": MAX_PASSWORD_LENGTH},
        )
    return Credential(await hash_password(password))


async def set_password(context: OperatorContext, user_id: int, credential: Credential) -> None:
    user = await get_user(context.connection, user_id)
    require_local_account(user)
    await store_credential(context.connection, user_id, credential, context.now)
    await record_activity(context, "user.set_password", user.username, subject_id=user_id)


async def set_sign_in_method(
    context: OperatorContext, user_ids: Collection[int], *, is_directory_user: bool
) -> None:
    """Hand accounts to the directory's entries of the same usernames, or make them local again.

    Each is signed out and has no local password, except a local account that stays local.
    """
    users = [
        user
        for user in await list_users(context.connection, filter_by_ids(UserRow.id, user_ids))
        if user.is_directory_user or is_directory_user
    ]
    changed_ids = [user.id for user in users]
    await revoke_access(context.connection, changed_ids, context.now)
    await revoke_password_links(context.connection, changed_ids)
    await context.connection.execute(
        update(UserRow)
        .where(filter_by_ids(UserRow.id, changed_ids))
        .values(
            is_directory_user=is_directory_user,
            directory_id=None,
            password_hash=None,
            must_change_password=False,
        )
    )
    for user in users:
        details = {"is_directory_user": {"from": user.is_directory_user, "to": is_directory_user}}
        await record_activity(
            context, "user.update", user.username, subject_id=user.id, details=details
        )


async def sign_out_user(context: OperatorContext, user_id: int) -> int:
    """End the user's sessions and calendar feed, and return the count of sessions."""
    user = await get_user(context.connection, user_id)
    session_count = await revoke_access(context.connection, [user_id], context.now)
    await record_activity(context, "user.revoke_sessions", user.username, subject_id=user_id)
    return session_count


async def store_credential(
    transaction: Transaction,
    user_id: int,
    credential: Credential,
    now: datetime,
    *,
    except_session_id: UUID | None = None,
) -> None:
    """Replace the password, revoke whatever the old one gave access to, and reset the throttle."""
    result = await transaction.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(**credential.build_columns(), password_changed_at=now)
        .returning(UserRow.username, UserRow.email)
    )
    await revoke_access(transaction, [user_id], now, except_session_id=except_session_id)
    await revoke_password_links(transaction, [user_id])
    for name in filter(None, result.one()):
        await clear_attempts(transaction, name)


def require_local_account(user: User) -> None:
    if user.is_directory_user:
        raise InvalidFieldError(
            "userId",
            FieldErrorCode.DIRECTORY_USER,
            f"The password of {user.username!r} is kept in the directory",
            {"username": user.username},
        )
