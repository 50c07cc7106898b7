"""What a caller sees of reservations. Execute these with build_caller_parameters."""

from sqlalchemy import bindparam, case

from slotline.domains.schedules.access import filter_administered
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow

IS_OWNED = ReservationRow.user_id == bindparam("caller_id")
IS_ADMINISTERED = filter_administered(ReservationRow.resource_id)
IS_INVOLVED = IS_OWNED | IS_ADMINISTERED
IS_VISIBLE = IS_PENDING_OR_APPROVED | IS_INVOLVED
READABLE_DESCRIPTION = case(
    (ReservationRow.description_shared | IS_INVOLVED, ReservationRow.description)
)
