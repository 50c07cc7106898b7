from datetime import timedelta

from fastapi import APIRouter, Response

from slotline.booking.local_time import build_period
from slotline.console.dependencies import Page
from slotline.console.sections.schedule import load_layout
from slotline.console.sections.settings import list_time_zone_names
from slotline.domains.checks.attention import (
    LONG_WAIT_HOURS,
    list_overdue_requests,
    list_unadministered_resources,
    load_organisation_summary,
)
from slotline.domains.invitations.service import count_open_invitations, list_uninvited_user_ids
from slotline.domains.reports.occupancy import load_busiest_hours, load_utilisation
from slotline.domains.resources.lanes import list_booked_resource_ids

router = APIRouter()

CHECK_TIMEOUT_SECONDS = 1
MAX_LANE_COUNT = 8
HEAT_MAP_PERIOD = timedelta(weeks=4)


@router.get("/")
async def show_overview(page: Page) -> Response:
    connection, today, time_zone = page.connection, page.today, page.organisation.time_zone
    monday = today - timedelta(days=today.weekday())
    this_week = build_period(monday, monday + timedelta(days=6), time_zone)
    recent_weeks = build_period(today - HEAT_MAP_PERIOD, today - timedelta(days=1), time_zone)
    booked_ids = await list_booked_resource_ids(
        connection, build_period(today, today, time_zone), MAX_LANE_COUNT
    )
    return page.render(
        "overview/index.html",
        summary=await load_organisation_summary(connection, page.now),
        unadministered=await list_unadministered_resources(connection),
        overdue=await list_overdue_requests(connection, page.now),
        long_wait_hours=LONG_WAIT_HOURS,
        open_invitation_count=await count_open_invitations(connection, page.now),
        uninvited_count=len(await list_uninvited_user_ids(connection, page.now)),
        utilisation=await load_utilisation(connection, this_week),
        busiest_hours=await load_busiest_hours(connection, recent_weeks, time_zone),
        layout=await load_layout(page, [(resource_id, today) for resource_id in booked_ids]),
        report=await page.request.app.state.check_cache.get_report(
            page.settings, page.now, timeout_seconds=CHECK_TIMEOUT_SECONDS
        ),
        server=page.settings,
        time_zone_names=list_time_zone_names(),
    )
