from typing import Annotated

from fastapi import APIRouter, Query

from slotline.api.dependencies import Reader, Writer
from slotline.core.id_pagination import IdPageQuery
from slotline.domains.notifications import service
from slotline.domains.notifications.schemas import (
    NotificationPage,
    NotificationSelection,
    UnreadCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: Reader, query: Annotated[IdPageQuery, Query()]
) -> NotificationPage:
    """The caller's notifications: newest first, or in ascending order with `afterId`."""
    return await service.list_notifications(context, query)


@router.get("/notifications/unread-count")
async def get_unread_count(context: Reader) -> UnreadCount:
    return await service.count_unread_notifications(context)


@router.post("/notifications/read")
async def mark_notifications_read(context: Writer, body: NotificationSelection) -> UnreadCount:
    return await service.mark_notifications_read(context, body)
