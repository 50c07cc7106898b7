"""The checks that precede every console route: the operator's session, and the CSRF token."""

from typing import Annotated

from fastapi import Depends, Request

from slotline.console.posted_form import PostedForm, read_form_data
from slotline.console.refusals import ConsoleError
from slotline.console.rendering import get_console_path
from slotline.console.session import (
    SESSION_COOKIE,
    ConsoleSession,
    find_console_session,
    is_form_token_valid,
)
from slotline.core.errors import ErrorCode
from slotline.domains.context import AppContext
from slotline.web.dependencies import App
from slotline.web.urls import encode_query

MAX_FORM_FIELDS = 10_000


class RedirectRequired(Exception):  # noqa: N818
    """Ends a request with a redirect to `console_path`."""

    def __init__(self, console_path: str) -> None:
        self.console_path = console_path


async def read_verified_form(request: Request, app: AppContext, cookie_name: str) -> PostedForm:
    """Read the posted form, and refuse it unless its token belongs to the cookie."""
    form = read_form_data(await request.form(max_files=1, max_fields=MAX_FORM_FIELDS))
    if not is_form_token_valid(form.token, request.cookies.get(cookie_name, ""), app.settings):
        raise ConsoleError(ErrorCode.FORBIDDEN, "errors.form_expired")
    # From here on, an error returns the operator to the form.
    request.state.posted_form = form
    return form


async def authenticate_operator(request: Request, app: App) -> ConsoleSession:
    """Require a signed-in operator, and on a write their token. The body is read only then."""
    session = await find_console_session(app, request.cookies.get(SESSION_COOKIE, ""))
    if session is None:
        next_path = get_console_path(request) if request.method == "GET" else None
        raise RedirectRequired("sign-in" + encode_query({"next": next_path}))
    request.state.session = session
    if request.method != "GET":
        await read_verified_form(request, app, SESSION_COOKIE)
    return session


OperatorSession = Annotated[ConsoleSession, Depends(authenticate_operator)]


async def require_own_password(session: OperatorSession) -> None:
    if session.operator.must_change_password:
        raise RedirectRequired("password")
