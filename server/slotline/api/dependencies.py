"""The dependencies of API routes: the authenticated caller, with a connection or a transaction."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.accounts.sessions import decode_session_id, load_session_user
from slotline.domains.context import AppContext, RequestContext, SessionUser, WriteContext
from slotline.web.dependencies import get_app_context

ConnectionT = TypeVar("ConnectionT", bound=AsyncConnection)


async def authenticate_token(app: AppContext, token: str) -> SessionUser:
    """Return the token's user, and hold no connection afterwards."""
    return await _load_user(app, decode_session_id(token, app.settings))


async def _load_user(app: AppContext, session_id: UUID) -> SessionUser:
    async with app.database.connect() as connection:
        return await load_session_user(connection, session_id, app.clock())


class _BearerDependency(HTTPBearer):
    """Reads the token, and declares its scheme in OpenAPI.

    An account route is open to a user who has yet to replace a one-time password. It has no
    write limit, so that a flood from a stolen token cannot keep its owner from revoking it.
    """

    def __init__(self, *, is_account_route: bool = False) -> None:
        super().__init__(scheme_name="HTTPBearer", auto_error=False)
        self.is_account_route = is_account_route

    async def read_session_id(self, app: AppContext, request: Request) -> UUID:
        credentials = await super().__call__(request)
        if credentials is None:
            raise ApiError(ErrorCode.INVALID_TOKEN)
        return decode_session_id(credentials.credentials, app.settings)

    def enforce_limits(self, app: AppContext, request: Request, user: SessionUser) -> None:
        if self.is_account_route:
            return
        if user.must_change_password:
            raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED)
        if request.method != "GET":
            app.write_counter.record_write(user.id, app.clock(), app.settings.max_writes_per_minute)


class _UserDependency(_BearerDependency):
    async def __call__(self, request: Request) -> SessionUser:  # type: ignore[override]
        app = await get_app_context(request)
        user = await _load_user(app, await self.read_session_id(app, request))
        self.enforce_limits(app, request, user)
        return user


class _ContextDependency(_BearerDependency, Generic[ConnectionT]):
    """Authenticates on the connection that the route then uses."""

    def __init__(
        self,
        open_connection: Callable[[Database], AbstractAsyncContextManager[ConnectionT]],
        context_type: Callable[[ConnectionT, SessionUser, datetime, Settings], RequestContext],
        *,
        is_account_route: bool = False,
    ) -> None:
        super().__init__(is_account_route=is_account_route)
        self.open_connection = open_connection
        self.context_type = context_type

    async def __call__(  # type: ignore[override]
        self, request: Request
    ) -> AsyncIterator[RequestContext]:
        app = await get_app_context(request)
        session_id = await self.read_session_id(app, request)
        async with self.open_connection(app.database) as connection:
            now = app.clock()
            user = await load_session_user(connection, session_id, now)
            self.enforce_limits(app, request, user)
            yield self.context_type(connection, user, now, app.settings)


class UploadRoute(APIRoute):
    """Authenticates first. FastAPI stores a route's whole body before it runs a dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        # The route's own dependency applies the limits.
        authenticate_request = _UserDependency(is_account_route=True)

        async def authenticate_and_handle(request: Request) -> Response:
            await authenticate_request(request)
            return await handle_request(request)

        return authenticate_and_handle


_READ = _ContextDependency(Database.connect, RequestContext)
_WRITE = _ContextDependency(Database.begin, WriteContext)
_ACCOUNT_READ = _ContextDependency(Database.connect, RequestContext, is_account_route=True)
_ACCOUNT_WRITE = _ContextDependency(Database.begin, WriteContext, is_account_route=True)

# scope="function" commits, and returns the connection to the pool, before the response is sent.
Reader = Annotated[RequestContext, Depends(_READ, scope="function")]
Writer = Annotated[WriteContext, Depends(_WRITE, scope="function")]
AccountReader = Annotated[RequestContext, Depends(_ACCOUNT_READ, scope="function")]
AccountWriter = Annotated[WriteContext, Depends(_ACCOUNT_WRITE, scope="function")]
# These hold no connection while the route does slow work.
Caller = Annotated[SessionUser, Depends(_UserDependency())]
AccountCaller = Annotated[SessionUser, Depends(_UserDependency(is_account_route=True))]

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]+$")
]
