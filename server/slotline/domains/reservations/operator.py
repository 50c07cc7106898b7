"""Cancellations by the server operator, who is not a user."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.reservations.locking import lock_matching_reservations
from slotline.domains.reservations.operator_search import (
    IS_CANCELLABLE,
    ReservationSearch,
    build_search_conditions,
)
from slotline.domains.reservations.schemas import (
    Reservation,
    ReservationCancellation,
    ReservationReference,
)
from slotline.domains.reservations.transition_table import CANCEL, CANCEL_AS_OPERATOR
from slotline.domains.reservations.transitions import OPERATOR, apply_transition
from slotline.domains.schedules.policies import lock_resources
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import IS_PENDING, ReservationRow
from slotline.models.resources import ResourceRow


async def cancel_reservations(
    context: OperatorContext, fields: ReservationCancellation
) -> list[Reservation]:
    """Cancel all that `fields` select and notify the owners. A dry run returns them unchanged."""
    selected = await lock_matching_reservations(
        context.connection, await _build_condition(context, fields)
    )
    _check_references(fields.reservations, selected)
    if fields.dry_run or not selected:
        return selected

    resource_names = {item.resource_name for item in selected}
    await record_activity(
        context,
        "reservation.cancel",
        resource_names.pop() if len(resource_names) == 1 else "",
        subject_id=selected[0].id if len(selected) == 1 else None,
        details={"count": len(selected), "reason": fields.reason},
    )
    return await apply_transition(context, CANCEL_AS_OPERATOR, selected, OPERATOR, fields.reason)


async def cancel_requests_of_users(
    context: OperatorContext, user_ids: Collection[int]
) -> list[Reservation]:
    """Cancel the pending requests of users who are about to be deactivated.

    Every resource is locked, so a concurrent create is either cancelled here or waits, and then
    finds its owner inactive.
    """
    await lock_resources(context.connection, select(ResourceRow.id))
    is_owned = filter_by_ids(ReservationRow.user_id, user_ids)
    requests = await lock_matching_reservations(context.connection, IS_PENDING & is_owned)
    return await apply_transition(context, CANCEL, requests, OPERATOR)


async def _build_condition(
    context: OperatorContext, fields: ReservationCancellation
) -> ColumnElement[bool]:
    search = ReservationSearch(
        period="all",
        series_id=fields.series_id,
        user_id=fields.user_id,
        resource_id=fields.resource_id,
        first_day=fields.first_day,
        last_day=fields.last_day,
    )
    time_zone = (await load_organisation_settings(context.connection)).time_zone
    conditions = build_search_conditions(search, context.now, time_zone)
    if fields.reservations:
        ids = [item.id for item in fields.reservations]
        return and_(filter_by_ids(ReservationRow.id, ids), *conditions)
    if not conditions:
        message = "Select reservations by id, series, user, resource or dates"
        raise InvalidFieldError("reservations", FieldErrorCode.REQUIRED, message)
    # What has ended is history, which only its id can cancel.
    return and_(IS_CANCELLABLE, ReservationRow.end_at > context.now, *conditions)


def _check_references(references: list[ReservationReference], selected: list[Reservation]) -> None:
    selected_by_id = {item.id: item for item in selected}
    for reference in references:
        params = {"reservationId": reference.id}
        reservation = selected_by_id.get(reference.id)
        if reservation is None:
            message = f"Reservation {reference.id} does not exist or does not match the conditions"
            raise ApiError(ErrorCode.NOT_FOUND, message, params=params)
        if error := CANCEL_AS_OPERATOR.find_state_error(reservation, reference.version):
            is_stale = error.code == ErrorCode.VERSION_MISMATCH
            cause = "has changed" if is_stale else f"was already {reservation.status}"
            raise ApiError(error.code, f"Reservation {reference.id} {cause}", params=params)
