"""Limits the size, the duration and the JSON nesting of a request body while a route reads it.

FastAPI's `max_body_size` is not used: it replaces the API's error body with a plain-text 413.
"""

import asyncio
import json
import time
from collections.abc import Mapping

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError

# The largest valid body is a message of 2,000 escaped surrogate pairs: 24 KB, 1 level deep.
MAX_BODY_BYTES = 64 * 1024
MAX_JSON_DEPTH = 10
# A body may pause, or fall behind this rate, by the middleware's timeout.
MIN_BYTES_PER_SECOND = 4096


class BodyLimitError(HTTPException):
    """Carries an ApiError, because FastAPI turns any other exception from a read into a 400."""

    def __init__(self, api_error: ApiError) -> None:
        super().__init__(api_error.status_code)
        self.api_error = api_error


class BodyLimitsMiddleware:
    def __init__(
        self, app: ASGIApp, upload_limits: Mapping[object, int], timeout_seconds: float
    ) -> None:
        """`upload_limits` maps the function of each upload route to its largest body, in bytes."""
        self.app = app
        self.upload_limits = upload_limits
        self.timeout_seconds = timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        json_body = bytearray()
        byte_count = 0
        is_complete = False
        waited_seconds = 0.0

        async def receive_within_limits() -> Message:
            nonlocal byte_count, is_complete, waited_seconds
            if is_complete:
                # The route now waits for a disconnect.
                return await receive()
            delay_seconds = max(waited_seconds - byte_count / MIN_BYTES_PER_SECOND, 0)
            start_time = time.monotonic()
            message = await _receive_with_timeout(receive, self.timeout_seconds - delay_seconds)
            waited_seconds += time.monotonic() - start_time
            is_complete = not message.get("more_body")
            chunk = message.get("body", b"")
            byte_count += len(chunk)
            # The router has set the endpoint by the time that it reads the body.
            upload_limit = self.upload_limits.get(scope.get("endpoint"))
            _check_size(byte_count, upload_limit or MAX_BODY_BYTES)
            if upload_limit is None:
                json_body.extend(chunk)
                if is_complete:
                    _check_depth(json_body)
            return message

        await self.app(scope, receive_within_limits, send)


async def _receive_with_timeout(receive: Receive, timeout_seconds: float) -> Message:
    try:
        async with asyncio.timeout(timeout_seconds):
            return await receive()
    except TimeoutError:
        raise BodyLimitError(ApiError(ErrorCode.REQUEST_TIMEOUT)) from None


def _check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        message = f"The request body may have at most {max_bytes} bytes"
        params = {"maxBytes": max_bytes}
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
