from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from slotline.core.errors import ErrorSummary, FieldError
from slotline.core.schema_types import ApiModel, BodyId, TimeZoneName
from slotline.domains.reservations.schemas import Reason, Reservation, ReservationCreate, Version

MAX_OCCURRENCE_COUNT = 104
MAX_INTERVAL = 99

IsoWeekday = Annotated[int, Field(ge=1, le=7, strict=True)]


class Recurrence(ApiModel):
    frequency: Literal["daily", "weekly", "monthly"]
    interval: int = Field(default=1, ge=1, le=MAX_INTERVAL, strict=True)
    weekdays: Annotated[list[IsoWeekday], Field(max_length=7)] | None = Field(
        default=None, description="Only for weekly. The default is the weekday of the start."
    )
    occurrence_count: int = Field(ge=1, le=MAX_OCCURRENCE_COUNT, strict=True)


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
    recurrence: Recurrence
    items: list[Reservation]


class OccurrenceReference(ApiModel):
    id: BodyId
    version: Version | None = None


class SeriesStatusChange(ApiModel):
    occurrences: (
        Annotated[list[OccurrenceReference], Field(max_length=MAX_OCCURRENCE_COUNT)] | None
    ) = Field(default=None, description="The default is every pending occurrence.")


class SeriesRejection(SeriesStatusChange):
    reason: Reason | None = None


class OccurrenceResult(ApiModel):
    reservation: Reservation
    error: ErrorSummary | None


class SeriesResult(ApiModel):
    series_id: int
    results: list[OccurrenceResult]
