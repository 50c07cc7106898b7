"""The operator's search of all reservations, private descriptions included."""

from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.local_time import build_period
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.schema_types import Id
from slotline.core.table_paging import SortKey, TablePage, TableQuery, load_table_page
from slotline.core.text_search import filter_by_search
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.selects import (
    SELECT_RESERVATIONS,
    START_ORDER,
    fetch_reservations,
)
from slotline.domains.reservations.transition_table import CANCEL_AS_OPERATOR
from slotline.domains.schedules.closures import CLOSURE_JSON
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.reservations import IS_PENDING, ReservationRow, ReservationStatus
from slotline.models.resources import ResourceRow

IS_CANCELLABLE = ReservationRow.status.in_(CANCEL_AS_OPERATOR.sources)

_SELECT_ROWS = (
    select(
        ReservationRow.id,
        ReservationRow.start_at.label("start"),
        ReservationRow.end_at.label("end"),
        ReservationRow.status,
        ReservationRow.description,
        ReservationRow.series_id,
        ReservationRow.created_at,
        IS_CANCELLABLE.label("is_cancellable"),
        CLOSURE_JSON.label("closure"),
        ResourceRow.name.label("resource_name"),
        UserRow.display_name.label("user_display_name"),
    )
    .join_from(ReservationRow, ResourceRow)
    .join(UserRow, UserRow.id == ReservationRow.user_id)
)
# For each sort by name: the name, the id of its row, and the column that refers to that id.
_NAME_SORTS = {
    "resource": (ResourceRow.name, ResourceRow.id, ReservationRow.resource_id),
    "owner": (UserRow.display_name, UserRow.id, ReservationRow.user_id),
}


class ReservationSearch(TableQuery):
    """Its conditions combine with AND. `first_day` and `last_day` replace `period`."""

    period: Literal["upcoming", "past", "all"] = "upcoming"
    first_day: date | None = None
    last_day: date | None = None
    status: ReservationStatus | None = None
    resource_id: Id | None = None
    user_id: Id | None = None
    series_id: Id | None = None


def build_search_conditions(
    search: ReservationSearch, now: datetime, time_zone: ZoneInfo
) -> list[ColumnElement[bool]]:
    """Return conditions that need no table but `reservations`."""
    conditions = [
        column == value
        for column, value in (
            (ReservationRow.resource_id, search.resource_id),
            (ReservationRow.user_id, search.user_id),
            (ReservationRow.series_id, search.series_id),
        )
        if value is not None
    ]
    if search.status:
        is_pending = search.status == "pending"
        conditions.append(IS_PENDING if is_pending else ReservationRow.status == search.status)
    if search.first_day or search.last_day:
        days = build_period(search.first_day, search.last_day, time_zone)
        conditions += [filter_ends_after(literal(days.start)), ReservationRow.start_at < days.end]
    elif search.period == "upcoming":
        conditions.append(filter_ends_after(literal(now)))
    elif search.period == "past":
        conditions += [ReservationRow.end_at <= now, ReservationRow.start_at < now]
    return conditions + [_filter_by_word(word) for word in search.search.split()]


async def search_reservations(
    connection: AsyncConnection, search: ReservationSearch, now: datetime, time_zone: ZoneInfo
) -> TablePage:
    statement = _SELECT_ROWS.where(*build_search_conditions(search, now, time_zone))
    sort_columns: dict[str, SortKey | tuple[SortKey, ...]] = {
        "start": ReservationRow.start_at,
        "requested": ReservationRow.created_at,
    }
    if (sort_name := search.sort.removeprefix("-")) in _NAME_SORTS:
        name, row_id, reference = _NAME_SORTS[sort_name]
        sort_key = order_by_name(name).label("sort_key")
        order = sort_key.desc() if search.sort.startswith("-") else sort_key
        # With names that are already sorted, PostgreSQL reads only the first names' reservations.
        names = select(row_id, sort_key).order_by(order).subquery()
        statement = statement.join(names, names.c.id == reference)
        sort_columns[sort_name] = (names.c.sort_key, ReservationRow.start_at)

    is_latest_first = search.period != "upcoming" and not search.first_day
    return await load_table_page(
        connection,
        statement,
        search,
        sort_columns=sort_columns,
        default_sort="-start" if is_latest_first else "start",
        tiebreaker=ReservationRow.id,
    )


async def list_matching_reservations(
    connection: AsyncConnection, *conditions: ColumnElement[bool], limit: int
) -> list[Reservation]:
    statement = SELECT_RESERVATIONS.where(*conditions).order_by(*START_ORDER).limit(limit)
    return fetch_reservations(await connection.execute(statement))


async def get_any_reservation(connection: AsyncConnection, reservation_id: int) -> Reservation:
    has_id = ReservationRow.id == reservation_id
    if reservations := await list_matching_reservations(connection, has_id, limit=1):
        return reservations[0]
    raise ApiError(ErrorCode.NOT_FOUND, f"Reservation {reservation_id} does not exist")


async def has_reservations(connection: AsyncConnection) -> bool:
    return await connection.scalar(select(ReservationRow.id).limit(1)) is not None


def _filter_by_word(word: str) -> ColumnElement[bool]:
    # Each name is compared once, not once for each of its reservations.
    resource_ids = select(ResourceRow.id).where(filter_by_search(word, [ResourceRow.name]))
    user_ids = select(UserRow.id).where(
        filter_by_search(word, [UserRow.display_name, UserRow.username])
    )
    return or_(
        ReservationRow.resource_id.in_(resource_ids.correlate(None)),
        ReservationRow.user_id.in_(user_ids.correlate(None)),
        filter_by_search(word, [ReservationRow.description]),
    )
