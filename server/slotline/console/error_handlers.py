"""Answers every exception with a page: the refused form again, or an error page."""

import logging
from urllib.parse import unquote

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.exceptions import HTTPException
from starlette.types import Receive, Scope, Send

from slotline.console.guards import RedirectRequired, SessionEndedError
from slotline.console.refusals import ConsoleError, ErrorTranslator
from slotline.console.rendering import (
    CONSOLE_PATH,
    build_redirect,
    get_console_path,
    get_section,
    render_console_page,
)
from slotline.core.database import DatabaseUnavailableError
from slotline.core.errors import ApiError, ErrorCode
from slotline.web.body_limits import BodyLimitError
from slotline.web.languages import negotiate_language
from slotline.web.translations import get_translator

logger = logging.getLogger(__name__)


class RedisplayResponse(Response):
    """Runs the GET route of the page that held a refused form, as the answer to its POST."""

    def __init__(self, page_path: str) -> None:
        super().__init__()
        self.page_path = page_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path, _, query = self.page_path.partition("?")
        # raw_path stays the browser's address, from which relative links are built.
        page_scope = {
            **scope,
            "method": "GET",
            "path": CONSOLE_PATH + unquote(path),
            "query_string": query.encode(),
            "path_params": {},
        }
        await scope["app"](page_scope, receive, send)


def add_error_handlers(console: FastAPI) -> None:
    console.exception_handler(RedirectRequired)(_handle_redirect)
    console.exception_handler(SessionEndedError)(_handle_ended_session)
    console.exception_handler(ApiError)(_handle_refusal)
    console.exception_handler(ValidationError)(_handle_refusal)
    console.exception_handler(RequestValidationError)(_handle_invalid_address)
    console.exception_handler(HTTPException)(_handle_http_exception)
    console.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_redirect(request: Request, redirect: RedirectRequired) -> Response:
    return build_redirect(request, redirect.console_path)


async def _handle_ended_session(request: Request, error: SessionEndedError) -> Response:
    variables = {"fields": error.form.list_fields()}
    return render_console_page(request, "account/session_ended.html", variables, status_code=403)


async def _handle_refusal(request: Request, error: ApiError | ValidationError) -> Response:
    if isinstance(error, DatabaseUnavailableError):
        logger.warning("Database unavailable: %r", error.__cause__)
    form = getattr(request.state, "posted_form", None)
    if form is not None and request.method == "POST":
        request.state.refusal = _create_translator(request).build_refusal(form, error)
        return RedisplayResponse(form.page_path)
    if isinstance(error, ValidationError):
        raise error
    return _render_error(request, error)


async def _handle_invalid_address(request: Request, error: RequestValidationError) -> Response:
    if any(details["loc"][0] == "path" for details in error.errors()):
        return _render_error(request, ApiError(ErrorCode.NOT_FOUND))
    return _render_error(request, ConsoleError(ErrorCode.VALIDATION_FAILED, "errors.invalid_link"))


async def _handle_http_exception(request: Request, error: HTTPException) -> Response:
    if isinstance(error, BodyLimitError):
        return _render_error(request, error.api_error)
    # A 405 is a reload of a refused form's address, which only a POST can have.
    if error.status_code in (404, 405):
        return _render_error(request, ApiError(ErrorCode.NOT_FOUND))
    return _render_error(request, ConsoleError(ErrorCode.VALIDATION_FAILED, "errors.unknown"))


async def _handle_unexpected_error(request: Request, _error: Exception) -> Response:
    # The server logs the exception afterwards.
    return _render_error(request, ApiError(ErrorCode.INTERNAL_ERROR))


def _create_translator(request: Request) -> ErrorTranslator:
    section = get_section(get_console_path(request))
    return ErrorTranslator(get_translator(negotiate_language(request)), section)


def _render_error(request: Request, error: ApiError) -> Response:
    translator = _create_translator(request)
    message = translator.describe_error(error)
    if error.field_errors:
        message = translator.translate("errors.invalid_link")
    variables = {"status_code": error.status_code, "message": message, "refusal": None}
    return render_console_page(request, "error.html", variables, status_code=error.status_code)
