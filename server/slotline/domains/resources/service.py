from typing import Any

from sqlalchemy import JSON, BigInteger, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from slotline.booking.intervals import Interval
from slotline.booking.local_time import format_minute
from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.core.operator_lookup import filter_by_name
from slotline.core.sql_literals import build_json_object
from slotline.domains.availability.search import search_free_resources
from slotline.domains.context import RequestContext
from slotline.domains.resources.schemas import Resource, ResourceQuery
from slotline.domains.schedules.policies import OPENING_PERIODS
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.resource_groups import (
    ALLOWED_GROUPS,
    AUTOMATIC_GROUPS,
    filter_allowed,
    filter_automatic,
)
from slotline.models.resources import FavoriteRow, ResourceAdminRow, ResourceRow

_ADMINISTRATOR_JSON = build_json_object(id=UserRow.id, display_name=UserRow.display_name)
ADMINISTRATORS = (
    select(
        func.json_agg(
            aggregate_order_by(_ADMINISTRATOR_JSON, order_by_name(UserRow.display_name)), type_=JSON
        )
    )
    .join_from(ResourceAdminRow, UserRow)
    .where(ResourceAdminRow.resource_id == ResourceRow.id, UserRow.active, UserRow.role == "admin")
    .label("administrators")
)
_CALLER_ID = bindparam("caller_id", type_=BigInteger)
_FAVORITE_IDS = select(FavoriteRow.resource_id).where(FavoriteRow.user_id == _CALLER_ID)
_SELECT_RESOURCES = (
    select(
        *ResourceRow.__table__.columns,
        ADMINISTRATORS,
        OPENING_PERIODS,
        ALLOWED_GROUPS,
        AUTOMATIC_GROUPS,
        filter_allowed(_CALLER_ID).label("can_reserve"),
        filter_automatic(_CALLER_ID).label("is_instant"),
        ResourceRow.id.in_(_FAVORITE_IDS).label("is_favorite"),
    )
    .where(ResourceRow.active)
    .order_by(order_by_name(ResourceRow.name))
)
_SELECT_RESOURCE = _SELECT_RESOURCES.where(ResourceRow.id == bindparam("resource_id"))


async def list_resources(context: RequestContext, query: ResourceQuery) -> list[Resource]:
    interval = _get_search_interval(query)
    statement = _SELECT_RESOURCES
    if query.location:
        statement = statement.where(filter_by_name(ResourceRow.location, query.location))
    if query.min_capacity:
        statement = statement.where(ResourceRow.capacity >= query.min_capacity)
    rows = fetch_dicts(await context.connection.execute(statement, {"caller_id": context.user.id}))
    if interval is None:
        return [_build_resource(row) for row in rows]
    overlap_counts = await search_free_resources(context, interval)
    return [
        _build_resource(row, overlap_counts[row["id"]])
        for row in rows
        if row["id"] in overlap_counts
    ]


async def get_resource(context: RequestContext, resource_id: int) -> Resource:
    parameters = {"resource_id": resource_id, "caller_id": context.user.id}
    rows = fetch_dicts(await context.connection.execute(_SELECT_RESOURCE, parameters))
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    return _build_resource(rows[0])


def _get_search_interval(query: ResourceQuery) -> Interval | None:
    if query.available_from and query.available_to:
        return Interval(query.available_from, query.available_to)
    if query.available_from or query.available_to:
        raise InvalidFieldError(
            "availableTo" if query.available_from else "availableFrom",
            FieldErrorCode.REQUIRED,
            "availableFrom and availableTo must be given together",
        )
    return None


def _build_resource(row: dict[str, Any], pending_overlap_count: int | None = None) -> Resource:
    opening_hours = [
        {"weekday": weekday, "opens_at": format_minute(opens), "closes_at": format_minute(closes)}
        for weekday, opens, closes in row["opening_periods"]
    ]
    return Resource.model_validate(
        {
            **row,
            "administrators": row["administrators"] or [],
            "rules": {
                **row,
                "opening_hours": opening_hours,
                # Automatic approval implies release, so that a mistyped booking is not final.
                "allow_release": row["allow_release"] or row["is_instant"],
            },
            "pending_overlap_count": pending_overlap_count,
        }
    )
