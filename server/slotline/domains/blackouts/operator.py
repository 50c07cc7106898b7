"""How the operator adds, lists and removes blackouts."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.blackouts.schemas import BlackoutCreate
from slotline.domains.blackouts.service import validate_blackout
from slotline.domains.schedules.policies import lock_resources
from slotline.models.blackouts import BlackoutRow
from slotline.models.resources import ResourceRow


class ListedBlackout(NamedTuple):
    id: int
    resource_name: str
    start: datetime
    end: datetime
    reason: str


async def add_blackouts(
    connection: Transaction,
    resource_ids: Collection[int],
    fields: BlackoutCreate,
    now: datetime,
) -> None:
    validate_blackout(fields, now)
    # With the lock, a concurrent request is either refused or visible to the caller's listing.
    await lock_resources(connection, resource_ids)
    columns = {"start_at": fields.start, "end_at": fields.end, "reason": fields.reason}
    rows = [columns | {"resource_id": resource_id} for resource_id in sorted(resource_ids)]
    if rows:
        await connection.execute(insert(BlackoutRow).values(created_at=now), rows)


async def list_blackouts(connection: AsyncConnection, now: datetime) -> list[ListedBlackout]:
    """Return the current and future blackouts of every resource."""
    statement = (
        select(
            BlackoutRow.id,
            ResourceRow.name,
            BlackoutRow.start_at,
            BlackoutRow.end_at,
            BlackoutRow.reason,
        )
        .join_from(BlackoutRow, ResourceRow)
        .where(BlackoutRow.end_at > now)
        .order_by(BlackoutRow.start_at, BlackoutRow.id)
    )
    return [ListedBlackout(*row) for row in await connection.execute(statement)]


async def remove_blackouts(connection: Transaction, blackout_ids: Collection[int]) -> None:
    statement = delete(BlackoutRow).where(BlackoutRow.id.in_(blackout_ids))
    removed_ids = await connection.scalars(statement.returning(BlackoutRow.id))
    if unknown_ids := set(blackout_ids).difference(removed_ids):
        raise ApiError(ErrorCode.NOT_FOUND, f"No blackout has the id {min(unknown_ids)}")
