"""Who receives each type of notification, as conditions on the users table."""

from datetime import timedelta

from sqlalchemy import bindparam, select, union

from slotline.domains.schedules.windows import WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceAdminRow

# How long after the end of a reservation its owner still receives the resource's messages.
PARTICIPATION_PERIOD = timedelta(days=90)

_ADMINISTRATOR_IDS = (
    select(ResourceAdminRow.user_id)
    .join(UserRow)
    .where(ResourceAdminRow.resource_id == bindparam("resource_id"), UserRow.role == "admin")
)
_PARTICIPANT_IDS = select(ReservationRow.user_id).where(
    ReservationRow.resource_id == bindparam("resource_id"),
    filter_ends_after(WINDOW_START, bindparam("resource_id")),
    IS_PENDING_OR_APPROVED,
)

IS_ADMINISTRATOR = UserRow.id.in_(_ADMINISTRATOR_IDS)
IS_OWNER = UserRow.id == bindparam("owner_id")
IS_MESSAGE_RECIPIENT = UserRow.id.in_(union(_ADMINISTRATOR_IDS, _PARTICIPANT_IDS)) & (
    UserRow.id != bindparam("sender_id")
)
