from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import IdempotencyKey, Reader, Writer
from slotline.core.schema_types import Id
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.messages import service, subscriptions
from slotline.domains.messages.schemas import (
    Message,
    MessageCreate,
    MessagePage,
    MessageQuery,
    SubscriptionChange,
)

router = APIRouter(tags=["messages"])


@router.get("/messages")
async def list_messages(context: Reader, query: Annotated[MessageQuery, Query()]) -> MessagePage:
    """A resource's thread: newest first, or in ascending order with `afterId`."""
    return await service.list_messages(context, query)


@router.post("/messages", status_code=201)
async def send_message(
    context: Writer, body: MessageCreate, idempotency_key: IdempotencyKey = None
) -> Message:
    return await run_idempotent(
        context, idempotency_key, body, Message, lambda: service.send_message(context, body)
    )


@router.put("/resources/{resource_id}/subscription", status_code=204)
async def set_subscription(context: Writer, resource_id: Id, body: SubscriptionChange) -> None:
    """Follow or mute the resource's thread, or return to the default recipients."""
    await subscriptions.set_subscription(context, resource_id, body.state)
