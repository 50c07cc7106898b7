from datetime import datetime

from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, BodyId, MinuteTimestamp


class WaitlistEntry(ApiModel):
    id: int
    resource_id: int
    resource_name: str
    start: datetime
    end: datetime
    created_at: datetime


class WaitlistPage(Page[WaitlistEntry]):
    pass


class WaitlistEntryCreate(ApiModel):
    resource_id: BodyId
    start: MinuteTimestamp
    end: MinuteTimestamp
