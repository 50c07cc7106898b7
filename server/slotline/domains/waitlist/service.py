"""A member's own waitlist entries."""

from sqlalchemy import bindparam, delete, insert, select

from slotline.booking.intervals import Interval
from slotline.booking.schedule import BookingPolicy
from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.schedules.policies import lock_policy, require_active
from slotline.domains.schedules.violations import find_violations
from slotline.domains.waitlist.schemas import WaitlistEntry, WaitlistEntryCreate
from slotline.models.resources import ResourceRow
from slotline.models.waitlist import WaitlistEntryRow

MAX_ENTRIES_PER_USER = 50

# Refusals that describe the resource's schedule, which can change, and not the request itself.
_WAITABLE_CODES = {
    FieldErrorCode.OVERLAPS_APPROVED,
    FieldErrorCode.OVERLAPS_PENDING,
    FieldErrorCode.BUFFER_CONFLICT,
    FieldErrorCode.IN_BLACKOUT,
    FieldErrorCode.OUTSIDE_OPENING_HOURS,
    FieldErrorCode.TOO_FAR_AHEAD,
    FieldErrorCode.QUOTA_EXCEEDED,
}

_SELECT_OWN_ENTRIES = (
    select(
        WaitlistEntryRow.id,
        WaitlistEntryRow.resource_id,
        ResourceRow.name.label("resource_name"),
        WaitlistEntryRow.start_at.label("start"),
        WaitlistEntryRow.end_at.label("end"),
        WaitlistEntryRow.created_at,
    )
    .join_from(WaitlistEntryRow, ResourceRow)
    .where(
        WaitlistEntryRow.user_id == bindparam("user_id"), WaitlistEntryRow.end_at > bindparam("now")
    )
    .order_by(WaitlistEntryRow.start_at, WaitlistEntryRow.id)
)
_INSERT_ENTRY = insert(WaitlistEntryRow).returning(WaitlistEntryRow.id)


async def list_entries(context: RequestContext) -> list[WaitlistEntry]:
    parameters = {"user_id": context.user.id, "now": context.now}
    rows = fetch_dicts(await context.connection.execute(_SELECT_OWN_ENTRIES, parameters))
    return [WaitlistEntry.model_validate(row) for row in rows]


async def create_entry(context: WriteContext, request: WaitlistEntryCreate) -> WaitlistEntry:
    """Add an entry, or return the caller's existing one for the same resource and times."""
    # With the lock, a concurrent release either precedes the check or finds the entry.
    policy = await lock_policy(context.connection, request.resource_id)
    require_active(policy)
    interval = Interval(request.start, request.end)
    entries = await list_entries(context)
    for entry in entries:
        if (
            entry.resource_id == request.resource_id
            and Interval(entry.start, entry.end) == interval
        ):
            return entry
    await _require_waitable(context, policy, interval)
    if len(entries) >= MAX_ENTRIES_PER_USER:
        raise InvalidFieldError(
            "start",
            FieldErrorCode.TOO_MANY_ENTRIES,
            f"A user can have at most {MAX_ENTRIES_PER_USER} waitlist entries",
            {"maxCount": MAX_ENTRIES_PER_USER},
        )
    inserted = await context.connection.execute(
        _INSERT_ENTRY,
        {
            "resource_id": request.resource_id,
            "user_id": context.user.id,
            "start_at": request.start,
            "end_at": request.end,
            "created_at": context.now,
        },
    )
    return WaitlistEntry(
        id=inserted.scalar_one(),
        resource_id=request.resource_id,
        resource_name=policy.resource_name,
        start=request.start,
        end=request.end,
        created_at=context.now,
    )


async def delete_entry(context: WriteContext, entry_id: int) -> None:
    statement = delete(WaitlistEntryRow).filter_by(id=entry_id, user_id=context.user.id)
    if (await context.connection.execute(statement)).rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND)


async def _require_waitable(
    context: WriteContext, policy: BookingPolicy, interval: Interval
) -> None:
    request = (policy, interval, context.user.id)
    [violation] = await find_violations(context.connection, [request], context.now)
    if violation is None:
        raise InvalidFieldError(
            "start", FieldErrorCode.ALREADY_AVAILABLE, "This time can be reserved now"
        )
    if violation.error.code not in _WAITABLE_CODES:
        raise violation.build_exception()
