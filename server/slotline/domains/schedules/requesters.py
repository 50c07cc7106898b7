"""Loads the users for whom the booking rules are checked."""

from collections.abc import Collection, Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.schedule import BookingPolicy, Requester
from slotline.domains.context import RequestContext
from slotline.domains.schedules.access import require_administrator
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_id_parameter
from slotline.models.groups import select_group_names

_SELECT_GROUP_NAMES = select(UserRow.id, select_group_names(UserRow.id)).where(
    filter_by_id_parameter(UserRow.id, "user_ids")
)


async def resolve_requester(
    context: RequestContext, policy: BookingPolicy, owner_id: int | None
) -> Requester:
    """Return the caller, or the user for whom an administrator of the resource books."""
    if owner_id not in (None, context.user.id):
        await require_administrator(context, policy.resource_id)
    return await load_requester(context.connection, owner_id or context.user.id, [policy])


async def load_requester(
    connection: AsyncConnection, user_id: int, policies: Iterable[BookingPolicy]
) -> Requester:
    return (await load_requesters(connection, [user_id], policies))[user_id]


async def load_requesters(
    connection: AsyncConnection, user_ids: Collection[int], policies: Iterable[BookingPolicy]
) -> dict[int, Requester]:
    """Their groups are read only if one of `policies` has a rule about groups."""
    needs_groups = any(policy.has_group_rules for policy in policies)
    names = await load_group_names(connection, user_ids) if needs_groups else {}
    return {user_id: Requester(user_id, frozenset(names.get(user_id, []))) for user_id in user_ids}


async def load_group_names(
    connection: AsyncConnection, user_ids: Collection[int]
) -> dict[int, list[str]]:
    result = await connection.execute(_SELECT_GROUP_NAMES, {"user_ids": list(user_ids)})
    return dict(result.all())
