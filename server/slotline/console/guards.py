"""The checks that precede every console route: the operator's session, and the CSRF token."""

from typing import Annotated

from fastapi import Depends, Request

from slotline.console.posted_form import PostedForm, read_form_data
from slotline.console.refusals import ConsoleError
from slotline.console.rendering import get_console_path, get_section
from slotline.console.session import (
    SESSION_COOKIE,
    ConsoleSession,
    find_console_session,
    is_form_token_valid,
)
from slotline.core.errors import ErrorCode
from slotline.domains.context import AppContext
from slotline.web.body_limits import MAX_BODY_BYTES
from slotline.web.dependencies import App
from slotline.web.urls import encode_query

MAX_FORM_FIELDS = 10_000
# Their forms hold passwords, or no input.
_ACCOUNT_SECTIONS = ("sign-out", "language", "password")


class RedirectRequired(Exception):  # noqa: N818
    """Ends a request with a redirect to `console_path`."""

    def __init__(self, console_path: str) -> None:
        self.console_path = console_path


class SessionEndedError(Exception):
    """Ends a POST that has no session with a page that keeps the input of `form`."""

    def __init__(self, form: PostedForm) -> None:
        self.form = form


async def read_verified_form(request: Request, app: AppContext, cookie_name: str) -> PostedForm:
    """Read the posted form, and refuse it unless its token belongs to the cookie."""
    form = await _read_form(request)
    is_valid = is_form_token_valid(form.token, request.cookies.get(cookie_name, ""), app.settings)
    if not is_valid and not _is_same_origin(request):
        raise ConsoleError(ErrorCode.FORBIDDEN, "errors.form_expired")
    # From here on, an error returns the operator to the form.
    request.state.posted_form = form
    if not is_valid:
        raise ConsoleError(ErrorCode.FORBIDDEN, "errors.form_of_earlier_session")
    return form


async def authenticate_operator(request: Request, app: App) -> ConsoleSession:
    """Require a signed-in operator, and on a write their token. An upload is read only then."""
    session = await find_console_session(app, request.cookies.get(SESSION_COOKIE, ""))
    if session is None:
        if form := await _find_form_to_keep(request):
            raise SessionEndedError(form)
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


async def _read_form(request: Request) -> PostedForm:
    return read_form_data(await request.form(max_files=1, max_fields=MAX_FORM_FIELDS))


async def _find_form_to_keep(request: Request) -> PostedForm | None:
    """Return the posted form if it has input that a page without a session may hold."""
    is_small = 0 < int(request.headers.get("content-length", 0)) <= MAX_BODY_BYTES
    is_account_form = get_section(get_console_path(request)) in _ACCOUNT_SECTIONS
    if not is_small or is_account_form or not _is_same_origin(request):
        return None
    form = await _read_form(request)
    await request.close()
    return form if form.values else None


def _is_same_origin(request: Request) -> bool:
    """Without a valid token, only this header shows that no other site chose the form's values."""
    return request.headers.get("sec-fetch-site") == "same-origin"
