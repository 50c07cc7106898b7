"""What the operator does to accounts."""

import re
from typing import Annotated, Any, NamedTuple

from pydantic import AfterValidator, BeforeValidator
from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.operator_fields import SINGLE_LINE
from slotline.core.operator_lookup import filter_by_name
from slotline.core.schema_types import ApiModel, constrain_text
from slotline.domains.accounts.passwords import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    generate_one_time_password,
    hash_password,
)
from slotline.domains.accounts.sessions import revoke_user_sessions
from slotline.domains.accounts.throttle import clear_attempts
from slotline.models.accounts import (
    MAX_DISPLAY_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_USERNAME_LENGTH,
    Role,
    UserRow,
)

# These separate the usernames in a spreadsheet's `admins` cell.
USERNAME_SEPARATORS = ",;"

_EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)*")


def _refuse_separators(username: str) -> str:
    if any(separator in username for separator in USERNAME_SEPARATORS):
        raise ValueError("must not contain a comma or a semicolon")
    return username


def _validate_email(address: str) -> str | None:
    # Only the shape is checked: an internal mail server may use a domain such as .local.
    if address and not _EMAIL_PATTERN.fullmatch(address):
        raise ValueError("must be one email address, such as ana@example.org")
    return address or None


class UserFields(ApiModel):
    username: Annotated[
        str,
        constrain_text(min_length=1, max_length=MAX_USERNAME_LENGTH),
        SINGLE_LINE,
        AfterValidator(_refuse_separators),
    ]
    display_name: Annotated[
        str, constrain_text(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE
    ]
    role: Annotated[Role, BeforeValidator(str.lower)] = "member"
    email: (
        Annotated[str, constrain_text(max_length=MAX_EMAIL_LENGTH), AfterValidator(_validate_email)]
        | None
    ) = None
    active: bool = True


class Credential(NamedTuple):
    password_hash: str
    one_time_password: str | None
    """Set when the password was generated; the user must replace it at the first sign-in."""

    def build_columns(self) -> dict[str, Any]:
        return {
            "password_hash": self.password_hash,
            "must_change_password": self.one_time_password is not None,
        }


_SELECT_USERS = select(
    UserRow.id, UserRow.username, UserRow.display_name, UserRow.role, UserRow.email, UserRow.active
).order_by(func.lower(UserRow.username))


async def create_credential(password: str | None) -> Credential:
    """Hash `password`, or generate a one-time password if it is None."""
    if password is None:
        one_time_password, password_hash = generate_one_time_password()
        return Credential(password_hash, one_time_password)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
        )
    return Credential(await hash_password(password), None)


async def list_users(connection: AsyncConnection) -> list[dict[str, Any]]:
    """Return each user's id and UserFields, by username."""
    return fetch_dicts(await connection.execute(_SELECT_USERS))


async def find_user(connection: AsyncConnection, username: str) -> dict[str, Any] | None:
    has_username = filter_by_name(UserRow.username, username)
    users = fetch_dicts(await connection.execute(_SELECT_USERS.where(has_username)))
    return users[0] if users else None


async def get_user(connection: AsyncConnection, username: str) -> dict[str, Any]:
    user = await find_user(connection, username)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No user has the username {username!r}")
    return user


async def create_user(connection: Transaction, fields: UserFields, credential: Credential) -> None:
    await _require_unused_username(connection, fields.username)
    await insert_users(connection, [(fields, credential)])


async def insert_users(connection: Transaction, users: list[tuple[UserFields, Credential]]) -> None:
    rows = [dict(fields) | credential.build_columns() for fields, credential in users]
    if rows:
        await connection.execute(insert(UserRow), rows)


async def update_user(connection: Transaction, username: str, changes: dict[str, Any]) -> None:
    user = await get_user(connection, username)
    fields = UserFields.model_validate(user | changes)
    await _require_unused_username(connection, fields.username, except_user_id=user["id"])
    await save_user_columns(
        connection, user["id"], {name: getattr(fields, name) for name in changes}
    )


async def set_password(connection: Transaction, username: str, credential: Credential) -> None:
    """Replace the password, end the sessions that the old one opened, and reset the throttle."""
    user = await get_user(connection, username)
    await save_user_columns(connection, user["id"], credential.build_columns())
    await revoke_user_sessions(connection, user["id"])
    await clear_attempts(connection, user["username"])


async def save_user_columns(connection: Transaction, user_id: int, columns: dict[str, Any]) -> None:
    await connection.execute(update(UserRow).where(UserRow.id == user_id).values(columns))


async def _require_unused_username(
    connection: AsyncConnection, username: str, except_user_id: int | None = None
) -> None:
    user = await find_user(connection, username)
    if user and user["id"] != except_user_id:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"The user {user['username']!r} already exists")
