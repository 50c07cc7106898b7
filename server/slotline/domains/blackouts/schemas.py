from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field

from slotline.booking.intervals import Interval
from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, constrain_text
from slotline.core.visible_text import VISIBLE_TEXT
from slotline.domains.reservations.schemas import IntervalRequest, Reservation
from slotline.models.blackouts import MAX_REASON_LENGTH

MAX_LISTED_RESERVATIONS = 1000

_Reason = Annotated[str, constrain_text(min_length=1, max_length=MAX_REASON_LENGTH), VISIBLE_TEXT]


class Blackout(ApiModel):
    id: int
    resource_id: int
    start: datetime
    end: datetime
    reason: str

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


class BlackoutPage(Page[Blackout]):
    pass


class BlackoutCreate(IntervalRequest):
    reason: _Reason


class BlackoutRequest(BlackoutCreate):
    """The body together with the path, both of which an idempotency key must match."""

    resource_id: int


class BlackoutFields(ApiModel):
    """The operator's input. A time without an offset is in the organisation's time zone."""

    start: datetime
    end: datetime
    reason: _Reason


class CreatedBlackout(Blackout):
    # The default is for a response that an earlier version stored with an Idempotency-Key.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    affected_reservations: list[Reservation] = Field(
        description=f"The first {MAX_LISTED_RESERVATIONS} of `affectedCount`, by start."
    )
    affected_count: int = Field(default_factory=lambda fields: len(fields["affected_reservations"]))
