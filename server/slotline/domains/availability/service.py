from datetime import timedelta

from slotline.booking.intervals import Interval
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.availability.schemas import Availability, AvailabilityQuery
from slotline.domains.availability.timeline import build_availability
from slotline.domains.context import RequestContext
from slotline.domains.schedules.policies import load_active_policy, load_policies
from slotline.domains.schedules.queries import load_schedules

MAX_DAYS_FOR_ALL_RESOURCES = 32
MAX_DAYS_FOR_ONE_RESOURCE = 366


async def list_availability(
    context: RequestContext, query: AvailabilityQuery
) -> list[Availability]:
    window = Interval(query.window_start, query.window_end)
    if query.resource_id is None:
        _check_window(window, MAX_DAYS_FOR_ALL_RESOURCES)
        policies = await load_policies(context.connection)
    else:
        _check_window(window, MAX_DAYS_FOR_ONE_RESOURCE)
        policies = [await load_active_policy(context.connection, query.resource_id)]
    schedules = await load_schedules(
        context.connection, [(policy.resource_id, window.pad(policy.buffer)) for policy in policies]
    )
    return [
        build_availability(policy, schedule, window, context.now)
        for policy, schedule in zip(policies, schedules, strict=True)
    ]


def _check_window(window: Interval, max_days: int) -> None:
    if window.end <= window.start:
        raise InvalidFieldError("to", FieldErrorCode.NOT_AFTER_START, "`to` must be after `from`")
    if window.end - window.start > timedelta(days=max_days):
        raise InvalidFieldError(
            "to",
            FieldErrorCode.RANGE_TOO_LONG,
            f"The range may span at most {max_days} days",
            {"maxDays": max_days},
        )
