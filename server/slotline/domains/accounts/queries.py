"""Finds and locks users."""

from collections.abc import Callable, Collection, Iterable, Sequence

from sqlalchemy import ARRAY, ColumnElement, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.operator_fields import normalize_name
from slotline.domains.accounts.fields import normalize_identifier
from slotline.domains.accounts.schemas import User
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.filters import filter_by_ids

SELECT_USERS = select(*(UserRow.__table__.c[name] for name in User.model_fields))

# The exact spelling comes first, because a stored username can hold invisible characters.
_SPELLING_FUNCTIONS: list[Callable[[str], str]] = [str, normalize_name, normalize_identifier]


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
        raise _build_unknown_user_error(username)
    return user


async def get_user_ids(connection: AsyncConnection, usernames: Sequence[str]) -> list[int]:
    """Like get_user_by_username, in one statement for all of `usernames`."""
    arrays = (
        literal(list(map(normalize, usernames)), ARRAY(Text)) for normalize in _SPELLING_FUNCTIONS
    )
    spellings = func.unnest(*arrays).table_valued("exact", "name", "identifier").render_derived()
    result = await connection.execute(
        select(spellings.c.exact, _select_id_by_spellings(spellings.c))
    )
    id_by_username = dict(result.all())
    for username in usernames:
        if id_by_username[username] is None:
            raise _build_unknown_user_error(username)
    return [id_by_username[username] for username in usernames]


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


def _select_id_by_username(username: str) -> ColumnElement[int]:
    return _select_id_by_spellings(normalize(username) for normalize in _SPELLING_FUNCTIONS)


def _select_id_by_spellings(spellings: Iterable[str | ColumnElement[str]]) -> ColumnElement[int]:
    """Return the id of the user whom the first of `spellings` matches, or else the next."""
    user = aliased(UserRow)
    lookups = (
        select(user.id).where(func.lower(user.username) == func.lower(spelling))
        for spelling in spellings
    )
    return func.coalesce(*(lookup.correlate_except(user).scalar_subquery() for lookup in lookups))


def _build_unknown_user_error(username: str) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"No user has the username {username!r}")
