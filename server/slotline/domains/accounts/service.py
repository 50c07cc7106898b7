"""Signing in and the caller's own account.

Hashing takes far longer than a query, so no connection is held while it runs.
"""

from sqlalchemy import bindparam, func, select, update

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.passwords import hash_password, verify_password
from slotline.domains.accounts.schemas import (
    LoginRequest,
    Me,
    PasswordChange,
    PreferencesUpdate,
    Session,
)
from slotline.domains.accounts.sessions import create_session, revoke_user_sessions
from slotline.domains.accounts.throttle import clear_attempts, record_attempt
from slotline.domains.context import (
    AppContext,
    RequestContext,
    SessionUser,
    WriteContext,
)
from slotline.models.accounts import UserRow
from slotline.models.resources import ResourceAdminRow

_SELECT_CREDENTIALS = select(UserRow.id, UserRow.password_hash).where(
    func.lower(UserRow.username) == func.lower(bindparam("username")), UserRow.active
)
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
    UserRow.email,
    UserRow.language,
    UserRow.email_notifications,
    UserRow.must_change_password,
    UserRow.calendar_feed_hash.is_not(None).label("calendar_feed_active"),
).where(UserRow.id == bindparam("user_id"))


async def log_in(app: AppContext, client_address: str, request: LoginRequest) -> Session:
    parameters = {"username": request.username}
    async with app.password_queue.acquire_slot(client_address):
        async with app.database.connect() as connection:
            user = (await connection.execute(_SELECT_CREDENTIALS, parameters)).first()
        password_hash = user.password_hash if user else None
        is_correct = await _check_password(
            app, client_address, request.username, request.password, password_hash
        )
    if user is None or not is_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)

    async with app.database.begin() as connection:
        # A password change or deactivation during the hashing must not miss this session.
        locked = await connection.execute(
            _SELECT_CREDENTIALS.with_for_update(read=True), parameters
        )
        if locked.first() != user:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
        issued = await create_session(connection, user.id, now=app.clock(), settings=app.settings)
    return Session(token=issued.token, user_id=user.id, expires_at=issued.expires_at)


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
    """Replace the password and revoke the user's other sessions."""
    select_account = select(UserRow.username, UserRow.password_hash).where(UserRow.id == user.id)
    async with app.password_queue.acquire_slot(client_address):
        async with app.database.connect() as connection:
            username, old_hash = (await connection.execute(select_account)).one()
        if not await _check_password(
            app, client_address, username, change.current_password, old_hash
        ):
            raise _build_incorrect_password_error()
        if change.new_password == change.current_password:
            raise InvalidFieldError(
                "newPassword",
                FieldErrorCode.PASSWORD_UNCHANGED,
                "The new password must differ from the current one",
            )
        new_hash = await hash_password(change.new_password)

    async with app.database.begin() as connection:
        result = await connection.execute(
            update(UserRow)
            .where(UserRow.id == user.id, UserRow.password_hash == old_hash)
            .values(password_hash=new_hash, must_change_password=False)
        )
        if result.rowcount == 0:
            raise _build_incorrect_password_error()
        await revoke_user_sessions(connection, user.id, except_session_id=user.session_id)


async def _check_password(
    app: AppContext, client_address: str, username: str, password: str, password_hash: str | None
) -> bool:
    """Verify `password`, or raise rate_limited after too many failures."""
    async with app.database.begin() as connection:
        await record_attempt(
            connection,
            username,
            client_address,
            now=app.clock(),
            max_failure_count=app.settings.max_password_failures,
        )
    if not await verify_password(password, password_hash):
        return False
    async with app.database.begin() as connection:
        await clear_attempts(connection, username, client_address)
    return True


def _build_incorrect_password_error() -> InvalidFieldError:
    return InvalidFieldError(
        "currentPassword", FieldErrorCode.INCORRECT_PASSWORD, "The current password is incorrect"
    )
