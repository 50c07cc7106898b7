"""The operator creates and edits accounts."""

from collections.abc import Mapping, Sequence

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.credentials import Credential
from slotline.domains.accounts.queries import find_user, get_user, lock_users
from slotline.domains.accounts.revocation import revoke_password_links
from slotline.domains.accounts.schemas import User, UserChanges, UserFields
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.resource_events import publish_administrator_changes
from slotline.models.accounts import UserRow
from slotline.models.updates import update_column

_NO_PASSWORD = {"password_hash": None, "must_change_password": False}
_SELECT_OPERATOR_IDS = select(UserRow.id).where(UserRow.is_operator, UserRow.active)
_OPERATORS_LOCK_KEY = func.hashtext("slotline.operators")


async def create_user(
    context: OperatorContext, fields: UserFields, credential: Credential | None
) -> User:
    """Without a `credential`, the user cannot sign in until they follow an invitation."""
    await _require_unused_username(context.connection, fields.username)
    [user_id] = await insert_users(context.connection, [(fields, credential)])
    details = fields.model_dump(by_alias=False, exclude={"username"}, exclude_defaults=True)
    await record_activity(
        context, "user.create", fields.username, subject_id=user_id, details=details
    )
    return await get_user(context.connection, user_id)


async def update_user(context: OperatorContext, user_id: int, changes: UserChanges) -> User:
    before = await get_user(context.connection, user_id)
    differences = diff_fields(dict(before), changes.model_dump(by_alias=False, exclude_unset=True))
    if not differences:
        return before
    if "username" in differences:
        await _require_unused_username(context.connection, changes.username, except_id=user_id)
    await save_user_changes(context, {user_id: changes})
    after = await get_user(context.connection, user_id)
    await record_activity(
        context, "user.update", after.username, subject_id=user_id, details=differences
    )
    return after


async def insert_users(
    transaction: Transaction, users: Sequence[tuple[UserFields, Credential | None]]
) -> list[int]:
    """Return the new ids, in the order of `users`."""
    if not users:
        return []
    rows = [
        dict(fields) | (credential.build_columns() if credential else _NO_PASSWORD)
        for fields, credential in users
    ]
    statement = insert(UserRow).returning(UserRow.id, sort_by_parameter_order=True)
    return list(await transaction.scalars(statement, rows))


async def save_user_changes(
    context: OperatorContext, changes_by_user_id: Mapping[int, UserChanges]
) -> None:
    """Run one statement for each field that changes, however many users there are."""
    await lock_users(context.connection, changes_by_user_id.keys())
    for name in UserChanges.model_fields:
        value_by_user_id = {
            user_id: getattr(changes, name)
            for user_id, changes in changes_by_user_id.items()
            if name in changes.model_fields_set
        }
        if not value_by_user_id:
            continue
        changed_ids = await update_column(context.connection, UserRow, name, value_by_user_id)
        if name == "email":
            # The previous address may belong to somebody else.
            await revoke_password_links(context.connection, changed_ids)
        if name in ("display_name", "role"):
            await publish_administrator_changes(context.connection, changed_ids)
        if name == "is_operator":
            await require_remaining_operator(context, "isOperator")


async def is_last_operator(connection: AsyncConnection, user_id: int) -> bool:
    return list(await connection.scalars(_SELECT_OPERATOR_IDS)) == [user_id]


async def require_remaining_operator(context: OperatorContext, field: str) -> None:
    """Refuse a change by which the console would lock everybody out. A command may do that."""
    if context.operator_id is None:
        return
    # Of two operators who remove each other, the second waits here and then sees the first.
    await context.connection.execute(select(func.pg_advisory_xact_lock(_OPERATORS_LOCK_KEY)))
    if await context.connection.scalar(_SELECT_OPERATOR_IDS) is None:
        raise InvalidFieldError(
            field, FieldErrorCode.LAST_OPERATOR, "The last operator cannot be removed"
        )


async def _require_unused_username(
    transaction: Transaction, username: str, except_id: int | None = None
) -> None:
    user = await find_user(transaction, username)
    if user and user.id != except_id:
        raise InvalidFieldError(
            "username",
            FieldErrorCode.USERNAME_TAKEN,
            f"The user {user.username!r} already exists",
            {"username": user.username},
        )
