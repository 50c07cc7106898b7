"""The dependencies of routes: the application's services and the authenticated caller."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer

from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.accounts.sessions import SessionUser, decode_session_id, load_session_user
from slotline.domains.context import AppContext, RequestContext


async def get_app_context(request: HTTPConnection) -> AppContext:
    app_context: AppContext = request.app.state.context
    return app_context


async def authenticate_token(app: AppContext, token: str) -> SessionUser:
    """Return the token's user, and hold no connection afterwards."""
    session_id = decode_session_id(token, app.settings)
    async with app.database.connect() as connection:
        return await load_session_user(connection, session_id, app.clock())


class _BearerDependency(HTTPBearer):
    """A subclass declares the scheme in OpenAPI without the cost of solving a sub-dependency."""

    def __init__(self) -> None:
        super().__init__(scheme_name="HTTPBearer", auto_error=False)

    async def read_token(self, request: HTTPConnection) -> str:
        credentials = await super().__call__(request)
        if credentials is None:
            raise ApiError(ErrorCode.INVALID_TOKEN)
        return credentials.credentials


class _UserDependency(_BearerDependency):
    async def __call__(self, request: HTTPConnection) -> SessionUser:  # type: ignore[override]
        return await authenticate_token(
            await get_app_context(request), await self.read_token(request)
        )


class _ContextDependency(_BearerDependency):
    def __init__(self, *, is_account_route: bool) -> None:
        super().__init__()
        self.is_account_route = is_account_route

    async def __call__(  # type: ignore[override]
        self, request: HTTPConnection
    ) -> AsyncIterator[RequestContext]:
        app = await get_app_context(request)
        session_id = decode_session_id(await self.read_token(request), app.settings)
        async with app.database.connect() as connection:
            now = app.clock()
            user = await load_session_user(connection, session_id, now)
            if not self.is_account_route:
                if user.must_change_password:
                    raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED)
                if request.scope["method"] != "GET":
                    app.write_counter.record_write(user.id, now, app.settings.max_writes_per_minute)
            yield RequestContext(connection, user, now, app.settings)


App = Annotated[AppContext, Depends(get_app_context)]

# scope="function" returns the connection to the pool before the response is sent.
Context = Annotated[
    RequestContext,
    Depends(_ContextDependency(is_account_route=False), scope="function"),
]
# For the routes that a user can reach before replacing a one-time password. They have no write
# limit, so that a flood from a stolen token cannot keep its owner from revoking it.
AccountContext = Annotated[
    RequestContext,
    Depends(_ContextDependency(is_account_route=True), scope="function"),
]
# Like AccountContext, but holds no connection while the route does slow work.
AccountUser = Annotated[SessionUser, Depends(_UserDependency())]

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]+$")
]
