"""Turns the error of a refused request into text in the operator's language."""

import math
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from slotline.console.posted_form import PostedForm
from slotline.core.errors import RETRY_AFTER_PARAM, ApiError, ErrorCode
from slotline.web.field_errors import convert_field_error
from slotline.web.translations import Translator


class ConsoleError(ApiError):
    """A refusal that only the console makes. `key` names its text."""

    def __init__(self, code: ErrorCode, key: str, **params: Any) -> None:
        super().__init__(code, params=params)
        self.key = key


@dataclass(slots=True)
class Refusal:
    """A refused form, on its way back to the page that held it."""

    form: PostedForm
    status_code: int
    message: str | None
    field_messages: dict[str, str]
    displayed_fields: set[str] = field(default_factory=set)

    def list_undisplayed_messages(self) -> list[str]:
        """Return the messages that no rendered field has shown."""
        messages = [
            text for name, text in self.field_messages.items() if name not in self.displayed_fields
        ]
        return [self.message, *messages] if self.message else messages


class ErrorTranslator:
    """Looks a code up under `errors` in the section's translations, then in errors.toml."""

    def __init__(self, translate: Translator, section: str) -> None:
        self.translate = translate
        # "import" is a Python keyword, so that section's files are named "imports".
        self.prefixes = [f"{'imports' if section == 'import' else section}.errors", "errors"]

    def build_refusal(self, form: PostedForm, error: ApiError | ValidationError) -> Refusal:
        if isinstance(error, ValidationError):
            # Reversed, so that a field keeps its first error.
            messages = dict(map(self._describe_details, reversed(error.errors())))
            return Refusal(form, 422, None, messages)
        messages = {
            to_snake(name): self._describe_code(item.code, item.params, item.message, name)
            for name, item in error.field_errors.items()
        }
        message = None if messages else self.describe_error(error)
        return Refusal(form, error.status_code, message, messages)

    def describe_error(self, error: ApiError) -> str:
        if isinstance(error, ConsoleError):
            return self.translate(error.key, **error.params)
        params = dict(error.params)
        if RETRY_AFTER_PARAM in params:
            params["count"] = math.ceil(params[RETRY_AFTER_PARAM] / 60)
        if "maxBytes" in params:
            params["megabytes"] = max(1, params["maxBytes"] // 2**20)
        return self._describe_code(error.code, params, error.message)

    def _describe_details(self, details: ErrorDetails) -> tuple[str, str]:
        name = to_snake(str(details["loc"][0])) if details["loc"] else ""
        if isinstance(details["input"], str) and not details["input"].strip():
            return name, self.translate("errors.required")
        if any(f"{prefix}.{details['type']}" in self.translate for prefix in self.prefixes):
            return name, self._describe_code(details["type"], details.get("ctx", {}), None, name)
        error = convert_field_error(details)
        # Pydantic's own messages are for programmers, but a validator's says what is wrong.
        reason = error.message.partition("Value error, ")[2]
        message = f"{reason[:1].upper()}{reason[1:]}." if reason else None
        return name, self._describe_code(error.code, error.params, message, name)

    def _describe_code(
        self, code: str, params: Mapping[str, Any], english_message: str | None, name: str = ""
    ) -> str:
        """Use the first of FIELD_CODE, CODE and CODE_PARAM whose placeholders `params` fill."""
        keys = [f"{to_snake(name)}_{code}", code, *(f"{code}_{to_snake(key)}" for key in params)]
        values = {
            key: ", ".join(map(str, value)) if isinstance(value, list) else value
            for key, value in params.items()
        }
        for prefix in self.prefixes:
            for key in keys:
                with suppress(KeyError):
                    return self.translate(f"{prefix}.{key}", **values)
        if english_message and self.translate.language == "en":
            return english_message
        return self.translate("errors.unknown_value" if name else "errors.unknown")
