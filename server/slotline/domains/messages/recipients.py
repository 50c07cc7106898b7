"""Who is notified of a thread's messages, as conditions on the users table."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import BigInteger, bindparam, select, union

from slotline.domains.schedules.windows import WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.messages import SubscriptionRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceAdminRow

# How long after the end of a reservation its owner still receives the resource's messages.
PARTICIPATION_PERIOD = timedelta(days=90)

_RESOURCE_ID = bindparam("resource_id", type_=BigInteger)
_ADMINISTRATOR_IDS = (
    select(ResourceAdminRow.user_id)
    .join(UserRow)
    .where(ResourceAdminRow.resource_id == _RESOURCE_ID, UserRow.role == "admin")
)
_PARTICIPANT_IDS = select(ReservationRow.user_id).where(
    ReservationRow.resource_id == _RESOURCE_ID,
    filter_ends_after(WINDOW_START, _RESOURCE_ID),
    IS_PENDING_OR_APPROVED,
)
_SUBSCRIBER_IDS = select(SubscriptionRow.user_id).where(SubscriptionRow.resource_id == _RESOURCE_ID)
_FOLLOWER_IDS = _SUBSCRIBER_IDS.where(SubscriptionRow.state == "following")
_MUTED_USER_IDS = _SUBSCRIBER_IDS.where(SubscriptionRow.state == "muted")

IS_ADMINISTRATOR = UserRow.id.in_(_ADMINISTRATOR_IDS)
IS_RECIPIENT = UserRow.id.in_(
    union(_ADMINISTRATOR_IDS, _PARTICIPANT_IDS, _FOLLOWER_IDS)
) & UserRow.id.not_in(_MUTED_USER_IDS)


def build_recipient_parameters(resource_id: int, now: datetime) -> dict[str, Any]:
    """Return the parameters of a statement that uses IS_RECIPIENT."""
    return {"resource_id": resource_id, "window_start": now - PARTICIPATION_PERIOD}
