"""Approving, rejecting and cancelling, one reservation or many."""

from collections.abc import Mapping
from typing import NamedTuple

from asyncpg import ExclusionViolationError
from sqlalchemy.exc import IntegrityError

from slotline.booking.rules import find_approval_conflict
from slotline.booking.schedule import Booking, BookingPolicy
from slotline.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.notifications.events import notify_reservation_reviewed
from slotline.domains.reservations.locking import (
    LockedReservations,
    RequiredRole,
    find_state_error,
    lock_reservation,
)
from slotline.domains.reservations.notifications import summarize_reservations
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.statements import set_status
from slotline.domains.schedules.queries import load_schedules
from slotline.models.reservations import FinalStatus

REQUIRED_ROLES: dict[FinalStatus, RequiredRole] = {
    "approved": "administrator",
    "rejected": "administrator",
    "cancelled": "owner",
}


class Outcome(NamedTuple):
    """A reservation's state after the attempt, and why it did not change, if it did not."""

    reservation: Reservation
    error: ApiError | None


async def change_status(
    context: WriteContext,
    reservation_id: int,
    status: FinalStatus,
    *,
    version: int | None,
    reason: str | None = None,
) -> Reservation:
    locked = await lock_reservation(context, reservation_id, REQUIRED_ROLES[status])
    [outcome] = await change_statuses(context, locked, {reservation_id: version}, status, reason)
    if outcome.error:
        raise outcome.error
    return outcome.reservation


async def change_statuses(
    context: WriteContext,
    locked: LockedReservations,
    expected_versions: Mapping[int, int | None],
    status: FinalStatus,
    reason: str | None,
) -> list[Outcome]:
    """Change those of the reservations in `expected_versions` that allow it."""
    targets = [item for item in locked.reservations if item.id in expected_versions]
    errors = {item.id: find_state_error(item, expected_versions[item.id]) for item in targets}
    if status == "approved":
        candidates = [item for item in targets if errors[item.id] is None]
        errors.update(await _find_approval_errors(context, locked.policy, candidates))

    accepted_ids = [item.id for item in targets if errors[item.id] is None]
    changed = await _save_status(context, accepted_ids, status, reason) if accepted_ids else []
    changed_by_id = {item.id: item for item in changed}
    return [Outcome(changed_by_id.get(item.id, item), errors[item.id]) for item in targets]


async def _find_approval_errors(
    context: RequestContext, policy: BookingPolicy, candidates: list[Reservation]
) -> dict[int, ApiError]:
    if not policy.active:
        return {item.id: ApiError(ErrorCode.RESOURCE_INACTIVE) for item in candidates}
    schedules = await load_schedules(
        context.connection,
        [(policy.resource_id, item.interval.pad(policy.buffer)) for item in candidates],
    )
    errors = {}
    approved_in_batch: list[Booking] = []
    for item, schedule in zip(candidates, schedules, strict=True):
        schedule.approved.extend(approved_in_batch)
        if conflict := find_approval_conflict(policy, schedule, item.interval):
            errors[item.id] = _convert_conflict(conflict)
        else:
            approved_in_batch.append(Booking(item.start, item.end, item.id, item.user_id))
    return errors


def _convert_conflict(conflict: FieldError) -> ApiError:
    if conflict.code == FieldErrorCode.OVERLAPS_APPROVED:
        return ApiError(ErrorCode.APPROVED_CONFLICT)
    return ApiError(ErrorCode(conflict.code), conflict.message, params=conflict.params)


async def _save_status(
    context: WriteContext, reservation_ids: list[int], status: FinalStatus, reason: str | None
) -> list[Reservation]:
    try:
        changed = await set_status(
            context.connection,
            reservation_ids,
            status,
            actor_id=context.user.id,
            now=context.now,
            reason=reason,
        )
    except IntegrityError as error:
        # Direct SQL can approve a row without taking the resource lock.
        if isinstance(error.driver_exception, ExclusionViolationError):
            raise ApiError(ErrorCode.APPROVED_CONFLICT) from error
        raise
    if status != "cancelled":
        await notify_reservation_reviewed(
            context.connection,
            summarize_reservations(changed),
            owner_id=changed[0].user_id,
            status=status,
            actor_display_name=context.user.display_name,
            reason=reason,
            now=context.now,
            mail_enabled=context.settings.mail_enabled,
        )
    return changed
