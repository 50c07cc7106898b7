from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.events import build_notify_call
from slotline.core.id_pagination import paginate_by_id
from slotline.core.pagination import split_page
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.messages.schemas import Message, MessageCreate, MessagePage, MessageQuery
from slotline.domains.notifications.events import notify_message_sent
from slotline.domains.notifications.recipients import IS_ADMINISTRATOR
from slotline.models.accounts import UserRow
from slotline.models.messages import MessageRow
from slotline.models.resources import ResourceRow

_SELECT_RESOURCE_NAME = select(ResourceRow.name).where(
    ResourceRow.id == bindparam("resource_id"), ResourceRow.active
)
_LOCK_RESOURCE = _SELECT_RESOURCE_NAME.with_for_update(key_share=True)

_SELECT_THREAD = (
    select(
        MessageRow.__table__,
        UserRow.display_name.label("sender_display_name"),
        IS_ADMINISTRATOR.label("sender_is_administrator"),
    )
    .join_from(MessageRow, UserRow)
    .where(MessageRow.resource_id == bindparam("resource_id"))
)
_SELECT_MESSAGE = _SELECT_THREAD.where(MessageRow.id == bindparam("message_id"))
_SELECT_ASCENDING_PAGE = paginate_by_id(_SELECT_THREAD, MessageRow.id, ascending=True)
_SELECT_DESCENDING_PAGE = paginate_by_id(_SELECT_THREAD, MessageRow.id, ascending=False)

_INSERT_AND_PUBLISH = insert(MessageRow).returning(
    MessageRow.id,
    build_notify_call("message_new", resourceId=MessageRow.resource_id, messageId=MessageRow.id),
)


async def list_messages(context: RequestContext, query: MessageQuery) -> MessagePage:
    parameters = {"resource_id": query.resource_id, **query.build_parameters()}
    if await context.connection.scalar(_SELECT_RESOURCE_NAME, parameters) is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    statement = _SELECT_ASCENDING_PAGE if query.is_ascending else _SELECT_DESCENDING_PAGE
    rows = fetch_dicts(await context.connection.execute(statement, parameters))
    items, next_cursor = split_page(rows, query.limit, lambda row: row["id"])
    return MessagePage.model_validate({"items": items, "next_cursor": next_cursor})


async def send_message(context: WriteContext, body: MessageCreate) -> Message:
    """Store a message and notify its recipients."""
    connection = context.connection
    # The lock makes a thread's ids visible in ascending order, so `afterId` cannot skip one.
    resource_name = await connection.scalar(_LOCK_RESOURCE, {"resource_id": body.resource_id})
    if resource_name is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    values = {
        "resource_id": body.resource_id,
        "sender_id": context.user.id,
        "body": body.body,
        "sent_at": context.now,
    }
    message_id = (await connection.execute(_INSERT_AND_PUBLISH, values)).scalar_one()
    message = await _load_message(connection, body.resource_id, message_id)
    await notify_message_sent(
        connection,
        message,
        resource_name=resource_name,
        mail_enabled=context.settings.mail_enabled,
    )
    return message


async def _load_message(connection: AsyncConnection, resource_id: int, message_id: int) -> Message:
    parameters = {"resource_id": resource_id, "message_id": message_id}
    return Message.model_validate(
        fetch_dicts(await connection.execute(_SELECT_MESSAGE, parameters))[0]
    )
