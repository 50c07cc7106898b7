"""Finds and locks users."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.operator_lookup import filter_by_name
from slotline.domains.accounts.fields import normalize_identifier
from slotline.domains.accounts.schemas import User
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.filters import filter_by_ids

SELECT_USERS = select(*(UserRow.__table__.c[name] for name in User.model_fields))


async def list_users(connection: AsyncConnection, *conditions: ColumnElement[bool]) -> list[User]:
    statement = SELECT_USERS.where(*conditions).order_by(order_by_name(UserRow.username))
    return [User.model_validate(row) for row in fetch_dicts(await connection.execute(statement))]


async def get_user(connection: AsyncConnection, user_id: int) -> User:
    users = await list_users(connection, UserRow.id == user_id)
    if not users:
        raise ApiError(ErrorCode.NOT_FOUND, f"No user has the id {user_id}")
    return users[0]


async def find_user(connection: AsyncConnection, username: str) -> User | None:
    user_id = _select_id_by_username(username)
    users = await list_users(connection, UserRow.id == user_id)
    return users[0] if users else None


async def get_user_by_username(connection: AsyncConnection, username: str) -> User:
    user = await find_user(connection, username)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No user has the username {username!r}")
    return user


def filter_by_username_or_email(text: str) -> ColumnElement[bool]:
    """Match the user with this username, or else the only active one with this address."""
    id_by_email = (
        select(func.min(UserRow.id))
        .where(func.lower(UserRow.email) == func.lower(normalize_identifier(text)), UserRow.active)
        .having(func.count() == 1)
        .correlate(None)
        .scalar_subquery()
    )
    return UserRow.id == func.coalesce(_select_id_by_username(text), id_by_email)


async def lock_users(transaction: Transaction, user_ids: Collection[int]) -> None:
    """Lock the rows by id, the order in which every write locks users."""
    await transaction.execute(
        select(UserRow.id)
        .where(filter_by_ids(UserRow.id, user_ids))
        .order_by(UserRow.id)
        .with_for_update(key_share=True)
    )


def _select_id_by_username(username: str) -> ScalarSelect[int]:
    # The exact spelling comes first, because a stored username can hold invisible characters.
    is_exact = filter_by_name(UserRow.username, username)
    return (
        select(UserRow.id)
        .where(is_exact | filter_by_name(UserRow.username, normalize_identifier(username)))
        .order_by(is_exact.desc())
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
