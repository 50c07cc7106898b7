"""The console as an application of its own, so that its errors are pages and not JSON."""

from urllib.parse import parse_qsl, urlencode

from fastapi import Depends, FastAPI, Request, Response
from starlette.types import ASGIApp, Receive, Scope, Send

from slotline.console import account
from slotline.console.check_cache import CheckCache
from slotline.console.error_handlers import add_error_handlers
from slotline.console.guards import require_own_password
from slotline.console.rendering import build_redirect
from slotline.console.sections import (
    activity,
    groups,
    imports,
    overview,
    people,
    reports,
    reservations,
    resources,
    schedule,
    settings,
)

SECTION_ROUTERS = [
    overview.router,
    schedule.router,
    reservations.router,
    resources.router,
    people.router,
    groups.router,
    imports.router,
    reports.router,
    activity.router,
    settings.router,
]
UPLOAD_LIMITS = imports.UPLOAD_LIMITS | resources.UPLOAD_LIMITS


class BlankParameterMiddleware:
    """Drops blank query parameters, which a filter form sends for every unused field."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        parameters = parse_qsl(scope["query_string"].decode("latin-1"))
        scope["query_string"] = urlencode(parameters).encode()
        await self.app(scope, receive, send)


def mount_console(app: FastAPI) -> None:
    console = FastAPI(
        openapi_url=None,
        redirect_slashes=False,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    console.state.context = app.state.context
    console.state.check_cache = CheckCache()
    console.add_middleware(BlankParameterMiddleware)
    add_error_handlers(console)
    console.include_router(account.public_router)
    console.include_router(account.router)
    for router in SECTION_ROUTERS:
        console.include_router(router, dependencies=[Depends(require_own_password)])
    app.add_route("/console", open_console)
    app.mount("/console", console, name="console")


async def open_console(request: Request) -> Response:
    return build_redirect(request, "")
