from fastapi import APIRouter, Request

from slotline.api.dependencies import Context
from slotline.api.query_models import describe_query, parse_query
from slotline.core.id_pagination import IdPageQuery
from slotline.domains.notifications import service
from slotline.domains.notifications.schemas import (
    NotificationPage,
    NotificationSelection,
    UnreadCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications", openapi_extra=describe_query(IdPageQuery))
async def list_notifications(context: Context, request: Request) -> NotificationPage:
    """The caller's notifications: newest first, or in ascending order with `afterId`."""
    return await service.list_notifications(context, parse_query(request, IdPageQuery))


@router.get("/notifications/unread-count")
async def get_unread_count(context: Context) -> UnreadCount:
    return await service.count_unread_notifications(context)


@router.post("/notifications/read")
async def mark_notifications_read(context: Context, body: NotificationSelection) -> UnreadCount:
    return await service.mark_notifications_read(context, body)
