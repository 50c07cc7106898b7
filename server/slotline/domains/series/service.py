from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, insert, select

from slotline.booking.intervals import Interval
from slotline.booking.rules import check_allowed_groups, check_duration, find_violation
from slotline.booking.schedule import Booking, BookingPolicy, Requester
from slotline.core.errors import ApiError, ErrorCode, FieldError, FieldErrorCode, InvalidFieldError
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.reservations.assessments import assess_for_caller
from slotline.domains.reservations.selects import SELECT_VISIBLE, START_ORDER, fetch_reservations
from slotline.domains.reservations.service import save_requests
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.policies import load_policy, lock_policy, require_active
from slotline.domains.schedules.queries import load_request_schedules
from slotline.domains.schedules.requesters import resolve_requester
from slotline.domains.series.recurrence import expand_recurrence
from slotline.domains.series.schemas import (
    CreatedSeries,
    Occurrence,
    Series,
    SeriesCreate,
    SeriesPreview,
    SkippedOccurrence,
)
from slotline.models.reservations import ReservationRow, SeriesRow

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
_SELECT_OCCURRENCES = SELECT_VISIBLE.where(
    ReservationRow.series_id == bindparam("series_id")
).order_by(*START_ORDER)


async def preview_series(context: RequestContext, request: SeriesCreate) -> SeriesPreview:
    policy = await load_policy(context.connection, request.resource_id)
    require_active(policy)
    requester = await resolve_requester(context, policy, request.owner_id)
    return SeriesPreview(occurrences=await _check_occurrences(context, policy, request, requester))


async def create_series(context: WriteContext, request: SeriesCreate) -> CreatedSeries:
    policy = await lock_policy(context.connection, request.resource_id)
    require_active(policy)
    requester = await resolve_requester(context, policy, request.owner_id)
    occurrences = await _check_occurrences(context, policy, request, requester)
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

    recurrence = request.recurrence.model_dump(mode="json", exclude_none=True)
    series_row = {"time_zone": request.time_zone, "recurrence": recurrence}
    series_id = (await context.connection.execute(_INSERT_SERIES, series_row)).scalar_one()
    is_automatic = policy.is_automatic_for(requester)
    items = await save_requests(
        context, request, bookable, is_automatic=is_automatic, series_id=series_id
    )
    return CreatedSeries(series_id=series_id, items=items, skipped_occurrences=skipped)


async def get_series(context: RequestContext, series_id: int) -> Series:
    parameters = {"series_id": series_id, **build_caller_parameters(context.user)}
    items = fetch_reservations(await context.connection.execute(_SELECT_OCCURRENCES, parameters))
    if not items:
        raise ApiError(ErrorCode.NOT_FOUND)
    row = (await context.connection.execute(_SELECT_SERIES, parameters)).mappings().one()
    assessed = await assess_for_caller(context, items)
    return Series.model_validate({**row, "series_id": series_id, "items": assessed})


async def _check_occurrences(
    context: RequestContext, policy: BookingPolicy, request: SeriesCreate, requester: Requester
) -> list[Occurrence]:
    """Check each occurrence as if the bookable ones before it were already saved."""
    violation = check_allowed_groups(policy, requester) or check_duration(policy, request.interval)
    if violation:
        raise violation.build_exception()
    expanded = expand_recurrence(request.interval, request.recurrence, ZoneInfo(request.time_zone))
    schedules = await load_request_schedules(
        context.connection, [(policy, interval) for interval, _ in expanded]
    )

    occurrences = []
    accepted: list[Booking] = []
    for (interval, exists), schedule in zip(expanded, schedules, strict=True):
        # As approved, because a series is approved as a whole, with the buffer between its dates.
        schedule.approved.extend(accepted)
        violation = find_violation(policy, schedule, interval, requester, context.now)
        rule_error = violation.error if violation else None
        occurrence = Occurrence(
            start=interval.start,
            end=interval.end,
            error=rule_error if exists else _NONEXISTENT_TIME_ERROR,
            pending_overlap_count=schedule.count_pending_overlaps(interval),
        )
        occurrences.append(occurrence)
        if occurrence.error is None:
            accepted.append(Booking(interval.start, interval.end, _UNSAVED_ID, requester.id))
    return occurrences
