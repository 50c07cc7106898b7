"""Query parameters of the most frequently used routes.

`Annotated[Model, Query()]` inspects the annotation of each field on every request, which is a
tenth of the cost of a list. These two functions give the same result and the same OpenAPI.
"""

from functools import cache
from typing import Any, TypeVar, get_origin

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from slotline.core.schema_types import ApiModel

QueryT = TypeVar("QueryT", bound=ApiModel)


def parse_query(request: Request, model: type[QueryT]) -> QueryT:
    values: dict[str, object] = dict(request.query_params)
    for name in _get_list_names(model) & values.keys():
        values[name] = request.query_params.getlist(name)
    try:
        return model.model_validate(values)
    except ValidationError as error:
        raise RequestValidationError(
            [{**details, "loc": ("query", *details["loc"])} for details in error.errors()]
        ) from error


def describe_query(model: type[ApiModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls parse_query with `model`."""
    schema = model.model_json_schema()
    parameters = [
        {
            "name": name,
            "in": "query",
            "required": name in schema.get("required", ()),
            "schema": item,
        }
        for name, item in schema["properties"].items()
    ]
    return {"parameters": parameters}


@cache
def _get_list_names(model: type[ApiModel]) -> set[str]:
    return {
        field.alias or name
        for name, field in model.model_fields.items()
        if get_origin(field.annotation) is list
    }
