"""The public pages' router, which renders errors as HTML, and their links into the app."""

from collections.abc import Callable, Coroutine
from typing import Any
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from slotline.core.errors import ApiError
from slotline.domains.context import AppContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.web.dependencies import get_app_context
from slotline.web.rendering import render_page


class PageRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_errors(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError:
                return _render_error(request, 404)
            except ApiError as error:
                return _render_error(request, error.status_code)

        return handle_errors


def create_page_router(prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)


async def render_public_page(
    request: Request, name: str, *, status_code: int = 200, **variables: object
) -> Response:
    app = await get_app_context(request)
    async with app.database.connect() as connection:
        organisation = await load_organisation_settings(connection)
    shared_variables = {"organisation": organisation, "public_url": app.settings.public_url}
    return render_page(
        request, f"public/{name}.html", shared_variables | variables, status_code=status_code
    )


def build_app_link(app: AppContext, path: str = "sign-in", **parameters: str) -> str:
    """Return a link that opens the app. It holds no secret, because any app can register it."""
    server = {"server": app.settings.public_url} if app.settings.public_url else {}
    query = urlencode(server | parameters, quote_via=quote)
    return f"slotline://{path}?{query}".removesuffix("?")


def _render_error(request: Request, status_code: int) -> Response:
    cause = "not_found" if status_code == 404 else "unavailable"
    return render_page(request, "public/error.html", {"cause": cause}, status_code=status_code)
