"""Converts Pydantic's errors to field errors."""

from pydantic_core import ErrorDetails

from slotline.core.errors import FieldError, FieldErrorCode

_FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "out_of_range": FieldErrorCode.OUT_OF_RANGE,
}
_PARAM_BY_PYDANTIC_CONTEXT = {
    "min_length": "minLength",
    "max_length": "maxLength",
    "ge": "minimum",
    "le": "maximum",
}


def convert_field_error(details: ErrorDetails) -> FieldError:
    context = details.get("ctx", {})
    return FieldError(
        code=_FIELD_CODE_BY_PYDANTIC_TYPE.get(details["type"], FieldErrorCode.INVALID),
        # A message can quote the input, and a lone surrogate cannot be encoded in JSON.
        message=details["msg"].encode(errors="replace").decode(),
        params={
            param: context[key]
            for key, param in _PARAM_BY_PYDANTIC_CONTEXT.items()
            if key in context
        },
    )
