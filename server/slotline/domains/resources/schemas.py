from typing import Annotated

from pydantic import Field

from slotline.booking.local_time import DayHours
from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, MinuteTimestamp, constrain_text
from slotline.models.resources import MAX_CAPACITY, MAX_LOCATION_LENGTH, Approval


class Administrator(ApiModel):
    id: int
    display_name: str


class OpeningHours(DayHours):
    weekday: int


class BaseRules(ApiModel):
    """The rules that have one form for members and for the operator."""

    buffer_minutes: int
    max_advance_days: int | None
    weekly_quota_minutes: int | None
    approval: Approval
    allow_release: bool
    check_in_minutes: int | None
    allowed_groups: list[str]
    automatic_groups: list[str]


class ResourceRules(BaseRules):
    opening_hours: list[OpeningHours]


class BaseResource(ApiModel):
    """The fields that have one form for members and for the operator."""

    id: int
    name: str
    type: str
    description: str | None
    max_booking_minutes: int
    location: str | None
    capacity: int | None
    icon: str | None
    active: bool
    photo_id: str | None


class Resource(BaseResource):
    administrators: list[Administrator]
    rules: ResourceRules
    can_reserve: bool = Field(description="False if the caller is in none of `allowedGroups`")
    is_instant: bool = Field(description="Whether the caller's requests are approved at once")
    is_favorite: bool
    pending_overlap_count: int | None


class ResourcePage(Page[Resource]):
    pass


class ResourceQuery(ApiModel):
    available_from: MinuteTimestamp | None = None
    available_to: MinuteTimestamp | None = None
    location: Annotated[str, constrain_text(max_length=MAX_LOCATION_LENGTH)] | None = None
    min_capacity: Annotated[int, Field(ge=0, le=MAX_CAPACITY)] | None = None
