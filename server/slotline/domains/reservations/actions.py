"""The transitions that owners and administrators ask for, of one reservation or many."""

from collections.abc import Mapping
from typing import NamedTuple

from slotline.core.errors import ApiError
from slotline.domains.context import WriteContext
from slotline.domains.reservations.conflicts import find_approval_errors, list_competing_requests
from slotline.domains.reservations.extensions import load_approved_extensions
from slotline.domains.reservations.locking import LockedReservations, lock_reservations
from slotline.domains.reservations.schemas import (
    ApprovedReservation,
    BulkRejection,
    BulkResult,
    Reservation,
    TransitionResult,
)
from slotline.domains.reservations.transition_table import APPROVE, CHECK_IN, REJECT, Transition
from slotline.domains.reservations.transitions import Actor, apply_transition


class Outcome(NamedTuple):
    reservation: Reservation
    error: ApiError | None

    def build_result(self) -> TransitionResult:
        error_body = self.error.build_body() if self.error else None
        return TransitionResult(reservation=self.reservation, error=error_body)


async def change_reservation(
    context: WriteContext,
    reservation_id: int,
    transition: Transition,
    version: int | None,
    reason: str | None = None,
) -> Reservation:
    locked = await lock_reservations(context, [reservation_id], transition.actors)
    return await _change_single(context, locked, transition, version, reason)


async def approve_reservation(
    context: WriteContext, reservation_id: int, version: int | None
) -> ApprovedReservation:
    locked = await lock_reservations(context, [reservation_id], APPROVE.actors)
    approved = await _change_single(context, locked, APPROVE, version)
    competing = await list_competing_requests(context, locked.policies_by_resource, [approved])
    return ApprovedReservation(**dict(approved), competing_requests=competing)


async def check_in_reservation(context: WriteContext, reservation_id: int) -> Reservation:
    """Also check in to its extensions. A repeat, as after a lost response, changes nothing."""
    locked = await lock_reservations(context, [reservation_id], CHECK_IN.actors)
    [reservation] = locked.reservations
    if reservation.status == CHECK_IN.target and reservation.checked_in_at:
        return reservation
    checked_in = await _change_single(context, locked, CHECK_IN, version=None)
    extensions = await load_approved_extensions(context.connection, reservation)
    waiting = [item for item in extensions if item.checked_in_at is None]
    await apply_transition(context, CHECK_IN, waiting, Actor(locked.party, context.user))
    return checked_in


async def reject_reservations(context: WriteContext, request: BulkRejection) -> BulkResult:
    versions = {item.id: item.version for item in request.reservations}
    locked = await lock_reservations(context, versions, REJECT.actors)
    outcomes = await change_reservations(context, locked, REJECT, versions, request.reason)
    return BulkResult(results=[outcome.build_result() for outcome in outcomes])


async def change_reservations(
    context: WriteContext,
    locked: LockedReservations,
    transition: Transition,
    expected_versions: Mapping[int, int | None],
    reason: str | None,
) -> list[Outcome]:
    """Change those of the reservations in `expected_versions` that allow it."""
    targets = [item for item in locked.reservations if item.id in expected_versions]
    policies = locked.policies_by_resource
    errors = {
        item.id: transition.select_variant(item, context.now).find_error(
            item, policies[item.resource_id], expected_versions[item.id], context.now
        )
        for item in targets
    }
    if transition is APPROVE:
        candidates = [item for item in targets if errors[item.id] is None]
        errors.update(await find_approval_errors(context, policies, candidates))

    accepted = [item for item in targets if errors[item.id] is None]
    actor = Actor(locked.party, context.user)
    changed = await apply_transition(context, transition, accepted, actor, reason)
    changed_by_id = {item.id: item for item in changed}
    return [Outcome(changed_by_id.get(item.id, item), errors[item.id]) for item in targets]


async def _change_single(
    context: WriteContext,
    locked: LockedReservations,
    transition: Transition,
    version: int | None,
    reason: str | None = None,
) -> Reservation:
    versions = {locked.reservations[0].id: version}
    [outcome] = await change_reservations(context, locked, transition, versions, reason)
    if outcome.error:
        raise outcome.error
    return outcome.reservation
