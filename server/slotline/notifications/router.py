from typing import Annotated

from fastapi import APIRouter, Query

from slotline.http.dependencies import Context
from slotline.id_pagination import IdPageQuery
from slotline.notifications import service
from slotline.notifications.schemas import MarkReadBody, NotificationPage, UnreadCount

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: Context, query: Annotated[IdPageQuery, Query()]
) -> NotificationPage:
    """The caller's notifications: newest first, or in ascending order with `afterId`."""
    return await service.list_notifications(context, query)


@router.get("/notifications/unread-count")
async def get_unread_count(context: Context) -> UnreadCount:
    return await service.count_unread(context)


@router.post("/notifications/read")
async def mark_notifications_read(context: Context, body: MarkReadBody) -> UnreadCount:
    return await service.mark_read(context, body)
