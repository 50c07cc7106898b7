"""Creating and editing reservations."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select

from slotline.booking.intervals import Interval
from slotline.booking.rules import find_violation
from slotline.booking.schedule import BookingPolicy, Requester, Schedule
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.context import WriteContext
from slotline.domains.notifications.reservation_drafts import build_draft
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.reservations.locking import lock_reservations
from slotline.domains.reservations.schemas import Reservation, ReservationCreate, ReservationUpdate
from slotline.domains.reservations.statements import (
    insert_reservations,
    update_reservation,
    write_transition,
)
from slotline.domains.reservations.transition_table import APPROVE_AUTOMATICALLY, CANCEL
from slotline.domains.schedules.policies import lock_policy, require_active
from slotline.domains.schedules.queries import load_request_schedules
from slotline.domains.schedules.requesters import load_requester, resolve_requester
from slotline.domains.waitlist.offers import claim_freed_slots
from slotline.models.reservations import ReservationRow

_SELECT_CHECK_IN = select(ReservationRow.checked_in_at).where(
    ReservationRow.id == bindparam("reservation_id")
)


async def create_reservation(context: WriteContext, request: ReservationCreate) -> Reservation:
    policy = await lock_policy(context.connection, request.resource_id)
    require_active(policy)
    requester = await resolve_requester(context, policy, request.owner_id)
    schedule = await _enforce_rules(context, policy, request.interval, requester)
    [reservation] = await save_requests(
        context,
        request,
        [request.interval],
        is_automatic=policy.is_automatic_for(requester),
        checked_in_at=await _find_inherited_check_in(context, policy, schedule, request, requester),
    )
    return reservation


async def save_requests(
    context: WriteContext,
    request: ReservationCreate,
    intervals: Sequence[Interval],
    *,
    is_automatic: bool,
    series_id: int | None = None,
    checked_in_at: datetime | None = None,
) -> list[Reservation]:
    """Store and announce `intervals`, which have passed the rules under the resource's lock."""
    reservations = await insert_reservations(
        context, request, intervals, series_id=series_id, checked_in_at=checked_in_at
    )
    if not reservations and request.owner_id:
        raise InvalidFieldError("ownerId", FieldErrorCode.INVALID, "ownerId is not an active user")
    if not reservations:
        # The caller was deactivated while this request waited for the lock.
        raise ApiError(ErrorCode.INVALID_TOKEN)
    if is_automatic:
        reservations = await write_transition(
            context.connection, APPROVE_AUTOMATICALLY, reservations, actor_id=None, now=context.now
        )
    await send_notifications(context, _build_drafts(context, reservations))
    return reservations


async def edit_reservation(
    context: WriteContext, reservation_id: int, changes: ReservationUpdate
) -> Reservation:
    [reservation], policies, _ = await lock_reservations(context, [reservation_id], ["owner"])
    # The owner can edit a request for as long as they can cancel it.
    if error := CANCEL.find_state_error(reservation, changes.version):
        raise error
    policy = policies[reservation.resource_id]
    require_active(policy)
    if changes.interval == reservation.interval:
        return await update_reservation(context, reservation, changes)

    requester = await load_requester(context.connection, reservation.user_id, [policy])
    await _enforce_rules(context, policy, changes.interval, requester, edited_id=reservation_id)
    edited = await update_reservation(context, reservation, changes)
    await send_notifications(context, await claim_freed_slots(context, [policy.resource_id]))
    return edited


async def _enforce_rules(
    context: WriteContext,
    policy: BookingPolicy,
    interval: Interval,
    requester: Requester,
    edited_id: int | None = None,
) -> Schedule:
    """Raise the first violation, or return the schedule around `interval`."""
    [schedule] = await load_request_schedules(context.connection, [(policy, interval)])
    schedule = schedule.exclude_pending(edited_id, requester.id)
    if violation := find_violation(policy, schedule, interval, requester, context.now):
        raise violation.build_exception()
    return schedule


async def _find_inherited_check_in(
    context: WriteContext,
    policy: BookingPolicy,
    schedule: Schedule,
    request: ReservationCreate,
    requester: Requester,
) -> datetime | None:
    """Whoever extends a reservation to which they checked in is already there."""
    if policy.check_in_minutes is None:
        return None
    for booking in schedule.approved:
        if (booking.user_id, booking.end) == (requester.id, request.start):
            parameters = {"reservation_id": booking.reservation_id}
            return await context.connection.scalar(_SELECT_CHECK_IN, parameters)
    return None


def _build_drafts(context: WriteContext, created: list[Reservation]) -> list[NotificationDraft]:
    first = created[0]
    status = None if first.status == "pending" else first.status
    drafts = [
        build_draft(
            "reservation_new",
            created,
            to_administrators=True,
            actor_display_name=first.user_display_name,
            status=status,
        )
    ]
    if first.user_id != context.user.id:
        drafts.append(
            build_draft(
                "reservation_assigned",
                created,
                recipient_ids=[first.user_id],
                actor_display_name=context.user.display_name,
                status=status,
            )
        )
    return drafts
