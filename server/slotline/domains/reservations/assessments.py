"""The conflict and the count of competitors that an administrator sees on a pending request."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval, merge_intervals
from slotline.booking.rules import LOCAL_DAY_MARGIN, find_approval_conflict
from slotline.booking.schedule import BookingPolicy, Schedule
from slotline.domains.context import RequestContext
from slotline.domains.reservations.schemas import AssessedReservation, Reservation
from slotline.domains.reservations.selects import HAS_LISTED_ID
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.policies import load_policies
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.visibility import IS_ADMINISTERED
from slotline.models.reservations import ReservationRow

_SELECT_ADMINISTERED_IDS = select(ReservationRow.id).where(HAS_LISTED_ID, IS_ADMINISTERED)


class Assessment(NamedTuple):
    request: AssessedReservation
    policy: BookingPolicy
    # Covers the request's day bar. `pending` holds the other requests, merged into runs.
    schedule: Schedule


async def assess_for_caller(
    context: RequestContext, reservations: list[Reservation]
) -> list[AssessedReservation]:
    """Assess those of `reservations` that the caller can review."""
    pending = [item for item in reservations if item.status == "pending"]
    assessments = {}
    if pending and context.user.role == "admin":
        ids = [item.id for item in pending]
        parameters = {"reservation_ids": ids, **build_caller_parameters(context.user)}
        own_ids = set(await context.connection.scalars(_SELECT_ADMINISTERED_IDS, parameters))
        requests = [item for item in pending if item.id in own_ids]
        assessments = await assess_requests(context.connection, requests)
    return [
        assessments[item.id].request
        if item.id in assessments
        else AssessedReservation(**dict(item), overlapping_pending_count=0, conflict=None)
        for item in reservations
    ]


async def assess_requests(
    connection: AsyncConnection, requests: list[Reservation]
) -> dict[int, Assessment]:
    """Requests that are near in time share one schedule, so a reservation is loaded once."""
    clusters = []
    for policy in await load_policies(connection, {item.resource_id for item in requests}):
        own_requests = [item for item in requests if item.resource_id == policy.resource_id]
        for window in merge_intervals(
            get_day_bar_window(item).extend_over(item.interval).pad(policy.buffer)
            for item in own_requests
        ):
            members = [item for item in own_requests if item.interval.overlaps(window)]
            clusters.append((policy, window, members))
    schedules = await load_schedules(
        connection, [(policy.resource_id, window) for policy, window, _ in clusters]
    )
    return {
        assessment.request.id: assessment
        for (policy, _, members), schedule in zip(clusters, schedules, strict=True)
        for assessment in _assess_cluster(policy, schedule, members)
    }


def get_day_bar_window(reservation: Reservation) -> Interval:
    return Interval(reservation.start, reservation.start).pad(LOCAL_DAY_MARGIN)


def _assess_cluster(
    policy: BookingPolicy, schedule: Schedule, requests: list[Reservation]
) -> Iterator[Assessment]:
    """Thousands of requests may overlap, so those that are not assessed are visited only once."""
    ids = {item.id for item in requests}
    assessed = [item for item in schedule.pending if item.reservation_id in ids]
    runs = merge_intervals(item for item in schedule.pending if item.reservation_id not in ids)
    starts = sorted(item.start for item in schedule.pending)
    ends = sorted(item.end for item in schedule.pending)

    for request in requests:
        overlap_count = bisect_left(starts, request.end) - bisect_right(ends, request.start)
        others = runs + [item for item in assessed if item.reservation_id != request.id]
        assessed_request = AssessedReservation(
            **dict(request),
            # The count includes the request, unless it has changed since it was read.
            overlapping_pending_count=max(0, overlap_count - 1),
            conflict=find_approval_conflict(policy, schedule, request.interval, request.user_id),
        )
        nearby = Schedule(schedule.approved, merge_intervals(others), schedule.blackouts)
        yield Assessment(assessed_request, policy, nearby)
