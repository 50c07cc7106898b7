"""Resolves the usernames that a command was given."""

from collections.abc import Sequence

from slotline.domains.accounts.queries import get_user_by_username, get_user_ids
from slotline.domains.context import OperatorContext


async def resolve_user_id(context: OperatorContext, username: str) -> int:
    return (await get_user_by_username(context.connection, username)).id


async def resolve_user_ids(context: OperatorContext, usernames: Sequence[str]) -> list[int]:
    return await get_user_ids(context.connection, usernames)
