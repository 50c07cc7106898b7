"""The state of the organisation, and what in it needs the operator."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.reservations import IS_APPROVED, IS_PENDING, ReservationRow
from slotline.models.resources import ResourceAdminRow, ResourceRow

LONG_WAIT_HOURS = 48


class ResourceRequests(NamedTuple):
    resource_id: int
    resource_name: str
    request_count: int


class OrganisationSummary(NamedTuple):
    resource_count: int
    resources_in_use_count: int
    user_count: int
    pending_count: int
    oldest_request_at: datetime | None
    has_reservations: bool


def _count_rows(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


_NOW = bindparam("now", type_=ReservationRow.start_at.type)
_HAS_ADMINISTRATOR = exists().where(
    ResourceAdminRow.resource_id == ResourceRow.id,
    ResourceAdminRow.user_id == UserRow.id,
    UserRow.role == "admin",
    UserRow.active,
)
_IS_REQUEST_OF_RESOURCE = IS_PENDING & (ReservationRow.resource_id == ResourceRow.id)
_SELECT_UNADMINISTERED = (
    select(ResourceRow.id, ResourceRow.name, _count_rows(_IS_REQUEST_OF_RESOURCE))
    .where(
        ResourceRow.active,
        ~_HAS_ADMINISTRATOR,
        (ResourceRow.approval == "manual") | exists().where(_IS_REQUEST_OF_RESOURCE),
    )
    .order_by(order_by_name(ResourceRow.name))
)
_SELECT_OVERDUE = (
    select(ResourceRow.id, ResourceRow.name, func.count())
    .join(ReservationRow)
    .where(IS_PENDING, ResourceRow.active, ReservationRow.created_at < bindparam("created_before"))
    .group_by(ResourceRow.id)
    .order_by(order_by_name(ResourceRow.name))
)
_REQUESTS = (
    select(func.count().label("total"), func.min(ReservationRow.created_at).label("oldest"))
    .where(_IS_REQUEST_OF_RESOURCE, ResourceRow.active)
    .subquery()
)
_SELECT_SUMMARY = select(
    _count_rows(ResourceRow.active.is_(True)),
    _count_rows(
        IS_APPROVED,
        filter_ends_after(_NOW),
        ReservationRow.start_at <= _NOW,
        ReservationRow.resource_id == ResourceRow.id,
        ResourceRow.active.is_(True),
    ),
    _count_rows(UserRow.active.is_(True)),
    _REQUESTS.c.total,
    _REQUESTS.c.oldest,
    select(ReservationRow.id).exists(),
)


async def load_organisation_summary(
    connection: AsyncConnection, now: datetime
) -> OrganisationSummary:
    return OrganisationSummary(*(await connection.execute(_SELECT_SUMMARY, {"now": now})).one())


async def list_unadministered_resources(connection: AsyncConnection) -> list[ResourceRequests]:
    """Return the resources whose requests need a review that nobody can give."""
    return [ResourceRequests(*row) for row in await connection.execute(_SELECT_UNADMINISTERED)]


async def list_overdue_requests(
    connection: AsyncConnection, now: datetime
) -> list[ResourceRequests]:
    """Count, by resource, the requests that have waited more than LONG_WAIT_HOURS."""
    parameters = {"created_before": now - timedelta(hours=LONG_WAIT_HOURS)}
    return [ResourceRequests(*row) for row in await connection.execute(_SELECT_OVERDUE, parameters)]
