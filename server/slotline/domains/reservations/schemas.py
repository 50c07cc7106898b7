from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from slotline.booking.intervals import Interval
from slotline.core.errors import FieldError
from slotline.core.pagination import Page, PageQuery
from slotline.core.schema_types import (
    EMPTY_AS_NONE,
    ApiModel,
    BodyId,
    Id,
    MinuteTimestamp,
    Timestamp,
    constrain_text,
)
from slotline.domains.availability.schemas import Availability
from slotline.models.reservations import (
    MAX_DESCRIPTION_LENGTH,
    MAX_REASON_LENGTH,
    EventType,
    ReservationStatus,
)

Description = Annotated[str, constrain_text(max_length=MAX_DESCRIPTION_LENGTH), EMPTY_AS_NONE]
Reason = Annotated[str, constrain_text(max_length=MAX_REASON_LENGTH), EMPTY_AS_NONE]
Version = Annotated[int, Field(strict=True)]


class Reservation(ApiModel):
    id: int
    resource_id: int
    user_id: int
    series_id: int | None
    start: datetime
    end: datetime
    description: str | None
    status: ReservationStatus
    reviewed_by: int | None
    reviewed_at: datetime | None
    reject_reason: str | None
    version: int
    created_at: datetime
    updated_at: datetime
    resource_name: str
    user_display_name: str

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


class ReservationEvent(ApiModel):
    type: EventType
    actor_id: int | None
    actor_display_name: str | None
    occurred_at: datetime
    start: datetime
    end: datetime
    reason: str | None


class ReservationDetail(Reservation):
    history: list[ReservationEvent]


class ReservationPage(Page[Reservation]):
    pass


class ReservationQuery(PageQuery):
    window_start: Timestamp | None = Field(default=None, alias="from")
    window_end: Timestamp | None = Field(default=None, alias="to")
    resource_id: Id | None = None
    mine: bool = False
    status: list[ReservationStatus] = Field(default_factory=list)
    order: Literal["asc", "desc"] = "asc"


class IntervalRequest(ApiModel):
    start: MinuteTimestamp
    end: MinuteTimestamp

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


class ReservationCreate(IntervalRequest):
    resource_id: BodyId
    description: Description | None = None


class ReservationUpdate(IntervalRequest):
    description: Description | None = None
    version: Version | None = None


class StatusChange(ApiModel):
    version: Version | None = None


class Rejection(StatusChange):
    reason: Reason | None = None


class Approval(Reservation):
    overlapping_pending_count: int
    conflict: FieldError | None
    availability: Availability


class ApprovalPage(Page[Approval]):
    waiting_count: int
