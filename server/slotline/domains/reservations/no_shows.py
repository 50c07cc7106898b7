"""The worker's job that releases the reservations to which nobody checked in."""

from datetime import datetime

from sqlalchemy import ColumnElement, exists, func, literal

from slotline.domains.context import AppContext, OperatorContext
from slotline.domains.reservations.locking import lock_matching_reservations
from slotline.domains.reservations.selects import build_check_in_deadline
from slotline.domains.reservations.transition_table import CHECK_IN_LEAD_TIME, RELEASE_NO_SHOW
from slotline.domains.reservations.transitions import SERVER, apply_transition
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.reservations import ReservationRow
from slotline.models.uptime import UptimeRow


async def release_no_shows(app: AppContext) -> None:
    async with app.database.begin() as connection:
        context = OperatorContext(connection, app.clock(), app.settings)
        overdue = await lock_matching_reservations(connection, _filter_overdue(context.now))
        await apply_transition(context, RELEASE_NO_SHOW, overdue, SERVER)


def _filter_overdue(now: datetime) -> ColumnElement[bool]:
    """Match those in progress whose whole check-in window passed while the API was up."""
    opening = func.greatest(
        ReservationRow.start_at - CHECK_IN_LEAD_TIME, ReservationRow.reviewed_at
    )
    deadline = build_check_in_deadline(ReservationRow.__table__)
    was_api_up = exists().where(UptimeRow.up_since <= opening, UptimeRow.last_seen_at >= deadline)
    is_in_progress = (ReservationRow.start_at <= now) & filter_ends_after(literal(now))
    return is_in_progress & (deadline <= now) & was_api_up
