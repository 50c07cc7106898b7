from dataclasses import dataclass
from datetime import datetime

from slotline.models.reservations import ReservationStatus


# Not a Pydantic model, which would take five times the memory for each of 100,000 rows.
@dataclass(slots=True, kw_only=True)
class ImportedReservation:
    resource_id: int
    resource_name: str
    user_id: int
    username: str
    start: datetime
    end: datetime
    status: ReservationStatus
    description: str | None
    reviewed_by: int | None
    reviewed_at: datetime | None
    reject_reason: str | None
    created_at: datetime | None
