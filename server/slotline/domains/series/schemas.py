from datetime import date, datetime
from operator import not_
from typing import Annotated, Literal

from pydantic import BeforeValidator, ConfigDict, Field, StrictBool

from slotline.core.errors import FieldError
from slotline.core.schema_types import ApiModel, TimeZoneName
from slotline.domains.reservations.schemas import (
    AssessedReservation,
    Reason,
    Reservation,
    ReservationCreate,
    ReservationReference,
    TransitionResult,
)

MAX_OCCURRENCE_COUNT = 104
MAX_INTERVAL = 99

IsoWeekday = Annotated[int, Field(ge=1, le=7, strict=True)]
WeekOfMonth = Literal[1, 2, 3, 4, -1]
# Pydantic alone would also accept a number, as a Unix time.
LocalDate = Annotated[date, BeforeValidator(lambda value: date.fromisoformat(str(value)))]


class Recurrence(ApiModel):
    model_config = ConfigDict(extra="forbid")

    frequency: Literal["daily", "weekly", "monthly"]
    interval: int = Field(default=1, ge=1, le=MAX_INTERVAL, strict=True)
    weekdays: Annotated[list[IsoWeekday], Field(max_length=7)] | None = Field(
        default=None,
        description="For weekly, by default the weekday of the start. One, with weekOfMonth.",
    )
    week_of_month: WeekOfMonth | None = Field(
        default=None, exclude_if=not_, description="For monthly. -1 is the last."
    )
    occurrence_count: int | None = Field(default=None, ge=1, le=MAX_OCCURRENCE_COUNT, strict=True)
    until_date: LocalDate | None = Field(
        default=None,
        exclude_if=not_,
        description="Instead of occurrenceCount: the last local date, included.",
    )


class SavedRecurrence(Recurrence):
    """In a response, unlike in a request's hash, a field is present even when it is null."""

    week_of_month: WeekOfMonth | None = None
    until_date: date | None = None


class SeriesCreate(ReservationCreate):
    time_zone: TimeZoneName
    recurrence: Recurrence
    skip_conflicts: StrictBool = False


class Occurrence(ApiModel):
    start: datetime
    end: datetime
    error: FieldError | None
    pending_overlap_count: int


class SeriesPreview(ApiModel):
    occurrences: list[Occurrence]


class SkippedOccurrence(ApiModel):
    start: datetime
    end: datetime
    error: FieldError


class CreatedSeries(ApiModel):
    series_id: int
    items: list[Reservation]
    skipped_occurrences: list[SkippedOccurrence]


class Series(ApiModel):
    series_id: int
    time_zone: str
    recurrence: SavedRecurrence
    items: list[AssessedReservation]


class SeriesStatusChange(ApiModel):
    occurrences: (
        Annotated[list[ReservationReference], Field(max_length=MAX_OCCURRENCE_COUNT)] | None
    ) = Field(
        default=None,
        description="By default every pending occurrence; in a release, every approved one ahead.",
    )


class ReasonedSeriesStatusChange(SeriesStatusChange):
    reason: Reason | None = None


class SeriesResult(ApiModel):
    series_id: int
    results: list[TransitionResult]


class ApprovedSeries(SeriesResult):
    competing_requests: list[Reservation]
