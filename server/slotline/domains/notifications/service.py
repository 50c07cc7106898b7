from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, func, select, true

from slotline.core.database import fetch_dicts
from slotline.core.id_pagination import IdPageQuery, paginate_by_id
from slotline.core.pagination import split_page
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.notifications.read_state import build_read_update
from slotline.domains.notifications.schemas import (
    NotificationPage,
    NotificationSelection,
    UnreadCount,
)
from slotline.models.notifications import IS_UNREAD, NotificationRow

_IS_OWN = NotificationRow.user_id == bindparam("recipient_id")
_SELECT_UNREAD_COUNT = select(func.count().label("unread_count")).where(_IS_OWN, IS_UNREAD)


def _build_page_statement(*, ascending: bool) -> Select[*tuple[Any, ...]]:
    """Select a page and the unread count from one snapshot. An empty page is one row of NULLs."""
    own_rows = select(NotificationRow.__table__).where(_IS_OWN)
    page = paginate_by_id(own_rows, NotificationRow.id, ascending=ascending).subquery()
    unread = _SELECT_UNREAD_COUNT.subquery()
    return (
        select(unread, page)
        .outerjoin_from(unread, page, true())
        .order_by(page.c.id if ascending else page.c.id.desc())
    )


_SELECT_ASCENDING_PAGE = _build_page_statement(ascending=True)
_SELECT_DESCENDING_PAGE = _build_page_statement(ascending=False)


async def list_notifications(context: RequestContext, query: IdPageQuery) -> NotificationPage:
    statement = _SELECT_ASCENDING_PAGE if query.is_ascending else _SELECT_DESCENDING_PAGE
    parameters = {"recipient_id": context.user.id, **query.build_parameters()}
    rows = fetch_dicts(await context.connection.execute(statement, parameters))
    items, next_cursor = split_page(
        [row for row in rows if row["id"] is not None], query.limit, lambda row: row["id"]
    )
    return NotificationPage.model_validate(
        {"items": items, "next_cursor": next_cursor, "unread_count": rows[0]["unread_count"]}
    )


async def count_unread_notifications(context: RequestContext) -> UnreadCount:
    parameters = {"recipient_id": context.user.id}
    result = await context.connection.execute(_SELECT_UNREAD_COUNT, parameters)
    return UnreadCount(unread_count=result.scalar_one())


async def mark_notifications_read(
    context: WriteContext, body: NotificationSelection
) -> UnreadCount:
    """Mark the selected notifications. Ids of other users' notifications are ignored."""
    await context.connection.execute(
        build_read_update(_IS_OWN, _filter_selection(body)),
        {"recipient_id": context.user.id, "now": context.now},
    )
    return await count_unread_notifications(context)


def _filter_selection(selection: NotificationSelection) -> ColumnElement[bool]:
    if selection.ids is not None:
        return NotificationRow.id.in_(selection.ids)
    if selection.max_id is not None:
        return NotificationRow.id <= selection.max_id
    return (
        (NotificationRow.type == "message_new")
        & (NotificationRow.resource_id == selection.thread_id)
        & (NotificationRow.ref_id <= selection.max_message_id)
    )
