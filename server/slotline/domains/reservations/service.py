"""Creating and editing one reservation."""

from slotline.booking.intervals import Interval
from slotline.booking.rules import find_violation
from slotline.booking.schedule import BookingPolicy
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.reservations.locking import find_state_error, lock_reservation
from slotline.domains.reservations.notifications import notify_administrators
from slotline.domains.reservations.schemas import Reservation, ReservationCreate, ReservationUpdate
from slotline.domains.reservations.statements import insert_reservations, update_reservation
from slotline.domains.schedules.policies import lock_policy, require_active
from slotline.domains.schedules.queries import load_request_schedules


async def create_reservation(context: WriteContext, request: ReservationCreate) -> Reservation:
    policy = await lock_policy(context.connection, request.resource_id)
    await _enforce_rules(context, policy, request.interval)
    reservations = await insert_reservations(context, request, [request.interval])
    await notify_administrators(context, reservations)
    return reservations[0]


async def edit_reservation(
    context: WriteContext, reservation_id: int, changes: ReservationUpdate
) -> Reservation:
    policy, [reservation] = await lock_reservation(context, reservation_id, "owner")
    if error := find_state_error(reservation, changes.version):
        raise error
    await _enforce_rules(context, policy, changes.interval, edited_id=reservation_id)
    return await update_reservation(context, reservation_id, changes)


async def _enforce_rules(
    context: RequestContext, policy: BookingPolicy, interval: Interval, edited_id: int | None = None
) -> None:
    require_active(policy)
    user_id = context.user.id
    [schedule] = await load_request_schedules(context.connection, [(policy, interval)])
    schedule = schedule.exclude_pending(edited_id, user_id)
    if violation := find_violation(policy, schedule, interval, user_id=user_id, now=context.now):
        raise violation.build_exception()
