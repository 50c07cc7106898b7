"""Creates notifications of any type, queues their mail and publishes their socket events."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import (
    BigInteger,
    Boolean,
    DateTime,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    insert,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import JSONB

from slotline.core.events import RECIPIENT_KEY, build_notify_call
from slotline.domains.context import AnyWriteContext
from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.titles import build_title
from slotline.models.accounts import UserRow
from slotline.models.base import bind_array
from slotline.models.mail import OutboxRow
from slotline.models.notifications import NotificationRow, NotificationType
from slotline.models.resources import ResourceAdminRow


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    """A notification for `recipient_ids`, for the resource's administrators, or for both."""

    type: NotificationType
    ref_id: int
    resource_id: int
    params: NotificationParams
    recipient_ids: Collection[int] = ()
    to_administrators: bool = False


_NOW = bindparam("now", type_=DateTime(timezone=True))
_DRAFTS = select(
    func.unnest(
        bind_array("types", Text()),
        bind_array("ref_ids", BigInteger()),
        bind_array("resource_ids", BigInteger()),
        bind_array("titles", Text()),
        bind_array("params_json", Text()),
        bind_array("to_administrators", Boolean()),
    )
    .table_valued(
        "type",
        "ref_id",
        "resource_id",
        "title",
        "params",
        "to_administrators",
        with_ordinality="number",
    )
    .render_derived()
).cte("drafts")
_NAMED_DELIVERIES = (
    func.unnest(bind_array("draft_numbers", BigInteger()), bind_array("user_ids", BigInteger()))
    .table_valued("number", "user_id")
    .render_derived()
)
# A subquery, because PostgreSQL would plan a join as a scan of all users.
_ASSIGNEE_ROLE = select(UserRow.role).where(UserRow.id == ResourceAdminRow.user_id)
_ADMINISTRATOR_DELIVERIES = (
    select(_DRAFTS.c.number, ResourceAdminRow.user_id)
    .join_from(_DRAFTS, ResourceAdminRow, ResourceAdminRow.resource_id == _DRAFTS.c.resource_id)
    .where(_DRAFTS.c.to_administrators, _ASSIGNEE_ROLE.scalar_subquery() == "admin")
)
_DELIVERIES = union(select(_NAMED_DELIVERIES), _ADMINISTRATOR_DELIVERIES).cte("deliveries")

# A user's row stays locked from before an id is drawn until the commit. That user's ids therefore
# become visible in ascending order, and a poll with `afterId` cannot skip one.
_RECIPIENTS = (
    select(UserRow.id, UserRow.email, UserRow.email_notifications)
    .where(
        UserRow.active,
        UserRow.id == any_(func.array(select(_DELIVERIES.c.user_id).scalar_subquery())),
    )
    .order_by(UserRow.id)
    .with_for_update(key_share=True)
    .cte("recipients")
)
_IS_ACTOR = _RECIPIENTS.c.id == bindparam("actor_id", type_=BigInteger)
# An offer replaces its waitlist entry, so it needs the attention even of the user who caused it.
_REPORTS_OWN_ACTION = _IS_ACTOR & (_DRAFTS.c.type != "slot_available")
_INSERTED = (
    insert(NotificationRow)
    .from_select(
        ["user_id", "type", "ref_id", "resource_id", "title", "params", "created_at", "read_at"],
        select(
            _RECIPIENTS.c.id,
            _DRAFTS.c.type,
            _DRAFTS.c.ref_id,
            _DRAFTS.c.resource_id,
            _DRAFTS.c.title,
            cast(_DRAFTS.c.params, JSONB),
            _NOW,
            case((_REPORTS_OWN_ACTION, _NOW)),
        )
        .join_from(_RECIPIENTS, _DELIVERIES, _DELIVERIES.c.user_id == _RECIPIENTS.c.id)
        .join(_DRAFTS, _DRAFTS.c.number == _DELIVERIES.c.number)
        .order_by(_DRAFTS.c.number),
    )
    .returning(NotificationRow.__table__)
    .cte("inserted")
)
_QUEUE_MAIL = insert(OutboxRow).from_select(
    ["notification_id"],
    select(_INSERTED.c.id)
    .join(_RECIPIENTS, _RECIPIENTS.c.id == _INSERTED.c.user_id)
    .where(
        bindparam("mail_enabled", type_=Boolean),
        _INSERTED.c.read_at.is_(None),
        _RECIPIENTS.c.email.is_not(None),
        _RECIPIENTS.c.email_notifications,
    ),
)
_SEND = select(
    build_notify_call(
        "notification_new",
        threadId=case((_INSERTED.c.type == "message_new", _INSERTED.c.resource_id)),
        **{RECIPIENT_KEY: _INSERTED.c.user_id},
    )
).add_cte(_QUEUE_MAIL.cte("queued"))


async def send_notifications(context: AnyWriteContext, drafts: Sequence[NotificationDraft]) -> None:
    """Notify each active recipient once per draft. A report of their own action is stored as read.

    This locks the recipients' rows, which come last in the lock order: call it once, as the
    last step of the transaction.
    """
    if not drafts:
        return
    deliveries = [
        (number, user_id)
        for number, draft in enumerate(drafts, start=1)
        for user_id in draft.recipient_ids
    ]
    await context.connection.execute(
        _SEND,
        {
            "types": [draft.type for draft in drafts],
            "ref_ids": [draft.ref_id for draft in drafts],
            "resource_ids": [draft.resource_id for draft in drafts],
            "titles": [build_title(draft.type, draft.params) for draft in drafts],
            "params_json": [draft.params.model_dump_json(exclude_none=True) for draft in drafts],
            "to_administrators": [draft.to_administrators for draft in drafts],
            "draft_numbers": [number for number, _ in deliveries],
            "user_ids": [user_id for _, user_id in deliveries],
            "actor_id": context.actor_id,
            "now": context.now,
            "mail_enabled": context.settings.mail_enabled,
        },
    )
