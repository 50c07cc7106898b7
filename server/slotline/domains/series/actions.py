"""Transitions of several occurrences of a series together."""

from datetime import datetime

from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.context import WriteContext
from slotline.domains.reservations.actions import change_reservations
from slotline.domains.reservations.conflicts import list_competing_requests
from slotline.domains.reservations.locking import LockedReservations, lock_series
from slotline.domains.reservations.schemas import ReservationReference, TransitionResult
from slotline.domains.reservations.transition_table import APPROVE, Transition
from slotline.domains.series.schemas import ApprovedSeries, SeriesResult


async def change_series(
    context: WriteContext,
    series_id: int,
    transition: Transition,
    occurrences: list[ReservationReference] | None,
    reason: str | None = None,
) -> SeriesResult:
    locked = await lock_series(context, series_id, transition.actors)
    results = await _change_occurrences(context, locked, transition, occurrences, reason)
    return SeriesResult(series_id=series_id, results=results)


async def approve_series(
    context: WriteContext, series_id: int, occurrences: list[ReservationReference] | None
) -> ApprovedSeries:
    locked = await lock_series(context, series_id, APPROVE.actors)
    results = await _change_occurrences(context, locked, APPROVE, occurrences, reason=None)
    approved = [result.reservation for result in results if result.error is None]
    competing = await list_competing_requests(context, locked.policies_by_resource, approved)
    return ApprovedSeries(series_id=series_id, results=results, competing_requests=competing)


async def _change_occurrences(
    context: WriteContext,
    locked: LockedReservations,
    transition: Transition,
    occurrences: list[ReservationReference] | None,
    reason: str | None,
) -> list[TransitionResult]:
    if occurrences is None:
        occurrences = _list_default_occurrences(locked, transition, context.now)
    versions = {item.id: item.version for item in occurrences}
    if unknown_ids := versions.keys() - {item.id for item in locked.reservations}:
        message = f"Reservation {min(unknown_ids)} is not an occurrence of this series"
        raise InvalidFieldError("occurrences", FieldErrorCode.INVALID, message)
    outcomes = await change_reservations(context, locked, transition, versions, reason)
    return [outcome.build_result() for outcome in outcomes]


def _list_default_occurrences(
    locked: LockedReservations, transition: Transition, now: datetime
) -> list[ReservationReference]:
    """Return those to which `transition` itself applies: a release ends nothing early."""
    return [
        ReservationReference(id=item.id)
        for item in locked.reservations
        if item.status in transition.sources and transition.select_variant(item, now) is transition
    ]
