"""Renders console pages, and builds their links."""

from collections.abc import Mapping
from datetime import UTC
from functools import partial
from urllib.parse import parse_qs, quote

from starlette.requests import Request
from starlette.responses import HTMLResponse, RedirectResponse

from slotline.console.form_state import FormState
from slotline.console.refusals import Refusal
from slotline.console.session import SESSION_COOKIE, ConsoleSession, create_form_token
from slotline.web.rendering import render_page
from slotline.web.urls import build_relative_url, encode_query

CONSOLE_PATH = "/console/"


def get_console_path(request: Request) -> str:
    """Return the request's path and query, relative to the console: "people?page=2"."""
    path = quote(request.scope["path"].removeprefix(CONSOLE_PATH))
    query = request.scope["query_string"].decode("latin-1")
    return f"{path}?{query}" if query else path


def get_section(console_path: str) -> str:
    return console_path.partition("?")[0].partition("/")[0] or "overview"


def build_console_url(request: Request, /, *segments: object, **query: object) -> str:
    return build_relative_url(request, "console/" + "/".join(map(str, segments)), query)


def build_redirect(request: Request, console_path: str) -> RedirectResponse:
    return RedirectResponse(build_console_url(request, console_path), 303)


def render_console_page(
    request: Request,
    template_name: str,
    variables: Mapping[str, object],
    *,
    status_code: int = 200,
    token_cookie: str | None = None,
) -> HTMLResponse:
    """Render a page whose forms are valid with `token_cookie`, by default the session's."""
    session: ConsoleSession | None = getattr(request.state, "session", None)
    refusal: Refusal | None = getattr(request.state, "refusal", None)
    posted_form = getattr(request.state, "posted_form", None)
    page_path = posted_form.page_path if posted_form else get_console_path(request)
    cookie = token_cookie or request.cookies.get(SESSION_COOKIE, "")
    console_variables: dict[str, object] = {
        "operator": session and session.operator,
        "organisation": session and session.organisation,
        "flash_messages": [],
        "refusal": refusal,
        "page_path": page_path,
        "section": get_section(page_path),
        "form_token": create_form_token(cookie, request.app.state.context.settings),
        "create_form_state": partial(FormState, refusal=refusal),
        "url": partial(build_console_url, request),
        "current_url": partial(_build_changed_url, request, page_path),
    }
    return render_page(
        request,
        template_name,
        {**console_variables, **variables},
        status_code=refusal.status_code if refusal and status_code == 200 else status_code,
        time_zone=session.organisation.time_zone if session else UTC,
    )


def _build_changed_url(request: Request, page_path: str, /, **changes: object) -> str:
    path, _, query = page_path.partition("?")
    return build_console_url(request, path) + encode_query({**parse_qs(query), **changes})
