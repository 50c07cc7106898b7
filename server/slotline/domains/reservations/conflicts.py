"""What forbids an approval, and which requests an approval makes impossible."""

from collections.abc import Mapping

from slotline.booking.rules import find_approval_conflict
from slotline.booking.schedule import Booking, BookingPolicy, Schedule
from slotline.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from slotline.core.pagination import MAX_PAGE_SIZE
from slotline.domains.context import WriteContext
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.selects import (
    HAS_LISTED_ID,
    SELECT_RESERVATIONS,
    START_ORDER,
    fetch_reservations,
)
from slotline.domains.schedules.queries import load_schedules

_SELECT_PAGE_BY_ID = (
    SELECT_RESERVATIONS.where(HAS_LISTED_ID).order_by(*START_ORDER).limit(MAX_PAGE_SIZE)
)


async def find_approval_errors(
    context: WriteContext, policies: Mapping[int, BookingPolicy], candidates: list[Reservation]
) -> dict[int, ApiError]:
    """Check each of one resource's `candidates` as if those before it were approved."""
    errors = {}
    approved_in_batch: list[Booking] = []
    for item, policy, schedule in await _load_nearby_schedules(context, policies, candidates):
        schedule.approved.extend(approved_in_batch)
        if not policy.active:
            errors[item.id] = ApiError(ErrorCode.RESOURCE_INACTIVE)
        elif conflict := find_approval_conflict(policy, schedule, item.interval, item.user_id):
            errors[item.id] = _convert_conflict(conflict)
        else:
            approved_in_batch.append(_convert_to_booking(item))
    return errors


async def list_competing_requests(
    context: WriteContext, policies: Mapping[int, BookingPolicy], approved: list[Reservation]
) -> list[Reservation]:
    """Return the first page of the pending requests that `approved` overlap or are too close to."""
    competing_ids = {
        request.reservation_id
        for _, policy, schedule in await _load_nearby_schedules(context, policies, approved)
        for request in schedule.pending
        if find_approval_conflict(policy, Schedule(schedule.approved), request, request.user_id)
    }
    parameters = {"reservation_ids": list(competing_ids)}
    return fetch_reservations(await context.connection.execute(_SELECT_PAGE_BY_ID, parameters))


async def _load_nearby_schedules(
    context: WriteContext, policies: Mapping[int, BookingPolicy], reservations: list[Reservation]
) -> list[tuple[Reservation, BookingPolicy, Schedule]]:
    """Pair each reservation with its policy and with the schedule within its buffer."""
    windows = [
        (item.resource_id, item.interval.pad(policies[item.resource_id].buffer))
        for item in reservations
    ]
    schedules = await load_schedules(context.connection, windows)
    return [
        (item, policies[item.resource_id], schedule)
        for item, schedule in zip(reservations, schedules, strict=True)
    ]


def _convert_to_booking(reservation: Reservation) -> Booking:
    return Booking(reservation.start, reservation.end, reservation.id, reservation.user_id)


def _convert_conflict(conflict: FieldError) -> ApiError:
    if conflict.code == FieldErrorCode.OVERLAPS_APPROVED:
        return ApiError(ErrorCode.APPROVED_CONFLICT)
    return ApiError(ErrorCode(conflict.code), conflict.message, params=conflict.params)
