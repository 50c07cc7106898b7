"""Resolves the usernames that a command was given."""

from collections.abc import Iterable

from slotline.domains.accounts.queries import get_user_by_username
from slotline.domains.context import OperatorContext


async def resolve_user_id(context: OperatorContext, username: str) -> int:
    return (await get_user_by_username(context.connection, username)).id


async def resolve_user_ids(context: OperatorContext, usernames: Iterable[str]) -> list[int]:
    return [await resolve_user_id(context, username) for username in usernames]
