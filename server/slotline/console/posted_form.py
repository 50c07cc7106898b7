"""What a browser posted, and its conversion to a use case's model."""

import hashlib
import json
from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar, get_args
from urllib.parse import parse_qsl, urlencode

from pydantic import BaseModel
from starlette.datastructures import FormData, UploadFile

FormValue = str | list[str]
ModelT = TypeVar("ModelT", bound=BaseModel)

# A field whose name ends with it is a list, even of one item or of none.
LIST_SUFFIX = "[]"


@dataclass(frozen=True, slots=True)
class PostedForm:
    values: dict[str, FormValue]
    files: dict[str, UploadFile]
    token: str
    # The console paths of the form's action and of the page that held the form.
    action: str
    page_path: str
    # The digest of each value that the form showed.
    baseline: dict[str, str]

    def parse(self, model: type[ModelT], **overrides: object) -> ModelT:
        """Validate the posted fields that `model` has. A blank is None where None is allowed."""
        values: dict[str, object] = {}
        for name, field in model.model_fields.items():
            if name in self.values:
                is_none = self.values[name] == "" and type(None) in get_args(field.annotation)
                values[name] = None if is_none else self.values[name]
        return model.model_validate(values | overrides, strict=False)

    def list_fields(self) -> list[tuple[str, str]]:
        """Return the (name, value) pairs that post this form again, without its token or files."""
        fields = [
            ("_action", self.action),
            ("_page", self.page_path),
            ("_baseline", urlencode(self.baseline)),
        ]
        for name, value in self.values.items():
            if isinstance(value, list):
                fields += [(name + LIST_SUFFIX, item) for item in ["", *value]]
            else:
                fields.append((name, value))
        return fields

    def differs_from_baseline(self, name: str, value: object) -> bool:
        return name in self.baseline and self.baseline[name] != _digest_value(value)


def read_form_data(data: FormData) -> PostedForm:
    values: dict[str, FormValue] = {}
    files: dict[str, UploadFile] = {}
    for name, value in data.items():
        if isinstance(value, UploadFile):
            files[name] = value
        elif name.endswith(LIST_SUFFIX):
            items = [item for item in data.getlist(name) if isinstance(item, str) and item]
            values[name.removesuffix(LIST_SUFFIX)] = items
        else:
            # Of a repeated name this is the last value: a checkbox follows its hidden "false".
            values[name] = value.replace("\r\n", "\n")
    token, action, page_path, baseline = (
        str(values.pop(name, "")) for name in ("_token", "_action", "_page", "_baseline")
    )
    return PostedForm(values, files, token, action, page_path, dict(parse_qsl(baseline)))


def convert_to_form_value(value: object) -> FormValue:
    """Return `value` as a browser would post it."""
    if isinstance(value, list | tuple | set | frozenset):
        return sorted(str(item) for item in value)
    if isinstance(value, bool):
        return "true" if value else "false"
    return "" if value is None else str(value)


def encode_baseline(values: Mapping[str, object]) -> str:
    return urlencode({name: _digest_value(value) for name, value in values.items()})


def _digest_value(value: object) -> str:
    return hashlib.sha256(json.dumps(convert_to_form_value(value)).encode()).hexdigest()[:16]
