from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, insert, select

from slotline.booking.intervals import Interval
from slotline.booking.rules import check_duration, find_violation
from slotline.booking.schedule import Booking, BookingPolicy
from slotline.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode, InvalidFieldError
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.reservations.locking import lock_series
from slotline.domains.reservations.notifications import notify_administrators
from slotline.domains.reservations.statements import (
    IS_VISIBLE,
    SELECT_RESERVATIONS,
    fetch_reservations,
    insert_reservations,
)
from slotline.domains.reservations.transitions import REQUIRED_ROLES, change_statuses
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.policies import load_policy, lock_policy, require_active
from slotline.domains.schedules.queries import load_request_schedules
from slotline.domains.series.recurrence import expand_recurrence
from slotline.domains.series.schemas import (
    CreatedSeries,
    Occurrence,
    OccurrenceReference,
    OccurrenceResult,
    Series,
    SeriesCreate,
    SeriesPreview,
    SeriesResult,
    SkippedOccurrence,
)
from slotline.models.reservations import FinalStatus, ReservationRow, SeriesRow

_UNSAVED_ID = 0
_NONEXISTENT_TIME_ERROR = FieldError(
    code=FieldErrorCode.NONEXISTENT_LOCAL_TIME,
    message="This time does not exist on that day, because the clocks move forward",
    params={},
)

_INSERT_SERIES = insert(SeriesRow).returning(SeriesRow.id)
_SELECT_SERIES = select(SeriesRow.time_zone, SeriesRow.recurrence).where(
    SeriesRow.id == bindparam("series_id")
)
_SELECT_OCCURRENCES = SELECT_RESERVATIONS.where(
    ReservationRow.series_id == bindparam("series_id"), IS_VISIBLE
).order_by(ReservationRow.start_at, ReservationRow.id)


async def preview_series(context: RequestContext, request: SeriesCreate) -> SeriesPreview:
    policy = await load_policy(context.connection, request.resource_id)
    return SeriesPreview(occurrences=await _check_occurrences(context, policy, request))


async def create_series(context: WriteContext, request: SeriesCreate) -> CreatedSeries:
    """Call inside a transaction."""
    policy = await lock_policy(context.connection, request.resource_id)
    occurrences = await _check_occurrences(context, policy, request)
    bookable = [Interval(item.start, item.end) for item in occurrences if item.error is None]
    skipped = [
        SkippedOccurrence(start=item.start, end=item.end, error=item.error)
        for item in occurrences
        if item.error is not None
    ]
    if not bookable or (skipped and not request.skip_conflicts):
        raise InvalidFieldError(
            "recurrence",
            FieldErrorCode.OCCURRENCES_UNAVAILABLE,
            f"{len(skipped)} of {len(occurrences)} occurrences cannot be reserved",
            {"count": len(skipped)},
        )

    series_row = {"time_zone": request.time_zone, "recurrence": request.recurrence.model_dump()}
    series_id = (await context.connection.execute(_INSERT_SERIES, series_row)).scalar_one()
    reservations = await insert_reservations(context, request, bookable, series_id)
    await notify_administrators(context, reservations)
    return CreatedSeries(series_id=series_id, items=reservations, skipped_occurrences=skipped)


async def get_series(context: RequestContext, series_id: int) -> Series:
    parameters = {"series_id": series_id, **build_caller_parameters(context.user)}
    items = fetch_reservations(await context.connection.execute(_SELECT_OCCURRENCES, parameters))
    if not items:
        raise ApiError(ErrorCode.NOT_FOUND)
    row = (await context.connection.execute(_SELECT_SERIES, parameters)).mappings().one()
    return Series.model_validate({**row, "series_id": series_id, "items": items})


async def change_series_status(
    context: WriteContext,
    series_id: int,
    status: FinalStatus,
    *,
    occurrences: list[OccurrenceReference] | None,
    reason: str | None = None,
) -> SeriesResult:
    """Change `occurrences`, by default all pending ones."""
    locked = await lock_series(context, series_id, REQUIRED_ROLES[status])
    versions: dict[int, int | None]
    if occurrences is None:
        versions = {item.id: None for item in locked.reservations if item.status == "pending"}
    else:
        versions = {item.id: item.version for item in occurrences}
    if unknown_ids := versions.keys() - {item.id for item in locked.reservations}:
        raise InvalidFieldError(
            "occurrences",
            FieldErrorCode.INVALID,
            f"Reservation {min(unknown_ids)} is not an occurrence of series {series_id}",
        )

    outcomes = await change_statuses(context, locked, versions, status, reason)
    results = [
        OccurrenceResult(reservation=reservation, error=error.build_body() if error else None)
        for reservation, error in outcomes
    ]
    return SeriesResult(series_id=series_id, results=results)


async def _check_occurrences(
    context: RequestContext, policy: BookingPolicy, request: SeriesCreate
) -> list[Occurrence]:
    """Check each occurrence as if the bookable ones before it were already saved."""
    require_active(policy)
    if violation := check_duration(policy, request.interval):
        raise violation.build_exception()
    expanded = expand_recurrence(request.interval, request.recurrence, ZoneInfo(request.time_zone))
    schedules = await load_request_schedules(
        context.connection, [(policy, interval) for interval, _ in expanded]
    )

    user_id = context.user.id
    occurrences = []
    accepted: list[Booking] = []
    for (interval, exists), schedule in zip(expanded, schedules, strict=True):
        schedule.pending.extend(accepted)
        violation = find_violation(policy, schedule, interval, user_id=user_id, now=context.now)
        rule_error = violation.error if violation else None
        occurrence = Occurrence(
            start=interval.start,
            end=interval.end,
            error=rule_error if exists else _NONEXISTENT_TIME_ERROR,
            pending_overlap_count=schedule.count_pending_overlaps(interval),
        )
        occurrences.append(occurrence)
        if occurrence.error is None:
            accepted.append(Booking(interval.start, interval.end, _UNSAVED_ID, user_id))
    return occurrences
