"""Limits the size and the JSON nesting of a request body while a route reads it.

FastAPI's application-wide `max_body_size` is not used: on a route that reads no body, it runs the
route and then replaces the response with a plain-text 413.
"""

import json

from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from slotline.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError

# The largest valid body is a message of 2,000 escaped surrogate pairs: 24 KB, 1 level deep.
MAX_BODY_BYTES = 64 * 1024
MAX_JSON_DEPTH = 10


class BodyLimitError(HTTPException):
    """Carries an ApiError, because FastAPI turns any other exception from a read into a 400."""

    def __init__(self, api_error: ApiError) -> None:
        super().__init__(api_error.status_code)
        self.api_error = api_error


class BodyLimitsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        body = bytearray()

        async def receive_within_limits() -> Message:
            message = await receive()
            # An upload route declares its own `max_body_size`.
            if message["type"] == "http.request" and MAX_BODY_SIZE_SCOPE_KEY not in scope:
                body.extend(message.get("body", b""))
                _check_size(body)
                if not message.get("more_body"):
                    _check_depth(body)
            return message

        await self.app(scope, receive_within_limits, send)


def _check_size(body: bytearray) -> None:
    if len(body) > MAX_BODY_BYTES:
        message = f"The request body may have at most {MAX_BODY_BYTES} bytes"
        params = {"maxBytes": MAX_BODY_BYTES}
        raise BodyLimitError(ApiError(ErrorCode.BODY_TOO_LARGE, message, params=params))


def _check_depth(body: bytearray) -> None:
    # Most bodies have too few brackets to need parsing twice.
    if body.count(b"[") + body.count(b"{") <= MAX_JSON_DEPTH:
        return
    try:
        is_too_deep = _exceeds_depth(json.loads(body), MAX_JSON_DEPTH)
    except RecursionError:
        is_too_deep = True
    except ValueError:
        return  # The route reports malformed JSON.
    if is_too_deep:
        message = f"JSON may be nested at most {MAX_JSON_DEPTH} levels deep"
        params = {"maxDepth": MAX_JSON_DEPTH}
        raise BodyLimitError(InvalidFieldError("body", FieldErrorCode.INVALID, message, params))


def _exceeds_depth(value: object, max_depth: int) -> bool:
    if isinstance(value, dict):
        value = list(value.values())
    if not isinstance(value, list):
        return False
    return max_depth == 0 or any(_exceeds_depth(item, max_depth - 1) for item in value)
