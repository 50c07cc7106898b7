from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from slotline.api.dependencies import (
    Writer,
)
from slotline.core.schema_types import ApiModel
from slotline.domains.calendar_feed import service
from slotline.domains.calendar_feed.ical import render_calendar
from slotline.web.dependencies import App

router = APIRouter(tags=["calendar"])


class CalendarFeed(ApiModel):
    feed_path: str


@router.post("/me/calendar-feed")
async def create_calendar_feed(context: Writer) -> CalendarFeed:
    """Create a secret feed of the caller's reservations, and revoke the previous one."""
    return CalendarFeed(feed_path=f"/calendar/{await service.create_feed_secret(context)}.ics")


@router.delete("/me/calendar-feed", status_code=204)
async def revoke_calendar_feed(context: Writer) -> None:
    await service.revoke_feed_secret(context)


@router.get(
    "/calendar/{secret}.ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
async def get_calendar_feed(app: App, secret: str) -> Response:
    """The secret is the only credential, because calendar applications cannot send a token."""
    async with app.database.connect() as connection:
        reservations = await service.list_feed_reservations(connection, secret, app.clock())
    # In a thread, so that a long feed does not stall other requests.
    content = await run_in_threadpool(render_calendar, reservations)
    return Response(content, media_type="text/calendar")
