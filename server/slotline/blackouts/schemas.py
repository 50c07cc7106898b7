from datetime import datetime
from typing import Annotated

from slotline.blackouts.models import MAX_REASON_LENGTH
from slotline.pagination import Page
from slotline.reservations.schemas import IntervalRequest, Reservation
from slotline.schema_types import ApiModel, constrain_text


class Blackout(ApiModel):
    id: int
    resource_id: int
    start: datetime
    end: datetime
    reason: str


class BlackoutPage(Page[Blackout]):
    pass


class BlackoutCreate(IntervalRequest):
    reason: Annotated[str, constrain_text(min_length=1, max_length=MAX_REASON_LENGTH)]


class CreatedBlackout(Blackout):
    affected_reservations: list[Reservation]
