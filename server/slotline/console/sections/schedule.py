from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Response

from slotline.console.dependencies import Page, PageRequest
from slotline.console.lane_layout import ScheduleLayout, lay_out_lanes
from slotline.core.schema_types import Day, Id
from slotline.core.table_paging import TableQuery
from slotline.domains.resources.lanes import load_lanes, search_active_resources
from slotline.domains.resources.records import get_resource_record

router = APIRouter(prefix="/schedule")


class ScheduleQuery(TableQuery):
    day: Day | None = None


async def load_layout(page: PageRequest, resource_days: list[tuple[int, date]]) -> ScheduleLayout:
    time_zone = page.organisation.time_zone
    lanes = await load_lanes(page.connection, resource_days, time_zone, page.now)
    return lay_out_lanes(lanes, time_zone, page.now)


@router.get("")
async def show_day_schedule(page: Page, query: Annotated[ScheduleQuery, Query()]) -> Response:
    day = query.day or page.today
    resources = await search_active_resources(page.connection, query)
    return page.render(
        "schedule/day.html",
        query=query,
        day=day,
        step=timedelta(days=1),
        resources=resources,
        layout=await load_layout(page, [(resource.id, day) for resource in resources.rows]),
    )


@router.get("/{resource_id}")
async def show_week_schedule(page: Page, resource_id: Id, day: Day | None = None) -> Response:
    resource = await get_resource_record(page.connection, resource_id)
    day = day or page.today
    days = [day + timedelta(days=weekday - day.weekday()) for weekday in range(7)]
    return page.render(
        "schedule/week.html",
        resource=resource,
        day=day,
        days=days,
        step=timedelta(weeks=1),
        layout=await load_layout(page, [(resource_id, weekday) for weekday in days]),
    )
