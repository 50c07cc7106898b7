"""The error codes of the API, and the exception that carries them."""

from enum import StrEnum, auto
from typing import Any, Literal

from slotline.core.schema_types import ApiModel

RETRY_AFTER_PARAM = "retryAfterSeconds"


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    FORBIDDEN = auto()
    PASSWORD_CHANGE_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ALREADY_REVIEWED = auto()
    ALREADY_CANCELLED = auto()
    APPROVED_CONFLICT = auto()
    VERSION_MISMATCH = auto()
    BUFFER_CONFLICT = auto()
    IN_BLACKOUT = auto()
    RESOURCE_INACTIVE = auto()
    RELEASE_NOT_ALLOWED = auto()
    ALREADY_ENDED = auto()
    CHECK_IN_NOT_OPEN = auto()
    VALIDATION_FAILED = auto()
    BODY_TOO_LARGE = auto()
    REQUEST_TIMEOUT = auto()
    RATE_LIMITED = auto()
    UNAVAILABLE = auto()
    DIRECTORY_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    OUT_OF_RANGE = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    IN_PAST = auto()
    OVERLAPS_APPROVED = auto()
    OVERLAPS_PENDING = auto()
    OUTSIDE_OPENING_HOURS = auto()
    IN_BLACKOUT = auto()
    BUFFER_CONFLICT = auto()
    TOO_FAR_AHEAD = auto()
    NONEXISTENT_LOCAL_TIME = auto()
    NOT_AFTER_START = auto()
    DURATION_BELOW_MINIMUM = auto()
    DURATION_ABOVE_MAXIMUM = auto()
    QUOTA_EXCEEDED = auto()
    RANGE_TOO_LONG = auto()
    AMBIGUOUS_LOCAL_TIME = auto()
    ALREADY_AVAILABLE = auto()
    TOO_MANY_ENTRIES = auto()
    ALREADY_EXISTS = auto()
    ADMIN_ROLE_REQUIRED = auto()
    UNKNOWN_GROUP = auto()
    INVALID_HOURS = auto()
    PERIODS_OVERLAP = auto()
    USERNAME_TAKEN = auto()
    GROUP_NAME_TAKEN = auto()
    GROUP_IN_USE = auto()
    LAST_OPERATOR = auto()
    DIRECTORY_USER = auto()
    USER_INACTIVE = auto()
    PUBLIC_URL_MISSING = auto()
    OCCURRENCES_UNAVAILABLE = auto()
    OCCURRENCES_OVERLAP = auto()
    TOO_MANY_OCCURRENCES = auto()
    NO_OCCURRENCES = auto()
    NOT_IN_ALLOWED_GROUP = auto()
    INCORRECT_PASSWORD = auto()
    PASSWORD_UNCHANGED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()


_STATUS_AND_MESSAGE = {
    ErrorCode.INVALID_CREDENTIALS: (401, "Incorrect username or password"),
    ErrorCode.INVALID_TOKEN: (401, "The token is missing, expired or revoked"),
    ErrorCode.FORBIDDEN: (403, "You are not allowed to do this"),
    ErrorCode.PASSWORD_CHANGE_REQUIRED: (403, "Change your password to continue"),
    ErrorCode.NOT_FOUND: (404, "Not found"),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "Method not allowed"),
    ErrorCode.REQUEST_TIMEOUT: (408, "The request body arrived too slowly"),
    ErrorCode.ALREADY_REVIEWED: (409, "This reservation was already reviewed"),
    ErrorCode.ALREADY_CANCELLED: (409, "This reservation was already cancelled"),
    ErrorCode.APPROVED_CONFLICT: (409, "Conflicts with an approved reservation"),
    ErrorCode.VERSION_MISMATCH: (409, "This reservation changed since you loaded it"),
    ErrorCode.BUFFER_CONFLICT: (409, "Too close to an approved reservation"),
    ErrorCode.IN_BLACKOUT: (409, "The resource is closed at this time"),
    ErrorCode.RESOURCE_INACTIVE: (409, "This resource is no longer available"),
    ErrorCode.RELEASE_NOT_ALLOWED: (409, "This reservation cannot be released"),
    ErrorCode.ALREADY_ENDED: (409, "This reservation has already ended"),
    ErrorCode.CHECK_IN_NOT_OPEN: (409, "Check-in is not open for this reservation"),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body is too large"),
    ErrorCode.VALIDATION_FAILED: (422, "The request is invalid"),
    ErrorCode.RATE_LIMITED: (429, "Too many requests"),
    ErrorCode.INTERNAL_ERROR: (500, "Internal server error"),
    ErrorCode.UNAVAILABLE: (503, "The server is temporarily unavailable"),
    ErrorCode.DIRECTORY_UNAVAILABLE: (503, "The organisation's directory is unavailable"),
}


class FieldError(ApiModel):
    code: FieldErrorCode
    message: str
    params: dict[str, Any]


class ErrorSummary(ApiModel):
    code: ErrorCode
    message: str
    params: dict[str, Any]


class Error(ErrorSummary):
    field_errors: dict[str, FieldError]


class ApiError(Exception):
    """A refusal that the API reports as an Error body, and a command as its message."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        params: dict[str, Any] | None = None,
        field_errors: dict[str, FieldError] | None = None,
    ) -> None:
        self.code = code
        self.status_code, default_message = _STATUS_AND_MESSAGE[code]
        self.message = message or default_message
        self.params = params or {}
        self.field_errors = field_errors or {}
        super().__init__(self.message)

    def build_body(self) -> Error:
        return Error(
            code=self.code, message=self.message, params=self.params, field_errors=self.field_errors
        )


class InvalidFieldError(ApiError):
    """A 422 for one field, named as in JSON."""

    def __init__(
        self, field: str, code: FieldErrorCode, message: str, params: dict[str, Any] | None = None
    ) -> None:
        field_error = FieldError(code=code, message=message, params=params or {})
        super().__init__(ErrorCode.VALIDATION_FAILED, message, field_errors={field: field_error})


class RateLimitError(ApiError):
    """A 429 with its Retry-After. `reason` tells a client whether to retry by itself."""

    def __init__(
        self,
        message: str,
        retry_after_seconds: int,
        *,
        reason: Literal["busy", "too_many_attempts", "too_many_writes"] = "too_many_writes",
    ) -> None:
        params = {RETRY_AFTER_PARAM: retry_after_seconds, "reason": reason}
        super().__init__(ErrorCode.RATE_LIMITED, message, params=params)
