"""Cancellations by the server operator, who is not a user."""

from datetime import datetime
from typing import Annotated

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, select

from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.schema_types import constrain_text
from slotline.domains.notifications.events import notify_reservation_reviewed
from slotline.domains.reservations.notifications import summarize_reservations
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.statements import set_status
from slotline.domains.schedules.policies import lock_resources
from slotline.models.reservations import IS_PENDING, MAX_REASON_LENGTH, ReservationRow

_REQUIRED_REASON: TypeAdapter[str] = TypeAdapter(
    Annotated[str, constrain_text(min_length=1, max_length=MAX_REASON_LENGTH)]
)


async def cancel_reservation_as_operator(
    connection: Transaction,
    reservation_id: int,
    *,
    reason: str,
    now: datetime,
    mail_enabled: bool,
) -> Reservation:
    """Cancel a pending or approved reservation and notify its owner."""
    reason = _parse_reason(reason)
    statuses = await _lock_statuses(connection, ReservationRow.id == reservation_id)
    status = statuses.get(reservation_id)
    if status is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Reservation {reservation_id} does not exist")
    if status in ("cancelled", "rejected"):
        code = ErrorCode.ALREADY_CANCELLED if status == "cancelled" else ErrorCode.ALREADY_REVIEWED
        raise ApiError(code, f"Reservation {reservation_id} was already {status}")

    [reservation] = await set_status(
        connection, [reservation_id], "cancelled", actor_id=None, now=now, reason=reason
    )
    await notify_reservation_reviewed(
        connection,
        summarize_reservations([reservation]),
        owner_id=reservation.user_id,
        status="cancelled",
        actor_display_name=None,
        reason=reason,
        now=now,
        mail_enabled=mail_enabled,
    )
    return reservation


async def cancel_pending_reservations_of_user(
    connection: Transaction, user_id: int, *, now: datetime
) -> list[Reservation]:
    """Cancel without notifying. Call it before updating the user's row, which is locked last."""
    statuses = await _lock_statuses(connection, IS_PENDING & (ReservationRow.user_id == user_id))
    return await set_status(connection, list(statuses), "cancelled", actor_id=None, now=now)


async def _lock_statuses(connection: Transaction, is_target: ColumnElement[bool]) -> dict[int, str]:
    """Lock the targets' resources and then the targets, and return each target's status."""
    await lock_resources(connection, select(ReservationRow.resource_id).where(is_target))
    result = await connection.execute(
        select(ReservationRow.id, ReservationRow.status)
        .where(is_target)
        .with_for_update(key_share=True)
    )
    return {row.id: row.status for row in result}


def _parse_reason(text: str) -> str:
    try:
        return _REQUIRED_REASON.validate_python(text)
    except ValidationError as error:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, f"The reason must have 1 to {MAX_REASON_LENGTH} characters"
        ) from error
