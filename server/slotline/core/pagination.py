"""Keyset pagination. A cursor is the sort key of the previous page's last item."""

import base64
from collections.abc import Callable
from typing import Annotated, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=200)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor + "=="))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", FieldErrorCode.INVALID, "cursor must be the nextCursor of a previous page"
        ) from error


def split_page(
    rows: list[ItemT], limit: int, get_key: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Split the rows of a `LIMIT limit + 1` query into the page and its next cursor."""
    if len(rows) <= limit:
        return rows, None
    key_json = to_json(get_key(rows[limit - 1]))
    return rows[:limit], base64.urlsafe_b64encode(key_json).decode().rstrip("=")
