"""The base model and field types shared by all request and response schemas."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    Strict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The largest integer that JavaScript represents exactly.
MAX_ID = 2**53 - 1
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2200, 1, 1, tzinfo=UTC)

Day = Annotated[date, Field(ge=MIN_TIME.date(), lt=MAX_TIME.date())]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Trim, count code points, and refuse what PostgreSQL cannot store.

    The pattern refuses NUL. Pydantic refuses lone surrogates in any constrained string.
    """
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


EMPTY_AS_NONE = AfterValidator(lambda text: text or None)


def _parse_timestamp(value: object) -> datetime:
    # Pydantic alone would also accept a number, as a Unix time.
    if isinstance(value, datetime):
        return value
    if isinstance(value, str):
        # RFC 3339 also allows a lower-case "t" and "z".
        return datetime.fromisoformat(value.upper())
    raise ValueError("expected an RFC 3339 timestamp")


def _convert_to_utc(moment: datetime) -> datetime:
    if not MIN_TIME <= moment < MAX_TIME:
        raise PydanticCustomError(
            "out_of_range", f"The year must be from {MIN_TIME.year} to {MAX_TIME.year - 1}"
        )
    return moment.astimezone(UTC)


def _require_whole_minute(moment: datetime) -> datetime:
    if moment.second or moment.microsecond:
        raise ValueError("seconds must be zero")
    return moment


_get_time_zone_names = cache(available_timezones)


def _require_time_zone_name(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("expected an IANA time zone name, such as Europe/Bucharest")
    return name


Id = Annotated[int, Field(ge=1, le=MAX_ID)]
# In JSON, unlike in a path or query, `true` and "1" are not ids.
BodyId = Annotated[Id, Strict()]
Timestamp = Annotated[
    AwareDatetime, BeforeValidator(_parse_timestamp), AfterValidator(_convert_to_utc)
]
MinuteTimestamp = Annotated[Timestamp, AfterValidator(_require_whole_minute)]
TimeZoneName = Annotated[str, AfterValidator(_require_time_zone_name)]
