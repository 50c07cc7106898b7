"""A resource's feed, for shared calendars and door displays. It holds no private description."""

from datetime import datetime

from sqlalchemy import BigInteger, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode
from slotline.core.link_secrets import generate_secret, hash_secret
from slotline.domains.activity.service import record_activity
from slotline.domains.calendar_feed.events import (
    HISTORY_PERIOD,
    SELECT_FEED_ROWS,
    FeedRow,
    build_event,
)
from slotline.domains.calendar_feed.schemas import Feed, FeedEvent
from slotline.domains.calendar_feed.texts import FEED_TEXTS, FeedTexts
from slotline.domains.context import OperatorContext
from slotline.domains.resources.operator import save_resource_columns
from slotline.domains.resources.records import lock_resource_record
from slotline.domains.schedules.windows import WINDOW_START, filter_ends_after
from slotline.models.accounts import Language
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow

_RESOURCE_ID = bindparam("resource_id", type_=BigInteger)
_SELECT_RESOURCE = select(ResourceRow.id, ResourceRow.name).where(
    ResourceRow.calendar_feed_hash == bindparam("feed_hash"), ResourceRow.active
)
_SELECT_RESERVATIONS = SELECT_FEED_ROWS.where(
    ReservationRow.resource_id == _RESOURCE_ID, filter_ends_after(WINDOW_START, _RESOURCE_ID)
)
_SELECT_BLACKOUTS = (
    select(BlackoutRow.__table__)
    .where(BlackoutRow.resource_id == _RESOURCE_ID, BlackoutRow.end_at > WINDOW_START)
    .order_by(BlackoutRow.start_at, BlackoutRow.id)
)


async def create_resource_feed(context: OperatorContext, resource_id: int) -> str:
    """Return the path of a new feed, which replaces the previous one."""
    resource = await lock_resource_record(context.connection, resource_id)
    secret = generate_secret()
    columns = {"calendar_feed_hash": hash_secret(secret)}
    await save_resource_columns(context.connection, resource_id, columns)
    await record_activity(context, "resource.create_feed", resource.name, subject_id=resource_id)
    return f"/calendar/resources/{secret}.ics"


async def revoke_resource_feed(context: OperatorContext, resource_id: int) -> None:
    resource = await lock_resource_record(context.connection, resource_id)
    if resource.has_calendar_feed:
        await save_resource_columns(context.connection, resource_id, {"calendar_feed_hash": None})
        await record_activity(
            context, "resource.revoke_feed", resource.name, subject_id=resource_id
        )


async def load_resource_feed(
    connection: AsyncConnection, secret: str, language: Language, now: datetime
) -> Feed:
    result = await connection.execute(_SELECT_RESOURCE, {"feed_hash": hash_secret(secret)})
    resource = result.first()
    if resource is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    texts = FEED_TEXTS[language]
    parameters = {"resource_id": resource.id, "window_start": now - HISTORY_PERIOD}
    reservation_events = [
        build_event(
            row,
            texts,
            now,
            # Not the key of the owner's feed: a calendar that has both would keep only one.
            key=f"resource/{row.id}",
            summary=row.user_display_name,
            description=row.description if row.description_shared else None,
        )
        for row in await connection.execute(_SELECT_RESERVATIONS, parameters)
    ]
    blackouts = await connection.execute(_SELECT_BLACKOUTS, parameters)
    blackout_events = [_build_blackout_event(row, texts) for row in blackouts]
    return Feed(resource.name, reservation_events + blackout_events)


def _build_blackout_event(blackout: FeedRow, texts: FeedTexts) -> FeedEvent:
    return FeedEvent(
        key=f"blackout/{blackout.id}",
        created_at=blackout.created_at,
        updated_at=blackout.created_at,
        sequence=0,
        start=blackout.start_at,
        end=blackout.end_at,
        is_confirmed=True,
        summary=f"{texts.closed}: {blackout.reason}",
        location=None,
        description_lines=[],
    )
