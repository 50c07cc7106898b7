from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from slotline.core.pagination import MAX_PAGE_SIZE, Page
from slotline.core.schema_types import MAX_ID, ApiModel, BodyId
from slotline.models.notifications import NotificationType
from slotline.models.reservations import FinalStatus

_IdBound = Annotated[int, Field(strict=True, ge=0, le=MAX_ID)]


class NotificationParams(ApiModel):
    """The values from which the app and the mail templates write a notification's text."""

    resource_name: str | None = None
    actor_display_name: str | None = None
    owner_display_name: str | None = None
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
    """Exactly one of: `ids`; `maxId`; `threadId`, which is a resource id, with `maxMessageId`."""

    ids: Annotated[list[BodyId], Field(max_length=MAX_PAGE_SIZE)] | None = None
    max_id: _IdBound | None = None
    thread_id: BodyId | None = None
    max_message_id: _IdBound | None = None

    @model_validator(mode="after")
    def require_one_selector(self) -> Self:
        given_fields = {name for name, value in self if value is not None}
        if given_fields not in ({"ids"}, {"max_id"}, {"thread_id", "max_message_id"}):
            raise ValueError("exactly one of ids, maxId and threadId with maxMessageId is required")
        return self
