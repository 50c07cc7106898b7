"""The console as an application of its own, so that its errors are pages and not JSON."""

from fastapi import FastAPI

from slotline.console.sections import imports, resources

UPLOAD_LIMITS = imports.UPLOAD_LIMITS | resources.UPLOAD_LIMITS


def mount_console(app: FastAPI) -> None:
    console = FastAPI(openapi_url=None, redirect_slashes=False)
    app.mount("/console", console)
