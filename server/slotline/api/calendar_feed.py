from typing import Any

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from slotline.api.dependencies import Writer
from slotline.core.schema_types import ApiModel
from slotline.domains.calendar_feed import service
from slotline.domains.calendar_feed.resource_feed import load_resource_feed
from slotline.domains.calendar_feed.schemas import Feed
from slotline.models.accounts import Language
from slotline.web.dependencies import App

router = APIRouter(tags=["calendar"])

_CALENDAR_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}
}


class CalendarFeed(ApiModel):
    feed_path: str


@router.post("/me/calendar-feed")
async def create_calendar_feed(context: Writer) -> CalendarFeed:
    """Create a secret feed of the caller's reservations, and revoke the previous one."""
    return CalendarFeed(feed_path=f"/calendar/{await service.create_feed_secret(context)}.ics")


@router.delete("/me/calendar-feed", status_code=204)
async def revoke_calendar_feed(context: Writer) -> None:
    await service.revoke_feed_secret(context)


@router.get("/calendar/{secret}.ics", response_class=Response, responses=_CALENDAR_RESPONSES)
async def get_calendar_feed(app: App, secret: str) -> Response:
    """The secret is the only credential, because calendar applications cannot send a token."""
    async with app.database.connect() as connection:
        feed = await service.load_user_feed(connection, secret, app.clock())
    return await _build_response(feed)


@router.get(
    "/calendar/resources/{resource_secret}.ics",
    response_class=Response,
    responses=_CALENDAR_RESPONSES,
)
async def get_resource_feed(app: App, resource_secret: str, language: Language = "en") -> Response:
    """One resource's reservations and blackouts, without private descriptions."""
    async with app.database.connect() as connection:
        feed = await load_resource_feed(connection, resource_secret, language, app.clock())
    return await _build_response(feed)


async def _build_response(feed: Feed) -> Response:
    # Imported here, because icalendar would add to the memory of every idle worker.
    from slotline.domains.calendar_feed.ical import render_calendar

    # In a thread, so that a long feed does not stall other requests.
    return Response(await run_in_threadpool(render_calendar, feed), media_type="text/calendar")
