from sqlalchemy import bindparam, func, insert, select

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.events import build_notify_call
from slotline.core.id_pagination import paginate_by_id
from slotline.core.pagination import split_page
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.messages.recipients import (
    IS_ADMINISTRATOR,
    IS_RECIPIENT,
    build_recipient_parameters,
)
from slotline.domains.messages.schemas import Message, MessageCreate, MessagePage, MessageQuery
from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.schedules.access import SELECT_ACTIVE_NAME
from slotline.models.accounts import UserRow
from slotline.models.messages import MessageRow, SubscriptionRow

MAX_PREVIEW_LENGTH = 140

_LOCK_RESOURCE = SELECT_ACTIVE_NAME.with_for_update(key_share=True)
_STORED_SUBSCRIPTION = select(SubscriptionRow.state).where(
    SubscriptionRow.resource_id == bindparam("resource_id"), SubscriptionRow.user_id == UserRow.id
)
_SELECT_CALLER_STATE = select(
    func.coalesce(_STORED_SUBSCRIPTION.scalar_subquery(), "default").label("subscription"),
    IS_RECIPIENT.label("is_recipient"),
).where(UserRow.id == bindparam("caller_id"), SELECT_ACTIVE_NAME.exists())
_SELECT_RECIPIENT_IDS = select(UserRow.id).where(IS_RECIPIENT, UserRow.id != bindparam("caller_id"))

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
    parameters = {
        "caller_id": context.user.id,
        **build_recipient_parameters(query.resource_id, context.now),
        **query.build_parameters(),
    }
    caller_states = fetch_dicts(await context.connection.execute(_SELECT_CALLER_STATE, parameters))
    if not caller_states:
        raise ApiError(ErrorCode.NOT_FOUND)
    statement = _SELECT_ASCENDING_PAGE if query.is_ascending else _SELECT_DESCENDING_PAGE
    rows = fetch_dicts(await context.connection.execute(statement, parameters))
    items, next_cursor = split_page(rows, query.limit, lambda row: row["id"])
    return MessagePage.model_validate(
        {"items": items, "next_cursor": next_cursor, **caller_states[0]}
    )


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
    parameters = {"resource_id": body.resource_id, "message_id": message_id}
    [row] = fetch_dicts(await connection.execute(_SELECT_MESSAGE, parameters))
    message = Message.model_validate(row)
    await _notify_recipients(context, message, resource_name)
    return message


async def _notify_recipients(context: WriteContext, message: Message, resource_name: str) -> None:
    recipient_ids = await context.connection.scalars(
        _SELECT_RECIPIENT_IDS,
        {
            "caller_id": context.user.id,
            **build_recipient_parameters(message.resource_id, context.now),
        },
    )
    draft = NotificationDraft(
        type="message_new",
        ref_id=message.id,
        resource_id=message.resource_id,
        params=NotificationParams(
            resource_name=resource_name,
            actor_display_name=message.sender_display_name,
            preview=_build_preview(message.body),
        ),
        recipient_ids=list(recipient_ids),
    )
    await send_notifications(context, [draft])


def _build_preview(body: str) -> str:
    line = " ".join(body.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else line[: MAX_PREVIEW_LENGTH - 1] + "…"
