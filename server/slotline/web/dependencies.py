"""The dependency that gives any route the application's services."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from slotline.domains.context import AppContext


async def get_app_context(request: HTTPConnection) -> AppContext:
    app_context: AppContext = request.app.state.context
    return app_context


App = Annotated[AppContext, Depends(get_app_context)]
