"""The caller's own account."""

from functools import partial

from sqlalchemy import bindparam, func, select, update

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.credentials import create_credential, store_credential
from slotline.domains.accounts.passwords import verify_password
from slotline.domains.accounts.schemas import Me, PasswordChange, PreferencesUpdate
from slotline.domains.accounts.throttle import run_throttled_check
from slotline.domains.context import AppContext, RequestContext, SessionUser, WriteContext
from slotline.models.accounts import UserRow
from slotline.models.groups import select_group_names
from slotline.models.resources import ResourceAdminRow

_ASSIGNED_RESOURCE_IDS = (
    select(ResourceAdminRow.resource_id)
    .where(ResourceAdminRow.user_id == UserRow.id, UserRow.role == "admin")
    .order_by(ResourceAdminRow.resource_id)
    .scalar_subquery()
)
_SELECT_ME = select(
    UserRow.id,
    UserRow.username,
    UserRow.display_name,
    UserRow.role,
    UserRow.active,
    func.array(_ASSIGNED_RESOURCE_IDS).label("assigned_resource_ids"),
    select_group_names(UserRow.id).label("groups"),
    UserRow.email,
    UserRow.language,
    UserRow.email_notifications,
    UserRow.must_change_password,
    UserRow.password_changed_at,
    UserRow.calendar_feed_hash.is_not(None).label("calendar_feed_active"),
    UserRow.calendar_feed_created_at,
    UserRow.calendar_feed_revoked_at,
    UserRow.is_directory_user,
).where(UserRow.id == bindparam("user_id"))


async def get_me(context: RequestContext) -> Me:
    result = await context.connection.execute(_SELECT_ME, {"user_id": context.user.id})
    return Me.model_validate(result.mappings().one())


async def update_preferences(context: WriteContext, preferences: PreferencesUpdate) -> Me:
    if values := preferences.model_dump(by_alias=False, exclude_none=True):
        await context.connection.execute(
            update(UserRow).where(UserRow.id == context.user.id).values(values)
        )
    return await get_me(context)


async def change_password(
    app: AppContext, client_address: str, user: SessionUser, change: PasswordChange
) -> None:
    """Replace the password, and revoke the user's other sessions and calendar feed.

    Hashing takes far longer than a query, so no connection is held while it runs.
    """
    select_account = select(
        UserRow.username, UserRow.password_hash, UserRow.is_directory_user
    ).where(UserRow.id == user.id)
    async with app.password_queue.acquire_slot(client_address):
        async with app.database.connect() as connection:
            account = (await connection.execute(select_account)).one()
        if account.is_directory_user:
            raise ApiError(ErrorCode.FORBIDDEN, "This password is changed in the directory")
        check = partial(verify_password, change.current_password, account.password_hash)
        if not await run_throttled_check(app, client_address, account.username, check):
            raise _build_incorrect_password_error()
        if change.new_password == change.current_password:
            raise InvalidFieldError(
                "newPassword",
                FieldErrorCode.PASSWORD_UNCHANGED,
                "The new password must differ from the current one",
            )
        credential = await create_credential(change.new_password)

    async with app.database.begin() as transaction:
        locked = await transaction.execute(select_account.with_for_update(key_share=True))
        if locked.one().password_hash != account.password_hash:
            raise _build_incorrect_password_error()
        await store_credential(
            transaction, user.id, credential, app.clock(), except_session_id=user.session_id
        )


def _build_incorrect_password_error() -> InvalidFieldError:
    return InvalidFieldError(
        "currentPassword", FieldErrorCode.INCORRECT_PASSWORD, "The current password is incorrect"
    )
