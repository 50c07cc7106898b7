from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import (
    IdempotencyKey,
    Reader,
    Writer,
)
from slotline.domains.idempotency.service import run_idempotent
from slotline.domains.messages import service
from slotline.domains.messages.schemas import Message, MessageCreate, MessagePage, MessageQuery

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
