from slotline.booking.local_time import DayHours
from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, MinuteTimestamp


class Administrator(ApiModel):
    id: int
    display_name: str


class OpeningHours(DayHours):
    weekday: int


class ResourceRules(ApiModel):
    opening_hours: list[OpeningHours]
    buffer_minutes: int
    max_advance_days: int | None
    weekly_quota_minutes: int | None


class Resource(ApiModel):
    id: int
    name: str
    type: str
    description: str | None
    max_booking_minutes: int
    active: bool
    administrators: list[Administrator]
    photo_id: str | None
    rules: ResourceRules
    pending_overlap_count: int | None


class ResourcePage(Page[Resource]):
    pass


class ResourceQuery(ApiModel):
    available_from: MinuteTimestamp | None = None
    available_to: MinuteTimestamp | None = None
