from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from slotline.core.id_pagination import IdPageQuery
from slotline.core.pagination import Page
from slotline.core.schema_types import ApiModel, BodyId, Id, constrain_text
from slotline.core.visible_text import VISIBLE_TEXT
from slotline.models.messages import MAX_BODY_LENGTH

Subscription = Literal["following", "muted", "default"]


class Message(ApiModel):
    id: int
    resource_id: int
    sender_id: int
    body: str
    sent_at: datetime
    sender_display_name: str
    sender_is_administrator: bool


class MessagePage(Page[Message]):
    subscription: Subscription
    is_recipient: bool = Field(description="Whether a new message would notify the caller")


class SubscriptionChange(ApiModel):
    state: Subscription


class MessageQuery(IdPageQuery):
    resource_id: Id


class MessageCreate(ApiModel):
    resource_id: BodyId
    body: Annotated[str, constrain_text(min_length=1, max_length=MAX_BODY_LENGTH), VISIBLE_TEXT]
