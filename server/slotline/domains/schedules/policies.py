"""Loads booking policies, and takes the resource lock that starts every booking write."""

from collections.abc import Collection, Mapping
from typing import Any

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.local_time import OpeningPeriod
from slotline.booking.organisation import OrganisationSettings
from slotline.booking.schedule import BookingPolicy
from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.organisation.service import (
    SETTINGS_JSON,
    load_organisation_settings,
    parse_organisation_settings,
)
from slotline.models.filters import filter_by_id_parameter
from slotline.models.resource_groups import ALLOWED_GROUPS, AUTOMATIC_GROUPS
from slotline.models.resources import OpeningPeriodRow, ResourceRow

_PERIOD_COLUMNS = (
    OpeningPeriodRow.weekday,
    OpeningPeriodRow.opens_minute,
    OpeningPeriodRow.closes_minute,
)
# A resource's periods, as a list of [weekday, opens_minute, closes_minute].
OPENING_PERIODS = func.array(
    select(array(_PERIOD_COLUMNS))
    .where(OpeningPeriodRow.resource_id == ResourceRow.id)
    .order_by(*_PERIOD_COLUMNS)
    .scalar_subquery()
).label("opening_periods")

_SELECT_POLICIES = select(
    ResourceRow.id.label("resource_id"),
    ResourceRow.name.label("resource_name"),
    ResourceRow.active,
    ResourceRow.max_booking_minutes,
    ResourceRow.buffer_minutes,
    ResourceRow.max_advance_days,
    ResourceRow.weekly_quota_minutes,
    OPENING_PERIODS,
    (ResourceRow.approval == "automatic").label("is_automatic"),
    ResourceRow.allow_release,
    ResourceRow.check_in_minutes,
    ALLOWED_GROUPS,
    AUTOMATIC_GROUPS,
).order_by(ResourceRow.id)
_SELECT_ACTIVE_POLICIES = _SELECT_POLICIES.where(ResourceRow.active)
_SELECT_POLICIES_BY_ID = _SELECT_POLICIES.where(
    filter_by_id_parameter(ResourceRow.id, "resource_ids")
)
_SETTINGS = SETTINGS_JSON.label("settings")
_SELECT_POLICY = _SELECT_POLICIES.add_columns(_SETTINGS).where(
    ResourceRow.id == bindparam("resource_id")
)
# FOR NO KEY UPDATE: a plain FOR UPDATE would deadlock with foreign key checks.
_LOCK_POLICY = _SELECT_POLICY.with_for_update(key_share=True, of=ResourceRow)
_LOCK_POLICIES = _SELECT_POLICIES_BY_ID.add_columns(_SETTINGS).with_for_update(
    key_share=True, of=ResourceRow
)


async def lock_policy(connection: Transaction, resource_id: int) -> BookingPolicy:
    """Lock the resource until the transaction ends, and return its policy.

    Writes lock the resource, then its reservations, then the users to notify. A schedule
    loaded after this call cannot change before the commit.
    """
    result = await connection.execute(_LOCK_POLICY, {"resource_id": resource_id})
    return _build_single_policy(fetch_dicts(result))


async def lock_policies(
    connection: Transaction, resource_ids: Collection[int]
) -> dict[int, BookingPolicy]:
    """Like lock_policy for several resources, which are locked in id order."""
    result = await connection.execute(_LOCK_POLICIES, {"resource_ids": list(resource_ids)})
    return {row["resource_id"]: _build_single_policy([row]) for row in fetch_dicts(result)}


async def lock_resources(
    connection: Transaction, resource_ids: Collection[int] | Select[int]
) -> None:
    """Take the lock of lock_policy on several resources, in id order."""
    await connection.execute(
        select(ResourceRow.id)
        .where(ResourceRow.id.in_(resource_ids))
        .order_by(ResourceRow.id)
        .with_for_update(key_share=True, of=ResourceRow)
    )


async def load_policy(connection: AsyncConnection, resource_id: int) -> BookingPolicy:
    result = await connection.execute(_SELECT_POLICY, {"resource_id": resource_id})
    return _build_single_policy(fetch_dicts(result))


async def load_active_policy(connection: AsyncConnection, resource_id: int) -> BookingPolicy:
    """Like load_policy, for reads, to which an inactive resource is hidden."""
    policy = await load_policy(connection, resource_id)
    if not policy.active:
        raise ApiError(ErrorCode.NOT_FOUND)
    return policy


async def load_policies(
    connection: AsyncConnection, resource_ids: Collection[int] | None = None
) -> list[BookingPolicy]:
    """Return the policies of `resource_ids`, by default of all active resources."""
    organisation = await load_organisation_settings(connection)
    if resource_ids is None:
        result = await connection.execute(_SELECT_ACTIVE_POLICIES)
    else:
        parameters = {"resource_ids": list(resource_ids)}
        result = await connection.execute(_SELECT_POLICIES_BY_ID, parameters)
    return [_build_policy(row, organisation) for row in fetch_dicts(result)]


def require_active(policy: BookingPolicy) -> None:
    if not policy.active:
        raise ApiError(ErrorCode.RESOURCE_INACTIVE)


def _build_single_policy(rows: list[dict[str, Any]]) -> BookingPolicy:
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    [row] = rows
    organisation = parse_organisation_settings(row.pop("settings"))
    return _build_policy(row, organisation)


def _build_policy(row: Mapping[str, Any], organisation: OrganisationSettings) -> BookingPolicy:
    periods = tuple(map(OpeningPeriod._make, row["opening_periods"]))
    return BookingPolicy(**{**row, "opening_periods": periods}, organisation=organisation)
