from datetime import date, datetime
from operator import not_
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StrictBool

from slotline.booking.intervals import Interval
from slotline.core.errors import ErrorSummary, FieldError
from slotline.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from slotline.core.schema_types import (
    EMPTY_AS_NONE,
    ApiModel,
    BodyId,
    Id,
    MinuteTimestamp,
    Timestamp,
    constrain_text,
)
from slotline.domains.availability.schemas import Timeline
from slotline.domains.schedules.closures import Closure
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
    # The defaults are for a response that an earlier version stored with an Idempotency-Key.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: int
    resource_id: int
    user_id: int
    series_id: int | None
    start: datetime
    end: datetime
    description: str | None = Field(description="Null for a caller who may not read it.")
    description_shared: bool = False
    status: ReservationStatus
    reviewed_by: int | None
    reviewed_at: datetime | None
    reject_reason: str | None
    checked_in_at: datetime | None = None
    version: int
    created_at: datetime
    updated_at: datetime
    resource_name: str
    resource_location: str | None = None
    user_display_name: str
    allow_release: bool = False
    check_in_deadline: datetime | None = Field(
        default=None, description="When the reservation is released unless somebody checks in."
    )
    closure: Closure | None = None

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


class AssessedReservation(Reservation):
    """The added fields are 0 and null unless the caller can review the reservation."""

    overlapping_pending_count: int
    conflict: FieldError | None


class ReservationDetail(AssessedReservation):
    history: list[ReservationEvent]


class ReservationPage(Page[Reservation]):
    pass


class ChangeQuery(ApiModel):
    """Lets a client follow a `reservations_changed` event with one request."""

    changed_id: list[Id] = Field(default_factory=list, max_length=MAX_PAGE_SIZE)


class ChangeResult(ApiModel):
    changed_reservations: list[Reservation] | None = Field(
        default=None,
        exclude_if=lambda reservations: reservations is None,
        description="Only with `changedId`: those of its reservations that the caller may see.",
    )


class ApprovalQuery(ChangeQuery, PageQuery):
    id: list[Id] = Field(default_factory=list, max_length=MAX_PAGE_SIZE)


class ReservationQuery(PageQuery):
    id: list[Id] = Field(default_factory=list, max_length=MAX_PAGE_SIZE)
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
    # Left out at their defaults, so that the hash stored with an Idempotency-Key stays valid.
    description_shared: StrictBool = Field(default=False, exclude_if=not_)
    owner_id: BodyId | None = Field(
        default=None,
        exclude_if=not_,
        description="Another user, if the caller administers the resource.",
    )


class ReservationUpdate(IntervalRequest):
    description: Description | None = None
    description_shared: StrictBool | None = Field(default=None, description="Null keeps it.")
    version: Version | None = None


class StatusChange(ApiModel):
    version: Version | None = None


class ReasonedStatusChange(StatusChange):
    reason: Reason | None = None


class ReservationReference(ApiModel):
    id: BodyId
    version: Version | None = None


class BulkRejection(ApiModel):
    reservations: list[ReservationReference] = Field(min_length=1, max_length=MAX_PAGE_SIZE)
    reason: Reason | None = None


class TransitionResult(ApiModel):
    """A reservation's state after the attempt, and why it did not change, if it did not."""

    reservation: Reservation
    error: ErrorSummary | None


class BulkResult(ApiModel):
    results: list[TransitionResult]


class ApprovedReservation(Reservation):
    competing_requests: list[Reservation] = Field(
        description="The pending requests that this approval made impossible."
    )


class ReservationCancellation(ApiModel):
    """The operator's selection. Its conditions combine with AND."""

    reservations: list[ReservationReference] = Field(default_factory=list)
    series_id: Id | None = None
    user_id: Id | None = None
    resource_id: Id | None = None
    first_day: date | None = None
    last_day: date | None = None
    reason: Annotated[str, constrain_text(min_length=1, max_length=MAX_REASON_LENGTH)]
    dry_run: bool = False


class Approval(AssessedReservation):
    user_groups: list[str]
    availability: Timeline = Field(
        description="The time around the start. `pending` holds the other requests, merged."
    )


class ApprovalPage(ChangeResult, Page[Approval]):
    waiting_count: int
