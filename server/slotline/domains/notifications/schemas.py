from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from slotline.core.pagination import MAX_PAGE_SIZE, Page
from slotline.core.schema_types import MAX_ID, ApiModel, BodyId
from slotline.models.notifications import NotificationType
from slotline.models.reservations import FinalStatus


class NotificationParams(ApiModel):
    """The values from which the app and the mail templates write a notification's text."""

    resource_name: str | None = None
    actor_display_name: str | None = None
    start: datetime | None = None
    end: datetime | None = None
    status: FinalStatus | None = None
    reason: str | None = None
    preview: str | None = None
    series_id: int | None = None
    occurrence_count: int | None = None


class Notification(ApiModel):
    id: int
    user_id: int
    type: NotificationType
    ref_id: int
    resource_id: int
    title: str
    params: NotificationParams
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[Notification]):
    unread_count: int


class UnreadCount(ApiModel):
    unread_count: int


class NotificationSelection(ApiModel):
    ids: Annotated[list[BodyId], Field(max_length=MAX_PAGE_SIZE)] | None = None
    max_id: Annotated[int, Field(strict=True, ge=0, le=MAX_ID)] | None = None

    @model_validator(mode="after")
    def require_one_selector(self) -> Self:
        if (self.ids is None) == (self.max_id is None):
            raise ValueError("exactly one of ids and maxId is required")
        return self
