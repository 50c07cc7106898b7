from datetime import datetime
from typing import Annotated

from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, constrain_text
from slotline.domains.reservations.schemas import IntervalRequest, Reservation
from slotline.models.blackouts import MAX_REASON_LENGTH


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
