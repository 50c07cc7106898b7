"""The server's address, and the target of a resource's QR label."""

from fastapi import Request, Response

from slotline.core.schema_types import Id
from slotline.pages.routing import build_app_link, create_page_router, render_public_page
from slotline.web.dependencies import App

router = create_page_router()


@router.get("/")
async def show_home(request: Request, app: App) -> Response:
    return await render_public_page(request, "home", app_link=build_app_link(app))


@router.get("/r/{resource_id}")
async def show_resource_link(request: Request, app: App, resource_id: Id) -> Response:
    # The resource is not looked up: a stranger learns neither its name nor whether it exists.
    app_link = build_app_link(app, f"resources/{resource_id}")
    return await render_public_page(request, "resource", app_link=app_link)
