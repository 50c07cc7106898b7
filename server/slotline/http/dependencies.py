"""The dependencies of routes: the application's services and the authenticated caller."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from slotline.accounts.sessions import SessionUser, decode_session_id, load_session_user
from slotline.context import AppContext, RequestContext
from slotline.errors import ApiError, ErrorCode

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_app_context(request: HTTPConnection) -> AppContext:
    app_context: AppContext = request.app.state.context
    return app_context


def _read_session_id(app: AppContext, credentials: HTTPAuthorizationCredentials | None) -> UUID:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    return decode_session_id(credentials.credentials, app.settings)


async def _load_account_user(request: HTTPConnection, credentials: _Credentials) -> SessionUser:
    app = await get_app_context(request)
    session_id = _read_session_id(app, credentials)
    async with app.database.connect() as connection:
        return await load_session_user(connection, session_id, app.clock())


def _build_context_dependency(
    *, is_account_route: bool
) -> Callable[..., AsyncIterator[RequestContext]]:
    async def open_request_context(
        request: HTTPConnection, credentials: _Credentials
    ) -> AsyncIterator[RequestContext]:
        app = await get_app_context(request)
        session_id = _read_session_id(app, credentials)
        async with app.database.connect() as connection:
            now = app.clock()
            user = await load_session_user(connection, session_id, now)
            if not is_account_route:
                if user.must_change_password:
                    raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED)
                if request.scope["method"] != "GET":
                    app.write_counter.record_write(user.id, now, app.settings.max_writes_per_minute)
            yield RequestContext(connection, user, now, app.settings)

    return open_request_context


App = Annotated[AppContext, Depends(get_app_context)]

# scope="function" returns the connection to the pool before the response is sent.
Context = Annotated[
    RequestContext,
    Depends(_build_context_dependency(is_account_route=False), scope="function"),
]
# For the routes that a user can reach before replacing a temporary password. They have no write
# limit, so that a flood from a stolen token cannot keep its owner from revoking it.
AccountContext = Annotated[
    RequestContext,
    Depends(_build_context_dependency(is_account_route=True), scope="function"),
]
# Like AccountContext, but holds no connection while the route does slow work.
AccountUser = Annotated[SessionUser, Depends(_load_account_user)]

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]+$")
]
