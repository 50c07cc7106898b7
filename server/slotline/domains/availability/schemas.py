from datetime import datetime
from typing import Literal

from pydantic import Field, with_config
from typing_extensions import TypedDict

from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, Id, MinuteTimestamp, Timestamp, TimeZoneName

ClosedKind = Literal["hours", "blackout", "buffer", "advance_limit"]


# Dicts, because one response has up to 15,000 intervals and models are slow to build.
@with_config(ApiModel.model_config)
class ReservedInterval(TypedDict):
    reservation_id: int
    start: datetime
    end: datetime


@with_config(ApiModel.model_config)
class LabelledInterval(ReservedInterval):
    user_id: int
    user_display_name: str
    description: str | None


class ClosedInterval(TypedDict):
    start: datetime
    end: datetime
    kind: ClosedKind
    reason: str | None


class Timeline(ApiModel):
    resource_id: int
    approved: list[ReservedInterval]
    pending: list[ReservedInterval]
    closed: list[ClosedInterval]


class QuotaWeek(ApiModel):
    start: datetime
    end: datetime
    remaining_minutes: int


class Availability(ApiModel):
    resource_id: int
    approved: list[LabelledInterval]
    pending: list[LabelledInterval]
    closed: list[ClosedInterval]
    quota_weeks: list[QuotaWeek] = Field(description="The caller's. Empty without a quota.")


class AvailabilityQuery(ApiModel):
    window_start: Timestamp = Field(alias="from")
    window_end: Timestamp = Field(alias="to")
    resource_id: Id | None = None


class Suggestion(ApiModel):
    start: datetime
    end: datetime
    pending_overlap_count: int


class SuggestionPage(Page[Suggestion]):
    pass


class SuggestionQuery(ApiModel):
    start: MinuteTimestamp
    end: MinuteTimestamp
    exclude_reservation_id: Id | None = None
    owner_id: Id | None = None
    time_zone: TimeZoneName | None = Field(
        default=None, description="Where it should be daytime. The default is the organisation's."
    )
