"""Converts every exception to the API's one error body."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from slotline.core.database import DatabaseUnavailableError
from slotline.core.errors import RETRY_AFTER_PARAM, ApiError, ErrorCode, FieldError
from slotline.web.body_limits import BodyLimitError
from slotline.web.field_errors import convert_field_error
from slotline.web.headers import RESPONSE_HEADERS

logger = logging.getLogger(__name__)

_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


def build_error_response(error: ApiError) -> Response:
    response = Response(
        error.build_body().model_dump_json(), error.status_code, media_type="application/json"
    )
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if RETRY_AFTER_PARAM in error.params:
        response.headers["Retry-After"] = str(error.params[RETRY_AFTER_PARAM])
    return response


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> Response:
    if isinstance(error, DatabaseUnavailableError):
        logger.warning("Database unavailable: %r", error.__cause__)
    return build_error_response(error)


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    field_errors: dict[str, FieldError] = {}
    for details in error.errors():
        field_errors.setdefault(_get_field_name(details), convert_field_error(details))
    return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, field_errors=field_errors))


async def _handle_http_exception(_request: Request, error: HTTPException) -> Response:
    if isinstance(error, BodyLimitError):
        return build_error_response(error.api_error)
    if isinstance(error.__cause__, OSError):
        logger.error("Cannot store an upload in the temporary directory: %s", error.__cause__)
        return build_error_response(ApiError(ErrorCode.UNAVAILABLE))
    # The framework's only other status is 400, for a body that it cannot parse.
    code = _CODE_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    response = build_error_response(ApiError(code))
    response.headers.update(error.headers or {})
    return response


async def _handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    # This handler runs outside all middleware. The server logs the exception afterwards.
    response = build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
    response.raw_headers.extend(RESPONSE_HEADERS)
    return response


def _get_field_name(details: ErrorDetails) -> str:
    """Return a dotted path such as `recurrence.interval`, or `body` for the body as a whole."""
    source, *path = details["loc"]
    return ".".join(part for part in path if isinstance(part, str)) or str(source)
