"""How the operator adds, lists and removes blackouts."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.tz import datetime_ambiguous, datetime_exists
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME, MIN_TIME
from slotline.domains.activity.schemas import ActivityAction
from slotline.domains.activity.service import record_activity
from slotline.domains.blackouts.changes import create_blackouts, delete_blackouts, validate_times
from slotline.domains.blackouts.schemas import Blackout, BlackoutCreate, BlackoutFields
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.resources.closures import AffectedReservation, list_affected_reservations
from slotline.models.blackouts import BlackoutRow
from slotline.models.resources import ResourceRow


class ListedBlackout(NamedTuple):
    id: int
    resource_name: str
    start: datetime
    end: datetime
    reason: str


async def add_blackouts(
    context: OperatorContext, resource_ids: Collection[int], fields: BlackoutFields
) -> list[AffectedReservation]:
    names = await _load_resource_names(context.connection, resource_ids)
    request = await resolve_blackout_times(context.connection, fields)
    created = await create_blackouts(context, resource_ids, request)
    await _record_blackouts(context, "blackout.create", created.blackouts, names)
    return created.affected


async def preview_blackouts(
    connection: AsyncConnection,
    resource_ids: Collection[int],
    request: BlackoutCreate,
    now: datetime,
) -> list[AffectedReservation]:
    """Return the reservations that add_blackouts would affect."""
    validate_times(request, now)
    return await list_affected_reservations(connection, resource_ids, request.interval, now)


async def resolve_blackout_times(
    connection: AsyncConnection, fields: BlackoutFields
) -> BlackoutCreate:
    time_zone = (await load_organisation_settings(connection)).time_zone
    return BlackoutCreate(
        start=_apply_time_zone("start", fields.start, time_zone),
        end=_apply_time_zone("end", fields.end, time_zone),
        reason=fields.reason,
    )


async def list_blackouts(
    connection: AsyncConnection, now: datetime, resource_id: int | None = None
) -> list[ListedBlackout]:
    """Return the current and future blackouts of `resource_id`, by default of every resource."""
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
    if resource_id is not None:
        statement = statement.where(BlackoutRow.resource_id == resource_id)
    return [ListedBlackout(*row) for row in await connection.execute(statement)]


async def list_matching_blackout_ids(connection: AsyncConnection, blackout: Blackout) -> list[int]:
    """Return the blackouts of all resources with the times and the reason of `blackout`."""
    statement = select(BlackoutRow.id).filter_by(
        start_at=blackout.start, end_at=blackout.end, reason=blackout.reason
    )
    return list(await connection.scalars(statement))


async def remove_blackouts(context: OperatorContext, blackout_ids: Collection[int]) -> None:
    deleted = await delete_blackouts(context, blackout_ids)
    names = await _load_resource_names(context.connection, {item.resource_id for item in deleted})
    await _record_blackouts(context, "blackout.delete", deleted, names)


async def _load_resource_names(
    connection: AsyncConnection, resource_ids: Collection[int]
) -> dict[int, str]:
    statement = select(ResourceRow.id, ResourceRow.name).where(ResourceRow.id.in_(resource_ids))
    names = {row.id: row.name for row in await connection.execute(statement)}
    if unknown_ids := set(resource_ids).difference(names):
        raise ApiError(ErrorCode.NOT_FOUND, f"No resource has the id {min(unknown_ids)}")
    return names


async def _record_blackouts(
    context: OperatorContext,
    action: ActivityAction,
    blackouts: list[Blackout],
    resource_names: dict[int, str],
) -> None:
    for blackout in blackouts:
        await record_activity(
            context,
            action,
            resource_names[blackout.resource_id],
            subject_id=blackout.resource_id,
            details=blackout.model_dump(include={"start", "end", "reason"}),
        )


def _apply_time_zone(field: str, moment: datetime, time_zone: ZoneInfo) -> datetime:
    if moment.tzinfo:
        return moment
    first_year, last_year = MIN_TIME.year, MAX_TIME.year - 1
    if not first_year <= moment.year <= last_year:
        message = f"The year must be from {first_year} to {last_year}."
        params = {"minimum": first_year, "maximum": last_year}
        raise InvalidFieldError(field, FieldErrorCode.OUT_OF_RANGE, message, params)
    if not datetime_exists(moment, time_zone):
        message = f"{moment:%Y-%m-%d %H:%M} does not exist in {time_zone}."
        raise InvalidFieldError(field, FieldErrorCode.NONEXISTENT_LOCAL_TIME, message)
    if datetime_ambiguous(moment, time_zone):
        message = f"{moment:%Y-%m-%d %H:%M} occurs twice in {time_zone}; add its UTC offset."
        raise InvalidFieldError(field, FieldErrorCode.AMBIGUOUS_LOCAL_TIME, message)
    return moment.replace(tzinfo=time_zone)
